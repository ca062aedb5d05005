import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { localBus } from './bus/local.js';
import { migrate } from './database/migrate.js';
import { insertJob, jobRunner } from './jobs.js';
import { loadKeys } from './keys.js';
import { openMail } from './mail.js';
import { scratchFolder } from './scratch.js';
import { folderStore } from './store/folder.js';
import { workerPool } from './workers.js';

async function openDatabase(settings, log) {
    if (settings.databaseUrl)
        return (await import('./database/postgres.js')).openPostgres(settings.databaseUrl, log);
    const { openSqlite } = await import('./database/sqlite.js');
    return openSqlite(settings.memory ? ':memory:' : join(settings.data, 'hr-hub.sqlite'));
}

/** The context inside a transaction: everything that `ctx` has, with a `db` that can write. */
function transactionContext(ctx, db, outcome) {
    const tx = Object.create(ctx);
    return Object.assign(tx, {
        db,
        transaction: (work) => work(tx),
        /** Waits for other transactions that hold the same name. Take it before a read that decides a write. */
        lock: (name) => ctx.dialect.lock(db, name),
        /** A number greater than any given before: the order of rows in lists. */
        nextSeq: async () => (await ctx.dialect.nextSeqs(db, 1))[0],
        nextSeqs: (count) => ctx.dialect.nextSeqs(db, count),
        /** Tells every process, after the commit. */
        publish: (message) => void outcome.messages.push(message),
        enqueue: (name, payload, options) => {
            outcome.hasJobs = true;
            return insertJob(tx, name, payload, options);
        },
        cancelJob: (key) => db.deleteFrom('jobs').where('key', '=', key).execute(),
    });
}

/**
 * Opens everything that actions work with. `ctx.db` only reads; writes go through `ctx.transaction`.
 * On SQLite transactions run one at a time, so they wait for nothing but the database.
 */
export async function openContext({ settings, log, clock, migrations, registry }) {
    const folder = settings.memory ? await mkdtemp(join(tmpdir(), 'hr-hub-')) : settings.data;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const database = await openDatabase(settings, log);
    await migrate(database, migrations).catch(async (error) => {
        await database.close();
        throw error;
    });

    const ctx = {
        settings,
        log,
        registry,
        db: database.db,
        dialect: database.dialect,
        keys: await loadKeys(database),
        bus: localBus(),
        store: folderStore(join(folder, 'files')),
        scratch: scratchFolder(join(folder, 'scratch')),
        workers: workerPool(),
        mail: await openMail(settings),
        nowMs: clock,
        now: () => new Date(clock()).toISOString(),
        async transaction(work) {
            const outcome = { messages: [], hasJobs: false };
            const result = await database.transaction(async (db) => {
                const value = await work(transactionContext(ctx, db, outcome));
                await ctx.bus.stage(db, outcome.messages);
                return value;
            });
            ctx.bus.flush(outcome.messages);
            if (outcome.hasJobs) ctx.jobs.wake();
            return result;
        },
        async close() {
            await ctx.jobs.stop();
            await Promise.all([ctx.bus.close(), ctx.workers.close(), ctx.mail?.close()]);
            await database.close();
            if (settings.memory) await rm(folder, { recursive: true, force: true });
        },
    };
    ctx.jobs = jobRunner(ctx, registry.jobs);
    return ctx;
}
