import { periodLabel } from '../../../rules/payslips.js';
import { audit } from '../../core/audit/index.js';
import { namesOf } from './queries.js';

const VERBS = { published: 'Published', recalled: 'Recalled', amended: 'Changed net amounts in' };

export const auditBatch = (tx, viewer, action, batch) =>
    audit(tx, viewer, {
        action: `payslipBatch.${action}`,
        subjectId: batch.id,
        summary: `${VERBS[action]} a batch of payslips${batch.year ? ` for ${periodLabel(batch)}` : ''}`,
    });

/** Records that someone overruled the wrong-recipient guard. */
export async function auditRelease(tx, viewer, { batchId, name, employeeId }) {
    const [owner] = (await namesOf(tx, [employeeId])).values();
    const summary = `Assigned the held file ${name} to ${owner}`;
    await audit(tx, viewer, { action: 'payslipBatch.released', subjectId: batchId, summary });
}
