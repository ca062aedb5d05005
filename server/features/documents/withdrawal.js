import { audit } from '../../core/audit/index.js';
import { deleteFiles } from '../../core/files/index.js';
import { withdrawNotices } from '../../core/notices/index.js';
import { forgetOpens } from '../../core/opens/index.js';
import { stopReach } from '../../core/confirmations/index.js';
import { tellGone } from './events.js';
import { cancelExpiryNotice } from './expiry.js';
import { describe } from './opening.js';
import { documentById, documentWords, fileIdsOf, lockDocument, readDocument } from './queries.js';

/** Erases a document's files, and takes it out of every list, inbox and app. */
async function withdraw(tx, viewer, document, action, verb) {
    const { id, companyId } = document;
    await deleteFiles(tx, await fileIdsOf(tx, id));
    await stopReach(tx, id);
    await cancelExpiryNotice(tx, document);
    await withdrawNotices(tx, companyId, [id]);
    await audit(tx, viewer, { action, subjectId: id, summary: `${verb} ${await describe(tx, document)}` });
    tellGone(tx, document);
}

/** HR keeps the record, with who had opened it. */
export const recallDocument = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        await lockDocument(tx, id);
        const document = await documentById(tx, viewer, id);
        if (!document.recalledAt) {
            await tx.db.updateTable('documents').set({ recalledAt: tx.now() }).where('id', '=', id).execute();
            await documentWords.replace(tx, document.seq, document.title);
            await withdraw(tx, viewer, document, 'document.recalled', 'Recalled');
        }
        return readDocument(tx, viewer, id);
    });

/** Only the audit log remembers it. */
export const deleteDocument = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        await lockDocument(tx, id);
        const document = await documentById(tx, viewer, id);
        await withdraw(tx, viewer, document, 'document.deleted', 'Deleted');
        await documentWords.remove(tx, document.seq);
        await forgetOpens(tx, id);
        await tx.db.deleteFrom('documentVersions').where('documentId', '=', id).execute();
        await tx.db.deleteFrom('documents').where('id', '=', id).execute();
    });
