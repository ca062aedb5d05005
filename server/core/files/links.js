import { found } from '../../platform/errors.js';
import { sameSecret } from '../../platform/keys.js';
import { readableFile } from './access.js';
import { holderOfToken, linkExpiry, tokenFor } from './linkTokens.js';
import { say } from './wording.js';

const ENDINGS = {
    'application/pdf': '.pdf',
    'image/jpeg': '.jpg',
    'video/mp4': '.mp4',
    'video/quicktime': '.mov',
};

/*
 * A page has dozens of thumbnails, so their tokens have two parts: a stamp of the file, which is the same for
 * everyone and is remembered, and one pass for the viewer's sign-in.
 */

const STAMP_LENGTH = 22;
const THUMBNAILS = 'thumbnails';
const passes = new WeakMap();

const stampOf = (ctx, fileId) => ctx.keys.signOften('thumbnail', fileId).slice(0, STAMP_LENGTH);

/** A viewer lasts for one call. */
function passOf(ctx, viewer) {
    if (!passes.has(viewer)) passes.set(viewer, tokenFor(ctx, viewer, THUMBNAILS));
    return passes.get(viewer);
}

const thumbnailPath = (stamped, pass) => `/content/${stamped}${pass}/thumb.jpg`;

/** Stands for every viewer at once. Its thumbnail links are marks, which `linkStencil` completes later. */
export const ANY_VIEWER = {};

// No stored text holds a NUL, so nothing that people write can pass for a mark.
const MARK = /"\\u0000([\w/-]+)"/;

/** Turns JSON that was made for `ANY_VIEWER` into `(ctx, viewer) => JSON` with that viewer's own links. */
export function linkStencil(json) {
    const parts = json.split(MARK);
    return (ctx, viewer) => {
        // The origin is the one part of a link that can need escaping.
        const opening = JSON.stringify(viewer.origin).slice(0, -1);
        return parts.reduce(
            (text, part, at) =>
                text + (at % 2 ? `${opening}${thumbnailPath(part, passOf(ctx, viewer))}"` : part),
        );
    };
}

/**
 * A 5-minute link to one variant of one file, for one sign-in; by default to a thumbnail. Access is checked
 * when it is used, so a list may sign its own thumbnails without a query.
 */
export function signLink(ctx, viewer, fileId, variant = 'thumb', mime = 'image/jpeg') {
    if (variant === 'thumb') {
        const stamped = `${fileId}/${stampOf(ctx, fileId)}`;
        return viewer === ANY_VIEWER
            ? `\0${stamped}`
            : viewer.origin + thumbnailPath(stamped, passOf(ctx, viewer));
    }
    const token = tokenFor(ctx, viewer, `link ${fileId} ${variant}`);
    // iOS plays a video only from an address that ends as its type does.
    return `${viewer.origin}/content/${fileId}/${token}/${variant}${ENDINGS[mime] ?? ''}`;
}

function holderOfLink(ctx, fileId, variant, token) {
    if (variant !== 'thumb') return holderOfToken(ctx, `link ${fileId} ${variant}`, token);
    found(sameSecret(token.slice(0, STAMP_LENGTH), stampOf(ctx, fileId)), say.gone());
    return holderOfToken(ctx, THUMBNAILS, token.slice(STAMP_LENGTH));
}

/** A fresh link to a file that the viewer may read, or undefined. The file's subject learns of it. */
export async function issueLink(ctx, viewer, fileId, variant) {
    const file = await readableFile(ctx, viewer, fileId);
    if (!file?.variants[variant]) return undefined;
    await ctx.registry.subjects[file.subjectType]?.onFileLink?.(ctx, viewer, file);
    const { name, mime, variants } = file;
    const expiresAt = linkExpiry(ctx);
    const url = signLink(ctx, viewer, fileId, variant, mime);
    return { fileId, variant, url, expiresAt, name, mime, size: variants[variant].size };
}

/** What a link leads to, if its holder may still read it. */
export async function followLink(ctx, { id, token, variant: fileName }) {
    const [variant] = fileName.split('.');
    const viewer = await holderOfLink(ctx, id, variant, token);
    const file = await readableFile(ctx, viewer, id);
    const stored = found(file?.variants[variant], say.gone());
    const mime = variant === 'full' ? file.mime : 'image/jpeg';
    return { ...stored, viewer, mime, name: file.name, inline: Object.hasOwn(ENDINGS, mime) };
}
