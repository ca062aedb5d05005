import { sql } from 'kysely';
import * as z from 'zod';
import { paginate } from '../../platform/database/paging.js';
import { countOf } from '../../platform/database/rows.js';
import { emit } from '../../platform/events.js';
import { MAIL_FAILURES } from '../../platform/mail.js';
import { ANY_SCOPE, CURRENT_STATUSES } from '../permissions/index.js';

export const mailFailureSchema = z.enum(MAIL_FAILURES).nullable();

// A letter that waits behind a failing server shares its failure. Being throttled only makes it late.
const failureOfLetter = sql`coalesce(nullif(letters.failure, 'throttled'), (
    select nullif(failure, 'throttled') from "mailServer" where letters."dueAt" is not null))`;

const ofFailedLetter = (eb, column) =>
    eb
        .selectFrom('letters')
        .select(column.as('value'))
        .whereRef('letters.employeeId', '=', 'employees.id')
        .where('letters.sentAt', 'is', null)
        .where(failureOfLetter, 'is not', null)
        .orderBy('letters.round', 'desc')
        .limit(sql.lit(1));

/** A selection over `employees`: why an e-mail to the person has not gone, as one of MAIL_FAILURES, or null. */
export const mailFailure = (eb) => ofFailedLetter(eb, failureOfLetter).as('mailFailure');

/** A `where` argument over `employees`: they have a `mailFailure`. */
export const mailIsFailing = (eb) => eb(ofFailedLetter(eb, failureOfLetter), 'is not', null);

const unreached = (ctx, { companyId }) =>
    ctx.db
        .selectFrom('employees')
        .where('companyId', '=', companyId)
        .where('status', 'in', CURRENT_STATUSES)
        .where(mailIsFailing);

export const countUnreached = (ctx, viewer) => (ctx.mail ? countOf(unreached(ctx, viewer)) : 0);

export function listUnreached(ctx, viewer, page) {
    const people = unreached(ctx, viewer)
        .select(['id', 'fullName', 'email', mailFailure])
        .select((eb) => ofFailedLetter(eb, sql.ref('letters.reply')).as('reply'));
    return paginate(people, page, { by: { sortName: 'string', id: 'string' }, direction: 'asc' });
}

export async function readMailState(ctx, viewer) {
    const server = await ctx.db.selectFrom('mailServer').select('failure').executeTakeFirstOrThrow();
    const waiting = await countOf(
        ctx.db.selectFrom('letters').where('companyId', '=', viewer.companyId).where('dueAt', 'is not', null),
    );
    return {
        sendsMail: Boolean(ctx.mail),
        waiting,
        unreached: await countUnreached(ctx, viewer),
        serverFailure: waiting > 0 ? server.failure : null,
    };
}

/** Has the screens that show the failures of these letters read them again. */
export function tellOfFailures(tx, letters) {
    for (const companyId of new Set(letters.map((letter) => letter.companyId))) {
        const to = { permission: 'people', over: ANY_SCOPE };
        emit(tx, { companyId, to, type: 'mail.changed', schema: z.object({}), data: {} });
    }
}
