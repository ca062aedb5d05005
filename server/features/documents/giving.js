import { randomUUID } from 'node:crypto';
import { createOnce } from '../../platform/database/createOnce.js';
import { inChunks } from '../../platform/database/rows.js';
import { checkAudience, saveAudience } from '../../core/audiences/index.js';
import { audit } from '../../core/audit/index.js';
import { personInScope } from '../../core/people/index.js';
import { checkSignable } from '../signatures/index.js';
import { ownerOf, viewersOf } from './access.js';
import { checkCategory } from './categories.js';
import { tellOf } from './events.js';
import { planExpiryNotice } from './expiry.js';
import { readDocument } from './queries.js';
import { checkRecipient } from './recipientCheck.js';
import { indexDocuments } from './search.js';
import { claimUpload, keepVersions, saveTerms } from './versions.js';
import { describe, say } from './wording.js';

async function insertDocuments(
    tx,
    sender,
    { title, category, expiresOn = null, requiresAck, requiresSignature = false, ackDueDay },
    items,
) {
    const seqs = await tx.nextSeqs(items.length);
    const rows = items.map(({ id = randomUUID(), fileId, employeeId = null, audienceId = null }, index) => ({
        ...{ id, fileId, employeeId, audienceId, title, category, expiresOn, requiresSignature },
        seq: seqs[index],
        companyId: sender.companyId,
        uploaderId: sender.id,
        version: 1,
        revision: 1,
        note: null,
        recalledAt: null,
        uploadedAt: tx.now(),
    }));
    for (const chunk of inChunks(rows)) await tx.db.insertInto('documents').values(chunk).execute();
    await keepVersions(tx, sender, rows);
    await indexDocuments(tx, rows);
    if (expiresOn) for (const row of rows) await planExpiryNotice(tx, row);
    return saveTerms(tx, sender, rows, { requiresAck: requiresSignature || requiresAck, ackDueDay });
}

/**
 * Gives each `{ id?, employeeId, fileId }` a personal document with these details. The caller has checked the
 * files and the sender's right, and writes the audit line. Only the owners' apps are told.
 */
export async function giveDocuments(tx, sender, details, items) {
    const documents = await insertDocuments(tx, sender, details, items);
    for (const document of documents) tellOf(tx, 'created', document, ownerOf(document));
    return documents;
}

export async function giveDocument(ctx, viewer, request) {
    const { fileId, employeeId, audience } = request;
    await checkCategory(ctx, viewer, request.category);
    if (employeeId) await personInScope(ctx, viewer, 'documents', employeeId);
    if (request.requiresSignature) await checkSignable(ctx, viewer, fileId);
    const isDespiteName = await checkRecipient(ctx, viewer, employeeId, request);
    return ctx.transaction(async (tx) => {
        const once = { table: 'documents', id: request.id, owner: { uploaderId: viewer.id } };
        const documentId = await createOnce(tx, once, async (id) => {
            if (audience) await checkAudience(tx, viewer, 'documents', audience);
            await claimUpload(tx, viewer, fileId);
            const audienceId = audience ? await saveAudience(tx, audience) : null;
            const [document] = await insertDocuments(tx, viewer, request, [
                { id, fileId, employeeId, audienceId },
            ]);
            const summary = say[isDespiteName ? 'sentDespiteName' : 'sent']({ document: describe(document) });
            await audit(tx, viewer, { action: 'document.sent', subjectId: id, summary });
            tellOf(tx, 'created', document, await viewersOf(tx, document));
        });
        return readDocument(tx, viewer, documentId);
    });
}
