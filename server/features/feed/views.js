import * as z from 'zod';
import { colleagueOf, colleagueSchema, picturedColleagueSchema } from '../people/index.js';

/** A post as events carry it: the same for every reader. */
export const sharedPostSchema = z.object({
    id: z.string(),
    seq: z.int(),
    companyId: z.string(),
    authorId: z.string(),
    author: colleagueSchema,
    title: z.string().nullable(),
    text: z.string(),
    isAnnouncement: z.boolean(),
    pinned: z.boolean(),
    audienceDeptIds: z.array(z.string()).nullable(),
    state: z.string(),
    version: z.int(),
    createdAt: z.string(),
    editedAt: z.string().nullable(),
});

export const postSchema = sharedPostSchema.extend({ author: picturedColleagueSchema });

const authorOf = colleagueOf('author');

export const postView = (ctx, viewer, row) => Object.assign(row, { author: authorOf(ctx, viewer, row) });
