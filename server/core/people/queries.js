import { wordsOf } from '../../../rules/text.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { found } from '../../platform/errors.js';
import { employeeView } from './views.js';

/**
 * Every change to a company's people or departments starts here. It holds the company's row, so such changes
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
        .selectAll('employees')
        .select('departments.name as departmentName')
        .where('employees.companyId', '=', companyId);

/** A person of the viewer's company, or a 404. */
export const personById = async (ctx, viewer, id) =>
    found(await employeesOf(ctx, viewer).where('employees.id', '=', id).executeTakeFirst(), 'person');

export const readPerson = async (ctx, viewer, id) =>
    employeeView(ctx, viewer, await personById(ctx, viewer, id));

/** One page of a query over employees, by name. */
export async function pageOfPeople(ctx, viewer, people, page) {
    const by = { 'employees.sortName': 'string', 'employees.id': 'string' };
    return mapPage(await paginate(people, page, { by, direction: 'asc' }), (row) =>
        employeeView(ctx, viewer, row),
    );
}

export function listPeople(ctx, viewer, { q = '', departmentId, status, role, ...page }) {
    const filters = Object.entries({ departmentId, status, role }).filter(([, value]) => value);
    const people = employeesOf(ctx, viewer).where((eb) =>
        eb.and([
            ...filters.map(([column, value]) => eb(column, '=', value)),
            ...wordsOf(q).map((word) => ctx.dialect.contains('searchText', word)),
        ]),
    );
    return pageOfPeople(ctx, viewer, people, page);
}

export const companyOf = (ctx, { companyId }) =>
    ctx.db.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
