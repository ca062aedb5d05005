import { inChunks } from '../../platform/database/rows.js';
import { audit } from '../../core/audit/index.js';
import { noteErased } from '../../core/batches/index.js';
import { deleteSubject, recallSubjects } from '../../core/confirmations/index.js';
import { deleteFiles } from '../../core/files/index.js';
import { forgetOpens } from '../../core/opens/index.js';
import { checkUnsigned, eraseSignatures } from '../signatures/index.js';
import { ownerOf, viewersOf } from './access.js';
import { tellGone } from './events.js';
import { cancelExpiryNotice } from './expiry.js';
import { forgetPages } from './pages.js';
import { documentWords, lockDocument, managedDocument, readDocument } from './queries.js';
import { indexTitles } from './search.js';
import { fileIdsOf } from './versions.js';
import { describe, namesOf, say } from './wording.js';

/**
 * Of documents that are marked as recalled, erases the files, notes and search words, and takes them out of every
 * inbox and app. The title stays, for the record. The caller writes the audit line.
 */
export async function withdrawDocuments(tx, documents, addressOf = ownerOf) {
    for (const chunk of inChunks(documents)) {
        const ids = chunk.map(({ id }) => id);
        await checkUnsigned(tx, chunk);
        await eraseSignatures(tx, { documentIds: ids });
        await recallSubjects(tx, ids);
        await deleteFiles(tx, await fileIdsOf(tx, ids));
        await tx.db.updateTable('documents').set({ note: null }).where('id', 'in', ids).execute();
        await tx.db
            .updateTable('documentVersions')
            .set({ note: null })
            .where('documentId', 'in', ids)
            .execute();
        await indexTitles(tx, chunk);
        await forgetPages(tx, ids);
    }
    for (const document of documents) {
        if (document.expiryNoticeAt) await cancelExpiryNotice(tx, document);
        tellGone(tx, document, { to: await addressOf(document) });
    }
}

/** HR keeps the record, with who had opened it. */
export const recallDocument = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        await lockDocument(tx, id);
        const document = await managedDocument(tx, viewer, id);
        if (!document.recalledAt) {
            await tx.db.updateTable('documents').set({ recalledAt: tx.now() }).where('id', '=', id).execute();
            await withdrawDocuments(tx, [document], () => viewersOf(tx, document));
            await noteErased(tx, viewer, await fileIdsOf(tx, [id]));
            const summary = say.recalled({ document: describe(document) });
            await audit(tx, viewer, { action: 'document.recalled', subjectId: id, summary });
        }
        return readDocument(tx, viewer, id);
    });

/** Nothing stays but the versions that someone confirmed, which go to the record of confirmations. */
export async function eraseDocument(tx, viewer, document) {
    const { id } = document;
    await eraseSignatures(tx, { documentIds: [id] });
    const kept = await deleteSubject(tx, id);
    await noteErased(tx, viewer, await fileIdsOf(tx, [id]));
    await deleteFiles(
        tx,
        (await fileIdsOf(tx, [id])).filter((fileId) => !kept.includes(fileId)),
    );
    await cancelExpiryNotice(tx, document);
    await documentWords.remove(tx, document.seq);
    await forgetOpens(tx, id);
    await tx.db.deleteFrom('documentVersions').where('documentId', '=', id).execute();
    await tx.db.deleteFrom('documents').where('id', '=', id).execute();
}

export const deleteDocument = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        await lockDocument(tx, id);
        const document = await managedDocument(tx, viewer, id);
        await checkUnsigned(tx, [document]);
        await eraseDocument(tx, viewer, document);
        const summary = document.employeeId ? say.deletedPersonal(namesOf(document)) : say.deletedShared();
        await audit(tx, viewer, { action: 'document.deleted', subjectId: id, summary });
        tellGone(tx, document, { to: await viewersOf(tx, document) });
    });
