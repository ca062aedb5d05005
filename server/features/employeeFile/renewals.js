import { shiftDay } from '../../../rules/days.js';
import { EXPIRY_WINDOW_DAYS } from '../../../rules/documents.js';
import { inChunks } from '../../platform/database/rows.js';
import { peopleIn } from '../../core/audiences/index.js';
import { notifyEach } from '../../core/notices/index.js';
import { askedOfRow } from './access.js';
import { noticeOf, tellChanged } from './events.js';
import { todayOf } from './standings.js';
import { say } from './wording.js';

/** The accepted documents that are near their last day, and whose owner is still asked but has not been told. */
const unasked = (ctx, companyId, today) =>
    peopleIn(ctx, companyId)
        .innerJoin('documents', 'documents.employeeId', 'employees.id')
        .innerJoin('documentSubmissions as filed', 'filed.documentId', 'documents.id')
        .innerJoin('documentRequests', 'documentRequests.id', 'filed.requestId')
        .select(['filed.id', 'filed.requestId', 'filed.employeeId', 'documents.expiresOn'])
        .where((eb) => eb.and({ 'documents.companyId': companyId, 'filed.slot': 'filed' }))
        .where('documents.recalledAt', 'is', null)
        .where('documents.expiresOn', '<=', shiftDay(today, EXPIRY_WINDOW_DAYS))
        .whereRef('filed.renewalAskedFor', 'is distinct from', 'documents.expiresOn')
        .where(askedOfRow)
        .where(({ not, exists, selectFrom }) =>
            not(
                exists(
                    selectFrom('documentSubmissions as sent')
                        .select('sent.id')
                        .whereRef('sent.requestId', '=', 'filed.requestId')
                        .whereRef('sent.employeeId', '=', 'filed.employeeId')
                        .where('sent.status', '=', 'waiting'),
                ),
            ),
        );

async function askFor(tx, company, due) {
    for (const { id, expiresOn } of due)
        await tx.db
            .updateTable('documentSubmissions')
            .set({ renewalAskedFor: expiresOn })
            .where('id', '=', id)
            .execute();
    await notifyEach(
        tx,
        due.map(({ requestId, employeeId }) => ({
            ...noticeOf(company, requestId, say.renewalNotice()),
            employeeId,
        })),
    );
    tellChanged(tx, company, { employeeIds: due.map(({ employeeId }) => employeeId) });
}

/** The job. Each expiry date is asked about once. */
export async function askForRenewals(ctx) {
    const companies = await ctx.db.selectFrom('documentRequests').select('companyId').distinct().execute();
    for (const company of companies) {
        const due = await unasked(ctx, company.companyId, await todayOf(ctx, company)).execute();
        for (const some of inChunks(due, 100)) await ctx.transaction((tx) => askFor(tx, company, some));
    }
}
