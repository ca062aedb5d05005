import { sql } from 'kysely';
import { NO_DEPARTMENT, REASONS } from '../../../rules/reach.js';
import { peopleAmong } from '../people/index.js';
import { addresseesOf } from './access.js';

/** A query over a subject's audience as it is now, each person with their receipt. */
export const audienceWithReceipts = (ctx, subject) =>
    peopleAmong(ctx, subject.companyId, addresseesOf(subject)).leftJoin('receipts', (join) =>
        join
            .on('receipts.subjectId', '=', subject.subjectId)
            .onRef('receipts.employeeId', '=', 'employees.id'),
    );

// Once HR asks again, only the newer versions count as seen or confirmed.
export const hasSeen = ({ ackVersion }) => sql`(coalesce(receipts."seenVersion", 0) >= ${ackVersion})`;

export const hasConfirmed = ({ ackVersion }) =>
    sql`(coalesce(receipts."acknowledgedVersion", 0) >= ${ackVersion})`;

export const lastOnline = sql`(select "onlineAt" from presence where presence."employeeId" = employees.id)`;

/** Where each person of `audienceWithReceipts` stands: one of STANDINGS. */
export const standingIn = (subject) => sql`case
    when ${hasConfirmed(subject)} then 'confirmed'
    when ${hasSeen(subject)} then ${sql.lit(subject.requiresAck ? 'not_confirmed' : 'seen')}
    when employees.status = 'invited' then 'never_signed_in'
    when ${lastOnline} >= ${subject.askedAt} then 'not_seen'
    else 'not_online' end`;

const STANDING_GROUPS = { missing: REASONS, done: ['seen', 'confirmed'] };

/** The part of the audience with a `standing` (or `missing`, or `done`) in a department. */
export const readersOf = (ctx, subject, { standing, departmentId } = {}) =>
    audienceWithReceipts(ctx, subject)
        .$if(Boolean(standing), (people) =>
            people.where(standingIn(subject), 'in', STANDING_GROUPS[standing] ?? [standing]),
        )
        .$if(departmentId === NO_DEPARTMENT, (people) => people.where('employees.departmentId', 'is', null))
        .$if(Boolean(departmentId) && departmentId !== NO_DEPARTMENT, (people) =>
            people.where('employees.departmentId', '=', departmentId),
        );
