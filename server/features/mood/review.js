import { json } from '../../platform/database/rows.js';
import { daysBetween, lockDay, onDay, readDay } from './days.js';
import { NO_SHOWINGS, averageOf, couldMove, disclose, figuresOf, shownRevisionOf } from './disclosure.js';

const columnsOf = (showings, { company, departments, notes }) => ({
    shownRevision: shownRevisionOf(showings),
    showings: json(showings),
    company: json(company),
    departments: json(departments),
    notes: json(notes),
});

/** The columns of a day that change when HR looks at it. */
async function nextShowing(tx, companyDay, { count, sum, revision, showings }, rule) {
    const before = showings ?? NO_SHOWINGS;
    if (!couldMove(before, revision, rule)) return {};
    // A past day's first showing is its running total, so a month unseen costs no pass over its answers.
    if (rule.companyOnly && !showings) {
        const company = { average: averageOf(sum, count), covers: count };
        return columnsOf({ ...before, company: [revision] }, { company });
    }
    const answers = await tx.db
        .selectFrom('climateAnswers')
        .select(['revision', 'employeeId', 'departmentId', 'score', 'note', 'signed'])
        .where(onDay(companyDay))
        .orderBy('revision')
        .execute();
    const after = disclose(answers, before, rule);
    return columnsOf(after, figuresOf(answers, after));
}

/** Moves a day's figures as far as the rule allows. They are saved before anyone is shown them. */
async function reviewDay(tx, companyDay, rule) {
    await lockDay(tx, companyDay);
    const totals = await readDay(tx, companyDay, ['count', 'sum', 'revision', 'showings']);
    const reviewed = {
        reviewedRevision: totals.revision,
        ...(!rule.companyOnly && { openedRevision: totals.revision }),
    };
    await tx.db
        .updateTable('climateDays')
        .set({ ...reviewed, ...(await nextShowing(tx, companyDay, totals, rule)) })
        .where(onDay(companyDay))
        .execute();
}

/** Reviews what has changed since HR last looked: all of the `chosen` day, and the company's average on the others. */
export async function reviewDays(ctx, { id: companyId, moodMinGroup: minGroup }, days, chosen) {
    const due = await daysBetween(ctx, companyId, days)
        .select('day')
        .where('count', '>=', minGroup)
        .where((eb) =>
            eb('revision', '>', eb.ref('reviewedRevision')).or(
                eb('day', '=', chosen).and('revision', '>', eb.fn.coalesce('openedRevision', eb.lit(0))),
            ),
        )
        .execute();
    if (due.length === 0) return;
    await ctx.transaction(async (tx) => {
        for (const { day } of due)
            await reviewDay(tx, { companyId, day }, { minGroup, companyOnly: day !== chosen });
    });
}
