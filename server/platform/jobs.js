import { randomUUID } from 'node:crypto';
import { HOUR, SECOND, later } from '../../rules/days.js';
import { prepared } from './database/prepared.js';
import { json } from './database/rows.js';

const POLL_MS = 500;
const LEASE_MS = 15 * SECOND;
const MOST_OF_A_NAME = 3;
const MOST_ATTEMPTS = 30;
const UNCLAIMED = { claim: null, runner: null };

const newJob = (name, payload, runAt) => ({ name, payload: json(payload), runAt, attempts: 0, ...UNCLAIMED });

const upsertJob = prepared(({ db }, $) => {
    const job = { name: $.name, payload: $.payload, runAt: $.runAt, attempts: 0, ...UNCLAIMED };
    return db
        .insertInto('jobs')
        .values({ key: $.key, ...job })
        .onConflict((clash) => clash.column('key').doUpdateSet(job));
});

/** Adds a job inside a transaction. A job with the same `key` is replaced. */
export const insertJob = (tx, name, payload, { runAt = tx.now(), key = randomUUID() } = {}) =>
    upsertJob(tx, { key, ...newJob(name, payload ?? {}, runAt) });

export const deleteJob = prepared(({ db }, $) => db.deleteFrom('jobs').where('key', '=', $.key));

/**
 * Runs due jobs at least once. A handler is `(ctx, payload)`, or `{ everyMs, run }` for one that recurs, and
 * must be safe to repeat. A job is taken up again as soon as `presence` shows that its process has ended, or
 * when its lease runs out because the machine went silent. Each name has its own slots, so a slow kind of
 * job delays no other.
 */
export function jobRunner(ctx, handlers, presence) {
    const running = new Map();
    let claiming = null;
    let isStale = false;
    let poll = null;

    const report = (error) => ctx.log.error({ err: error }, 'the job queue is unavailable');
    const mine = (query, job) => query.where('key', '=', job.key).where('claim', '=', job.claim);
    const postpone = (job, ms, more) =>
        ctx.transaction((tx) =>
            mine(tx.db.updateTable('jobs').set({ runAt: later(tx.now(), ms), ...more }), job).execute(),
        );
    const finish = (job) => ctx.transaction((tx) => mine(tx.db.deleteFrom('jobs'), job).execute());

    async function perform(job) {
        const { run = handlers[job.name], everyMs } = handlers[job.name];
        const lease = setInterval(() => postpone(job, LEASE_MS).catch(report), LEASE_MS / 5);
        try {
            await run(ctx, job.payload);
        } catch (error) {
            ctx.log.error({ err: error, job: job.name, attempts: job.attempts }, 'a job failed');
            if (job.attempts < MOST_ATTEMPTS)
                return postpone(job, Math.min(everyMs ?? HOUR, SECOND * 2 ** job.attempts), UNCLAIMED);
        } finally {
            clearInterval(lease);
        }
        return everyMs ? postpone(job, everyMs, { attempts: 0, ...UNCLAIMED }) : finish(job);
    }

    function due(db, names) {
        const held = db.selectFrom('jobHolds').select('name').where('until', '>', new Date().toISOString());
        // After a stall or a jump of the clock, a lease can run out on a job that is still running here.
        const claims = ['', ...[...running.keys()].map(({ claim }) => claim)];
        return db
            .selectFrom('jobs')
            .where('name', 'in', names)
            .where('runAt', '<=', ctx.now())
            .where('name', 'not in', held)
            .where((eb) => eb.or([eb('claim', 'is', null), eb('claim', 'not in', claims)]));
    }

    async function nextName() {
        const busy = [...running.keys()];
        const names = Object.keys(handlers).filter(
            (name) => busy.filter((job) => job.name === name).length < MOST_OF_A_NAME,
        );
        if (!poll || names.length === 0) return undefined;
        return (await due(ctx.db, names).select('name').limit(1).executeTakeFirst())?.name;
    }

    const claimOne = (name) =>
        ctx.transaction(({ db }) =>
            db
                .updateTable('jobs')
                .set((eb) => ({
                    claim: randomUUID(),
                    runner: presence.id,
                    runAt: later(ctx.now(), LEASE_MS),
                    attempts: eb('attempts', '+', 1),
                }))
                .where('key', '=', due(db, [name]).select('key').orderBy('runAt').limit(1))
                .where('runAt', '<=', ctx.now())
                .returningAll()
                .executeTakeFirst(),
        );

    async function claimAll() {
        do {
            isStale = false;
            const name = await nextName();
            const job = name && (await claimOne(name));
            isStale ||= Boolean(name);
            if (!job) continue;
            const run = perform(job).catch(report);
            running.set(
                job,
                run.then(() => running.delete(job) && void wake()),
            );
        } while (isStale);
    }

    function wake() {
        isStale = true;
        claiming ??= claimAll()
            .catch(report)
            .finally(() => (claiming = null));
        return claiming;
    }

    async function freeAbandoned() {
        const others = ctx.db.selectFrom('jobs').where('runner', 'is not', null);
        for (const { runner } of await others.select('runner').distinct().execute()) {
            if (runner === presence.id || (await presence.isAlive(runner))) continue;
            await ctx.transaction(({ db, now }) =>
                db
                    .updateTable('jobs')
                    .set({ runAt: now(), ...UNCLAIMED })
                    .where('runner', '=', runner)
                    .execute(),
            );
        }
    }

    // While the database is away, one poll waits for it and the rest are skipped.
    let polling = null;
    const pollOnce = () =>
        (polling ??= freeAbandoned()
            .then(wake, report)
            .finally(() => (polling = null)));

    return {
        wake,
        async start() {
            const recurring = Object.keys(handlers)
                .filter((name) => handlers[name].everyMs)
                .map((name) => ({ key: name, ...newJob(name, {}, ctx.now()) }));
            await ctx.transaction(({ db }) =>
                db
                    .insertInto('jobs')
                    .values(recurring)
                    .onConflict((clash) => clash.doNothing())
                    .execute(),
            );
            poll = setInterval(pollOnce, POLL_MS).unref();
            pollOnce();
        },
        /** Resolves when no job is due or running in this process. */
        async settle() {
            do await Promise.all([wake(), ...running.values()]);
            while (running.size > 0 || claiming);
        },
        async stop() {
            clearInterval(poll);
            poll = null;
            await Promise.all([polling, claiming]);
            await Promise.all(running.values());
        },
    };
}
