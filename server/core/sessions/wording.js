import { phrases } from '../../../rules/wording.js';

export const say = phrases('session', {
    deactivated: 'Access removed, contact HR',
    signedOut: 'Sign in to continue.',
    expired: 'Your sign-in needs renewing.',
    left: 'You have left the company, so you can only open your own files.',
    secondFactorRequired: 'Set up two-step sign-in to continue.',
    notForTokens: 'This API token does not allow this.',
    wrongRole: 'Your role does not allow this.',
});
