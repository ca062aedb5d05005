import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { reportReasonSchema } from '../../../rules/posts.js';
import { asFault } from '../../../rules/wording.js';
import { pageOf } from '../../platform/http/schemas.js';
import { commentViewSchema, postSchema } from '../feed/index.js';
import { picturedColleagueSchema } from '../../core/people/index.js';
import { pageFields } from '../../platform/http/listFields.js';
import { addReport, decide } from './actions.js';
import { listCases, readCase } from './queries.js';
import { say } from './wording.js';

const newReportSchema = reportReasonSchema
    .extend({ id: idField.optional(), postId: idField.nullish(), commentId: idField.nullish() })
    .refine(({ postId, commentId }) => postId || commentId, asFault(say.nameOne()));

const target = { postId: z.string(), commentId: z.string().nullable() };

const reportSchema = z.object({
    id: z.string(),
    ...target,
    reporterId: z.string(),
    reason: z.string(),
    status: z.string(),
    createdAt: z.string(),
});

const asReportedSchema = z
    .object({ ...postSchema.pick({ title: true, text: true }).shape, removedFileCount: z.int() })
    .nullable()
    .describe('What it said when it was reported, if it has been edited since.');

const caseSchema = z.object({
    id: z.string(),
    ...target,
    status: z.string(),
    state: z.string().describe('Of the post or comment: visible or hidden.'),
    author: picturedColleagueSchema,
    ...postSchema.pick({ title: true, text: true, media: true }).shape,
    reports: z.array(
        reportSchema.extend({ reporter: picturedColleagueSchema, asReported: asReportedSchema }),
    ),
    can: z.object({ decide: z.boolean(), delete: z.boolean() }),
    updatedAt: z.string(),
});

const decisionRoutes = (noun, response) =>
    Object.entries({ hide: 'Hide', restore: 'Restore or keep' }).map(([verdict, verb]) => ({
        method: 'POST',
        url: `/${noun}s/:id/${verdict}`,
        access: 'moderate',
        summary: `${verb} a ${noun}, which resolves its reports`,
        response,
        handler: (ctx, { viewer, params }) => decide(ctx, viewer, { [`${noun}Id`]: params.id }, verdict),
    }));

export const routes = [
    {
        method: 'POST',
        url: '/reports',
        access: 'member',
        summary: 'Report a post or a comment, once',
        body: newReportSchema,
        status: 201,
        response: reportSchema,
        handler: (ctx, { viewer, body }) => addReport(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/moderation',
        access: 'moderate',
        summary: 'List reported or hidden posts and comments',
        query: z.object({ ...pageFields, status: z.enum(['open', 'hidden', 'kept']).default('open') }),
        response: pageOf(caseSchema),
        handler: (ctx, { viewer, query }) => listCases(ctx, viewer, query),
    },
    {
        method: 'GET',
        url: '/moderation/:id',
        access: 'member',
        summary: 'Read one case; its author is not shown the reports',
        response: caseSchema,
        handler: (ctx, { viewer, params }) => readCase(ctx, viewer, params.id),
    },
    ...decisionRoutes('post', postSchema),
    ...decisionRoutes('comment', commentViewSchema),
];
