import * as z from 'zod';
import { REACTION_KINDS } from '../../../rules/posts.js';
import { signLink } from '../../core/files/index.js';
import { colleagueOf, colleagueSchema, picturedColleagueSchema } from '../../core/people/index.js';
import { receiptFields } from '../../core/confirmations/index.js';

const nullableText = z.string().nullable();

const mediaSchema = z.object({
    fileId: z.string(),
    path: z.string(),
    kind: z.string(),
    width: z.int(),
    height: z.int(),
    durationSec: z.int().nullable(),
});

/** A post as events carry it: the same for every reader. */
export const sharedPostSchema = z.object({
    id: z.string(),
    seq: z.int(),
    revision: z.int().describe('Grows with every change, counts included.'),
    version: z.int().describe('Grows when the title, text or files change after release.'),
    companyId: z.string(),
    authorId: z.string(),
    author: colleagueSchema,
    state: z.string().describe('visible, hidden, draft or scheduled'),
    title: nullableText,
    text: z.string(),
    media: z.array(mediaSchema),
    attachments: z.array(z.object({ fileId: z.string(), name: z.string(), size: z.int() })),
    isAnnouncement: z.boolean(),
    audienceDeptIds: z.array(z.string()).nullable(),
    pinned: z.boolean(),
    pinOrder: z.int().nullable().describe('The greatest is shown first.'),
    pinnedUntil: nullableText,
    commentsEnabled: z.boolean(),
    requiresAck: z.boolean(),
    ackVersion: z.int().describe('The oldest version whose confirmation still counts.'),
    ackDueDay: nullableText,
    draft: z.boolean(),
    publishAt: nullableText,
    reactionCount: z.int(),
    reactionCounts: z.object(Object.fromEntries(REACTION_KINDS.map((kind) => [kind, z.int()]))),
    commentCount: z.int(),
    createdAt: z.string(),
    editedAt: nullableText,
});

/** The same with its links. */
export const linkedPostSchema = sharedPostSchema.extend({
    author: picturedColleagueSchema,
    media: z.array(mediaSchema.extend({ thumbUrl: nullableText })),
});

/** What one viewer has done with a post. */
export const ownMarksSchema = z.object({ myReaction: nullableText, ...receiptFields });

export const postSchema = linkedPostSchema.extend(ownMarksSchema.shape);

export const sharedCommentSchema = z.object({
    id: z.string(),
    seq: z.int(),
    postId: z.string(),
    authorId: z.string(),
    author: colleagueSchema,
    text: z.string(),
    state: z.string(),
    createdAt: z.string(),
    editedAt: nullableText,
});

export const commentViewSchema = sharedCommentSchema.extend({ author: picturedColleagueSchema });

export const authorOf = colleagueOf('author');

export const isPdf = ({ kind }) => kind === 'pdf';

const NONE = [];

const mediaView = (ctx, viewer, { fileId, kind, width, height, durationSec }) => ({
    fileId,
    path: `/files/${fileId}/link`,
    kind,
    width,
    height,
    durationSec,
    thumbUrl: viewer && kind === 'image' ? signLink(ctx, viewer, fileId) : null,
});

export const mediaOf = (ctx, viewer, { files }) =>
    files?.filter((file) => !isPdf(file)).map((file) => mediaView(ctx, viewer, file)) ?? NONE;

export const attachmentsOf = ({ files }) => files?.filter(isPdf) ?? NONE;

/** A row of `postsFor` as the API shows it. With no viewer it has no links. */
export const postView = (ctx, viewer, row) => ({
    id: row.id,
    seq: row.seq,
    revision: row.revision,
    version: row.version,
    companyId: row.companyId,
    authorId: row.authorId,
    author: authorOf(ctx, viewer, row),
    state: row.state,
    title: row.title,
    text: row.text,
    media: mediaOf(ctx, viewer, row),
    attachments: attachmentsOf(row),
    isAnnouncement: row.isAnnouncement,
    audienceDeptIds: row.audienceDeptIds,
    pinned: row.pinOrder !== null,
    pinOrder: row.pinOrder,
    pinnedUntil: row.pinnedUntil,
    commentsEnabled: row.commentsEnabled,
    requiresAck: row.requiresAck,
    ackVersion: row.ackVersion,
    ackDueDay: row.ackDueDay,
    draft: row.state === 'draft',
    publishAt: row.publishAt,
    reactionCount: row.likeCount + row.celebrateCount + row.supportCount,
    reactionCounts: { like: row.likeCount, celebrate: row.celebrateCount, support: row.supportCount },
    commentCount: row.commentCount,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
    myReaction: row.myReaction,
    seenAt: row.seenAt,
    acknowledgedAt: row.acknowledgedAt,
    acknowledgedVersion: row.acknowledgedVersion,
});

export const commentView = (ctx, viewer, row) => ({ ...row, author: authorOf(ctx, viewer, row) });
