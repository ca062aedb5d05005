import { mapPage, paginate } from '../../platform/database/paging.js';
import { countOf, hasAny } from '../../platform/database/rows.js';
import { found } from '../../platform/errors.js';
import { peopleAmong, withColleague } from '../../core/people/index.js';
import { requestVisibleTo } from './access.js';
import { assigneeOf, entryView, requestView } from './views.js';

const SMALL_DEPARTMENT = 50;

const visibleRequests = (ctx, viewer) => ctx.db.selectFrom('requests').where(requestVisibleTo(ctx, viewer));

const requestsFor = (ctx, viewer) =>
    visibleRequests(ctx, viewer)
        .selectAll('requests')
        .$call(withColleague('requests.employeeId', 'employee'))
        .$call(withColleague('requests.assigneeId', 'assignee'));

async function entriesWhere(ctx, viewer, ...condition) {
    const rows = await ctx.db
        .selectFrom('requestEvents')
        .selectAll('requestEvents')
        .$call(withColleague('requestEvents.authorId', 'author'))
        .$call(withColleague('requestEvents.assigneeId', 'assignee'))
        .where(...condition)
        .orderBy('requestEvents.seq')
        .execute();
    return rows.map((row) => entryView(ctx, viewer, row));
}

export const readEntry = async (ctx, viewer, id) =>
    (await entriesWhere(ctx, viewer, 'requestEvents.id', '=', id))[0];

async function addTimelines(ctx, viewer, requests) {
    if (requests.length === 0) return;
    const timelines = new Map(requests.map((request) => [request.id, (request.timeline = [])]));
    for (const entry of await entriesWhere(ctx, viewer, 'requestId', 'in', [...timelines.keys()]))
        timelines.get(entry.requestId).push(entry);
}

/** A request without its timeline, or a 404. */
export async function requestById(ctx, viewer, id) {
    const row = await requestsFor(ctx, viewer).where('requests.id', '=', id).executeTakeFirst();
    return requestView(ctx, viewer, found(row, 'request'));
}

export async function readRequest(ctx, viewer, id) {
    const request = await requestById(ctx, viewer, id);
    await addTimelines(ctx, viewer, [request]);
    return request;
}

/**
 * A `where` argument: the author is now in this department. Reading from the newest request down soon fills a
 * page for a large department, but could pass the whole history for a small one, so that starts from its people.
 */
async function fromDepartment(ctx, { companyId }, departmentId) {
    const members = ctx.db
        .selectFrom('employees')
        .select('employees.id')
        .where((eb) => eb.and({ companyId, departmentId }));
    const isByMember = (eb) => eb('requests.employeeId', 'in', members);
    if (await hasAny(members.offset(SMALL_DEPARTMENT))) return isByMember;
    const theirs = ctx.db
        .selectFrom('requests')
        .select('seq')
        .where('companyId', '=', companyId)
        .where(isByMember);
    return (eb) => eb('requests.seq', 'in', theirs);
}

export async function listRequests(ctx, viewer, { limit, cursor, timelines, departmentId, ...filters }) {
    let requests = requestsFor(ctx, viewer);
    for (const [column, value] of Object.entries(filters))
        requests = requests.where(`requests.${column}`, '=', value);
    if (departmentId) requests = requests.where(await fromDepartment(ctx, viewer, departmentId));
    const rows = await paginate(requests, { limit, cursor }, { by: { 'requests.seq': 'number' } });
    const page = mapPage(rows, (row) => requestView(ctx, viewer, row));
    if (timelines) await addTimelines(ctx, viewer, page.items);
    return page;
}

export async function listAssignees(ctx, viewer, page) {
    const staff = peopleAmong(ctx, viewer.companyId, { staff: true })
        .select('employees.id as assigneeId')
        .$call(withColleague('employees.id', 'assignee'));
    const by = { 'employees.sortName': 'string', 'employees.id': 'string' };
    return mapPage(await paginate(staff, page, { by, direction: 'asc' }), (row) =>
        assigneeOf(ctx, null, row),
    );
}

export const countWithStatus = (status) => (ctx, viewer) =>
    countOf(visibleRequests(ctx, viewer).where('status', '=', status));
