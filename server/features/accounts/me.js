import * as z from 'zod';
import { companyOf, employeeSchema, readPerson } from '../people/index.js';

export const meSchema = employeeSchema.extend({
    company: z.object({
        id: z.string(),
        name: z.string(),
        timeZone: z.string(),
        currency: z.string(),
        moodMinGroup: z.int(),
        sendsMail: z.boolean(),
    }),
});

export const readMe = async (ctx, viewer) => ({
    ...(await readPerson(ctx, viewer, viewer.id)),
    company: { ...(await companyOf(ctx, viewer)), sendsMail: Boolean(ctx.mail) },
});
