import { limitFailures } from '../../platform/attempts.js';
import { invalid, unauthenticated } from '../../platform/errors.js';
import { endInvite, findInvite, spendInvite, tellOfRoster } from '../../core/people/index.js';
import {
    deactivated,
    endOtherSessions,
    endSessionsOf,
    startSession,
    viewerOfSession,
} from '../../core/sessions/index.js';
import { removeFactor } from './enrolment.js';
import { codeLimits, passwordLimits } from './limits.js';
import { checkPassword, hashPassword, isPassword, notTheirPassword } from './passwords.js';
import { checkFactor, spendFactor } from './secondFactors.js';
import { accountsNamed } from './signInNames.js';
import { say } from './wording.js';

const wrongPassword = ({ email }) =>
    unauthenticated(email ? say.wrongPassword() : say.wrongNumber(), 'wrong_credentials');
const wrongCode = () => unauthenticated(say.wrongCode(), 'wrong_code');

async function enter(tx, { id, companyId }) {
    const tokens = await startSession(tx, { companyId, employeeId: id });
    return { ...tokens, viewer: await viewerOfSession(tx, tokens.sessionId) };
}

/** An authenticator app that a restore has cut off is removed, so that its owner sets it up again. */
async function passFactor(tx, { id, companyId }, code) {
    if (await spendFactor(tx, id, code)) await removeFactor(tx, { companyId }, id);
}

async function accountWith(accounts, password) {
    for (const account of accounts.length > 0 ? accounts : [{}]) {
        if (await isPassword(account.passwordHash, password)) return account;
    }
    return null;
}

/** Resolves to false if the password is no longer the one that was checked. */
async function replacePassword(tx, { id, passwordHash: checked }, passwordHash) {
    const { numUpdatedRows } = await tx.db
        .updateTable('employees')
        .set({ passwordHash })
        .where((eb) => eb.and({ id, passwordHash: checked }))
        .executeTakeFirst();
    return numUpdatedRows > 0n;
}

export async function signIn(ctx, { password, secondFactor, ...names }, caller) {
    const { name, accounts } = await accountsNamed(ctx, names);
    const limits = await passwordLimits(ctx, name, accounts, caller);
    const account = await limitFailures(ctx, limits, () => accountWith(accounts, password));
    if (!account) throw wrongPassword(names);
    if (account.status === 'deactivated') throw deactivated();
    await checkFactor(ctx, account.id, secondFactor);
    return ctx.transaction(async (tx) => {
        await passFactor(tx, account, secondFactor);
        // Writing the row waits for a reset or deactivation under way, so no sign-in slips past one.
        if (!(await replacePassword(tx, account, account.passwordHash))) throw wrongPassword(names);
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
            status: eb.case().when('status', '=', 'left').then('left').else('active').end(),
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
    tellOfRoster(tx, account);
    return enter(tx, account);
}

async function hashOfNew(password, { passwordHash }) {
    if (passwordHash && (await isPassword(passwordHash, password)))
        throw invalid(say.samePassword(), 'same_password');
    return hashPassword(password);
}

/** A code replaces the password alone: a second factor is still asked for. */
export async function redeemInvite(ctx, { code, password, secondFactor }, caller) {
    const invite = await limitFailures(ctx, codeLimits(caller), () => findInvite(ctx, code));
    if (!invite) throw wrongCode();
    const account = await ctx.db
        .selectFrom('employees')
        .selectAll()
        .where('id', '=', invite.employeeId)
        .executeTakeFirstOrThrow();
    if (account.status === 'deactivated') throw deactivated();
    await checkFactor(ctx, account.id, secondFactor);
    const passwordHash = await hashOfNew(password, account);
    return ctx.transaction(async (tx) => {
        await passFactor(tx, account, secondFactor);
        return acceptInvite(tx, code, passwordHash);
    });
}

/** Ends the person's other sign-ins, and any code that could undo the change. */
export async function changePassword(ctx, viewer, { currentPassword, newPassword }) {
    const account = await checkPassword(ctx, viewer, currentPassword);
    const passwordHash = await hashOfNew(newPassword, account);
    await ctx.transaction(async (tx) => {
        await endInvite(tx, viewer.id);
        if (!(await replacePassword(tx, account, passwordHash))) throw notTheirPassword();
        await endOtherSessions(tx, viewer);
    });
}
