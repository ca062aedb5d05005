import { audienceFieldsOf } from '../../../../rules/posts.js';
import { ANY_MEMBER, OWNER, anyHolding, everyList, everyListOf, media, text } from '../inputs.js';
import { PRIVATE, STAFF, holding, ownerOr } from '../things.js';

const READERS = ownerOr('announce');
const MANAGERS = holding('announce');

export const rows = {
    'GET /posts': [ANY_MEMBER, null, {}, { q: 'secret' }, { filter: 'announcements' }],
    'POST /posts': [ANY_MEMBER, null, media],
    'POST /posts, an announcement': [
        MANAGERS,
        null,
        async (tools) => ({
            ...text,
            isAnnouncement: true,
            title: 'News',
            ...audienceFieldsOf(await everyList(tools)),
        }),
    ],
    'GET /posts/:id': [READERS, 'announcement'],
    'GET /posts/:id, a draft': [STAFF, 'draft'],
    'PATCH /posts/:id': [OWNER, 'post', media],
    'PATCH /posts/:id, an announcement': [
        MANAGERS,
        'announcement',
        ({ owner }) => ({ audienceDeptIds: [owner.departmentId] }),
    ],
    'PATCH /posts/:id, every list': [
        MANAGERS,
        'announcement',
        async (tools) => audienceFieldsOf(await everyList(tools)),
    ],
    'PATCH /posts/:id, pinning a plain post': [
        [],
        'post',
        { isAnnouncement: true, title: 'Mine', pinned: true },
    ],
    'DELETE /posts/:id': [OWNER, 'post'],
    'DELETE /posts/:id, an announcement': [MANAGERS, 'announcement'],
    'GET /announcements': [anyHolding('announce'), null, {}, { state: 'draft' }],
    'POST /posts/:id/duplicate': [MANAGERS, 'announcement', {}],
    'POST /announcements/languages': [
        anyHolding('announce'),
        null,
        { audience: { deptIds: null } },
        everyListOf,
    ],
    'GET /post-templates': [anyHolding('announce'), null],
    'POST /post-templates': [anyHolding('announce'), null, { content: text }],
    'DELETE /post-templates/:id': [STAFF, 'template'],
    'PUT /pins': [MANAGERS, 'pin', ({ it }) => ({ ids: [it.id] })],
    'GET /posts/:id/confirmed-version': [OWNER, 'reworded'],
    'PUT /posts/:id/reaction': [READERS, 'announcement', { kind: 'like' }],
    'DELETE /posts/:id/reaction': [READERS, 'announcement'],
    'GET /posts/:id/reactions': [READERS, 'announcement'],
    'GET /posts/:id/comments': [READERS, 'announcement'],
    'POST /posts/:id/comments': [READERS, 'announcement', text],
    'POST /posts/:id/comments, in a private thread': [
        PRIVATE,
        'privateThread',
        ({ owner }) => ({ ...text, employeeId: owner.id }),
    ],
    'GET /comments/:id': [READERS, 'comment'],
    'GET /comments/:id, a private reply': [PRIVATE, 'privateReply'],
    'DELETE /comments/:id, a private reply': [OWNER, 'privateReply'],
    'PATCH /comments/:id': [OWNER, 'comment', text],
    'DELETE /comments/:id': [OWNER, 'comment'],
    'DELETE /comments/:id, a hidden one': [STAFF, 'hidden'],
};
