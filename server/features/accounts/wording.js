import { phrases } from '../../../rules/wording.js';

export const say = phrases('account', {
    wrongPassword: 'Wrong e-mail or password.',
    wrongNumber: 'Wrong employee number or password.',
    companyNeeded: 'Enter the name of your company too.',
    wrongCode: 'This code is wrong, used or expired. Ask an admin for a new one.',
    samePassword: 'Choose a password that differs from your old one.',
    notCurrentPassword: 'That is not your current password.',
    wrongSetupLink: 'This set-up link is wrong or was already used.',
    noDevice: 'This device is no longer signed in.',

    noResetByMail: 'This server sends no e-mail. Ask an admin for a new code.',
    resetSubject: 'Choose a new HR Hub password',
    resetText:
        'To choose a new password for HR Hub at {company}, enter the code {code} under "I have a code". It works once, for a limited time.',
    resetNotYou: 'If you did not ask for this, you need do nothing: your password has not changed.',

    factorNeeded: 'Enter the code from your authenticator app.',
    wrongFactor: 'That code is wrong or was already used.',
    factorFromBackup:
        'This server was restored from a backup, so your authenticator app no longer works. Enter a recovery code, then set the app up again.',
    setUpExpired: 'This took too long. Start again.',
    factorIsOn: 'Two-step sign-in is already on.',
    factorIsOff: 'Two-step sign-in is off.',
    notOwnFactor: 'Turn your own two-step sign-in off in your profile.',
    ownFactorFirst: 'Set up your own two-step sign-in first.',
    factorOn: 'Turned on two-step sign-in for {name}',
    factorOff: 'Turned off two-step sign-in for {name}',
    factorRequired: 'Required two-step sign-in of all who have rights over others',
    factorOptional: 'Stopped requiring two-step sign-in',
    factorResetSubject: 'Your two-step sign-in was turned off',
    factorResetText:
        'An admin at {company} turned off two-step sign-in for your HR Hub account. If you did not ask for this, report it at once. You can set it up again in your profile.',

    noToken: 'This API token is not available.',
    tokenName: 'API token "{name}"',
    tokenMade: 'Made the API token "{name}" for {permissions}',
    tokenRevoked: 'Revoked the API token "{name}"',
});
