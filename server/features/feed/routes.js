import * as z from 'zod';
import {
    AUDIENCE_FIELDS,
    REACTION_KINDS,
    audienceListsOf,
    postChangeSchema,
    postFields,
} from '../../../rules/posts.js';
import { idField } from '../../../rules/fields.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { picturedColleagueSchema } from '../../core/people/index.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { FILTER_NAMES, readFeed } from './pages.js';
import { readPost } from './queries.js';
import { listReactions, setReaction } from './reactions.js';
import { postDetailSchema, postSchema } from './views.js';
import { changePost, createPost, deletePost } from './write.js';

const reactionSchema = z.object({
    postId: z.string(),
    employeeId: z.string(),
    employee: picturedColleagueSchema,
    kind: z.string(),
    createdAt: z.string(),
});

const LIST_NAMES = Object.values(AUDIENCE_FIELDS);

/** A request with its lists gathered into `audience`, which has only those that were given. */
const withOneAudience = (body) => ({
    ...Object.fromEntries(Object.entries(body).filter(([name]) => !LIST_NAMES.includes(name))),
    audience: audienceListsOf(body),
});

export const postRoutes = [
    {
        method: 'GET',
        url: '/posts',
        access: 'member',
        summary: 'Read or search the feed, newest first; its first page also has the pinned announcements',
        query: z.object({
            ...pageFields,
            q: searchField,
            filter: z.enum(FILTER_NAMES).default('all'),
        }),
        response: pageOf(postSchema, { pinned: z.array(postSchema) }),
        handler: (ctx, { viewer, query }) => readFeed(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/posts',
        access: ['member', 'announce'],
        summary: 'Publish a post, or publish, schedule or draft an announcement',
        body: postFields.extend({ id: idField.optional() }),
        status: 201,
        response: postDetailSchema,
        handler: (ctx, { viewer, body }) => createPost(ctx, viewer, withOneAudience(body)),
    },
    {
        method: 'GET',
        url: '/posts/:id',
        access: 'member',
        summary: 'Read a post',
        response: postDetailSchema,
        handler: (ctx, { viewer, params }) => readPost(ctx, viewer, params.id),
    },
    {
        method: 'PATCH',
        url: '/posts/:id',
        access: 'member',
        summary: 'Change a post; `draft: false` releases or schedules a draft',
        body: postChangeSchema,
        response: postDetailSchema,
        handler: (ctx, { viewer, params, body }) => changePost(ctx, viewer, params.id, withOneAudience(body)),
    },
    {
        method: 'DELETE',
        url: '/posts/:id',
        access: 'member',
        summary: 'Delete a post with its comments and files; the record keeps any version that was confirmed',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => deletePost(ctx, viewer, params.id),
    },
    {
        method: 'PUT',
        url: '/posts/:id/reaction',
        access: 'member',
        summary: "Set the caller's one reaction to a post",
        body: z.object({ kind: z.enum(REACTION_KINDS) }),
        response: postSchema,
        handler: (ctx, { viewer, params, body }) => setReaction(ctx, viewer, params.id, body.kind),
    },
    {
        method: 'DELETE',
        url: '/posts/:id/reaction',
        access: 'member',
        summary: "Take back the caller's reaction",
        response: postSchema,
        handler: (ctx, { viewer, params }) => setReaction(ctx, viewer, params.id, null),
    },
    {
        method: 'GET',
        url: '/posts/:id/reactions',
        access: 'member',
        summary: 'List who reacted to a post',
        query: z.object(pageFields),
        response: pageOf(reactionSchema),
        handler: (ctx, { viewer, params, query }) => listReactions(ctx, viewer, params.id, query),
    },
];
