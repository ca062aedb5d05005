import * as z from 'zod';
import {
    STANDINGS,
    acceptanceSchema,
    documentRequestSchema,
    filingSchema,
    returnSchema,
    submissionSchema,
} from '../../../rules/collecting.js';
import { idField } from '../../../rules/fields.js';
import { sortField } from '../../platform/database/sorting.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { downloadRoutes } from '../../core/files/index.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { documentSchema } from '../documents/index.js';
import { entrySchema } from '../requests/index.js';
import { askForDocument, listRequests, stopAsking } from './asking.js';
import { acceptSubmission, returnSubmission } from './decisions.js';
import { describeExport, exportStandings } from './export.js';
import { answerWithDocument, fileAttachment } from './fromRequests.js';
import { STANDING_SORTS, listOwnStandings, listStandings } from './standings.js';
import { readSubmission, submit } from './submissions.js';
import {
    countsSchema,
    personStandingSchema,
    requestSchema,
    standingSchema,
    submissionViewSchema,
} from './views.js';

const tableSchema = z.object({
    requestId: idField.optional(),
    employeeId: idField.optional(),
    siteId: idField.optional(),
    departmentId: idField.optional(),
    standing: z.enum(STANDINGS).optional(),
    q: searchField,
    sort: sortField(STANDING_SORTS, 'name'),
});

/** A POST about the thing that its address names. */
const postTo = (url, act, route) => ({
    method: 'POST',
    url,
    access: 'documents',
    handler: (ctx, { viewer, params, body }) => act(ctx, viewer, params.id, body),
    ...route,
});

export const routes = [
    {
        method: 'GET',
        url: '/document-requests',
        access: 'documents',
        summary: "List the documents that are asked of the caller's people, newest first",
        query: z.object({ ...pageFields, kind: z.enum(['personal', 'shared']).optional() }),
        response: pageOf(requestSchema),
        handler: (ctx, { viewer, query }) => listRequests(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/document-requests',
        access: 'documents',
        summary: 'Ask one employee or an audience for a document',
        body: documentRequestSchema,
        status: 201,
        response: requestSchema,
        handler: (ctx, { viewer, body }) => askForDocument(ctx, viewer, body),
    },
    {
        method: 'DELETE',
        url: '/document-requests/:id',
        access: 'documents',
        summary: 'Stop asking for a document; what was accepted stays',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => stopAsking(ctx, viewer, params.id),
    },
    {
        method: 'GET',
        url: '/me/document-requests',
        access: 'member',
        summary: 'List the documents that are asked of the caller, and how each stands',
        query: z.object(pageFields),
        response: pageOf(standingSchema),
        handler: (ctx, { viewer, query }) => listOwnStandings(ctx, viewer, query),
    },
    postTo('/document-requests/:id/submissions', submit, {
        access: 'member',
        summary: 'Send a document that was asked for: photos and PDFs, which become one PDF',
        body: submissionSchema,
        status: 201,
        response: submissionViewSchema,
    }),
    {
        method: 'GET',
        url: '/document-submissions/:id',
        access: ['member', 'documents'],
        summary: 'Read what was sent',
        response: submissionViewSchema,
        handler: (ctx, { viewer, params }) => readSubmission(ctx, viewer, params.id),
    },
    postTo('/document-submissions/:id/accept', acceptSubmission, {
        summary: "Accept what was sent into the person's file",
        body: acceptanceSchema,
        response: submissionViewSchema,
    }),
    postTo('/document-submissions/:id/return', returnSubmission, {
        summary: 'Return what was sent, with a reason',
        body: returnSchema,
        response: submissionViewSchema,
    }),
    {
        method: 'GET',
        url: '/required-documents',
        access: 'documents',
        summary: 'List each person with each document that is asked of them, and how it stands',
        query: tableSchema.extend(pageFields),
        response: pageOf(personStandingSchema, { counts: countsSchema.nullable() }),
        handler: (ctx, { viewer, query }) => listStandings(ctx, viewer, query),
    },
    ...downloadRoutes({
        url: '/required-documents/export',
        access: 'documents',
        summary: 'Get a link to the rows that pass the same filters, as CSV',
        query: tableSchema,
        describe: describeExport,
        send: exportStandings,
    }),
    postTo('/requests/:id/filings', fileAttachment, {
        summary: "Save a request's PDF or photo to its author's file",
        body: filingSchema,
        status: 201,
        response: documentSchema,
    }),
    postTo('/requests/:id/answers', answerWithDocument, {
        summary: "Send a document of its author's file in a request's thread",
        body: z.object({ id: idField.optional(), documentId: idField }),
        status: 201,
        response: entrySchema,
    }),
];
