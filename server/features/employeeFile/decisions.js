import { conflict, forbidden } from '../../platform/errors.js';
import { audit } from '../../core/audit/index.js';
import { deleteFilesOf } from '../../core/files/index.js';
import { notifyNow, withdrawNotices } from '../../core/notices/index.js';
import { giveDocuments, lockDocument, replaceFile } from '../documents/index.js';
import { checkersOf } from './access.js';
import { lockRequest } from './asking.js';
import { noticeOf, tellChanged } from './events.js';
import { readSubmission } from './submissions.js';
import { namesOf, say } from './wording.js';

/** Gives a waiting submission a `status`, and the columns that `settle(tx, submission)` resolves to. */
const deciding = (ctx, viewer, id, status, settle) =>
    ctx.transaction(async (tx) => {
        await lockRequest(tx, (await readSubmission(tx, viewer, id)).requestId);
        const submission = await readSubmission(tx, viewer, id);
        const { requestId, employeeId, sender } = submission;
        if (submission.status !== 'waiting') throw conflict(say.notWaiting());
        if (!submission.can.decide) throw forbidden(say.ownDocument());
        const columns = { ...(await settle(tx, submission)), status };
        await tx.db.updateTable('documentSubmissions').set(columns).where('id', '=', id).execute();
        await withdrawNotices(tx, viewer.companyId, [id]);
        const summary = say[status](namesOf(requestId, employeeId));
        await audit(tx, viewer, { action: `document.${status}`, subjectId: id, summary });
        tellChanged(tx, viewer, { ...checkersOf(sender), employeeIds: [employeeId] });
        return readSubmission(tx, viewer, id);
    });

/** Frees the slot of what was accepted before, and resolves to its document if that can take a new version. */
async function takeFiled(tx, { requestId, employeeId }) {
    const filed = await tx.db
        .updateTable('documentSubmissions')
        .set({ slot: null })
        .where((eb) => eb.and({ requestId, employeeId, slot: 'filed' }))
        .returning('documentId')
        .executeTakeFirst();
    if (!filed) return undefined;
    await lockDocument(tx, filed.documentId);
    const document = await tx.db
        .selectFrom('documents')
        .selectAll()
        .where('id', '=', filed.documentId)
        .where('recalledAt', 'is', null)
        .executeTakeFirst();
    return document?.requiresSignature ? undefined : document;
}

/** A renewal becomes the next version of the document that it renews. */
export const acceptSubmission = (ctx, viewer, id, correction) =>
    deciding(ctx, viewer, id, 'accepted', async (tx, submission) => {
        const { title, category, employeeId, fileId } = submission;
        const expiresOn = correction.expiresOn ?? submission.expiresOn;
        const before = await takeFiled(tx, submission);
        const [document] = before
            ? [await replaceFile(tx, viewer, before, { fileId, expiresOn })]
            : await giveDocuments(tx, viewer, { title, category, expiresOn }, [{ employeeId, fileId }]);
        return { slot: 'filed', documentId: document.id, expiresOn };
    });

/** The file is erased: it may be the wrong paper, which the company has no reason to hold. */
export const returnSubmission = (ctx, viewer, id, { reason }) =>
    deciding(ctx, viewer, id, 'returned', async (tx, { requestId, employeeId }) => {
        await deleteFilesOf(tx, 'documentSubmission', id);
        await notifyNow(tx, noticeOf(viewer, requestId, say.returnedNotice()), [employeeId]);
        return { fileId: null, reason };
    });
