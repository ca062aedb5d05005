export { admit, admitAgain, isAdmitted, originOf } from './access.js';
export { makerIsAdmin, newApiToken } from './apiTokens.js';
export { clearCookie, handOver, presented, tokensSchema } from './cookie.js';
export { isKnownDevice, noteDevice } from './devices.js';
export { deactivated, wrongRole } from './refusals.js';
export {
    accessTokenOf,
    endOtherSessions,
    endSessionHolding,
    endSessions,
    endSessionsOf,
    lastRenewalOf,
    renewSession,
    startSession,
} from './tokens.js';
export { viewerOfSession, viewerOfToken } from './viewer.js';
