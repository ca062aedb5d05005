import { readFileSync } from 'node:fs';
import { layOut } from './layout.js';
import { startPdfium } from './pdfium.js';

let pdfium;

const started = () => (pdfium ??= startPdfium());

export const getReady = async () => void (await started());

function readPages(pageCount, readPage, mostPages) {
    const [pages, uncropped] = [[], []];
    for (let index = 0; index < Math.min(pageCount, mostPages); index++) {
        const { words, within } = readPage(index);
        pages.push(layOut(within));
        uncropped.push(words.length > within.length ? layOut(words) : pages[index]);
    }
    return pageCount > 0
        ? { state: pages.some(Boolean) ? 'text' : 'scanned', pageCount, pages, uncropped }
        : {};
}

/** See `readPdfTextAt`. Code that already runs on a thread calls this directly. */
export async function pageTexts({ path, password, mostPages = Infinity }) {
    const bytes = readFileSync(path);
    const open = await started();
    const unread = { state: 'damaged', pageCount: 0, pages: [], uncropped: [] };
    try {
        const { isLocked, ...text } = open(bytes, password, (...document) =>
            readPages(...document, mostPages),
        );
        return { ...unread, ...text, ...(isLocked && { state: 'locked' }) };
    } catch {
        // Its memory cannot be trusted after a crash.
        pdfium = null;
        return unread;
    }
}
