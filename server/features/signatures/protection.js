import { hasAny } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { lockRecord, trackedSubject } from '../../core/confirmations/index.js';
import { deleteFiles } from '../../core/files/index.js';
import { signatureVisibleTo } from './access.js';
import { say } from './wording.js';

/* What documents must respect: a tap is not a signature, and what is signed stays. */

const signedRows = (db) => db.selectFrom('signatures').where('signatures.kind', '=', 'signed');

/** An expression: the document whose id is in `column` has a signature that the viewer may see. */
export const hasSignatureFor = (ctx, viewer, column) => (eb) =>
    eb.exists(
        signedRows(eb)
            .select('signatures.id')
            .whereRef('signatures.documentId', '=', column)
            .where(signatureVisibleTo(ctx, viewer)),
    );

/** An expression: someone has signed the file whose id is in `column`. */
export const isSignedFile = (column) => (eb) =>
    eb.exists(signedRows(eb).select('signatures.id').whereRef('signatures.originalFileId', '=', column));

/** Refuses to recall or delete documents if anyone has signed one. No one can until the transaction ends. */
export async function checkUnsigned(tx, documents) {
    await lockRecord(tx, documents[0]);
    const ids = documents.map(({ id }) => id);
    if (await hasAny(signedRows(tx.db).where('documentId', 'in', ids)))
        throw conflict(say.isSigned(), 'signed');
}

/** Refuses to ask for signatures where a tap, or the signature of an earlier version, would count for one. */
export async function checkNoTaps(tx, document) {
    await lockRecord(tx, document);
    const { changedVersion, version } = await trackedSubject(tx, document.id);
    const taps = tx.db
        .selectFrom('recordLines')
        .where('subjectId', '=', document.id)
        .where('version', '>=', changedVersion)
        .where((eb) =>
            eb('kind', 'in', ['confirmed', 'carried', 'told']).or(
                eb('kind', '=', 'signed').and('version', '<', version),
            ),
        );
    if (await hasAny(taps)) throw conflict(say.wasConfirmed());
}

/** A hook that refuses, with `reason`, to settle in another way a document that asks for a signature. */
export const refuseInstead =
    (reason) =>
    async (tx, { subject }) => {
        if (subject.subjectType !== 'document') return;
        const asking = tx.db
            .selectFrom('documents')
            .where((eb) => eb.and({ id: subject.subjectId, requiresSignature: true }));
        if (await hasAny(asking)) throw invalid(reason(), 'signature_required');
    };

/**
 * Erases marks with their sealed files, names, drawings and reasons: those for the holder `employeeId`, on `documentIds`
 * (a short list or a query), or both. The record's lines stay. Only retention and erasure may do this to what is signed.
 */
export async function eraseSignatures(tx, { documentIds, employeeId }) {
    const marks = await tx.db
        .deleteFrom('signatures')
        .where((eb) =>
            documentIds
                ? eb('documentId', 'in', documentIds).and(eb.and({ employeeId }))
                : eb('employeeId', '=', employeeId),
        )
        .returning('signedFileId')
        .execute();
    await deleteFiles(
        tx,
        marks.flatMap(({ signedFileId }) => signedFileId ?? []),
    );
}
