import { withPdf } from '../pdfium.js';
import { bare, blocksOf } from './blocks.js';
import { linesOf, middleOf } from './lines.js';

const MARGIN = 0.1;
const FRONT_PAGES = 8;
const [NOTABLE_PICTURE, WHOLE_PAGE] = [0.05, 0.8];
// Past these shares, the text alone is no longer the document.
const [MOST_LEFT_OUT, MOST_FORMULAS] = [0.35, 0.005];
const FORMULA_SIGNS = /[\u2200-\u2211\u2213-\u2218\u221a-\u22ff\u{1d400}-\u{1d7ff}]/gu;
// PDFium turns some of these letters round, which makes the Arabic for "not" into "the".
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]{2}/u;

function readPage(pdf, index) {
    const { within, edges } = pdf.wordsOn(index, { withLooks: true });
    const { left, top, right, bottom } = edges;
    const isOuter = ({ words: [{ origin }] }) =>
        Math.min(top - origin.y, origin.y - bottom) < MARGIN * (top - bottom);
    const lines = linesOf(within, Math.min(right - left, top - bottom));
    return { lines, outer: lines.filter(isOuter), isGarbled: pdf.isGarbled(index), ...pdf.graphicsOn(index) };
}

function styleOf(pages) {
    const lines = pages.flatMap((page) => page.lines);
    const words = lines.flatMap((line) => line.words);
    const pitches = lines
        .slice(1)
        .map((line, at) => (lines[at].y - line.y) / line.size)
        .filter((pitch) => pitch > 0.7 && pitch < 2.5);
    return {
        size: middleOf(words.map(({ size }) => size)),
        pitch: pitches.sort((one, other) => one - other)[pitches.length >> 2] ?? 1.2,
        isBold: words.filter(({ isBold }) => isBold).length > words.length / 2,
        vocabulary: new Set(words.map(({ text }) => bare(text))),
    };
}

function tally(keys) {
    const counts = new Map();
    for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
    return counts;
}

/** A line without the numbers that could be its page's. */
const unnumbered = ({ text }, index) =>
    text.replace(/\b\d+\b/g, (number) => (Math.abs(number - index) <= FRONT_PAGES ? '' : number));

/** Page numbers, and small lines that recur at the top or foot, would break into the reading. Those are read once. */
function markKinds(pages, style) {
    const counts = tally(pages.flatMap(({ outer }, index) => outer.map((line) => unnumbered(line, index))));
    const seen = new Set();
    for (const [index, { lines, outer }] of pages.entries()) {
        for (const line of lines) if (line.isTable) line.kind = 'table';
        for (const line of outer.filter(({ size }) => size <= 1.1 * style.size)) {
            const text = unnumbered(line, index);
            if (text === '' || (seen.has(text) && counts.get(text) >= 3)) line.kind = 'margin';
            seen.add(text);
        }
    }
}

const lengthOf = (blocks) => blocks.reduce((sum, { text }) => sum + text.length, 0);

function isFaithful(pages) {
    const blocks = pages.flat().filter(({ kind }) => kind !== 'margin');
    const text = blocks.map((block) => block.text).join(' ');
    const ofKind = (wanted) => blocks.filter(({ kind }) => kind === wanted);
    return (
        lengthOf(ofKind('table')) < MOST_LEFT_OUT * text.length &&
        ofKind('scan').length < MOST_LEFT_OUT * pages.length &&
        (text.match(FORMULA_SIGNS)?.length ?? 0) < MOST_FORMULAS * text.length &&
        !RIGHT_TO_LEFT.test(text)
    );
}

function reflowPages(pdf, mostPages) {
    const read = Array.from({ length: Math.min(pdf.pageCount, mostPages) }, (_, index) =>
        readPage(pdf, index),
    );
    const style = styleOf(read);
    markKinds(read, style);
    const pictures = tally(read.map(({ pictureHash }) => pictureHash));
    const pages = read.map(({ lines, isGarbled, pictureShare, pictureHash, shapes }) => {
        const isLetterhead = lines.length > 0 && pictures.get(pictureHash) > 1;
        const share = isLetterhead ? 0 : pictureShare;
        if (isGarbled || share >= WHOLE_PAGE || (lines.length === 0 && share + shapes > 0))
            return [{ kind: 'scan', text: '' }];
        return [
            ...blocksOf(lines, style),
            ...(share >= NOTABLE_PICTURE ? [{ kind: 'picture', text: '' }] : []),
        ];
    });
    const isWhole = pages.length === pdf.pageCount;
    return { pages, isWhole, isFaithful: isWhole && !pdf.isForm() && isFaithful(pages) };
}

/** See `reflowPdf`. */
export const reflow = async ({ mostPages = Infinity, ...source }) => ({
    pages: [],
    ...(await withPdf(source, (pdf) => reflowPages(pdf, mostPages))),
});
