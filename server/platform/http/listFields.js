import * as z from 'zod';
import { lineField } from '../../../rules/fields.js';

export const searchField = lineField('The search', 200, { min: 0 }).optional();

export const pageFields = {
    limit: z.coerce.number().int().min(1).max(100).default(20),
    cursor: z.string().max(2000).optional(),
};
