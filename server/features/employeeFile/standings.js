import { sql } from 'kysely';
import { STANDINGS } from '../../../rules/collecting.js';
import { dayIn, shiftDay } from '../../../rules/days.js';
import { EXPIRY_WINDOW_DAYS } from '../../../rules/documents.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { countAll } from '../../platform/database/rows.js';
import { paginateSorted } from '../../platform/database/sorting.js';
import { PEOPLE_SORTS, colleagueOf, companyOf, matchingWords } from '../../core/people/index.js';
import { inScope, CURRENT_STATUSES } from '../../core/permissions/index.js';
import { askedOfRow, managedBy } from './access.js';

/*
 * A standing is never stored. It is read from who is in the audience now, what they last sent (`sent`), and the
 * document in their file (`documents`), so a move, a recall or a corrected date shows at once.
 */

export const todayOf = async (ctx, company) => dayIn((await companyOf(ctx, company)).timeZone, ctx.now());

const BY_REQUEST = { 'documentRequests.seq': 'number' };
const { name, number, department, site } = PEOPLE_SORTS;
export const STANDING_SORTS = Object.fromEntries(
    Object.entries({
        name,
        number,
        department,
        site,
        document: { 'documentRequests.title': 'string', ...name },
        expires: { 'documents.expiresOn': 'string null', ...name },
    }).map(([sort, by]) => [sort, { ...by, ...BY_REQUEST }]),
);

const inSlot = (as, slot) => (join) =>
    join
        .onRef(`${as}.requestId`, '=', 'documentRequests.id')
        .onRef(`${as}.employeeId`, '=', 'employees.id')
        .on(`${as}.slot`, '=', sql.lit(slot));

// With the company named, a sort by site or department reads one unit's people at a time.
const unitOf =
    ({ companyId }, table, column) =>
    (join) =>
        join.onRef(`${table}.id`, '=', `employees.${column}`).on(`${table}.companyId`, '=', companyId);

const isWaiting = (eb) => eb('sent.status', '=', sql.lit('waiting'));

/** A row for each person and each request that is asked of them. What waits for HR outlasts a move or a leaving. */
const pairsOf = (ctx, viewer) =>
    ctx.db
        .selectFrom('employees')
        .leftJoin('departments', unitOf(viewer, 'departments', 'departmentId'))
        .leftJoin('sites', unitOf(viewer, 'sites', 'siteId'))
        .where('employees.companyId', '=', viewer.companyId)
        .innerJoin('documentRequests', (join) =>
            join.on((eb) =>
                eb.or(
                    [
                        eb('documentRequests.employeeId', '=', eb.ref('employees.id')),
                        eb('documentRequests.employeeId', 'is', null),
                    ].map((way) => way.and('documentRequests.companyId', '=', viewer.companyId)),
                ),
            ),
        )
        .leftJoin('documentSubmissions as sent', inSlot('sent', 'open'))
        .leftJoin('documentSubmissions as filed', inSlot('filed', 'filed'))
        .leftJoin('documents', (join) =>
            join.onRef('documents.id', '=', 'filed.documentId').on('documents.recalledAt', 'is', null),
        )
        .where((eb) => isWaiting(eb).or(eb('employees.status', 'in', CURRENT_STATUSES).and(askedOfRow)));

const standingOn = (today) => (eb) =>
    eb
        .case()
        .when(isWaiting(eb))
        .then(sql.lit('waiting'))
        .when('documents.id', 'is', null)
        .then(sql.lit('missing'))
        .when('documents.expiresOn', '<', today)
        .then(sql.lit('expired'))
        .when('documents.expiresOn', '<=', shiftDay(today, EXPIRY_WINDOW_DAYS))
        .then(sql.lit('expiring'))
        .else(sql.lit('valid'))
        .end();

const withStanding = (today) => (pairs) =>
    pairs.select((eb) => [
        standingOn(today)(eb).as('standing'),
        'documentRequests.id as requestId',
        'documentRequests.title',
        'documentRequests.dueDay',
        'documentRequests.needsExpiry',
        'documents.id as documentId',
        'documents.expiresOn',
        'sent.id as submissionId',
        'sent.fileId',
        'sent.reason',
    ]);

/** A renewal is due on the last day of the document that it replaces. */
function standingView(row) {
    const isOwed = ['missing', 'expiring', 'expired'].includes(row.standing);
    return {
        ...row,
        id: row.requestId,
        isOwed,
        dueDay: isOwed ? (row.expiresOn ?? row.dueDay) : null,
        submissionId: row.standing === 'waiting' ? row.submissionId : null,
    };
}

export async function listOwnStandings(ctx, viewer, page) {
    const own = pairsOf(ctx, viewer)
        .where('employees.id', '=', viewer.id)
        .$call(withStanding(await todayOf(ctx, viewer)));
    return mapPage(await paginate(own, page, { by: BY_REQUEST }), standingView);
}

const pairsInScope = (ctx, viewer, { q, requestId, employeeId, siteId, departmentId }) =>
    pairsOf(ctx, viewer)
        .where(inScope(viewer, 'documents'))
        .where(matchingWords(ctx, q))
        .where((eb) =>
            eb.and({
                'documentRequests.id': requestId,
                'employees.id': employeeId,
                'employees.siteId': siteId,
                'employees.departmentId': departmentId,
            }),
        );

const employeeOf = colleagueOf('employee');

/** One page of the table. Without `isPictured` the people have no links to photos. */
export async function pageOfStandings(ctx, viewer, asked, { isPictured = true } = {}) {
    const { standing, limit, cursor, sort } = asked;
    const today = await todayOf(ctx, viewer);
    const rows = pairsInScope(ctx, viewer, asked)
        .$if(Boolean(standing), (all) =>
            all.where(standing === 'waiting' ? isWaiting : (eb) => eb(standingOn(today), '=', standing)),
        )
        .$call(withStanding(today))
        .select((eb) => [
            'employees.id as employeeId',
            'employees.fullName as employeeFullName',
            'employees.status as employeeStatus',
            'employees.photoFileId as employeePhotoFileId',
            'employees.employeeNumber',
            'departments.name as employeeDepartmentName',
            'sites.name as siteName',
            managedBy(viewer)(eb).as('isManaged'),
        ]);
    return mapPage(await paginateSorted(rows, { limit, cursor, sort }, STANDING_SORTS), (row) => ({
        ...standingView(row),
        id: `${row.requestId}:${row.employeeId}`,
        employee: {
            ...employeeOf(ctx, isPictured && viewer, row),
            employeeNumber: row.employeeNumber,
            siteName: row.siteName,
        },
        can: { stopAsking: row.isManaged },
    }));
}

async function countStandings(ctx, viewer, filter) {
    const today = await todayOf(ctx, viewer);
    const all = pairsInScope(ctx, viewer, filter).select((eb) => standingOn(today)(eb).as('standing'));
    const rows = await ctx.db
        .selectFrom(all.as('pairs'))
        .select(['standing', countAll])
        .groupBy('standing')
        .execute();
    const countOf = (standing) => rows.find((row) => row.standing === standing)?.count ?? 0;
    return Object.fromEntries(STANDINGS.map((standing) => [standing, countOf(standing)]));
}

/** The first page of one request's table also counts its people by standing. */
export const listStandings = async (ctx, viewer, asked) => ({
    ...(await pageOfStandings(ctx, viewer, asked)),
    counts: asked.requestId && !asked.cursor ? await countStandings(ctx, viewer, asked) : null,
});
