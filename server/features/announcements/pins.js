import { sql } from 'kysely';
import { MOST_PINS } from '../../../rules/posts.js';
import { countOf } from '../../platform/database/rows.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { lockForJob, lockPost, savePost } from '../feed/index.js';
import { say } from './wording.js';

export const UNPINNED = { pinOrder: null, pinnedUntil: null };

export const hasPinEnded = (tx, { pinnedUntil }) => Boolean(pinnedUntil) && pinnedUntil <= tx.now();

async function newPinOrder(tx, { companyId }) {
    await tx.lock(`pins:${companyId}`);
    const pins = tx.db
        .selectFrom('posts')
        .where('companyId', '=', companyId)
        .where(sql`"pinOrder" is not null`);
    if ((await countOf(pins)) >= MOST_PINS) throw conflict(say.tooManyPins({ most: MOST_PINS }));
    return tx.nextSeq();
}

/** The pin's columns after a create or an edit of an announcement that goes out at `startsAt`. */
export async function planPin(tx, post, fields, startsAt) {
    const { pinned = Boolean(fields.pinnedUntil) || post.pinOrder !== null, pinnedUntil = post.pinnedUntil } =
        fields;
    if (!pinned) return UNPINNED;
    if ((fields.pinnedUntil || fields.publishAt) && pinnedUntil && pinnedUntil <= startsAt)
        throw invalid(say.pinEndsTooSoon());
    return { pinOrder: post.pinOrder ?? (await newPinOrder(tx, post)), pinnedUntil };
}

/** Puts these pins first, in this order. Any other pin follows them. */
export const orderPins = (ctx, viewer, ids) =>
    ctx.transaction(async (tx) => {
        const pins = [];
        // Locks are taken in one order, so two people who reorder at once cannot deadlock.
        for (const id of ids.toSorted()) pins.push(await lockPost(tx, viewer, id));
        if (pins.some(({ pinOrder }) => pinOrder === null)) throw conflict(say.notPinned());
        if (pins.some(({ isManaged }) => !isManaged)) throw forbidden(say.notYours());
        const places = (await tx.nextSeqs(ids.length)).reverse();
        for (const pin of pins) await savePost(tx, pin, { pinOrder: places[ids.indexOf(pin.id)] });
    });

/** The job. It may run twice, or for a pin that has been moved on, so it decides from the post as it is. */
export const endPin = (ctx, which) =>
    ctx.transaction(async (tx) => {
        const post = await lockForJob(tx, which);
        if (post && hasPinEnded(tx, post)) await savePost(tx, post, UNPINNED);
    });
