import { normalizeIP } from '@fastify/rate-limit';
import { DAY, HOUR } from '../../../rules/days.js';
import { isKnownDevice } from '../../core/sessions/index.js';
import { failuresOf } from '../../platform/attempts.js';

/* A whole plant shares one address, and behind a proxy that is not trusted so does everyone else. */

const TRIES = 10;
const TRIES_FROM_A_SUSPECT_ADDRESS = 3;
const SUSPECT_FAILURES = 1000;

/** The limits on guessing the password of the `accounts` that a `name` leads to, for a caller's `{ address, deviceId }`. */
export async function passwordLimits(ctx, name, accounts, { address, deviceId }) {
    // A new password has had no guesses, so a reset lifts a lock.
    const account = `login ${name} ${accounts.map(({ passwordHash }) => passwordHash).sort()}`;
    if (await isKnownDevice(ctx, deviceId, accounts))
        return { [`${account} on ${deviceId}`]: TRIES, [`${account} on known devices`]: 10 * TRIES };
    const network = `logins from ${normalizeIP(address)}`;
    const isSuspect = (await failuresOf(ctx, network)) >= SUSPECT_FAILURES;
    return {
        [`${account} ${network}`]: isSuspect ? TRIES_FROM_A_SUSPECT_ADDRESS : TRIES,
        [account]: 10 * TRIES,
        [network]: 20 * SUSPECT_FAILURES,
    };
}

/** The limits on guessing invite codes. Someone who mistypes goes on to join, which a guesser does not. */
export const codeLimits = ({ address }) => ({
    [`codes from ${normalizeIP(address)}`]: { most: 300, forgiven: 2 },
    [`a day's codes from ${normalizeIP(address)}`]: { most: 1000, forgiven: 2, windowMs: DAY },
    "a day's codes": { most: 10_000, forgiven: 2, windowMs: DAY },
});

/** The limits on asking for a reset, where every call counts. */
export const resetLimits = (email, { address }) => ({
    [`resets of ${email}`]: { most: 3, windowMs: HOUR },
    [`resets from ${normalizeIP(address)}`]: 300,
});
