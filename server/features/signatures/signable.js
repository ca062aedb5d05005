import { MINUTE } from '../../../rules/days.js';
import { MEGABYTE } from '../../../rules/files.js';
import { invalid } from '../../platform/errors.js';
import { inLanes } from '../../platform/workers/lanes.js';
import { readableFile } from '../../core/files/index.js';
import { say } from './wording.js';

const WORKER = new URL('./seal.worker.js', import.meta.url);

// Each signer gets a copy of their own.
const MOST_MEGABYTES = 25;

/** Runs a task of the sealing worker on the PDF of `size` bytes at `input.path`. */
export const runSealer = (ctx, task, input, size) =>
    ctx.workers.run(WORKER, task, input, { timeLimitMs: MINUTE, megabytes: 40 + (10 * size) / MEGABYTE });

async function faultOf(ctx, { fileId, path, size }, viewer) {
    const stored = fileId && (await readableFile(ctx, viewer, fileId));
    if (!stored && !path) return null;
    const { key, size: bytes } = stored ? stored.variants.full : { size };
    if (bytes > MOST_MEGABYTES * MEGABYTE) return say.tooLarge({ megabytes: MOST_MEGABYTES });
    const check = (at) => runSealer(ctx, 'faultOf', { path: at }, bytes);
    return (key ? ctx.store.withPath(key, check) : check(path)).catch((error) => {
        if (error.code !== 'too_complex') throw error;
        return error.phrase;
    });
}

/** Refuses, with the cause, a stored PDF that could not be sealed. One that is not the viewer's is left to the caller. */
export async function checkSignable(ctx, viewer, fileId) {
    const fault = await faultOf(ctx, { fileId }, viewer);
    if (fault) throw invalid(fault, 'not_signable');
}

/** For the entries of a batch, a map from each that could not be sealed to the cause. */
export async function faultsOfEntries(ctx, viewer, entries) {
    const faults = new Map();
    await inLanes(entries, async (entry) => {
        const fault = await faultOf(ctx, entry, viewer);
        if (fault) faults.set(entry, fault);
    });
    return faults;
}
