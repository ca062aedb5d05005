import { forbidden } from '../../platform/errors.js';
import { signedOut, viewerOfToken } from './viewer.js';

/** The roles that each value of a route's `access` lets in. `public` needs no sign-in. */
export const ROLES_ADMITTED = {
    member: ['employee', 'hr', 'admin'],
    staff: ['hr', 'admin'],
    admin: ['admin'],
    kiosk: ['kiosk'],
    memberOrKiosk: ['employee', 'hr', 'admin', 'kiosk'],
};

export const wrongRole = () => forbidden('Your role does not allow this.');

/** The address at which the caller reaches this server. */
export const originOf = (ctx, request) => ctx.settings.publicUrl ?? `${request.protocol}://${request.host}`;

/** The hook that sets `request.viewer`, or refuses. */
export function admit(ctx, access) {
    const roles = ROLES_ADMITTED[access];
    if (!roles) throw new Error(`"${access}" is not an access level.`);
    return async (request) => {
        const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
        if (!token) throw signedOut();
        const viewer = await viewerOfToken(ctx, token);
        if (!roles.includes(viewer.role)) throw wrongRole();
        viewer.origin = originOf(ctx, request);
        request.viewer = viewer;
    };
}
