import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../rules/days.js';
import { verifyRecords } from '../../core/confirmations/index.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { sendBatch } from '../../demo/payroll.js';
import { makePdf } from '../../demo/pdf.js';
import { json } from '../../platform/database/rows.js';
import { EVERYONE, bytesAt, handOut, unzip } from '../../testing/documents.js';
import { makePhoto } from '../../testing/media.js';
import { suiteHub } from '../../testing/suite.js';
import { rareWord, tracesOf } from '../../testing/traces.js';

const hub = await suiteHub();

/** Someone who has used every part of the product. Each of `words` is theirs alone. */
async function busyPerson(company) {
    const { admin } = company;
    const words = [];
    const word = () => words[words.push(rareWord()) - 1];
    const [fullName, employeeNumber] = [`Ada ${word()}`, word()];
    const person = await company.hire({
        fullName: `Ada ${word()}`,
        employeeNumber,
        email: `${word()}@example.com`,
    });
    await admin.patch(`/people/${person.id}`, { fullName, email: `${word()}@example.com` });
    const upload = async (purpose, bytes) => (await person.upload(purpose, word(), bytes)).id;
    const photo = await makePhoto({ width: 64, height: 64 });
    await person.put('/me/photo', { fileId: await upload('photo', photo) });
    await person.post('/posts', { text: word(), fileIds: [await upload('media', photo)] });
    const news = await admin.post('/posts', { text: 'News', isAnnouncement: true, requiresAck: true });
    await person.post(`/posts/${news.id}/comments`, { text: word() });
    await person.post(`/posts/${news.id}/comments`, { text: word(), employeeId: person.id });
    await admin.post(`/posts/${news.id}/comments`, { text: word(), employeeId: person.id });
    const sheet = await admin.upload('attachment', word(), word());
    await admin.post(`/posts/${news.id}/told`, { employeeIds: [person.id], version: 1, fileId: sheet.id });
    await person.post(`/posts/${news.id}/acknowledge`, { version: 1 });
    await person.post('/reports', { postId: news.id, reason: word() });
    const request = await person.post('/requests', {
        type: 'other',
        title: word(),
        description: word(),
        fileIds: [await upload('attachment', word())],
    });
    await admin.post(`/requests/${request.id}/messages`, { text: word() });
    await upload('attachment', word());
    await admin.upload('import', 'roster.csv', `Number,Name\n${employeeNumber},${fullName}`);
    const contract = await handOut(admin, {
        employeeId: person.id,
        title: word(),
        text: word(),
        requiresSignature: true,
    });
    await person.post(`/documents/${contract.id}/sign`, {
        version: 1,
        name: word(),
        password: SAMPLE_PASSWORD,
    });
    async function submit() {
        const asking = { title: word(), category: 'certificate', employeeId: person.id };
        const { id } = await admin.post('/document-requests', asking);
        const pdf = Buffer.concat([await makePdf(['Licence']), Buffer.from(`\n%${word()}`)]);
        return person.post(`/document-requests/${id}/submissions`, {
            fileIds: [await upload('attachment', pdf)],
        });
    }
    await submit();
    await admin.post(`/document-submissions/${(await submit()).id}/return`, { reason: word() });
    const payslip = () => makePdf([`Employee: ${fullName}`, 'Net pay: 900.00']);
    const colleague = await company.hire({ fullName: 'Bo Tarn' });
    const files = {
        [`${employeeNumber}_2025_04.pdf`]: await payslip(),
        [`${colleague.employeeNumber}_2025_05.pdf`]: await payslip(),
    };
    const { saved, held } = await sendBatch(admin, files);
    assert.deepEqual([saved.length, held.length], [1, 1]);
    const note = word();
    await person.put('/mood', { score: 2, note });
    await hub.settle();
    return { ...person, fullName, words, note, news };
}

const dataOf = async (viewer, query = '') =>
    unzip(await bytesAt((await viewer.get(`/personal-data${query}`)).url));

test('a person downloads all that is held about them, and HR does once they have left, without anonymous moods', async () => {
    const company = await hub.company();
    const ada = await busyPerson(company);
    const files = await dataOf(ada);
    const data = JSON.parse(files['data.json']);
    assert.equal(data.profile[0].fullName, ada.fullName);
    for (const part of [
        'posts',
        'comments',
        'reports',
        'requests',
        'requestMessages',
        'documents',
        'signatures',
        'payslips',
        'moods',
    ])
        assert.equal(data[part].length, 1, part);
    assert.equal(data.confirmations.length, 3);
    assert.equal(data.moods[0].text, ada.note);
    const folders = new Set(Object.keys(files).map((path) => path.split('/')[0]));
    assert.deepEqual([...folders].sort(), [
        'Confirmations',
        'Details and photo',
        'Documents',
        'Documents sent to HR',
        'Payslips',
        'Posts',
        'Requests',
        'Signatures',
        'data.json',
        'data.pdf',
    ]);

    const ofAda = `?employeeId=${ada.id}`;
    await assert.rejects(dataOf(company.admin, ofAda), { status: 404 });
    await company.admin.post(`/people/${ada.id}/deactivate`);
    assert.deepEqual(JSON.parse((await dataOf(company.admin, ofAda))['data.json']).moods, []);
});

test('an erased person leaves no name or text, the record still verifies, and the climate does not move', async (t) => {
    const company = await hub.company();
    const { admin } = company;
    const ada = await busyPerson(company);
    for (const score of [3, 3, 4, 4, 5])
        await (await company.hire()).put('/mood', { score, note: `Fine ${score}` });
    const sentence = json({
        code: 'text.verbatim',
        params: { text: `Opened the payslip of ${ada.fullName}` },
    });
    await hub.ctx.transaction(({ db }) =>
        db
            .updateTable('auditEntries')
            .set({ summary: sentence })
            .where('subjectId', '=', ada.news.id)
            .execute(),
    );
    const before = await admin.get('/climate');
    assert.ok(JSON.stringify(before.notes).includes(ada.note));

    await assert.rejects(admin.post(`/people/${ada.id}/erase`), { status: 409 });
    await admin.post(`/people/${ada.id}/deactivate`);
    const { parts, canErase } = await admin.get(`/people/${ada.id}/erasure`);
    assert.ok(canErase && parts.some(({ name, count }) => name === 'Payslips' && count === 1));
    assert.ok(!parts.some(({ name }) => name === 'Moods'));
    await assert.rejects(admin.post(`/people/${ada.id}/erase`, { fullName: 'Bo Tarn' }), { status: 400 });
    const compactions = hub.ctx.erasure && t.mock.method(hub.ctx.erasure, 'compact').mock;
    await admin.post(`/people/${ada.id}/erase`, { fullName: ada.fullName.toUpperCase() });
    await hub.settle();
    if (compactions) assert.equal(compactions.callCount(), 1);

    assert.deepEqual(await tracesOf(hub, ...ada.words), []);
    assert.deepEqual(
        (await verifyRecords(hub.ctx)).filter(({ fault }) => fault),
        [],
    );
    const after = await admin.get('/climate');
    assert.deepEqual([after.today, after.trend], [before.today, before.trend]);
    assert.deepEqual(after.notes, [], 'A note that went alone would show who wrote it.');
    assert.deepEqual(
        (await admin.get(`/posts/${ada.news.id}/confirmations`)).items.map(({ employeeId }) => employeeId),
        [ada.id, ada.id],
    );
    await assert.rejects(admin.post(`/people/${ada.id}/reactivate`), { status: 404 });
    for (const url of ['/audit', '/people', '/payslip-batches', '/moderation', '/requests', '/notifications'])
        await admin.get(url);
});

test('a shared text that is blanked as if erased does not verify', async () => {
    const { admin, hire } = await hub.company({ name: 'Tampered' });
    const { id } = await handOut(admin, { ...EVERYONE, requiresAck: true });
    await (await hire()).post(`/documents/${id}/acknowledge`, { version: 1 });
    const versions = ({ db }) => db.updateTable('subjectVersions').where('subjectId', '=', id);
    await hub.ctx.transaction((tx) =>
        versions(tx)
            .set({ title: null, files: json([]), erasedAt: tx.now() })
            .execute(),
    );
    assert.match(
        (await verifyRecords(hub.ctx)).find(({ name }) => name === 'Tampered').fault,
        /altered or removed/,
    );
});

test('what retention requires blocks an erasure, and falls due for approval unless the person is on hold', async () => {
    const { admin, hire } = await hub.company();
    const ada = await hire({ fullName: 'Ada Quill' });
    const title = rareWord();
    await handOut(admin, { employeeId: ada.id, title });
    await handOut(admin, { employeeId: ada.id, category: 'certificate' });
    assert.ok((await admin.get('/retention')).periods.every(({ months }) => months === null));
    await assert.rejects(admin.patch('/retention', { periods: [{ kind: 'moods', months: 1 }] }), {
        status: 400,
    });
    await admin.patch('/retention', {
        periods: [
            { kind: 'contract', months: 1 },
            { kind: 'payslips', months: 120 },
        ],
    });
    await admin.post(`/people/${ada.id}/deactivate`);
    const approve = () =>
        admin.post('/retention/erase', { items: [{ employeeId: ada.id, kind: 'contract' }] });
    const due = async () =>
        (await admin.get('/retention/due')).items.map(({ fullName, name, count }) => [fullName, name, count]);

    await assert.rejects(admin.post(`/people/${ada.id}/erase`), {
        message: 'These must still be kept: Contracts.',
    });
    await assert.rejects(approve(), { status: 409 });
    assert.deepEqual(await due(), []);
    await hub.travel(35 * DAY);
    assert.deepEqual(await due(), [['Ada Quill', 'Contracts', 1]]);
    assert.equal((await admin.get('/console')).dueForErasure, 1);

    await admin.put(`/people/${ada.id}/hold`, { isHeld: true });
    assert.deepEqual(await due(), []);
    for (const refused of [approve, () => admin.post(`/people/${ada.id}/erase`)])
        await assert.rejects(refused(), { status: 409 });
    await admin.put(`/people/${ada.id}/hold`, { isHeld: false });
    await approve();
    const { items } = await admin.get(`/documents?employeeId=${ada.id}`);
    assert.deepEqual(
        items.map(({ category }) => category),
        ['certificate'],
    );
    assert.deepEqual(await tracesOf(hub, title), []);
    await admin.post(`/people/${ada.id}/erase`);
});
