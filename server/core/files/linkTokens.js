import { SECOND } from '../../../rules/days.js';
import { forbidden, found } from '../../platform/errors.js';
import { viewerOfSession } from '../sessions/index.js';
import { say } from './wording.js';

const LINK_SECONDS = 300;

const expiryMs = (ctx) => ctx.nowMs() + LINK_SECONDS * SECOND;

/** The signature of a link. It holds for five minutes, for one `purpose` and one sign-in. */
export const tokenFor = (ctx, viewer, purpose) => ctx.keys.seal(purpose, viewer.sessionId, expiryMs(ctx));

/** When a link that is signed now expires. */
export const linkExpiry = (ctx) => new Date(expiryMs(ctx)).toISOString();

/** The person to whom a link was given, as they are now, or a refusal. */
export function holderOfToken(ctx, purpose, token) {
    const link = found(ctx.keys.unseal(purpose, token), say.gone());
    if (link.expiresMs <= ctx.nowMs()) throw forbidden(say.linkExpired(), 'link_expired');
    return viewerOfSession(ctx, link.value);
}
