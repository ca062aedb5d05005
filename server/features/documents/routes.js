import * as z from 'zod';
import { categoryField, newDocumentSchema } from '../../../rules/documents.js';
import { idField, pageFields } from '../../../rules/fields.js';
import { pageOf } from '../../platform/http/schemas.js';
import { giveDocument } from './actions.js';
import { listDocuments, readDocument } from './queries.js';
import { documentSchema } from './views.js';

export const routes = [
    {
        method: 'GET',
        url: '/documents',
        access: 'member',
        summary: 'List documents, newest first',
        query: z.object({
            ...pageFields,
            category: categoryField.optional(),
            employeeId: idField.optional(),
        }),
        response: pageOf(documentSchema),
        handler: (ctx, { viewer, query }) => listDocuments(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/documents',
        access: 'staff',
        summary: 'Hand out a document',
        body: newDocumentSchema,
        status: 201,
        response: documentSchema,
        handler: (ctx, { viewer, body }) => giveDocument(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/documents/:id',
        access: 'member',
        summary: 'Read a document',
        response: documentSchema,
        handler: (ctx, { viewer, params }) => readDocument(ctx, viewer, params.id),
    },
];
