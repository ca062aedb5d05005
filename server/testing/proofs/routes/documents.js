import { ANY_MEMBER, anyHolding, audience, everyList, paper, pdf } from '../inputs.js';
import { holding, ownerOr } from '../things.js';

const [MANAGERS, READERS] = [holding('documents'), ownerOr('documents')];

export const rows = {
    'GET /documents': [ANY_MEMBER, null, {}, { q: 'secret' }, { recalled: true }],
    'GET /documents/expiring': [anyHolding('documents')],
    'POST /documents': [
        MANAGERS,
        null,
        async (tools) => ({ ...(await paper(tools)), employeeId: tools.owner.id }),
        async (tools) => ({ ...(await paper(tools)), audience: await everyList(tools) }),
    ],
    'GET /documents/:id': [READERS, 'document'],
    'GET /documents/:id, a policy': [READERS, 'policy'],
    'PATCH /documents/:id': [MANAGERS, 'policy', audience],
    'DELETE /documents/:id': [MANAGERS, 'document'],
    'POST /documents/:id/recall': [MANAGERS, 'document'],
    'GET /documents/:id/versions': [READERS, 'document'],
    'POST /documents/:id/versions': [MANAGERS, 'document', pdf],
    'GET /documents/:id/opens': [READERS, 'document'],
    'GET /document-archives': [
        [...READERS, 'payslipsIn'],
        'document',
        ({ owner }) => ({ employeeId: owner.id }),
    ],
};
