import { createOnce } from '../../platform/database/createOnce.js';
import { json } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { audit } from '../../core/audit/index.js';
import { claimFiles } from '../../core/files/index.js';
import { checkDepartments, peopleAmong, personById } from '../../core/people/index.js';
import { trackReach } from '../../core/confirmations/index.js';
import { holdersOf, readersOf } from './access.js';
import { notifyOf, retitleNotices, tellGone, tellReaders, withdrawFiles } from './events.js';
import { planExpiryNotice } from './expiry.js';
import { describe } from './opening.js';
import { documentById, documentWords, fileIdsOf, lockDocument, readDocument } from './queries.js';
import { indexDocument } from './search.js';

const asRow = ({ audienceDeptIds, ...fields }) => ({ ...fields, audienceDeptIds: json(audienceDeptIds) });

async function keepVersion(tx, viewer, { id, fileId, version, note, uploadedAt }) {
    const subject = { subjectType: 'documentVersion', subjectId: fileId };
    await claimFiles(tx, viewer, [fileId], { purposes: ['document'], ...subject });
    await tx.db
        .insertInto('documentVersions')
        .values({ id: fileId, documentId: id, version, note, uploaderId: viewer.id, uploadedAt })
        .execute();
}

/** Brings search, reach, the expiry notice, the audit log and open apps in step with a saved document. */
async function followUp(tx, viewer, id, { before, verb }) {
    const document = await documentById(tx, viewer, id);
    const differs = (field) => document[field] !== (before?.[field] ?? null);
    if (differs('title') || differs('fileId')) await indexDocument(tx, document);
    if (before && differs('title')) await retitleNotices(tx, document, before);
    if (differs('expiresOn')) await planExpiryNotice(tx, document);
    await trackReach(tx, { ...document, subjectType: 'document', authorId: document.uploaderId });
    const summary = `${verb} ${await describe(tx, document)}`;
    await audit(tx, viewer, {
        action: before ? 'document.changed' : 'document.sent',
        subjectId: id,
        summary,
    });
    tellReaders(tx, before ? 'document.updated' : 'document.created', document);
    return document;
}

const noticeTitle = (usual, { requiresAck }) => (requiresAck ? `${usual} to confirm` : usual);

export const giveDocument = (ctx, viewer, { id, audience, employeeId, requiresAck = false, ...fields }) =>
    ctx.transaction(async (tx) => {
        const owner = { uploaderId: viewer.id };
        const documentId = await createOnce(tx, { table: 'documents', id, owner }, async (newId) => {
            if (employeeId) await personById(tx, viewer, employeeId);
            await checkDepartments(tx, viewer, audience?.deptIds);
            const row = {
                ...fields,
                ...owner,
                id: newId,
                seq: await tx.nextSeq(),
                companyId: viewer.companyId,
                employeeId,
                audienceDeptIds: audience?.deptIds,
                requiresAck,
                version: 1,
                ackVersion: 1,
                uploadedAt: tx.now(),
            };
            await tx.db.insertInto('documents').values(asRow(row)).execute();
            await keepVersion(tx, viewer, row);
            const document = await followUp(tx, viewer, newId, { verb: 'Sent' });
            await notifyOf(tx, document, {
                title: noticeTitle('New document', document),
                exceptId: viewer.id,
            });
        });
        return readDocument(tx, viewer, documentId);
    });

/** Runs `change(tx, document)` on a document that no one else is changing, and answers with the result. */
const changing = (ctx, viewer, id, change) =>
    ctx.transaction(async (tx) => {
        await lockDocument(tx, id);
        const document = await documentById(tx, viewer, id);
        if (document.recalledAt) throw conflict('This document has been recalled.');
        await change(tx, document);
        return readDocument(tx, viewer, id);
    });

const save = (tx, id, fields) =>
    tx.db.updateTable('documents').set(asRow(fields)).where('id', '=', id).execute();

async function newcomersTo(tx, document, before) {
    const idsOf = (one) => peopleAmong(tx, one.companyId, holdersOf(one)).select('employees.id');
    return (await idsOf(document).except(idsOf(before)).execute()).map(({ id }) => id);
}

export const changeDocument = (ctx, viewer, id, { audience, ...fields }) =>
    changing(ctx, viewer, id, async (tx, before) => {
        if (audience && before.employeeId) throw invalid('A personal document cannot be shared with others.');
        // A department that has since been removed may stay named: it reaches no one.
        const added = audience?.deptIds?.filter((deptId) => !before.audienceDeptIds?.includes(deptId));
        await checkDepartments(tx, viewer, added);
        await save(tx, id, { title: before.title, ...fields, audienceDeptIds: audience?.deptIds });
        const document = await followUp(tx, viewer, id, { before, verb: 'Edited' });
        if (audience) tellGone(tx, before, readersOf(document));

        const exceptId = viewer.id;
        if (document.requiresAck && !before.requiresAck) {
            await notifyOf(tx, document, { title: 'Please confirm this document', exceptId });
        } else if (audience) {
            const to = { employeeIds: await newcomersTo(tx, document, before) };
            const title = noticeTitle('New document', document);
            if (to.employeeIds.length > 0) await notifyOf(tx, document, { title, to, exceptId });
        }
    });

/** Replaces the file. Sending a file that is already one of the versions changes nothing. */
export const addVersion = (ctx, viewer, id, { reconfirm, note, ...fields }) =>
    changing(ctx, viewer, id, async (tx, before) => {
        if ((await fileIdsOf(tx, id)).includes(fields.fileId)) return;
        const version = before.version + 1;
        const next = {
            // The old due date belonged to the old request.
            ...(reconfirm && { ackVersion: version, ackDueDay: null }),
            ...fields,
            version,
            note: note || null,
            seq: await tx.nextSeq(),
            uploadedAt: tx.now(),
        };
        await keepVersion(tx, viewer, { id, ...next });
        await documentWords.remove(tx, before.seq);
        await save(tx, id, next);
        const document = await followUp(tx, viewer, id, { before, verb: 'Uploaded' });
        withdrawFiles(tx, before, [before.fileId]);
        const title = noticeTitle('New version', { requiresAck: reconfirm && document.requiresAck });
        await notifyOf(tx, document, { title, exceptId: viewer.id });
    });
