import { UNSENT, payslipTitle } from '../../../rules/payslips.js';
import { conflict, found } from '../../platform/errors.js';
import { audit } from '../../core/audit/index.js';
import { advance } from './advance.js';
import { auditBatch } from './audits.js';
import { batchById, batchSummary } from './batchQueries.js';
import { batchChanged, payslipChanged } from './events.js';
import { livePayslips, namesOf } from './queries.js';
import { changeEntries } from './resolve.js';
import { payrollStep } from './steps.js';
import { withdraw } from './withdraw.js';

/** The rows stay, so that HR can still see who had opened them. */
async function recall(tx, viewer, payslips) {
    await withdraw(tx, viewer, payslips, 'recalled');
    const ids = payslips.map(({ id }) => id);
    if (ids.length > 0)
        await tx.db.updateTable('payslips').set({ recalledAt: tx.now() }).where('id', 'in', ids).execute();
    payslips.forEach((payslip) => payslipChanged(tx, 'removed', payslip));
}

/** For HR: a payslip of the company, recalled or not. */
export const anyPayslip = async (ctx, { companyId }, id) =>
    found(
        await ctx.db
            .selectFrom('payslips')
            .selectAll()
            .where((eb) => eb.and({ id, companyId }))
            .executeTakeFirst(),
        'payslip',
    );

export const recallPayslip = (ctx, viewer, id) =>
    payrollStep(ctx, viewer, async (tx) => {
        const payslip = await anyPayslip(tx, viewer, id);
        if (payslip.recalledAt) return payslip;
        await recall(tx, viewer, [payslip]);
        const [owner] = (await namesOf(tx, [payslip.employeeId])).values();
        const summary = `Recalled the ${payslipTitle(payslip)} payslip of ${owner}`;
        await audit(tx, viewer, { action: 'payslip.recalled', subjectId: id, summary });
        batchChanged(tx, { ...viewer, id: payslip.batchId });
        return anyPayslip(tx, viewer, id);
    });

/** Stops a batch, takes back what it has sent and discards what waits in it. */
async function close(ctx, viewer, id, onFirstStep) {
    const batch = await payrollStep(ctx, viewer, async (tx) => {
        const before = await batchById(tx, viewer, id);
        await onFirstStep(tx, before);
        await tx.db.updateTable('payslipBatches').set({ state: 'recalled' }).where('id', '=', id).execute();
        return before;
    });
    await changeEntries(ctx, viewer, batch, ['saved'], async (tx, entries) => {
        const ids = entries.map(({ payslipId }) => payslipId);
        if (ids.length > 0)
            await recall(tx, viewer, await livePayslips(tx).selectAll().where('id', 'in', ids).execute());
    });
    await changeEntries(ctx, viewer, batch, UNSENT, (tx, entries) =>
        advance(
            tx,
            batch,
            entries,
            entries.map((entry) => ({ ...entry, state: 'discarded', reason: null })),
        ),
    );
    await ctx.transaction((tx) => batchChanged(tx, batch));
}

export async function recallBatch(ctx, viewer, id) {
    await close(
        ctx,
        viewer,
        id,
        (tx, batch) => batch.state === 'recalled' || auditBatch(tx, viewer, 'recalled', batch),
    );
    return batchSummary(ctx, viewer, id);
}

/** Removes a draft, which has reached no one, with its files. */
export async function deleteDraft(ctx, viewer, id) {
    await close(ctx, viewer, id, (tx, { state }) => {
        if (state !== 'draft') throw conflict('This batch has been published. Recall it instead.');
    });
    await payrollStep(ctx, viewer, async (tx) => {
        for (const table of ['payslipEntries', 'payslipSpareAmounts'])
            await tx.db.deleteFrom(table).where('batchId', '=', id).execute();
        await tx.db.deleteFrom('payslipBatches').where('id', '=', id).execute();
        batchChanged(tx, { ...viewer, id });
    });
}
