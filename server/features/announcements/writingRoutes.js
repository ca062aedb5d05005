import * as z from 'zod';
import { audienceSchema } from '../../../rules/audiences.js';
import { idField } from '../../../rules/fields.js';
import { reusedSchema } from '../../../rules/posts.js';
import { pageFields } from '../../platform/http/listFields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { postDetailSchema } from '../feed/index.js';
import { duplicate } from './duplicate.js';
import { countByLanguage } from './readers.js';
import { deleteTemplate, keepTemplate, listTemplates } from './templates.js';

const templateSchema = z.object({
    id: z.string(),
    name: z.string(),
    content: z.record(z.string(), z.unknown()).describe('Fields for `POST /posts`.'),
    can: z.object({ delete: z.boolean() }),
});

export const writingRoutes = [
    {
        method: 'POST',
        url: '/posts/:id/duplicate',
        access: 'announce',
        summary: 'Copy an announcement, with its audience and files, into a new draft',
        body: z.object({ id: idField.optional() }),
        status: 201,
        response: postDetailSchema,
        handler: (ctx, { viewer, params, body }) => duplicate(ctx, viewer, params.id, body),
    },
    {
        method: 'POST',
        url: '/announcements/languages',
        access: 'announce',
        summary: "Count an audience's people, among the caller's own, by the language that they read",
        body: z.object({ audience: audienceSchema }),
        response: z.object({ items: z.array(z.object({ code: z.string(), count: z.int() })) }),
        handler: async (ctx, { viewer, body }) => ({
            items: await countByLanguage(ctx, viewer, body.audience),
        }),
    },
    {
        method: 'GET',
        url: '/post-templates',
        access: 'announce',
        summary: "List the company's templates for announcements, newest first",
        query: z.object(pageFields),
        response: pageOf(templateSchema),
        handler: (ctx, { viewer, query }) => listTemplates(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/post-templates',
        access: 'announce',
        summary: 'Keep words and settings as a template, for everyone who may announce',
        body: z.object({ id: idField.optional(), content: reusedSchema }),
        status: 201,
        response: templateSchema,
        handler: (ctx, { viewer, body }) => keepTemplate(ctx, viewer, body),
    },
    {
        method: 'DELETE',
        url: '/post-templates/:id',
        access: 'announce',
        summary: 'Delete a template',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => deleteTemplate(ctx, viewer, params.id),
    },
];
