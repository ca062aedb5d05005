import { ownerInScope } from '../../core/permissions/index.js';

/** A `where` argument over `signatures`: the viewer hands out documents to its holder. */
export const managedBy = (viewer) => ownerInScope(viewer, 'documents', 'signatures.employeeId');

/** A signature is for its holder, whatever becomes of the document's audience, and for whoever manages their file. */
export const signatureVisibleTo = (ctx, viewer) => (eb) =>
    eb('signatures.companyId', '=', viewer.companyId).and(
        eb('signatures.employeeId', '=', viewer.id).or(managedBy(viewer)(eb)),
    );
