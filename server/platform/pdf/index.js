import { SECOND } from '../../../rules/days.js';
import { MEGABYTE } from '../../../rules/files.js';
import { inChunks } from '../database/rows.js';
import { inLanes } from '../workers/lanes.js';

const textWorker = new URL('./text.worker.js', import.meta.url);
const ocrWorker = new URL('./ocr.worker.js', import.meta.url);
const reflowWorker = new URL('./reflow/reflow.worker.js', import.meta.url);

// Few enough that other work soon has its turn on the thread.
const SCANS_A_TASK = 2;
const OCR_MEGABYTES = 180;
const MOST_SCANS_FOR_SEARCH = 50;

/** What a thread holds to read a PDF of this many bytes: the file, and PDFium's copy of it. */
export const megabytesFor = (size = 0) => 40 + (2.2 * size) / MEGABYTE;

/**
 * The text of a PDF on this disk, read on a thread: `{ state, pageCount, pages, uncropped, unread }`.
 * `state` is `text`, `scanned` (no text on any page), `locked` (no password, or a wrong one) or `damaged`.
 * A page is one string, with a line break between lines and a tab between columns.
 * `uncropped` has the same pages with the text that lies beyond their edges, where no viewer shows it.
 * `unread` lists the pages, counted from 0, that may say more in a picture.
 * Options: `password`, `size`, `mostPages` to read only the first ones, and the `scans` of `scanPages`.
 */
export const readPdfTextAt = (ctx, path, options) =>
    ctx.workers.run(
        textWorker,
        'pageTexts',
        { ...options, path },
        { megabytes: megabytesFor(options?.size) },
    );

/**
 * Reads the pictures of some pages with OCR, on the threads, into a map of `scans` by page. A page that takes too
 * much time or memory is unreadable. `onRead(count)` hears of the pages that are done.
 */
export async function scanPages(ctx, { path, password, size }, indexes, { priority, onRead } = {}) {
    const limits = {
        priority,
        timeLimitMs: 90 * SECOND * SCANS_A_TASK,
        megabytes: megabytesFor(size) + OCR_MEGABYTES,
    };
    const scans = new Map();
    async function scan(some) {
        const read = await ctx.workers
            .run(ocrWorker, 'readPictures', { path, password, indexes: some }, limits)
            .catch((error) => {
                if (error.code !== 'too_complex') throw error;
                return some.map((index) => [index, JSON.stringify({ words: [], isUnreadable: true })]);
            });
        for (const [index, one] of read) scans.set(index, one);
        await onRead?.(some.length);
    }
    await inLanes(inChunks(indexes, SCANS_A_TASK), scan);
    return scans;
}

/** The text of a stored PDF, a row of `files`, for search. Its first scanned pages are read with OCR. */
export function readPdfText(ctx, file, options) {
    const { key, size } = file.variants.full;
    return ctx.store.withPath(key, async (path) => {
        const text = await readPdfTextAt(ctx, path, { ...options, size });
        if (text.unread.length === 0) return text;
        const unread = text.unread.slice(0, MOST_SCANS_FOR_SEARCH);
        const scans = await scanPages(ctx, { ...options, path, size }, unread, { priority: 'lowest' });
        return readPdfTextAt(ctx, path, { ...options, size, scans });
    });
}

/**
 * A stored PDF as `{ pages, isWhole, isFaithful }`, where a page is a list of `{ kind, text }` in reading order.
 * A `title`, `heading`, `paragraph` or `item` (with `marker` and `depth`) can be read at any width. A `table`,
 * `picture` or `scan` cannot, and a `margin` is a running head or foot. `isFaithful` says that the first kinds
 * give a true idea of the file. A locked or damaged file has no pages.
 */
export function reflowPdf(ctx, file, options) {
    const { key, size } = file.variants.full;
    return ctx.store.withPath(key, (path) =>
        ctx.workers.run(reflowWorker, 'reflow', { ...options, path }, { megabytes: megabytesFor(size) }),
    );
}

/** Has a thread start its PDF reader meanwhile. A failure here shows when a PDF is read. */
export const expectPdfs = (ctx) => void ctx.workers.warm(textWorker, 'getReady').catch(() => {});
