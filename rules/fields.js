import * as z from 'zod';
import { numberLabel } from './text.js';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

const bounded = (schema, label, min, max) =>
    schema
        .trim()
        .min(min, `${label} is required.`)
        .max(max, `${label} can be at most ${numberLabel(max)} characters.`)
        .refine((value) => !UNSTORABLE.test(value), `${label} has a character that cannot be saved.`);

const string = (label) => z.string({ error: `${label} is required.` });

/** Text that may run over several lines. */
export const textField = (label, max, { min = 1 } = {}) => bounded(string(label), label, min, max);

/** Text on one line: line breaks and runs of spaces become one space. */
export const lineField = (label, max, { min = 1 } = {}) =>
    bounded(
        string(label).overwrite((value) => value.replace(/\s+/g, ' ')),
        label,
        min,
        max,
    );

export const idField = z.guid({ error: 'Expected a UUID.' }).toLowerCase();

export const emailField = string('E-mail')
    .trim()
    .toLowerCase()
    .max(254, 'That e-mail address is too long.')
    .regex(
        /^[^\s@<>,;"\p{C}]+@[^\s@<>,;".\p{C}]+(\.[^\s@<>,;".\p{C}]+)+$/u,
        'Enter an e-mail address such as name@company.com.',
    );

// A browser's date field turns a year typed as "27" into 0027.
const hasLikelyYear = (value) => /^(19|2\d)\d\d-/.test(value);
const YEAR_FAULT = 'That date is out of range. Enter a year from 1900 to 2999.';

/** A calendar day, `YYYY-MM-DD`. */
export const dayField = z.iso
    .date({ error: 'Enter a date as YYYY-MM-DD.', abort: true })
    .refine(hasLikelyYear, YEAR_FAULT);

/** An ISO instant with any offset, kept in UTC so that stored instants compare as text. */
export const instantField = z.iso
    .datetime({ offset: true, error: 'Enter a date and time in ISO 8601 with its offset.' })
    .transform((value) => new Date(value).toISOString())
    .refine(hasLikelyYear, YEAR_FAULT);

/** The departments that something is for. Null is everyone. */
export const audienceField = z
    .array(idField)
    .min(1, 'Choose at least one department, or everyone.')
    .max(1000)
    .transform((ids) => [...new Set(ids)])
    .nullable();

export const searchField = lineField('The search', 200, { min: 0 }).optional();

export const pageFields = {
    limit: z.coerce.number().int().min(1).max(100).default(20),
    cursor: z.string().max(2000).optional(),
};
