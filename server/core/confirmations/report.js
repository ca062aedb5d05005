import { REASONS } from '../../../rules/reach.js';
import { wordsOf } from '../../../rules/text.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { countAll } from '../../platform/database/rows.js';
import { pagesOf } from '../../platform/database/steps.js';
import { savePresence } from '../live/index.js';
import { pushDevices } from '../notices/index.js';
import { colleagueOf, withColleague, unitNames } from '../people/index.js';
import { audienceWithReceipts, lastOnline, readersOf, standingIn } from './standings.js';
import { recentReminders } from './reminders.js';

const sumOf = (tallies, standings) =>
    tallies.reduce(
        (sum, { standing, count }) => sum + (!standings || standings.includes(standing) ? count : 0),
        0,
    );

const countsOf = (tallies) => ({
    audience: sumOf(tallies),
    seen: sumOf(tallies, ['not_confirmed', 'seen', 'confirmed']),
    acknowledged: sumOf(tallies, ['confirmed']),
    missing: Object.fromEntries(REASONS.map((reason) => [reason, sumOf(tallies, [reason])])),
});

async function byDepartment(ctx, { companyId }, tallies) {
    const departments = await unitNames(ctx, { companyId }, 'department');
    const groups = new Map(
        [...departments, { id: null, name: null }].map((one) => [one.id, { ...one, own: [] }]),
    );
    tallies.forEach((tally) => groups.get(tally.departmentId)?.own.push(tally));
    return [...groups.values()]
        .filter(({ own }) => own.length > 0)
        .map(({ own, ...department }) => ({ ...department, ...countsOf(own) }));
}

export async function readReach(ctx, subject) {
    await savePresence(ctx);
    const tallies = await audienceWithReceipts(ctx, subject)
        .select(['employees.departmentId', standingIn(subject).as('standing'), countAll])
        .groupBy(['employees.departmentId', 'standing'])
        .execute();
    return {
        ...subject,
        ...countsOf(tallies),
        sendsMail: Boolean(ctx.mail),
        departments: await byDepartment(ctx, subject, tallies),
        reminders: await recentReminders(ctx, subject),
    };
}

const personOf = colleagueOf('person');
const BY_NAME = { 'employees.sortName': 'string', 'employees.id': 'string' };

const readerRows = (ctx, subject, filter) =>
    readersOf(ctx, subject, filter)
        .$call(withColleague('employees.id', 'person'))
        .select(['employees.id as personId', 'employees.employeeNumber', 'employees.email'])
        .select(['seenAt', 'acknowledgedAt', 'acknowledgedVersion', standingIn(subject).as('standing')]);

/** A page of the audience by name, each with where they stand. */
export async function listReaders(ctx, viewer, subject, { standing, departmentId, q = '', ...page }) {
    await savePresence(ctx);
    const readers = readerRows(ctx, subject, { standing, departmentId })
        .where((eb) => eb.and(wordsOf(q).map((word) => ctx.dialect.contains('employees.searchText', word))))
        .select([lastOnline.as('onlineAt'), pushDevices]);
    return mapPage(await paginate(readers, page, { by: BY_NAME, direction: 'asc' }), (row) => ({
        ...row,
        ...personOf(ctx, viewer, row),
    }));
}

/** The whole audience by name, some at a time. */
export async function* allReaders(ctx, subject) {
    await savePresence(ctx);
    yield* pagesOf(readerRows(ctx, subject), BY_NAME);
}
