import { checkRevision } from '../../platform/database/revisions.js';
import { conflict, invalid } from '../../platform/errors.js';
import { checkAudience, loadAudience, saveAudience } from '../../core/audiences/index.js';
import { audit } from '../../core/audit/index.js';
import { checkNoTaps, checkSignable } from '../signatures/index.js';
import { viewersOf } from './access.js';
import { checkCategory } from './categories.js';
import { tellGone, tellOf, withdrawFile } from './events.js';
import { planExpiryNotice } from './expiry.js';
import { forgetPages } from './pages.js';
import { documentWords, lockDocument, managedDocument, readDocument } from './queries.js';
import { checkRecipient } from './recipientCheck.js';
import { indexDocuments } from './search.js';
import { claimUpload, fileIdsOf, keepVersions, saveTerms } from './versions.js';
import { describe, say } from './wording.js';

// A signature is a confirmation, and belongs to one version.
const SIGNING_TERMS = { requiresAck: true, askAgain: true };

/** Saves new fields and terms, and brings search, the expiry notice and open apps in step. */
async function save(tx, actor, before, fields, terms) {
    const row = await tx.db
        .updateTable('documents')
        .set((eb) => ({ ...fields, revision: eb('revision', '+', 1) }))
        .where('id', '=', before.id)
        .returningAll()
        .executeTakeFirstOrThrow();
    const differs = (field) => row[field] !== before[field];
    if (differs('title') || differs('fileId')) await indexDocuments(tx, [row]);
    if (differs('expiresOn')) await planExpiryNotice(tx, row);
    const [document] = await saveTerms(tx, actor, [row], {
        ...terms,
        ...(row.requiresSignature && SIGNING_TERMS),
    });

    const to = await viewersOf(tx, document);
    tellOf(tx, 'updated', document, to);
    if (differs('fileId')) withdrawFile(tx, before, { to });
    if (differs('audienceId')) tellGone(tx, before, { to: await viewersOf(tx, before), except: to });
    return document;
}

/** Runs `change(tx, document)` on a document that no one else is changing, and answers with the result. */
const changing = (ctx, viewer, id, change) =>
    ctx.transaction(async (tx) => {
        await lockDocument(tx, id);
        const document = await managedDocument(tx, viewer, id);
        if (document.recalledAt) throw conflict(say.isRecalled());
        await change(tx, document);
        return readDocument(tx, viewer, id);
    });

const auditChange = (tx, viewer, document, sentence) =>
    audit(tx, viewer, {
        action: 'document.changed',
        subjectId: document.id,
        summary: sentence({ document: describe(document) }),
    });

export async function changeDocument(ctx, viewer, id, { revision, ...changes }) {
    if (changes.requiresSignature)
        await checkSignable(ctx, viewer, (await managedDocument(ctx, viewer, id)).fileId);
    return changing(ctx, viewer, id, async (tx, before) => {
        checkRevision(before, revision);
        if (Object.keys(changes).length === 0) return;
        const { audience, requiresAck, ackDueDay, ...fields } = changes;
        await checkCategory(tx, viewer, fields.category);
        if (requiresAck === false) fields.requiresSignature ??= false;
        if (fields.requiresSignature && !before.requiresSignature) await checkNoTaps(tx, before);
        if (audience) {
            if (before.employeeId) throw invalid(say.isPersonal());
            await checkAudience(tx, viewer, 'documents', audience, await loadAudience(tx, before.audienceId));
            fields.audienceId = await saveAudience(tx, audience);
        }
        await auditChange(
            tx,
            viewer,
            await save(tx, viewer, before, fields, { requiresAck, ackDueDay }),
            say.edited,
        );
    });
}

/** Gives a document's row its next version. The caller has checked the file and the sender's right. */
export async function replaceFile(
    tx,
    sender,
    before,
    { fileId, note, expiresOn, reconfirm = true, requiresAck, requiresSignature, ackDueDay },
) {
    const next = {
        fileId,
        expiresOn,
        requiresSignature,
        version: before.version + 1,
        note: note || null,
        seq: await tx.nextSeq(),
        uploadedAt: tx.now(),
    };
    await keepVersions(tx, sender, [{ id: before.id, ...next }]);
    await documentWords.remove(tx, before.seq);
    await forgetPages(tx, [before.id]);
    return save(tx, sender, before, next, {
        askAgain: reconfirm,
        requiresAck,
        ackDueDay,
    });
}

/** Replaces the file. Sending a file that is already one of the versions changes nothing. */
export async function addVersion(ctx, viewer, id, request) {
    const { employeeId, requiresSignature } = await managedDocument(ctx, viewer, id);
    if (request.requiresSignature ?? requiresSignature) await checkSignable(ctx, viewer, request.fileId);
    const isDespiteName = await checkRecipient(ctx, viewer, employeeId, request);
    return changing(ctx, viewer, id, async (tx, before) => {
        if ((await fileIdsOf(tx, [id])).includes(request.fileId)) return;
        await claimUpload(tx, viewer, request.fileId);
        const document = await replaceFile(tx, viewer, before, request);
        await auditChange(tx, viewer, document, isDespiteName ? say.sentDespiteName : say.uploaded);
    });
}
