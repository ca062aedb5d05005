import { tellStaff } from './events.js';
import { followUp } from './followUp.js';
import { findPostRow, isAnnouncement } from './queries.js';
import { savePost } from './store.js';

const hasPinEnded = (tx, { pinnedUntil }) => Boolean(pinnedUntil) && pinnedUntil <= tx.now();

const UNPINNED = { pinOrder: null, pinnedUntil: null };

/** The columns that date, sort and pin a draft or a scheduled announcement by the moment it goes out. */
export async function goingOut(tx, post) {
    const seq = await tx.nextSeq();
    const pin = hasPinEnded(tx, post) ? UNPINNED : { pinOrder: post.pinOrder && seq };
    return { state: 'visible', seq, createdAt: tx.now(), ...pin };
}

/** Jobs may run twice, so each decides from the post as it is under its lock. It may have been deleted. */
async function lockForJob(tx, companyId, id) {
    await tx.lock(`posts:${id}`);
    return findPostRow(tx, { id: null, companyId, role: 'hr' }, id);
}

/** Releases all that is due, so that after a stop they go out in the order they were scheduled for. */
async function releaseDue(tx, { companyId }) {
    await tx.lock(`releases:${companyId}`);
    const due = await tx.db
        .selectFrom('posts')
        .select('id')
        .where(isAnnouncement)
        .where((eb) => eb.and({ companyId, state: 'scheduled' }))
        .where('publishAt', '<=', tx.now())
        .orderBy('publishAt')
        .orderBy('seq')
        .execute();
    for (const { id } of due) {
        const post = await lockForJob(tx, companyId, id);
        if (post?.state === 'scheduled' && post.publishAt <= tx.now())
            await followUp(tx, await savePost(tx, post, await goingOut(tx, post)), post);
    }
}

async function endPin(tx, { companyId, id }) {
    const post = await lockForJob(tx, companyId, id);
    if (post && hasPinEnded(tx, post)) tellStaff(tx, await savePost(tx, post, UNPINNED));
}

const inTransaction = (work) => (ctx, payload) => ctx.transaction((tx) => work(tx, payload));

export const jobs = { 'posts.release': inTransaction(releaseDue), 'posts.unpin': inTransaction(endPin) };
