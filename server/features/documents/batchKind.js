import * as z from 'zod';
import { documentBatchFields } from '../../../rules/batches.js';
import { dayIn } from '../../../rules/days.js';
import { asUnusable, entriesOf } from '../../core/batches/index.js';
import { checkDueDay, lockRecord } from '../../core/confirmations/index.js';
import { companyOf } from '../../core/people/index.js';
import { faultsOfEntries, isSignedFile } from '../signatures/index.js';
import { checkCategory } from './categories.js';
import { replaceFile } from './editing.js';
import { giveDocuments } from './giving.js';
import { withdrawDocuments } from './withdrawal.js';

const termsOf = ({ title, category, requiresAck, requiresSignature, ackDueDay = null }) => ({
    ...{ title, category, requiresSignature, ackDueDay },
    requiresAck: requiresAck || requiresSignature,
});

const todayIn = async (ctx, member) => dayIn((await companyOf(ctx, member)).timeZone, ctx.now());

async function withoutUnsignable(ctx, viewer, entries) {
    const faults = await faultsOfEntries(ctx, viewer, entries);
    return entries.map((entry) => (faults.has(entry) ? asUnusable(entry, faults.get(entry)) : entry));
}

async function prepare(ctx, viewer, input) {
    await checkCategory(ctx, viewer, input.category);
    const details = termsOf(input);
    checkDueDay(details, await todayIn(ctx, viewer));
    return {
        details,
        complete: details.requiresSignature
            ? (entries) => withoutUnsignable(ctx, viewer, entries)
            : undefined,
    };
}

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
    // A file that waited in the review past the due date goes out without one.
    const ackDueDay =
        (details.ackDueDay ?? '') >= (await todayIn(tx, sender)) ? details.ackDueDay : undefined;
    if (items.length > 0) await giveDocuments(tx, sender, { ...details, ackDueDay }, items);
    const documents = await documentsOf(tx, replacing);
    const terms = {
        requiresAck: details.requiresAck || undefined,
        requiresSignature: Boolean(details.requiresSignature),
        ackDueDay,
    };
    for (const { subjectId, fileId } of replacing)
        await replaceFile(tx, sender, documents.get(subjectId), { fileId, ...terms });
}

/** A file that has been signed stays. One that is no longer its document's latest leaves the list of versions. */
async function endAccess(tx, batch) {
    await lockRecord(tx, batch);
    await tx.db
        .updateTable('batchEntries')
        .set({ fileId: null })
        .where('batchId', '=', batch.id)
        .where(isSignedFile('batchEntries.fileId'))
        .execute();
    const sent = entriesOf(tx, batch).where('state', 'in', ['saved', 'replaced']);
    await tx.db
        .updateTable('documents')
        .set({ recalledAt: tx.now() })
        .where('id', 'in', sent.select('subjectId').where('state', '=', 'saved'))
        .where('fileId', 'in', sent.select('fileId').where('state', '=', 'saved'))
        .execute();
    const latest = tx.db
        .selectFrom('documents')
        .select('fileId')
        .whereRef('documents.id', '=', 'documentVersions.documentId');
    await tx.db
        .deleteFrom('documentVersions')
        .where('id', 'in', sent.select('fileId'))
        .where('id', '!=', latest)
        .execute();
}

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
    prepare,

    isMonthly: false,
    sentLike,
    deliver,
    endAccess,
    withdraw,
    views: {
        batchFields: {
            title: z.string(),
            category: z.string(),
            requiresAck: z.boolean(),
            requiresSignature: z.boolean(),
            ackDueDay: z.string().nullable(),
        },
        batch: ({ details }) => ({ requiresSignature: false, ackDueDay: null, ...details }),
        entryFields: { documentId: z.string().nullable() },
        entry: ({ subjectId = null }) => ({ documentId: subjectId }),
    },
};
