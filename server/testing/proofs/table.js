import { randomUUID } from 'node:crypto';
import { SAMPLE_PASSWORD as password } from '../../demo/client.js';
import { MEMBERS, PRIVATE, STAFF } from './things.js';
import { CALLERS, PIN } from './world.js';

/*
 * Who may call each route, stated apart from the routes' own `access`. A row is
 * `[callers who succeed, the kind of thing that the call is about, ...inputs]`, with kinds from things.js.
 * An input is a valid body (or for GET a query), or a function of `{ me, it, upload, make, owner, ... }` that gives
 * one. Every id that a body can hold must appear in one of its inputs. A route that serves a signed link at
 * `<url>/:token` needs no row.
 */

// The outsider succeeds where a call names nothing of this company's, and so acts on their own.
const ANY_MEMBER = [...MEMBERS, 'outsider'];
const ANY_STAFF = [...STAFF, 'outsider'];
const ANY_ADMIN = ['admin', 'outsider'];
const [OWNER, ADMIN, KIOSK] = [['owner'], ['admin'], ['kiosk']];

const text = { text: 'Words' };
const named = () => ({ name: randomUUID() });
const photo = async ({ upload }) => ({ fileId: await upload('photo') });
const media = async ({ upload }) => ({ ...text, fileIds: [await upload('media')] });
const pdf = async ({ upload }) => ({ fileId: await upload('document') });
const paper = async (tools) => ({ ...(await pdf(tools)), title: 'Paper', category: 'policy' });
const ownDepartment = ({ owner }) => ({ departmentId: owner.departmentId });
const audience = ({ owner }) => ({ audience: { deptIds: [owner.departmentId] } });
const table = (tools, rows) => tools.upload('import', { name: 'table.csv', bytes: rows.join('\n') });
const amounts = (tools) => table(tools, ['Employee number,Net', `${tools.owner.employeeNumber},100.00`]);
const newcomer = () => {
    const number = randomUUID().slice(0, 8);
    return { employeeNumber: number, fullName: 'New Comer', email: `${number}@example.com` };
};
const refreshToken = async ({ company }) => ({ refreshToken: (await company.hire()).refreshToken });

const reachRows = (url, kind) => ({
    [`POST ${url}/acknowledge`]: [PRIVATE, kind, { version: 1 }],
    [`GET ${url}/reach`]: [STAFF, kind],
    [`PATCH ${url}/reach`]: [STAFF, kind, { autoRemind: false }],
    [`GET ${url}/reach/people`]: [STAFF, kind],
    [`GET ${url}/reach/export`]: [STAFF, kind],
    [`POST ${url}/remind`]: [STAFF, kind, ownDepartment],
});

export const ROUTES = {
    'GET /health': [CALLERS],
    'GET /openapi.json': [CALLERS],
    'POST /auth/setup': [
        [],
        null,
        { ...named(), adminName: 'A', adminEmail: 'a@example.com', token: 'x', password },
    ],
    'POST /auth/login': [CALLERS, null, ({ owner }) => ({ email: owner.email, password })],
    'POST /auth/redeem': [
        CALLERS,
        null,
        async ({ company }) => ({ code: (await company.invite()).inviteCode, password }),
    ],
    'POST /auth/refresh': [CALLERS, null, refreshToken],
    'POST /auth/logout': [CALLERS, null, refreshToken],
    'GET /me': [ANY_MEMBER],
    'PUT /me/photo': [ANY_MEMBER, null, photo],
    'PUT /me/password': [ANY_MEMBER, null, { currentPassword: password, newPassword: password }],
    'GET /audit': [ANY_ADMIN],
    'GET /console': [ANY_STAFF],

    'GET /people': [ANY_STAFF],
    'POST /people': [ADMIN, null, (tools) => ({ ...newcomer(), ...ownDepartment(tools) })],
    'POST /people/import': [
        ANY_ADMIN,
        null,
        async (tools) => ({
            fileId: await table(tools, ['Employee number,Name,E-mail', Object.values(newcomer())]),
        }),
    ],
    'GET /people/:id': [STAFF, 'person'],
    'PATCH /people/:id': [
        ADMIN,
        'person',
        async ({ make }) => ({ departmentId: (await make.department()).id }),
    ],
    'POST /people/:id/deactivate': [ADMIN, 'person'],
    'POST /people/:id/reactivate': [ADMIN, 'leaver'],
    'POST /people/:id/code': [ADMIN, 'person'],
    'GET /invite-codes': [ANY_ADMIN],
    'GET /departments': [ANY_MEMBER],
    'POST /departments': [ANY_ADMIN, null, named],
    'PATCH /departments/:id': [ADMIN, 'department', named],
    'DELETE /departments/:id': [ADMIN, 'department'],

    'POST /kiosks': [ANY_ADMIN, null, { label: 'Dock', pin: PIN }],
    'GET /kiosks': [ANY_ADMIN],
    'DELETE /kiosks/:id': [ADMIN, 'kiosk'],
    'GET /kiosk/people': [KIOSK, null, { q: 'person' }],
    'PUT /kiosk/people/:id/photo': [KIOSK, 'person', photo],
    'POST /kiosk/exit': [KIOSK, null, { pin: PIN }],

    'POST /files': [[...ANY_MEMBER, 'kiosk'], null, ({ photoForm }) => photoForm()],
    'POST /files/many': [ANY_STAFF, null, ({ photoForm }) => photoForm()],
    'GET /files/:id/link': [PRIVATE, 'payslipFile'],
    'POST /files/links': [ANY_MEMBER, 'request', ({ it }) => ({ files: [{ fileId: it.fileId }] })],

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
    ...reachRows('/posts/:id', 'announcement'),

    'POST /reports': [MEMBERS, 'post', ({ it }) => ({ postId: it.id, reason: 'Rude' })],
    'POST /reports, a comment': [PRIVATE, 'comment', ({ it }) => ({ commentId: it.id, reason: 'Rude' })],
    'GET /moderation': [ANY_STAFF, null, {}, { status: 'hidden' }],
    'GET /moderation/:id': [PRIVATE, 'moderation'],
    'POST /posts/:id/hide': [STAFF, 'post'],
    'POST /posts/:id/restore': [STAFF, 'post'],
    'POST /comments/:id/hide': [STAFF, 'comment'],
    'POST /comments/:id/restore': [STAFF, 'hidden'],

    'GET /notifications': [ANY_MEMBER],
    'POST /notifications/read': [ANY_MEMBER, null, { ids: [randomUUID()] }, { subjectIds: [randomUUID()] }],
    'GET /notifications/settings': [ANY_MEMBER],
    'PATCH /notifications/settings': [ANY_MEMBER, null, { comment: false }],
    'PUT /notifications/device': [ANY_MEMBER, null, () => ({ token: randomUUID() })],
    'POST /seen': [ANY_MEMBER, 'policy', ({ it }) => ({ subjects: [{ id: it.id }] })],
    'GET /attention': [ANY_MEMBER],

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
    ...reachRows('/documents/:id', 'policy'),

    'GET /payslips': [ANY_MEMBER],
    'GET /payslips/:id': [PRIVATE, 'payslip'],
    'GET /payslips/:id/opens': [PRIVATE, 'payslip'],
    'POST /payslips/:id/recall': [STAFF, 'payslip'],
    'GET /payslip-archives': [
        PRIVATE,
        'payslip',
        ({ owner, it }) => ({ employeeId: owner.id, year: it.year }),
    ],
    'GET /payslip-batches': [ANY_STAFF],
    'POST /payslip-batches': [
        ANY_STAFF,
        null,
        async (tools) => ({
            fileIds: [await tools.uploadPayslip()],
            amountsFileId: await amounts(tools),
        }),
    ],
    'GET /payslip-batches/:id': [STAFF, 'batch'],
    'GET /payslip-batches/:id/entries': [STAFF, 'batch', { group: 'saved' }],
    'GET /payslip-batches/:id/missing': [STAFF, 'batch'],
    'GET /payslip-batches/:id/opens': [STAFF, 'batch'],
    'POST /payslip-batches/:id/resolve': [
        STAFF,
        'unmatchedBatch',
        ({ it, owner }) => ({
            decisions: [{ fileId: it.fileId, action: 'assign', employeeId: owner.id }],
        }),
    ],
    'POST /payslip-batches/:id/resolve, replacing': [
        STAFF,
        'conflictingBatch',
        ({ it }) => ({
            decisions: [{ fileId: it.fileId, action: 'replace', replacesFileId: it.rivalFileId }],
        }),
    ],
    'POST /payslip-batches/:id/amounts': [
        STAFF,
        'draftBatch',
        ({ it }) => ({ amounts: [{ fileId: it.fileId, netAmount: '12.50' }] }),
        async (tools) => ({ amountsFileId: await amounts(tools) }),
    ],
    'POST /payslip-batches/:id/publish': [STAFF, 'draftBatch'],
    'POST /payslip-batches/:id/recall': [STAFF, 'batch'],
    'DELETE /payslip-batches/:id': [STAFF, 'draftBatch'],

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

    'GET /mood': [ANY_MEMBER],
    'PUT /mood': [ANY_MEMBER, null, { score: 4 }],
    'GET /climate': [ANY_STAFF],
    'GET /climate/signed-notes': [ANY_STAFF],
};

/** Who may subscribe to each live channel, and the kind of thing that its `id` names. */
export const CHANNELS = {
    feed: [ANY_MEMBER],
    'post:id': [PRIVATE, 'announcement'],
    requests: [ANY_MEMBER],
    climate: [ANY_STAFF],
    reach: [ANY_STAFF],
};
