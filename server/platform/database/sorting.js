import * as z from 'zod';
import { invalid } from '../errors.js';
import { paginate } from './paging.js';
import { hasAny } from './rows.js';
import { say } from './wording.js';

/*
 * A list's `sorts` give each name the `by` of `paginate`, as in `{ due: { dueOn: 'string null', seq: 'number' } }`.
 * Only the first column may be null. To sort by a computed value, select it in a subquery.
 */

/** The field of `?sort=name`, and of `?sort=-name` for the reverse. */
export const sortField = (sorts, first) =>
    z.enum(Object.keys(sorts).flatMap((name) => [name, `-${name}`])).default(first);

/** Rows without a value come last either way. They are a run of their own, so that an index serves each run. */
function runsOf(query, by) {
    const [[column, declared], ...rest] = Object.entries(by);
    const [type, isNullable] = declared.split(' ');
    if (!isNullable) return [{ query, by }];
    // Given a range, and not "is not null", SQLite can start from a joined table's index.
    const hasValue = type === 'string' ? ['>=', ''] : ['is not', null];
    return [
        { query: query.where(column, ...hasValue), by: { ...by, [column]: type } },
        { query: query.where(column, 'is', null), by: Object.fromEntries(rest) },
    ];
}

/** A cursor names its sort and its run, and then the place within the run. */
function placeOf(cursor, sort, runs) {
    if (!cursor) return [0];
    const [sortedBy, run, within] = cursor.split('.');
    if (sortedBy !== sort || !/^\d+$/.test(run) || !runs[run]) throw invalid(say.badCursor());
    return [Number(run), within];
}

/** One page in the order of `sort`. Given several queries, it lists all the rows of each before those of the next. */
export async function paginateSorted(queries, { limit, cursor, sort }, sorts) {
    const direction = sort.startsWith('-') ? 'desc' : 'asc';
    const runs = [queries].flat().flatMap((query) => runsOf(query, sorts[sort.replace(/^-/, '')]));
    const [first, within] = placeOf(cursor, sort, runs);
    const items = [];
    for (let at = first; at < runs.length; at++) {
        const { query, by } = runs[at];
        if (items.length < limit) {
            const wanted = { limit: limit - items.length, cursor: at === first ? within : undefined };
            const page = await paginate(query, wanted, { by, direction });
            items.push(...page.items);
            if (page.nextCursor) return { items, nextCursor: `${sort}.${at}.${page.nextCursor}` };
        } else if (await hasAny(query)) return { items, nextCursor: `${sort}.${at}` };
    }
    return { items, nextCursor: null };
}
