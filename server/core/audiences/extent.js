import { EVERYONE, hasUnits, isEveryone } from '../../../rules/audiences.js';
import { countOf } from '../../platform/database/rows.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { can, placeOf } from '../permissions/index.js';
import { say } from './wording.js';

const TABLES = { deptIds: 'departments', siteIds: 'sites', groupIds: 'groups', employeeIds: 'employees' };

/** An audience as the target of a right: its sites and departments, and the place of each person whom it names. */
export async function extentOf(ctx, audience) {
    const { siteIds, deptIds, employeeIds } = audience;
    const named = employeeIds
        ? await ctx.db
              .selectFrom('employees')
              .select(['siteId', 'departmentId'])
              .distinct()
              .where('id', 'in', employeeIds)
              .execute()
        : [];
    return [
        ...(hasUnits(audience) || isEveryone(audience) ? [{ siteIds, deptIds }] : []),
        ...named.flatMap(placeOf),
    ];
}

/** Refuses lists, such as `{ siteIds }`, with an id that is not the company's. Those of `before` may have been removed since. */
export async function checkIds(ctx, { companyId }, lists, before = EVERYONE) {
    for (const [list, table] of Object.entries(TABLES)) {
        const kept = new Set(before[list]);
        const added = (lists[list] ?? []).filter((id) => !kept.has(id));
        if (added.length === 0) continue;
        const known = ctx.db.selectFrom(table).where('companyId', '=', companyId).where('id', 'in', added);
        if ((await countOf(known)) < added.length) throw invalid(say.unknown({ list }));
    }
}

/** Refuses an audience that has unknown ids, or that goes past the viewer's right. */
export async function checkAudience(ctx, viewer, permission, audience, before) {
    await checkIds(ctx, viewer, audience, before);
    if (!can(viewer, permission, await extentOf(ctx, audience))) throw forbidden(say.pastScope());
}
