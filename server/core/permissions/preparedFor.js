import { LRUCache } from 'lru-cache';
import { prepared } from '../../platform/database/prepared.js';

const MOST_KINDS_OF_VIEWER = 200;

/**
 * A hot query that applies access rules, compiled once for each role and set of grants. `build(ctx, viewer, $)` may
 * branch on the viewer's rights and on nothing else of theirs. Returns `(ctx, viewer, values) => rows`.
 */
export function preparedFor(build) {
    const byRights = new LRUCache({ max: MOST_KINDS_OF_VIEWER });
    const compile = ({ role, grants }) =>
        prepared((ctx, $) => {
            const { viewerId: id, companyId, viewerDepartmentId: departmentId, viewerSiteId: siteId } = $;
            return build(ctx, { role, grants, id, companyId, departmentId, siteId }, $);
        });
    return (ctx, viewer, values) => {
        const rights = viewer.grants ? viewer.role + JSON.stringify(viewer.grants) : viewer.role;
        const query = byRights.get(rights) ?? byRights.set(rights, compile(viewer)).get(rights);
        const { id: viewerId, companyId, departmentId: viewerDepartmentId, siteId: viewerSiteId } = viewer;
        return query(ctx, { viewerId, companyId, viewerDepartmentId, viewerSiteId, ...values });
    };
}
