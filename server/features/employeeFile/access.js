import { audienceInScope, audienceIncludes } from '../../core/audiences/index.js';
import { holdersOf, inScope, ownerInScope, placeOf } from '../../core/permissions/index.js';

const isShared = (eb) => eb('documentRequests.employeeId', 'is', null);

/** A request is asked of its one employee, or of whoever is in its audience now. */
export const askedOf = (person) => (eb) =>
    eb('documentRequests.employeeId', '=', person.id).or(
        isShared(eb).and(audienceIncludes('documentRequests.audienceId', person)(eb)),
    );

/** `askedOf` for the person in each row of `employees`. */
export const askedOfRow = (eb) =>
    askedOf({
        id: eb.ref('employees.id'),
        departmentId: eb.ref('employees.departmentId'),
        siteId: eb.ref('employees.siteId'),
    })(eb);

/** A request is managed by whoever holds `documents` over everyone that it can reach. */
export const managedBy = (viewer) => (eb) =>
    eb
        .case()
        .when(isShared(eb))
        .then(audienceInScope(viewer, 'documents', 'documentRequests.audienceId')(eb))
        .else(ownerInScope(viewer, 'documents', 'documentRequests.employeeId')(eb))
        .end();

/** A site's holder also follows a wider request, for their own people. */
export const followedBy = (viewer) => (eb) =>
    eb.or([
        managedBy(viewer)(eb),
        eb.exists(
            eb
                .selectFrom('employees')
                .select('employees.id')
                .where('employees.companyId', '=', viewer.companyId)
                .where(inScope(viewer, 'documents'))
                .where(askedOfRow),
        ),
    ]);

export const requestVisibleTo = (ctx, viewer) => (eb) =>
    eb('documentRequests.companyId', '=', viewer.companyId).and(
        eb.or([askedOf(viewer)(eb), followedBy(viewer)(eb)]),
    );

/** Who sees what was sent: its sender, and whoever holds `documents` over them. */
export const submissionVisibleTo = (ctx, viewer) => (eb) =>
    eb('documentSubmissions.companyId', '=', viewer.companyId).and(
        eb('documentSubmissions.employeeId', '=', viewer.id).or(
            ownerInScope(viewer, 'documents', 'documentSubmissions.employeeId'),
        ),
    );

/** The address of those who hold `documents` over a person. */
export const checkersOf = (person) => ({ permission: 'documents', over: placeOf(person) });

/** Whether a viewer who sees a submission may decide it. Its sender may only while nobody else could. */
export async function mayDecide(ctx, viewer, sender) {
    if (viewer.id !== sender.id) return true;
    const holders = await holdersOf(ctx, viewer.companyId, 'documents', placeOf(sender));
    const active = holders.filter(({ status }) => status === 'active').map(({ id }) => id);
    return active.join() === viewer.id;
}
