import { phrases } from '../../../rules/wording.js';

export const say = phrases('session', {
    deactivated: 'Access removed, contact HR',
    signedOut: 'Sign in to continue.',
    expired: 'Your sign-in needs renewing.',
    wrongRole: 'Your role does not allow this.',
});
