import { inChunks } from '../../platform/database/rows.js';
import { found, notFound } from '../../platform/errors.js';
import { wordAll } from '../../platform/wording.js';
import { audit } from '../audit/index.js';
import { downloadRoutes } from './downloads.js';
import { checkStillReadable, whileReadable } from './whileReadable.js';
import { say } from './wording.js';
import { zipOf } from './zip.js';

async function withFiles(ctx, { companyId }, entries) {
    const byId = new Map();
    for (const ids of inChunks(entries.map(({ fileId }) => fileId))) {
        const files = ctx.db.selectFrom('files').selectAll().where('companyId', '=', companyId);
        for (const file of await files.where('id', 'in', ids).execute()) byId.set(file.id, file);
    }
    return entries.map((entry) => ({ ...entry, file: found(byId.get(entry.fileId), say.gone()) }));
}

async function withFolderNames(ctx, { language }, entries) {
    const inWords = entries.filter(({ folder }) => folder?.code);
    const names = await wordAll(
        ctx,
        inWords.map(({ folder }) => folder),
        language,
    );
    const nameOf = new Map(inWords.map((entry, at) => [entry, names[at]]));
    return entries.map((entry) => ({ ...entry, folder: nameOf.get(entry) ?? entry.folder }));
}

async function sendZip(ctx, { viewer }, described) {
    const stored = await withFiles(
        ctx,
        viewer,
        described.entries.filter(({ fileId }) => fileId),
    );
    const entries = [...stored];
    for (const entry of described.entries.filter(({ make }) => make))
        entries.push({ ...entry, bytes: await entry.make() });
    await ctx.transaction(async (tx) => {
        for (const { file } of stored)
            await ctx.registry.subjects[file.subjectType].onFileLink?.(tx, viewer, file, 'archive');
        const summary = say.zipped({ name: described.phrase, count: entries.length });
        await audit(tx, viewer, { action: 'archive.exported', summary });
    });
    return zipOf(await withFolderNames(ctx, viewer, entries), async ({ id, variants }) => {
        await checkStillReadable(ctx, viewer, id);
        return whileReadable(ctx, viewer, id, await ctx.store.read(variants.full.key));
    });
}

/**
 * The `downloadRoutes` of stored files as one ZIP. `gather(ctx, viewer, query)` refuses, or resolves to
 * `{ name, entries: [{ fileId, name, folder? }] }` with files that the viewer may read, and a phrase for
 * the ZIP's `name`; a `folder` may be a phrase too. When the link is used, each file's subject learns of it through
 * `onFileLink(tx, viewer, file, 'archive')`.
 * An entry that is not stored has `make()`, which resolves to its bytes, in place of `fileId`.
 */
export const archiveRoutes = ({ gather, ...route }) =>
    downloadRoutes({
        ...route,
        async describe(ctx, { viewer, query }) {
            const { name, entries } = await gather(ctx, viewer, query);
            if (entries.length === 0) throw notFound(say.nothingToZip());
            const [words] = await wordAll(ctx, [name], viewer.language);
            return { name: `${words}.zip`, phrase: name, mime: 'application/zip', entries };
        },
        send: sendZip,
    });
