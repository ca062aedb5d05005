import * as z from 'zod';
import { bothFactorsSchema, factorSchema, passwordSchema } from '../../../rules/accounts.js';
import { NO_CONTENT } from '../../platform/http/schemas.js';
import {
    finishSetUp,
    renewRecoveryCodes,
    requireFactor,
    resetFactorOf,
    startSetUp,
    turnFactorOff,
} from './enrolment.js';
import { factorOf } from './secondFactors.js';

const OWNERS = ['member', 'leaver'];
const recoverySchema = z.object({ recoveryCodes: z.array(z.string()) });

export const secondFactorRoutes = [
    {
        method: 'GET',
        url: '/me/second-factor',
        access: [...OWNERS, 'enrolling'],
        summary: 'Read whether you have a second factor, and how many recovery codes are left',
        response: z.object({ isOn: z.boolean(), recoveryCodesLeft: z.int() }),
        async handler(ctx, { viewer }) {
            const factor = await factorOf(ctx, viewer.id);
            return { isOn: Boolean(factor), recoveryCodesLeft: factor?.recoveryHashes.length ?? 0 };
        },
    },
    {
        method: 'POST',
        url: '/me/second-factor/start',
        access: [...OWNERS, 'enrolling'],
        summary: 'Get a secret for an authenticator app',
        body: passwordSchema,
        response: z.object({ ticket: z.string(), secret: z.string(), uri: z.string(), qrCode: z.string() }),
        handler: (ctx, { viewer, body }) => startSetUp(ctx, viewer, body),
    },
    {
        method: 'PUT',
        url: '/me/second-factor',
        access: [...OWNERS, 'enrolling'],
        summary: "Turn your second factor on with the app's first code, which signs out your other devices",
        body: factorSchema.extend({ ticket: z.string().max(200) }),
        response: recoverySchema,
        handler: (ctx, { viewer, body }) => finishSetUp(ctx, viewer, body),
    },
    {
        method: 'POST',
        url: '/me/second-factor/remove',
        access: OWNERS,
        summary: 'Turn your second factor off',
        body: bothFactorsSchema,
        response: NO_CONTENT,
        handler: (ctx, { viewer, body }) => turnFactorOff(ctx, viewer, body),
    },
    {
        method: 'POST',
        url: '/me/recovery-codes',
        access: OWNERS,
        summary: 'Replace your recovery codes',
        body: bothFactorsSchema,
        response: recoverySchema,
        handler: (ctx, { viewer, body }) => renewRecoveryCodes(ctx, viewer, body),
    },
    {
        method: 'DELETE',
        url: '/people/:id/second-factor',
        access: 'administer',
        summary: 'Reset the second factor of someone who has lost it',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => resetFactorOf(ctx, viewer, params.id),
    },
    {
        method: 'PUT',
        url: '/company/second-factor',
        access: 'administer',
        summary: 'Require a second factor of all who have rights over others, or stop requiring it',
        body: z.object({ required: z.boolean() }),
        response: NO_CONTENT,
        handler: (ctx, { viewer, body }) => requireFactor(ctx, viewer, body),
    },
];
