import * as z from 'zod';
import { audienceSchema } from './audiences.js';
import { DAY } from './days.js';
import { dayField, idField, lineField, textField } from './fields.js';
import { termsFields } from './terms.js';
import { faults } from './wording.js';

const say = faults('documentField', {
    noCategory: 'Choose a category.',
    outOfRange: 'That date is out of range.',
    noRecipient: 'Choose who receives it.',
    twoRecipients: 'Send it to one employee or to an audience, not both.',
    changesHands: 'A document cannot change hands. Recall it and send it again.',
    changesFile: 'Add a version to replace the file.',
});

export const DOCUMENT_CATEGORIES = ['contract', 'policy', 'certificate', 'other'];
export const DOCUMENT_TITLE_MAX = 160;
export const DOCUMENT_NOTE_MAX = 500;

/** A document is "expiring soon" from this many days before its last day until as many after. */
export const EXPIRY_WINDOW_DAYS = 30;

/** The rights that each open a part of an employee's file. */
export const FILE_RIGHTS = ['payslips', 'documents'];

/** One of `DOCUMENT_CATEGORIES`, or the id of one of the company's own. A route passes it to `checkCategory`. */
export const categoryField = z.union([z.enum(DOCUMENT_CATEGORIES), idField], { error: say.noCategory() });

export const CATEGORY_NAME_MAX = 40;

export const categorySchema = z.object({
    id: idField.optional(),
    name: lineField('The name', CATEGORY_NAME_MAX),
});

const optionalDay = dayField.refine((day) => day >= '1970' && day < '3000', say.outOfRange()).nullish();

const details = {
    title: lineField('The title', DOCUMENT_TITLE_MAX),
    category: categoryField,
    ...termsFields,
    requiresSignature: z.boolean().optional(),
    expiresOn: optionalDay,
};

/** The code of the refusal of a personal file that names someone else. `recipientConfirmed` sends it all the same. */
export const NAMES_ANOTHER = 'names_another';

const fileFields = { fileId: idField, recipientConfirmed: z.boolean().optional() };

export const newDocumentSchema = z
    .object({
        id: idField.optional(),
        ...fileFields,
        ...details,
        employeeId: idField.nullish(),
        audience: audienceSchema.nullish(),
    })
    .refine((fields) => fields?.employeeId || fields?.audience, {
        path: ['employeeId'],
        error: say.noRecipient(),
        when: () => true,
    })
    .refine((fields) => !(fields.employeeId && fields.audience), {
        path: ['audience'],
        error: say.twoRecipients(),
    });

export const documentChangeSchema = z
    .object({
        ...details,
        audience: audienceSchema,
        revision: z.int(),
        employeeId: z.never({ error: say.changesHands() }),
        fileId: z.never({ error: say.changesFile() }),
    })
    .partial();

export const newVersionSchema = z.object({
    ...fileFields,
    note: textField('The note', DOCUMENT_NOTE_MAX, { min: 0 }).nullish(),
    /** False lets earlier confirmations stand, as after a typo. */
    reconfirm: z.boolean().default(true),
    requiresSignature: details.requiresSignature,
    ackDueDay: termsFields.ackDueDay,
    expiresOn: optionalDay,
});

/** Whole days from `today` to the last day on which a document is valid; negative once it has expired. */
export const daysLeft = (expiresOn, today) => Math.round((Date.parse(expiresOn) - Date.parse(today)) / DAY);

/** The name under which a document is saved, shared and zipped. */
export const documentFileName = ({ title }) => `${title.replace(/\.pdf$/i, '')}.pdf`;
