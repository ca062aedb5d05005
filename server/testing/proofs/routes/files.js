import { ANY_MEMBER, ANY_STAFF } from '../inputs.js';
import { PRIVATE } from '../things.js';

export const rows = {
    'POST /files': [[...ANY_MEMBER, 'kiosk'], null, ({ photoForm }) => photoForm()],
    'POST /files/many': [ANY_STAFF, null, ({ photoForm }) => photoForm()],
    'GET /files/:id/link': [PRIVATE, 'payslipFile'],
    'POST /files/links': [ANY_MEMBER, 'request', ({ it }) => ({ files: [{ fileId: it.fileId }] })],
};
