import { ANY_MEMBER, ANY_STAFF, audience, paper, pdf } from '../inputs.js';
import { PRIVATE, STAFF } from '../things.js';

export const rows = {
    'GET /documents': [ANY_MEMBER, null, {}, { q: 'secret' }, { recalled: true }],
    'GET /documents/expiring': [ANY_STAFF],
    'POST /documents': [
        STAFF,
        null,
        async (tools) => ({ ...(await paper(tools)), employeeId: tools.owner.id }),
        async (tools) => ({ ...(await paper(tools)), ...audience(tools) }),
    ],
    'GET /documents/:id': [PRIVATE, 'document'],
    'GET /documents/:id, a policy': [PRIVATE, 'policy'],
    'PATCH /documents/:id': [STAFF, 'policy', audience],
    'DELETE /documents/:id': [STAFF, 'document'],
    'POST /documents/:id/recall': [STAFF, 'document'],
    'GET /documents/:id/versions': [PRIVATE, 'document'],
    'POST /documents/:id/versions': [STAFF, 'document', pdf],
    'GET /documents/:id/opens': [PRIVATE, 'document'],
    'GET /document-archives': [PRIVATE, 'document', ({ owner }) => ({ employeeId: owner.id })],
};
