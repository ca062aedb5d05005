import * as z from 'zod';
import { REACTION_KINDS, audienceFieldsOf } from '../../../rules/posts.js';
import { signLink } from '../../core/files/index.js';
import { colleagueOf, colleagueSchema, picturedColleagueSchema } from '../../core/people/index.js';
import { receiptFields } from '../../core/confirmations/index.js';
import { abilitiesOf } from './access.js';
import { translationsSchema, wordsOf, wordsSchema } from './words.js';

const nullableText = z.string().nullable();

const mediaSchema = z.object({
    fileId: z.string(),
    path: z.string(),
    kind: z.string(),
    width: z.int(),
    height: z.int(),
    durationSec: z.int().nullable(),
});

const questionSchema = z.object({ text: z.string(), choices: z.array(z.string()) });

const idList = z.array(z.string()).nullable();

export const countsSchema = z.object({
    countsStamp: z
        .int()
        .describe('Grows with every change to the counts, so that a client can tell the later.'),
    reactionCount: z.int(),
    reactionCounts: z.object(Object.fromEntries(REACTION_KINDS.map((kind) => [kind, z.int()]))),
    commentCount: z.int(),
});

const contentSchema = z.object({
    id: z.string(),
    seq: z.int(),
    revision: z.int().describe('Grows with every edit of the content or the settings.'),
    version: z.int().describe('Grows when the words or files change after release.'),
    stamp: z
        .int()
        .describe('Grows with every change but to the counts, so that a client can tell the later.'),
    companyId: z.string(),
    authorId: z.string(),
    author: colleagueSchema,
    state: z.string().describe('visible, hidden, draft or scheduled'),
    ...wordsSchema.shape,
    media: z.array(mediaSchema),
    attachments: z.array(z.object({ fileId: z.string(), name: z.string(), size: z.int() })),
    isAnnouncement: z.boolean(),
    audienceDeptIds: idList,
    audienceSiteIds: idList,
    audienceHasGroups: z.boolean(),
    audienceNameCount: z.int().describe('How many people the audience names.'),
    pinned: z.boolean(),
    pinOrder: z.int().nullable().describe('The greatest is shown first.'),
    pinnedUntil: nullableText,
    commentsEnabled: z.boolean(),
    privateReplies: z.boolean().optional().describe('This and the next three are only on announcements.'),
    urgent: z.boolean().optional(),
    rollCall: z.boolean().optional(),
    allClearAt: nullableText.optional(),
    requiresAck: z.boolean(),
    ackVersion: z.int().describe('The oldest version whose confirmation still counts.'),
    ackDueDay: nullableText,
    questions: z.array(questionSchema.extend({ translations: z.record(z.string(), questionSchema) })),
    mailing: nullableText,
    draft: z.boolean(),
    publishAt: nullableText,
    endsAt: nullableText,
    createdAt: z.string(),
    editedAt: nullableText,
});

/** A post as events carry it: the same for every reader. */
export const sharedPostSchema = contentSchema.extend({
    ...translationsSchema.shape,
    ...countsSchema.shape,
    hasEnded: z.boolean().optional().describe('True once it has left the feed.'),
});

/** What holds for every reader until the `stamp` moves, with its links. */
export const steadyPostSchema = contentSchema.extend({
    author: picturedColleagueSchema,
    media: z.array(mediaSchema.extend({ thumbUrl: nullableText })),
});

const abilitiesSchema = z.object({
    edit: z.boolean(),
    delete: z.boolean(),
    manage: z.boolean().describe('Pin an announcement, and read its reach.'),
    report: z.boolean(),
    hide: z.boolean(),
    restore: z.boolean(),
});

/** What one viewer has done with a post, and may do. */
export const ownFieldsSchema = z.object({
    myReaction: nullableText,
    ...receiptFields,
    isAddressed: z.boolean().describe('False for a manager who is not in the audience.'),
    can: abilitiesSchema,
});

export const postSchema = steadyPostSchema.extend({
    ...translationsSchema.shape,
    ...countsSchema.shape,
    ...ownFieldsSchema.shape,
});

/** A post by itself. Lists leave out the groups and the names, which readers are not told. */
export const postDetailSchema = postSchema.extend({
    language: nullableText.describe('That of the original, where there are translations.'),
    audienceGroupIds: idList.describe('Given only to those who manage the announcement.'),
    audienceEmployeeIds: idList.describe('Given only to those who manage the announcement.'),
    rightChoices: z
        .array(z.int())
        .nullable()
        .describe('For each question. Given only to those who manage it.'),
});

export const sharedCommentSchema = z.object({
    id: z.string(),
    seq: z.int(),
    postId: z.string(),
    employeeId: nullableText.describe('Whose private thread it is in, or null for an open comment.'),
    employeeName: nullableText,
    authorId: z.string(),
    author: colleagueSchema,
    text: z.string(),
    state: z.string(),
    createdAt: z.string(),
    editedAt: nullableText,
});

export const commentViewSchema = sharedCommentSchema.extend({
    author: picturedColleagueSchema,
    can: abilitiesSchema.omit({ manage: true }),
});

export const authorOf = colleagueOf('author');

export const isPdf = ({ kind }) => kind === 'pdf';

export const hasEnded = (ctx, { endsAt }) => Boolean(endsAt) && endsAt <= ctx.now();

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

export const countsOf = ({ countsStamp, likeCount, celebrateCount, supportCount, commentCount }) => ({
    countsStamp,
    reactionCount: likeCount + celebrateCount + supportCount,
    reactionCounts: { like: likeCount, celebrate: celebrateCount, support: supportCount },
    commentCount,
});

export const ownFieldsOf = (viewer, marks, { authorId, state, isAnnouncement } = marks) => ({
    myReaction: marks.myReaction,
    seenAt: marks.seenAt,
    acknowledgedAt: marks.acknowledgedAt,
    acknowledgedVersion: marks.acknowledgedVersion,
    isAddressed: Boolean(marks.isAddressed ?? true),
    can: abilitiesOf(viewer, { authorId, state, isAnnouncement, isManaged: marks.isManaged }),
});

/** A row of `postsFor`, with its `audience`, as the API shows it. With no viewer it has no links or own fields. */
export const postView = (ctx, viewer, row) => ({
    id: row.id,
    seq: row.seq,
    revision: row.revision,
    version: row.version,
    stamp: row.stamp,
    companyId: row.companyId,
    authorId: row.authorId,
    author: authorOf(ctx, viewer, row),
    state: row.state,
    ...wordsOf(row),
    language: row.language,
    media: mediaOf(ctx, viewer, row),
    attachments: attachmentsOf(row),
    isAnnouncement: row.isAnnouncement,
    ...audienceFieldsOf({ ...row.audience, ...(!row.isManaged && { groupIds: null, employeeIds: null }) }),
    audienceHasGroups: Boolean(row.audience.groupIds),
    audienceNameCount: row.audience.employeeIds?.length ?? 0,
    pinned: row.pinOrder !== null,
    pinOrder: row.pinOrder,
    pinnedUntil: row.pinnedUntil,
    commentsEnabled: row.commentsEnabled,
    ...(row.isAnnouncement && {
        privateReplies: Boolean(row.privateReplies),
        urgent: Boolean(row.urgent),
        rollCall: Boolean(row.rollCall),
        allClearAt: row.allClearAt,
    }),
    requiresAck: Boolean(row.requiresAck),
    ackVersion: row.ackVersion,
    ackDueDay: row.ackDueDay,
    questions:
        row.questions?.map(({ text, choices, translations }) => ({ text, choices, translations })) ?? NONE,
    rightChoices: (viewer && row.isManaged && row.questions?.map(({ right }) => right)) || null,
    mailing: row.mailing,
    draft: row.state === 'draft',
    publishAt: row.publishAt,
    endsAt: row.endsAt,
    hasEnded: hasEnded(ctx, row) || undefined,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
    ...countsOf(row),
    ...(viewer && ownFieldsOf(viewer, row)),
});

export const commentView = (ctx, viewer, row) => ({
    ...row,
    author: authorOf(ctx, viewer, row),
    can: viewer && abilitiesOf(viewer, row),
});
