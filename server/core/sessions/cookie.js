import { parseCookie, stringifySetCookie } from 'cookie';
import * as z from 'zod';
import { originOf } from './access.js';

const DAY_SECONDS = 24 * 60 * 60;
const COOKIES = {
    refreshToken: { name: 'hr_hub_refresh', maxAge: 90 * DAY_SECONDS },
    deviceId: { name: 'hr_hub_device', maxAge: 365 * DAY_SECONDS },
};

// Another site cannot send this header, so it also guards the cookie against forged requests.
const wantsCookie = (request) => request.headers['x-token-mode'] === 'cookie';

const setCookie = (ctx, { request, reply }, cookie) =>
    reply.header(
        'set-cookie',
        stringifySetCookie({
            ...cookie,
            path: '/auth',
            httpOnly: true,
            sameSite: 'strict',
            secure: originOf(ctx, request).startsWith('https:'),
        }),
    );

export const tokensSchema = z.object({
    accessToken: z.string(),
    refreshToken: z.string().nullable(),
    deviceId: z.string().nullable(),
});

/** The tokens for a reply. In cookie mode, all but the access token are set as HttpOnly cookies and left out. */
export function handOver(ctx, call, { accessToken, refreshToken, deviceId = null }) {
    if (!wantsCookie(call.request)) return { accessToken, refreshToken, deviceId };
    setCookie(ctx, call, { ...COOKIES.refreshToken, value: refreshToken });
    if (deviceId) setCookie(ctx, call, { ...COOKIES.deviceId, value: deviceId });
    return { accessToken, refreshToken: null, deviceId: null };
}

/** The `refreshToken` or `deviceId` that a call brings, or ''. */
export const presented = ({ request, body }, field) =>
    (wantsCookie(request) ? parseCookie(request.headers.cookie ?? '')[COOKIES[field].name] : body[field]) ??
    '';

export function clearCookie(ctx, call) {
    if (wantsCookie(call.request)) setCookie(ctx, call, { ...COOKIES.refreshToken, value: '', maxAge: 0 });
}
