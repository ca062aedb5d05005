import * as z from 'zod';
import { TOKEN_PERMISSIONS } from '../../../rules/permissions.js';
import { idField } from '../../../rules/fields.js';
import { MOST_FILES_A_CALL } from '../../../rules/files.js';
import { Refusal, found } from '../../platform/errors.js';
import { BYTES } from '../../platform/http/schemas.js';
import { sendStored } from '../../platform/http/sendStored.js';
import { word } from '../../platform/wording.js';
import { followLink, issueLink } from './links.js';
import { receiveUpload, receiveUploads, uploadFields } from './receive.js';
import { whileReadable } from './whileReadable.js';
import { say } from './wording.js';

const variantField = z.enum(['full', 'thumb']).default('full');

const linkSchema = z.object({
    fileId: z.string(),
    variant: z.string(),
    url: z.string(),
    expiresAt: z.string(),
    name: z.string(),
    mime: z.string(),
    size: z.int(),
});

const uploadForm = uploadFields.extend({ file: z.file() });
const uploadSchema = z.object({ id: z.string(), name: z.string(), mime: z.string(), size: z.int() });
const uploadView = ({ id, name, mime, variants }) => ({ id, name, mime, size: variants.full.size });

const outcomeView =
    ({ language }) =>
    (outcome) =>
        outcome instanceof Refusal
            ? { file: null, message: word(outcome.phrase, language) }
            : { file: uploadView(outcome), message: null };

export const routes = [
    {
        method: 'POST',
        url: '/files',
        access: ['member', 'kiosk', ...TOKEN_PERMISSIONS],
        summary: 'Upload a file',
        form: uploadForm,
        status: 201,
        response: uploadSchema,
        handler: async (ctx, { viewer, request }) => uploadView(await receiveUpload(ctx, viewer, request)),
    },
    {
        method: 'POST',
        url: '/files/many',
        access: ['announce', 'documents', 'payslips'],
        summary: `Upload up to ${MOST_FILES_A_CALL} files, repeating the fields for each`,
        form: uploadForm,
        status: 201,
        response: z.object({
            items: z.array(z.object({ file: uploadSchema.nullable(), message: z.string().nullable() })),
        }),
        handler: async (ctx, { viewer, request }) => ({
            items: (await receiveUploads(ctx, viewer, request)).map(outcomeView(viewer)),
        }),
    },
    {
        method: 'GET',
        url: '/files/:id/link',
        access: ['member', 'leaver'],
        summary: 'Get a 5-minute link to a file',
        query: z.object({ variant: variantField }),
        response: linkSchema,
        handler: async (ctx, { viewer, params, query }) =>
            found(await issueLink(ctx, viewer, params.id, query.variant), say.gone()),
    },
    {
        method: 'POST',
        url: '/files/links',
        access: ['member', 'leaver'],
        summary: 'Get links to several files; those that the caller may not read are left out',
        body: z.object({ files: z.array(z.object({ fileId: idField, variant: variantField })).max(100) }),
        response: z.object({ items: z.array(linkSchema) }),
        handler: async (ctx, { viewer, body }) => {
            const links = await Promise.all(
                body.files.map(({ fileId, variant }) => issueLink(ctx, viewer, fileId, variant)),
            );
            return { items: links.filter(Boolean) };
        },
    },
    {
        method: 'GET',
        url: '/content/:id/:token/:variant',
        access: 'public',
        summary: 'Read a file through its signed link',
        params: { token: z.string(), variant: z.string() },
        response: BYTES,
        async handler(ctx, call) {
            const { viewer, ...file } = await followLink(ctx, call.params);
            return whileReadable(ctx, viewer, call.params.id, await sendStored(ctx, call, file));
        },
    },
];
