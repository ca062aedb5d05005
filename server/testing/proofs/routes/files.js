import { ANY_MEMBER, anyHolding } from '../inputs.js';
import { PRIVATE } from '../things.js';

export const rows = {
    'POST /files': [[...ANY_MEMBER, 'kiosk'], null, ({ photoForm }) => photoForm()],
    'POST /files/many': [
        anyHolding('announce', 'documents', 'payslips'),
        null,
        ({ photoForm }) => photoForm(),
    ],
    'GET /files/:id/link': [PRIVATE, 'payslipFile'],
    'POST /files/links': [ANY_MEMBER, 'request', ({ it }) => ({ files: [{ fileId: it.fileId }] })],
};
