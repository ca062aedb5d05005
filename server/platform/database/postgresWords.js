import { sql } from 'kysely';

const RECENT_ROWS = 2000;

const allOf = (words) => words.map((word) => `${word}:*`).join(' & ');

const rowHasWords = (table, spellings) =>
    sql`${sql.table(table)}.words @@ ${spellings.map(allOf).join(' | ')}::tsquery`;

/** The word index on PostgreSQL: a table of `tsvector`s with a GIN index. */
export const postgresWords = {
    async createWordIndex(db, table) {
        await sql`create table ${sql.table(table)} (rowid bigint primary key, words tsvector not null)`.execute(
            db,
        );
        await sql`create index on ${sql.table(table)} using gin (words)`.execute(db);
    },
    rowHasWords,
    /**
     * The planner cannot tell a common word from a rare one, so the choice is not left to it. Common words fill
     * a page from the latest rows, and the rest use the GIN index. The `+ 0` and the `any` each keep it from
     * reading a whole table in order.
     */
    wordJoins(table, spellings, before) {
        const [name, matches] = [sql.table(table), rowHasWords(table, spellings)];
        const recent = sql`(select * from ${name} where rowid < ${before} order by rowid desc limit ${sql.lit(RECENT_ROWS)})`;
        return [
            sql`(select rowid + 0 as rowid from ${recent} as ${name} where ${matches} order by 1 desc)`,
            sql`(select rowid + 0 as rowid from ${name} where ${matches} order by 1 desc)`,
        ].map(
            (found) => (query, seqColumn) =>
                query.innerJoin(found.as(table), (join) =>
                    join.on(sql`${sql.ref(seqColumn)} = any(array[${name}.rowid])`),
                ),
        );
    },
};
