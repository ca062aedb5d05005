import { createOnce } from '../../platform/database/createOnce.js';
import { paginate } from '../../platform/database/paging.js';
import { groupBy, hasAny, inChunks } from '../../platform/database/rows.js';
import { conflict, forbidden, found } from '../../platform/errors.js';
import { checkAudience, loadAudience, peopleIn, saveAudience } from '../../core/audiences/index.js';
import { audit } from '../../core/audit/index.js';
import { noticesHeld, notify, notifyNow, withdrawNotices } from '../../core/notices/index.js';
import { personInScope } from '../../core/people/index.js';
import { ANY_SCOPE, FORMER_STATUSES } from '../../core/permissions/index.js';
import { checkCategory } from '../documents/index.js';
import { askedOf, askedOfRow, followedBy, managedBy, requestVisibleTo } from './access.js';
import { noticeOf, tellChanged } from './events.js';
import { namesOf, say } from './wording.js';

const EVERY_HOLDER = { permission: 'documents', over: ANY_SCOPE };

/** Whatever changes a request, or what was sent for it, holds this. */
export const lockRequest = (tx, id) => tx.lock(`documentRequests:${id}`);

/** A request that the viewer may see, with whether it `isAsked` of them and `isManaged` by them. */
export const visibleRequest = async (ctx, viewer, id) =>
    found(
        await ctx.db
            .selectFrom('documentRequests')
            .selectAll()
            .select((eb) => [askedOf(viewer)(eb).as('isAsked'), managedBy(viewer)(eb).as('isManaged')])
            .where(requestVisibleTo(ctx, viewer))
            .where('id', '=', id)
            .executeTakeFirst(),
        say.gone(),
    );

export const listRequests = (ctx, viewer, { kind, ...page }) =>
    paginate(
        ctx.db
            .selectFrom('documentRequests')
            .selectAll()
            .where('companyId', '=', viewer.companyId)
            .where(followedBy(viewer))
            .$if(Boolean(kind), (all) => all.where('employeeId', kind === 'shared' ? 'is' : 'is not', null)),
        page,
        { by: { seq: 'number' } },
    );

const addressOf = async (ctx, { employeeId, audienceId }) =>
    employeeId ? { employeeIds: [employeeId] } : { audience: await loadAudience(ctx, audienceId) };

async function insertRequest(tx, viewer, { audience, ...fields }) {
    const { id, employeeId, category } = fields;
    await checkCategory(tx, viewer, category);
    if (audience) await checkAudience(tx, viewer, 'documents', audience);
    else if (FORMER_STATUSES.includes((await personInScope(tx, viewer, 'documents', employeeId)).status))
        throw conflict(say.hasLeft());
    const request = {
        ...fields,
        seq: await tx.nextSeq(),
        companyId: viewer.companyId,
        authorId: viewer.id,
        audienceId: audience ? await saveAudience(tx, audience) : null,
        createdAt: tx.now(),
    };
    await tx.db.insertInto('documentRequests').values(request).execute();
    const summary = (audience ? say.askedMany : say.askedOne)(namesOf(id, employeeId));
    await audit(tx, viewer, { action: 'document.asked', subjectId: id, summary });
    const to = await addressOf(tx, request);
    await notify(tx, { ...noticeOf(viewer, id, say.askedNotice()), to });
    tellChanged(tx, viewer, { ...to, ...EVERY_HOLDER });
}

export const askForDocument = (ctx, viewer, body) =>
    ctx.transaction(async (tx) => {
        const once = { table: 'documentRequests', id: body.id, owner: { authorId: viewer.id } };
        const requestId = await createOnce(tx, once, (id) => insertRequest(tx, viewer, { ...body, id }));
        return visibleRequest(tx, viewer, requestId);
    });

/** What was accepted stays in people's files. */
export const stopAsking = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        await lockRequest(tx, id);
        const request = await visibleRequest(tx, viewer, id);
        if (!request.isManaged) throw forbidden(say.notYours());
        const sent = tx.db.selectFrom('documentSubmissions').where('requestId', '=', id);
        if (await hasAny(sent.where('status', '=', 'waiting'))) throw conflict(say.stillWaiting());
        await tx.db.deleteFrom('documentSubmissions').where('requestId', '=', id).execute();
        await tx.db.deleteFrom('documentRequests').where('id', '=', id).execute();
        await withdrawNotices(tx, viewer.companyId, [id]);
        await audit(tx, viewer, { action: 'document.unasked', subjectId: id, summary: say.stopped() });
        tellChanged(tx, viewer, { ...(await addressOf(tx, request)), ...EVERY_HOLDER });
    });

async function askThose(tx, company, employeeIds) {
    const asked = await peopleIn(tx, company.companyId)
        .innerJoin('documentRequests', 'documentRequests.companyId', 'employees.companyId')
        .select(['documentRequests.id as requestId', 'employees.id'])
        .where('employees.id', 'in', employeeIds)
        .where('documentRequests.employeeId', 'is', null)
        .where(askedOfRow)
        .execute();
    for (const [requestId, people] of groupBy(asked, (row) => row.requestId)) {
        const told = new Set((await noticesHeld(tx, requestId, employeeIds)).map((one) => one.employeeId));
        const untold = people.map(({ id }) => id).filter((id) => !told.has(id));
        if (untold.length > 0) await notifyNow(tx, noticeOf(company, requestId, say.askedNotice()), untold);
    }
    tellChanged(tx, company, { employeeIds });
}

/** Tells those who have joined or moved what is now asked of them. */
export async function askNewcomers(ctx, { companyId, employeeIds }) {
    if (!(await hasAny(ctx.db.selectFrom('documentRequests').where('companyId', '=', companyId)))) return;
    for (const some of inChunks(employeeIds, 100))
        await ctx.transaction((tx) => askThose(tx, { companyId }, some));
}
