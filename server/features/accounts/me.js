import * as z from 'zod';
import { companyOf, employeeSchema, readPerson } from '../../core/people/index.js';
import { permissionsOf } from '../../core/permissions/index.js';

export const meSchema = employeeSchema.extend({
    permissions: z.array(z.string()),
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
    permissions: permissionsOf(viewer),
    company: { ...(await companyOf(ctx, viewer)), sendsMail: Boolean(ctx.mail) },
});
