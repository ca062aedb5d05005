import { ANY_MEMBER, ANY_STAFF, amounts } from '../inputs.js';
import { PRIVATE, STAFF } from '../things.js';

export const rows = {
    'GET /payslips': [ANY_MEMBER],
    'GET /payslips/:id': [PRIVATE, 'payslip'],
    'GET /payslips/:id/opens': [PRIVATE, 'payslip'],
    'POST /payslips/:id/recall': [STAFF, 'payslip'],
    'GET /payslip-archives': [
        PRIVATE,
        'payslip',
        ({ owner, it }) => ({ employeeId: owner.id, year: it.year }),
    ],
    'GET /payslip-batches': [ANY_STAFF],
    'POST /payslip-batches': [
        ANY_STAFF,
        null,
        async (tools) => ({
            fileIds: [await tools.uploadPayslip()],
            amountsFileId: await amounts(tools),
        }),
    ],
    'GET /payslip-batches/:id': [STAFF, 'batch'],
    'GET /payslip-batches/:id/entries': [STAFF, 'batch', { group: 'saved' }],
    'GET /payslip-batches/:id/missing': [STAFF, 'batch'],
    'GET /payslip-batches/:id/opens': [STAFF, 'batch'],
    'POST /payslip-batches/:id/resolve': [
        STAFF,
        'unmatchedBatch',
        ({ it, owner }) => ({
            decisions: [{ fileId: it.fileId, action: 'assign', employeeId: owner.id }],
        }),
    ],
    'POST /payslip-batches/:id/resolve, replacing': [
        STAFF,
        'conflictingBatch',
        ({ it }) => ({
            decisions: [{ fileId: it.fileId, action: 'replace', replacesFileId: it.rivalFileId }],
        }),
    ],
    'POST /payslip-batches/:id/amounts': [
        STAFF,
        'draftBatch',
        ({ it }) => ({ amounts: [{ fileId: it.fileId, netAmount: '12.50' }] }),
        async (tools) => ({ amountsFileId: await amounts(tools) }),
    ],
    'POST /payslip-batches/:id/publish': [STAFF, 'draftBatch'],
    'POST /payslip-batches/:id/recall': [STAFF, 'batch'],
    'DELETE /payslip-batches/:id': [STAFF, 'draftBatch'],
};
