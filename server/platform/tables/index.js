import { MEGABYTE } from '../../../rules/files.js';
import { tooLarge, wrongType } from '../errors.js';
import { say } from './wording.js';

const MOST_BYTES = 25 * MEGABYTE;
const worker = new URL('./table.worker.js', import.meta.url);

/** Calls a worker's function with the `{ path, kind }` of a stored CSV or XLSX file, beside `input`. */
export async function runOnTable(ctx, { facts: { kind }, variants: { full } }, url, name, input) {
    if (!['text', 'sheet'].includes(kind)) throw wrongType(say.notATable());
    if (full.size > MOST_BYTES) throw tooLarge(say.tooLarge({ megabytes: MOST_BYTES / MEGABYTE }));
    return ctx.store.withPath(full.key, (path) => ctx.workers.run(url, name, { ...input, path, kind }));
}

/**
 * Reads a stored CSV or XLSX file (a row of `files`) on a thread. `columns` maps each key to the titles
 * that its column may have, best first; case, accents, spaces and punctuation do not count. The header is
 * the row, on any sheet, with the most known titles. Resolves to:
 *
 * - `headers`: the title of each column that was found, by key. The caller says which it cannot do without.
 * - `rows`: `{ row, cells, numbers, fault }` for each row under the header that is not empty. `row` is its
 *   number as a spreadsheet shows it, and `cells` its trimmed text by key. `numbers` repeats those cells
 *   that a workbook holds as numbers. `fault` is a phrase where the cells cannot be trusted, or null.
 */
export const readTable = (ctx, file, columns) => runOnTable(ctx, file, worker, 'readRows', { columns });
