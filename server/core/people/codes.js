import { conflict, invalid } from '../../platform/errors.js';
import { auditPerson } from './history.js';
import { codeOf, issueInvites, openInvites } from './invites.js';
import { lockRoster, readPerson } from './queries.js';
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

const auditCode = (tx, actor, person, how) => auditPerson(tx, actor, person, 'code', say.codeGiven, { how });

export const giveNewCode = (ctx, viewer, id, { byMailOnly }) =>
    ctx.transaction(async (tx) => {
        if (byMailOnly && !tx.mail) throw invalid(say.noMail());
        await lockRoster(tx, viewer);
        const person = await readPerson(tx, viewer, id);
        if (person.status === 'deactivated') throw conflict(say.reactivateFirst());
        if (byMailOnly && !person.email) throw invalid(say.noAddress());
        // An admin who changed the address may be the one who reads its mail.
        const seenByAdmin = !byMailOnly || Boolean(person.emailChangedAt);
        const code = await sendCode(tx, viewer, id, { seenByAdmin });
        await auditCode(tx, viewer, person, byMailOnly ? 'mail' : 'screen');
        return { ...person, inviteCode: byMailOnly ? null : code };
    });

/** For the operator: a new code for the admin with an address. Resolves to `{ companyId, inviteCode }`. */
export const newCodeForAdmin = (ctx, { email, companyId }) =>
    ctx.transaction(async (tx) => {
        const admins = await tx.db
            .selectFrom('employees')
            .innerJoin('companies', 'companies.id', 'employees.companyId')
            .select(['employees.id', 'companyId', 'fullName', 'companies.name'])
            .where((eb) => eb.and({ email, role: 'admin', ...(companyId && { companyId }) }))
            .where('status', '!=', 'deactivated')
            .execute();
        if (admins.length === 0) throw invalid(say.noSuchAdmin({ email }));
        if (admins.length > 1) {
            const choices = admins.map((admin) => `${admin.companyId} (${admin.name})`).join(', ');
            throw conflict(say.severalAdmins({ choices }));
        }
        const operator = { companyId: admins[0].companyId };
        await auditCode(tx, operator, admins[0], 'command');
        return { ...operator, inviteCode: await sendCode(tx, operator, admins[0].id) };
    });
