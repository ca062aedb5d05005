export { admit, admitAgain, isAdmitted, originOf, wrongRole } from './access.js';
export { clearCookie, handOver, presented, tokensSchema } from './cookie.js';
export { isKnownDevice, noteDevice } from './devices.js';
export {
    accessTokenOf,
    endSessionHolding,
    endSessions,
    endSessionsOf,
    renewSession,
    startSession,
} from './tokens.js';
export { deactivated, viewerOfSession, viewerOfToken } from './viewer.js';
