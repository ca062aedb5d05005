import { createHash } from 'node:crypto';
import { appendFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES, MEGABYTE } from '../../../rules/files.js';
import { tooLarge } from '../../platform/errors.js';
import { say } from './wording.js';

const HEAD_BYTES = 64 * 1024;
const TAIL_BYTES = 4096;
const BLOCK_BYTES = 1024 * 1024;

const append = (path, bytes) => appendFile(path, bytes, { mode: 0o600 });

/** A stream's bytes in blocks, so that a small file is one block. The last block may be empty. */
async function* blocksOf(chunks) {
    let held = [];
    let size = 0;
    for await (const chunk of chunks) {
        held.push(chunk);
        size += chunk.length;
        if (size < BLOCK_BYTES) continue;
        yield Buffer.concat(held);
        [held, size] = [[], 0];
    }
    yield Buffer.concat(held);
}

/**
 * Reads an upload, within its purpose's limit and the disk's room. Resolves to its `size`, `sha256`, `head` and `tail`, with the
 * `bytes` of a small one or else the `path` that it was streamed to.
 */
export async function spool(ctx, source, newPath, purpose) {
    const hash = createHash('sha256');
    let size = 0;
    let head, bytes, path;
    let tail = Buffer.alloc(0);
    for await (const block of blocksOf(source)) {
        size += block.length;
        if (size > MAX_UPLOAD_BYTES[purpose])
            throw tooLarge(say.tooLarge({ most: MAX_UPLOAD_BYTES[purpose] / MEGABYTE }));
        await ctx.disk.checkRoom('upload');
        hash.update(block);
        head ??= block.subarray(0, HEAD_BYTES);
        tail = Buffer.concat([tail, block.subarray(-TAIL_BYTES)]).subarray(-TAIL_BYTES);
        if (size < BLOCK_BYTES) bytes = block;
        else await append((path ??= newPath()), block);
    }
    return { size, head, tail, bytes, path, sha256: hash.digest('hex') };
}

/** A path for a worker to read a spooled upload from. */
export async function pathOf({ path, bytes }, newPath) {
    if (!path) await append((path = newPath()), bytes);
    return path;
}
