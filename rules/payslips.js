import * as z from 'zod';
import { MEGABYTE } from './files.js';
import { idField, lineField } from './fields.js';
import { parseAmount, toDecimal } from './money.js';

export const BATCH_LIMITS = {
    payslips: 10_000,
    bytes: 500 * MEGABYTE,
    inflatedBytes: 1024 * MEGABYTE,
    combinedPages: 30_000,
};

const count = (value) => value.toLocaleString('en-US');

const REFUSALS = {
    payslips: (most) => `A batch can hold at most ${count(most)} payslips. Send them in several batches.`,
    bytes: (most) =>
        `A batch can be at most ${count(most / MEGABYTE)} MB. Send the files in several batches.`,
    inflatedBytes: (most) => `These files unpack to more than the limit of ${count(most / MEGABYTE)} MB.`,
    combinedPages: (most) => `A combined PDF can have at most ${count(most)} pages.`,
};

export const limitMessage = (limit) => REFUSALS[limit](BATCH_LIMITS[limit]);

export const PAYSLIP_LABEL_MAX = 40;
export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2099;

export const MONTH_NAMES =
    'January February March April May June July August September October November December'.split(' ');

/** "April 2025". */
export const periodLabel = ({ year, month }) => `${MONTH_NAMES[month - 1]} ${year}`;

/** "April 2025", or "April 2025 · Bonus" for a month's second payslip. */
export const payslipTitle = (payslip) => [periodLabel(payslip), payslip.label].filter(Boolean).join(' · ');

/** The states of a batch's file in which it waits for HR to decide. */
export const UNDECIDED = ['unmatched', 'conflict', 'held'];

/** The states in which it has not reached anyone yet. */
export const UNSENT = ['ready', ...UNDECIDED];

/** The states in which it is known whose it is, so that it can take their net amount. */
export const OWNED = ['ready', 'saved', 'conflict'];

/** The states of the files under each heading of a batch's review. */
export const ENTRY_GROUPS = {
    saved: ['ready', 'saved', 'unchanged'],
    unmatched: ['unmatched'],
    conflicts: ['conflict'],
    held: ['held'],
    closed: ['discarded', 'replaced', 'recalled'],
};

const between = (least, most, message) => z.int({ error: message }).min(least, message).max(most, message);

export const yearField = between(FIRST_YEAR, LAST_YEAR, `The year is from ${FIRST_YEAR} to ${LAST_YEAR}.`);
const monthField = between(1, 12, 'The month is from 1 to 12.');
const periodFields = { year: yearField.nullish(), month: monthField.nullish() };
const hasWholePeriod = [
    ({ year, month }) => !year === !month,
    'Give both the year and the month, or neither.',
];

export const labelField = lineField('The label', PAYSLIP_LABEL_MAX);
export const passwordField = z.string().max(200, 'That password is too long.').nullish();

/** A typed amount as a decimal string, or null where it is left empty. */
export const amountField = (currency) =>
    z.string().transform((text, context) => {
        const { minor = null, problem } = text.trim() ? parseAmount(text, currency, '.') : {};
        if (problem) context.addIssue(problem);
        return toDecimal(minor, currency);
    });

export const newBatchSchema = z
    .object({
        id: idField.optional(),
        fileIds: z.array(idField).min(1, 'Choose at least one file.'),
        ...periodFields,
        password: passwordField,
        amountsFileId: idField.nullish(),
        /** Files that could not be uploaded, for the batch to list. */
        refused: z
            .array(z.object({ name: lineField('The name', 400), reason: lineField('The reason', 400) }))
            .max(BATCH_LIMITS.payslips)
            .default([]),
        dryRun: z.boolean().default(false),
        draft: z.boolean().default(false),
    })
    .refine(...hasWholePeriod);

const decisionSchema = z
    .object({
        fileId: idField,
        action: z.enum(['replace', 'keepBoth', 'assign', 'discard'], {
            error: 'The action is one of replace, keepBoth, assign or discard.',
        }),
        employeeId: idField.nullish(),
        label: labelField.nullish(),
        ...periodFields,
    })
    .refine(...hasWholePeriod);

export const decisionsSchema = z.object({
    decisions: z.array(decisionSchema).min(1, 'Send at least one decision.').max(BATCH_LIMITS.payslips),
});

export const amountsSchema = z.object({
    amountsFileId: idField.optional(),
    acceptSuggestions: z.boolean().default(false),
    amounts: z
        .array(z.object({ fileId: idField, netAmount: z.string().max(60).nullable() }))
        .max(BATCH_LIMITS.payslips)
        .default([]),
});
