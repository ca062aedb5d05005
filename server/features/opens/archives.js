import * as z from 'zod';
import { SECOND } from '../../../rules/days.js';
import { LINK_SECONDS, safeFileName } from '../../../rules/files.js';
import { inChunks } from '../../platform/database/rows.js';
import { forbidden, found, Refusal } from '../../platform/errors.js';
import { BYTES } from '../../platform/http/schemas.js';
import { fileHeaders } from '../../platform/http/sendStored.js';
import { ROLES_ADMITTED, viewerOfSession, wrongRole } from '../sessions/index.js';
import { zipOf } from './zip.js';

const ZIP = 'application/zip';

const archiveLinkSchema = z.object({
    url: z.string(),
    expiresAt: z.string(),
    name: z.string(),
    mime: z.string(),
    fileCount: z.int(),
});

async function withFiles(ctx, { companyId }, entries) {
    const byId = new Map();
    for (const ids of inChunks(entries.map(({ fileId }) => fileId))) {
        const files = ctx.db.selectFrom('files').selectAll().where('companyId', '=', companyId);
        for (const file of await files.where('id', 'in', ids).execute()) byId.set(file.id, file);
    }
    return entries.map((entry) => ({ ...entry, file: found(byId.get(entry.fileId), 'file') }));
}

/**
 * Two routes that hand out stored files as one ZIP: `GET url` gives a 5-minute link, and the link streams it.
 * `gather(ctx, viewer, query)` refuses, or resolves to `{ name, entries: [{ fileId, name, folder? }] }` with
 * files that the viewer may read. It runs again when the link is used, so a recall holds at once. Each
 * file's subject then learns of it through `onFileLink(tx, viewer, file, 'archive')`.
 */
export function archiveRoutes({ url, access, summary, query: querySchema, gather }) {
    const searchOf = (query) =>
        String(new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined)));
    const purposeOf = (query) => `archive ${url}?${searchOf(query)}`;

    async function contentsOf(ctx, viewer, query) {
        const { name, entries } = await gather(ctx, viewer, query);
        if (entries.length === 0) throw new Refusal(404, 'There are no files to download.', 'not_found');
        return { name: safeFileName(`${name}.zip`), entries };
    }

    async function issue(ctx, { viewer, query }) {
        const { name, entries } = await contentsOf(ctx, viewer, query);
        const expiresMs = ctx.nowMs() + LINK_SECONDS * SECOND;
        const token = ctx.keys.seal(purposeOf(query), viewer.sessionId, expiresMs);
        return {
            url: `${viewer.origin}${url}/${token}?${searchOf(query)}`,
            expiresAt: new Date(expiresMs).toISOString(),
            name,
            mime: ZIP,
            fileCount: entries.length,
        };
    }

    async function follow(ctx, { params, query, reply }) {
        const link = found(ctx.keys.unseal(purposeOf(query), params.token), 'file');
        if (link.expiresMs <= ctx.nowMs())
            throw forbidden('This link has expired. Start the download again.', 'link_expired');
        const viewer = await viewerOfSession(ctx, link.value);
        if (!ROLES_ADMITTED[access].includes(viewer.role)) throw wrongRole();

        const contents = await contentsOf(ctx, viewer, query);
        const entries = await withFiles(ctx, viewer, contents.entries);
        await ctx.transaction(async (tx) => {
            for (const { file } of entries)
                await ctx.registry.subjects[file.subjectType].onFileLink?.(tx, viewer, file, 'archive');
        });
        const { stream, size } = await zipOf(ctx, entries);
        reply.headers({ ...fileHeaders({ name: contents.name, mime: ZIP }), 'content-length': size });
        return stream;
    }

    const shared = { method: 'GET', query: querySchema };
    return [
        { ...shared, url, access, summary, response: archiveLinkSchema, handler: issue },
        {
            ...shared,
            url: `${url}/:token`,
            access: 'public',
            summary: 'Read a ZIP through its signed link',
            params: { token: z.string() },
            response: BYTES,
            handler: follow,
        },
    ];
}
