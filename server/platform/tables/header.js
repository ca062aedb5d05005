import { wordsOf } from '../../../rules/text.js';
import { invalid } from '../errors.js';
import { say } from './wording.js';

export const HEADER_WITHIN_ROWS = 50;
const LONGEST_TITLE = 100;

const plain = (title) => wordsOf(title.slice(0, LONGEST_TITLE).replaceAll('#', ' no ')).join('');

/** Each known column's places in a row. A remark in brackets, as in "Name (required)", may be passed over. */
function placesIn(row, columns) {
    const titles = row.map((cell) => String(cell ?? ''));
    const spellings = [titles.map(plain), titles.map((title) => plain(title.split(/[([]/)[0]))];
    const placesOf = (name, spelled) => spelled.flatMap((title, at) => (title === name ? [at] : []));
    return columns.flatMap(([key, names]) => {
        const places = spellings
            .flatMap((spelled) => names.map((name) => placesOf(name, spelled)))
            .find(({ length }) => length > 0);
        return places ? [[key, places]] : [];
    });
}

const byMostColumns = (one, other) => other.places.length - one.places.length;

/** The row with the most known titles, the earliest of equals: `{ sheet, at, places }`, or undefined. */
export function findHeader(sheets, columns) {
    const known = Object.entries(columns).map(([key, names]) => [key, names.map(plain)]);
    const headerOf = (sheet) =>
        sheet.rows
            .slice(0, HEADER_WITHIN_ROWS)
            .map((row, at) => ({ sheet, at, places: placesIn(row, known) }))
            .sort(byMostColumns)[0];
    const [best, second] = sheets
        .map(headerOf)
        .filter((header) => header?.places.length > 0)
        .sort(byMostColumns);
    if (second?.sheet.name && byMostColumns(best, second) === 0) {
        throw invalid(say.twoSheets({ first: best.sheet.name, second: second.sheet.name }));
    }
    return best;
}

/** `[key, index]` for each column. Two columns of one title must agree, or either could be meant. */
export const onePlaceEach = ({ places }, titles, rows) =>
    places.map(([key, [first, ...others]]) => {
        if (others.some((other) => rows.some((row) => (row[other] ?? '') !== (row[first] ?? '')))) {
            throw invalid(say.twoColumns({ title: titles[first] }));
        }
        return [key, first];
    });
