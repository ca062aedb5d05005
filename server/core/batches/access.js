import { ANY_SCOPE, WHOLE_COMPANY, can, ownerInScope } from '../permissions/index.js';

export const isLimited = (viewer, kind) => !can(viewer, kind.permission, WHOLE_COMPANY);

/**
 * Who sees a batch and the files that wait in it. A file that waits may be anyone's, so someone whose right is
 * limited sees only the batches that they uploaded.
 */
export const batchVisibleTo = (kind) => (ctx, viewer) => (eb) =>
    can(viewer, kind.permission, ANY_SCOPE)
        ? eb.and([
              eb('batches.companyId', '=', viewer.companyId),
              eb('batches.type', '=', kind.type),
              eb('batches.state', '!=', 'deleted'),
              ...(isLimited(viewer, kind) ? [eb('batches.uploaderId', '=', viewer.id)] : []),
          ])
        : eb.lit(false);

/** Of a batch that they see, the entries that concern no one outside the viewer's scope. */
export const entryVisibleTo = (viewer, kind) => (eb) =>
    eb.and(
        (isLimited(viewer, kind) ? ['batchEntries.employeeId', 'batchEntries.suggestedEmployeeId'] : []).map(
            (column) => eb(column, 'is', null).or(ownerInScope(viewer, kind.permission, column)(eb)),
        ),
    );
