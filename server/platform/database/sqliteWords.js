import { sql } from 'kysely';

const LONGEST_INDEXED_PREFIX = 2;
const MOST_COMPLETIONS = 30;

const vocabularyOf = (table) => sql.table(`${table}_vocabulary`);

/**
 * The part of a match for words that start with `word`. FTS5 reads every row of a prefix that it has no index
 * for, but can stop after one page of whole words, so the few words with that start are looked up and named.
 */
function completionsOf(table, word) {
    const asPrefix = `"${word}"*`;
    if ([...word].length <= LONGEST_INDEXED_PREFIX) return sql`${asPrefix}`;
    const firstFrom = (start) =>
        sql`(select term from ${vocabularyOf(table)} where term >= ${start} limit 1)`;
    const completes = sql`instr(found.word, ${word}) = 1`;
    return sql`(
        with recursive found(word) as (
            select ${firstFrom(word)}
            union all select ${firstFrom(sql`found.word || char(1)`)} from found where ${completes}
            limit ${sql.lit(MOST_COMPLETIONS + 1)})
        select iif(count(*) between 1 and ${sql.lit(MOST_COMPLETIONS)}, '("' || group_concat(word, '" OR "') || '")', ${asPrefix})
        from found where ${completes})`;
}

/** Every word of any one spelling. In SQL and in FTS5 alike, `and` binds more tightly than `or`. */
const anyOf = (spellings, test, and, or) =>
    sql.join(
        spellings.map((words) => sql.join(words.map(test), and)),
        or,
    );

/** The word index on SQLite: an FTS5 table, and a view of the words in it. */
export const sqliteWords = {
    async createWordIndex(db, table) {
        await sql`create virtual table ${sql.table(table)} using fts5(words, tokenize = ascii, detail = none, prefix = '1 2')`.execute(
            db,
        );
        await sql`insert into ${sql.table(table)} (${sql.table(table)}, rank) values ('secure-delete', 1)`.execute(
            db,
        );
        await sql`create virtual table ${vocabularyOf(table)} using fts5vocab(${sql.table(table)}, instance)`.execute(
            db,
        );
    },
    wordJoins(table, spellings) {
        const all = anyOf(
            spellings,
            (word) => completionsOf(table, word),
            sql` || ' AND ' || `,
            sql` || ' OR ' || `,
        );
        // The `+` keeps the planner from walking the other table, and running the match once for each row.
        const rowid = sql`+${sql.table(table)}.rowid`;
        return [
            (query, seqColumn) =>
                query
                    .innerJoin(table, (join) => join.on(seqColumn, '=', rowid))
                    .where(sql`${sql.table(table)} match ${all}`),
        ];
    },
    rowHasWords(table, spellings) {
        const has = (word) => sql`instr(' ' || ${sql.table(table)}.words, ${` ${word}`}) > 0`;
        return sql`(${anyOf(spellings, has, sql` and `, sql` or `)})`;
    },
};
