import { ANY_MEMBER, OWNER, anyHolding, everyList } from '../inputs.js';
import { STAFF, holding, ownerOr, photo } from '../things.js';

const [HOLDERS, MANAGERS] = [anyHolding('documents'), holding('documents')];
const details = { title: 'Licence', category: 'certificate' };

export const rows = {
    'GET /document-requests': [HOLDERS, null, {}, { kind: 'shared' }],
    'POST /document-requests': [
        MANAGERS,
        null,
        ({ owner }) => ({ ...details, employeeId: owner.id }),
        async (tools) => ({ ...details, audience: await everyList(tools) }),
    ],
    'DELETE /document-requests/:id': [MANAGERS, 'documentRequest'],
    'DELETE /document-requests/:id, of an audience': [MANAGERS, 'sharedDocumentRequest'],
    'GET /me/document-requests': [ANY_MEMBER],
    'POST /document-requests/:id/submissions': [
        OWNER,
        'documentRequest',
        async ({ upload }) => ({ fileIds: [await upload('attachment', { bytes: photo })] }),
    ],
    'GET /document-submissions/:id': [ownerOr('documents'), 'submission'],
    'POST /document-submissions/:id/accept': [MANAGERS, 'submission', {}],
    'POST /document-submissions/:id/return': [MANAGERS, 'submission', { reason: 'Blurred' }],
    'GET /required-documents': [HOLDERS, null, {}, { standing: 'waiting' }],
    'GET /required-documents/export': [HOLDERS],
    // These take two rights, which no limited holder here has together.
    'POST /requests/:id/filings': [STAFF, 'request', ({ it }) => ({ ...details, fileId: it.fileId })],
    'POST /requests/:id/answers': [
        STAFF,
        'request',
        async ({ make }) => ({ documentId: (await make.answer()).id }),
    ],
};
