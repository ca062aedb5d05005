import { amounts, anyHolding } from '../inputs.js';
import { STAFF } from '../things.js';

const assignment = ({ it, owner }) => ({
    decisions: [{ fileId: it.fileId, action: 'assign', employeeId: owner.id }],
});
const replacement = ({ it }) => ({
    decisions: [{ fileId: it.fileId, action: 'replace', replacesFileId: it.rivalFileId }],
});

/** These batches are HR's, so someone with a limited right sees none of them. */
const rowsOf = (url, permission, [sent, draft, unmatched, conflicting], newBatch) => ({
    [`GET ${url}`]: [anyHolding(permission)],
    [`POST ${url}`]: [anyHolding(permission), null, newBatch],
    [`GET ${url}/:id`]: [STAFF, sent],
    [`GET ${url}/:id/entries`]: [STAFF, sent, { group: 'saved' }],
    [`GET ${url}/:id/missing`]: [STAFF, sent],
    [`GET ${url}/:id/opens`]: [STAFF, sent],
    [`POST ${url}/:id/resolve`]: [STAFF, unmatched, assignment],
    [`POST ${url}/:id/resolve, replacing`]: [STAFF, conflicting, replacement],
    [`POST ${url}/:id/publish`]: [STAFF, draft],
    [`POST ${url}/:id/unschedule`]: [STAFF, draft],
    [`POST ${url}/:id/recall`]: [STAFF, sent],
    [`DELETE ${url}/:id`]: [STAFF, draft],
});

export const rows = {
    ...rowsOf(
        '/payslip-batches',
        'payslips',
        ['batch', 'draftBatch', 'unmatchedBatch', 'conflictingBatch'],
        async (tools) => ({ fileIds: [await tools.uploadPayslip()], amountsFileId: await amounts(tools) }),
    ),
    'POST /payslip-batches/:id/month': [STAFF, 'draftBatch', { year: 2099, month: 1 }],
    'POST /payslip-batches/:id/amounts': [
        STAFF,
        'draftBatch',
        ({ it }) => ({ amounts: [{ fileId: it.fileId, netAmount: '12.50' }] }),
        async (tools) => ({ amountsFileId: await amounts(tools) }),
    ],
    ...rowsOf(
        '/document-batches',
        'documents',
        ['documentBatch', 'draftDocumentBatch', 'unmatchedDocumentBatch', 'conflictingDocumentBatch'],
        async ({ upload }) => ({ fileIds: [await upload('document')], title: 'Letter', category: 'other' }),
    ),
};
