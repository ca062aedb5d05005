import { deleteFiles } from '../../core/files/index.js';
import { withdrawNotices } from '../../core/notices/index.js';
import { entriesWithFiles, recount, saveEntries } from './entries.js';
import { fileWithdrawn } from './events.js';

/** Takes back these payslips' files and notices. Their entries end in `state`. */
export async function withdraw(tx, { companyId }, payslips, state) {
    if (payslips.length === 0) return;
    const fileIds = payslips.map(({ fileId }) => fileId);
    const entries = await entriesWithFiles(tx, fileIds);
    await saveEntries(
        tx,
        entries,
        entries.map((entry) => ({ ...entry, state, fileId: null })),
    );
    await recount(
        tx,
        payslips.filter(({ viewedAt }) => viewedAt).map(({ batchId }) => ({ batchId, state: 'viewed' })),
    );
    await deleteFiles(tx, fileIds);
    await withdrawNotices(
        tx,
        companyId,
        payslips.map(({ id }) => id),
    );
    payslips.forEach((payslip) => fileWithdrawn(tx, payslip));
}
