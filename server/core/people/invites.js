import { INVITE_CODE_LENGTH, INVITE_DAYS } from '../../../rules/accounts.js';
import { DAY, later } from '../../../rules/days.js';
import { digest, randomToken } from '../../platform/keys.js';
import { queueLetters } from '../delivery/index.js';

// No 0, 1, I or O, which look alike.
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A nonce is a code, masked by the signature of its salt. So it can be shown or mailed later, but only with the key. */
export function codeOf(ctx, nonce) {
    const bytes = Buffer.from(nonce, 'base64url');
    const mask = Buffer.from(ctx.keys.sign('invite', bytes.toString('hex', INVITE_CODE_LENGTH)), 'base64url');
    return [...bytes.subarray(0, INVITE_CODE_LENGTH)]
        .map((byte, at) => CODE_ALPHABET[(byte ^ mask[at]) % CODE_ALPHABET.length])
        .join('');
}

const letterFor = (id, { companyId, origin, priority }) => ({
    companyId,
    kind: 'invite',
    subjectType: 'person',
    subjectId: id,
    employeeIds: [id],
    params: { origin },
    priority,
});

/**
 * Gives each person a new single-use code, which ends any earlier one. Returns the codes in order. With `mail`, as
 * `{ companyId, origin, priority? }`, they are also mailed, where mail is set up and there is an `origin` to link to.
 */
export async function issueInvites(
    tx,
    employeeIds,
    { seenByAdmin = true, mail, lastsMs = INVITE_DAYS * DAY } = {},
) {
    if (employeeIds.length === 0) return [];
    const isMailed = Boolean(tx.mail && mail?.origin);
    const terms = { seenByAdmin, isMailed, expiresAt: later(tx.now(), lastsMs) };
    const nonces = employeeIds.map(randomToken);
    const codes = nonces.map((nonce) => codeOf(tx, nonce));
    await tx.db
        .insertInto('invites')
        .values(
            employeeIds.map((employeeId, at) => ({
                ...terms,
                employeeId,
                nonce: nonces[at],
                codeHash: digest(codes[at]),
            })),
        )
        .onConflict((clash) =>
            clash.column('employeeId').doUpdateSet(({ ref }) => ({
                ...terms,
                nonce: ref('excluded.nonce'),
                codeHash: ref('excluded.codeHash'),
            })),
        )
        .execute();
    if (isMailed)
        await queueLetters(
            tx,
            employeeIds.map((id) => letterFor(id, mail)),
        );
    return codes;
}

export const openInvites = (ctx) => ctx.db.selectFrom('invites').where('expiresAt', '>', ctx.now());

export const findInvite = (ctx, code) =>
    openInvites(ctx).selectAll().where('codeHash', '=', digest(code)).executeTakeFirst();

/** Uses a code up. Of two callers only one gets the invite. */
export const spendInvite = (tx, code) =>
    tx.db
        .deleteFrom('invites')
        .where('codeHash', '=', digest(code))
        .where('expiresAt', '>', tx.now())
        .returningAll()
        .executeTakeFirst();

/**
 * Ends a person's code, or with `ifMailed` only one that goes by e-mail. Returns whether there was one.
 * Call it before writing the person's row: redeeming takes the two locks in that order.
 */
export async function endInvite(tx, employeeId, { ifMailed = false } = {}) {
    const { numDeletedRows } = await tx.db
        .deleteFrom('invites')
        .where('employeeId', '=', employeeId)
        .$if(ifMailed, (invites) => invites.where('isMailed', '=', true))
        .executeTakeFirst();
    return numDeletedRows > 0n;
}
