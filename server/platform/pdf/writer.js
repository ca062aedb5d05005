import { word } from '../wording.js';

const WORKER = new URL('./writer.worker.js', import.meta.url);
const TIME_LIMIT_MS = 120_000;

function worded(value, language) {
    if (Array.isArray(value)) return value.map((item) => worded(item, language));
    if (value?.constructor !== Object) return value;
    if (value.code && value.params) return word(value, language);
    return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, worded(part, language)]));
}

/**
 * Resolves to the bytes of an A4 PDF, with text in any script. `document` is `{ title, letterhead?, footer?, blocks }`.
 * `letterhead` is `{ name, logo }`, and a `footer` of null also leaves out the page numbers. A block is text, from large
 * to small `{ banner }` (centred), `{ title }`, `{ lead }`, `{ heading }`, `{ caption }` (centred), `{ text }` or
 * `{ note }`; or `{ facts: [[label, value]] }`, `{ qr: { text, size? } }`, `{ newPage: true }` or
 * `{ table: { columns: [{ title, share }], rows: [[text]], rowHeight? } }`, where the shares of the width add up to 1.
 * Any text can be a phrase, which is worded in `language`.
 */
export async function writePdf(ctx, document, language) {
    const input = {
        ...worded(document, language),
        createdAt: ctx.now(),
        isRightToLeft: language?.direction === 'rtl',
    };
    return Buffer.from(await ctx.workers.run(WORKER, 'write', input, { timeLimitMs: TIME_LIMIT_MS }));
}
