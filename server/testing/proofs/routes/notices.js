import { randomUUID } from 'node:crypto';
import { ANY_ADMIN, ANY_MEMBER } from '../inputs.js';

export const rows = {
    'GET /notifications': [ANY_MEMBER],
    'POST /notifications/read': [ANY_MEMBER, null, { ids: [randomUUID()] }, { subjectIds: [randomUUID()] }],
    'GET /notifications/settings': [ANY_MEMBER],
    'PATCH /notifications/settings': [ANY_MEMBER, null, { comment: false }],
    'PUT /notifications/device': [ANY_MEMBER, null, () => ({ token: randomUUID() })],
    'GET /mail': [ANY_ADMIN],
    'GET /mail/failures': [ANY_ADMIN],
    'POST /mail/retry': [ANY_ADMIN],
    'POST /seen': [ANY_MEMBER, 'policy', ({ it }) => ({ subjects: [{ id: it.id }] })],
    'GET /attention': [ANY_MEMBER],
};
