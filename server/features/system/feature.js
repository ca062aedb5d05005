import { sql } from 'kysely';
import * as z from 'zod';
import { DAY, SECOND } from '../../../rules/days.js';
import { unavailable } from '../../platform/http/errorReplies.js';
import { BYTES } from '../../platform/http/schemas.js';

export const routes = [
    {
        method: 'GET',
        url: '/health',
        access: 'public',
        summary: 'Answer 200 when the server is ready',
        response: z.object({ product: z.literal('hr-hub') }),
        handler: async (ctx) => {
            await sql`select 1`.execute(ctx.db);
            if (!ctx.bus.isConnected()) throw unavailable();
            return { product: 'hr-hub' };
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

export const jobs = {
    'database.emptyLog': { everyMs: 20 * SECOND, run: (ctx) => ctx.erasure?.emptyLog() },
    'database.compact': { everyMs: DAY, run: (ctx) => ctx.erasure?.compact() },
};
