import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from './database/migrate.js';
import { diskOf } from './disk.js';
import { deleteJob, insertJob, jobRunner } from './jobs.js';
import { loadKeys } from './keys.js';
import { openLanguages } from './languages.js';
import { openMail } from './mail.js';
import { openDatabase, openFiles } from './storage.js';
import { workerPool } from './workers.js';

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
        /** Tells every process, after the commit: in order, but for a message that `goesFirst`. */
        publish: (message) => void outcome.messages[message.goesFirst ? 'unshift' : 'push'](message),
        enqueue: (name, payload, options) => {
            // One set for later is found by polling.
            outcome.hasJobs ||= !options?.runAt;
            return insertJob(tx, name, payload, options);
        },
        cancelJob: (key) => deleteJob(tx, { key }),
    });
}

/**
 * Opens everything that actions work with. `ctx.db` only reads; writes go through `ctx.transaction`.
 * On SQLite transactions run one at a time, so they wait for nothing but the database. One that loses a
 * deadlock on PostgreSQL, or finds the disk full, runs again.
 */
export async function openContext({ settings, log, clock, isServer, registry }) {
    const languages = openLanguages(settings);
    const data = settings.memory ? await mkdtemp(join(tmpdir(), 'hr-hub-')) : settings.data;
    const files = await openFiles({ ...settings, data });
    const database = await openDatabase(settings, log, { isServer });
    await migrate(database).catch(async (error) => {
        await database.close();
        throw error;
    });
    const disk = diskOf(data);
    const transact = (work) => disk.withReserve(() => database.transaction(work));

    const ctx = {
        ...files,
        disk,
        settings,
        log,
        registry,
        languages,
        db: database.db,
        dialect: database.dialect,
        erasure: database.erasure,
        keys: await loadKeys(database),
        bus: await database.openBus(),
        workers: workerPool(),
        mail: await openMail(settings),
        nowMs: clock,
        now: () => new Date(clock()).toISOString(),
        async transaction(work) {
            const { value, tell, hasJobs } = await transact(async (db) => {
                const outcome = { messages: [], hasJobs: false };
                outcome.value = await work(transactionContext(ctx, db, outcome));
                if (outcome.messages.length > 0) outcome.tell = await ctx.bus.stage(db, outcome.messages);
                return outcome;
            });
            if (hasJobs) ctx.jobs.wake();
            await tell?.();
            return value;
        },
        async close() {
            await ctx.jobs.stop();
            await Promise.all([ctx.bus.close(), ctx.workers.close(), ctx.mail?.close()]);
            await database.close();
            if (settings.memory) await rm(data, { recursive: true, force: true });
        },
    };
    ctx.jobs = jobRunner(ctx, registry.jobs, database.presence);
    return ctx;
}
