import { wordsOf } from '../../../rules/text.js';
import { invalid } from '../errors.js';
import { say } from './wording.js';

export const HEADER_WITHIN_ROWS = 50;
const LONGEST_TITLE = 100;

const plain = (title) => wordsOf(title.slice(0, LONGEST_TITLE).replaceAll('#', ' no ')).join('');

/**
 * Returns a function from a title to its `{ key, rank }` among `columns`, or undefined. The lower the rank, the surer.
 * A remark in brackets, as in "Name (required)", may be passed over.
 */
export function titleReader(columns) {
    const known = new Map(
        Object.entries(columns)
            .flatMap(([key, names]) => names.map((name, rank) => [plain(name), { key, rank }]))
            .reverse(),
    );
    return (cell) => {
        const title = String(cell ?? '');
        const loose = known.get(plain(title.split(/[([]/)[0]));
        return known.get(plain(title)) ?? (loose && { ...loose, rank: loose.rank + known.size });
    };
}

/** `[key, places]` for each known column of a row: where its surest title stands. */
function placesIn(row, columns, read) {
    const found = row.map((cell, at) => ({ ...read(cell), at }));
    return Object.keys(columns).flatMap((key) => {
        const own = found.filter((one) => one.key === key);
        const best = Math.min(...own.map(({ rank }) => rank));
        return own.length > 0 ? [[key, own.filter(({ rank }) => rank === best).map(({ at }) => at)]] : [];
    });
}

const byMostColumns = (one, other) => other.places.length - one.places.length;

/** The row with the most known titles, at least `least`, and the earliest of equals: `{ sheet, at, places }`, or undefined. */
export function findHeader(sheets, columns, least = 1) {
    const read = titleReader(columns);
    const headerOf = (sheet) =>
        sheet.rows
            .slice(0, HEADER_WITHIN_ROWS)
            .map((row, at) => ({ sheet, at, places: placesIn(row, columns, read) }))
            .sort(byMostColumns)[0];
    const [best, second] = sheets
        .map(headerOf)
        .filter((header) => header?.places.length >= least)
        .sort(byMostColumns);
    if (second?.sheet.name && byMostColumns(best, second) === 0) {
        throw invalid(say.twoSheets({ first: best.sheet.name, second: second.sheet.name }));
    }
    return best;
}

const filledIn = (row) => row.filter((cell) => String(cell ?? '').trim()).length;

/** Where no titles are known: the first row that is about as full as those of the fullest sheet, as `{ sheet, at }`. */
export function findTableStart(sheets) {
    const starts = sheets.map((sheet) => {
        const counts = sheet.rows.slice(0, HEADER_WITHIN_ROWS).map(filledIn);
        const filled = counts.filter(Boolean).sort((one, other) => one - other);
        const usual = filled[filled.length >> 1] ?? 0;
        return { sheet, usual, at: counts.findIndex((count) => count > usual * 0.7) };
    });
    return starts.filter(({ usual }) => usual > 0).sort((one, other) => other.usual - one.usual)[0];
}

/** `[key, index]` for each column. Two columns of one title must agree, or either could be meant. */
export const onePlaceEach = ({ places }, titles, rows) =>
    places.map(([key, [first, ...others]]) => {
        if (others.some((other) => rows.some((row) => (row[other] ?? '') !== (row[first] ?? '')))) {
            throw invalid(say.twoColumns({ title: titles[first] }));
        }
        return [key, first];
    });
