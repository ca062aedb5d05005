import { parseCookie, stringifySetCookie } from 'cookie';
import * as z from 'zod';
import { originOf } from './access.js';

const NAME = 'hr_hub_refresh';
const LIFE_SECONDS = 90 * 24 * 60 * 60;

// Another site cannot send this header, so it also guards the cookie against forged requests.
const wantsCookie = (request) => request.headers['x-token-mode'] === 'cookie';

const setCookie = (ctx, { request, reply }, value, maxAge) =>
    reply.header(
        'set-cookie',
        stringifySetCookie({
            name: NAME,
            value,
            maxAge,
            path: '/auth',
            httpOnly: true,
            sameSite: 'strict',
            secure: originOf(ctx, request).startsWith('https:'),
        }),
    );

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string().nullable() });

/** The tokens for a reply. In cookie mode the refresh token is set as an HttpOnly cookie and left out. */
export function handOver(ctx, call, { accessToken, refreshToken }) {
    if (!wantsCookie(call.request)) return { accessToken, refreshToken };
    setCookie(ctx, call, refreshToken, LIFE_SECONDS);
    return { accessToken, refreshToken: null };
}

export const presentedRefreshToken = ({ request, body }) =>
    (wantsCookie(request) ? parseCookie(request.headers.cookie ?? '')[NAME] : body.refreshToken) ?? '';

export function clearCookie(ctx, call) {
    if (wantsCookie(call.request)) setCookie(ctx, call, '', 0);
}
