import { MINUTE, later } from '../../rules/days.js';
import { phrases } from '../../rules/wording.js';
import { tooFast } from './errors.js';
import { digest } from './keys.js';

const say = phrases('attempts', {
    spent: 'Too many failed attempts. Try again in {minutes} min.',
});

/*
 * A limit is the `most` failures under one name in `windowMs`, by default 15 minutes; a number stands for its `most`.
 * Each success takes `forgiven` failures off, by default none.
 */

const limitOf = (limit) => ({
    windowMs: 15 * MINUTE,
    forgiven: 0,
    ...(limit.most ? limit : { most: limit }),
});

const countsOf = (ctx, keys) =>
    ctx.db
        .selectFrom('attempts')
        .selectAll()
        .where('key', 'in', keys)
        .where('resetAt', '>', ctx.now())
        .execute();

/** How many failures count under a name now. */
export const failuresOf = async (ctx, name) => (await countsOf(ctx, [digest(name)]))[0]?.failures ?? 0;

async function refuseIfSpent(ctx, limits) {
    const counts = await countsOf(ctx, [...limits.keys()]);
    const spent = counts.filter(({ key, failures }) => failures >= limits.get(key).most);
    if (spent.length === 0) return counts;
    const waitMs = Math.max(...spent.map(({ resetAt }) => Date.parse(resetAt))) - ctx.nowMs();
    throw tooFast(say.spent({ minutes: Math.ceil(waitMs / MINUTE) }));
}

async function countFailure(tx, limits) {
    await tx.db.deleteFrom('attempts').where('resetAt', '<=', tx.now()).execute();
    await tx.db
        .insertInto('attempts')
        .values(
            [...limits].map(([key, { windowMs }]) => ({
                key,
                failures: 1,
                resetAt: later(tx.now(), windowMs),
            })),
        )
        .onConflict((clash) =>
            clash.column('key').doUpdateSet((eb) => ({ failures: eb('attempts.failures', '+', 1) })),
        )
        .execute();
}

async function forgive(tx, limits, counts) {
    for (const { key, failures } of counts) {
        const left = Math.max(0, failures - limits.get(key).forgiven);
        if (left < failures)
            await tx.db.updateTable('attempts').set({ failures: left }).where('key', '=', key).execute();
    }
}

/** Limits guessing, across processes, with `limits` by name. Returns what `attempt` does; a falsy result is a failure. */
export async function limitFailures(ctx, limits, attempt) {
    const byKey = new Map(Object.entries(limits).map(([name, limit]) => [digest(name), limitOf(limit)]));
    await refuseIfSpent(ctx, byKey);
    const result = await attempt();
    await ctx.transaction(async (tx) => {
        await tx.lock('attempts');
        // Checked again, so that guesses sent all at once learn no more than guesses sent in turn.
        const counts = await refuseIfSpent(tx, byKey);
        await (result ? forgive(tx, byKey, counts) : countFailure(tx, byKey));
    });
    return result;
}
