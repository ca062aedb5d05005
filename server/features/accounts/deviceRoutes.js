import * as z from 'zod';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { found } from '../../platform/errors.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { endSessions, lastRenewalOf } from '../../core/sessions/index.js';
import { pageFields } from '../../platform/http/listFields.js';
import { say } from './wording.js';

const deviceSchema = z.object({
    id: z.string(),
    browser: z.string().nullable(),
    system: z.string().nullable(),
    lastUsedAt: z.string(),
    isThisDevice: z.boolean(),
});

const signInsOf = (ctx, viewer) =>
    ctx.db
        .selectFrom('sessions')
        .select(['id', 'browser', 'system', 'expiresAt'])
        .where((eb) => eb.and({ employeeId: viewer.id, ended: false }))
        .where('expiresAt', '>', ctx.now());

async function listDevices(ctx, viewer, page) {
    const by = { 'sessions.expiresAt': 'string', 'sessions.id': 'string' };
    return mapPage(await paginate(signInsOf(ctx, viewer), page, { by }), (session) => ({
        ...session,
        lastUsedAt: lastRenewalOf(session),
        isThisDevice: session.id === viewer.sessionId,
    }));
}

const endDevice = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        found(await signInsOf(tx, viewer).where('id', '=', id).executeTakeFirst(), say.noDevice());
        await endSessions(tx, (eb) => eb('id', '=', id));
    });

export const deviceRoutes = [
    {
        method: 'GET',
        url: '/me/devices',
        access: ['member', 'leaver'],
        summary: 'List the devices on which you are signed in, last used first',
        query: z.object(pageFields),
        response: pageOf(deviceSchema),
        handler: (ctx, { viewer, query }) => listDevices(ctx, viewer, query),
    },
    {
        method: 'DELETE',
        url: '/me/devices/:id',
        access: ['member', 'leaver'],
        summary: 'Sign one of your devices out',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => endDevice(ctx, viewer, params.id),
    },
];
