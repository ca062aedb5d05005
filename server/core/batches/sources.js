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

export async function deleteUnclaimed(tx, fileIds) {
    for (const ids of inChunks(fileIds)) {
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
}

export const receivingKeyOf = ({ id }) => `batch.receive:${id}`;

/** Erases the sources that did not become an entry's file. A combined PDF holds everyone's pay. */
export async function eraseSources(tx, batch) {
    const sources = tx.db.deleteFrom('batchSources').where('batchId', '=', batch.id).returning('fileIds');
    await deleteUnclaimed(tx, (await sources.executeTakeFirst())?.fileIds ?? []);
    await tx.cancelJob(receivingKeyOf(batch));
}
