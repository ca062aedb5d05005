import { json } from '../../platform/database/rows.js';
import { onDay, readDay } from './days.js';
import { isSameAnswer, lastOf, withoutNote } from './disclosure.js';

/** A person's answer as it stood at a revision. */
const answerAt = (tx, own, revision) =>
    tx.db
        .selectFrom('climateAnswers')
        .selectAll()
        .where(onDay(own))
        .where('revision', '<=', revision)
        .orderBy('revision', 'desc')
        .limit(1)
        .executeTakeFirst();

/** Adds to a day's running totals, and gives its next revision. */
const addToDay = (tx, companyDay, { count, sum }) =>
    tx.db
        .insertInto('climateDays')
        .values({ ...companyDay, count, sum, revision: 1, reviewedRevision: 0, shownRevision: 0 })
        .onConflict((clash) =>
            clash.columns(['companyId', 'day']).doUpdateSet((eb) => ({
                count: eb('climateDays.count', '+', count),
                sum: eb('climateDays.sum', '+', sum),
                revision: eb('climateDays.revision', '+', 1),
            })),
        )
        .returning(['revision', 'shownRevision'])
        .executeTakeFirstOrThrow();

/** Takes a person's anonymous note off their earlier answers and, if HR was shown it, off the day. */
async function eraseNote(tx, own, answer) {
    const companyDay = { companyId: own.companyId, day: own.day };
    const shown = await readDay(tx, companyDay, ['showings', 'notes']);
    const note = shown.showings && (await answerAt(tx, own, lastOf(shown.showings.notes)))?.note;
    await tx.db.updateTable('climateAnswers').set({ note: null }).where(onDay(own)).execute();
    if (!note) return;
    const { showings, notes } = withoutNote(shown, note, answer);
    await tx.db
        .updateTable('climateDays')
        .set({ showings: json(showings), notes: json(notes) })
        .where(onDay(companyDay))
        .execute();
}

/**
 * Counts an entry in the climate, in place of the `earlier` one of its day. Answers that a shown figure covers
 * are kept, since later figures are judged against them; any other is simply replaced.
 */
export async function countAnswer(tx, entry, earlier) {
    const { companyId, day, employeeId, departmentId, score, note, anonymous } = entry;
    const change = { count: earlier ? 0 : 1, sum: score - (earlier?.score ?? 0) };
    const { revision, shownRevision } = await addToDay(tx, { companyId, day }, change);
    const answer = { score, note: anonymous ? note : null, signed: !anonymous && note !== null };
    const own = { companyId, day, employeeId };
    if (earlier) {
        await tx.db
            .deleteFrom('climateAnswers')
            .where(onDay(own))
            .where('revision', '>', shownRevision)
            .execute();
        if (earlier.anonymous && earlier.note !== null && earlier.note !== answer.note)
            await eraseNote(tx, own, answer);
        if (isSameAnswer(answer, await answerAt(tx, own, shownRevision))) return;
    }
    await tx.db
        .insertInto('climateAnswers')
        .values({ ...own, ...answer, departmentId, revision })
        .execute();
}
