import { writeFile } from 'node:fs/promises';
import { MEGABYTE } from '../../../rules/files.js';
import { word } from '../wording.js';
import { inLanes } from '../workers/lanes.js';

const WORKER = new URL('./writer.worker.js', import.meta.url);
const JOINER = new URL('./join.worker.js', import.meta.url);
const TIME_LIMIT_MS = 120_000;

/** A document, or any part of one, with its phrases put into words. */
export function worded(value, language) {
    if (Array.isArray(value)) return value.map((item) => worded(item, language));
    if (value?.constructor !== Object) return value;
    if (value.code && value.params) return word(value, language);
    return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, worded(part, language)]));
}

/**
 * Resolves to the bytes of an A4 PDF, with text in any script. `document` is `{ title, letterhead?, footer?, blocks }`.
 * `letterhead` is `{ name, logo }`, and a `footer` of null also leaves out the page numbers. A block is text, from large
 * to small `{ banner }` (centred), `{ title }`, `{ lead }`, `{ heading }`, `{ caption }` (centred), `{ text }` or
 * `{ note }`; or `{ facts: [[label, value]] }`, `{ qr: { text, size? } }`, `{ newPage: true }`,
 * `{ drawing: { path, width, height } }` (an SVG path in a box, drawn with a pen) or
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

/**
 * Writes a PDF of thousands of pages to a scratch file, in `parts` that share the workers with other work.
 * `blocksOf(part)` resolves to a part's blocks, already worded, and `onPart(part)` hears that it is written.
 * Resolves to `{ path, size, sha256 }`.
 */
export async function writeLongPdf(ctx, document, { parts, blocksOf, onPart, newPath }) {
    const limits = { timeLimitMs: TIME_LIMIT_MS, priority: 'low' };
    const paths = [];
    let size = 0;
    await inLanes([...parts].entries(), async ([at, part]) => {
        const input = { ...document, blocks: await blocksOf(part), createdAt: ctx.now() };
        if (input.blocks.length > 0) {
            const bytes = await ctx.workers.run(WORKER, 'write', input, limits);
            size += bytes.length;
            await writeFile((paths[at] = newPath()), bytes);
        }
        await onPart(part);
    });
    const whole = { title: document.title, paths: paths.filter(Boolean), path: newPath() };
    return ctx.workers.run(JOINER, 'join', whole, { ...limits, megabytes: 40 + (5 * size) / MEGABYTE });
}
