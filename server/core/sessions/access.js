import { PERMISSIONS } from '../../../rules/permissions.js';
import { ROLES } from '../../../rules/roles.js';
import { ANY_SCOPE, can } from '../permissions/index.js';
import { isApiToken, viewerOfApiToken } from './apiTokens.js';
import { followDevice } from './language.js';
import { signedOut, wrongRole } from './refusals.js';
import { viewerOfSession, viewerOfToken } from './viewer.js';

const CALLERS = {
    member: ({ role }) => ROLES.includes(role),
    leaver: ({ role }) => role === 'leaver',
    enrolling: ({ role }) => role === 'enrolling',
    kiosk: ({ role }) => role === 'kiosk',
};

/**
 * Whether a route's `access` lets a viewer in. It is one of CALLERS or a permission, or a list of these of which any
 * will do; `public` needs no sign-in. A permission lets in a holder of any scope, so the action checks the target.
 * It is also the only way in for an API token, which a route with `tokens: false` refuses all the same.
 */
export const isAdmitted = (viewer, access) =>
    [access].flat().some((name) => (CALLERS[name] ? CALLERS[name](viewer) : can(viewer, name, ANY_SCOPE)));

/** The address at which the caller reaches this server. */
export const originOf = (ctx, request) => ctx.settings.publicUrl ?? `${request.protocol}://${request.host}`;

async function seat(ctx, request, { access, tokens = true }, viewer) {
    if (!isAdmitted(viewer, access) || (viewer.tokenId && !tokens)) throw wrongRole(viewer);
    viewer.origin = originOf(ctx, request);
    await followDevice(ctx, request, viewer);
    request.viewer = viewer;
}

/** The hook that sets `request.viewer`, or refuses. */
export function admit(ctx, route) {
    const { access } = route;
    if (![access].flat().every((name) => CALLERS[name] || PERMISSIONS.includes(name)))
        throw new Error(`"${access}" is not an access level.`);
    return async (request) => {
        const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
        if (!token) throw signedOut();
        await seat(
            ctx,
            request,
            route,
            await (isApiToken(token) ? viewerOfApiToken : viewerOfToken)(ctx, token),
        );
    };
}

/** The hook that looks again once a body has arrived, since its sender can take as long as they like. */
export const admitAgain = (ctx, route) => async (request) =>
    request.body && seat(ctx, request, route, await viewerOfSession(ctx, request.viewer.sessionId));
