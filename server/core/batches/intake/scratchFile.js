import { createHash, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Writes a PDF that came out of a ZIP or a combined file into the batch's scratch folder. */
export function writeScratchFile(folder, bytes) {
    const path = join(folder, randomUUID());
    writeFileSync(path, bytes, { mode: 0o600 });
    return { path, size: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
}
