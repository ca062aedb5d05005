import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { promisify } from 'node:util';
import { crc32, inflateRawSync } from 'node:zlib';
import yauzl from 'yauzl';
import { MAX_UPLOAD_BYTES, safeFileName, MEGABYTE } from '../../../../rules/files.js';
import { Refusal } from '../../../platform/errors.js';
import { checkLimits } from './limits.js';
import { writeScratchFile } from './scratchFile.js';
import { say } from './wording.js';

// Folders, and what macOS and Windows leave in them.
const CLUTTER = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)|\/$/i;
const MOST_ENTRIES_A_PDF = 4;
const UTF8_FLAG = 0x800;
const DEFLATED = 8;

/** This thread has nothing else to do, and reads that wait their turn would take most of its time. */
class DirectReader extends yauzl.RandomAccessReader {
    constructor(descriptor) {
        super();
        this.descriptor = descriptor;
    }

    read(buffer, offset, length, position, done) {
        const count = readSync(this.descriptor, buffer, offset, length, position);
        queueMicrotask(() => done(null, count));
    }
}

/** macOS writes UTF-8 names without saying so. */
const pathOf = ({ generalPurposeBitFlag: flags, fileNameRaw: raw, extraFields }) =>
    yauzl.getFileNameLowLevel(isUtf8(raw) ? flags | UTF8_FLAG : flags, raw, extraFields, false);

async function listEntries(zip) {
    checkLimits({ files: zip.entryCount / MOST_ENTRIES_A_PDF });
    const entries = [];
    zip.on('entry', (entry) => CLUTTER.test(pathOf(entry)) || entries.push(entry));
    await once(zip, 'end');
    return entries;
}

/** An entry's bytes. Inflating stops at the size that it declares. */
async function bytesOf(zip, entry) {
    const { fileDataStart } = await promisify(zip.readLocalFileHeader.bind(zip))(entry, { minimal: true });
    const packed = Buffer.alloc(entry.compressedSize);
    readSync(zip.reader.descriptor, packed, 0, packed.length, fileDataStart);
    const limit = { maxOutputLength: entry.uncompressedSize + 1 };
    const bytes = entry.compressionMethod === DEFLATED ? inflateRawSync(packed, limit) : packed;
    return bytes.length === entry.uncompressedSize && crc32(bytes) === entry.crc32 ? bytes : null;
}

async function unpackEntry(zip, entry, folder) {
    if (entry.isEncrypted()) return { reason: say.zipLocked() };
    if (entry.uncompressedSize > MAX_UPLOAD_BYTES.document)
        return { reason: say.largeInZip({ most: MAX_UPLOAD_BYTES.document / MEGABYTE }) };
    const bytes = await bytesOf(zip, entry).catch(() => null);
    if (!bytes) return { reason: say.damagedInZip() };
    const isPdf = !bytes.subarray(0, 2).includes('PK') && bytes.subarray(0, 1029).includes('%PDF-');
    return isPdf ? writeScratchFile(folder, bytes) : { reason: say.notPdf() };
}

/**
 * Unpacks a ZIP into `folder`, once its directory shows that it fits beside what the batch has `used`. Each
 * file is `{ name, folderName }` with `{ path, size, sha256 }`, or with the `reason` why it is of no use.
 */
export async function unpack({ path, name, folder, used }) {
    const descriptor = openSync(path);
    try {
        const zip = await promisify(yauzl.fromRandomAccessReader)(
            new DirectReader(descriptor),
            fstatSync(descriptor).size,
            { autoClose: false, decodeStrings: false },
        );
        const entries = await listEntries(zip);
        checkLimits({
            files: used.files + entries.length,
            inflatedBytes: entries.reduce(
                (sum, entry) => sum + Math.max(entry.uncompressedSize, entry.compressedSize),
                used.inflatedBytes,
            ),
        });
        const files = [];
        for (const entry of entries) {
            const [fileName, ...folders] = pathOf(entry).split('/').reverse();
            const place = { name: safeFileName(fileName), folderName: folders.slice(0, 2).join(' ') };
            files.push({ ...place, ...(await unpackEntry(zip, entry, folder)) });
        }
        return files.length > 0 ? files : [{ name, reason: say.zipEmpty() }];
    } catch (error) {
        if (error instanceof Refusal || error.syscall) throw error;
        return [{ name, reason: say.zipDamaged() }];
    } finally {
        closeSync(descriptor);
    }
}
