import { payslipTitle } from '../../../rules/payslips.js';
import { found } from '../../platform/errors.js';
import { audit } from '../../core/audit/index.js';
import { markRead } from '../../core/notices/index.js';
import { recordOpen } from '../../core/opens/index.js';
import { recount } from './entries.js';
import { payslipChanged } from './events.js';
import { livePayslips } from './queries.js';
import { payrollStep } from './steps.js';

const markViewed = (ctx, viewer, { id, fileId }) =>
    payrollStep(ctx, viewer, async (tx) => {
        const payslip = await tx.db
            .updateTable('payslips')
            .set({ viewedAt: tx.now() })
            .where((eb) => eb.and({ id, fileId }))
            .where('viewedAt', 'is', null)
            .where('recalledAt', 'is', null)
            .returningAll()
            .executeTakeFirst();
        if (!payslip) return;
        await recount(tx, [], [{ batchId: payslip.batchId, state: 'viewed' }]);
        await markRead(tx, viewer, { subjectIds: [id] });
        payslipChanged(tx, 'viewed', payslip);
    });

/** Every link to a payslip's file is an entry in its history. Only its owner's makes it viewed. */
export async function notePayslipOpened(ctx, viewer, file, via) {
    const row = await livePayslips(ctx)
        .innerJoin('employees', 'employees.id', 'payslips.employeeId')
        .selectAll('payslips')
        .select('fullName')
        .where('payslips.id', '=', file.subjectId)
        .executeTakeFirst();
    const payslip = found(row, 'file');
    const what = `the ${payslipTitle(payslip)} payslip of ${payslip.fullName}`;
    if (payslip.employeeId === viewer.id && !payslip.viewedAt)
        await markViewed(ctx, viewer, { ...payslip, fileId: file.id });
    await recordOpen(ctx, viewer, {
        subjectType: 'payslip',
        subjectId: payslip.id,
        fileId: file.id,
        via,
        summary: via === 'archive' ? `Downloaded ${what} in a ZIP` : `Opened ${what}`,
    });
}

export const notePreview = (ctx, viewer, { subjectId, name }) =>
    ctx.transaction((tx) =>
        audit(tx, viewer, {
            action: 'payslipBatch.opened',
            subjectId,
            summary: `Opened ${name} in a payslip batch`,
        }),
    );
