import * as z from 'zod';
import { pageFields } from '../../../rules/fields.js';
import { newPostSchema, postChangeSchema } from '../../../rules/posts.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { changePost, createPost, deletePost } from './actions.js';
import { readFeed, readPost } from './queries.js';
import { postSchema } from './views.js';

export const routes = [
    {
        method: 'GET',
        url: '/posts',
        access: 'member',
        summary: 'Read the feed, newest first; the first page also has the pinned announcements',
        query: z.object(pageFields),
        response: pageOf(postSchema, { pinned: z.array(postSchema) }),
        handler: (ctx, { viewer, query }) => readFeed(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/posts',
        access: 'member',
        summary: 'Publish a post or an announcement',
        body: newPostSchema,
        status: 201,
        response: postSchema,
        handler: (ctx, { viewer, body }) => createPost(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/posts/:id',
        access: 'member',
        summary: 'Read a post',
        response: postSchema,
        handler: (ctx, { viewer, params }) => readPost(ctx, viewer, params.id),
    },
    {
        method: 'PATCH',
        url: '/posts/:id',
        access: 'member',
        summary: 'Change a post',
        body: postChangeSchema,
        response: postSchema,
        handler: (ctx, { viewer, params, body }) => changePost(ctx, viewer, params.id, body),
    },
    {
        method: 'DELETE',
        url: '/posts/:id',
        access: 'member',
        summary: 'Delete a post',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => deletePost(ctx, viewer, params.id),
    },
];
