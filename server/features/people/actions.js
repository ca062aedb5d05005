import { foldText, wordsOf } from '../../../rules/text.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { hasAny } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { accessChanged } from '../../platform/events.js';
import { audit } from '../audit/index.js';
import { endSessionsOf } from '../sessions/index.js';
import { checkDepartments } from './audiences.js';
import { issueInvite, shownInviteCode } from './invites.js';
import { personById, readPerson } from './queries.js';

/** Changes to a company's people and departments run one at a time. */
export const lockRoster = (tx, { companyId }) => tx.lock(`roster:${companyId}`);

const searchColumns = ({ fullName, employeeNumber, email }) => ({
    sortName: foldText(fullName),
    searchText: wordsOf(`${fullName} ${employeeNumber} ${email}`).join(' '),
});

const othersIn = (tx, { companyId, id }) =>
    tx.db.selectFrom('employees').where('companyId', '=', companyId).where('id', '!=', id);

async function checkPerson(tx, person) {
    await checkDepartments(tx, person, person.departmentId && [person.departmentId]);
    for (const [column, label] of [
        ['employeeNumber', 'employee number'],
        ['email', 'e-mail address'],
    ]) {
        if (await hasAny(othersIn(tx, person).where(column, '=', person[column]))) {
            throw conflict(`Someone already has the ${label} ${person[column]}.`);
        }
    }
}

async function keepAnAdmin(tx, person) {
    if (person.role !== 'admin') return;
    if (await hasAny(othersIn(tx, person).where('role', '=', 'admin').where('status', '=', 'active'))) return;
    throw conflict('This is the last admin. Make someone else an admin first.', 'last_admin');
}

/** Adds an invited person to a company. Returns their id. */
export async function addPerson(tx, actor, { id, ...fields }) {
    await lockRoster(tx, actor);
    const { companyId } = actor;
    return createOnce(tx, { table: 'employees', id, owner: { companyId } }, async (newId) => {
        const person = { ...fields, id: newId, companyId, status: 'invited', createdAt: tx.now() };
        await checkPerson(tx, person);
        await tx.db
            .insertInto('employees')
            .values({ ...person, ...searchColumns(person) })
            .execute();
        await issueInvite(tx, newId);
        if (person.role !== 'employee') {
            await audit(tx, actor, {
                action: 'person.role',
                subjectId: newId,
                summary: `Invited ${person.fullName} as ${person.role}`,
            });
        }
    });
}

export const invitePerson = (ctx, viewer, fields) =>
    ctx.transaction(async (tx) => {
        const person = await readPerson(tx, viewer, await addPerson(tx, viewer, fields));
        return {
            ...person,
            inviteCode: person.status === 'invited' ? await shownInviteCode(tx, person.id) : null,
        };
    });

export const changePerson = (ctx, viewer, id, changes) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const before = await personById(tx, viewer, id);
        const after = { ...before, ...changes };
        await checkPerson(tx, after);
        if (after.role !== before.role) {
            await keepAnAdmin(tx, before);
            const summary = `Changed the role of ${after.fullName} from ${before.role} to ${after.role}`;
            await audit(tx, viewer, { action: 'person.role', subjectId: id, summary });
        }
        await tx.db
            .updateTable('employees')
            .set({ ...changes, ...searchColumns(after) })
            .where('id', '=', id)
            .execute();
        accessChanged(tx, [id]);
        return readPerson(tx, viewer, id);
    });

export const deactivatePerson = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const person = await personById(tx, viewer, id);
        if (person.status !== 'deactivated') {
            await keepAnAdmin(tx, person);
            await tx.db
                .updateTable('employees')
                .set({ status: 'deactivated' })
                .where('id', '=', id)
                .execute();
            await endSessionsOf(tx, id);
            await audit(tx, viewer, {
                action: 'person.deactivated',
                subjectId: id,
                summary: `Deactivated ${person.fullName}`,
            });
        }
        return readPerson(tx, viewer, id);
    });
