const textWorker = new URL('./text.worker.js', import.meta.url);

/**
 * The text of a PDF on this disk, read on a thread: `{ state, pageCount, pages, uncropped }`.
 * `state` is `text`, `scanned` (no text on any page), `locked` (no password, or a wrong one) or `damaged`.
 * A page is one string, with a line break between lines and a tab between columns.
 * `uncropped` has the same pages with the text that lies beyond their edges, where no viewer shows it.
 * Options: `password`, and `mostPages` to read only the first ones.
 */
export const readPdfTextAt = (ctx, path, options) =>
    ctx.workers.run(textWorker, 'pageTexts', { ...options, path });

/** The same for a stored PDF, a row of `files`. */
export const readPdfText = (ctx, file, options) =>
    ctx.store.withPath(file.variants.full.key, (path) => readPdfTextAt(ctx, path, options));

/** Has a thread start its PDF reader meanwhile. A failure here shows when a PDF is read. */
export const expectPdfs = (ctx) => void ctx.workers.warm(textWorker, 'getReady').catch(() => {});
