import { sql } from 'kysely';
import { EVERYONE } from '../../../rules/audiences.js';
import { wordsOf } from '../../../rules/text.js';
import { mapPage } from '../../platform/database/paging.js';
import { paginateSorted } from '../../platform/database/sorting.js';
import { found } from '../../platform/errors.js';
import { inAudience, joinedGroupIds } from '../audiences/index.js';
import { mailFailure } from '../delivery/index.js';
import { inScope } from '../permissions/index.js';
import { employeeView } from './views.js';
import { say } from './wording.js';

/**
 * Every change to a company's people or units starts here. It holds the company's row, so such changes
 * run one at a time, and tells whatever remembers a name or a photo that it may be out of date.
 */
export const lockRoster = (tx, { companyId }) =>
    tx.db
        .updateTable('companies')
        .set((eb) => ({ rosterRevision: eb('rosterRevision', '+', 1) }))
        .where('id', '=', companyId)
        .execute();

export const updatePerson = (tx, id, columns) =>
    tx.db.updateTable('employees').set(columns).where('id', '=', id).execute();

/** A query over all of a company's people, with the names of their site and department. */
export const employeesOf = (ctx, { companyId }) =>
    ctx.db
        .selectFrom('employees')
        .leftJoin('departments', 'departments.id', 'employees.departmentId')
        .leftJoin('sites', 'sites.id', 'employees.siteId')
        .selectAll('employees')
        .select(['departments.name as departmentName', 'sites.name as siteName', joinedGroupIds, mailFailure])
        .where('employees.companyId', '=', companyId)
        .where('employees.erasedAt', 'is', null);

/** A person of the viewer's company, or a 404. */
export const personById = async (ctx, viewer, id) =>
    found(await employeesOf(ctx, viewer).where('employees.id', '=', id).executeTakeFirst(), say.gone());

/** A query over the people, former ones included, over whom the viewer holds a right. */
export const peopleInScope = (ctx, viewer, permission) =>
    employeesOf(ctx, viewer).where(inScope(viewer, permission));

/** One of them, or a 404. */
export const personInScope = async (ctx, viewer, permission, id) =>
    found(
        await peopleInScope(ctx, viewer, permission).where('employees.id', '=', id).executeTakeFirst(),
        say.gone(),
    );

export const readPerson = async (ctx, viewer, id) =>
    employeeView(ctx, viewer, await personById(ctx, viewer, id));

const BY_NAME = { 'employees.sortName': 'string', 'employees.id': 'string' };

/** The sorts of `peopleInScope`. */
export const PEOPLE_SORTS = {
    name: BY_NAME,
    number: { 'employees.employeeNumber': 'string' },
    email: { 'employees.email': 'string' },
    department: { 'departments.sortName': 'string null', ...BY_NAME },
    site: { 'sites.sortName': 'string null', ...BY_NAME },
    status: { 'employees.status': 'string', ...BY_NAME },
};

const bare = (number) => sql`ltrim(lower(${number}), '0')`;

/**
 * A search over `employees` as the queries that `paginateSorted` lists in turn: first whoever has the whole
 * number that was typed, with or without its leading zeros.
 */
export const numberFirst = (people, q) =>
    q
        ? ['=', '!='].map((is) => people.where(bare(sql.ref('employees.employeeNumber')), is, bare(q)))
        : [people];

/** One page of a query over employees that a search `q` may have narrowed, by name unless a `sort` is given. */
export async function pageOfPeople(ctx, viewer, people, { q, sort = 'name', ...page }) {
    const rows = await paginateSorted(numberFirst(people, q), { ...page, sort }, PEOPLE_SORTS);
    return mapPage(rows, (row) => employeeView(ctx, viewer, row));
}

/** A `where` argument over `employees`: each word of a search is in the name, number or address. */
export const matchingWords =
    (ctx, q = '') =>
    (eb) =>
        eb.and(wordsOf(q).map((word) => ctx.dialect.contains('searchText', word)));

export function listPeople(
    ctx,
    viewer,
    { q, permission, groupId, hasRights, sort, limit, cursor, ...columns },
) {
    const people = peopleInScope(ctx, viewer, permission)
        .where((eb) => eb.and(columns))
        .where(matchingWords(ctx, q))
        .$if(Boolean(groupId), (all) => all.where(inAudience({ ...EVERYONE, groupIds: [groupId] })))
        .$if(Boolean(hasRights), (all) =>
            all.where((eb) => eb('role', '!=', 'employee').or('grants', 'is not', null)),
        );
    return pageOfPeople(ctx, viewer, people, { q, sort, limit, cursor });
}

export const companyOf = (ctx, { companyId }) =>
    ctx.db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
