import { ANY_STAFF } from '../inputs.js';
import { MEMBERS, PRIVATE, STAFF, ownerOr } from '../things.js';

export const rows = {
    'POST /reports': [MEMBERS, 'post', ({ it }) => ({ postId: it.id, reason: 'Rude' })],
    'POST /reports, a comment': [
        ownerOr('announce'),
        'comment',
        ({ it }) => ({ commentId: it.id, reason: 'Rude' }),
    ],
    'GET /moderation': [ANY_STAFF, null, {}, { status: 'hidden' }],
    'GET /moderation/:id': [PRIVATE, 'moderation'],
    'POST /posts/:id/hide': [STAFF, 'post'],
    'POST /posts/:id/restore': [STAFF, 'post'],
    'POST /comments/:id/hide': [STAFF, 'comment'],
    'POST /comments/:id/restore': [STAFF, 'hidden'],
};
