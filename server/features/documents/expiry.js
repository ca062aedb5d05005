import { dayIn, instantIn, shiftDay } from '../../../rules/days.js';
import { daysLeft, EXPIRY_WINDOW_DAYS } from '../../../rules/documents.js';
import { countOf } from '../../platform/database/rows.js';
import { notify } from '../../core/notices/index.js';
import { companyOf, personById } from '../../core/people/index.js';
import { documentVisibleTo, managedBy, viewersOf } from './access.js';
import { pageOfManaged } from './lists.js';
import { documentsOf, lockDocument } from './queries.js';
import { namesOf, say } from './wording.js';
import { FORMER_STATUSES } from '../../core/permissions/index.js';

const NOTICE_DAYS = [EXPIRY_WINDOW_DAYS, 7];
const NOTICE_TIME = '09:00';

const jobKey = (id) => `documents.expiry:${id}`;

async function schedule(tx, { id }, expiryNoticeAt) {
    await tx.db.updateTable('documents').set({ expiryNoticeAt }).where('id', '=', id).execute();
    if (expiryNoticeAt)
        await tx.enqueue('documents.expiry', { id }, { key: jobKey(id), runAt: expiryNoticeAt });
    else await tx.cancelJob(jobKey(id));
}

const noticeInstants = (timeZone, expiresOn) =>
    NOTICE_DAYS.map((days) => instantIn(timeZone, shiftDay(expiresOn, -days), NOTICE_TIME));

export const cancelExpiryNotice = (tx, document) => schedule(tx, document, null);

/** Sets, moves or cancels the first notice. A date that is already near gets it at once. */
export async function planExpiryNotice(tx, document) {
    if (!document.expiresOn) return cancelExpiryNotice(tx, document);
    const [first] = noticeInstants((await companyOf(tx, document)).timeZone, document.expiresOn);
    return schedule(tx, document, first);
}

/** A person and HR hear of the person's own document. Only HR can renew a shared one, so only HR hears of it. */
async function sendNotice(tx, document, days) {
    const { id: subjectId, companyId, employeeId } = document;
    const { permission, over } = await viewersOf(tx, document);
    const names = namesOf(document);
    const send = (body, to, exceptId) =>
        notify(tx, {
            companyId,
            kind: 'document',
            subjectType: 'document',
            subjectId,
            title: say.expires({ days }),
            body,
            to,
            exceptId,
        });
    if (!employeeId) return send(names.title, { permission, over });
    if (FORMER_STATUSES.includes((await personById(tx, document, employeeId)).status)) return undefined;
    await send(names.title, { employeeIds: [employeeId] });
    return send(say.titleAndOwner(names), { permission, over }, employeeId);
}

/** The job. Moving `expiryNoticeAt` on in the same transaction makes each notice happen once. */
export const noticeExpiry = (ctx, { id }) =>
    ctx.transaction(async (tx) => {
        await lockDocument(tx, id);
        const document = await documentsOf(tx, (eb) => eb('expiryNoticeAt', '<=', tx.now()))
            .selectAll()
            .where('id', '=', id)
            .executeTakeFirst();
        if (!document) return;
        const { timeZone } = await companyOf(tx, document);
        const days = daysLeft(document.expiresOn, dayIn(timeZone, tx.now()));
        if (days >= 0) await sendNotice(tx, document, days);
        const next = noticeInstants(timeZone, document.expiresOn).find((_, step) => NOTICE_DAYS[step] < days);
        await schedule(tx, document, next ?? null);
    });

const todayOf = async (ctx, viewer) => dayIn((await companyOf(ctx, viewer)).timeZone, ctx.now());

const statusOfOwner = ({ selectFrom }) =>
    selectFrom('employees').select('status').whereRef('employees.id', '=', 'documents.employeeId');

const expiringAround = (ctx, viewer, today) =>
    documentsOf(ctx, documentVisibleTo(ctx, viewer))
        .where(managedBy(viewer))
        .where('expiresOn', '>=', shiftDay(today, -EXPIRY_WINDOW_DAYS))
        .where('expiresOn', '<=', shiftDay(today, EXPIRY_WINDOW_DAYS))
        .where((eb) => eb('documents.employeeId', 'is', null).or(statusOfOwner, 'not in', FORMER_STATUSES));

export const listExpiring = async (ctx, viewer, asked) =>
    pageOfManaged(ctx, viewer, expiringAround(ctx, viewer, await todayOf(ctx, viewer)), asked);

export const countExpiring = async (ctx, viewer) =>
    countOf(expiringAround(ctx, viewer, await todayOf(ctx, viewer)));
