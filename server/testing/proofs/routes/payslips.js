import { ANY_MEMBER } from '../inputs.js';
import { holding, ownerOr } from '../things.js';

const READERS = ownerOr('payslips');

export const rows = {
    'GET /payslips': [ANY_MEMBER],
    'GET /payslips/:id': [READERS, 'payslip'],
    'GET /payslips/:id/opens': [READERS, 'payslip'],
    'POST /payslips/:id/recall': [holding('payslips'), 'payslip'],
    'GET /payslip-archives': [
        READERS,
        'payslip',
        ({ owner, it }) => ({ employeeId: owner.id, year: it.year }),
    ],
};
