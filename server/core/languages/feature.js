import { gzipSync } from 'node:zlib';
import Negotiator from 'negotiator';
import * as z from 'zod';
import { languageField } from '../../../rules/languages.js';
import { found } from '../../platform/errors.js';
import { BYTES, NO_CONTENT } from '../../platform/http/schemas.js';
import { digest } from '../../platform/keys.js';
import { checkLanguage } from './check.js';
import { say } from './wording.js';

const languageSchema = z.object({
    code: z.string(),
    name: z.string(),
    locale: z.string(),
    direction: z.enum(['ltr', 'rtl']),
    firstDay: z.int(),
});

const packed = new WeakMap();

function appPartOf(language) {
    if (!packed.has(language)) {
        const app = Object.fromEntries(Object.entries(language.app).filter(([, text]) => text));
        const json = JSON.stringify({ ...languageSchema.parse(language), app });
        packed.set(language, { json, gzip: gzipSync(json), etag: `W/"${digest(json)}"` });
    }
    return packed.get(language);
}

function sendCatalogue(ctx, { params, request, reply }) {
    const { json, gzip, etag } = appPartOf(found(ctx.languages.named(params.code), say.absent()));
    reply
        .type('application/json; charset=utf-8')
        .headers({ etag, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
    if (request.headers['if-none-match'] === etag) return void reply.code(304);
    if (!new Negotiator(request).encoding(['gzip'])) return json;
    reply.header('content-encoding', 'gzip');
    return gzip;
}

/** Before sign-in the company is known only where the server has one. */
async function listLanguages({ db, languages }) {
    const [company = {}, another] = await db.selectFrom('companies').select('language').limit(2).execute();
    return { items: languages.all, companyLanguage: languages.of({}, another ? {} : company).code };
}

async function chooseLanguage(ctx, { viewer, body: { language } }) {
    checkLanguage(ctx, language);
    await ctx.transaction(({ db }) =>
        db.updateTable('employees').set({ language }).where('id', '=', viewer.id).execute(),
    );
}

export const routes = [
    {
        method: 'GET',
        url: '/languages',
        access: 'public',
        summary: 'List the languages of this server',
        response: z.object({ items: z.array(languageSchema), companyLanguage: z.string() }),
        handler: listLanguages,
    },
    {
        method: 'GET',
        url: '/languages/:code',
        access: 'public',
        summary: 'Read the app’s messages in a language',
        params: { code: languageField },
        response: BYTES,
        handler: sendCatalogue,
    },
    {
        method: 'PUT',
        url: '/me/language',
        access: ['member', 'leaver', 'enrolling'],
        summary: 'Choose your language, or with null follow your device',
        body: z.object({ language: languageField.nullable() }),
        response: NO_CONTENT,
        handler: chooseLanguage,
    },
];
