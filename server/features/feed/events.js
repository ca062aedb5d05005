import * as z from 'zod';
import { isReleased } from '../../../rules/posts.js';
import { emit } from '../../platform/events.js';
import { readersOf } from './access.js';
import { commentView, postView, sharedCommentSchema, sharedPostSchema } from './views.js';

const idSchema = z.object({ id: z.string() });
const commentRemovalSchema = idSchema.extend({ postId: z.string() });
const ownReactionSchema = sharedPostSchema.extend({ myReaction: z.string().nullable() });

const onFeed = (tx, { companyId }, event) => emit(tx, { companyId, channel: 'feed', ...event });

/** Tells a post's readers of it, and those who could read it `before` and no longer can of its removal. */
export function tellReaders(tx, post, before) {
    const readers = readersOf(post);
    const wasReleased = Boolean(before) && isReleased(before);
    if (post.state === 'visible') {
        const type = wasReleased ? 'post.updated' : 'post.created';
        onFeed(tx, post, { to: readers, type, schema: sharedPostSchema, data: postView(tx, null, post) });
    }
    const isSameAudience = String(post.audienceDeptIds) === String(before?.audienceDeptIds);
    if (before?.state === 'visible' && !(post.state === 'visible' && isSameAudience)) {
        const losers = { to: readersOf(before), except: readers };
        onFeed(tx, post, { ...losers, type: 'post.removed', schema: idSchema, data: post });
    }
    if (post.isAnnouncement && post.state !== before?.state) tellStaff(tx, post);
}

/** HR's list has drafts too, of which no feed hears. */
export const tellStaff = (tx, post) =>
    onFeed(tx, post, { to: { staff: true }, type: 'announcement.changed', schema: idSchema, data: post });

/** A person's own devices get the new counts together with their own reaction. */
export const tellReactor = (tx, viewer, post) =>
    onFeed(tx, post, {
        to: { employeeIds: [viewer.id] },
        type: 'post.reacted',
        schema: ownReactionSchema,
        data: postView(tx, null, post),
    });

/** Tells those who have a post open what became of a comment. `type` is used while it is visible. */
export const tellThread = (tx, post, comment, type) =>
    emit(tx, {
        companyId: post.companyId,
        channel: `post:${post.id}`,
        to: readersOf(post),
        data: commentView(tx, null, comment),
        ...(comment.state === 'visible'
            ? { type, schema: sharedCommentSchema }
            : { type: 'comment.removed', schema: commentRemovalSchema }),
    });
