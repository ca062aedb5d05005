import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { MOST_PEOPLE_A_CALL, NO_UNIT } from '../../../rules/reach.js';
import { asFault } from '../../../rules/wording.js';
import { say } from './wording.js';

export const versionField = z.int32({ error: asFault(say.whichVersion()) }).min(1);

const unitField = z.union([idField, z.literal(NO_UNIT)]).optional();
export const unitFields = { departmentId: unitField, siteId: unitField, groupId: unitField };

export const peopleField = z.array(idField).min(1).max(MOST_PEOPLE_A_CALL);
