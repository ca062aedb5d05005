import { ANY_MEMBER, OWNER, anyHolding, text } from '../inputs.js';
import { holding, ownerOr } from '../things.js';

export const rows = {
    'GET /requests': [ANY_MEMBER, null, {}, { timelines: true }, { q: 'secret', waitingOnHr: true }],
    'POST /requests': [
        ownerOr('documents'),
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
    'GET /requests/assignees': [anyHolding('requests')],
    'GET /requests/assignees, of one': [holding('requests'), 'request', ({ it }) => ({ requestId: it.id })],
    'GET /requests/:id': [ownerOr('requests'), 'request'],
    'PATCH /requests/:id': [
        holding('requests'),
        'request',
        { status: 'in_progress', claim: true },
        ({ hr }) => ({ assigneeId: hr.id }),
    ],
    'PATCH /requests/:id, cancelling': [OWNER, 'request', { status: 'cancelled' }],
    'POST /requests/:id/messages': [
        ownerOr('requests'),
        'request',
        text,
        async ({ upload }) => ({ fileIds: [await upload('attachment')] }),
    ],
};
