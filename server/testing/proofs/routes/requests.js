import { ANY_MEMBER, ANY_STAFF, OWNER, text } from '../inputs.js';
import { PRIVATE, STAFF } from '../things.js';

export const rows = {
    'GET /requests': [ANY_MEMBER, null, {}, { timelines: true }],
    'POST /requests': [
        PRIVATE,
        'document',
        async ({ it, upload }) => ({
            type: 'other',
            title: 'Question',
            description: 'Why?',
            fileIds: [await upload('attachment')],
            subjectType: 'document',
            subjectId: it.id,
        }),
    ],
    'GET /requests/assignees': [ANY_STAFF],
    'GET /requests/:id': [PRIVATE, 'request'],
    'PATCH /requests/:id': [STAFF, 'request', { status: 'in_progress' }, ({ hr }) => ({ assigneeId: hr.id })],
    'PATCH /requests/:id, cancelling': [OWNER, 'request', { status: 'cancelled' }],
    'POST /requests/:id/messages': [PRIVATE, 'request', text],
};
