import * as z from 'zod';
import { isReleased } from '../../../rules/posts.js';
import { peopleIn } from '../../core/audiences/index.js';
import { emitGathered } from '../../core/live/index.js';
import { hasAny } from '../../platform/database/rows.js';
import { emit } from '../../platform/events.js';
import { readersOf } from './access.js';
import {
    commentView,
    countsOf,
    countsSchema,
    postView,
    sharedCommentSchema,
    sharedPostSchema,
} from './views.js';

const COMMENTS_SENT_SINGLY = 5;

const idSchema = z.object({ id: z.string() });
const postCountsSchema = idSchema.extend(countsSchema.shape);
const commentRemovalSchema = idSchema.extend({ postId: z.string(), state: z.literal('removed') });

const OWN_ACTS = {
    'post.reacted': sharedPostSchema.extend({ myReaction: z.string().nullable() }),
    'post.commented': postCountsSchema,
};

const onFeed = ({ companyId }, event) => ({ companyId, channel: 'feed', ...event });

/** Tells a post's readers of it, and those who could read it `before` and no longer can of its removal. */
export async function tellReaders(tx, post, before) {
    const readers = await readersOf(tx, post);
    if (post.state === 'visible') {
        const type = before && isReleased(before) ? 'post.updated' : 'post.created';
        emit(
            tx,
            onFeed(post, { to: readers, type, schema: sharedPostSchema, data: postView(tx, null, post) }),
        );
    }
    if (before?.state === 'visible' && (post.state !== 'visible' || post.audienceId !== before.audienceId)) {
        const losers = { to: await readersOf(tx, before), except: readers };
        emit(tx, onFeed(post, { ...losers, type: 'post.removed', schema: idSchema, data: post }));
    }
}

export async function tellCounts(tx, post) {
    const news = { type: 'post.counts', schema: postCountsSchema, data: { id: post.id, ...countsOf(post) } };
    emitGathered(tx, onFeed(post, { ...news, to: await readersOf(tx, post), mayLag: true }));
}

/** The devices of whoever reacted or commented get the new counts at once. */
export function tellActor(tx, viewer, post, type) {
    const data = { ...postView(tx, null, post), myReaction: post.myReaction };
    emit(tx, onFeed(post, { to: { employeeIds: [viewer.id] }, type, schema: OWN_ACTS[type], data }));
}

/** The post's readers, or of a private reply only its managers and, while they are in the audience, the thread's owner. */
async function readersOfComment(tx, post, { employeeId }) {
    const readers = await readersOf(tx, post);
    if (!employeeId || !readers.audience) return readers;
    const { audience, ...managers } = readers;
    const isStillIn = await hasAny(
        peopleIn(tx, post.companyId, audience).where('employees.id', '=', employeeId),
    );
    return { ...managers, employeeIds: isStillIn ? [employeeId] : [] };
}

/** Tells those who have a post open what became of a comment. `type` is used while it is visible. */
export async function tellThread(tx, post, comment, type) {
    const isShown = comment.state === 'visible';
    emitGathered(tx, {
        companyId: post.companyId,
        channel: `post:${post.id}`,
        to: await readersOfComment(tx, post, comment),
        type: 'comments.changed',
        singly: { most: COMMENTS_SENT_SINGLY, type: isShown ? type : 'comment.removed' },
        schema: isShown ? sharedCommentSchema : commentRemovalSchema,
        data: isShown ? commentView(tx, null, comment) : { ...comment, state: 'removed' },
    });
}
