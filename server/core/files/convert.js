import { stat } from 'node:fs/promises';
import { MEGABYTE } from '../../../rules/files.js';
import { PHOTO_MAX_SIDE } from '../../../rules/media.js';
import { invalid, tooLarge } from '../../platform/errors.js';
import { expectPdfs, readPdfTextAt } from '../../platform/pdf/index.js';
import { WORKERS_MEGABYTES } from '../../platform/workers.js';
import { pathOf } from './spool.js';
import { say } from './wording.js';

const worker = (name) => new URL(`./${name}.worker.js`, import.meta.url);
const withExtension = (name, extension) => name.replace(/(\.\w{2,5})?$/, extension);
const sourceAt = async (path) => ({ path, size: (await stat(path)).size });

async function image(ctx, { name, purpose, ...upload }, newPath) {
    const path = await pathOf(upload, newPath);
    const paths = { full: newPath(), thumb: newPath() };
    const sides = { full: PHOTO_MAX_SIDE, thumb: purpose === 'photo' ? 288 : 800 };
    const { megabytes, isHeic } = await ctx.workers.run(worker('image'), 'measureImage', {
        path,
        size: upload.size,
    });
    if (megabytes > WORKERS_MEGABYTES) throw tooLarge(say.tooHeavyPhoto());
    const facts = await ctx.workers.run(
        worker('image'),
        'convertImage',
        { path, isHeic, paths, sides },
        { megabytes },
    );
    const sources = { full: await sourceAt(paths.full), thumb: await sourceAt(paths.thumb) };
    return { sources, facts, mime: 'image/jpeg', name: withExtension(name, '.jpg') };
}

async function video(ctx, { name, ...upload }, newPath) {
    const path = await pathOf(upload, newPath);
    const paths = { full: newPath() };
    const { mime, extension, ...facts } = await ctx.workers.run(
        worker('video'),
        'convertVideo',
        { path, paths },
        { megabytes: 60 + upload.size / MEGABYTE },
    );
    return {
        sources: { full: await sourceAt(paths.full) },
        facts,
        mime,
        name: withExtension(name, extension),
    };
}

/** A PDF is kept as it is. Some whole ones have padding after their end mark, so one without it is opened to be sure. */
async function pdf(ctx, upload, newPath) {
    // Its text is read as soon as it becomes a document or a payslip.
    if (upload.purpose === 'document') expectPdfs(ctx);
    if (upload.tail.includes('%%EOF')) return;
    const { state } = await readPdfTextAt(ctx, await pathOf(upload, newPath), {
        mostPages: 1,
        size: upload.size,
    });
    if (state === 'damaged') throw invalid(say.damagedPdf());
}

const CONVERTERS = { image, video, pdf };

/** The upload as it is stored, with its `facts` and the `sources` of its variants. */
export async function convert(ctx, upload, newPath) {
    const { id, purpose, name, mime, sha256, kind, path, bytes, size } = upload;
    const converted = await CONVERTERS[kind]?.(ctx, upload, newPath);
    const unchanged = { id, purpose, name, mime, sha256, sources: { full: { path, bytes, size } } };
    return Object.assign(unchanged, converted, { facts: { kind, ...converted?.facts } });
}
