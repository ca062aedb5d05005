import * as z from 'zod';
import { kioskExitSchema, pairingSchema } from '../../../rules/kiosk.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { employeeSchema, photoSchema, setPhoto } from '../../core/people/index.js';
import { clearCookie, handOver, tokensSchema } from '../../core/sessions/index.js';
import { pageFields, searchField } from '../../platform/http/listFields.js';
import { exitKiosk, pairKiosk, revokeKiosk } from './actions.js';
import { listKiosks, searchPeople } from './queries.js';

const kioskSchema = z.object({
    id: z.string(),
    companyId: z.string(),
    label: z.string(),
    pairedAt: z.string(),
    active: z.boolean(),
});

const matchSchema = employeeSchema.pick({
    id: true,
    fullName: true,
    employeeNumber: true,
    photoFileId: true,
    photoUrl: true,
});

export const routes = [
    {
        method: 'POST',
        url: '/kiosks',
        access: 'administer',
        summary: "Turn this device into a kiosk, which ends the admin's sign-in on it",
        body: pairingSchema,
        status: 201,
        response: kioskSchema.extend(tokensSchema.shape),
        handler: async (ctx, call) => {
            const { kiosk, tokens } = await pairKiosk(ctx, call.viewer, call.body);
            return { ...kiosk, ...handOver(ctx, call, tokens) };
        },
    },
    {
        method: 'GET',
        url: '/kiosks',
        access: 'administer',
        summary: 'List the paired kiosks, newest first',
        query: z.object(pageFields),
        response: pageOf(kioskSchema),
        handler: (ctx, { viewer, query }) => listKiosks(ctx, viewer, query),
    },
    {
        method: 'DELETE',
        url: '/kiosks/:id',
        access: 'administer',
        summary: 'Revoke a kiosk',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => revokeKiosk(ctx, viewer, params.id),
    },
    {
        method: 'GET',
        url: '/kiosk/people',
        access: 'kiosk',
        summary: 'Find current employees by name or number',
        query: z.object({ ...pageFields, q: searchField }),
        response: pageOf(matchSchema),
        handler: (ctx, { viewer, query }) => searchPeople(ctx, viewer, query),
    },
    {
        method: 'PUT',
        url: '/kiosk/people/:id/photo',
        access: 'kiosk',
        summary: "Replace an employee's photo",
        body: photoSchema,
        response: matchSchema,
        handler: (ctx, { viewer, params, body }) => setPhoto(ctx, viewer, params.id, body),
    },
    {
        method: 'POST',
        url: '/kiosk/exit',
        access: 'kiosk',
        summary: 'Leave kiosk mode with the PIN',
        body: kioskExitSchema,
        response: NO_CONTENT,
        handler: async (ctx, call) => {
            await exitKiosk(ctx, call.viewer, call.body);
            clearCookie(ctx, call);
        },
    },
];
