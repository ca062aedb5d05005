import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import {
    batchChanged,
    batchTransaction,
    entriesWithFiles,
    recallEntries,
    storedBatch,
} from '../../core/batches/index.js';
import { payslipBatches } from './batchKind.js';
import { managedPayslip } from './queries.js';
import { say } from './wording.js';

/** If it was a correction, the payslip that it replaced comes back. */
export const recallPayslip = (ctx, viewer, id) =>
    batchTransaction(ctx, viewer, async (tx) => {
        const payslip = await managedPayslip(tx, viewer, id);
        if (payslip.recalledAt) return payslip;
        await recallEntries(tx, viewer, payslipBatches, await entriesWithFiles(tx, [payslip.fileId]));
        const summary = say.recalled({
            title: lookUp('payslip', id, 'title'),
            owner: lookUp('person', payslip.employeeId),
        });
        await audit(tx, viewer, { action: 'payslip.recalled', subjectId: id, summary });
        batchChanged(tx, await storedBatch(tx, { kind: payslipBatches, id: payslip.batchId }));
        return managedPayslip(tx, viewer, id);
    });
