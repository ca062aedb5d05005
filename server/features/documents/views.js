import * as z from 'zod';
import { categoryField } from '../../../rules/documents.js';

export const documentSchema = z.object({
    id: z.string(),
    employeeId: z.string().nullable(),
    category: categoryField,
    title: z.string(),
    fileId: z.string(),
    version: z.int(),
    uploadedAt: z.string(),
});
