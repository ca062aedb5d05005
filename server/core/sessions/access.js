import { PERMISSIONS } from '../../../rules/permissions.js';
import { ROLES } from '../../../rules/roles.js';
import { forbidden } from '../../platform/errors.js';
import { ANY_SCOPE, can } from '../permissions/index.js';
import { followDevice } from './language.js';
import { signedOut, viewerOfSession, viewerOfToken } from './viewer.js';
import { say } from './wording.js';

const CALLERS = {
    member: ({ role }) => ROLES.includes(role),
    leaver: ({ role }) => role === 'leaver',
    kiosk: ({ role }) => role === 'kiosk',
};

/**
 * Whether a route's `access` lets a viewer in. It is `member`, `leaver`, `kiosk` or a permission, or a list of these of which
 * any will do; `public` needs no sign-in. A permission lets in a holder of any scope, so the action checks the target.
 */
export const isAdmitted = (viewer, access) =>
    [access].flat().some((name) => (CALLERS[name] ? CALLERS[name](viewer) : can(viewer, name, ANY_SCOPE)));

export const wrongRole = () => forbidden(say.wrongRole());

/** The address at which the caller reaches this server. */
export const originOf = (ctx, request) => ctx.settings.publicUrl ?? `${request.protocol}://${request.host}`;

async function seat(ctx, request, access, viewer) {
    if (!isAdmitted(viewer, access)) throw wrongRole();
    viewer.origin = originOf(ctx, request);
    await followDevice(ctx, request, viewer);
    request.viewer = viewer;
}

/** The hook that sets `request.viewer`, or refuses. */
export function admit(ctx, access) {
    if (![access].flat().every((name) => CALLERS[name] || PERMISSIONS.includes(name)))
        throw new Error(`"${access}" is not an access level.`);
    return async (request) => {
        const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
        if (!token) throw signedOut();
        await seat(ctx, request, access, await viewerOfToken(ctx, token));
    };
}

/** The hook that looks again once a body has arrived, since its sender can take as long as they like. */
export const admitAgain = (ctx, access) => async (request) =>
    request.body && seat(ctx, request, access, await viewerOfSession(ctx, request.viewer.sessionId));
