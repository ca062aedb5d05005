import { randomUUID } from 'node:crypto';
import { DAY, HOUR, later } from '../../../rules/days.js';

/*
 * Bytes are stored only under a key that a job is already set to erase, so a crash or a failure leaves nothing
 * behind for long. Naming the key in a row cancels that job.
 */

const ERASE_AFTER_MS = DAY;
// A block of keys lets a run of uploads share one commit. It is used only while its jobs are far off.
const KEYS_A_BLOCK = 50;
const BLOCK_MS = HOUR;

const blocks = new WeakMap();

function reserveBlock(ctx, count) {
    // Keys that start alike share a folder, and so its disk sync, and a page of the jobs' index.
    const start = randomUUID().slice(0, 2);
    const keys = Array.from({ length: count }, () => start + randomUUID().slice(2));
    const [runAt, until] = [ERASE_AFTER_MS, BLOCK_MS].map((ms) => later(ctx.now(), ms));
    const committed = ctx.transaction(async (tx) => {
        for (const key of keys) await tx.enqueue('files.eraseUnnamed', { keys: [key] }, { key, runAt });
    });
    committed.catch(() => blocks.delete(ctx));
    return { free: [...keys], until, committed };
}

/** New keys for the file store. */
export async function takeKeys(ctx, count) {
    const { free = [], until } = blocks.get(ctx) ?? {};
    if (free.length < count || !(ctx.now() < until))
        blocks.set(ctx, reserveBlock(ctx, Math.max(count, KEYS_A_BLOCK)));
    const block = blocks.get(ctx);
    const keys = block.free.splice(0, count);
    await block.committed;
    return keys;
}

/** Keeps the bytes under keys that this transaction names. */
export async function keepKeys(tx, keys) {
    for (const key of keys) await tx.cancelJob(key);
}
