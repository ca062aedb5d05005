import { PERMISSIONS } from '../../../rules/permissions.js';

/*
 * A grant is `{ permission, siteIds, deptIds }`: a right over the people who are at one of those sites and in one of
 * those departments. A list that is null does not narrow it. A role is a preset of rights over the whole company.
 *
 * A target says whom an act concerns, as a list of places. A place has the same two lists, and a right reaches a
 * target when each of its places lies within one of the holder's grants.
 */

const PRESETS = {
    hr: PERMISSIONS.filter((permission) => !['people', 'administer'].includes(permission)),
    admin: PERMISSIONS,
};

/** The target that only a right over the whole company reaches. */
export const WHOLE_COMPANY = [{ siteIds: null, deptIds: null }];

/** The target that any holder of a right reaches, however narrow their scope. */
export const ANY_SCOPE = [];

/** The target of an act that concerns one person. */
export const placeOf = ({ siteId, departmentId }) => [{ siteIds: [siteId], deptIds: [departmentId] }];

export const rolesWith = (permission) =>
    Object.keys(PRESETS).filter((role) => PRESETS[role].includes(permission));

/** The places over which a viewer, or any row with `role` and `grants`, holds a right. */
export function scopesOf({ role, grants }, permission) {
    if (!PERMISSIONS.includes(permission)) throw new Error(`"${permission}" is not a permission.`);
    if (PRESETS[role]?.includes(permission)) return WHOLE_COMPANY;
    return (grants ?? []).filter((grant) => grant.permission === permission || permission === 'directory');
}

const allows = (allowed, ids) => !allowed || Boolean(ids?.every((id) => allowed.includes(id)));
const covers = (scope, place) => allows(scope.siteIds, place.siteIds) && allows(scope.deptIds, place.deptIds);

/** Whether someone holds a right over a target: `placeOf(person)`, an audience's `extentOf`, or one of the two above. */
export function can(viewer, permission, target) {
    const scopes = scopesOf(viewer, permission);
    return scopes.length > 0 && target.every((place) => scopes.some((scope) => covers(scope, place)));
}

/** Whether a person's row, or a viewer, has any right over others. */
export const hasRights = (person) => can(person, 'directory', ANY_SCOPE);

/** The names of the rights that someone holds over anyone. */
export const permissionsOf = (viewer) =>
    PERMISSIONS.filter((permission) => can(viewer, permission, ANY_SCOPE));

/** `can` for the person in each row of `employees`, or of that table under another name, as a `where` argument. */
export const inScope =
    (viewer, permission, table = 'employees') =>
    (eb) =>
        eb.or(
            scopesOf(viewer, permission).map(({ siteIds, deptIds }) =>
                eb.and([
                    ...(siteIds ? [eb(`${table}.siteId`, 'in', siteIds)] : []),
                    ...(deptIds ? [eb(`${table}.departmentId`, 'in', deptIds)] : []),
                ]),
            ),
        );

/** The same for the person whose id is in a column of some other table. */
export const ownerInScope = (viewer, permission, column) => (eb) => {
    if (!can(viewer, permission, ANY_SCOPE)) return eb.lit(false);
    if (can(viewer, permission, WHOLE_COMPANY)) return eb.lit(true);
    return eb.exists(
        eb
            .selectFrom('employees as scoped')
            .select('scoped.id')
            .whereRef('scoped.id', '=', column)
            .where(inScope(viewer, permission, 'scoped')),
    );
};
