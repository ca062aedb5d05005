import { tooLarge } from '../errors.js';
import { findHeader, onePlaceEach } from './header.js';
import { say } from './wording.js';

const MOST_ROWS = 100_000;

const READERS = {
    text: async (path) => (await import('./delimited.js')).readDelimited(path, MOST_ROWS),
    sheet: async (path) => (await import('./workbook.js')).readSheets(path),
};

/** `="007"` and `'007` are how exports and people keep a spreadsheet from dropping zeros. */
const textOf = (cell) =>
    (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))
        .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
        .trim()
        .replace(/^="(.*)"$|^'(\d+)$/, '$1$2')
        .normalize('NFC');

const widthOf = (row) => row.findLastIndex(textOf) + 1;

export async function readRows({ path, kind, columns }) {
    const header = findHeader(await READERS[kind](path), columns);
    if (!header) return { headers: {}, rows: [] };
    const all = header.sheet.allRows();
    if (all.length > MOST_ROWS) {
        throw tooLarge(say.tooLong({ rows: MOST_ROWS }));
    }
    const [titles, body] = [all[header.at].map(textOf), all.slice(header.at + 1)];
    const places = onePlaceEach(header, titles, body);
    const byKey = (row, read, which = places) =>
        Object.fromEntries(which.map(([key, at]) => [key, read(row[at])]));
    // A long report repeats its header on every page.
    const isData = (row) => widthOf(row) > 0 && places.some(([, at]) => textOf(row[at]) !== titles[at]);
    const recordOf = (row, at) => ({
        row: header.at + at + 2,
        cells: byKey(row, textOf),
        numbers: byKey(
            row,
            Number,
            places.filter(([, place]) => typeof row[place] === 'number'),
        ),
        fault: header.sheet.isDelimited && widthOf(row) > titles.length ? say.spilled() : null,
    });
    return {
        headers: byKey(titles, String),
        rows: body.flatMap((row, at) => (isData(row) ? [recordOf(row, at)] : [])),
    };
}
