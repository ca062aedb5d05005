import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import {
    REQUEST_OUTCOMES,
    REQUEST_STATUSES,
    REQUEST_TYPES,
    newRequestSchema,
    requestChangeSchema,
    requestMessageSchema,
} from '../../../rules/requests.js';
import { sortField } from '../../platform/database/sorting.js';
import { pageOf } from '../../platform/http/schemas.js';
import { colleagueSchema } from '../../core/people/index.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { changeRequest, createRequest, sendMessage } from './actions.js';
import { REQUEST_SORTS, listAssignees, listRequests, readRequest } from './queries.js';
import { entrySchema, requestSchema } from './views.js';

export const routes = [
    {
        method: 'GET',
        url: '/requests',
        access: ['member', 'requests'],
        summary: "List requests, newest first: the caller's own, and those that they may work on",
        query: z.object({
            ...pageFields,
            status: z.enum(REQUEST_STATUSES).optional(),
            outcome: z.enum(REQUEST_OUTCOMES).optional(),
            waitingOnHr: z.stringbool().optional(),
            q: searchField,
            sort: sortField(REQUEST_SORTS, '-sent'),
            assigneeId: idField.optional(),
            type: z.enum(REQUEST_TYPES).optional(),
            departmentId: idField.optional(),
            employeeId: idField.optional(),
            timelines: z.stringbool().optional(),
        }),
        response: pageOf(requestSchema),
        handler: (ctx, { viewer, query }) => listRequests(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/requests',
        access: 'member',
        summary: 'Send a request to HR',
        body: newRequestSchema,
        status: 201,
        response: requestSchema,
        handler: (ctx, { viewer, body }) => createRequest(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/requests/assignees',
        access: 'requests',
        summary: 'List the people to whom a request can be assigned',
        query: z.object({ ...pageFields, requestId: idField.optional() }),
        response: pageOf(colleagueSchema),
        handler: (ctx, { viewer, query }) => listAssignees(ctx, viewer, query),
    },
    {
        method: 'GET',
        url: '/requests/:id',
        access: ['member', 'requests'],
        summary: 'Read a request and its timeline',
        response: requestSchema,
        handler: (ctx, { viewer, params }) => readRequest(ctx, viewer, params.id),
    },
    {
        method: 'PATCH',
        url: '/requests/:id',
        access: ['member', 'requests'],
        summary: 'Move or assign a request',
        body: requestChangeSchema,
        response: requestSchema,
        handler: (ctx, { viewer, params, body }) => changeRequest(ctx, viewer, params.id, body),
    },
    {
        method: 'POST',
        url: '/requests/:id/messages',
        access: ['member', 'requests'],
        summary: "Write in a request's thread",
        body: requestMessageSchema,
        status: 201,
        response: entrySchema,
        handler: (ctx, { viewer, params, body }) => sendMessage(ctx, viewer, params.id, body),
    },
];
