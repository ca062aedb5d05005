import * as z from 'zod';
import { isTimeZone } from './days.js';
import { emailField, lineField } from './fields.js';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_DAYS = 14;
export const PASSWORD_MIN = 8;
const PASSWORD_MAX = 256;

/** A code as it is stored, whatever its case, spaces and dashes when typed. */
export const plainInviteCode = (code) => code.toUpperCase().replace(/[\s\p{Pd}]/gu, '');

export const inviteLink = (origin, code) => `${origin}/app/invite?code=${code}`;

const passwordField = (missing) =>
    z.string({ error: missing }).min(1, missing).max(PASSWORD_MAX, 'That password is too long.');

const givenPasswordField = passwordField('Enter your password.');

const newPasswordField = passwordField('Choose a password.').min(
    PASSWORD_MIN,
    `Use at least ${PASSWORD_MIN} characters.`,
);

export const signInSchema = z.object({ email: emailField, password: givenPasswordField });

export const redeemSchema = z.object({
    code: z
        .string({ error: 'Enter your invite code.' })
        .max(64)
        .overwrite(plainInviteCode)
        .min(1, 'Enter your invite code.'),
    password: newPasswordField,
});

export const passwordChangeSchema = z.object({
    currentPassword: givenPasswordField,
    newPassword: newPasswordField,
});

export const companySchema = z.object({
    name: lineField('The company name', 120),
    timeZone: lineField('The time zone', 64)
        .refine(isTimeZone, 'Enter a time zone such as Europe/Lisbon.')
        .default('UTC'),
    currency: lineField('The currency', 16)
        .toUpperCase()
        .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code such as EUR.')
        .default('USD'),
    adminName: lineField('Your name', 120),
    adminEmail: emailField,
});

export const setupSchema = companySchema.extend({
    token: z.string({ error: 'Open the set-up link that the server printed.' }).max(200),
    password: newPasswordField,
});
