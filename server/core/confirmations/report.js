import { sql } from 'kysely';
import { dayIn } from '../../../rules/days.js';
import { REASONS } from '../../../rules/reach.js';
import { wordsOf } from '../../../rules/text.js';
import { mapPage } from '../../platform/database/paging.js';
import { countAll, countOf, hasAny } from '../../platform/database/rows.js';
import { paginateSorted } from '../../platform/database/sorting.js';
import { pagesOf } from '../../platform/database/steps.js';
import { mailFailure, mailIsFailing } from '../delivery/index.js';
import { lastDayOnlineBefore } from '../live/index.js';
import { pushDevices } from '../notices/index.js';
import { colleagueOf, numberFirst, unitNames, withColleague } from '../people/index.js';
import { ownPeople } from './access.js';
import { runHooks } from './hooks.js';
import { linesOfSubject } from './lines.js';
import { recentReminders } from './reminders.js';
import {
    audienceWithReceipts,
    hasSeen,
    inUnits,
    isReachable,
    readersOf,
    standingApart,
    standingIn,
    thoseApart,
    toldDayOf,
} from './standings.js';
import { listTellings } from './telling.js';
import { keptFilesOf } from './versions.js';

const sumOf = (tallies, standings) =>
    tallies.reduce(
        (sum, { standing, count }) => sum + (!standings || standings.includes(standing) ? count : 0),
        0,
    );

const byReason = (tallies) => Object.fromEntries(REASONS.map((reason) => [reason, sumOf(tallies, [reason])]));

const countsOf = (tallies) => ({
    audience: sumOf(tallies),
    seen: sumOf(tallies.filter((tally) => tally.hasSeen)),
    acknowledged: sumOf(tallies, ['confirmed']),
    told: sumOf(tallies, ['told']),
    missing: byReason(tallies),
    remindable: byReason(tallies.filter((tally) => tally.isReachable)),
});

/** The counts of each unit that has someone in the audience, the one with the largest share missing first. */
async function breakDown(ctx, subject, kind, tallies) {
    const units = [...(await unitNames(ctx, subject, kind)), { id: null, name: null }];
    const own = new Map(units.map(({ id }) => [id, []]));
    for (const tally of tallies) if (tally.kind === kind) own.get(tally.unitId)?.push(tally);
    return units
        .filter(({ id }) => own.get(id).length > 0)
        .map((unit) => ({
            ...unit,
            ...countsOf(own.get(unit.id)),
            lacking: sumOf(own.get(unit.id), REASONS),
        }))
        .sort(
            (one, other) =>
                other.lacking / other.audience - one.lacking / one.audience || other.lacking - one.lacking,
        );
}

/** How many people have each standing, in rows for each `unitId` of each `kind`. Standings are worked out once. */
function talliesOf(ctx, subject) {
    const people = audienceWithReceipts(ctx, subject)
        .select(['employees.id', 'employees.departmentId', 'employees.siteId'])
        .select([
            standingIn(subject).as('standing'),
            isReachable(ctx).as('isReachable'),
            hasSeen(subject).as('hasSeen'),
        ]);
    const by = (kind, rows) =>
        rows
            .select([
                sql.lit(kind).as('kind'),
                `${kind}Id as unitId`,
                'standing',
                'isReachable',
                'hasSeen',
                countAll,
            ])
            .groupBy([`${kind}Id`, 'standing', 'isReachable', 'hasSeen']);
    const stood = ctx.db.selectFrom('stood');
    const withPeople = ctx.db.with(
        (table) => table('stood').materialized(),
        () => people,
    );
    return by('department', withPeople.selectFrom('stood'))
        .unionAll(by('site', stood))
        .unionAll(by('group', stood.leftJoin('groupMembers', 'groupMembers.employeeId', 'stood.id')))
        .execute();
}

const countMailFailures = (ctx, subject) =>
    ctx.mail ? countOf(readersOf(ctx, subject, { standing: 'missing' }).where(mailIsFailing)) : 0;

export async function readReach(ctx, viewer, subject) {
    const tallies = await talliesOf(ctx, subject);
    return {
        ...subject,
        ...countsOf(tallies.filter(({ kind }) => kind === 'department')),
        sendsMail: Boolean(ctx.mail),
        mailFailures: await countMailFailures(ctx, subject),
        apart: await countOf(thoseApart(ctx, viewer, subject)),
        departments: await breakDown(ctx, subject, 'department', tallies),
        sites: await breakDown(ctx, subject, 'site', tallies),
        groups: await breakDown(ctx, subject, 'group', tallies),
        hasRecord: await hasAny(linesOfSubject(ctx, viewer, subject)),
        keptFiles: await keptFilesOf(ctx, subject),
        tellings: await listTellings(ctx, viewer, subject),
        reminders: await recentReminders(ctx, subject),
        ...(await runHooks(ctx, 'report', { viewer, subject })),
    };
}

const personOf = colleagueOf('person');
export const BY_NAME = { 'employees.sortName': 'string', 'employees.id': 'string' };

export const READER_SORTS = {
    name: BY_NAME,
    number: { 'employees.employeeNumber': 'string' },
    department: { 'personDepartment.sortName': 'string null', ...BY_NAME },
    site: { 'sites.sortName': 'string null', ...BY_NAME },
};

const readerRows = (ctx, viewer, subject, filter) =>
    (filter.standing === 'apart'
        ? thoseApart(ctx, viewer, subject).where(inUnits(filter)).select(standingApart.as('standing'))
        : readersOf(ctx, subject, filter)
              .where(ownPeople(viewer, subject))
              .select(standingIn(subject).as('standing'))
    )
        .$call(withColleague('employees.id', 'person'))
        .leftJoin('sites', 'sites.id', 'employees.siteId')
        .select(['sites.name as siteName', toldDayOf(subject).as('toldDay')])
        .select(['employees.id as personId', 'employees.employeeNumber', 'employees.email'])
        .select(['seenAt', 'seenVersion', 'acknowledgedAt', 'acknowledgedVersion']);

/** Seeing happens by opening the app, so its time would say when someone was online: HR gets the day. */
const readerOf = ({ timeZone, ackVersion }, row) => ({
    ...row,
    seenDay: row.seenVersion >= ackVersion ? dayIn(timeZone, row.seenAt) : null,
});

/** A page of the audience, or of those apart from it, each with where they stand. */
export async function listReaders(ctx, viewer, subject, { q = '', limit, cursor, sort, ...filter }) {
    const readers = readerRows(ctx, viewer, subject, filter)
        .where((eb) => eb.and(wordsOf(q).map((word) => ctx.dialect.contains('employees.searchText', word))))
        .select([lastDayOnlineBefore(subject.today).as('onlineDay'), pushDevices, mailFailure]);
    const page = await paginateSorted(numberFirst(readers, q), { limit, cursor, sort }, READER_SORTS);
    return mapPage(page, (row) => ({
        ...readerOf(subject, row),
        ...personOf(ctx, viewer, row),
    }));
}

/** The whole audience by name and then those apart from it, some at a time. */
export async function* allReaders(ctx, viewer, subject) {
    for (const filter of [{}, { standing: 'apart' }])
        for await (const rows of pagesOf(readerRows(ctx, viewer, subject, filter), BY_NAME))
            yield rows.map((row) => readerOf(subject, row));
}
