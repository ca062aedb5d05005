import { createHash } from 'node:crypto';
import { appendFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES, tooLargeMessage } from '../../../rules/files.js';
import { tooLarge } from '../../platform/errors.js';

const HEAD_BYTES = 64 * 1024;
const TAIL_BYTES = 4096;
const BLOCK_BYTES = 1024 * 1024;

/** A stream's bytes in blocks, so that a small file is one write. The last block may be empty. */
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

/** Streams an upload to disk, within its purpose's limit. Resolves to its `size`, `sha256`, `head` and `tail`. */
export async function spool(source, path, purpose) {
    const hash = createHash('sha256');
    let size = 0;
    let head;
    let tail = Buffer.alloc(0);
    for await (const block of blocksOf(source)) {
        size += block.length;
        if (size > MAX_UPLOAD_BYTES[purpose]) throw tooLarge(tooLargeMessage(purpose));
        hash.update(block);
        head ??= block.subarray(0, HEAD_BYTES);
        tail = Buffer.concat([tail, block.subarray(-TAIL_BYTES)]).subarray(-TAIL_BYTES);
        await appendFile(path, block, { mode: 0o600 });
    }
    return { size, head, tail, sha256: hash.digest('hex') };
}
