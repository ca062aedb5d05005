import { found } from '../../platform/errors.js';
import { readableFile } from './access.js';
import { holderOfToken, linkExpiry, tokenFor } from './linkTokens.js';
import { say } from './wording.js';

const ENDINGS = {
    'application/pdf': '.pdf',
    'image/jpeg': '.jpg',
    'video/mp4': '.mp4',
    'video/quicktime': '.mov',
};

function signedPath(ctx, viewer, fileId, variant = 'thumb', mime = 'image/jpeg') {
    const token = tokenFor(ctx, viewer, `link ${fileId} ${variant}`);
    // iOS plays a video only from an address that ends as its type does.
    return `/content/${fileId}/${token}/${variant}${ENDINGS[mime] ?? ''}`;
}

/** Stands for every viewer at once. Its thumbnail links are marks, which `linkStencil` signs later. */
export const ANY_VIEWER = {};

// No stored text holds a NUL, so nothing that people write can pass for a mark.
const MARK = /"\\u0000([\w-]{36})"/;

/** Turns JSON that was made for `ANY_VIEWER` into `(ctx, viewer) => JSON` with that viewer's own links. */
export function linkStencil(json) {
    const parts = json.split(MARK);
    return (ctx, viewer) => {
        // The origin is the one part of a link that can need escaping.
        const opening = JSON.stringify(viewer.origin).slice(0, -1);
        return parts.reduce(
            (text, part, at) => text + (at % 2 ? `${opening}${signedPath(ctx, viewer, part)}"` : part),
        );
    };
}

/**
 * A 5-minute link to one variant of one file, for one sign-in; by default to a thumbnail. Access is checked
 * when it is used, so a list may sign its own thumbnails without a query.
 */
export const signLink = (ctx, viewer, fileId, variant, mime) =>
    viewer === ANY_VIEWER ? `\0${fileId}` : viewer.origin + signedPath(ctx, viewer, fileId, variant, mime);

/** A fresh link to a file that the viewer may read, or undefined. The file's subject learns of it. */
export async function issueLink(ctx, viewer, fileId, variant) {
    const file = await readableFile(ctx, viewer, fileId);
    if (!file?.variants[variant]) return undefined;
    await ctx.registry.subjects[file.subjectType]?.onFileLink?.(ctx, viewer, file);
    const { name, mime, variants } = file;
    const expiresAt = linkExpiry(ctx);
    const url = signLink(ctx, viewer, fileId, variant, variant === 'full' ? mime : undefined);
    return { fileId, variant, url, expiresAt, name, mime, size: variants[variant].size };
}

/** What a link leads to, if its holder may still read it. */
export async function followLink(ctx, { id, token, variant: fileName }) {
    const [variant] = fileName.split('.');
    const file = await readableFile(ctx, await holderOfToken(ctx, `link ${id} ${variant}`, token), id);
    const stored = found(file?.variants[variant], say.gone());
    const mime = variant === 'full' ? file.mime : 'image/jpeg';
    return { ...stored, mime, name: file.name, inline: Object.hasOwn(ENDINGS, mime) };
}
