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

/** Sends one message. Resolves to the error if its address is refused; any other failure is thrown. */
async function refusalOf(ctx, invite, origin) {
    if (invite.status === 'deactivated') return null;
    try {
        await ctx.mail.send(messageOf(invite, origin, codeOf(ctx, invite.nonce)));
        return null;
    } catch (error) {
        if (error.command !== 'RCPT TO') throw error;
        ctx.log.warn({ employeeId: invite.employeeId, code: error.responseCode }, 'an invite was refused');
        return error;
    }
}

/** Mails a few codes and queues the rest behind other jobs, so that a large import holds nothing up. */
export async function mailInvites(ctx, { batch, origin }) {
    if (!ctx.mail) return;
    const due = await openInvites(ctx)
        .innerJoin('employees', 'employees.id', 'invites.employeeId')
        .innerJoin('companies', 'companies.id', 'employees.companyId')
        .selectAll('invites')
        .select(['email', 'fullName', 'status', 'companies.name as companyName'])
        .where('mailBatch', '=', batch)
        .where('mailedAt', 'is', null)
        .limit(MAILS_A_TURN)
        .execute();
    for (const invite of due) {
        const refusal = await refusalOf(ctx, invite, origin);
        const isPutOff = refusal?.responseCode < 500;
        if (isPutOff && due.length === 1) throw refusal;
        await ctx.transaction(async (tx) => {
            // A mailbox that is full for now gets a job of its own, so that it holds up no one else.
            const outcome = isPutOff
                ? { mailBatch: await mailBatchFor(tx, { origin }) }
                : { mailedAt: tx.now() };
            await tx.db.updateTable('invites').set(outcome).where('codeHash', '=', invite.codeHash).execute();
        });
    }
    if (due.length === MAILS_A_TURN) await ctx.transaction((tx) => mailBatchFor(tx, { origin }, { batch }));
}
