import { randomUUID } from 'node:crypto';
import { foldText } from '../../../rules/text.js';
import {
    addUnit,
    auditInvites,
    issueInvites,
    lockRoster,
    newPersonRow,
    peopleMoved,
    savePerson,
} from '../../core/people/index.js';
import { say } from './wording.js';

/** The company's departments, by folded name. */
export async function departmentIds(ctx, { companyId }) {
    const all = await ctx.db
        .selectFrom('departments')
        .selectAll()
        .where('companyId', '=', companyId)
        .execute();
    return new Map(all.map(({ sortName, id }) => [sortName, id]));
}

/** Returns a function that turns the `departmentName` among some fields into an id, adding the department if new. */
async function departmentResolver(tx, viewer) {
    const ids = await departmentIds(tx, viewer);
    return async ({ departmentName: name, ...fields }) => {
        if (!name) return fields;
        const key = foldText(name);
        if (!ids.has(key)) ids.set(key, (await addUnit(tx, viewer, 'department', { name })).id);
        return { ...fields, departmentId: ids.get(key) };
    };
}

/** Writes some steps of a plan in one transaction. Returns them as they turned out. */
const inTurn = (write) => (ctx, viewer, steps, options) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        return write(tx, viewer, steps, { ...options, resolve: await departmentResolver(tx, viewer) });
    });

export const saveNewPeople = inTurn(async (tx, viewer, steps, { resolve, mailInvites }) => {
    const people = [];
    for (const { entry } of steps) {
        const fields = { id: randomUUID(), role: 'employee', departmentId: null, ...(await resolve(entry)) };
        people.push(newPersonRow(tx, viewer, fields));
    }
    const added = await tx.db
        .insertInto('employees')
        .values(people)
        .onConflict((clash) => clash.doNothing())
        .returning(['id', 'role'])
        .execute();
    await auditInvites(tx, viewer, added);
    const mail = mailInvites && { ...viewer, priority: 'bulk' };
    const ids = added.map(({ id }) => id);
    await peopleMoved(tx, viewer, ids);
    const codes = new Map((await issueInvites(tx, ids, { mail })).map((code, at) => [ids[at], code]));
    return steps.map((step, at) => {
        const { id } = people[at];
        return codes.has(id)
            ? { ...step, id, inviteCode: codes.get(id) }
            : { row: step.row, problem: say.overtaken() };
    });
});

export const saveChanges = inTurn(async (tx, viewer, steps, { resolve }) => {
    const ids = steps.map(({ person }) => person.id);
    const current = await tx.db.selectFrom('employees').selectAll().where('id', 'in', ids).execute();
    const byId = new Map(current.map((person) => [person.id, person]));
    for (const { person, changes } of steps)
        await savePerson(tx, viewer, byId.get(person.id), await resolve(changes));
    await peopleMoved(tx, viewer, ids);
    return steps;
});
