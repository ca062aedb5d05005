import { sql } from 'kysely';
import { invalid } from '../errors.js';
import { say } from './wording.js';

const FITS = {
    number: Number.isSafeInteger,
    string: (value) => typeof value === 'string' && !value.includes('\0'),
};

/** The values in a cursor, checked against their types (`'number'` or `'string'`). */
export function readCursor(cursor, types) {
    try {
        const values = JSON.parse(Buffer.from(cursor, 'base64url'));
        if (values.length === types.length && types.every((type, at) => FITS[type](values[at])))
            return values;
    } catch {
        // Refused below, like any other cursor that we did not write.
    }
    throw invalid(say.badCursor());
}

/** The `seq` below which a page of a newest-first list starts. */
export const seqBefore = (cursor) => (cursor ? readCursor(cursor, ['number'])[0] : Number.MAX_SAFE_INTEGER);

/** Turns up to `limit + 1` rows into a page. `keysOf` gives the values that a row is sorted by. */
export function toPage(rows, limit, keysOf) {
    if (rows.length <= limit) return { items: rows, nextCursor: null };
    const items = rows.slice(0, limit);
    return { items, nextCursor: Buffer.from(JSON.stringify(keysOf(items.at(-1)))).toString('base64url') };
}

/**
 * One page of a query. `by` maps the sort columns, which together are unique, to their types, as in
 * `{ 'posts.seq': 'number' }`. A deep page costs what the first does when an index has those columns.
 */
export async function paginate(query, { limit, cursor }, { by, direction = 'desc' }) {
    const columns = Object.keys(by);
    if (cursor) {
        const values = readCursor(cursor, Object.values(by));
        const beyond = direction === 'desc' ? '<' : '>';
        query = query.where(sql`(${sql.join(columns.map(sql.ref))})`, beyond, sql`(${sql.join(values)})`);
    }
    const rows = await columns
        .reduce(
            (sorted, column, at) => sorted.select(`${column} as sortKey${at}`).orderBy(column, direction),
            query,
        )
        // With a bound limit, SQLite prepares the statement again at every run.
        .limit(sql.lit(limit + 1))
        .execute();
    return toPage(rows, limit, (row) => columns.map((_, at) => row[`sortKey${at}`]));
}

export const mapPage = (page, view) => ({ ...page, items: page.items.map(view) });
