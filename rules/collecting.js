import * as z from 'zod';
import { audienceSchema } from './audiences.js';
import { DOCUMENT_NOTE_MAX, DOCUMENT_TITLE_MAX, categoryField } from './documents.js';
import { dayField, idField, lineField, textField } from './fields.js';
import { faults } from './wording.js';

const say = faults('collectingField', {
    noOne: 'Choose whom to ask.',
    twoKinds: 'Ask one employee or an audience, not both.',
    noFiles: 'Choose a PDF, or add a photo of each page.',
    tooManyFiles: 'Attach at most {max} files.',
    noExpiry: 'Enter the date on which it expires.',
});

/** How a person stands with a document that is asked of them. */
export const STANDINGS = ['valid', 'expiring', 'expired', 'waiting', 'missing'];
export const MOST_SUBMITTED_FILES = 20;

const details = {
    id: idField.optional(),
    title: lineField('The title', DOCUMENT_TITLE_MAX),
    category: categoryField,
};

export const documentRequestSchema = z
    .object({
        ...details,
        employeeId: idField.nullish(),
        audience: audienceSchema.nullish(),
        dueDay: dayField.nullish(),
        needsExpiry: z.boolean().default(false),
    })
    .refine((fields) => fields?.employeeId || fields?.audience, {
        path: ['employeeId'],
        error: say.noOne(),
        when: () => true,
    })
    .refine((fields) => !(fields.employeeId && fields.audience), {
        path: ['audience'],
        error: say.twoKinds(),
    });

export const submissionSchema = z.object({
    id: idField.optional(),
    fileIds: z
        .array(idField)
        .min(1, say.noFiles())
        .max(MOST_SUBMITTED_FILES, say.tooManyFiles({ max: MOST_SUBMITTED_FILES })),
    expiresOn: dayField.nullish(),
});

const datedSubmissionSchema = submissionSchema.refine(({ expiresOn }) => expiresOn, {
    path: ['expiresOn'],
    error: say.noExpiry(),
});

export const submissionSchemaFor = ({ needsExpiry }) =>
    needsExpiry ? datedSubmissionSchema : submissionSchema;

/** `expiresOn` corrects the date that the employee gave. */
export const acceptanceSchema = z.object({ expiresOn: dayField.optional() });

export const returnSchema = z.object({ reason: textField('The reason', DOCUMENT_NOTE_MAX) });

export const filingSchema = z.object({ ...details, fileId: idField, expiresOn: dayField.nullish() });
