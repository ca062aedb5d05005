import { periodLabel } from '../../../rules/payslips.js';
import { audit } from '../audit/index.js';

const VERBS = { published: 'Published', recalled: 'Recalled' };

export const auditBatch = (tx, viewer, action, batch) =>
    audit(tx, viewer, {
        action: `payslipBatch.${action}`,
        subjectId: batch.id,
        summary: `${VERBS[action]} a batch of payslips${batch.year ? ` for ${periodLabel(batch)}` : ''}`,
    });
