import { INVITE_CODE_LENGTH, INVITE_DAYS } from '../../../rules/accounts.js';
import { DAY, later } from '../../../rules/days.js';
import { digest, randomToken } from '../../platform/keys.js';

// No 0, 1, I or O, which look alike.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A code is derived from its nonce, so a repeated create can give it again though only its hash is stored. */
const codeOf = (ctx, nonce) =>
    [...Buffer.from(ctx.keys.sign('invite', nonce), 'base64url').subarray(0, INVITE_CODE_LENGTH)]
        .map((byte) => ALPHABET[byte % ALPHABET.length])
        .join('');

/** Gives a person a new single-use code, which ends any earlier one. */
export async function issueInvite(tx, employeeId, { seenByAdmin = true } = {}) {
    const nonce = randomToken();
    const code = codeOf(tx, nonce);
    const invite = {
        nonce,
        codeHash: digest(code),
        seenByAdmin,
        expiresAt: later(tx.now(), INVITE_DAYS * DAY),
    };
    await tx.db
        .insertInto('invites')
        .values({ employeeId, ...invite })
        .onConflict((clash) => clash.column('employeeId').doUpdateSet(invite))
        .execute();
    return code;
}

/** The open code that an admin was already shown, or null. */
export async function shownInviteCode(ctx, employeeId) {
    const invite = await ctx.db
        .selectFrom('invites')
        .selectAll()
        .where('employeeId', '=', employeeId)
        .executeTakeFirst();
    return invite?.seenByAdmin ? codeOf(ctx, invite.nonce) : null;
}

const isOpen = (ctx, code) => (eb) =>
    eb.and([eb('codeHash', '=', digest(code)), eb('expiresAt', '>', ctx.now())]);

export const findInvite = (ctx, code) =>
    ctx.db.selectFrom('invites').selectAll().where(isOpen(ctx, code)).executeTakeFirst();

/** Uses a code up. Of two callers only one gets the invite. */
export const spendInvite = (tx, code) =>
    tx.db.deleteFrom('invites').where(isOpen(tx, code)).returningAll().executeTakeFirst();
