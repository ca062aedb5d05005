import { UNIT_LISTS, hasUnits, isEveryone } from '../../../rules/audiences.js';
import { ANY_SCOPE, WHOLE_COMPANY, can, inScope, scopesOf } from '../permissions/index.js';

export const AUDIENCE_LISTS = [...UNIT_LISTS, 'employeeIds'];

/*
 * Who is in an audience, once in JavaScript and once in SQL. It is matched against where people are now, so
 * joiners and movers gain and lose access by themselves. A person is `{ id, departmentId, siteId, groupIds }`.
 * A viewer with the role `leaver` is in none.
 */

/** Returns `(person) => boolean`. */
export function memberTest(audience) {
    if (isEveryone(audience)) return () => true;
    const [departments, sites, groups, names] = AUDIENCE_LISTS.map(
        (list) => audience[list] && new Set(audience[list]),
    );
    const byUnits = hasUnits(audience);
    return ({ id, departmentId, siteId, groupIds }) =>
        Boolean(names?.has(id)) ||
        (byUnits &&
            (!departments || departments.has(departmentId)) &&
            (!sites || sites.has(siteId)) &&
            (!groups || groupIds.some((groupId) => groups.has(groupId))));
}

/**
 * The rule in SQL, for an audience that is not everyone. `lists.gives(list)` and `lists.has(list, id)` are
 * expressions about the audience, so that it can be a value or a stored row.
 */
function isMember(eb, lists, { id, departmentId, siteId }) {
    const inAGroup = eb.exists(
        eb
            .selectFrom('groupMembers')
            .select('groupMembers.groupId')
            .where('groupMembers.employeeId', '=', id)
            .where(lists.has('groupIds', eb.ref('groupMembers.groupId'))),
    );
    const matches = {
        deptIds: lists.has('deptIds', departmentId),
        siteIds: lists.has('siteIds', siteId),
        groupIds: inAGroup,
    };
    return eb.or([
        eb.and([
            eb.or(UNIT_LISTS.map(lists.gives)),
            ...UNIT_LISTS.map((list) => eb.or([eb.not(lists.gives(list)), matches[list]])),
        ]),
        eb.and([lists.gives('employeeIds'), lists.has('employeeIds', id)]),
    ]);
}

const entriesOf = (eb) =>
    eb
        .selectFrom('audienceEntries')
        .select('audienceEntries.entryId')
        .whereRef('audienceEntries.audienceId', '=', 'audiences.id');

// As a scalar subquery, PostgreSQL tests each row by index; with EXISTS under OR it would scan the table.
const ofStored = (eb, column, test) =>
    eb.selectFrom('audiences').select(test.as('test')).whereRef('audiences.id', '=', column);

/** A `where` argument over `employees`: the person is in this audience. */
export const inAudience = (audience) => (eb) => {
    if (isEveryone(audience)) return eb.lit(true);
    const lists = {
        gives: (list) => eb.lit(Boolean(audience[list])),
        has: (list, id) => (audience[list] ? eb(id, 'in', audience[list]) : eb.lit(false)),
    };
    const [id, departmentId, siteId] = ['id', 'departmentId', 'siteId'].map((name) =>
        eb.ref(`employees.${name}`),
    );
    return isMember(eb, lists, { id, departmentId, siteId });
};

/** A `where` argument: the stored audience whose id is in `column` includes this person. Null there is everyone. */
export const audienceIncludes = (column, person) => (eb) => {
    if (person.role === 'leaver') return eb.lit(false);
    const lists = {
        gives: (list) => eb.ref(`audiences.${list}`),
        has: (list, id) =>
            eb.exists(
                entriesOf(eb)
                    .where('audienceEntries.entryId', '=', id)
                    .where('audienceEntries.list', '=', eb.lit(AUDIENCE_LISTS.indexOf(list))),
            ),
    };
    return eb.or([eb(column, 'is', null), ofStored(eb, column, eb.parens(isMember(eb, lists, person)))]);
};

/** A `where` argument: the viewer holds a right over the whole of the stored audience in `column`. See `extentOf`. */
export const audienceInScope = (viewer, permission, column) => (eb) => {
    if (!can(viewer, permission, ANY_SCOPE)) return eb.lit(false);
    if (can(viewer, permission, WHOLE_COMPANY)) return eb.lit(true);
    const entriesIn = (list) =>
        entriesOf(eb).where('audienceEntries.list', '=', eb.lit(AUDIENCE_LISTS.indexOf(list)));
    const keepsWithin = (scope) =>
        eb.and(
            ['siteIds', 'deptIds']
                .filter((list) => scope[list])
                .flatMap((list) => [
                    eb.ref(`audiences.${list}`),
                    eb.not(
                        eb.exists(entriesIn(list).where('audienceEntries.entryId', 'not in', scope[list])),
                    ),
                ]),
        );
    const namesAStranger = eb.exists(
        entriesIn('employeeIds')
            .innerJoin('employees as named', 'named.id', 'audienceEntries.entryId')
            .where((inner) =>
                inner.not(inner.fn.coalesce(inScope(viewer, permission, 'named')(inner), inner.lit(false))),
            ),
    );
    const namesAlone = eb.not(eb.or(UNIT_LISTS.map((list) => eb.ref(`audiences.${list}`))));
    const test = eb.and([
        eb.or([namesAlone, ...scopesOf(viewer, permission).map(keepsWithin)]),
        eb.not(namesAStranger),
    ]);
    return eb.fn.coalesce(ofStored(eb, column, test), eb.lit(false));
};
