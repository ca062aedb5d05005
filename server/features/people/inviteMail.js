import { randomUUID } from 'node:crypto';
import { INVITE_DAYS, inviteLink } from '../../../rules/accounts.js';
import { codeOf, openInvites } from './invites.js';

const MAILS_A_TURN = 25;

/**
 * The name of a batch of codes that a job will mail, or null where no mail is set up or no address is known
 * to link to. Scheduling a `batch` again moves its one job.
 */
export async function mailBatchFor(tx, { origin }, { batch = randomUUID(), runAt } = {}) {
    if (!tx.mail || !origin) return null;
    await tx.enqueue('people.mailInvites', { batch, origin }, { key: batch, runAt });
    return batch;
}

function messageOf({ email, fullName, status, companyName }, origin, code) {
    const isNew = status === 'invited';
    const opening = isNew
        ? `${companyName} has invited you to HR Hub.`
        : `An admin at ${companyName} made you a code for a new HR Hub password.`;
    return {
        to: email,
        subject: isNew ? `Join ${companyName} on HR Hub` : 'Choose a new HR Hub password',
        text: [
            `Hello ${fullName},`,
            `${opening} Open this link and choose a password:`,
            inviteLink(origin, code),
            `In the phone app, the server is ${origin} and your code is ${code}. It works once, for ${INVITE_DAYS} days.`,
        ].join('\n\n'),
    };
}

/** Mails a few codes and queues the rest behind other jobs, so that a large import holds nothing up. */
export async function mailInvites(ctx, { batch, origin }) {
    if (!ctx.mail) return;
    const due = await openInvites(ctx)
        .innerJoin('employees', 'employees.id', 'invites.employeeId')
        .innerJoin('companies', 'companies.id', 'employees.companyId')
        .select(['codeHash', 'nonce', 'email', 'fullName', 'status', 'companies.name as companyName'])
        .where('mailBatch', '=', batch)
        .where('mailedAt', 'is', null)
        .limit(MAILS_A_TURN)
        .execute();
    for (const invite of due) {
        if (invite.status !== 'deactivated') {
            await ctx.mail.send(messageOf(invite, origin, codeOf(ctx, invite.nonce))).catch((error) => {
                // An address that is refused for good must not stop the others.
                if (error.command !== 'RCPT TO' || error.responseCode < 500) throw error;
                ctx.log.warn({ responseCode: error.responseCode }, "an invite's address was refused");
            });
        }
        await ctx.transaction(({ db, now }) =>
            db
                .updateTable('invites')
                .set({ mailedAt: now() })
                .where('codeHash', '=', invite.codeHash)
                .execute(),
        );
    }
    if (due.length === MAILS_A_TURN) await ctx.transaction((tx) => mailBatchFor(tx, { origin }, { batch }));
}
