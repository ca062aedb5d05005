import { ANY_MEMBER, anyHolding } from '../inputs.js';
import { ownerOr } from '../things.js';

export const rows = {
    'POST /files': [[...ANY_MEMBER, 'kiosk'], null, ({ photoForm }) => photoForm()],
    'POST /files/many': [
        anyHolding('announce', 'documents', 'payslips'),
        null,
        ({ photoForm }) => photoForm(),
    ],
    'GET /files/:id/link': [ownerOr('payslips'), 'payslipFile'],
    'POST /files/links': [ANY_MEMBER, 'request', ({ it }) => ({ files: [{ fileId: it.fileId }] })],
};
