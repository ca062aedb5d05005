import { PHOTO_MAX_SIDE } from '../../../rules/media.js';

const worker = (name) => new URL(`./${name}.worker.js`, import.meta.url);
const withExtension = (name, extension) => name.replace(/(\.\w{2,5})?$/, extension);

async function image(ctx, { path, name, purpose }, newPath) {
    const paths = { full: newPath(), thumb: newPath() };
    const sides = { full: PHOTO_MAX_SIDE, thumb: purpose === 'photo' ? 288 : 800 };
    const facts = await ctx.workers.run(worker('image'), 'convertImage', { path, paths, sides });
    return { paths, facts, mime: 'image/jpeg', name: withExtension(name, '.jpg') };
}

async function video(ctx, { path, name }, newPath) {
    const paths = { full: newPath() };
    const { mime, extension, ...facts } = await ctx.workers.run(worker('video'), 'convertVideo', {
        path,
        paths,
    });
    return { paths, facts, mime, name: withExtension(name, extension) };
}

const CONVERTERS = { image, video };

/** What is stored of an upload: `{ paths, facts, mime, name }`, with a path for each variant. */
export const convert = (ctx, upload, newPath) =>
    CONVERTERS[upload.kind]?.(ctx, upload, newPath) ?? { ...upload, paths: { full: upload.path }, facts: {} };
