import { EVERYONE } from '../../../rules/audiences.js';
import { inChunks } from '../../platform/database/rows.js';
import { can, holdersOf, CURRENT_STATUSES } from '../permissions/index.js';
import { inAudience, memberTest } from './access.js';
import { extentOf } from './extent.js';
import { loadAudience } from './store.js';

/*
 * An address is the `to` of an event or a notice: `{ audience?, employeeIds?, permission?, over? }`. It reaches the
 * audience, the people named, and whoever holds the permission over the target `over`. `{}` reaches no one.
 */

/** The address of a stored audience, together with those who hold a right over all of it. */
export async function audienceAndHolders(ctx, audienceId, permission) {
    const audience = await loadAudience(ctx, audienceId);
    return { audience, permission, over: await extentOf(ctx, audience) };
}

/** Returns `(viewer) => boolean`: whether an address reaches them. */
export function addressTest({ audience, employeeIds, permission, over }) {
    const isMember = audience && memberTest(audience);
    const names = new Set(employeeIds);
    return (viewer) =>
        names.has(viewer.id) ||
        Boolean(viewer.role !== 'leaver' && isMember?.(viewer)) ||
        Boolean(permission && can(viewer, permission, over));
}

/** A query over the current employees, invited ones included, who are in an audience. */
export const peopleIn = (ctx, companyId, audience = EVERYONE) =>
    ctx.db
        .selectFrom('employees')
        .where('employees.companyId', '=', companyId)
        .where('employees.status', 'in', CURRENT_STATUSES)
        .where(inAudience(audience));

/** The ids of the current employees whom an address reaches, in order. */
export async function addresseesOf(ctx, companyId, { audience, employeeIds = [], permission, over }) {
    const named = [...inChunks(employeeIds)].map((ids) => ({ ...EVERYONE, employeeIds: ids }));
    const people = permission ? [await holdersOf(ctx, companyId, permission, over)] : [];
    for (const one of [...(audience ? [audience] : []), ...named])
        people.push(await peopleIn(ctx, companyId, one).select('employees.id').execute());
    return [...new Set(people.flat().map(({ id }) => id))].sort();
}
