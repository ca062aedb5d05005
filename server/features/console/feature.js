import * as z from 'zod';

export const routes = [
    {
        method: 'GET',
        url: '/console',
        access: 'directory',
        summary: "Count what needs HR's attention",
        response: z.record(z.string(), z.number().nullable()),
        handler: async (ctx, { viewer }) => {
            const figures = Object.entries(ctx.registry.figures).map(async ([name, count]) => [
                name,
                await count(ctx, viewer),
            ]);
            return Object.fromEntries(await Promise.all(figures));
        },
    },
];
