import { readFileSync } from 'node:fs';
import { textOfCells } from '../../../rules/text.js';
import { layOut } from './layout.js';
import { startPdfium } from './pdfium.js';

let pdfium;

const started = () => (pdfium ??= startPdfium());

export const getReady = async () => void (await started());

function readPages(pageCount, wordsOn, mostPages, read) {
    const [pages, uncropped] = [[], []];
    let state = 'scanned';
    for (let index = 0; index < Math.min(pageCount, mostPages); index++) {
        const { words, within } = wordsOn(index);
        if (within.length > 0) state = 'text';
        pages.push(read(layOut(within)));
        uncropped.push(words.length > within.length ? read(layOut(words)) : pages[index]);
    }
    return pageCount > 0 ? { state, pageCount, pages, uncropped } : {};
}

/** See `readPdfTextAt`. Code that already runs on a thread calls this directly, and may `read` a page's cells itself. */
export async function pageTexts({ path, password, mostPages = Infinity }, read = textOfCells) {
    const bytes = readFileSync(path);
    const open = await started();
    const unread = { state: 'damaged', pageCount: 0, pages: [], uncropped: [] };
    try {
        const { isLocked, ...text } = open(bytes, password, (...document) =>
            readPages(...document, mostPages, read),
        );
        return { ...unread, ...text, ...(isLocked && { state: 'locked' }) };
    } catch {
        // Its memory cannot be trusted after a crash.
        pdfium = null;
        return unread;
    }
}
