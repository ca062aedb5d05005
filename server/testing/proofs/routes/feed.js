import { ANY_MEMBER, ANY_STAFF, OWNER, media, text } from '../inputs.js';
import { PRIVATE, STAFF } from '../things.js';

export const rows = {
    'GET /posts': [ANY_MEMBER, null, {}, { q: 'secret' }, { filter: 'announcements' }],
    'POST /posts': [ANY_MEMBER, null, media],
    'POST /posts, an announcement': [
        STAFF,
        null,
        ({ owner }) => ({
            ...text,
            isAnnouncement: true,
            title: 'News',
            audienceDeptIds: [owner.departmentId],
        }),
    ],
    'GET /posts/:id': [PRIVATE, 'announcement'],
    'GET /posts/:id, a draft': [STAFF, 'draft'],
    'PATCH /posts/:id': [OWNER, 'post', media],
    'PATCH /posts/:id, an announcement': [
        STAFF,
        'announcement',
        ({ owner }) => ({ audienceDeptIds: [owner.departmentId] }),
    ],
    'PATCH /posts/:id, pinning a plain post': [
        [],
        'post',
        { isAnnouncement: true, title: 'Mine', pinned: true },
    ],
    'DELETE /posts/:id': [OWNER, 'post'],
    'DELETE /posts/:id, an announcement': [STAFF, 'announcement'],
    'GET /announcements': [ANY_STAFF, null, {}, { state: 'draft' }],
    'PUT /pins': [STAFF, 'pin', ({ it }) => ({ ids: [it.id] })],
    'GET /posts/:id/confirmed-version': [OWNER, 'reworded'],
    'PUT /posts/:id/reaction': [PRIVATE, 'announcement', { kind: 'like' }],
    'DELETE /posts/:id/reaction': [PRIVATE, 'announcement'],
    'GET /posts/:id/reactions': [PRIVATE, 'announcement'],
    'GET /posts/:id/comments': [PRIVATE, 'announcement'],
    'POST /posts/:id/comments': [PRIVATE, 'announcement', text],
    'GET /comments/:id': [PRIVATE, 'comment'],
    'PATCH /comments/:id': [OWNER, 'comment', text],
    'DELETE /comments/:id': [OWNER, 'comment'],
};
