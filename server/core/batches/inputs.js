import * as z from 'zod';
import { idField, instantField, lineField } from '../../../rules/fields.js';
import { labelField, passwordField } from '../../../rules/payslipInputs.js';
import { BATCH_LIMITS } from '../../../rules/files.js';
import { faults } from '../../../rules/wording.js';
import { FIRST_YEAR, LAST_YEAR } from '../../../rules/payslips.js';

const say = faults('batchField', {
    year: 'The year is from {first} to {last}.',
    month: 'The month is from 1 to 12.',
    halfPeriod: 'Give both the year and the month, or neither.',
    noFiles: 'Choose at least one file.',
    noDecisions: 'Send at least one decision.',
    action: 'The action is one of replace, keepBoth, assign or discard.',
});

const between = (least, most, message) => z.int({ error: message }).min(least, message).max(most, message);

export const yearField = between(
    FIRST_YEAR,
    LAST_YEAR,
    say.year({ first: String(FIRST_YEAR), last: String(LAST_YEAR) }),
);
export const monthField = between(1, 12, say.month());
const hasWholePeriod = [({ year, month }) => !year === !month, say.halfPeriod()];
export const periodFields = { year: yearField.nullish(), month: monthField.nullish() };

const brief = z
    .boolean()
    .default(false)
    .describe('Answers with the counts alone, and null for the five lists.');
const publishAt = instantField.nullish();

export const newBatchSchema = ({ inputFields }) =>
    z
        .object({
            id: idField.optional(),
            fileIds: z.array(idField).min(1, say.noFiles()),
            ...inputFields,
            password: passwordField,
            refused: z
                .array(z.object({ name: lineField('The name', 400), reason: lineField('The reason', 400) }))
                .max(BATCH_LIMITS.files)
                .default([])
                .describe('Files that could not be uploaded, for the batch to list.'),
            dryRun: z.boolean().default(false),
            draft: z.boolean().default(false),
            publishAt,
            brief,
        })
        .refine(...hasWholePeriod);

const decisionSchema = z
    .object({
        fileId: idField,
        action: z.enum(['replace', 'keepBoth', 'assign', 'discard'], {
            error: say.action(),
        }),
        employeeId: idField.nullish(),
        replacesFileId: idField.nullish(),
        label: labelField.nullish(),
        ...periodFields,
    })
    .refine(...hasWholePeriod);

export const decisionsSchema = z.object({
    decisions: z.array(decisionSchema).min(1, say.noDecisions()).max(BATCH_LIMITS.files),
    brief,
});

export const publishSchema = z.object({ publishAt, brief });
