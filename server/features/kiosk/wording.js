import { phrases } from '../../../rules/wording.js';

export const say = phrases('kiosk', {
    gone: 'This kiosk is not available.',
    wrongPin: 'That PIN is wrong.',
    paired: 'Paired the kiosk {label}',
    revoked: 'Revoked the kiosk {label}',
    left: 'The kiosk {label} was left with its PIN',
});
