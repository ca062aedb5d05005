import { can, rolesWith } from './access.js';
import { CURRENT_STATUSES } from './statuses.js';

/** The current employees, invited ones included, who hold a right over a target, by name. */
export async function holdersOf(ctx, companyId, permission, target) {
    const people = ctx.db
        .selectFrom('employees')
        .select(['id', 'fullName', 'sortName', 'status', 'role', 'grants'])
        .where('companyId', '=', companyId)
        .where('status', 'in', CURRENT_STATUSES);
    const candidates = await people
        .where('role', 'in', rolesWith(permission))
        .unionAll(people.where('grants', 'is not', null).where('role', 'not in', rolesWith(permission)))
        .orderBy('sortName')
        .execute();
    return candidates.filter((person) => can(person, permission, target));
}
