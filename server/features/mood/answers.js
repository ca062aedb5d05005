import { onDay } from './days.js';
import { isSameAnswer } from './disclosure.js';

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
        const lastShown = await tx.db
            .selectFrom('climateAnswers')
            .selectAll()
            .where(onDay(own))
            .orderBy('revision', 'desc')
            .limit(1)
            .executeTakeFirst();
        if (isSameAnswer(answer, lastShown)) return;
    }
    await tx.db
        .insertInto('climateAnswers')
        .values({ ...own, ...answer, departmentId, revision })
        .execute();
}
