import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { statementNameOf } from './prepared.js';

const { INT8, NUMERIC } = pg.types.builtins;
const types = {
    getTypeParser: (oid, format) =>
        oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format),
};

/** Names the hot queries, so that each connection parses and plans them once. */
class PreparingClient extends pg.Client {
    query(text, values, callback) {
        const name = statementNameOf(text);
        return super.query(name ? { name, text } : text, values, callback);
    }
}

const dialect = {
    name: 'postgres',
    types: { key: sql`text collate "C"`, json: 'jsonb' },
    lock: (db, name) => sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db),
    createCounter: (db) => sql`create sequence counter`.execute(db),
    nextSeqs: async (db, count) => {
        const { rows } =
            await sql`select nextval('counter') as seq from generate_series(1, ${count})`.execute(db);
        return rows.map(({ seq }) => seq);
    },
    jsonHas: (column, id) => sql`${sql.ref(column)} ? ${id}`,
    contains: (column, text) => sql`strpos(${sql.ref(column)}, ${text}) > 0`,
    createWordIndex: async (db, table) => {
        await sql`create table ${sql.table(table)} (rowid bigint primary key, words tsvector not null)`.execute(
            db,
        );
        await sql`create index on ${sql.table(table)} using gin (words)`.execute(db);
    },
    wordsMatch: (table, words) =>
        sql`${sql.table(table)}.words @@ ${words.map((word) => `${word}:*`).join(' & ')}::tsquery`,
    isDuplicate: (error) => error.code === '23505',
};

export function openPostgres(url, log) {
    const pool = new pg.Pool({
        connectionString: url,
        Client: PreparingClient,
        types,
        connectionTimeoutMillis: 10_000,
    });
    pool.on('error', (error) => log.warn({ err: error }, 'an idle database connection dropped'));
    // A connection that drops while in use fails its query; without a listener it would also end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    return {
        dialect,
        db,
        transaction: (work) => db.transaction().execute(work),
        close: () => db.destroy(),
    };
}
