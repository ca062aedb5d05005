import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND, later } from '../../rules/days.js';
import { hasAny, json } from './database/rows.js';

const POLL_MS = 500;
const LEASE_MS = MINUTE;
const MOST_AT_ONCE = 4;
const MOST_ATTEMPTS = 30;

/** Adds a job inside a transaction. A job with the same `key` is replaced. */
export function insertJob(tx, name, payload, { runAt = tx.now(), key = randomUUID() } = {}) {
    const job = { name, payload: json(payload ?? {}), runAt, attempts: 0, claim: null };
    return tx.db
        .insertInto('jobs')
        .values({ key, ...job })
        .onConflict((clash) => clash.column('key').doUpdateSet(job))
        .execute();
}

/**
 * Runs due jobs at least once: a claim is a lease, renewed while the job runs, so a dead process's jobs
 * run again. A handler is `(ctx, payload)`, or `{ everyMs, run }` for one that recurs, and must be safe to repeat.
 */
export function jobRunner(ctx, handlers) {
    const running = new Set();
    let claiming = null;
    let poll = null;

    const due = (db) => db.selectFrom('jobs').where('runAt', '<=', ctx.now());
    const mine = (query, job) => query.where('key', '=', job.key).where('claim', '=', job.claim);
    const postpone = (job, ms, more) =>
        ctx.transaction((tx) =>
            mine(tx.db.updateTable('jobs').set({ runAt: later(tx.now(), ms), ...more }), job).execute(),
        );
    const finish = (job) => ctx.transaction((tx) => mine(tx.db.deleteFrom('jobs'), job).execute());
    const report = (error) => ctx.log.error({ err: error }, 'the job queue is unavailable');

    async function perform(job) {
        const handler = handlers[job.name];
        const lease = setInterval(() => postpone(job, LEASE_MS).catch(report), LEASE_MS / 3);
        try {
            await (handler.run ?? handler)(ctx, job.payload);
        } catch (error) {
            ctx.log.error({ err: error, job: job.name, attempts: job.attempts }, 'a job failed');
            if (job.attempts < MOST_ATTEMPTS)
                return postpone(job, Math.min(HOUR, SECOND * 2 ** job.attempts));
        } finally {
            clearInterval(lease);
        }
        return handler.everyMs ? postpone(job, handler.everyMs, { attempts: 0 }) : finish(job);
    }

    const claimOne = () =>
        ctx.transaction(({ db }) =>
            db
                .updateTable('jobs')
                .set((eb) => ({
                    claim: randomUUID(),
                    runAt: later(ctx.now(), LEASE_MS),
                    attempts: eb('attempts', '+', 1),
                }))
                .where('key', '=', due(db).select('key').orderBy('runAt').limit(1))
                .where('runAt', '<=', ctx.now())
                .returningAll()
                .executeTakeFirst(),
        );

    async function claimAll() {
        while (poll && running.size < MOST_AT_ONCE && (await hasAny(due(ctx.db)))) {
            const job = await claimOne();
            if (!job) continue;
            const run = perform(job)
                .catch(report)
                .finally(() => running.delete(run) && wake());
            running.add(run);
        }
    }

    function wake() {
        claiming ??= claimAll()
            .catch(report)
            .finally(() => (claiming = null));
        return claiming;
    }

    return {
        wake,
        async start() {
            const recurring = Object.keys(handlers).filter((name) => handlers[name].everyMs);
            await ctx.transaction(async (tx) => {
                for (const name of recurring) await insertJob(tx, name, {}, { key: name });
            });
            poll = setInterval(wake, POLL_MS).unref();
        },
        /** Resolves when no job is due or running. */
        async settle() {
            do await Promise.all([wake(), ...running]);
            while (running.size > 0 || (poll && (await hasAny(due(ctx.db)))));
        },
        async stop() {
            clearInterval(poll);
            poll = null;
            await claiming;
            await Promise.all(running);
        },
    };
}
