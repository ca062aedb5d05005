import { sql } from 'kysely';
import { dayIn } from '../../../rules/days.js';
import { NO_UNIT, REASONS } from '../../../rules/reach.js';
import { inAudience, peopleIn } from '../audiences/index.js';
import { lastDayOnlineBefore, savePresence } from '../live/index.js';
import { companyOf } from '../people/index.js';
import { ownPeople } from './access.js';
import { FORMER_STATUSES } from '../permissions/index.js';

// Once HR asks again, only the newer versions count as seen or confirmed.
export const hasSeen = ({ ackVersion }) => sql`(coalesce(receipts."seenVersion", 0) >= ${ackVersion})`;

export const hasConfirmed = ({ ackVersion }) =>
    sql`(coalesce(receipts."acknowledgedVersion", 0) >= ${ackVersion})`;

/** An expression over `employees`: the day on which the person was told of it in person, or null. */
export const toldDayOf = ({ subjectId, ackVersion }) =>
    sql`(select day from "toldPeople" where "toldPeople"."subjectId" = ${subjectId}
        and "toldPeople"."employeeId" = employees.id and "toldPeople".version >= ${ackVersion})`;

/** Whether someone has done what was asked: confirmed a must-read, or seen anything else. */
export const hasDone = (subject) => (subject.requiresAck ? hasConfirmed : hasSeen)(subject);

/** Whoever wrote to an audience that they are in is not asked, and counts only if they confirm all the same. */
export const unaskedAuthorOf = (subject) => (subject.employeeId ? null : subject.authorId);

const withReceipts = (subject) => (people) =>
    people.leftJoin('receipts', (join) =>
        join
            .on('receipts.subjectId', '=', subject.subjectId)
            .onRef('receipts.employeeId', '=', 'employees.id'),
    );

/** A query over a subject's audience as it is now, each person with their receipt. */
export const audienceWithReceipts = (ctx, subject) =>
    peopleIn(ctx, subject.companyId, subject.audience)
        .$call(withReceipts(subject))
        .$if(Boolean(unaskedAuthorOf(subject)), (people) =>
            people.where((eb) => eb('employees.id', '!=', subject.authorId).or(hasConfirmed(subject))),
        );

/** A `where` argument over `employees`. Someone with no department or site is outside a list of them. */
export const outside = (audience) => (eb) => eb.not(eb.fn.coalesce(inAudience(audience)(eb), eb.lit(false)));

/** A query over those of the viewer's people who confirmed some version, and have since left or moved out. */
export const thoseApart = (ctx, viewer, subject) =>
    ctx.db
        .selectFrom('employees')
        .$call(withReceipts(subject))
        .where('receipts.acknowledgedVersion', 'is not', null)
        .where((eb) => eb.or([eb('employees.status', 'in', FORMER_STATUSES), outside(subject.audience)(eb)]))
        .where(ownPeople(viewer, subject));

export const standingApart = sql`case when employees.status in ('left', 'deactivated') then 'left' else 'moved' end`;

/** A subject with the company's `timeZone`, `today`, and the `askedDay`: what standings are judged by. */
export async function asOfToday(ctx, subject) {
    const { timeZone } = await companyOf(ctx, subject);
    return {
        ...subject,
        timeZone,
        today: dayIn(timeZone, ctx.now()),
        askedDay: dayIn(timeZone, subject.askedAt),
    };
}

/** The same with all presence saved, for use outside a transaction. */
export const forReport = (ctx, subject) => savePresence(ctx).then(() => asOfToday(ctx, subject));

/** Where each person of `audienceWithReceipts` stands. Until the day of asking has ended, no one is called offline. */
export const standingIn = (subject) => sql`case
    when ${hasConfirmed(subject)} then 'confirmed'
    when not ${hasDone(subject)} and ${toldDayOf(subject)} is not null then 'told'
    when ${hasSeen(subject)} then ${sql.lit(subject.requiresAck ? 'not_confirmed' : 'seen')}
    when employees.status = 'invited' then 'never_signed_in'
    when ${subject.askedDay >= subject.today ? sql`true` : sql`${lastDayOnlineBefore(subject.today)} >= ${subject.askedDay}`}
        then 'not_seen'
    else 'not_online' end`;

/** Whether a reminder gets to a person: in the app, or by e-mail if they have never signed in. */
export const isReachable = (ctx) =>
    ctx.mail
        ? sql`(employees.status = 'active' or employees.email is not null)`
        : sql`(employees.status = 'active')`;

const STANDING_GROUPS = { missing: REASONS, done: ['seen', 'confirmed'] };

const placedIn = (column, id) => (eb) => (id === NO_UNIT ? eb(column, 'is', null) : eb(column, '=', id));

const inGroup = (id) => (eb) => {
    const groups = eb
        .selectFrom('groupMembers')
        .select('groupId')
        .whereRef('groupMembers.employeeId', '=', 'employees.id');
    return id === NO_UNIT ? eb.not(eb.exists(groups)) : eb.exists(groups.where('groupId', '=', id));
};

/** A `where` argument over `employees`: they are in the department, site and group that are given. */
export const inUnits =
    ({ departmentId, siteId, groupId }) =>
    (eb) =>
        eb.and(
            [
                departmentId && placedIn('employees.departmentId', departmentId),
                siteId && placedIn('employees.siteId', siteId),
                groupId && inGroup(groupId),
            ].flatMap((test) => (test ? test(eb) : [])),
        );

/** The part of the audience with a `standing` (or `missing`, or `done`) in some units, or among `employeeIds`. */
export const readersOf = (ctx, subject, { standing, employeeIds, ...units } = {}) =>
    audienceWithReceipts(ctx, subject)
        .$if(Boolean(standing), (people) =>
            people.where(standingIn(subject), 'in', STANDING_GROUPS[standing] ?? [standing]),
        )
        .$if(Boolean(employeeIds), (people) => people.where('employees.id', 'in', employeeIds))
        .where(inUnits(units));

/** The part of the audience that has yet to confirm. */
export const thoseWhoOwe = (ctx, subject) =>
    audienceWithReceipts(ctx, subject).where((eb) => eb.not(hasConfirmed(subject)));

export const idsOf = async (people) => (await people.select('employees.id').execute()).map(({ id }) => id);
