import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { invalid } from '../../platform/errors.js';
import { say } from './wording.js';

const A4_HEIGHT = 842;

// pdf-lib reads a JPEG from the start of its ArrayBuffer, which a small Buffer shares with others.
const bytesAt = async (path) => new Uint8Array(await readFile(path));

/** A stored photo is already an upright JPEG. It fills a page of its own shape. */
async function addPhoto(whole, bytes) {
    const photo = await whole.embedJpg(bytes);
    const { width, height } = photo.scaleToFit(A4_HEIGHT, A4_HEIGHT);
    whole.addPage([width, height]).drawImage(photo, { width, height });
}

async function addPages(whole, bytes) {
    // The empty password opens a file that only forbids changes.
    const part = await PDFDocument.load(bytes, { password: '', parseSpeed: Infinity });
    for (const page of await whole.copyPages(part, part.getPageIndices())) whole.addPage(page);
}

async function bytesOf(parts) {
    // A lone PDF keeps every byte, and so any seal that it has.
    if (parts.length === 1 && parts[0].kind === 'pdf') return readFile(parts[0].path);
    const whole = await PDFDocument.create({ updateMetadata: false });
    for (const { kind, name, path } of parts)
        await (kind === 'pdf' ? addPages : addPhoto)(whole, await bytesAt(path)).catch(() => {
            throw invalid(say.damaged({ name }));
        });
    return whole.save({ objectsPerTick: Infinity });
}

/** Writes `parts`, each `{ kind, name, path }`, as one PDF at `path`. Returns its `{ path, size, sha256 }`. */
export async function bind({ parts, path }) {
    const bytes = await bytesOf(parts);
    await writeFile(path, bytes);
    return { path, size: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
}
