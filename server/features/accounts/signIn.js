import { limitFailures } from '../../platform/attempts.js';
import { unauthenticated } from '../../platform/errors.js';
import { findInvite, spendInvite } from '../people/index.js';
import { deactivated, endSessionsOf, startSession, viewerOfSession } from '../sessions/index.js';
import { hashPassword, isPassword } from './passwords.js';

const wrongPassword = () => unauthenticated('Wrong e-mail or password.', 'wrong_credentials');
const wrongCode = () =>
    unauthenticated('This code is wrong, used or expired. Ask HR for a new one.', 'wrong_code');

async function enter(tx, { id, companyId }) {
    const tokens = await startSession(tx, { companyId, employeeId: id });
    return { ...tokens, viewer: await viewerOfSession(tx, tokens.sessionId) };
}

/** One address may have an account in several companies; the password decides, and a current account comes first. */
async function accountFor(ctx, email, password) {
    const accounts = await ctx.db
        .selectFrom('employees')
        .selectAll()
        .where('email', '=', email)
        .orderBy('status')
        .execute();
    for (const account of accounts.length > 0 ? accounts : [{}]) {
        if (await isPassword(account.passwordHash, password)) return account;
    }
    return null;
}

export async function signIn(ctx, { email, password }, address) {
    const limits = { [`login ${address} ${email}`]: 10, [`login ${email}`]: 100, [`login ${address}`]: 1000 };
    const account = await limitFailures(ctx, limits, () => accountFor(ctx, email, password));
    if (!account) throw wrongPassword();
    return ctx.transaction(async (tx) => {
        // Writing the row waits for a reset or deactivation under way, so no sign-in slips past one.
        const { numUpdatedRows } = await tx.db
            .updateTable('employees')
            .set({ passwordHash: account.passwordHash })
            .where((eb) => eb.and({ id: account.id, passwordHash: account.passwordHash }))
            .executeTakeFirst();
        if (numUpdatedRows === 0n) throw wrongPassword();
        return enter(tx, account);
    });
}

/** Spends an invite code on a new password, which ends any earlier sign-in. */
export async function acceptInvite(tx, code, passwordHash) {
    const invite = await spendInvite(tx, code);
    if (!invite) throw wrongCode();
    const account = await tx.db
        .updateTable('employees')
        .set((eb) => ({
            passwordHash,
            status: 'active',
            // An admin who saw the code may be the one redeeming it.
            resetByAdminAt: invite.seenByAdmin
                ? eb.case().when('passwordHash', 'is not', null).then(tx.now()).end()
                : undefined,
        }))
        .where('id', '=', invite.employeeId)
        .where('status', '!=', 'deactivated')
        .returning(['id', 'companyId'])
        .executeTakeFirst();
    if (!account) throw deactivated();
    await endSessionsOf(tx, account.id);
    return enter(tx, account);
}

export async function redeemInvite(ctx, { code, password }, address) {
    if (!(await limitFailures(ctx, { [`redeem ${address}`]: 50 }, () => findInvite(ctx, code))))
        throw wrongCode();
    const passwordHash = await hashPassword(password);
    return ctx.transaction((tx) => acceptInvite(tx, code, passwordHash));
}
