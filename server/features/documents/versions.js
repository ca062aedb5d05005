import { inChunks } from '../../platform/database/rows.js';
import { saveSubjects } from '../../core/confirmations/index.js';
import { claimFiles, moveFiles } from '../../core/files/index.js';

/** Takes one of the viewer's own uploads for a version. */
export const claimUpload = (tx, viewer, fileId) =>
    claimFiles(tx, viewer, [fileId], {
        purposes: ['document'],
        subjectType: 'documentVersion',
        subjectId: fileId,
    });

/** Adds the present file of each document to its versions. A version has the id of its file. */
export async function keepVersions(tx, uploader, documents) {
    const rows = documents.map(({ id, fileId, version, note, uploadedAt }) => ({
        id: fileId,
        documentId: id,
        version,
        note,
        uploaderId: uploader.id,
        uploadedAt,
    }));
    for (const chunk of inChunks(rows)) {
        await tx.db.insertInto('documentVersions').values(chunk).execute();
        await moveFiles(
            tx,
            chunk.map(({ id }) => ({ id, subjectType: 'documentVersion', subjectId: id })),
        );
    }
}

export const fileIdsOf = async (ctx, documentIds) =>
    (
        await ctx.db
            .selectFrom('documentVersions')
            .select('id')
            .where('documentId', 'in', documentIds)
            .execute()
    ).map((version) => version.id);

/** Hands saved documents to the confirmations, which ask and notify their holders. Resolves to them with their terms. */
export async function saveTerms(tx, actor, documents, terms) {
    const subjects = documents.map(
        ({ id, companyId, uploaderId, employeeId, audienceId, version, title, fileId }) => ({
            ...{ id, companyId, employeeId, audienceId, version, title },
            subjectType: 'document',
            authorId: uploaderId,
            fileIds: [fileId],
            isOut: true,
        }),
    );
    const saved = await saveSubjects(tx, subjects, { ...terms, actorId: actor.id });
    return documents.map((document, index) => ({ ...document, ...saved[index] }));
}
