import { dirname, join } from 'node:path';
import english from '@tesseract.js-data/eng';
import { OEM, PSM, createWorker } from 'tesseract.js';
import { withPdf } from './pdfium.js';

/*
 * A scan is what OCR makes of a page: its `words`, as `layOut` takes them. It `isPartial` where some of its lines
 * could not be read, and `isUnreadable` where most could not.
 */

const UNREADABLE = { words: [], isUnreadable: true };
// Upright first, then on either side, then upside down.
const TURNS = [0, 1, 3, 2];
// Tesseract's confidence in a word, out of 100.
const [SURE, DOUBTFUL] = [75, 50];
const [GOOD_SHARE, LEAST_SHARE, WHOLE_SHARE] = [0.5, 0.3, 0.8];
const [CONTRAST, SWINGS_A_ROW, PRINTED_ROWS] = [32, 6, 12];

let engine;

async function startEngine() {
    // With no `langPath` it would fetch the language from the internet.
    const langPath = join(dirname(english.langPath), '4.0.0_best_int');
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
        langPath,
        cacheMethod: 'none',
        errorHandler() {},
    });
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '200' });
    return worker;
}

/** How often a row of pixels swings from light to dark and back. */
function swingsIn(row) {
    let [swings, extreme] = [0, row[0]];
    for (const grey of row) {
        const change = swings % 2 ? grey - extreme : extreme - grey;
        if (change > CONTRAST) swings++;
        if (change > CONTRAST || change < 0) extreme = grey;
    }
    return swings;
}

/** Print, however blurred, swings several times along a row. A blank sheet and a plain shape do not. */
function printedRowsOf({ width, height, pixels }, swings) {
    const rows = Array.from({ length: height }, (_, row) => row);
    return rows.filter((row) => swingsIn(pixels.subarray(row * width, (row + 1) * width)) >= swings);
}

/** The share of a picture's printed rows that these words lie on. */
function shareUnder(words, picture) {
    const isRead = new Uint8Array(picture.height);
    for (const { y, size } of words) isRead.fill(1, Math.max(0, -y - size), -y + size / 2);
    const rows = printedRowsOf(picture, SWINGS_A_ROW - 2);
    return rows.filter((row) => isRead[row]).length / rows.length;
}

const wordsOf = ({ words, baseline, rowAttributes }) =>
    words.map(({ text, confidence, bbox }) => ({
        text,
        confidence,
        x: bbox.x0,
        y: -(baseline.y0 + baseline.y1) / 2,
        width: bbox.x1 - bbox.x0,
        size: rowAttributes.rowHeight * 1.2,
    }));

/** A misread digit makes one person's number another's. An amount stays, since it shows that there is pay. */
const isUsable = ({ text, confidence }) =>
    confidence >= DOUBTFUL || !/\d/.test(text) || /\d[.,]\d/.test(text);

async function recognise(worker, picture) {
    const { width, height, pixels } = picture;
    const image = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
    const { data } = await worker.recognize(image, { rotateAuto: true }, { text: false, blocks: true });
    const lines = (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs.flatMap((one) => one.lines));
    const words = lines.flatMap(wordsOf).filter(({ text }) => /[\p{L}\d:]/u.test(text));
    const letters = (some) => some.reduce((sum, { text }) => sum + text.length, 0);
    const sure = words.filter(
        ({ text, confidence, width: along, size }) =>
            confidence >= SURE && text.length > 2 && along > size / 2,
    );
    const isPartial = shareUnder(sure, picture) < WHOLE_SHARE;
    return { words: words.filter(isUsable), isPartial, share: letters(sure) / (letters(words) || 1) };
}

async function scanOf(pdf, index, worker) {
    if (printedRowsOf(pdf.render(index, 0), SWINGS_A_ROW).length < PRINTED_ROWS) return { words: [] };
    let best = { share: 0 };
    for (const turns of TURNS) {
        const reading = await recognise(await worker(), pdf.render(index, turns));
        if (reading.share > best.share) best = reading;
        if (best.share >= GOOD_SHARE) break;
    }
    return best.share >= LEAST_SHARE ? best : UNREADABLE;
}

/** Reads the pictures of some pages: `[index, scan]` for each. The scan is JSON, which is quick to pass on. */
export async function readPictures({ indexes, ...source }) {
    const scans = new Map();
    await withPdf(source, async (pdf) => {
        for (const index of indexes)
            scans.set(index, await scanOf(pdf, index, () => (engine ??= startEngine())));
    });
    return indexes.map((index) => [index, JSON.stringify(scans.get(index) ?? UNREADABLE)]);
}
