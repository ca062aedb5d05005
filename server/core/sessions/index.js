export { admit, isAdmitted, originOf, wrongRole } from './access.js';
export { clearCookie, handOver, presentedRefreshToken, tokensSchema } from './cookie.js';
export {
    accessTokenOf,
    endSessionHolding,
    endSessions,
    endSessionsOf,
    renewSession,
    startSession,
} from './tokens.js';
export { deactivated, viewerOfSession, viewerOfToken } from './viewer.js';
