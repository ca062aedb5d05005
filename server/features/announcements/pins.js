import { conflict } from '../../platform/errors.js';
import { lockPost, savePost, tellStaff } from '../feed/index.js';

/** Puts these pins first, in this order. Any other pin follows them. */
export const orderPins = (ctx, viewer, ids) =>
    ctx.transaction(async (tx) => {
        const pins = [];
        // Locks are taken in one order, so two people who reorder at once cannot deadlock.
        for (const id of ids.toSorted()) pins.push(await lockPost(tx, viewer, id));
        if (pins.some(({ pinOrder }) => pinOrder === null))
            throw conflict('One of these is no longer pinned.');
        const places = (await tx.nextSeqs(ids.length)).reverse();
        for (const pin of pins) await savePost(tx, pin, { pinOrder: places[ids.indexOf(pin.id)] });
        tellStaff(tx, pins[0]);
    });
