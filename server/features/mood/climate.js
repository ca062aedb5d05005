import { sql } from 'kysely';
import { daysUpTo } from '../../../rules/mood.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { json } from '../../platform/database/rows.js';
import { colleagueOf, withColleague, unitNames } from '../../core/people/index.js';
import { companyToday, lockDay, onDay, readDay } from './days.js';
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
async function reviewDay(tx, { id: companyId, today, moodMinGroup }, day) {
    const companyDay = { companyId, day };
    await lockDay(tx, companyDay);
    const totals = await readDay(tx, companyDay, [
        'count',
        'sum',
        'revision',
        'reviewedRevision',
        'showings',
    ]);
    if (totals.reviewedRevision === totals.revision) return;
    const rule = { minGroup: moodMinGroup, companyOnly: day < today };
    await tx.db
        .updateTable('climateDays')
        .set({ reviewedRevision: totals.revision, ...(await nextShowing(tx, companyDay, totals, rule)) })
        .where(onDay(companyDay))
        .execute();
}

const daysBetween = (ctx, companyId, days) =>
    ctx.db
        .selectFrom('climateDays')
        .where('companyId', '=', companyId)
        .where((eb) => eb.between('day', days[0], days.at(-1)))
        .orderBy('day');

async function reviewDays(ctx, company, days) {
    const due = await daysBetween(ctx, company.id, days)
        .select('day')
        .where('count', '>=', company.moodMinGroup)
        .whereRef('revision', '>', 'reviewedRevision')
        .execute();
    if (due.length === 0) return;
    await ctx.transaction(async (tx) => {
        for (const { day } of due) await reviewDay(tx, company, day);
    });
}

const NO_FIGURE = { average: null, covers: 0 };

export async function readClimate(ctx, viewer) {
    const company = await companyToday(ctx, viewer);
    const { id: companyId, today: day } = company;
    const days = daysUpTo(day);
    await reviewDays(ctx, company, days);
    const past = await daysBetween(ctx, companyId, days).select(['day', 'company']).execute();
    const today = await readDay(ctx, { companyId, day }, ['count', 'company', 'departments', 'notes']);
    const figures = new Map(past.map((row) => [row.day, row.company])).set(day, today?.company);
    const figureOn = (each) => ({ day: each, ...(figures.get(each) ?? NO_FIGURE) });
    const departments = await unitNames(ctx, { companyId }, 'department');
    return {
        minGroup: company.moodMinGroup,
        today: { ...figureOn(day), count: today?.count ?? 0 },
        trend: days.map(figureOn),
        departments: departments.map(({ id, name }) => ({
            id,
            name,
            average: today?.departments?.[id] ?? null,
        })),
        notes: today?.notes ?? [],
    };
}

const authorOf = colleagueOf('author');

export async function listSignedNotes(ctx, viewer, page) {
    const notes = ctx.db
        .selectFrom('moodEntries')
        .select(['day', 'note as text', 'employeeId as authorId'])
        .$call(withColleague('moodEntries.employeeId', 'author'))
        .where('moodEntries.companyId', '=', viewer.companyId)
        .where('anonymous', '=', sql.lit(false))
        .where('note', 'is not', null);
    return mapPage(await paginate(notes, page, { by: { day: 'string', employeeId: 'string' } }), (row) => ({
        ...row,
        id: `${row.day}/${row.authorId}`,
        author: authorOf(ctx, viewer, row),
    }));
}
