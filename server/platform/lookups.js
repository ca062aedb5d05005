import { phrases } from '../../rules/wording.js';
import { inChunks } from './database/rows.js';

/*
 * A feature declares `lookups: { post: (ctx, ids) => rows }`, where a row has its `id` and the fields that a
 * `lookUp` may name: texts, numbers, booleans or phrases. It leaves out what has been deleted.
 */

const { removed } = phrases('text', { removed: 'something since removed' });

/** The lookup whose `name` is one column of a table. */
export const namesIn = (table, column) => (ctx, ids) =>
    ctx.db
        .selectFrom(table)
        .select(['id', `${column} as name`])
        .where('id', 'in', ids)
        .execute();

function mapLookUps(value, change) {
    if (Array.isArray(value)) return value.map((item) => mapLookUps(item, change));
    if (value?.field) return change(value);
    if (!value?.code) return value;
    const params = Object.entries(value.params).map(([name, param]) => [name, mapLookUps(param, change)]);
    return { code: value.code, params: Object.fromEntries(params) };
}

/** These phrases with each `lookUp` replaced by its value, at the cost of one query for each type. */
export async function lookUpAll(ctx, list) {
    const wanted = new Map();
    mapLookUps(list, ({ type, id }) => wanted.set(type, (wanted.get(type) ?? new Set()).add(id)));
    if (wanted.size === 0) return list;
    const rows = new Map();
    for (const [type, ids] of wanted)
        for (const chunk of inChunks([...ids]))
            for (const row of await ctx.registry.lookups[type](ctx, chunk))
                rows.set(`${type} ${row.id}`, row);
    const valueOf = ({ type, id, field }) => rows.get(`${type} ${id}`)?.[field] ?? removed();
    // A field that is a phrase can hold lookups of its own.
    return lookUpAll(ctx, mapLookUps(list, valueOf));
}
