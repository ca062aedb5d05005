import * as z from 'zod';
import { isAdmitted } from '../../core/sessions/index.js';

export const routes = [
    {
        method: 'GET',
        url: '/console',
        access: 'directory',
        summary: "Count what needs the caller's attention, in each of their tools",
        response: z.record(z.string(), z.number().nullable()),
        handler: async (ctx, { viewer }) => {
            const figures = Object.entries(ctx.registry.figures)
                .filter(([, { access }]) => isAdmitted(viewer, access))
                .map(async ([name, { count }]) => [name, await count(ctx, viewer)]);
            return Object.fromEntries(await Promise.all(figures));
        },
    },
];
