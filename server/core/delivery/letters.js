import { DAY, later } from '../../../rules/days.js';
import { inChunks, json } from '../../platform/database/rows.js';

/*
 * A letter is an e-mail that a person is owed about a subject. It has no words until it is sent: the feature that
 * queued it declares `letters: { KIND: (ctx, { letter, person, company }) => { subject, paragraphs, path? } }`, in
 * phrases, or answers null for one that is no longer owed. `path` is the place in the app that it links to.
 *
 * It waits while it has a `dueAt`. Afterwards its row stays for a while, with a `sentAt` or a `failure`.
 */

const PRIORITIES = ['urgent', 'normal', 'bulk'];
const KEPT_MS = 30 * DAY;
const UNTRIED = { attempts: 0, failure: null, reply: null, sentAt: null };

// A job for later has a key of its own, so that it never replaces one that a new letter has just asked for.
export const wakeMail = (tx, runAt) =>
    tx.enqueue('delivery.mail', {}, { key: runAt ? 'delivery.mail.later' : 'delivery.mail', runAt });

async function withAddresses(tx, rows) {
    const people = await tx.db
        .selectFrom('employees')
        .select('id')
        .where('email', 'is not', null)
        .where(
            'id',
            'in',
            rows.map(({ employeeId }) => employeeId),
        )
        .execute();
    const ids = new Set(people.map(({ id }) => id));
    return rows.filter(({ employeeId }) => ids.has(employeeId));
}

/**
 * Queues `{ companyId, kind, subjectType, subjectId, employeeIds, params?, priority?, round? }`, or a list of these,
 * where a mail server is set. A person is written to about a subject once in each `round`, which is a `seq` and by
 * default a new one. A later round takes the place of a letter that still waits.
 */
export async function queueLetters(tx, letters) {
    if (!tx.mail) return;
    const now = { ...UNTRIED, queuedAt: tx.now(), dueAt: tx.now() };
    const newRound = await tx.nextSeq();
    const rows = [letters]
        .flat()
        .flatMap(({ employeeIds, params = null, priority = 'normal', round = newRound, ...letter }) => {
            const { companyId, kind, subjectType, subjectId } = letter;
            const terms = { round, params: json(params), priority: PRIORITIES.indexOf(priority) };
            return employeeIds.map((employeeId) => ({
                companyId,
                kind,
                subjectType,
                subjectId,
                employeeId,
                ...terms,
                ...now,
            }));
        });
    for (const chunk of inChunks(rows)) {
        const addressed = await withAddresses(tx, chunk);
        if (addressed.length === 0) continue;
        await tx.db
            .insertInto('letters')
            .values(addressed)
            .onConflict((clash) =>
                clash
                    .columns(['subjectId', 'employeeId'])
                    .doUpdateSet(({ ref }) => ({
                        ...now,
                        ...Object.fromEntries(
                            ['kind', 'round', 'params', 'priority'].map((name) => [
                                name,
                                ref(`excluded.${name}`),
                            ]),
                        ),
                    }))
                    .whereRef('letters.round', '<', 'excluded.round'),
            )
            .execute();
    }
    if (rows.length > 0) await wakeMail(tx);
}

/** Tries the failed letters that `which` picks again at once, as after a corrected address or setting. */
export async function retryLetters(tx, which) {
    if (!tx.mail) return;
    await tx.db
        .updateTable('letters')
        .set({ attempts: 0, dueAt: tx.now() })
        .where('sentAt', 'is', null)
        .where('failure', 'is not', null)
        .where(which)
        .execute();
    await wakeMail(tx);
}

export async function forgetOldLetters(ctx) {
    const forgetSome = ({ db, now }) => {
        const old = db
            .selectFrom('letters')
            .select(['subjectId', 'employeeId'])
            .where('queuedAt', '<', later(now(), -KEPT_MS))
            .limit(500);
        return db
            .deleteFrom('letters')
            .where((eb) => eb(eb.refTuple('subjectId', 'employeeId'), 'in', old))
            .executeTakeFirst();
    };
    while ((await ctx.transaction(forgetSome)).numDeletedRows > 0);
}
