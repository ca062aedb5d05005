import { foldText, wordsOf } from '../../../rules/text.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { countOf, hasAny } from '../../platform/database/rows.js';
import { paginateSorted } from '../../platform/database/sorting.js';
import { found } from '../../platform/errors.js';
import { canSeeSubject } from '../../platform/subjects.js';
import { peopleIn } from '../../core/audiences/index.js';
import { matchingWords, numberFirst, withColleague } from '../../core/people/index.js';
import { WHOLE_COMPANY, holdersOf } from '../../core/permissions/index.js';
import { abilitiesOf, deciderIdsOf, requestVisibleTo, standingOf } from './access.js';
import { assigneeOf, entryView, requestView } from './views.js';
import { say } from './wording.js';

const SMALL_DEPARTMENT = 50;
const MOST_SEARCHED_WORDS = 12;

const sortedBy = (column, type = 'string') => ({ [column]: type, 'requests.seq': 'number' });

export const REQUEST_SORTS = {
    sent: { 'requests.seq': 'number' },
    updated: sortedBy('requests.updatedAt'),
    start: sortedBy('requests.startDate', 'string null'),
    status: sortedBy('requests.status'),
    type: sortedBy('requests.type'),
};

const requestRows = (ctx) =>
    ctx.db
        .selectFrom('requests')
        .selectAll('requests')
        .$call(withColleague('requests.employeeId', 'employee'))
        .$call(withColleague('requests.assigneeId', 'assignee'))
        .select(['employee.siteId as authorSiteId', 'employee.departmentId as authorDepartmentId']);

const visibleRows = (ctx, viewer) => requestRows(ctx).where(requestVisibleTo(ctx, viewer));

/** A request, before any access rule. */
export const requestRow = (ctx, id) =>
    requestRows(ctx).where('requests.id', '=', id).executeTakeFirstOrThrow();

/** A request that the viewer may see, or a 404. */
export const visibleRequestRow = async (ctx, viewer, id) =>
    found(await visibleRows(ctx, viewer).where('requests.id', '=', id).executeTakeFirst(), say.gone());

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

/** Rows as one viewer reads them, with what they may do. How they stand to a request depends on its author alone. */
async function viewsFor(ctx, viewer, rows) {
    const standings = new Map();
    for (const row of rows) {
        const { employeeId, subjectType, subjectId } = row;
        if (!standings.has(employeeId)) standings.set(employeeId, await standingOf(ctx, viewer, row));
        const openLinked = Boolean(subjectType) && (await canSeeSubject(ctx, viewer, subjectType, subjectId));
        row.can = { ...abilitiesOf(standings.get(employeeId), row), openLinked };
        if (!openLinked) row.subjectId = null;
    }
    return rows.map((row) => requestView(ctx, viewer, row));
}

export async function readRequest(ctx, viewer, id) {
    const requests = await viewsFor(ctx, viewer, [await visibleRequestRow(ctx, viewer, id)]);
    await addTimelines(ctx, viewer, requests);
    return requests[0];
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

/** A title as it is searched: without its hyphens, "wi-fi" is found by "wifi" too. */
export const searchTitleOf = (title) => foldText(title).replace(/\p{Dash}/gu, '');

/** A `where` argument: the word is in the title, or in the author's name, number or address. */
function hasWord(ctx, { companyId }, word) {
    const people = ctx.db
        .selectFrom('employees')
        .select('id')
        .where('companyId', '=', companyId)
        .where(matchingWords(ctx, word));
    return (eb) =>
        eb.or([ctx.dialect.contains('searchTitle', word), eb('requests.employeeId', 'in', people)]);
}

/** The requests of whoever has the number that was typed, and then the others. Finding them first saves a pass. */
async function holderFirst(ctx, { companyId }, requests, q) {
    if (!q) return requests;
    const [holders] = numberFirst(
        ctx.db.selectFrom('employees').select('id').where('companyId', '=', companyId),
        q,
    );
    const ids = (await holders.execute()).map(({ id }) => id);
    return ids.length > 0
        ? ['in', 'not in'].map((is) => requests.where('requests.employeeId', is, ids))
        : requests;
}

export async function listRequests(
    ctx,
    viewer,
    { limit, cursor, sort, timelines, departmentId, q = '', ...filters },
) {
    let requests = visibleRows(ctx, viewer);
    for (const [column, value] of Object.entries(filters))
        requests = requests.where(`requests.${column}`, '=', value);
    for (const word of wordsOf(q).slice(0, MOST_SEARCHED_WORDS))
        requests = requests.where(hasWord(ctx, viewer, word));
    if (departmentId) requests = requests.where(await fromDepartment(ctx, viewer, departmentId));
    const page = await paginateSorted(
        await holderFirst(ctx, viewer, requests, q),
        { limit, cursor, sort },
        REQUEST_SORTS,
    );
    const items = await viewsFor(ctx, viewer, page.items);
    if (timelines) await addTimelines(ctx, viewer, items);
    return { ...page, items };
}

/** Those who can be given this request or, with none named, anyone's. */
async function assignableIds(ctx, viewer, requestId) {
    if (requestId) return deciderIdsOf(ctx, await visibleRequestRow(ctx, viewer, requestId));
    return (await holdersOf(ctx, viewer.companyId, 'requests', WHOLE_COMPANY)).map(({ id }) => id);
}

export async function listAssignees(ctx, viewer, { requestId, ...page }) {
    const people = peopleIn(ctx, viewer.companyId)
        .where('employees.id', 'in', await assignableIds(ctx, viewer, requestId))
        .select('employees.id as assigneeId')
        .$call(withColleague('employees.id', 'assignee'));
    const by = { 'employees.sortName': 'string', 'employees.id': 'string' };
    return mapPage(await paginate(people, page, { by, direction: 'asc' }), (row) =>
        assigneeOf(ctx, null, row),
    );
}

export const countOpen = (ctx, viewer) =>
    countOf(ctx.db.selectFrom('requests').where(requestVisibleTo(ctx, viewer)).where('status', '=', 'open'));
