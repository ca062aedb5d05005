import { foldText, wordsOf } from '../../../rules/text.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { hasAny } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { retryLetters } from '../delivery/index.js';
import { checkLanguage } from '../languages/index.js';
import { endSessionsOf } from '../sessions/index.js';
import { firstCodeOf, sendCode } from './codes.js';
import { peopleMoved, tellOfPerson, tellOfRoster } from './events.js';
import { auditChanges, auditInvites, auditPerson } from './history.js';
import { endInvite } from './invites.js';
import { checkPlace, joinGroups, setGroups } from './moves.js';
import { lockRoster, personById, readPerson } from './queries.js';
import { say } from './wording.js';

const searchColumns = ({ fullName, employeeNumber, email }) => ({
    sortName: foldText(fullName),
    searchText: wordsOf(`${fullName} ${employeeNumber} ${email}`).join(' '),
});

const othersIn = (tx, { companyId, id }) =>
    tx.db.selectFrom('employees').where('companyId', '=', companyId).where('id', '!=', id);

const updatePerson = (tx, id, columns) =>
    tx.db.updateTable('employees').set(columns).where('id', '=', id).execute();

async function checkPerson(tx, person) {
    await checkPlace(tx, person, person);
    for (const [column, isTaken] of Object.entries({
        employeeNumber: say.numberTaken,
        email: say.emailTaken,
    })) {
        const value = person[column];
        if (await hasAny(othersIn(tx, person).where(column, '=', value))) throw conflict(isTaken({ value }));
    }
}

async function keepAnAdmin(tx, person) {
    if (person.role !== 'admin') return;
    if (await hasAny(othersIn(tx, person).where('role', '=', 'admin').where('status', '=', 'active'))) return;
    throw conflict(say.lastAdmin(), 'last_admin');
}

const withCode = async (tx, person) => ({ ...person, inviteCode: await firstCodeOf(tx, person) });

export const newPersonRow = (tx, { companyId }, fields) => ({
    ...fields,
    ...searchColumns(fields),
    companyId,
    status: 'invited',
    createdAt: tx.now(),
});

/** Invites a person to the actor's company. Returns them with their `inviteCode`. */
export const addPerson = (ctx, actor, { id, groupIds, ...fields }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, actor);
        const owner = { companyId: actor.companyId };
        const personId = await createOnce(tx, { table: 'employees', id, owner }, async (newId) => {
            const person = newPersonRow(tx, actor, { ...fields, id: newId });
            checkLanguage(tx, fields.language);
            await checkPerson(tx, { ...person, groupIds });
            await tx.db.insertInto('employees').values(person).execute();
            await joinGroups(tx, [{ id: newId, groupIds }]);
            await sendCode(tx, actor, newId);
            await auditInvites(tx, actor, [person]);
            await peopleMoved(tx, actor, [newId]);
            tellOfRoster(tx, actor);
        });
        return withCode(tx, await readPerson(tx, actor, personId));
    });

/** A code that was mailed to the old address ends, and one who has not joined is invited at the new one. */
async function changeAddress(tx, viewer, { id, status }) {
    const wasMailed = await endInvite(tx, id, { ifMailed: true });
    await retryLetters(tx, (eb) => eb('employeeId', '=', id));
    if (wasMailed && status === 'invited') await sendCode(tx, viewer, id);
    if (status === 'invited') return;
    await updatePerson(tx, id, { emailChangedAt: tx.now() });
}

/** Writes changes that are known to clash with no one, under the roster's lock. */
export async function savePerson(tx, viewer, before, { groupIds, ...changes }) {
    // Rights that a role has made idle must not wake when it is taken away.
    if (changes.role && changes.role !== before.role) changes.grants = null;
    const after = { ...before, ...changes };
    if (after.role !== before.role) await keepAnAdmin(tx, before);
    await auditChanges(tx, viewer, [[before, after]]);
    if (after.email !== before.email) await changeAddress(tx, viewer, before);
    await updatePerson(tx, before.id, { ...changes, ...searchColumns(after) });
    if (groupIds) await setGroups(tx, before.id, groupIds);
}

/** Runs `work(tx, person)` under the roster's lock, and returns the person as they then are. */
export const amendPerson = (ctx, viewer, id, work) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const before = await personById(tx, viewer, id);
        await work(tx, before);
        await peopleMoved(tx, viewer, [id]);
        return tellOfPerson(tx, viewer, id, { ...before, former: before.status === 'deactivated' });
    });

export const changePerson = (ctx, viewer, id, changes) =>
    amendPerson(ctx, viewer, id, async (tx, person) => {
        checkLanguage(tx, changes.language);
        await checkPerson(tx, { ...person, ...changes });
        await savePerson(tx, viewer, person, changes);
    });

export const deactivatePerson = (ctx, viewer, id) =>
    amendPerson(ctx, viewer, id, async (tx, person) => {
        if (person.status === 'deactivated') return;
        await keepAnAdmin(tx, person);
        await updatePerson(tx, id, { status: 'deactivated' });
        await endSessionsOf(tx, id);
        await auditPerson(tx, viewer, person, 'deactivated', say.deactivated);
    });

/** Their password works again. Their old sign-ins and codes do not. */
export async function reactivatePerson(ctx, viewer, id) {
    const person = await amendPerson(ctx, viewer, id, async (tx, { status, passwordHash }) => {
        if (status !== 'deactivated') return;
        await (passwordHash ? endInvite(tx, id) : sendCode(tx, viewer, id));
        await updatePerson(tx, id, { status: passwordHash ? 'active' : 'invited' });
        await auditPerson(tx, viewer, { id }, 'reactivated', say.reactivated);
    });
    return withCode(ctx, person);
}
