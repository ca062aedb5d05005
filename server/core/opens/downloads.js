import * as z from 'zod';
import { SECOND } from '../../../rules/days.js';
import { LINK_SECONDS, safeFileName } from '../../../rules/files.js';
import { forbidden, found } from '../../platform/errors.js';
import { BYTES } from '../../platform/http/schemas.js';
import { fileHeaders } from '../../platform/http/sendStored.js';
import { isAdmitted, originOf, viewerOfSession, wrongRole } from '../sessions/index.js';

const linkSchema = z.object({ url: z.string(), expiresAt: z.string(), name: z.string(), mime: z.string() });

/**
 * Two routes for a file that is made on demand: `GET url` gives a 5-minute link, and the link gives the file.
 * `describe(ctx, { viewer, params, query })` refuses, or resolves to `{ name, mime, ...more }`. It runs again
 * when the link is used, and `send(ctx, call, described)` then resolves to `{ body, size }`.
 */
export function downloadRoutes({ url, access, summary, query: querySchema, describe, send }) {
    function addressOf({ params, query = {} }) {
        const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
        const path = url.replace(/:(\w+)/g, (_, name) => params[name]);
        return { path, search, purpose: `download ${path}?${search}` };
    }

    async function issue(ctx, call) {
        const { name, mime } = await describe(ctx, call);
        const { path, search, purpose } = addressOf(call);
        const expiresMs = ctx.nowMs() + LINK_SECONDS * SECOND;
        const token = ctx.keys.seal(purpose, call.viewer.sessionId, expiresMs);
        return {
            url: `${call.viewer.origin}${path}/${token}?${search}`,
            expiresAt: new Date(expiresMs).toISOString(),
            name: safeFileName(name),
            mime,
        };
    }

    async function follow(ctx, { params, query, request, reply }) {
        const link = found(ctx.keys.unseal(addressOf({ params, query }).purpose, params.token), 'file');
        if (link.expiresMs <= ctx.nowMs())
            throw forbidden('This link has expired. Start the download again.', 'link_expired');
        const viewer = { ...(await viewerOfSession(ctx, link.value)), origin: originOf(ctx, request) };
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
        { ...shared, url, access, summary, response: linkSchema, handler: issue },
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
