import * as z from 'zod';
import { companyFields } from './company.js';
import { emailField, lineField } from './fields.js';
import { TOKEN_PERMISSIONS } from './permissions.js';
import { faults } from './wording.js';

const say = faults('accountField', {
    passwordTooLong: 'That password is too long.',
    enterPassword: 'Enter your password.',
    choosePassword: 'Choose a password.',
    passwordTooShort: 'Use at least {min} characters.',
    enterCode: 'Enter your invite code.',
    enterLogin: 'Enter your e-mail address or employee number.',
    notAServer: 'Enter an address such as hr.example.com.',
    enterFactor: 'Enter the code.',
    choosePermission: 'Choose at least one right.',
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

/** An authenticator app's code, or a recovery code. */
const factorField = z
    .string({ error: say.enterFactor() })
    .max(64)
    .overwrite(plainInviteCode)
    .min(1, say.enterFactor());

export const passwordSchema = z.object({ password: givenPasswordField });
export const factorSchema = z.object({ secondFactor: factorField });
export const bothFactorsSchema = passwordSchema.extend(factorSchema.shape);

export const isAddress = (login) => login.includes('@');

/** The app's form, whose one `login` field takes either. */
export const signInFormSchema = passwordSchema.extend({
    login: z.string({ error: say.enterLogin() }).trim().min(1, say.enterLogin()),
    company: z
        .string()
        .trim()
        .transform((name) => name || null)
        .optional(),
    secondFactor: z
        .string()
        .trim()
        .transform((code) => code || undefined)
        .optional(),
});

const SERVER = /^(https?:\/\/)?([\w.-]+(:\d+)?)(\/.*)?$/;

/** The server that a phone is told to use. */
export const serverSchema = z.object({
    address: z
        .string({ error: say.notAServer() })
        .trim()
        .toLowerCase()
        .regex(SERVER, say.notAServer())
        .transform((address) =>
            address.replace(SERVER, (whole, scheme, host) => (scheme || 'https://') + host),
        ),
});

export const forgottenSchema = z.object({ email: emailField });

export const redeemSchema = z.object({
    code: z.string({ error: say.enterCode() }).max(64).overwrite(plainInviteCode).min(1, say.enterCode()),
    password: newPasswordField,
    secondFactor: factorField.optional(),
});

export const passwordChangeSchema = z.object({
    currentPassword: givenPasswordField,
    newPassword: newPasswordField,
});

export const companySchema = z.object({
    name: companyFields.name,
    timeZone: companyFields.timeZone.default('UTC'),
    currency: companyFields.currency.default('USD'),
    adminName: lineField('Your name', 120),
    adminEmail: emailField,
});

export const setupSchema = companySchema.extend({
    token: z.string({ error: say.noSetupToken() }).max(200),
    password: newPasswordField,
});

export const apiTokenSchema = z.object({
    name: lineField('The name', 80),
    permissions: z
        .array(z.enum(TOKEN_PERMISSIONS), { error: say.choosePermission() })
        .min(1, say.choosePermission())
        .max(20)
        .transform((chosen) => TOKEN_PERMISSIONS.filter((permission) => chosen.includes(permission))),
});
