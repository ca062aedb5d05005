import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { NO_UNIT } from '../../../rules/reach.js';
import { asFault } from '../../../rules/wording.js';
import { say } from './wording.js';

/** How many people HR can pick at once, to remind them or to record that they were told. */
const MOST_PEOPLE_A_CALL = 1000;

export const versionField = z.int32({ error: asFault(say.whichVersion()) }).min(1);

const unitField = z.union([idField, z.literal(NO_UNIT)]).optional();
export const unitFields = { departmentId: unitField, siteId: unitField, groupId: unitField };

export const peopleField = z.array(idField).min(1).max(MOST_PEOPLE_A_CALL);
