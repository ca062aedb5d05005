import { randomInt } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { DAY } from '../../../rules/days.js';
import { limitFailures } from '../../platform/attempts.js';
import { json } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { digest } from '../../platform/keys.js';
import { CODE_ALPHABET } from '../../core/people/index.js';
import { say } from './wording.js';

/*
 * A second factor is an authenticator app (RFC 6238) and its recovery codes. The app's secret is not stored: it is the
 * signature of a stored nonce, by the key that no backup holds. So after a restore only the recovery codes work.
 */

const SECRET_BYTES = 20;
const RECOVERY_CODES = 10;
// 80 bits: too many to find from the hashes in a backup.
const RECOVERY_CODE_LENGTH = 16;

export function authenticatorOf(ctx, nonce, names) {
    const bytes = Buffer.from(ctx.keys.sign('second factor', nonce), 'base64url');
    return new TOTP({ ...names, secret: Secret.fromHex(bytes.toString('hex', 0, SECRET_BYTES)) });
}

/** The 30-second step whose code this is, allowing one step either way, or null. */
export function stepOf(ctx, nonce, code) {
    if (!/^\d{6}$/.test(code)) return null;
    const [app, timestamp] = [authenticatorOf(ctx, nonce), ctx.nowMs()];
    const drift = app.validate({ token: code, timestamp, window: 1 });
    return drift === null ? null : app.counter({ timestamp }) + drift;
}

export const keyCheckOf = (ctx, nonce) => ctx.keys.sign('second factor check', nonce);

const isFromBackup = (ctx, { nonce, keyCheck }) => keyCheck !== keyCheckOf(ctx, nonce);

/** `{ recoveryCodes }` to show once, and the `recoveryHashes` to store. */
export function newRecoveryCodes() {
    const letter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
    const codes = Array.from({ length: RECOVERY_CODES }, () =>
        Array.from({ length: RECOVERY_CODE_LENGTH }, letter).join(''),
    );
    return {
        recoveryCodes: codes.map((code) => code.match(/.{4}/g).join('-')),
        recoveryHashes: json(codes.map(digest)),
    };
}

export const factorOf = (ctx, employeeId) =>
    ctx.db.selectFrom('secondFactors').selectAll().where('employeeId', '=', employeeId).executeTakeFirst();

export const updateFactor = (tx, employeeId, columns) =>
    tx.db.updateTable('secondFactors').set(columns).where('employeeId', '=', employeeId).execute();

export const lockFactor = (tx, employeeId) => tx.lock(`second factor ${employeeId}`);

/** What using a code changes in a factor's row, or null if the code is wrong or was used. */
function changesBy(ctx, { nonce, lastStep, recoveryHashes }, code) {
    const step = stepOf(ctx, nonce, code);
    if (step > lastStep) return { lastStep: step };
    const left = recoveryHashes.filter((hash) => hash !== digest(code));
    return left.length < recoveryHashes.length ? { recoveryHashes: json(left) } : null;
}

// Not a 401, which would tell a client that its sign-in has ended.
function refusal(ctx, factor, code) {
    const phrase = code ? say.wrongFactor() : say.factorNeeded();
    return forbidden(
        isFromBackup(ctx, factor) ? say.factorFromBackup() : phrase,
        code ? 'wrong_second_factor' : 'second_factor_needed',
    );
}

/** Refuses unless the person has no second factor, or `code` is good for it. `spendFactor` must follow. */
export async function checkFactor(ctx, employeeId, code) {
    const factor = await factorOf(ctx, employeeId);
    if (!factor) return;
    const limits = {
        [`factor ${factor.nonce}`]: 10,
        [`a day's factor ${factor.nonce}`]: { most: 30, windowMs: DAY },
    };
    if (!code || !(await limitFailures(ctx, limits, () => changesBy(ctx, factor, code))))
        throw refusal(ctx, factor, code);
}

/** Uses a checked code up. Of two callers only one succeeds. Resolves to whether the app has stopped working. */
export async function spendFactor(tx, employeeId, code) {
    await lockFactor(tx, employeeId);
    const factor = await factorOf(tx, employeeId);
    if (!factor) return false;
    const changes = code && changesBy(tx, factor, code);
    if (!changes) throw refusal(tx, factor, code);
    await updateFactor(tx, employeeId, changes);
    return isFromBackup(tx, factor);
}
