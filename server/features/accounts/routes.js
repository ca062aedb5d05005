import * as z from 'zod';
import { forgottenSchema, passwordChangeSchema, redeemSchema, setupSchema } from '../../../rules/accounts.js';
import { countOf } from '../../platform/database/rows.js';
import { NO_CONTENT } from '../../platform/http/schemas.js';
import { employeeSchema, photoSchema, setPhoto } from '../../core/people/index.js';
import {
    clearCookie,
    endSessionHolding,
    handOver,
    noteDevice,
    originOf,
    presented,
    renewSession,
    tokensSchema,
} from '../../core/sessions/index.js';
import { setUpFirstCompany } from './companies.js';
import { askForReset } from './forgotten.js';
import { meSchema, readMe } from './me.js';
import { changePassword, redeemInvite, signIn } from './signIn.js';
import { signInSchema } from './signInSchema.js';

const tokenField = z.string().max(200).nullish();
const refreshSchema = z.object({ refreshToken: tokenField });

/** A public route that answers with tokens and the employee, who is null for a kiosk. */
const entrance = (url, summary, body, enter) => ({
    method: 'POST',
    url,
    access: 'public',
    summary,
    body: body.safeExtend({ deviceId: tokenField }),
    response: tokensSchema.extend({ employee: meSchema.nullable() }),
    handler: async (ctx, call) => {
        const caller = {
            address: call.request.ip,
            deviceId: presented(call, 'deviceId'),
            userAgent: call.request.headers['user-agent'],
        };
        const { viewer, ...tokens } = await enter(ctx, call, caller);
        tokens.deviceId = await noteDevice(ctx, viewer.sessionId, caller);
        const employee =
            viewer.role === 'kiosk'
                ? null
                : await readMe(ctx, { ...viewer, origin: originOf(ctx, call.request) });
        return { ...handOver(ctx, call, tokens), employee };
    },
});

export const accountRoutes = [
    entrance('/auth/setup', 'Set up the first company and its admin', setupSchema, (ctx, { body }) =>
        setUpFirstCompany(ctx, body),
    ),
    entrance('/auth/login', 'Sign in', signInSchema, (ctx, { body }, caller) => signIn(ctx, body, caller)),
    entrance('/auth/redeem', 'Choose a password with an invite code', redeemSchema, (ctx, { body }, caller) =>
        redeemInvite(ctx, body, caller),
    ),
    entrance('/auth/refresh', 'Renew both tokens', refreshSchema, (ctx, call) =>
        renewSession(ctx, presented(call, 'refreshToken')),
    ),
    {
        method: 'GET',
        url: '/auth/options',
        access: 'public',
        summary:
            'Read what a sign-in form must know: whether a number needs its company, and whether resets go by e-mail',
        response: z.object({ needsCompany: z.boolean(), resetsByMail: z.boolean() }),
        handler: async (ctx) => ({
            needsCompany: (await countOf(ctx.db.selectFrom('companies'))) > 1,
            resetsByMail: Boolean(ctx.mail),
        }),
    },
    {
        method: 'POST',
        url: '/auth/forgot',
        access: 'public',
        summary: 'Have a code for a new password e-mailed. The answer is the same for an unknown address',
        body: forgottenSchema,
        response: NO_CONTENT,
        handler: (ctx, { body, request }) => askForReset(ctx, body, { address: request.ip }),
    },
    {
        method: 'POST',
        url: '/auth/logout',
        access: 'public',
        summary: 'Sign out',
        body: refreshSchema,
        response: NO_CONTENT,
        handler: async (ctx, call) => {
            await ctx.transaction((tx) => endSessionHolding(tx, presented(call, 'refreshToken')));
            clearCookie(ctx, call);
        },
    },
    {
        method: 'GET',
        url: '/me',
        access: ['member', 'leaver', 'enrolling'],
        summary: 'Read the signed-in employee and their company',
        response: meSchema,
        handler: (ctx, { viewer }) => readMe(ctx, viewer),
    },
    {
        method: 'PUT',
        url: '/me/photo',
        access: 'member',
        summary: 'Replace your photo',
        body: photoSchema,
        response: employeeSchema,
        handler: (ctx, { viewer, body }) => setPhoto(ctx, viewer, viewer.id, body),
    },
    {
        method: 'PUT',
        url: '/me/password',
        access: ['member', 'leaver'],
        summary: 'Change your password, which signs out your other devices',
        body: passwordChangeSchema,
        response: NO_CONTENT,
        handler: (ctx, { viewer, body }) => changePassword(ctx, viewer, body),
    },
];
