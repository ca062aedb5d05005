import { randomBytes } from 'node:crypto';
import { GRANTABLE } from '../../../rules/permissions.js';
import { startSession } from '../../core/sessions/index.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { makePdf } from '../../demo/pdf.js';
import { makePhoto } from '../media.js';
import { enrol } from '../secondFactor.js';

export const STAFF = ['hr', 'admin'];
export const PRIVATE = ['owner', ...STAFF];

// For each right there is an employee who holds it over the owner, and one who holds it over others only.
export const HOLDERS_INSIDE = GRANTABLE.map((permission) => `${permission}In`);
export const HOLDERS = [...HOLDERS_INSIDE, ...GRANTABLE.map((permission) => `${permission}Out`)];
export const MEMBERS = ['colleague', ...PRIVATE, ...HOLDERS];

/** Those who hold a right over the owner. */
export const holding = (permission) => [...STAFF, `${permission}In`];
export const ownerOr = (permission) => ['owner', ...holding(permission)];

const ANNOUNCED = ownerOr('announce');
const DIRECTORY = [...STAFF, ...HOLDERS];

export const photo = await makePhoto({ width: 64, height: 64 });
const unique = () => randomBytes(8).toString('hex');
let months = 0;

/** Uploads a file of a purpose as someone, and returns its id. */
export async function uploadAs(person, purpose, { name = 'file', bytes } = {}) {
    const usual = { media: () => photo, photo: () => photo, document: () => makePdf(['Paper', unique()]) };
    return (await person.upload(purpose, name, bytes ?? (await (usual[purpose] ?? unique)()))).id;
}

/**
 * Makers of one fresh thing of each kind, belonging or addressed to `owner` alone where its kind allows.
 * `keep(text, seenBy)` records who may ever be shown an id or a text, and returns it.
 */
export function thingsOf({ hub, owner, hr, company, pairKiosk }, keep) {
    const words = (seenBy) => keep(`secret${unique()}`, seenBy);
    const kept = (seenBy, thing) => keep(thing.id, seenBy) && { ...thing, seenBy };
    const file = async (person, purpose, seenBy, more) =>
        keep(await uploadAs(person, purpose, { name: words(seenBy), ...more }), seenBy);
    const department = [owner.departmentId];

    async function announcement(seenBy, fields) {
        const [title, text, fileIds] = [words(seenBy), words(seenBy), [await file(hr, 'media', seenBy)]];
        const post = {
            title,
            text,
            fileIds,
            isAnnouncement: true,
            audienceDeptIds: department,
            requiresAck: true,
        };
        return kept(seenBy, { ...(await hr.post('/posts', { ...post, ...fields })), fileId: fileIds[0] });
    }

    async function document(terms) {
        const seenBy = ownerOr('documents');
        const fields = {
            fileId: await file(hr, 'document', seenBy),
            title: words(seenBy),
            category: 'contract',
        };
        return kept(seenBy, await hr.post('/documents', { ...fields, ...terms, requiresAck: true }));
    }

    /** An uploaded payslip of the owner's, for a month of its own. */
    const payslipFile = async (uploader = hr, number = owner.employeeNumber) => {
        const [year, month] = [2000 + Math.floor(++months / 12), (months % 12) + 1];
        const name = `${number}_${year}_${String(month).padStart(2, '0')}.pdf`;
        return uploadAs(uploader, 'document', { name });
    };

    async function batch(fields, number) {
        const fileId = keep(await payslipFile(hr, number), ownerOr('payslips'));
        return kept(STAFF, {
            ...(await hr.post('/payslip-batches', { fileIds: [fileId], ...fields })),
            fileId,
        });
    }

    async function documentBatch(fields, number = owner.employeeNumber) {
        const bytes = await makePdf([`Employee no.: ${number}`, unique()]);
        const fileId = keep(
            await uploadAs(hr, 'document', { name: `${number}.pdf`, bytes }),
            ownerOr('documents'),
        );
        const details = { title: words(ownerOr('documents')), category: 'other', ...fields };
        return kept(STAFF, {
            ...(await hr.post('/document-batches', { fileIds: [fileId], ...details })),
            fileId,
        });
    }

    const make = {
        person: async () => {
            const email = `${words(STAFF)}@example.com`;
            return kept([...MEMBERS, 'kiosk'], await company.invite({ email }));
        },
        owner: async () => ({ ...owner, seenBy: [...STAFF, ...HOLDERS_INSIDE] }),
        async leaver() {
            const person = await make.person();
            await company.admin.post(`/people/${person.id}/deactivate`);
            return person;
        },
        async securedPerson() {
            const person = await company.hire();
            await enrol(person, hub.ctx.nowMs());
            return kept([...MEMBERS, 'kiosk'], person);
        },
        async device() {
            const { sessionId } = await hub.ctx.transaction((tx) =>
                startSession(tx, { companyId: company.id, employeeId: owner.id }),
            );
            return kept(['owner'], { id: sessionId });
        },
        apiToken: async () =>
            kept(
                ['admin'],
                await company.admin.post('/api-tokens', { name: words(['admin']), permissions: ['people'] }),
            ),
        department: async () => kept(MEMBERS, await company.department(words(MEMBERS))),
        site: async () => kept(MEMBERS, await company.site(words(MEMBERS))),
        group: async () => kept(DIRECTORY, await company.group(words(DIRECTORY))),
        kiosk: async () => kept(['admin'], await pairKiosk(words(['admin']))),
        upload: async () => ({ id: await file(owner, 'attachment', ['owner']), seenBy: ['owner'] }),
        photoUpload: async () => ({ id: await file(owner, 'photo', ['owner']), seenBy: ['owner'] }),
        mediaUpload: async () => ({ id: await file(owner, 'media', ['owner']), seenBy: ['owner'] }),
        pdfUpload: async () => ({ id: await file(hr, 'document', ['hr']), seenBy: ['hr'] }),
        tableUpload: async () => ({ id: await file(hr, 'import', ['hr']), seenBy: ['hr'] }),
        post: async () => kept(MEMBERS, await owner.post('/posts', { text: words(MEMBERS) })),
        announcement: () => announcement(ANNOUNCED),
        pin: () => announcement(ANNOUNCED, { pinned: true }),
        template: async () =>
            kept(
                [...STAFF, 'announceIn', 'announceOut'],
                await hr.post('/post-templates', { content: { title: 'Drill' } }),
            ),
        draft: () => announcement(STAFF, { draft: true }),
        async reworded() {
            const post = await make.announcement();
            await owner.post(`/posts/${post.id}/acknowledge`, { version: 1 });
            await hr.patch(`/posts/${post.id}`, { text: words(ANNOUNCED), askAgain: true });
            return post;
        },
        rollCall: () => announcement(ANNOUNCED, { urgent: true, rollCall: true }),
        async privateReply() {
            const { id } = await hr.post('/posts', {
                text: 'Tell us',
                isAnnouncement: true,
                privateReplies: true,
            });
            return kept(PRIVATE, await owner.post(`/posts/${id}/comments`, { text: words(PRIVATE) }));
        },
        privateThread: async () => ({ id: (await make.privateReply()).postId, seenBy: MEMBERS }),
        async comment() {
            const { id } = await make.announcement();
            return kept(ANNOUNCED, await owner.post(`/posts/${id}/comments`, { text: words(ANNOUNCED) }));
        },
        async hidden() {
            const comment = await make.comment();
            await company.admin.post('/reports', { commentId: comment.id, reason: words(STAFF) });
            await hr.post(`/comments/${comment.id}/hide`);
            return comment;
        },
        async moderation() {
            const { id } = await make.hidden();
            const { items } = await hr.get('/moderation?status=hidden');
            return kept(
                PRIVATE,
                items.find((item) => JSON.stringify(item).includes(id)),
            );
        },
        category: async () => kept(MEMBERS, await hr.post('/document-categories', { name: words(MEMBERS) })),
        document: () => document({ employeeId: owner.id }),
        /** Once HR sends it in a request's thread, whoever reads that sees its name, though only its own readers open it. */
        async answer() {
            const sent = await make.document();
            for (const text of [sent.title, sent.fileId]) keep(text, [...sent.seenBy, 'requestsIn']);
            return sent;
        },
        async openedDocument() {
            const opened = await make.document();
            await owner.get(opened.filePath);
            return opened;
        },
        policy: () => document({ audience: { deptIds: department } }),
        contractToSign: () => document({ employeeId: owner.id, requiresSignature: true }),
        async signature() {
            const { id, seenBy } = await make.contractToSign();
            const signing = { version: 1, name: words(seenBy), password: SAMPLE_PASSWORD };
            const signature = await owner.post(`/documents/${id}/sign`, signing);
            return kept(seenBy, { ...signature, fileId: keep(signature.signedFileId, seenBy) });
        },
        batch: () => batch(),
        draftBatch: () => batch({ draft: true }),
        unmatchedBatch: () => batch({}, '777'),
        async conflictingBatch() {
            const { year, month, fileId: rivalFileId } = await batch();
            const second = { name: `${owner.employeeNumber}.pdf` };
            const fileId = keep(await uploadAs(hr, 'document', second), ownerOr('payslips'));
            const made = await hr.post('/payslip-batches', { fileIds: [fileId], year, month });
            return kept(STAFF, { ...made, fileId, rivalFileId });
        },
        documentBatch: () => documentBatch(),
        draftDocumentBatch: () => documentBatch({ draft: true }),
        unmatchedDocumentBatch: () => documentBatch({}, '777'),
        async conflictingDocumentBatch() {
            const { title, fileId: rivalFileId } = await documentBatch();
            return { ...(await documentBatch({ title })), rivalFileId };
        },
        async payslip() {
            const { fileId } = await batch();
            const { items } = await owner.get('/payslips?limit=100');
            return kept(
                ownerOr('payslips'),
                items.find((item) => item.fileId === fileId),
            );
        },
        payslipFile: async () => ({ id: (await batch()).fileId, seenBy: ownerOr('payslips') }),
        async request() {
            const seenBy = ownerOr('requests');
            const fileId = await file(owner, 'attachment', seenBy, { bytes: photo });
            const fields = {
                type: 'other',
                title: words(seenBy),
                description: words(seenBy),
                fileIds: [fileId],
            };
            return kept(seenBy, { ...(await owner.post('/requests', fields)), fileId });
        },
        async documentRequest(whom = { employeeId: owner.id }) {
            const seenBy = ownerOr('documents');
            const asking = { title: words(seenBy), category: 'certificate', ...whom };
            return kept(seenBy, await hr.post('/document-requests', asking));
        },
        sharedDocumentRequest: () => make.documentRequest({ audience: { deptIds: department } }),
        async submission() {
            const { id, seenBy } = await make.documentRequest();
            const fileIds = [await uploadAs(owner, 'attachment', { bytes: photo })];
            const submission = await owner.post(`/document-requests/${id}/submissions`, { fileIds });
            return kept(seenBy, { ...submission, fileId: keep(submission.fileId, seenBy) });
        },
        async mood() {
            return { ...(await owner.put('/mood', { score: 2, note: words(PRIVATE) })), seenBy: ['owner'] };
        },
    };
    return { make, payslipFile };
}
