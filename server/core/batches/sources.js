import { inChunks } from '../../platform/database/rows.js';
import { inSteps } from '../../platform/database/steps.js';
import { deleteFiles } from '../files/index.js';
import { checkLimits } from './intake/limits.js';

/* A batch's sources are the uploads that it was made from: PDFs, ZIPs, combined PDFs and tables. */

/**
 * The caller's own uploads, in order, or undefined if one is not to be had. Those of an earlier try may belong to a
 * batch, or have been sent, by now.
 */
export async function uploadsOf(ctx, viewer, kind, fileIds) {
    checkLimits({ files: fileIds.length });
    const uploads = [];
    for await (const ids of inSteps([...new Set(fileIds)])) {
        const files = await ctx.db.selectFrom('files').selectAll().where('id', 'in', ids).execute();
        const byId = new Map(files.map((file) => [file.id, file]));
        for (const { id, name, sha256, facts, variants, ...file } of ids.map((one) => byId.get(one) ?? {})) {
            const isFree = [null, kind.type, kind.fileSubject].includes(file.subjectType);
            if (file.uploaderId !== viewer.id || !isFree || !['document', 'import'].includes(file.purpose))
                return undefined;
            uploads.push({ fileId: id, name, sha256, kind: facts.kind, ...variants.full });
        }
    }
    checkLimits({ bytes: uploads.reduce((sum, { size }) => sum + size, 0) });
    return uploads;
}

/** Erases the sources that did not become an entry's file. A combined PDF holds everyone's pay. */
export async function eraseSources(tx, batch) {
    const sources = tx.db.selectFrom('batchSources').select('fileIds').where('batchId', '=', batch.id);
    for (const ids of inChunks((await sources.executeTakeFirst())?.fileIds ?? [])) {
        const files = await tx.db
            .selectFrom('files')
            .select(['id', 'subjectId'])
            .where('id', 'in', ids)
            .execute();
        await deleteFiles(
            tx,
            files.filter(({ subjectId }) => !subjectId).map(({ id }) => id),
        );
    }
    await tx.db.deleteFrom('batchSources').where('batchId', '=', batch.id).execute();
    await tx.cancelJob(receivingKeyOf(batch));
}

export const receivingKeyOf = ({ id }) => `batch.receive:${id}`;
