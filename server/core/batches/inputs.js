import * as z from 'zod';
import { idField, instantField, lineField } from '../../../rules/fields.js';
import {
    hasWholePeriod,
    labelField,
    monthField,
    passwordField,
    yearField,
} from '../../../rules/payslipInputs.js';
import { BATCH_LIMITS } from '../../../rules/files.js';
import { faults } from '../../../rules/wording.js';

export const periodFields = { year: yearField.nullish(), month: monthField.nullish() };

const say = faults('batchField', {
    noFiles: 'Choose at least one file.',
    noDecisions: 'Send at least one decision.',
    action: 'The action is one of replace, keepBoth, assign or discard.',
});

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
