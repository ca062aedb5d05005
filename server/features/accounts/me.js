import * as z from 'zod';
import { utcOffsetsOf, utcOffsetsSchema } from '../../platform/timeZones.js';
import { companyOf, employeeSchema, readPerson } from '../../core/people/index.js';
import { permissionsOf } from '../../core/permissions/index.js';

export const meSchema = employeeSchema.extend({
    permissions: z.array(z.string()),
    company: z.object({
        id: z.string(),
        name: z.string(),
        timeZone: z.string(),
        utcOffsets: utcOffsetsSchema,
        currency: z.string(),
        language: z.string(),
        moodMinGroup: z.int(),
        sendsMail: z.boolean(),
    }),
});

export async function readMe(ctx, viewer) {
    const company = await companyOf(ctx, viewer);
    return {
        ...(await readPerson(ctx, viewer, viewer.id)),
        permissions: permissionsOf(viewer),
        company: {
            ...company,
            language: company.language ?? 'en',
            utcOffsets: utcOffsetsOf(company.timeZone),
            sendsMail: Boolean(ctx.mail),
        },
    };
}
