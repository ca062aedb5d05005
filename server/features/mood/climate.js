import { sql } from 'kysely';
import { daysUpTo } from '../../../rules/mood.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { invalid } from '../../platform/errors.js';
import { colleagueOf, withColleague, unitNames } from '../../core/people/index.js';
import { companyToday, daysBetween, onDay, readDay } from './days.js';
import { banded, heldBackOf } from './disclosure.js';
import { reviewDays } from './review.js';
import { say } from './wording.js';

const figureOf = (day, company) => ({
    day,
    ...banded(company?.average ?? null),
    covers: company?.covers ?? 0,
});

const turnoutsOf = (ctx, companyDay) =>
    ctx.db
        .selectFrom('climateAnswers')
        .select(({ fn }) => [
            'departmentId',
            fn.count('employeeId').distinct().as('people'),
            fn.max('revision').as('revision'),
        ])
        .where(onDay(companyDay))
        .groupBy('departmentId')
        .execute();

/** The climate of a day, by default today, and the trend that leads up to it. */
export async function readClimate(ctx, viewer, query) {
    const company = await companyToday(ctx, viewer);
    const { id: companyId, today, moodMinGroup: minGroup } = company;
    const { day = today } = query;
    if (day > today) throw invalid(say.dayNotBegun());
    const days = daysUpTo(day);
    await reviewDays(ctx, company, days, day);
    const past = await daysBetween(ctx, companyId, days).select(['day', 'company']).execute();
    const shown = await readDay(ctx, { companyId, day }, [
        'count',
        'company',
        'departments',
        'notes',
        'showings',
    ]);
    const figures = new Map(past.map((row) => [row.day, row.company])).set(day, shown?.company);
    const heldBack = heldBackOf(await turnoutsOf(ctx, { companyId, day }), shown?.showings, minGroup);
    return {
        minGroup,
        today: { ...figureOf(day, shown?.company), count: shown?.count ?? 0, heldBack: heldBack.company },
        trend: days.map((each) => figureOf(each, figures.get(each))),
        departments: (await unitNames(ctx, viewer, 'department')).map(({ id, name }) => ({
            id,
            name,
            ...banded(shown?.departments?.[id] ?? null),
            heldBack: heldBack.departments.has(id),
        })),
        notes: shown?.notes ?? [],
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
