import { followUp } from './followUp.js';
import { findPostRow } from './queries.js';
import { savePost } from './store.js';

const hasPinEnded = (tx, { pinnedUntil }) => Boolean(pinnedUntil) && pinnedUntil <= tx.now();

const UNPINNED = { pinOrder: null, pinnedUntil: null };

/** The columns that date, sort and pin a draft or a scheduled announcement by the moment it goes out. */
export async function goingOut(tx, post) {
    const seq = await tx.nextSeq();
    const pin = hasPinEnded(tx, post) ? UNPINNED : { pinOrder: post.pinOrder && seq };
    return { state: 'visible', seq, createdAt: tx.now(), ...pin };
}

/** A job about one post. It may run twice, so `work` decides from the post as it is under its lock. */
const postJob =
    (work) =>
    (ctx, { id, companyId }) =>
        ctx.transaction(async (tx) => {
            await tx.lock(`posts:${id}`);
            const post = await findPostRow(tx, { id: null, companyId, role: 'hr' }, id);
            if (post) await work(tx, post);
        });

export const jobs = {
    'posts.release': postJob(async (tx, post) => {
        if (post.state !== 'scheduled' || post.publishAt > tx.now()) return;
        await followUp(tx, await savePost(tx, post, await goingOut(tx, post)), post);
    }),
    'posts.unpin': postJob(async (tx, post) => {
        if (hasPinEnded(tx, post)) await savePost(tx, post, UNPINNED);
    }),
};
