import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { postgresBus } from '../bus/postgres.js';
import { SetupError } from '../settings.js';
import { postgresWords } from './postgresWords.js';
import { statementNameOf } from './prepared.js';

const DEADLOCK = '40P01';
const MOST_TRIES = 4;

// Not startup parameters, which PgBouncer refuses.
const SESSION_SETTINGS = [
    // A machine that vanishes in the middle of a transaction must not keep its locks.
    "set idle_in_transaction_session_timeout = '30s'",
    // Compiling a query to machine code takes longer than any of ours runs.
    'set jit = off',
].join('; ');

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
    contains: (column, text) =>
        sql`strpos(${typeof column === 'string' ? sql.ref(column) : column}, ${text}) > 0`,
    ...postgresWords,
    isDuplicate: (error) => error.code === '23505',
    readCounter: async (db) => (await sql`select last_value from counter`.execute(db)).rows[0].last_value,
    deferReferences: (db) => sql`set constraints all deferred`.execute(db),
    async finishCopy(db, seq) {
        await sql`select setval('counter', ${Math.max(seq, 1)})`.execute(db);
        // Without statistics, the first queries would scan whole tables.
        await sql`analyze`.execute(db);
    },
    async *readAll(db, { name, isWordIndex }, size) {
        const columns = isWordIndex
            ? sql`rowid, array_to_string(tsvector_to_array(words), ' ') as words`
            : sql`*`;
        await sql`declare copying cursor for select ${columns} from ${sql.table(name)}`.execute(db);
        const fetchRows = async () => (await sql`fetch ${sql.lit(size)} from copying`.execute(db)).rows;
        for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) yield rows;
        await sql`close copying`.execute(db);
    },
};

/** Processes know each other by the name on their connections, which end when a process does. */
const presenceOf = (db, id) => ({
    id,
    isAlive: async (other) =>
        (await sql`select 1 from pg_stat_activity where application_name = ${other} limit 1`.execute(db)).rows
            .length > 0,
});

async function transact(db, work, tries = 1) {
    try {
        return await db.transaction().execute(work);
    } catch (error) {
        if (error.code !== DEADLOCK || tries === MOST_TRIES) throw error;
        return transact(db, work, tries + 1);
    }
}

async function checkConnection(pool) {
    const { rows } = await pool.query('show server_encoding').catch((error) => {
        throw new SetupError(
            `Cannot use PostgreSQL (${error.message || error.code}). Check HR_HUB_DATABASE_URL.`,
        );
    });
    if (rows[0].server_encoding !== 'UTF8')
        throw new SetupError("The database cannot hold every script. Create it with ENCODING 'UTF8'.");
}

export async function openPostgres(url, log) {
    const id = `hr-hub-${randomUUID()}`;
    const connectionString = `${url}${url.includes('?') ? '&' : '?'}application_name=${id}`;
    const connection = {
        connectionString,
        connectionTimeoutMillis: 10_000,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10_000,
    };
    const pool = new pg.Pool({
        ...connection,
        Client: PreparingClient,
        types,
        onConnect: (client) => client.query(SESSION_SETTINGS),
    });
    pool.on('error', (error) => log.warn({ err: error }, 'an idle database connection dropped'));
    // A connection that drops while in use fails its query; without a listener it would also end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    await checkConnection(pool).catch(async (error) => {
        await pool.end();
        throw error;
    });
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    return {
        dialect,
        db,
        presence: presenceOf(db, id),
        transaction: (work) => transact(db, work),
        snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
        openBus: () => postgresBus((options) => new pg.Client({ ...connection, ...options }), log),
        close: () => pool.end(),
    };
}
