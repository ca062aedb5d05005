import { textOfCells } from '../../../rules/text.js';
import { layOut } from './layout.js';
import { started, withPdf } from './pdfium.js';

const LARGE_PICTURE = 0.1;
// More than a scanner's stamp or a footer has.
const MANY_WORDS = 40;
// Letters that were turned into outlines are shapes.
const [FEW_WORDS, MANY_SHAPES] = [12, 60];

const AS_TEXT = {
    read: textOfCells,
    settles: (page, wordCount) => wordCount >= MANY_WORDS,
    tells: () => true,
};

export const getReady = async () => void (await started());

/** Of the pages that their text does not settle, those that may say more in a picture. */
function pagesToScan(pdf, unsettled) {
    const pages = unsettled.map((page) =>
        page.wordCount > 0 ? { ...page, ...pdf.graphicsOn(page.index) } : page,
    );
    const uses = new Map();
    for (const { pictureHash } of pages) uses.set(pictureHash, (uses.get(pictureHash) ?? 0) + 1);
    const isOnLetterhead = ({ tells, pictureHash }) => tells && uses.get(pictureHash) > 1;
    const mayHideText = (page) =>
        page.wordCount === 0 ||
        (page.pictureShare >= LARGE_PICTURE && !isOnLetterhead(page)) ||
        (page.wordCount < FEW_WORDS && page.shapes >= MANY_SHAPES) ||
        pdf.isGarbled(page.index);
    return pages.filter(mayHideText).map(({ index }) => index);
}

/** A page's own words, with those of its scan below them. */
function together(words, scan) {
    const bottom = words.reduce((least, { y }) => Math.min(least, y), 0);
    return [...words, ...scan.words.map((word) => ({ ...word, y: bottom + word.y - 100 }))];
}

function readPages(pdf, { mostPages = Infinity, scans }, { read, settles, tells }) {
    const [pages, uncropped, unsettled] = [[], [], []];
    let state = 'scanned';
    for (let index = 0; index < Math.min(pdf.pageCount, mostPages); index++) {
        const { words, within } = pdf.wordsOn(index);
        const scan = scans?.has(index) ? JSON.parse(scans.get(index)) : null;
        const readWords = (some) => read(layOut(scan ? together(some, scan) : some), scan);
        const page = readWords(within);
        const wordCount = within.length;
        if (wordCount > 0 || scan?.words.length > 0) state = 'text';
        if (!scans && !settles(page, wordCount))
            unsettled.push({ index, wordCount, tells: wordCount >= MANY_WORDS || tells(page) });
        pages.push(page);
        uncropped.push(words.length > wordCount ? readWords(words) : page);
    }
    const { pageCount } = pdf;
    return pageCount > 0 ? { state, pageCount, pages, uncropped, unread: pagesToScan(pdf, unsettled) } : {};
}

/**
 * See `readPdfTextAt`. Code that already runs on a thread calls this directly, and may bring its own `reader`:
 * `read(cells, scan)` makes a page, `settles(page, wordCount)` says that its pictures need no reading, and
 * `tells(page)` that it has enough text for a picture that other pages have too to be a letterhead.
 */
export async function pageTexts(source, reader = AS_TEXT) {
    const { isLocked, ...text } = await withPdf(source, (pdf) => readPages(pdf, source, reader));
    const state = isLocked ? 'locked' : 'damaged';
    return { state, pageCount: 0, pages: [], uncropped: [], unread: [], ...text };
}
