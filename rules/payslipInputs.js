import * as z from 'zod';
import { idField, lineField } from './fields.js';
import { parseAmount, toDecimal } from './money.js';
import { BATCH_LIMITS, FIRST_YEAR, LAST_YEAR, PAYSLIP_LABEL_MAX } from './payslips.js';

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
        replacesFileId: idField.nullish(),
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
