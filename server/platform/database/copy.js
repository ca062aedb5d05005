import { sql } from 'kysely';
import { applyMigrations, migrationsDone } from './migrate.js';
import { json } from './rows.js';

const ROWS_A_STEP = 400;

/** The tables that hold data, as SQLite lists them: it shows a word index as one table, as PostgreSQL has it. */
async function tablesOf(db) {
    const { rows } = await sql`
        select name, type from pragma_table_list
        where type in ('table', 'virtual') and name not like 'sqlite%' and name not like '%vocabulary'
            and name not in ('counter', 'migrations', 'jobHolds')`.execute(db);
    return Promise.all(
        rows.map(async ({ name, type }) => ({
            name,
            isWordIndex: type === 'virtual',
            jsonColumns: (
                await sql`select name from pragma_table_info(${name}) where type like 'jsontext'`.execute(db)
            ).rows.map((column) => column.name),
        })),
    );
}

async function copyTable(from, to, table) {
    let count = 0;
    // A migration may have put rows of its own there.
    await to.db.deleteFrom(table.name).execute();
    for await (const rows of from.dialect.readAll(from.db, table, ROWS_A_STEP)) {
        for (const row of rows) for (const column of table.jsonColumns) row[column] = json(row[column]);
        await to.db.insertInto(table.name).values(rows).execute();
        count += rows.length;
    }
    return count;
}

/** Whether a database has any table. */
export const holdsTables = async ({ db }) => (await db.introspection.getTables()).length > 0;

/**
 * Copies one moment of a database into an empty one of the other kind, whole or not at all: its version of
 * the schema, every table and word index, and the counter. `onTable(name, rows)` hears of each table.
 */
export const copyDatabase = (source, target, onTable) =>
    source.snapshot((sourceDb) =>
        target.transaction(async (targetDb) => {
            const from = { db: sourceDb, dialect: source.dialect };
            const to = { db: targetDb, dialect: target.dialect };
            await applyMigrations(to.db, to.dialect, await migrationsDone(from.db));
            await to.dialect.deferReferences(to.db);
            for (const table of await tablesOf(from.dialect.name === 'sqlite' ? from.db : to.db))
                onTable(table.name, await copyTable(from, to, table));
            await to.dialect.finishCopy(to.db, await from.dialect.readCounter(from.db));
        }),
    );
