import { MINUTE, later } from '../../rules/days.js';
import { tooFast } from './errors.js';
import { digest } from './keys.js';
import { phrases } from '../../rules/wording.js';

const say = phrases('attempts', {
    spent: 'Too many failed attempts. Try again in {minutes} min.',
});

const WINDOW_MS = 15 * MINUTE;

async function refuseIfSpent(ctx, limits) {
    const rows = await ctx.db
        .selectFrom('attempts')
        .selectAll()
        .where('key', 'in', [...limits.keys()])
        .where('resetAt', '>', ctx.now())
        .execute();
    const spent = rows.find(({ key, failures }) => failures >= limits.get(key));
    if (!spent) return;
    const minutes = Math.ceil((Date.parse(spent.resetAt) - ctx.nowMs()) / MINUTE);
    throw tooFast(say.spent({ minutes }));
}

async function countFailure(tx, keys) {
    await tx.db.deleteFrom('attempts').where('resetAt', '<=', tx.now()).execute();
    await tx.db
        .insertInto('attempts')
        .values(keys.map((key) => ({ key, failures: 1, resetAt: later(tx.now(), WINDOW_MS) })))
        .onConflict((clash) =>
            clash.column('key').doUpdateSet((eb) => ({ failures: eb('attempts.failures', '+', 1) })),
        )
        .execute();
}

/**
 * Limits guessing, across processes. `limits` maps a name to the failures it is allowed in 15 minutes.
 * Returns what `attempt` does; a falsy result is a failure.
 */
export async function limitFailures(ctx, limits, attempt) {
    const hashed = new Map(Object.entries(limits).map(([name, most]) => [digest(name), most]));
    await refuseIfSpent(ctx, hashed);
    const result = await attempt();
    await ctx.transaction(async (tx) => {
        if (!result) await tx.lock('attempts');
        // Checked again, so that guesses sent all at once learn no more than guesses sent in turn.
        await refuseIfSpent(tx, hashed);
        if (!result) await countFailure(tx, [...hashed.keys()]);
    });
    return result;
}
