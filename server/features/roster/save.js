import { randomUUID } from 'node:crypto';
import {
    auditInvites,
    deactivate,
    issueInvites,
    joinGroups,
    keepAnAdmin,
    lockRoster,
    newPersonRow,
    peopleMoved,
    savePerson,
} from '../../core/people/index.js';
import { unitResolver } from './units.js';
import { say } from './wording.js';
import { CURRENT_STATUSES } from '../../core/permissions/index.js';

/** Writes some steps of a plan in one transaction. Returns them as they turned out. */
const inTurn = (write) => (ctx, viewer, steps, options) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        return write(tx, viewer, steps, { ...options, resolve: unitResolver(tx, viewer) });
    });

const rowsOf = (tx, ids) => tx.db.selectFrom('employees').selectAll().where('id', 'in', ids).execute();

const UNFILLED = {
    email: null,
    phone: null,
    siteId: null,
    departmentId: null,
    language: null,
    leavingDay: null,
    role: 'employee',
};

export const saveNewPeople = inTurn(async (tx, viewer, steps, { resolve, mailInvites }) => {
    const people = [];
    for (const { entry } of steps) people.push({ id: randomUUID(), ...UNFILLED, ...(await resolve(entry)) });
    const added = await tx.db
        .insertInto('employees')
        .values(people.map(({ groupIds, ...fields }) => newPersonRow(tx, viewer, fields)))
        .onConflict((clash) => clash.doNothing())
        .returning(['id', 'role', 'email'])
        .execute();
    await auditInvites(tx, viewer, added);
    const mail = mailInvites && { ...viewer, priority: 'bulk' };
    const codes = new Map();
    for (const hasAddress of [true, false]) {
        const ids = added.filter(({ email }) => Boolean(email) === hasAddress).map(({ id }) => id);
        const issued = await issueInvites(tx, ids, { mail: hasAddress && mail });
        ids.forEach((id, at) => codes.set(id, issued[at]));
    }
    await joinGroups(
        tx,
        people.filter(({ id }) => codes.has(id)),
    );
    await peopleMoved(tx, viewer, [...codes.keys()]);
    return steps.map((step, at) => {
        const { id } = people[at];
        return codes.has(id)
            ? { ...step, id, inviteCode: codes.get(id) }
            : { record: step.record, problem: say.overtaken() };
    });
});

export const saveChanges = inTurn(async (tx, viewer, steps, { resolve }) => {
    const ids = steps.map(({ person }) => person.id);
    const byId = new Map((await rowsOf(tx, ids)).map((person) => [person.id, person]));
    for (const { person, changes } of steps)
        await savePerson(tx, viewer, byId.get(person.id), await resolve(changes));
    await peopleMoved(tx, viewer, ids);
    return steps;
});

export const saveLeavers = inTurn(async (tx, viewer, ids) => {
    const current = (await rowsOf(tx, ids)).filter(({ status }) => CURRENT_STATUSES.includes(status));
    for (const person of current) {
        await keepAnAdmin(tx, person);
        await deactivate(tx, viewer, person);
    }
    await peopleMoved(tx, viewer, ids);
    return current;
});
