import { inviteLink } from '../../../rules/accounts.js';
import { MINUTE, later } from '../../../rules/days.js';
import { verbatim } from '../../../rules/wording.js';
import { limitFailures } from '../../platform/attempts.js';
import { invalid } from '../../platform/errors.js';
import { queueLetters } from '../../core/delivery/index.js';
import { codeOf, issueInvites, openInvites } from '../../core/people/index.js';
import { resetLimits } from './limits.js';
import { say } from './wording.js';

const RESET_MINUTES = 60;

/** A job looks the address up, so neither the answer nor its time says whether it is known. */
export async function askForReset(ctx, { email }, caller) {
    if (!ctx.mail) throw invalid(say.noResetByMail());
    await limitFailures(ctx, resetLimits(email, caller), () => false);
    await ctx.transaction((tx) => tx.enqueue('accounts.mailReset', { email }));
}

const inviteOf = (ctx, employeeId) => openInvites(ctx).where('employeeId', '=', employeeId);

async function mailCode(tx, { id, companyId, emailChangedAt }) {
    // Anyone can ask, so asking must not end a code that is printed or on its way.
    const lasting = inviteOf(tx, id).where('expiresAt', '>', later(tx.now(), (RESET_MINUTES / 2) * MINUTE));
    if (!(await lasting.select('nonce').executeTakeFirst()))
        // An admin who changed the address may be the one who reads its mail.
        await issueInvites(tx, [id], {
            seenByAdmin: Boolean(emailChangedAt),
            lastsMs: RESET_MINUTES * MINUTE,
        });
    await tx.db.updateTable('invites').set({ isMailed: true }).where('employeeId', '=', id).execute();
    const about = { subjectType: 'person', subjectId: id };
    await queueLetters(tx, { companyId, kind: 'reset', ...about, employeeIds: [id], priority: 'urgent' });
}

/** The job. */
export const mailReset = (ctx, { email }) =>
    ctx.transaction(async (tx) => {
        const people = tx.db.selectFrom('employees').selectAll().where('status', '!=', 'deactivated');
        for (const person of await people.where('email', '=', email).execute()) await mailCode(tx, person);
    });

/** It links only to the server's own setting: the host that a stranger's request names could be theirs. */
export async function resetLetter(ctx, { person, company }) {
    const invite = await inviteOf(ctx, person.id).selectAll().executeTakeFirst();
    if (!invite?.isMailed) return null;
    const [{ publicUrl }, code] = [ctx.settings, codeOf(ctx, invite.nonce)];
    return {
        subject: say.resetSubject(),
        paragraphs: [
            say.resetText({ company: company.name, code }),
            ...(publicUrl ? [verbatim({ text: inviteLink(publicUrl, code) })] : []),
            say.resetNotYou(),
        ],
    };
}
