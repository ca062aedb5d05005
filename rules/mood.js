import * as z from 'zod';
import { shiftDay } from './days.js';
import { dayField, idField, instantField, textField } from './fields.js';
import { faults } from './wording.js';

const say = faults('moodField', {
    notAScore: 'Choose a mood from 1 to 5.',
});

export const MOOD_NOTE_MAX = 300;
export const MOOD_DAYS = 30;

const SCORE_FAULT = say.notAScore();

export const moodSchema = z.object({
    id: idField.optional(),
    day: dayField.optional(),
    score: z.int({ error: SCORE_FAULT }).min(1, SCORE_FAULT).max(5, SCORE_FAULT),
    note: textField('The note', MOOD_NOTE_MAX, { min: 0 })
        .nullish()
        .transform((note) => note || null),
    anonymous: z.boolean().default(true),
    loggedAt: instantField.optional(),
    sentAt: instantField.optional(),
});

/** The days of a mood line, oldest first. */
export const daysUpTo = (today) =>
    Array.from({ length: MOOD_DAYS }, (_, index) => shiftDay(today, index + 1 - MOOD_DAYS));
