import * as z from 'zod';
import { isTimeZone } from './days.js';
import { emailField, lineField } from './fields.js';
import { faults } from './wording.js';

const say = faults('accountField', {
    passwordTooLong: 'That password is too long.',
    enterPassword: 'Enter your password.',
    choosePassword: 'Choose a password.',
    passwordTooShort: 'Use at least {min} characters.',
    enterCode: 'Enter your invite code.',
    notATimeZone: 'Enter a time zone such as Europe/Lisbon.',
    notACurrency: 'Enter a three-letter currency code such as EUR.',
    noSetupToken: 'Open the set-up link that the server printed.',
});

export const INVITE_CODE_LENGTH = 8;
export const INVITE_DAYS = 14;
export const PASSWORD_MIN = 8;
const PASSWORD_MAX = 256;

/** A code as it is stored, whatever its case, spaces and dashes when typed. */
export const plainInviteCode = (code) => code.toUpperCase().replace(/[\s\p{Pd}]/gu, '');

export const inviteLink = (origin, code) => `${origin}/app/invite?code=${code}`;

const passwordField = (missing) =>
    z.string({ error: missing }).min(1, missing).max(PASSWORD_MAX, say.passwordTooLong());

const givenPasswordField = passwordField(say.enterPassword());

const newPasswordField = passwordField(say.choosePassword()).min(
    PASSWORD_MIN,
    say.passwordTooShort({ min: PASSWORD_MIN }),
);

export const signInSchema = z.object({ email: emailField, password: givenPasswordField });

export const redeemSchema = z.object({
    code: z.string({ error: say.enterCode() }).max(64).overwrite(plainInviteCode).min(1, say.enterCode()),
    password: newPasswordField,
});

export const passwordChangeSchema = z.object({
    currentPassword: givenPasswordField,
    newPassword: newPasswordField,
});

export const companySchema = z.object({
    name: lineField('The company name', 120),
    timeZone: lineField('The time zone', 64).refine(isTimeZone, say.notATimeZone()).default('UTC'),
    currency: lineField('The currency', 16)
        .toUpperCase()
        .regex(/^[A-Z]{3}$/, say.notACurrency())
        .default('USD'),
    adminName: lineField('Your name', 120),
    adminEmail: emailField,
});

export const setupSchema = companySchema.extend({
    token: z.string({ error: say.noSetupToken() }).max(200),
    password: newPasswordField,
});
