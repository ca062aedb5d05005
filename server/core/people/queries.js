import { EVERYONE } from '../../../rules/audiences.js';
import { wordsOf } from '../../../rules/text.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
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

const employeesOf = (ctx, { companyId }) =>
    ctx.db
        .selectFrom('employees')
        .leftJoin('departments', 'departments.id', 'employees.departmentId')
        .leftJoin('sites', 'sites.id', 'employees.siteId')
        .selectAll('employees')
        .select(['departments.name as departmentName', 'sites.name as siteName', joinedGroupIds, mailFailure])
        .where('employees.companyId', '=', companyId);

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

/** One page of a query over employees, by name. */
export async function pageOfPeople(ctx, viewer, people, page) {
    const by = { 'employees.sortName': 'string', 'employees.id': 'string' };
    return mapPage(await paginate(people, page, { by, direction: 'asc' }), (row) =>
        employeeView(ctx, viewer, row),
    );
}

/** A `where` argument over `employees`: each word of a search is in the name, number or address. */
export const matchingWords =
    (ctx, q = '') =>
    (eb) =>
        eb.and(wordsOf(q).map((word) => ctx.dialect.contains('searchText', word)));

export function listPeople(ctx, viewer, { q, permission, groupId, hasRights, limit, cursor, ...columns }) {
    const people = peopleInScope(ctx, viewer, permission)
        .where((eb) => eb.and(columns))
        .where(matchingWords(ctx, q))
        .$if(Boolean(groupId), (all) => all.where(inAudience({ ...EVERYONE, groupIds: [groupId] })))
        .$if(Boolean(hasRights), (all) =>
            all.where((eb) => eb('role', '!=', 'employee').or('grants', 'is not', null)),
        );
    return pageOfPeople(ctx, viewer, people, { limit, cursor });
}

export const companyOf = (ctx, { companyId }) =>
    ctx.db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
