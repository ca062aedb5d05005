import { dayIn, shiftDay } from '../../../rules/days.js';
import { inSteps } from '../../platform/database/steps.js';
import { endSessionsOf } from '../sessions/index.js';
import { peopleMoved, tellOfMany } from './events.js';
import { auditPerson } from './history.js';
import { companyOf, lockRoster, updatePerson } from './queries.js';
import { say } from './wording.js';
import { CURRENT_STATUSES } from '../permissions/index.js';

/*
 * Once their `leavingDay` has ended in the company's time zone, a person has `left`: they lose their role and rights,
 * are in no audience, and can only fetch their own files. Once their `filesUntilDay` has ended they are deactivated.
 */

/** The status that a person's days and password give them today. */
export async function statusDue(ctx, { companyId, passwordHash, leavingDay, filesUntilDay }) {
    const today = leavingDay && dayIn((await companyOf(ctx, { companyId })).timeZone, ctx.now());
    if (!leavingDay || today <= leavingDay) return passwordHash ? 'active' : 'invited';
    return filesUntilDay && today > filesUntilDay ? 'deactivated' : 'left';
}

export async function deactivate(tx, actor, person) {
    const today = dayIn((await companyOf(tx, person)).timeZone, tx.now());
    const leftOn = person.leavingDay && person.leavingDay < today ? person.leavingDay : today;
    await updatePerson(tx, person.id, { status: 'deactivated', leftOn });
    await endSessionsOf(tx, person.id);
    await auditPerson(tx, actor, person, 'deactivated', say.deactivated);
}

/** Gives a person the status that is due, under the roster's lock. Resolves to whether it differs. */
export async function followLeavingDays(tx, actor, person) {
    if (person.status === 'deactivated') return false;
    const status = await statusDue(tx, person);
    if (status === person.status) return false;
    if (CURRENT_STATUSES.includes(status)) {
        await updatePerson(tx, person.id, { status });
        return true;
    }
    if (person.status !== 'left') {
        await updatePerson(tx, person.id, { status: 'left', role: 'employee', grants: null });
        await auditPerson(tx, actor, person, 'left', say.left);
    }
    if (status === 'deactivated') await deactivate(tx, actor, person);
    return true;
}

const thoseDue = (ctx, today) =>
    ctx.db
        .selectFrom('employees')
        .where('leavingDay', 'is not', null)
        .where((eb) =>
            eb.or([
                eb('status', 'in', CURRENT_STATUSES).and('leavingDay', '<', today),
                eb('status', '=', 'left').and('filesUntilDay', '<', today),
            ]),
        );

const seeOff = (ctx, server, ids) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, server);
        for (const person of await tx.db.selectFrom('employees').selectAll().where('id', 'in', ids).execute())
            await followLeavingDays(tx, server, person);
        await peopleMoved(tx, server, ids);
        tellOfMany(tx, server, { employeeIds: ids });
    });

/** The job. */
export async function seeLeaversOff(ctx) {
    const latestToday = shiftDay(ctx.now().slice(0, 10), 1);
    for (const server of await thoseDue(ctx, latestToday).select('companyId').distinct().execute()) {
        const today = dayIn((await companyOf(ctx, server)).timeZone, ctx.now());
        const due = await thoseDue(ctx, today)
            .select('id')
            .where('companyId', '=', server.companyId)
            .execute();
        for await (const ids of inSteps(
            due.map(({ id }) => id),
            50,
        ))
            await seeOff(ctx, server, ids);
    }
}
