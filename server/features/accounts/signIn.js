import { limitFailures } from '../../platform/attempts.js';
import { forbidden, unauthenticated } from '../../platform/errors.js';
import { endInvite, findInvite, personById, spendInvite, tellOfRoster } from '../../core/people/index.js';
import {
    deactivated,
    endSessions,
    endSessionsOf,
    startSession,
    viewerOfSession,
} from '../../core/sessions/index.js';
import { codeLimits, passwordLimits } from './limits.js';
import { hashPassword, isPassword } from './passwords.js';
import { say } from './wording.js';

const wrongPassword = () => unauthenticated(say.wrongPassword(), 'wrong_credentials');
const wrongCode = () => unauthenticated(say.wrongCode(), 'wrong_code');

async function enter(tx, { id, companyId }) {
    const tokens = await startSession(tx, { companyId, employeeId: id });
    return { ...tokens, viewer: await viewerOfSession(tx, tokens.sessionId) };
}

/** One address may have an account in several companies; the password decides, and a current account comes first. */
const accountsOf = (ctx, email) =>
    ctx.db.selectFrom('employees').selectAll().where('email', '=', email).orderBy('status').execute();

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

export async function signIn(ctx, { email, password }, caller) {
    const accounts = await accountsOf(ctx, email);
    const limits = await passwordLimits(ctx, email, accounts, caller);
    const account = await limitFailures(ctx, limits, () => accountWith(accounts, password));
    if (!account) throw wrongPassword();
    return ctx.transaction(async (tx) => {
        // Writing the row waits for a reset or deactivation under way, so no sign-in slips past one.
        if (!(await replacePassword(tx, account, account.passwordHash))) throw wrongPassword();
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

export async function redeemInvite(ctx, { code, password }, caller) {
    if (!(await limitFailures(ctx, codeLimits(caller), () => findInvite(ctx, code)))) throw wrongCode();
    const passwordHash = await hashPassword(password);
    return ctx.transaction((tx) => acceptInvite(tx, code, passwordHash));
}

/** Ends the person's other sign-ins, and any code that could undo the change. */
export async function changePassword(ctx, viewer, { currentPassword, newPassword }) {
    // A 401 would tell the client that its sign-in has ended.
    const refusal = forbidden(say.notCurrentPassword(), 'wrong_password');
    const account = await personById(ctx, viewer, viewer.id);
    const check = () => isPassword(account.passwordHash, currentPassword);
    if (!(await limitFailures(ctx, { [`password ${viewer.id}`]: 10 }, check))) throw refusal;
    const passwordHash = await hashPassword(newPassword);
    await ctx.transaction(async (tx) => {
        await endInvite(tx, viewer.id);
        if (!(await replacePassword(tx, account, passwordHash))) throw refusal;
        await endSessions(tx, (eb) => eb('employeeId', '=', viewer.id).and('id', '!=', viewer.sessionId));
    });
}
