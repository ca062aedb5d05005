import * as z from 'zod';
import { safeFileName } from '../../../rules/files.js';
import { BYTES } from '../../platform/http/schemas.js';
import { fileHeaders } from '../../platform/http/sendStored.js';
import { isAdmitted, originOf, wrongRole } from '../sessions/index.js';
import { holderOfToken, linkExpiry, tokenFor } from './linkTokens.js';

const linkSchema = z.object({ url: z.string(), expiresAt: z.string(), name: z.string(), mime: z.string() });

/**
 * Two routes for a file that is made on demand: `GET url` gives a 5-minute link, and the link gives the file.
 * `describe(ctx, { viewer, params, query })` refuses, or resolves to `{ name, mime, ...more }`. It runs again
 * when the link is used, and `send(ctx, call, described)` then resolves to `{ body, size }`.
 */
export function downloadRoutes({ url, access, tokens, summary, query: querySchema, describe, send }) {
    function addressOf({ params, query = {} }) {
        const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
        const path = url.replace(/:(\w+)/g, (_, name) => params[name]);
        return { path, search, purpose: `download ${path}?${search}` };
    }

    async function issue(ctx, call) {
        const { name, mime } = await describe(ctx, call);
        const { path, search, purpose } = addressOf(call);
        return {
            url: `${call.viewer.origin}${path}/${tokenFor(ctx, call.viewer, purpose)}?${search}`,
            expiresAt: linkExpiry(ctx),
            name: safeFileName(name),
            mime,
        };
    }

    async function follow(ctx, { params, query, request, reply }) {
        const holder = await holderOfToken(ctx, addressOf({ params, query }).purpose, params.token);
        const viewer = { ...holder, origin: originOf(ctx, request) };
        if (!isAdmitted(viewer, access)) throw wrongRole();

        const call = { viewer, params, query };
        const described = await describe(ctx, call);
        const { body, size } = await send(ctx, call, described);
        const headers = fileHeaders({ name: safeFileName(described.name), mime: described.mime });
        reply.headers({ ...headers, 'content-length': size });
        return body;
    }

    const shared = { method: 'GET', query: querySchema };
    return [
        { ...shared, url, access, tokens, summary, response: linkSchema, handler: issue },
        {
            ...shared,
            url: `${url}/:token`,
            access: 'public',
            summary: 'Read that download through its signed link',
            params: { token: z.string() },
            response: BYTES,
            handler: follow,
        },
    ];
}
