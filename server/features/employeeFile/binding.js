import { documentFileName } from '../../../rules/documents.js';
import { MAX_UPLOAD_BYTES, MEGABYTE } from '../../../rules/files.js';
import { invalid, tooLarge, wrongType } from '../../platform/errors.js';
import { megabytesFor, readPdfTextAt } from '../../platform/pdf/index.js';
import { storeFiles } from '../../core/files/index.js';
import { say } from './wording.js';

const worker = new URL('./binding.worker.js', import.meta.url);

/** Calls `use` with each file as a part that is on this disk. */
function withParts(ctx, [file, ...rest], use, parts = []) {
    if (!file) return use(parts);
    const { key, size } = file.variants.full;
    return ctx.store.withPath(key, (path) =>
        withParts(ctx, rest, use, [...parts, { kind: file.facts.kind, name: file.name, size, path }]),
    );
}

async function checkOpens(ctx, { kind, name, size, path }) {
    if (kind === 'image') return;
    if (kind !== 'pdf') throw wrongType(say.notPages({ name }));
    const { state } = await readPdfTextAt(ctx, path, { mostPages: 1, size });
    if (state === 'locked' || state === 'damaged') throw invalid(say[state]({ name }));
}

/**
 * Makes one new PDF of these rows of `files`, photos and PDFs, on the workers. `keep(tx, fileId)` runs in the
 * transaction that stores it, and can still refuse it.
 */
export async function bindAsPdf(ctx, viewer, { title, files }, keep) {
    const size = files.reduce((sum, { variants }) => sum + variants.full.size, 0);
    const most = MAX_UPLOAD_BYTES.document;
    if (size > most) throw tooLarge(say.tooLarge({ most: most / MEGABYTE }));
    await ctx.scratch.use(async (newPath) => {
        const pdf = await withParts(ctx, files, async (parts) => {
            for (const part of parts) await checkOpens(ctx, part);
            const limits = { megabytes: megabytesFor(2 * size) };
            return ctx.workers.run(worker, 'bind', { parts, path: newPath() }, limits);
        });
        const named = { ...pdf, name: documentFileName({ title }) };
        await storeFiles(ctx, viewer, [named], (tx, [file]) => keep(tx, file.id));
    });
}
