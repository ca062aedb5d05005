import { sql } from 'kysely';

/** A value for a JSON column. */
export const json = (value) => (value === null || value === undefined ? value : JSON.stringify(value));

export const countAll = (eb) => eb.fn.countAll().as('count');

/** How many rows a query has. */
export const countOf = async (query) => (await query.select(countAll).executeTakeFirstOrThrow()).count;

/** Whether a query has any row. */
export const hasAny = async (query) =>
    Boolean(
        await query
            .select((eb) => eb.lit(1).as('one'))
            .limit(sql.lit(1))
            .executeTakeFirst(),
    );

/** A list in pieces small enough to bind in one statement. */
export function* inChunks(list, size = 500) {
    for (let start = 0; start < list.length; start += size) yield list.slice(start, start + size);
}

/** A Map from each key to its rows, in their order. */
export function groupBy(rows, keyOf) {
    const groups = new Map();
    for (const row of rows) {
        const key = keyOf(row);
        (groups.get(key) ?? groups.set(key, []).get(key)).push(row);
    }
    return groups;
}
