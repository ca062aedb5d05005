import { foldText, wordsOf } from '../../../rules/text.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { hasAny } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { retryLetters } from '../delivery/index.js';
import { checkLanguage } from '../languages/index.js';
import { firstCodeOf, sendCode } from './codes.js';
import { peopleMoved, tellOfPerson, tellOfRoster } from './events.js';
import { auditChanges, auditInvites, auditPerson } from './history.js';
import { endInvite } from './invites.js';
import { deactivate, followLeavingDays, statusDue } from './leaving.js';
import { checkPlace, joinGroups, setGroups } from './moves.js';
import { lockRoster, personById, readPerson, updatePerson } from './queries.js';
import { checkMayChange, isBeyondToken, refuseToken } from './tokenLimits.js';
import { employeeView } from './views.js';
import { say } from './wording.js';

/** The form in which employee numbers are compared, so that 123 is 000123 and e7 is E7. */
export const numberKeyOf = (number) => number.toLowerCase().replace(/^0+(?=.)/, '');

const searchColumns = ({ fullName, employeeNumber, email }) => ({
    sortName: foldText(fullName),
    numberKey: numberKeyOf(employeeNumber),
    searchText: wordsOf(`${fullName} ${employeeNumber} ${email ?? ''}`).join(' '),
});

const othersIn = (tx, { companyId, id }) =>
    tx.db.selectFrom('employees').where('companyId', '=', companyId).where('id', '!=', id);

async function checkPerson(tx, person, before) {
    const { employeeNumber, email } = person;
    await checkPlace(tx, person, person);
    // A company may have had both 123 and 000123 from the start, and each keeps theirs.
    if (employeeNumber !== before?.employeeNumber) {
        const twins = othersIn(tx, person).where('numberKey', '=', numberKeyOf(employeeNumber));
        const twin = await twins.select('employeeNumber as value').executeTakeFirst();
        if (twin) throw conflict(say.numberTaken(twin));
    }
    if (email && (await hasAny(othersIn(tx, person).where('email', '=', email))))
        throw conflict(say.emailTaken({ value: email }));
}

function checkDays({ leavingDay, filesUntilDay }) {
    if (filesUntilDay && !(leavingDay && leavingDay <= filesUntilDay)) throw invalid(say.filesAfterLeaving());
}

export async function keepAnAdmin(tx, person) {
    if (person.role !== 'admin') return;
    const staying = othersIn(tx, person).where('status', '=', 'active').where('leavingDay', 'is', null);
    if (await hasAny(staying.where('role', '=', 'admin'))) return;
    throw conflict(say.lastAdmin(), 'last_admin');
}

const withCode = async (tx, actor, person) => ({
    ...person,
    inviteCode: isBeyondToken(actor, person) ? null : await firstCodeOf(tx, person),
});

export function newPersonRow(tx, actor, fields) {
    refuseToken(actor, fields);
    return {
        ...fields,
        ...searchColumns(fields),
        companyId: actor.companyId,
        status: 'invited',
        createdAt: tx.now(),
    };
}

/** Invites a person to the actor's company. Returns them with their `inviteCode`. */
export const addPerson = (ctx, actor, { id, groupIds, ...fields }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, actor);
        const owner = { companyId: actor.companyId };
        const personId = await createOnce(tx, { table: 'employees', id, owner }, async (newId) => {
            const person = newPersonRow(tx, actor, { ...fields, id: newId });
            checkLanguage(tx, fields.language);
            await checkPerson(tx, { ...person, groupIds });
            checkDays(person);
            await tx.db.insertInto('employees').values(person).execute();
            await joinGroups(tx, [{ id: newId, groupIds }]);
            await sendCode(tx, actor, newId);
            await auditInvites(tx, actor, [person]);
            await followLeavingDays(tx, actor, person);
            await peopleMoved(tx, actor, [newId]);
            tellOfRoster(tx, actor);
        });
        return withCode(tx, actor, await readPerson(tx, actor, personId));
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
    if (changes.leavingDay === null) changes.filesUntilDay ??= null;
    const after = { ...before, ...changes };
    checkMayChange(viewer, before, after);
    checkDays(after);
    if (after.role !== before.role || (after.leavingDay && !before.leavingDay)) await keepAnAdmin(tx, before);
    if (after.role !== before.role && (await statusDue(tx, after)) === 'left' && after.role !== 'employee')
        throw conflict(say.noRightsForLeavers());
    await auditChanges(tx, viewer, [[before, after]]);
    if (after.email !== before.email) await changeAddress(tx, viewer, before);
    await updatePerson(tx, before.id, { ...changes, ...searchColumns(after) });
    if (groupIds) await setGroups(tx, before.id, groupIds);
    if (before.leavingDay || after.leavingDay) await followLeavingDays(tx, viewer, after);
}

/** Runs `work(tx, person)` under the roster's lock, and returns the person as they then are. */
export const amendPerson = (ctx, viewer, id, work) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const before = await personById(tx, viewer, id);
        await work(tx, before);
        await peopleMoved(tx, viewer, [id]);
        return tellOfPerson(tx, viewer, id, employeeView(tx, null, before));
    });

export const changePerson = (ctx, viewer, id, changes) =>
    amendPerson(ctx, viewer, id, async (tx, person) => {
        checkLanguage(tx, changes.language);
        await checkPerson(tx, { ...person, ...changes }, person);
        await savePerson(tx, viewer, person, changes);
    });

export const deactivatePerson = (ctx, viewer, id) =>
    amendPerson(ctx, viewer, id, async (tx, person) => {
        if (person.status === 'deactivated') return;
        await keepAnAdmin(tx, person);
        await deactivate(tx, viewer, person);
    });

/** Their password works again. Their old sign-ins and codes do not, and leaving days that have run out go. */
export async function reactivatePerson(ctx, viewer, id) {
    const person = await amendPerson(ctx, viewer, id, async (tx, before) => {
        if (before.status !== 'deactivated') return;
        refuseToken(viewer, before);
        await (before.passwordHash ? endInvite(tx, id) : sendCode(tx, viewer, id));
        const changes = {
            status: before.passwordHash ? 'active' : 'invited',
            ...((await statusDue(tx, before)) === 'deactivated' && { leavingDay: null, filesUntilDay: null }),
        };
        await updatePerson(tx, id, changes);
        await auditPerson(tx, viewer, before, 'reactivated', say.reactivated);
        await followLeavingDays(tx, viewer, { ...before, ...changes });
    });
    return withCode(ctx, viewer, person);
}
