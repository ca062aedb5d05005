import { tooLarge } from '../errors.js';
import { findHeader, findTableStart, onePlaceEach } from './header.js';
import { say } from './wording.js';

const MOST_ROWS = 100_000;
const MOST_COLUMNS = 500;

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

/** The `titles` in a sheet's row `at`, and the rows of data under them as `{ row, values, fault }`. */
function tableAt({ sheet, at }, givenTitles) {
    const all = sheet.allRows();
    if (all.length > MOST_ROWS) throw tooLarge(say.tooLong({ rows: MOST_ROWS }));
    const titles = givenTitles ?? all[at].map(textOf);
    const first = givenTitles ? at : at + 1;
    // A long report repeats its header on every page.
    const isData = (values) =>
        widthOf(values) > 0 && titles.some((title, place) => textOf(values[place]) !== title);
    const faultOf = (values) => (sheet.isDelimited && widthOf(values) > titles.length ? say.spilled() : null);
    const rows = all
        .slice(first)
        .flatMap((values, index) =>
            isData(values) ? [{ row: first + index + 1, values, fault: faultOf(values) }] : [],
        );
    return { titles, rows };
}

export async function readRows({ path, kind, columns }) {
    const header = findHeader(await READERS[kind](path), columns);
    if (!header) return { headers: {}, rows: [] };
    const { titles, rows } = tableAt(header);
    const places = onePlaceEach(
        header,
        titles,
        rows.map(({ values }) => values),
    );
    const byKey = (values, read, which = places) =>
        Object.fromEntries(which.map(([key, at]) => [key, read(values[at])]));
    const recordOf = ({ row, values, fault }) => ({
        row,
        cells: byKey(values, textOf),
        numbers: byKey(
            values,
            Number,
            places.filter(([, place]) => typeof values[place] === 'number'),
        ),
        fault,
    });
    return { headers: byKey(titles, String), rows: rows.map(recordOf) };
}

/** As a spreadsheet names its columns: A to Z, then AA. */
const letterOf = (at) =>
    (at < 26 ? '' : letterOf(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

/**
 * For a worker that decides itself what the columns are: `{ titles, rows: [{ row, cells, fault }] }` with every column,
 * as text. `columns` only helps to find the header. A column without a title gets its letter, and so does a repeated one.
 */
export async function readGrid({ path, kind }, columns) {
    const sheets = await READERS[kind](path);
    const header = findHeader(sheets, columns, 2);
    const start = header ?? findTableStart(sheets);
    if (!start) return { titles: [], rows: [] };
    const top = start.sheet.rows[start.at].map(textOf);
    if (top.length > MOST_COLUMNS) throw tooLarge(say.tooWide({ columns: MOST_COLUMNS }));
    const hasNoTitles = !header && top.some((text) => /^[a-z]{0,3}-?\d+$|@/i.test(text));
    const { titles, rows } = tableAt(start, hasNoTitles ? top.map(() => '') : undefined);
    const distinct = (title, at) => (titles.indexOf(title) < at ? `${title} (${letterOf(at)})` : title);
    return {
        titles: titles.map((title, at) => (title ? distinct(title, at) : `(${letterOf(at)})`)),
        rows: rows.map(({ values, ...row }) => ({
            ...row,
            cells: titles.map((_, at) => textOf(values[at])),
        })),
    };
}
