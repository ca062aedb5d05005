import * as z from 'zod';
import { DOCUMENT_TITLE_MAX, categoryField } from './documents.js';
import { lineField } from './fields.js';
import { termsFields } from './terms.js';

/** The states of a batch that has sent nothing yet. */
export const UNPUBLISHED = ['draft', 'scheduled'];

/** The states of a batch's file in which it waits for HR to decide. */
export const UNDECIDED = ['unmatched', 'conflict', 'held'];

/** The states of the files under each heading of a batch's review. */
export const ENTRY_GROUPS = {
    saved: ['ready', 'saved', 'unchanged'],
    unmatched: ['unmatched'],
    conflicts: ['conflict'],
    held: ['held'],
    closed: ['discarded', 'replaced', 'recalled'],
};

/** What all the documents of a batch share. */
export const documentBatchFields = {
    title: lineField('The title', DOCUMENT_TITLE_MAX),
    category: categoryField,
    requiresAck: z.boolean().default(false),
    requiresSignature: z.boolean().default(false),
    ackDueDay: termsFields.ackDueDay,
};
