import { phrases } from '../../../rules/wording.js';

export const say = phrases('account', {
    wrongPassword: 'Wrong e-mail or password.',
    wrongCode: 'This code is wrong, used or expired. Ask HR for a new one.',
    notCurrentPassword: 'That is not your current password.',
    wrongSetupLink: 'This set-up link is wrong or was already used.',
});
