import { textOfCells } from './cellText.js';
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

/** Whether a page that its text does not settle may say more in a picture. */
function mayHideText(pdf, { index, wordCount, tells }) {
    if (wordCount === 0) return true;
    const { pictureShare, pictureHash, shapes } = pdf.graphicsOn(index);
    const isOnPage = (other) =>
        other >= 0 && other < pdf.pageCount && pdf.graphicsOn(other).pictureHash === pictureHash;
    const isLetterhead = () => tells && [index - 1, index + 1].some(isOnPage);
    return (
        (pictureShare >= LARGE_PICTURE && !isLetterhead()) ||
        (wordCount < FEW_WORDS && shapes >= MANY_SHAPES) ||
        pdf.isGarbled(index)
    );
}

/** A page's own words, with those of its scan below them. */
function together(words, scan) {
    const bottom = words.reduce((least, { y }) => Math.min(least, y), 0);
    return [...words, ...scan.words.map((word) => ({ ...word, y: bottom + word.y - 100 }))];
}

function readPages(pdf, { mostPages = Infinity, scans }, { read, settles, tells }) {
    const [pages, uncropped, unread] = [[], [], []];
    let state = 'scanned';
    for (let index = 0; index < Math.min(pdf.pageCount, mostPages); index++) {
        const { words, within } = pdf.wordsOn(index);
        const scan = scans?.has(index) ? JSON.parse(scans.get(index)) : null;
        const readWords = (some) => read(layOut(scan ? together(some, scan) : some), scan);
        const page = readWords(within);
        const wordCount = within.length;
        if (wordCount > 0 || scan?.words.length > 0) state = 'text';
        const own = { index, wordCount, tells: wordCount >= MANY_WORDS || tells(page) };
        if (!scans && !settles(page, wordCount) && mayHideText(pdf, own)) unread.push(index);
        pages.push(page);
        uncropped.push(words.length > wordCount ? readWords(words) : page);
    }
    const { pageCount } = pdf;
    return pageCount > 0 ? { state, pageCount, pages, uncropped, unread } : {};
}

/**
 * See `readPdfTextAt`. Code that already runs on a thread calls this directly, and may bring its own `reader`:
 * `read(cells, scan)` makes a page, `settles(page, wordCount)` says that its pictures need no reading, and
 * `tells(page)` that it has enough text for a picture that the next page has too to be a letterhead.
 */
export async function pageTexts(source, reader = AS_TEXT) {
    const { isLocked, ...text } = await withPdf(source, (pdf) => readPages(pdf, source, reader));
    const state = isLocked ? 'locked' : 'damaged';
    return { state, pageCount: 0, pages: [], uncropped: [], unread: [], ...text };
}
