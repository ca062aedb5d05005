import { prepared } from './prepared.js';

/**
 * A hot query that applies access rules, compiled once for each role. `build(ctx, viewer, $)` may branch on
 * the viewer's role and on nothing else of theirs. Returns `(ctx, viewer, values) => rows`.
 */
export function preparedFor(build) {
    const byRole = {};
    const compile = (role) =>
        prepared((ctx, $) =>
            build(ctx, { role, id: $.viewerId, companyId: $.companyId, departmentId: $.departmentId }, $),
        );
    return (ctx, { role, id: viewerId, companyId, departmentId }, values) =>
        (byRole[role] ??= compile(role))(ctx, { viewerId, companyId, departmentId, ...values });
}
