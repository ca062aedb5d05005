import { hasEnded, isAnnouncement, lockForJob, savePost } from '../feed/index.js';
import { UNPINNED, hasPinEnded } from './pins.js';

/** The columns that date, sort and pin a draft or a scheduled announcement by the moment it goes out. */
export async function goingOut(tx, post) {
    const seq = await tx.nextSeq();
    const pin = hasPinEnded(tx, post) ? UNPINNED : { pinOrder: post.pinOrder && seq };
    return { state: 'visible', seq, createdAt: tx.now(), ...pin };
}

// A timer that is no longer wanted finds nothing to do, so none is cancelled.
export async function setTimers(tx, { id, companyId, state, publishAt, pinnedUntil, endsAt }) {
    const set = (name, runAt) => tx.enqueue(name, { id, companyId }, { runAt, key: `${name}:${id}` });
    if (state === 'scheduled') await set('posts.release', publishAt);
    if (pinnedUntil) await set('posts.unpin', pinnedUntil);
    if (endsAt > tx.now()) await set('posts.end', endsAt);
}

/** The job that frees an ended announcement's pin, and takes it from the feeds that are open. */
export const endAnnouncement = (ctx, which) =>
    ctx.transaction(async (tx) => {
        const post = await lockForJob(tx, which);
        if (post && hasEnded(tx, post)) await savePost(tx, post, UNPINNED);
    });

/** The job. It releases all that is due, so that after a stop they go out in the order they were scheduled for. */
export const releaseDue = (ctx, { companyId }) =>
    ctx.transaction(async (tx) => {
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
            const post = await lockForJob(tx, { companyId, id });
            if (post?.state === 'scheduled' && post.publishAt <= tx.now())
                await savePost(tx, post, await goingOut(tx, post));
        }
    });
