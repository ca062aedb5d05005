import * as z from 'zod';
import { documentBatchFields } from '../../../rules/batches.js';
import { entriesOf } from '../../core/batches/index.js';
import { checkCategory } from './categories.js';
import { replaceFile } from './editing.js';
import { giveDocuments } from './giving.js';
import { withdrawDocuments } from './withdrawal.js';

const termsOf = ({ title, category, requiresAck }) => ({ title, category, requiresAck });

/** A person's slot is their document with the batch's title and category. */
const sentLike = (ctx, { companyId, details: { title, category } }) =>
    ctx.db
        .selectFrom('documents')
        .innerJoin('files', 'files.id', 'documents.fileId')
        .leftJoin('batchEntries', 'batchEntries.fileId', 'documents.fileId')
        .select(['documents.id as subjectId', 'documents.seq', 'documents.employeeId', 'documents.fileId'])
        .select(['files.sha256', 'batchId', 'year', 'month', 'label'])
        .where((eb) => eb.and({ 'documents.companyId': companyId, title, category }))
        .where('recalledAt', 'is', null)
        .as('sent');

/** The documents that these entries are, or replace, by id. No one else changes them until the commit. */
async function documentsOf(tx, entries) {
    if (entries.length === 0) return new Map();
    const rows = await tx.db
        .updateTable('documents')
        .set((eb) => ({ revision: eb.ref('revision') }))
        .where(
            'id',
            'in',
            entries.map(({ subjectId }) => subjectId),
        )
        .returningAll()
        .execute();
    return new Map(rows.map((row) => [row.id, row]));
}

/** A replacement is the document's next version. */
async function deliver(tx, sender, { details }, entries) {
    const [fresh, replacing] = [false, true].map((is) =>
        entries.filter(({ replaces }) => Boolean(replaces) === is),
    );
    const items = fresh.map(({ subjectId: id, employeeId, fileId }) => ({ id, employeeId, fileId }));
    if (items.length > 0) await giveDocuments(tx, sender, details, items);
    const documents = await documentsOf(tx, replacing);
    const requiresAck = details.requiresAck || undefined;
    for (const { subjectId, fileId } of replacing)
        await replaceFile(tx, sender, documents.get(subjectId), { fileId, requiresAck });
}

const endAccess = (tx, batch) =>
    tx.db
        .updateTable('documents')
        .set({ recalledAt: tx.now() })
        .where('id', 'in', entriesOf(tx, batch).select('subjectId').where('state', '=', 'saved'))
        .where('fileId', 'in', entriesOf(tx, batch).select('fileId').where('state', '=', 'saved'))
        .execute();

/** The earlier file becomes the next version, since a version that may have been confirmed never changes. */
async function bringBack(tx, actor, document, { fileId }) {
    await tx.db.deleteFrom('documentVersions').where('id', 'in', [fileId, document.fileId]).execute();
    await tx.db.updateTable('documents').set({ recalledAt: null }).where('id', '=', document.id).execute();
    await replaceFile(tx, actor, document, { fileId });
}

/** A document that has been given a newer version since stays, and loses only the batch's file. */
async function withdraw(tx, actor, entries) {
    const documents = await documentsOf(tx, entries);
    const gone = [];
    for (const entry of entries) {
        const document = documents.get(entry.subjectId);
        if (document?.fileId !== entry.fileId) entry.earlier = undefined;
        else if (entry.earlier) await bringBack(tx, actor, document, entry.earlier);
        else gone.push(document);
    }
    await withdrawDocuments(tx, gone);
}

/** Batches of personal documents. core/batches/pipeline.js describes each part. */
export const documentBatches = {
    type: 'documentBatch',
    item: 'document',
    fileSubject: 'documentVersion',
    permission: 'documents',
    url: '/document-batches',

    inputFields: documentBatchFields,
    identityOf: (input) => [termsOf(input)],
    async prepare(ctx, viewer, input) {
        await checkCategory(ctx, viewer, input.category);
        return { details: termsOf(input) };
    },

    isMonthly: false,
    sentLike,
    deliver,
    endAccess,
    withdraw,
    views: {
        batchFields: { title: z.string(), category: z.string(), requiresAck: z.boolean() },
        batch: ({ details }) => details,
        entryFields: { documentId: z.string().nullable() },
        entry: ({ subjectId = null }) => ({ documentId: subjectId }),
    },
};
