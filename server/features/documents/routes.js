import * as z from 'zod';
import {
    categoryField,
    documentChangeSchema,
    newDocumentSchema,
    newVersionSchema,
} from '../../../rules/documents.js';
import { idField } from '../../../rules/fields.js';
import { sortField } from '../../platform/database/sorting.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { archiveRoutes } from '../../core/files/index.js';
import { opensRoute } from '../../core/opens/index.js';
import { reachRoutes } from '../../core/confirmations/index.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { gatherEmployeeFile } from './archive.js';
import { addVersion, changeDocument } from './editing.js';
import { listExpiring } from './expiry.js';
import { giveDocument } from './giving.js';
import { DOCUMENT_SORTS, listDocuments, NEWEST_FIRST } from './lists.js';
import { listVersions, readDocument, withReach } from './queries.js';
import { documentPageSchema, documentSchema, versionSchema } from './views.js';
import { deleteDocument, recallDocument } from './withdrawal.js';

const listFields = (firstSort) => ({
    ...pageFields,
    q: searchField,
    category: categoryField.optional(),
    sort: sortField(DOCUMENT_SORTS, firstSort),
});

export const routes = [
    {
        method: 'GET',
        url: '/documents',
        access: ['member', 'leaver', 'documents'],
        summary: "List documents, newest first: the caller's, or for HR one person's or all",
        query: z.object({
            ...listFields(NEWEST_FIRST),
            employeeId: idField.optional(),
            kind: z.enum(['personal', 'shared']).optional(),
            recalled: z.stringbool().optional(),
        }),
        response: documentPageSchema,
        handler: (ctx, { viewer, query }) => listDocuments(ctx, viewer, query),
    },
    {
        method: 'GET',
        url: '/documents/expiring',
        access: 'documents',
        summary: 'List documents that expire soon or have just expired, earliest first',
        query: z.object(listFields('expires')),
        response: pageOf(documentSchema),
        handler: (ctx, { viewer, query }) => listExpiring(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/documents',
        access: 'documents',
        summary: 'Hand a document to one employee or to an audience',
        body: newDocumentSchema,
        status: 201,
        response: documentSchema,
        handler: (ctx, { viewer, body }) => giveDocument(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/documents/:id',
        access: ['member', 'leaver', 'documents'],
        summary: 'Read a document',
        response: documentSchema,
        handler: async (ctx, { viewer, params }) =>
            withReach(ctx, viewer, await readDocument(ctx, viewer, params.id)),
    },
    {
        method: 'PATCH',
        url: '/documents/:id',
        access: 'documents',
        summary: "Change a document's details or audience",
        body: documentChangeSchema,
        response: documentSchema,
        handler: (ctx, { viewer, params, body }) => changeDocument(ctx, viewer, params.id, body),
    },
    {
        method: 'DELETE',
        url: '/documents/:id',
        access: 'documents',
        summary: 'Delete a document, but for the versions that were confirmed',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => deleteDocument(ctx, viewer, params.id),
    },
    {
        method: 'POST',
        url: '/documents/:id/recall',
        access: 'documents',
        summary: 'Take a document back, keeping the record of who had opened it',
        response: documentSchema,
        handler: (ctx, { viewer, params }) => recallDocument(ctx, viewer, params.id),
    },
    {
        method: 'GET',
        url: '/documents/:id/versions',
        access: ['member', 'leaver', 'documents'],
        summary: "List a document's versions, newest first",
        query: z.object(pageFields),
        response: pageOf(versionSchema),
        handler: (ctx, { viewer, params, query }) => listVersions(ctx, viewer, params.id, query),
    },
    {
        method: 'POST',
        url: '/documents/:id/versions',
        access: 'documents',
        summary: "Replace a document's file with a new version",
        body: newVersionSchema,
        status: 201,
        response: documentSchema,
        handler: (ctx, { viewer, params, body }) => addVersion(ctx, viewer, params.id, body),
    },
    opensRoute({
        url: '/documents/:id/opens',
        summary: 'List who opened a document, newest first',
        scope: async (ctx, viewer, id) => ({
            subjectIds: [id],
            openerId: (await readDocument(ctx, viewer, id)).can.seeAllOpens ? undefined : viewer.id,
        }),
    }),
    ...archiveRoutes({
        url: '/document-archives',
        access: ['member', 'leaver'],
        summary: "Get a 5-minute link to a ZIP of one person's documents and payslips",
        query: z.object({ employeeId: idField.optional() }),
        gather: gatherEmployeeFile,
    }),
    ...reachRoutes('document', '/documents'),
];
