import * as z from 'zod';
import { REQUEST_OUTCOMES, REQUEST_STATUSES, REQUEST_TYPES } from '../../../rules/requests.js';
import { colleagueOf, colleagueSchema, picturedColleagueSchema } from '../../core/people/index.js';

const nullableText = z.string().nullable();
const filesSchema = z.array(
    z.object({ fileId: z.string(), name: z.string(), mime: z.string(), size: z.int() }),
);

/** A request as events carry it: the same for every reader. */
export const sharedRequestSchema = z.object({
    id: z.string(),
    companyId: z.string(),
    employeeId: z.string(),
    employee: colleagueSchema,
    type: z.enum(REQUEST_TYPES),
    title: z.string(),
    description: z.string(),
    startDate: nullableText,
    endDate: nullableText,
    status: z.enum(REQUEST_STATUSES),
    outcome: z.enum(REQUEST_OUTCOMES).nullable(),
    waitingOnHr: z.boolean(),
    assigneeId: nullableText,
    assignee: colleagueSchema.nullable(),
    attachments: z.array(z.string()),
    files: filesSchema,
    subjectType: nullableText,
    createdAt: z.string(),
    updatedAt: z.string(),
});

/** One line of a timeline: a status that was given, an assignment or a message. */
export const sharedEntrySchema = z.object({
    id: z.string(),
    requestId: z.string(),
    kind: z.enum(['status', 'assignment', 'message']),
    authorId: z.string(),
    author: colleagueSchema,
    status: nullableText,
    assigneeId: nullableText,
    assignee: colleagueSchema.nullable(),
    text: nullableText,
    files: filesSchema,
    createdAt: z.string(),
});

export const entrySchema = sharedEntrySchema.extend({ author: picturedColleagueSchema });

export const requestSchema = sharedRequestSchema.extend({
    employee: picturedColleagueSchema,
    subjectId: nullableText,
    timeline: z.array(entrySchema).nullable(),
    can: z.object({
        giveStatus: z.array(z.enum(REQUEST_STATUSES)),
        assign: z.boolean(),
        useFile: z.boolean(),
        openLinked: z.boolean(),
    }),
});

const employeeOf = colleagueOf('employee');
const authorOf = colleagueOf('author');
export const assigneeOf = colleagueOf('assignee');

export const requestView = (ctx, viewer, row) =>
    Object.assign(row, {
        employee: employeeOf(ctx, viewer, row),
        assignee: assigneeOf(ctx, null, row),
        attachments: row.files.map(({ fileId }) => fileId),
        timeline: null,
    });

export const entryView = (ctx, viewer, row) =>
    Object.assign(row, {
        author: authorOf(ctx, viewer, row),
        assignee: assigneeOf(ctx, null, row),
        files: row.files ?? [],
    });
