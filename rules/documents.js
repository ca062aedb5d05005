import * as z from 'zod';
import { idField, lineField } from './fields.js';

export const DOCUMENT_CATEGORIES = ['contract', 'policy', 'certificate', 'other'];
export const DOCUMENT_TITLE_MAX = 160;

export const categoryField = z.enum(DOCUMENT_CATEGORIES, { error: 'Choose a category.' });

export const newDocumentSchema = z.object({
    id: idField.optional(),
    fileId: idField,
    title: lineField('The title', DOCUMENT_TITLE_MAX),
    category: categoryField,
    employeeId: z.string({ error: 'Choose who receives it.' }).pipe(idField),
});
