import { forgetRefreshToken, loadRefreshToken } from '../platform/credentials';
import { storage } from '../platform/storage';
import { inTurn } from '../platform/tabs';
import { callPublic, isPassing } from '../services/http.service';
import { backoffMs } from '../utils/timing';

/*
 * Only the server can end a sign-in, or clear a browser's cookie. Until it has been told, the refresh token
 * stays for that one purpose, beside a note of the server's address.
 */

const KEY = 'owedSignOut';
const TIMEOUT_MS = 5000;

let retryTimer;

export const oweSignOut = (server) => storage.write(KEY, { server });

const tellServer = () =>
    inTurn('tokens', async () => {
        const owed = await storage.read(KEY);
        if (!owed) return true;
        try {
            const body = { refreshToken: await loadRefreshToken() };
            await callPublic('/auth/logout', body, { baseURL: owed.server, timeout: TIMEOUT_MS });
        } catch (error) {
            if (isPassing(error)) return false;
        }
        await forgetRefreshToken();
        await storage.remove(KEY);
        return true;
    });

export const stopSettling = () => clearTimeout(retryTimer);

/** Tells the server of a sign-out, if one is owed, and goes on trying until it has heard. */
export async function settleSignOut(failures = 0) {
    const isSettled = await tellServer().catch(() => false);
    stopSettling();
    if (!isSettled) retryTimer = setTimeout(() => settleSignOut(failures + 1), backoffMs(failures));
}

/** Drops a token that belongs to no sign-in, unless a sign-out still needs it. */
export const dropStrayToken = () =>
    inTurn('tokens', async () => (await storage.read(KEY)) || forgetRefreshToken());

/** Runs `signIn`, whose new token takes the old one's place, so that no late sign-out can end it. */
export async function inPlaceOfOwed(signIn) {
    await settleSignOut();
    return inTurn('tokens', async () => {
        const reply = await signIn();
        await storage.remove(KEY);
        return reply;
    });
}
