import { ANY_MEMBER, ANY_STAFF, OWNER, anyHolding, everyListOf, named, paper, pdf } from '../inputs.js';
import { STAFF, holding, ownerOr } from '../things.js';

const [MANAGERS, READERS] = [holding('documents'), ownerOr('documents')];

export const rows = {
    'GET /documents': [ANY_MEMBER, null, {}, { q: 'secret' }, { recalled: true }],
    'GET /document-categories': [ANY_MEMBER],
    'POST /document-categories': [ANY_STAFF, null, named],
    'PATCH /document-categories/:id': [STAFF, 'category', named],
    'GET /documents/expiring': [anyHolding('documents')],
    'POST /documents': [
        MANAGERS,
        null,
        async (tools) => ({ ...(await paper(tools)), employeeId: tools.owner.id }),
        async (tools) => ({ ...(await paper(tools)), ...(await everyListOf(tools)) }),
    ],
    'GET /documents/:id': [READERS, 'document'],
    'GET /documents/:id, a policy': [READERS, 'policy'],
    'PATCH /documents/:id': [
        MANAGERS,
        'policy',
        async (tools) => ({ ...(await everyListOf(tools)), category: (await tools.make.category()).id }),
    ],
    'DELETE /documents/:id': [MANAGERS, 'document'],
    'POST /documents/:id/recall': [MANAGERS, 'document'],
    'GET /documents/:id/versions': [READERS, 'document'],
    'POST /documents/:id/versions': [MANAGERS, 'document', pdf],
    'GET /documents/:id/text': [READERS, 'document'],
    'POST /documents/:id/opens': [
        OWNER,
        'openedDocument',
        ({ it }) => ({ fileId: it.fileId, openedAt: '2020-01-01T00:00:00Z' }),
    ],
    'GET /documents/:id/opens': [READERS, 'document'],
    'GET /document-archives': [
        [...READERS, 'payslipsIn'],
        'document',
        ({ owner }) => ({ employeeId: owner.id }),
    ],
};
