import * as z from 'zod';
import { utcOffsetsOf, utcOffsetsSchema } from '../../platform/timeZones.js';
import { brandOf, brandSchema } from '../../core/company/index.js';
import { companyOf, employeeSchema, readPerson } from '../../core/people/index.js';
import { permissionsOf } from '../../core/permissions/index.js';

const LIMITED = ['leaver', 'enrolling'];

export const meSchema = employeeSchema.extend({
    permissions: z.array(z.string()),
    limitedAs: z.enum(LIMITED).nullable(),
    secondFactorResetAt: z.string().nullable(),
    company: brandSchema.extend({
        timeZone: z.string(),
        utcOffsets: utcOffsetsSchema,
        currency: z.string(),
        language: z.string(),
        moodMinGroup: z.int(),
        sendsMail: z.boolean(),
        requiresSecondFactor: z.boolean(),
    }),
});

export async function readMe(ctx, viewer) {
    const company = await companyOf(ctx, viewer);
    return {
        ...(await readPerson(ctx, viewer, viewer.id)),
        permissions: permissionsOf(viewer),
        limitedAs: LIMITED.includes(viewer.role) ? viewer.role : null,
        company: {
            ...company,
            ...brandOf(company),
            language: company.language ?? 'en',
            utcOffsets: utcOffsetsOf(company.timeZone),
            sendsMail: Boolean(ctx.mail),
            requiresSecondFactor: Boolean(company.secondFactorRequiredAt),
        },
    };
}
