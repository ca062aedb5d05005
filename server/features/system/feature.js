import { sql } from 'kysely';
import * as z from 'zod';
import { DAY, MINUTE, SECOND } from '../../../rules/days.js';
import { unavailable } from '../../platform/http/errorReplies.js';
import { BYTES } from '../../platform/http/schemas.js';
import { serverSubject } from './access.js';
import { keepRoom, warnOfDisk } from './room.js';

export const routes = [
    {
        method: 'GET',
        url: '/health',
        access: 'public',
        summary: 'Answer 200 when the server is ready, with the state of its disk',
        response: z.object({ product: z.literal('hr-hub'), disk: z.enum(['ok', 'low', 'full']) }),
        handler: async (ctx) => {
            await sql`select 1`.execute(ctx.db);
            if (!ctx.bus.isConnected()) throw unavailable();
            return { product: 'hr-hub', disk: await ctx.disk.state() };
        },
    },
    {
        method: 'GET',
        url: '/openapi.json',
        access: 'public',
        summary: 'Describe this API',
        response: BYTES,
        handler: (ctx, { request }) => request.server.swagger(),
    },
];

export const subjects = { server: serverSubject };

export const attach = keepRoom;

export const jobs = {
    'disk.warn': { everyMs: MINUTE, run: warnOfDisk },
    'database.emptyLog': {
        everyMs: 20 * SECOND,
        run: (ctx) => ctx.erasure && ctx.disk.withReserve(ctx.erasure.emptyLog),
    },
    'database.compact': { everyMs: DAY, run: (ctx) => ctx.erasure?.compact() },
};
