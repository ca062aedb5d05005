import * as z from 'zod';
import { audienceField, dayField, idField, instantField, lineField, textField } from './fields.js';
import { MEDIA_MAX } from './media.js';
import { isStaff } from './roles.js';

export const POST_TEXT_MAX = 2000;
export const POST_TITLE_MAX = 120;
export const COMMENT_TEXT_MAX = 1000;
export const REPORT_REASON_MAX = 300;
export const MOST_POST_ATTACHMENTS = 5;
export const MOST_PINS = 50;
export const REPORTS_THAT_HIDE = 3;
export const REACTION_KINDS = ['like', 'celebrate', 'support'];

export const POST_FILES_MESSAGE = `A post can have at most ${MEDIA_MAX} photos or videos, and an announcement ${MOST_POST_ATTACHMENTS} PDFs besides.`;

// No field has a default here: on a change, an absent field stays as it is.
const postFields = z.object({
    text: textField('The text', POST_TEXT_MAX),
    fileIds: z
        .array(idField)
        .max(MEDIA_MAX + MOST_POST_ATTACHMENTS, POST_FILES_MESSAGE)
        .transform((ids) => [...new Set(ids)])
        .optional(),
    isAnnouncement: z.boolean().optional(),
    title: lineField('The title', POST_TITLE_MAX, { min: 0 })
        .transform((title) => title || null)
        .nullish(),
    audienceDeptIds: audienceField.optional(),
    pinned: z.boolean().optional(),
    pinnedUntil: instantField.nullish(),
    commentsEnabled: z.boolean().optional(),
    requiresAck: z.boolean().optional(),
    ackDueDay: dayField.nullish(),
    publishAt: instantField.nullish(),
    draft: z.boolean().optional(),
});

export const newPostSchema = postFields.extend({ id: idField.optional() });

/** An edit of a must-read asks everyone to confirm again unless `askAgain` is false. */
export const postChangeSchema = postFields.partial().extend({ askAgain: z.boolean().optional() });

export const commentSchema = z.object({ text: textField('The comment', COMMENT_TEXT_MAX) });

export const reportReasonSchema = z.object({ reason: textField('The reason', REPORT_REASON_MAX) });

/** Drafts and scheduled announcements have not gone out yet. */
export const isReleased = ({ state }) => state !== 'draft' && state !== 'scheduled';

/** Authors change their own posts; any of HR changes an announcement. */
export const mayChangePost = (person, post) =>
    post.isAnnouncement ? isStaff(person) : post.authorId === person.id;
