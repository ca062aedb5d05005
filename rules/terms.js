import * as z from 'zod';
import { dayField } from './fields.js';

/** What HR asks of the readers of an announcement or a document. On a change, an absent field stays as it is. */
export const termsFields = {
    requiresAck: z.boolean().optional(),
    ackDueDay: dayField.nullish(),
};
