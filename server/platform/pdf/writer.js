const WORKER = new URL('./writer.worker.js', import.meta.url);
const TIME_LIMIT_MS = 120_000;

/**
 * Resolves to the bytes of an A4 PDF, with text in any script. `document` is `{ title, footer?, blocks }`, and a block is
 * `{ title }`, `{ heading }`, `{ text }`, `{ note }`, `{ facts: [[label, value]] }`, `{ newPage: true }` or
 * `{ table: { columns: [{ title, share }], rows: [[text]] } }`, where the shares of the width add up to 1.
 */
export async function writePdf(ctx, document) {
    const input = { ...document, createdAt: ctx.now() };
    return Buffer.from(await ctx.workers.run(WORKER, 'write', input, { timeLimitMs: TIME_LIMIT_MS }));
}
