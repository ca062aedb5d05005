const imageWorker = new URL('./image.worker.js', import.meta.url);

async function image(ctx, { path, name }, newPath) {
    const paths = { full: newPath(), thumb: newPath() };
    const facts = await ctx.workers.run(imageWorker, 'convertImage', {
        path,
        fullPath: paths.full,
        thumbPath: paths.thumb,
    });
    return { paths, facts, mime: 'image/jpeg', name: name.replace(/(\.\w{2,5})?$/, '.jpg') };
}

const CONVERTERS = { image };

/** What is stored of an upload: `{ paths, facts, mime, name }`, with a path for each variant. */
export const convert = (ctx, upload, newPath) =>
    CONVERTERS[upload.kind]?.(ctx, upload, newPath) ?? { ...upload, paths: { full: upload.path }, facts: {} };
