import fc from 'fast-check';
import { EVERYONE } from '../../rules/audiences.js';

/*
 * For property tests of audiences and rights: a small company, random changes to it, and the rules as the manual
 * states them, written apart from the server's.
 */

const idsOf = (things) => things.map(({ id }) => id);
const several = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(`Unit ${at}`)));

export async function openOrganisation(hub, size) {
    const company = await hub.company();
    const [deptIds, siteIds, groupIds] = await Promise.all(
        [company.department, company.site, company.group].map(async (make) => idsOf(await several(2, make))),
    );
    const people = await several(size, () => company.hire());

    const some = (ids) => fc.option(fc.subarray(ids.toSorted(), { minLength: 1 }), { freq: 2 });
    const oneOf = (ids) => fc.option(fc.constantFrom(...ids), { freq: 6 });
    const always = { noNullPrototype: true };
    const grant = (permission) =>
        fc.record(
            { permission: fc.constant(permission), siteIds: some(siteIds), deptIds: some(deptIds) },
            always,
        );
    return {
        company,
        people,
        places: fc.record(
            { departmentId: oneOf(deptIds), siteId: oneOf(siteIds), groupIds: fc.subarray(groupIds) },
            always,
        ),
        grants: (...permissions) => fc.array(fc.oneof(...permissions.map(grant)), { maxLength: 2 }),
        audiences: fc.oneof(
            { weight: 1, arbitrary: fc.constant(EVERYONE) },
            {
                weight: 8,
                arbitrary: fc.record(
                    {
                        deptIds: some(deptIds),
                        siteIds: some(siteIds),
                        groupIds: some(groupIds),
                        employeeIds: some(idsOf(people)),
                    },
                    always,
                ),
            },
        ),
    };
}

export function belongsTo({ deptIds, siteIds, groupIds, employeeIds }, person) {
    if (employeeIds?.includes(person.id)) return true;
    if (!deptIds && !siteIds && !groupIds) return !employeeIds;
    if (deptIds && !deptIds.includes(person.departmentId)) return false;
    if (siteIds && !siteIds.includes(person.siteId)) return false;
    return !groupIds || groupIds.some((id) => person.groupIds.includes(id));
}

const grantsFor = (holder, permission) => holder.grants.filter((grant) => grant.permission === permission);

export const holdsOver = (holder, permission, person) =>
    grantsFor(holder, permission).some(({ siteIds, deptIds }) => belongsTo({ siteIds, deptIds }, person));

/** Whether a holder's right takes in everyone whom an audience could ever mean by its units, and all whom it names. */
export function holdsOverAll(holder, permission, audience, people) {
    const isWithin = (grant) =>
        ['siteIds', 'deptIds'].every(
            (list) => !grant[list] || audience[list]?.every((id) => grant[list].includes(id)),
        );
    const namesAlone = audience.employeeIds && !audience.deptIds && !audience.siteIds && !audience.groupIds;
    const named = people.filter(({ id }) => audience.employeeIds?.includes(id));
    return (
        (namesAlone || grantsFor(holder, permission).some(isWithin)) &&
        named.every((person) => holdsOver(holder, permission, person))
    );
}
