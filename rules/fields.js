import * as z from 'zod';
import { faults } from './wording.js';

const say = faults('field', {
    emailRequired: 'E-mail is required.',
    emailTooLong: 'That e-mail address is too long.',
    notAnEmail: 'Enter an e-mail address such as name@company.com.',
    notADay: 'Enter a date as YYYY-MM-DD.',
    notAnInstant: 'Enter a date and time in ISO 8601 with its offset.',
    unlikelyYear: 'That date is out of range. Enter a year from 1900 to 2999.',
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** A field's faults are whole sentences, and a catalogue has them for each label. */
export const faultMessagesOf = (label) => ({
    required: `${label} is required.`,
    tooLong: `${label} can be at most {max, number} characters.`,
    unstorable: `${label} has a character that cannot be saved.`,
});

const faultsOf = (label) =>
    faults(`field.${label.toLowerCase().replace(/^the /, '').replace(/\W+/g, '_')}`, faultMessagesOf(label));

function bounded(schema, label, min, max) {
    const { required, tooLong, unstorable } = faultsOf(label);
    return schema
        .trim()
        .min(min, required())
        .max(max, tooLong({ max }))
        .refine((value) => !UNSTORABLE.test(value), unstorable());
}

const string = (label) => z.string({ error: faultsOf(label).required() });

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

export const idField = z.guid().toLowerCase();

export const emailField = z
    .string({ error: say.emailRequired() })
    .trim()
    .toLowerCase()
    .max(254, say.emailTooLong())
    .regex(/^[^\s@<>,;"\p{C}]+@[^\s@<>,;".\p{C}]+(\.[^\s@<>,;".\p{C}]+)+$/u, say.notAnEmail());

// A browser's date field turns a year typed as "27" into 0027.
const hasLikelyYear = (value) => /^(19|2\d)\d\d-/.test(value);

/** A calendar day, `YYYY-MM-DD`. */
export const dayField = z.iso
    .date({ error: say.notADay(), abort: true })
    .refine(hasLikelyYear, say.unlikelyYear());

/** An ISO instant with any offset, kept in UTC so that stored instants compare as text. */
export const instantField = z.iso
    .datetime({ offset: true, error: say.notAnInstant() })
    .transform((value) => new Date(value).toISOString())
    .refine(hasLikelyYear, say.unlikelyYear());
