import { SECOND } from '../../../rules/days.js';
import { LINK_SECONDS } from '../../../rules/files.js';
import { forbidden, found } from '../../platform/errors.js';
import { viewerOfSession } from '../sessions/index.js';
import { readableFile } from './access.js';

const ENDINGS = {
    'application/pdf': '.pdf',
    'image/jpeg': '.jpg',
    'video/mp4': '.mp4',
    'video/quicktime': '.mov',
};

const expiryMs = (ctx) => ctx.nowMs() + LINK_SECONDS * SECOND;

/**
 * A 5-minute link to one variant of one file, for one sign-in. Access is checked when it is used, so a
 * list may sign its own thumbnails without a query.
 */
export function signLink(ctx, viewer, fileId, variant = 'thumb', mime = 'image/jpeg') {
    const token = ctx.keys.seal(`link ${fileId} ${variant}`, viewer.sessionId, expiryMs(ctx));
    // iOS plays a video only from an address that ends as its type does.
    return `${viewer.origin}/content/${fileId}/${token}/${variant}${ENDINGS[mime] ?? ''}`;
}

/** A fresh link to a file that the viewer may read, or undefined. The file's subject learns of it. */
export async function issueLink(ctx, viewer, fileId, variant) {
    const file = await readableFile(ctx, viewer, fileId);
    if (!file?.variants[variant]) return undefined;
    await ctx.registry.subjects[file.subjectType]?.onFileLink?.(ctx, viewer, file);
    const { name, mime, variants } = file;
    const expiresAt = new Date(expiryMs(ctx)).toISOString();
    const url = signLink(ctx, viewer, fileId, variant, variant === 'full' ? mime : undefined);
    return { fileId, variant, url, expiresAt, name, mime, size: variants[variant].size };
}

/** What a link leads to, if its holder may still read it. */
export async function followLink(ctx, { id, token, variant: fileName }) {
    const [variant] = fileName.split('.');
    const link = found(ctx.keys.unseal(`link ${id} ${variant}`, token), 'file');
    if (link.expiresMs <= ctx.nowMs())
        throw forbidden('This link has expired. Open the file again.', 'link_expired');
    const file = await readableFile(ctx, await viewerOfSession(ctx, link.value), id);
    const stored = found(file?.variants[variant], 'file');
    const mime = variant === 'full' ? file.mime : 'image/jpeg';
    return { ...stored, mime, name: file.name, inline: Object.hasOwn(ENDINGS, mime) };
}
