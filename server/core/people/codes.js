import { conflict, invalid } from '../../platform/errors.js';
import { auditPerson } from './history.js';
import { codeOf, issueInvites, openInvites } from './invites.js';
import { lockRoster, readPerson, updatePerson } from './queries.js';
import { refuseToken } from './tokenLimits.js';
import { say } from './wording.js';

/** A person's new code, which is also mailed where mail is set up. */
export async function sendCode(tx, actor, id, { seenByAdmin } = {}) {
    const [code] = await issueInvites(tx, [id], { seenByAdmin, mail: actor });
    return code;
}

/** The open code of someone who has not joined, or null. */
export async function firstCodeOf(ctx, { id, status }) {
    if (status !== 'invited') return null;
    const invite = await openInvites(ctx).select('nonce').where('employeeId', '=', id).executeTakeFirst();
    return invite ? codeOf(ctx, invite.nonce) : null;
}

async function noteCode(tx, actor, person, how) {
    await updatePerson(tx, person.id, { codeGivenAt: tx.now() });
    await auditPerson(tx, actor, person, 'code', say.codeGiven, { how });
}

export const giveNewCode = (ctx, viewer, id, { byMailOnly }) =>
    ctx.transaction(async (tx) => {
        if (byMailOnly && !tx.mail) throw invalid(say.noMail());
        await lockRoster(tx, viewer);
        const person = await readPerson(tx, viewer, id);
        refuseToken(viewer, person);
        if (person.status === 'deactivated') throw conflict(say.reactivateFirst());
        if (byMailOnly && !person.email) throw invalid(say.noAddress());
        // An admin who changed the address may be the one who reads its mail.
        const seenByAdmin = !byMailOnly || Boolean(person.emailChangedAt);
        const code = await sendCode(tx, viewer, id, { seenByAdmin });
        await noteCode(tx, viewer, person, byMailOnly ? 'mail' : 'screen');
        return { ...person, inviteCode: byMailOnly ? null : code };
    });

/** For the operator: the `{ id, companyId }` of the admin with an address. */
export async function findAdmin(ctx, { email, companyId }) {
    const admins = await ctx.db
        .selectFrom('employees')
        .innerJoin('companies', 'companies.id', 'employees.companyId')
        .select(['employees.id', 'companyId', 'companies.name'])
        .where((eb) => eb.and({ email, role: 'admin', ...(companyId && { companyId }) }))
        .where('status', '!=', 'deactivated')
        .execute();
    if (admins.length === 0) throw invalid(say.noSuchAdmin({ email }));
    if (admins.length === 1) return admins[0];
    const choices = admins.map((admin) => `${admin.companyId} (${admin.name})`).join(', ');
    throw conflict(say.severalAdmins({ choices }));
}

/** For the operator: a new code for an admin. Resolves to `{ companyId, inviteCode }`. */
export const newCodeForAdmin = (ctx, which) =>
    ctx.transaction(async (tx) => {
        const { id, companyId } = await findAdmin(tx, which);
        const inviteCode = await sendCode(tx, { companyId }, id);
        await noteCode(tx, { companyId }, { id }, 'command');
        return { companyId, inviteCode };
    });

/** When, after an instant, an admin last gave a person a new code or one that an admin could see was used; or null. */
export async function newCodeSince(ctx, employeeId, instant) {
    const times = await ctx.db
        .selectFrom('employees')
        .select(['codeGivenAt', 'resetByAdminAt'])
        .where('id', '=', employeeId)
        .executeTakeFirstOrThrow();
    return (
        Object.values(times)
            .filter((time) => time && time >= instant)
            .sort()
            .at(-1) ?? null
    );
}
