import { isDecision, NEXT_STATUSES } from '../../../rules/requests.js';
import {
    ANY_SCOPE,
    WHOLE_COMPANY,
    can,
    holdersOf,
    ownerInScope,
    placeOf,
} from '../../core/permissions/index.js';

/** Who sees a request, with its thread and attachments: its author, and whoever holds `requests` over them. */
export const requestVisibleTo = (ctx, viewer) => (eb) => {
    const inCompany = eb('requests.companyId', '=', viewer.companyId);
    const isOwn = eb('requests.employeeId', '=', viewer.id);
    if (can(viewer, 'requests', WHOLE_COMPANY)) return inCompany;
    if (!can(viewer, 'requests', ANY_SCOPE)) return inCompany.and(isOwn);
    return inCompany.and(isOwn.or(ownerInScope(viewer, 'requests', 'requests.employeeId')));
};

const placeOfAuthor = (request) =>
    placeOf({ siteId: request.authorSiteId, departmentId: request.authorDepartmentId });

/** Those who hold the right over a request's author, as an address. */
export const holdersOver = (request) => ({ permission: 'requests', over: placeOfAuthor(request) });

/** The rule of who sees a request, as the address of an event. */
export const followersOf = (request) => ({
    companyId: request.companyId,
    channel: 'requests',
    to: { ...holdersOver(request), employeeIds: [request.employeeId] },
});

/** The ids of those who can decide a request. Its author is one only while nobody else who has joined could. */
export async function deciderIdsOf(ctx, request) {
    const holders = await holdersOf(ctx, request.companyId, 'requests', placeOfAuthor(request));
    const others = holders.filter(({ id }) => id !== request.employeeId);
    return (others.some(({ status }) => status === 'active') ? others : holders).map(({ id }) => id);
}

/** How a viewer stands to a request: `{ isAuthor, works, decides, holdsFile }`. */
export async function standingOf(ctx, viewer, request) {
    const isAuthor = viewer.id === request.employeeId;
    const works = can(viewer, 'requests', placeOfAuthor(request));
    const decides = works && (!isAuthor || (await deciderIdsOf(ctx, request)).includes(viewer.id));
    return { isAuthor, works, decides, holdsFile: can(viewer, 'documents', placeOfAuthor(request)) };
}

/** Whether giving a request this status is up to someone, wherever the request stands. */
export function mayGiveStatus({ isAuthor, works, decides }, status) {
    if (status === 'cancelled') return isAuthor;
    return isDecision(status) ? decides : works;
}

export const abilitiesOf = (standing, request) => ({
    giveStatus: NEXT_STATUSES[request.status].filter((status) => mayGiveStatus(standing, status)),
    assign: standing.works,
    useFile: standing.holdsFile,
});
