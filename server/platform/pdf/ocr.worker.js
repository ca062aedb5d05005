import { dirname, join } from 'node:path';
import english from '@tesseract.js-data/eng';
import { OEM, PSM, createWorker } from 'tesseract.js';
import { withPdf } from './pdfium.js';

/* A scan is what OCR makes of a page: `{ words, isUnreadable }`, with words as `layOut` takes them. */

const UNREADABLE = { words: [], isUnreadable: true };
// Upright first, then on either side, then upside down.
const TURNS = [0, 1, 3, 2];
// Tesseract's confidence in a word, out of 100.
const [SURE, DOUBTFUL] = [75, 50];
const [GOOD_SHARE, LEAST_SHARE] = [0.5, 0.3];
const [EDGE, EDGES_A_ROW, PRINTED_ROWS] = [24, 10, 12];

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

/** Print changes between light and dark many times along a row. A blank sheet and a plain shape do not. */
function hasPrint({ width, height, pixels }) {
    let rows = 0;
    for (let start = 0; start < width * height && rows < PRINTED_ROWS; start += width) {
        let edges = 0;
        for (let at = start + 3; at < start + width; at += 3)
            if (Math.abs(pixels[at] - pixels[at - 3]) > EDGE) edges++;
        if (edges >= EDGES_A_ROW) rows++;
    }
    return rows >= PRINTED_ROWS;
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

async function recognise(worker, { width, height, pixels }) {
    const image = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
    const { data } = await worker.recognize(image, { rotateAuto: true }, { text: false, blocks: true });
    const lines = (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs.flatMap((one) => one.lines));
    const words = lines.flatMap(wordsOf).filter(({ text }) => /[\p{L}\d:]/u.test(text));
    const letters = (some) => some.reduce((sum, { text }) => sum + text.length, 0);
    const sure = words.filter(
        ({ text, confidence, width: along, size }) =>
            confidence >= SURE && text.length > 2 && along > size / 2,
    );
    return { words: words.filter(isUsable), share: letters(sure) / (letters(words) || 1) };
}

async function scanOf(pdf, index, worker) {
    if (!hasPrint(pdf.render(index, 0))) return { words: [], isUnreadable: false };
    let best = { share: 0 };
    for (const turns of TURNS) {
        const reading = await recognise(await worker(), pdf.render(index, turns));
        if (reading.share > best.share) best = reading;
        if (best.share >= GOOD_SHARE) break;
    }
    return best.share >= LEAST_SHARE ? { words: best.words, isUnreadable: false } : UNREADABLE;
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
