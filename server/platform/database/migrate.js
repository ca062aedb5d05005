import { sql } from 'kysely';
import { loadFolder } from '../loadFolder.js';
import { SetupError } from '../settings.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

export const migrationsDone = async (db) =>
    (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);

/** The program's migrations, by name. Refuses a database that has had one which the program does not know. */
export async function migrationsCovering(names) {
    const migrations = await loadFolder(FOLDER);
    if (names.every((name) => migrations.has(name))) return migrations;
    throw new SetupError('This database was written by a newer HR Hub. Upgrade the program to open it.');
}

/** Inside a transaction, runs the migrations that have not run, in name order; with `only`, just those. */
export async function applyMigrations(db, dialect, only) {
    await dialect.lock(db, 'migrations');
    await db.schema
        .createTable('migrations')
        .ifNotExists()
        .addColumn('name', 'text', (column) => column.primaryKey())
        .execute();
    const done = await migrationsDone(db);
    for (const [name, { up }] of await migrationsCovering(only ?? done)) {
        if (done.includes(name) || (only && !only.includes(name))) continue;
        await up(schemaTools(db, dialect));
        await db.insertInto('migrations').values({ name }).execute();
    }
}

/** Brings a database up to date, in one transaction. Processes that start together take turns. */
export const migrate = ({ transaction, dialect }) => transaction((db) => applyMigrations(db, dialect));

/**
 * What a migration works with. A column is declared in words, as in `'key null -> departments'`:
 * its type, then any of `null`, `primary`, `unique`, and `-> table` for a reference to that table's id.
 * Types: `key` (ids, instants, days and other text that is compared bytewise), `text`, `integer`,
 * `bigint`, `boolean` and `json`.
 */
function schemaTools(db, dialect) {
    const addColumn = (builder, [name, declaration]) => {
        const [definition, target] = declaration.split(' -> ');
        const [type, ...marks] = definition.split(' ');
        return builder.addColumn(name, dialect.types[type] ?? type, (column) => {
            if (!marks.includes('null')) column = column.notNull();
            if (marks.includes('primary')) column = column.primaryKey();
            if (marks.includes('unique')) column = column.unique();
            // Deferrable, so that a whole database can be copied in any order.
            return target ? column.references(`${target}.id`).modifyEnd(sql`deferrable`) : column;
        });
    };
    return {
        db,
        dialect,
        table: (name, columns, { primaryKey } = {}) => {
            const table = Object.entries(columns).reduce(addColumn, db.schema.createTable(name));
            return (primaryKey ? table.addPrimaryKeyConstraint(`${name}_key`, primaryKey) : table).execute();
        },
        column: (table, name, declaration) =>
            addColumn(db.schema.alterTable(table), [name, declaration]).execute(),
        /** `where` is an `sql` fragment that makes the index partial. */
        index: (table, columns, { unique, where, name = [table, ...columns].join('_') } = {}) => {
            let index = db.schema.createIndex(name).on(table).columns(columns);
            if (unique) index = index.unique();
            return (where ? index.where(where) : index).execute();
        },
    };
}
