import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { localBus } from '../bus/local.js';
import { erasureOf } from './sqliteErasure.js';
import { sqliteWords } from './sqliteWords.js';

const DECODERS = { boolean: Boolean, jsontext: JSON.parse };
const MOST_WRITES_A_COMMIT = 64;

function prepare(connection, text) {
    const statement = connection.prepare(text);
    if (!statement.reader) {
        return (values) => ({ rows: [], numAffectedRows: BigInt(statement.run(values).changes) });
    }
    const columns = statement
        .columns()
        .map(({ name, type }) => ({ name, decode: DECODERS[type?.toLowerCase()] }));
    // Building rows here from arrays is faster than letting the addon build objects.
    const toRow = (cells) => {
        const row = {};
        for (let index = 0; index < columns.length; index++) {
            const { name, decode } = columns[index];
            row[name] = decode && cells[index] !== null ? decode(cells[index]) : cells[index];
        }
        return row;
    };
    statement.raw();
    return (values) => ({ rows: statement.all(values).map(toRow) });
}

const bindable = (value) => (typeof value === 'boolean' ? Number(value) : value);

/** Kysely on one connection, with prepared statements kept, and booleans and JSON as PostgreSQL gives them. */
function queryBuilder(connection) {
    const statements = new LRUCache({ max: 500, memoMethod: (text) => prepare(connection, text) });
    const session = {
        executeQuery: async (query) => statements.memo(query.sql)(query.parameters.map(bindable)),
    };
    const nothing = async () => {};
    return new Kysely({
        dialect: {
            createAdapter: () => new SqliteAdapter(),
            createQueryCompiler: () => new SqliteQueryCompiler(),
            createIntrospector: (db) => new SqliteIntrospector(db),
            createDriver: () => ({
                init: nothing,
                destroy: nothing,
                acquireConnection: async () => session,
                releaseConnection: nothing,
            }),
        },
    });
}

/**
 * Runs write transactions one at a time. Those that arrive together each get a savepoint and share one
 * commit, so one disk sync makes them all durable. None is answered before that sync.
 */
function writeQueue(connection) {
    const db = queryBuilder(connection);
    const waiting = [];
    const chores = [];
    let draining = null;

    async function attempt({ work, resolve, reject }) {
        connection.exec('savepoint work');
        try {
            const result = await work(db);
            connection.exec('release work');
            return () => resolve(result);
        } catch (error) {
            // A full disk makes SQLite roll back the whole transaction.
            if (!connection.inTransaction) throw error;
            connection.exec('rollback to work; release work');
            return () => reject(error);
        }
    }

    async function commit(group) {
        try {
            connection.exec('begin immediate');
            const answers = [];
            for (const write of group) answers.push(await attempt(write));
            connection.exec('commit');
            answers.forEach((answer) => answer());
        } catch (error) {
            if (connection.inTransaction) connection.exec('rollback');
            group.forEach(({ reject }) => reject(error));
        }
    }

    async function drain() {
        do {
            await nextTurn();
            if (waiting.length > 0) await commit(waiting.splice(0, MOST_WRITES_A_COMMIT));
            for (const { work, resolve, reject } of chores.splice(0))
                await Promise.resolve().then(work).then(resolve, reject);
        } while (waiting.length + chores.length > 0);
        draining = null;
    }

    const joining = (line) => (work) =>
        new Promise((resolve, reject) => {
            line.push({ work, resolve, reject });
            draining ??= drain();
        });

    return { idle: () => draining, run: joining(waiting), between: joining(chores) };
}

const dialect = {
    name: 'sqlite',
    types: { key: 'text', json: sql`jsontext` },
    lock: async () => {},
    createCounter: async (db) => {
        await sql`create table counter (seq integer not null)`.execute(db);
        await sql`insert into counter values (0)`.execute(db);
    },
    nextSeqs: async (db, count) => {
        const { rows } = await sql`update counter set seq = seq + ${count} returning seq`.execute(db);
        return Array.from({ length: count }, (_, index) => rows[0].seq - count + 1 + index);
    },
    contains: (column, text) =>
        sql`instr(${typeof column === 'string' ? sql.ref(column) : column}, ${text}) > 0`,
    ...sqliteWords,
    isDuplicate: (error) => /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)$/.test(error.code),
    readCounter: async (db) => (await db.selectFrom('counter').select('seq').executeTakeFirstOrThrow()).seq,
    deferReferences: (db) => sql`pragma defer_foreign_keys = on`.execute(db),
    finishCopy: (db, seq) => db.updateTable('counter').set({ seq }).execute(),
    async *readAll(db, { name, isWordIndex }, size) {
        const all = db.selectFrom(name).selectAll().select('rowid as rowid').orderBy('rowid').limit(size);
        let rows = await all.execute();
        while (rows.length > 0) {
            yield isWordIndex ? rows : rows.map(({ rowid, ...row }) => row);
            rows = await all.where('rowid', '>', rows.at(-1).rowid).execute();
        }
    },
};

/** A process is known by its id on this machine. Another under our own id came before us, as in a container. */
const presence = {
    id: `${process.pid} ${randomUUID()}`,
    async isAlive(other) {
        const pid = parseInt(other, 10);
        try {
            return pid !== process.pid && process.kill(pid, 0);
        } catch {
            return false;
        }
    },
};

/** Opens a SQLite file, or `:memory:`. Reads have a connection of their own and never wait for a write. */
export function openSqlite(path) {
    const writer = new Database(path, { timeout: 10_000 });
    writer.pragma('journal_mode = WAL');
    writer.pragma('synchronous = FULL');
    writer.pragma('foreign_keys = ON');
    writer.pragma('secure_delete = ON');
    const reader = writer.memory ? writer : new Database(path, { readonly: true });
    const writes = writeQueue(writer);
    const db = queryBuilder(reader);
    return {
        dialect,
        db,
        async snapshot(work) {
            reader.exec('begin');
            return work(db).finally(() => reader.exec('commit'));
        },
        presence,
        transaction: writes.run,
        erasure: erasureOf(writer, writes.between),
        openBus: localBus,
        close: async () => {
            await writes.idle();
            reader.close();
            writer.close();
        },
    };
}

/** Whether a process has the file open: SQLite leaves WAL mode only for a connection that is alone. */
export function isSqliteInUse(path) {
    const connection = new Database(path, { timeout: 0 });
    try {
        return connection.pragma('journal_mode = DELETE', { simple: true }) !== 'delete';
    } catch (error) {
        if (error.code === 'SQLITE_BUSY') return true;
        throw error;
    } finally {
        connection.close();
    }
}
