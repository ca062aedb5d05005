import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../rules/days.js';

// Long enough to outlast a copy of the database, which gives no chance to renew it.
const HOLD_MS = 30 * MINUTE;

/** Keeps every process from starting jobs of a name until `work` ends. A hold that a crash leaves lapses. */
export async function holdJobs({ transaction }, name, work) {
    const id = randomUUID();
    const renew = () => {
        const until = new Date(Date.now() + HOLD_MS).toISOString();
        return transaction((db) =>
            db
                .insertInto('jobHolds')
                .values({ id, name, until })
                .onConflict((clash) => clash.column('id').doUpdateSet({ until }))
                .execute(),
        );
    };
    await renew();
    // A renewal that fails is tried again long before the hold lapses.
    const renewals = setInterval(() => renew().catch(() => {}), MINUTE);
    try {
        return await work();
    } finally {
        clearInterval(renewals);
        await transaction((db) => db.deleteFrom('jobHolds').where('id', '=', id).execute());
    }
}
