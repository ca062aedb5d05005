import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { commentSchema } from '../../../rules/posts.js';
import { pageFields } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { addComment, changeComment, deleteComment, listComments, readComment } from './comments.js';
import { commentViewSchema } from './views.js';

export const commentRoutes = [
    {
        method: 'GET',
        url: '/posts/:id/comments',
        access: 'member',
        summary: "List a post's comments, oldest first unless `order` is `newest`",
        query: z.object({
            ...pageFields,
            order: z.enum(['oldest', 'newest']).optional(),
            employeeId: idField.optional().describe('Only this private thread.'),
        }),
        response: pageOf(commentViewSchema),
        handler: (ctx, { viewer, params, query }) => listComments(ctx, viewer, params.id, query),
    },
    {
        method: 'POST',
        url: '/posts/:id/comments',
        access: 'member',
        summary: 'Comment on a post',
        body: commentSchema.extend({
            id: idField.optional(),
            employeeId: idField
                .optional()
                .describe(
                    "The private thread to write in: one's own, or as a manager one that someone has begun.",
                ),
        }),
        status: 201,
        response: commentViewSchema,
        handler: (ctx, { viewer, params, body }) => addComment(ctx, viewer, params.id, body),
    },
    {
        method: 'GET',
        url: '/comments/:id',
        access: 'member',
        summary: 'Read a comment',
        response: commentViewSchema,
        handler: (ctx, { viewer, params }) => readComment(ctx, viewer, params.id),
    },
    {
        method: 'PATCH',
        url: '/comments/:id',
        access: 'member',
        summary: "Edit one's own comment",
        body: commentSchema.partial(),
        response: commentViewSchema,
        handler: (ctx, { viewer, params, body }) => changeComment(ctx, viewer, params.id, body),
    },
    {
        method: 'DELETE',
        url: '/comments/:id',
        access: 'member',
        summary: "Delete one's own comment, or as a moderator a hidden one",
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => deleteComment(ctx, viewer, params.id),
    },
];
