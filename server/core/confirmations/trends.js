import { sql } from 'kysely';
import { DAY, HOUR, later } from '../../../rules/days.js';
import { TREND_DAYS } from '../../../rules/reach.js';
import { groupBy, json } from '../../platform/database/rows.js';
import { inSteps } from '../../platform/database/steps.js';
import { unitNames } from '../people/index.js';
import { managedBy } from './access.js';
import { audienceWithReceipts, hasSeen } from './standings.js';
import { subjectOf } from './subjects.js';

/** The smallest audience of which HR learns how many saw something within the hour. */
const FEWEST_FOR_HOUR = 5;

/*
 * How fast announcements are seen. A pace is `{ audience, hour, day, week }`: how many were asked, and how many of them
 * saw it within each span. Once its first week is over, an announcement's paces are kept in `firstWeek`.
 */

const SPANS = { hour: HOUR, day: DAY, week: 7 * DAY };
const FIGURES = ['audience', ...Object.keys(SPANS)];
const MOST_LISTED = 500;
const KEPT_A_RUN = 5;

const sumOf = (paces) =>
    Object.fromEntries(FIGURES.map((name) => [name, paces.reduce((sum, pace) => sum + pace[name], 0)]));

/** A pace for each `unitId` of each `kind`. Someone who joined later counts only if they saw it in that week. */
function measure(ctx, subject) {
    const within = (span) =>
        sql`(${hasSeen(subject)} and receipts."seenAt" <= ${later(subject.askedAt, SPANS[span])})`;
    const people = audienceWithReceipts(ctx, subject)
        .where((eb) => eb('employees.createdAt', '<=', subject.askedAt).or(within('week')))
        .select(['employees.id', 'employees.siteId'])
        .select(Object.keys(SPANS).map((span) => within(span).as(span)));
    const by = (kind, rows) =>
        rows
            .select([sql.lit(kind).as('kind'), `${kind}Id as unitId`])
            .select(({ fn, ref }) => [
                fn.countAll().as('audience'),
                ...Object.keys(SPANS).map((span) =>
                    fn
                        .countAll()
                        .filterWhere(ref(`asked.${span}`))
                        .as(span),
                ),
            ])
            .groupBy(`${kind}Id`);
    const withPeople = ctx.db.with(
        (table) => table('asked').materialized(),
        () => people,
    );
    return by('site', withPeople.selectFrom('asked'))
        .unionAll(
            by(
                'group',
                ctx.db.selectFrom('asked').innerJoin('groupMembers', 'groupMembers.employeeId', 'asked.id'),
            ),
        )
        .execute();
}

async function pacesOf(ctx, row) {
    const { subjectId, seq, askedAt, firstWeek } = row;
    if (firstWeek?.seq === seq) return firstWeek.paces;
    const paces = await measure(ctx, await subjectOf(ctx, row));
    if (later(askedAt, SPANS.week) < ctx.now())
        await ctx.transaction(({ db }) =>
            db
                .updateTable('trackedSubjects')
                .set({ firstWeek: json({ seq, paces }) })
                .where('subjectId', '=', subjectId)
                .execute(),
        );
    return paces;
}

const shareBy = (span) => (one, other) => one[span] / one.audience - other[span] / other.audience;

/** The units of a kind over all the announcements, the hardest to reach first. */
async function unitsOf(ctx, viewer, kind, paces) {
    const own = groupBy(
        paces.filter((pace) => pace.kind === kind),
        ({ unitId }) => unitId,
    );
    return (await unitNames(ctx, viewer, kind))
        .filter(({ id }) => own.has(id))
        .map((unit) => ({ ...unit, ...sumOf(own.get(unit.id)) }))
        .sort((one, other) => shareBy('week')(one, other) || shareBy('day')(one, other));
}

const recentAnnouncements = (ctx) =>
    ctx.db
        .selectFrom('trackedSubjects')
        .selectAll()
        .where('subjectType', '=', sql.lit('post'))
        .where('askedAt', '>=', later(ctx.now(), -TREND_DAYS * DAY))
        .where('state', '=', 'live')
        .orderBy('askedAt', 'desc')
        .orderBy('seq', 'desc');

/**
 * The job that keeps each first week as it ends, so that the page measures only the current ones. Measuring reads a row
 * for each person, so a backlog is taken a few at a time.
 */
export async function keepFirstWeeks(ctx) {
    const over = recentAnnouncements(ctx)
        .where('askedAt', '<', later(ctx.now(), -SPANS.week))
        .where('firstWeek', 'is', null)
        .limit(KEPT_A_RUN);
    for await (const [row] of inSteps(await over.execute(), 1)) await pacesOf(ctx, row);
}

export async function readTrends(ctx, viewer) {
    const rows = await recentAnnouncements(ctx).where(managedBy(viewer)).limit(MOST_LISTED).execute();
    const [announcements, paces] = [[], []];
    for await (const [row] of inSteps(rows, 1)) {
        const own = await pacesOf(ctx, row);
        const pace = sumOf(own.filter(({ kind }) => kind === 'site'));
        // Among a few people, the hour would tell when one of them was online.
        const hour = pace.audience < FEWEST_FOR_HOUR ? null : pace.hour;
        announcements.push({ ...row, ...pace, hour });
        paces.push(...own);
    }
    return {
        announcements,
        sites: await unitsOf(ctx, viewer, 'site', paces),
        groups: await unitsOf(ctx, viewer, 'group', paces),
    };
}
