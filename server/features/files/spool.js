import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { MAX_UPLOAD_BYTES, tooLargeMessage } from '../../../rules/files.js';
import { tooLarge } from '../../platform/errors.js';

const EDGE_BYTES = 4100;

/** Streams an upload to disk, within its purpose's limit. Resolves to its `size`, `sha256`, `head` and `tail`. */
export async function spool(source, path, purpose) {
    const hash = createHash('sha256');
    let size = 0;
    let head = Buffer.alloc(0);
    let tail = head;
    async function* measured(chunks) {
        for await (const chunk of chunks) {
            size += chunk.length;
            if (size > MAX_UPLOAD_BYTES[purpose]) throw tooLarge(tooLargeMessage(purpose));
            hash.update(chunk);
            if (head.length < EDGE_BYTES) head = Buffer.concat([head, chunk]);
            tail = Buffer.concat([tail.subarray(-EDGE_BYTES), chunk.subarray(-EDGE_BYTES)]);
            yield chunk;
        }
    }
    await pipeline(source, measured, createWriteStream(path, { mode: 0o600 }));
    return { size, head, tail, sha256: hash.digest('hex') };
}
