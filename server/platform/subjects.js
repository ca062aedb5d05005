import { hasAny } from './database/rows.js';

/*
 * A subject is a kind of thing that files and notices hang on. Its feature declares it as
 * `subjects: { post: { table, visibleTo(ctx, viewer), onFileLink? } }`, where `visibleTo` is the
 * resource's one access rule: a `where` argument over `table`.
 */

const visibleRows = (ctx, viewer, type) => {
    const { table, visibleTo } = ctx.registry.subjects[type];
    return [ctx.db.selectFrom(table).where(visibleTo(ctx, viewer)), `${table}.id`];
};

export function canSeeSubject(ctx, viewer, type, id) {
    const [rows, idColumn] = visibleRows(ctx, viewer, type);
    return hasAny(rows.where(idColumn, '=', id));
}

/** A `where` argument that keeps the rows of `table` whose `subjectType` and `subjectId` the viewer may see. */
export const subjectIsVisible =
    (ctx, viewer, table, types = Object.keys(ctx.registry.subjects)) =>
    (eb) =>
        types
            .reduce(
                (cases, type) => {
                    const [rows, idColumn] = visibleRows(ctx, viewer, type);
                    return cases
                        .when(type)
                        .then(eb.exists(rows.select(idColumn).whereRef(idColumn, '=', `${table}.subjectId`)));
                },
                eb.case(eb.ref(`${table}.subjectType`)),
            )
            .else(eb.lit(false))
            .end();
