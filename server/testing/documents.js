import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { PDFDocument } from '@cantoo/pdf-lib';
import yauzl from 'yauzl';
import { makePdf } from '../demo/pdf.js';
import { readPdfTextAt } from '../platform/pdf/index.js';

export const EVERYONE = { audience: { deptIds: null } };

export const uploadPdf = async (hr, ...lines) =>
    (await hr.upload('document', 'scan.pdf', await makePdf(lines))).id;

/** Uploads and hands out a document. Its file is `bytes`, or one page with `text`. */
export async function handOut(hr, { title = 'Contract', text = '', bytes, ...fields }) {
    const fileId = bytes
        ? (await hr.upload('document', 'scan.pdf', bytes)).id
        : await uploadPdf(hr, 'Page', text);
    return hr.post('/documents', { fileId, title, category: 'contract', ...fields });
}

export async function lockPdf(bytes, password) {
    const pdf = await PDFDocument.load(await bytes);
    pdf.encrypt({ userPassword: password, ownerPassword: 'owner' });
    return Buffer.from(await pdf.save());
}

/** A PDF with no text. */
export async function scannedPdf() {
    const pdf = await PDFDocument.create();
    pdf.addPage().drawCircle();
    return Buffer.from(await pdf.save());
}

export const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** The files of a ZIP, by path. */
export async function unzip(bytes) {
    const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
    const files = {};
    for (let left = zip.entryCount; left > 0; left--) {
        const entry = await new Promise((resolve) => zip.once('entry', resolve).readEntry());
        files[entry.fileName] = await buffer(await promisify(zip.openReadStream).call(zip, entry));
    }
    return files;
}

/** The text of each page of a PDF, on one line. */
export async function pagesIn(ctx, bytes) {
    const folder = await mkdtemp(join(tmpdir(), 'hr-hub-'));
    await writeFile(join(folder, 'it.pdf'), bytes);
    const { pages } = await readPdfTextAt(ctx, join(folder, 'it.pdf'));
    await rm(folder, { recursive: true });
    return pages.map((page) => page.replace(/\s+/g, ' '));
}
