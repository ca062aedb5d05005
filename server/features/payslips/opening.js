import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { batchTransaction, noteViewed } from '../../core/batches/index.js';
import { markRead } from '../../core/notices/index.js';
import { recordOpen } from '../../core/opens/index.js';
import { placeOf } from '../../core/permissions/index.js';
import { found } from '../../platform/errors.js';
import { payslipChanged } from './events.js';
import { livePayslips } from './queries.js';
import { say } from './wording.js';

const markViewed = (ctx, viewer, { id, fileId }) =>
    batchTransaction(ctx, viewer, async (tx) => {
        const payslip = await tx.db
            .updateTable('payslips')
            .set({ viewedAt: tx.now() })
            .where((eb) => eb.and({ id, fileId }))
            .where('viewedAt', 'is', null)
            .where('recalledAt', 'is', null)
            .returningAll()
            .executeTakeFirst();
        if (!payslip) return;
        await noteViewed(tx, viewer, fileId);
        await markRead(tx, viewer, { subjectIds: [id] });
        payslipChanged(tx, 'viewed', payslip, { permission: 'payslips', over: placeOf(viewer) });
    });

/** Every link to a payslip's file is an entry in its history. Only its owner's makes it viewed. */
export async function notePayslipOpened(ctx, viewer, file, via = 'link') {
    const row = await livePayslips(ctx).selectAll().where('id', '=', file.subjectId).executeTakeFirst();
    const { id, employeeId, viewedAt } = found(row, say.fileGone());
    if (employeeId === viewer.id && !viewedAt) await markViewed(ctx, viewer, { id, fileId: file.id });
    const summary = say.opened({
        via,
        title: lookUp('payslip', id, 'title'),
        owner: lookUp('person', employeeId),
    });
    await recordOpen(ctx, viewer, { subjectType: 'payslip', subjectId: id, fileId: file.id, via, summary });
}

/** Being shown someone else's net pay is an access, as opening their PDF is. */
export async function noteAmountsRead(ctx, viewer, employeeId, shown) {
    if (employeeId === viewer.id || shown.every(({ netAmount }) => netAmount === null)) return;
    const summary = say.amountsRead({ owner: lookUp('person', employeeId) });
    await ctx.transaction((tx) =>
        audit(tx, viewer, { action: 'netPay.opened', subjectId: employeeId, summary }),
    );
}
