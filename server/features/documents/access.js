import { audienceAndHolders, audienceInScope, audienceIncludes } from '../../core/audiences/index.js';
import { personById } from '../../core/people/index.js';
import { ANY_SCOPE, WHOLE_COMPANY, can, ownerInScope, placeOf } from '../../core/permissions/index.js';

const isShared = (eb) => eb('documents.employeeId', 'is', null);

/** The two ways in which a document is a person's: their own, and shared with an audience that they are in. */
export const waysToHold = (person) => [
    (eb) => eb('documents.employeeId', '=', person.id),
    (eb) => isShared(eb).and(audienceIncludes('documents.audienceId', person)(eb)),
];

export const heldBy = (person) => (eb) => eb.or(waysToHold(person).map((way) => way(eb)));

/** A document is managed by whoever may hand documents to its owner, or to the whole of its audience. */
export const managedBy = (viewer) => (eb) => {
    if (!can(viewer, 'documents', ANY_SCOPE)) return eb.lit(false);
    if (can(viewer, 'documents', WHOLE_COMPANY)) return eb.lit(true);
    return eb
        .case()
        .when(isShared(eb))
        .then(audienceInScope(viewer, 'documents', 'documents.audienceId')(eb))
        .else(ownerInScope(viewer, 'documents', 'documents.employeeId')(eb))
        .end();
};

const isLive = (eb) => eb('documents.recalledAt', 'is', null);

/** Those who manage a recalled document keep its record, to see who had opened it. */
export const recordVisibleTo = (ctx, viewer) => (eb) =>
    eb('documents.companyId', '=', viewer.companyId).and(
        can(viewer, 'documents', WHOLE_COMPANY)
            ? eb.lit(true)
            : eb.or([isLive(eb).and(heldBy(viewer)(eb)), managedBy(viewer)(eb)]),
    );

/** Who sees a document: those who hold it or manage it, until it is recalled. This decides every way to one. */
export const documentVisibleTo = (ctx, viewer) => (eb) => isLive(eb).and(recordVisibleTo(ctx, viewer)(eb));

/** Only those who manage it read a replaced file: it may have been replaced because it was the wrong one. */
export const versionVisibleTo = (ctx, viewer) => (eb) =>
    eb.exists(
        eb
            .selectFrom('documents')
            .select('documents.id')
            .whereRef('documents.id', '=', 'documentVersions.documentId')
            .where(documentVisibleTo(ctx, viewer))
            .where((inner) =>
                inner('documents.fileId', '=', inner.ref('documentVersions.id')).or(managedBy(viewer)(inner)),
            ),
    );

/** What a viewer may do with a document, given its `isAddressed` and `isManaged`. */
export const abilitiesOver = (viewer, { isAddressed, isManaged, employeeId, recalledAt, hasSignatures }) => ({
    manage: isManaged,
    edit: isManaged && !recalledAt,
    withdraw: isManaged && !hasSignatures,
    // An owner sees every access to their own file, but no reader sees which colleagues read a shared one.
    seeAllOpens: isManaged || Boolean(employeeId),
    askHr: viewer.role !== 'leaver' && isAddressed && !recalledAt && (Boolean(employeeId) || !isManaged),
});

/** The address of a personal document's owner. */
export const ownerOf = ({ employeeId }) => ({ employeeIds: [employeeId] });

/** The address of those who hold a document or manage it. */
export async function viewersOf(ctx, document) {
    if (!document.employeeId) return audienceAndHolders(ctx, document.audienceId, 'documents');
    const owner = await personById(ctx, document, document.employeeId);
    return { employeeIds: [owner.id], permission: 'documents', over: placeOf(owner) };
}
