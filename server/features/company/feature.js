import * as z from 'zod';
import { companyChangeSchema } from '../../../rules/company.js';
import { idField } from '../../../rules/fields.js';
import { found } from '../../platform/errors.js';
import { BYTES } from '../../platform/http/schemas.js';
import { fileHeaders } from '../../platform/http/sendStored.js';
import { IN_ENGLISH } from '../../platform/languages.js';
import { brandSchema, logoBytes } from '../../core/company/index.js';
import { settingChoices } from './choices.js';
import { entranceOf } from './entrance.js';
import { firstSteps } from './firstSteps.js';
import { changeSettings, readSettings, settingsSchema } from './settings.js';
import { say } from './wording.js';

export const subjects = {
    company: {
        table: 'companies',
        visibleTo: (ctx, viewer) => (eb) => eb('companies.id', '=', viewer.companyId),
    },
};

export const routes = [
    {
        method: 'GET',
        url: '/company',
        access: 'member',
        summary: "Read the company's settings",
        response: settingsSchema,
        handler: (ctx, { viewer }) => readSettings(ctx, viewer),
    },
    {
        method: 'PATCH',
        url: '/company',
        access: 'administer',
        summary: "Change the company's name, logo, time zone, currency or language",
        body: companyChangeSchema,
        response: settingsSchema,
        handler: (ctx, { viewer, body }) => changeSettings(ctx, viewer, body),
    },
    {
        method: 'GET',
        url: '/company/first-steps',
        access: 'administer',
        summary: "List a new company's first steps, until all are done",
        response: z.object({ items: z.array(z.object({ step: z.string(), isDone: z.boolean() })) }),
        handler: async (ctx, { viewer }) => ({ items: await firstSteps(ctx, viewer) }),
    },
    {
        method: 'GET',
        url: '/company/choices',
        access: 'public',
        summary: 'List the time zones and currencies that a company can have',
        response: z.object({
            timeZones: z.array(z.string()),
            currencies: z.array(z.object({ code: z.string(), name: z.string() })),
        }),
        handler: (ctx, { request }) => settingChoices(ctx.languages.accepted(request) ?? IN_ENGLISH),
    },
    {
        method: 'GET',
        url: '/auth/company',
        access: 'public',
        summary: "Read the name and logo of the server's only company, or of the one with this id",
        query: z.object({ company: idField.optional() }),
        response: z.object({ isSetUp: z.boolean(), company: brandSchema.nullable() }),
        handler: (ctx, { query }) => entranceOf(ctx, query.company),
    },
    {
        method: 'GET',
        url: '/company/logo',
        access: 'public',
        summary: "Read a company's logo",
        query: z.object({ id: idField }),
        response: BYTES,
        async handler(ctx, { query, reply }) {
            const bytes = found(await logoBytes(ctx, query.id), say.noLogo());
            // A new logo has a new id.
            reply.header('cache-control', 'private, max-age=31536000, immutable');
            reply.headers(fileHeaders({ name: 'logo.jpg', mime: 'image/jpeg', inline: true }));
            return bytes;
        },
    },
];
