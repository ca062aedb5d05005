import * as z from 'zod';
import { lineField } from './fields.js';
import { faults } from './wording.js';

const MOST_MONTHS = 1200;

const say = faults('retentionField', { months: 'Enter a whole number of months from 0 to {most, number}.' });
const error = say.months({ most: MOST_MONTHS });

export const monthsField = z.int({ error }).min(0, error).max(MOST_MONTHS, error).nullable();

export const erasureSchema = z.object({ fullName: lineField('The full name', 120) });
