import { randomUUID } from 'node:crypto';
import { ANY_MEMBER } from '../inputs.js';

export const rows = {
    'GET /notifications': [ANY_MEMBER],
    'POST /notifications/read': [ANY_MEMBER, null, { ids: [randomUUID()] }, { subjectIds: [randomUUID()] }],
    'GET /notifications/settings': [ANY_MEMBER],
    'PATCH /notifications/settings': [ANY_MEMBER, null, { comment: false }],
    'PUT /notifications/device': [ANY_MEMBER, null, () => ({ token: randomUUID() })],
    'POST /seen': [ANY_MEMBER, 'policy', ({ it }) => ({ subjects: [{ id: it.id }] })],
    'GET /attention': [ANY_MEMBER],
};
