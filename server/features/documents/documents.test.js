import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shiftDay } from '../../../rules/days.js';
import { makePdf } from '../../demo/pdf.js';
import { bytesAt, EVERYONE, handOut, lockPdf, uploadPdf } from '../../testing/documents.js';
import { scanOf } from '../../testing/scans.js';
import { suiteHub } from '../../testing/suite.js';
import { rareWord, tracesOf } from '../../testing/traces.js';
import { giveDocuments, withdrawDocuments } from './index.js';

const hub = await suiteHub();

const titles = async (person, query = '') =>
    (await person.get(`/documents?${query}`)).items.map(({ title }) => title);

async function notices(person) {
    await hub.settle();
    return (await person.get('/notifications')).items.map(({ title, body }) => `${title}: ${body}`);
}

async function assertHidden(person, { id, fileId }) {
    assert.deepEqual(await titles(person), []);
    for (const path of ['', '/versions', '/opens'])
        await assert.rejects(person.get(`/documents/${id}${path}`), { status: 404 });
    await assert.rejects(person.get(`/files/${fileId}/link`), { status: 404 });
    await assert.rejects(person.post(`/documents/${id}/acknowledge`, { version: 1 }), { status: 404 });
}

test('a document reaches its owner live, and no colleague or other company', async () => {
    const { admin, hire } = await hub.company();
    const [owner, colleague, stranger] = [await hire(), await hire(), (await hub.company()).admin];
    const [ownSocket, otherSocket] = [await hub.listen(owner), await hub.listen(colleague)];
    const bytes = await makePdf(['Contract']);
    const document = await handOut(admin, { bytes, employeeId: owner.id });

    assert.equal((await ownSocket.next('document.created')).data.id, document.id);
    assert.deepEqual(await notices(owner), ['New document: Contract']);
    assert.deepEqual(await bytesAt((await owner.get(document.filePath)).url), bytes);
    assert.deepEqual(await otherSocket.events(), []);
    assert.deepEqual(await titles(colleague, `employeeId=${owner.id}`), []);
    for (const other of [colleague, stranger]) await assertHidden(other, document);
    await assert.rejects(stranger.get(`/documents?employeeId=${owner.id}`), { status: 404 });
    for (const [person, status] of [
        [owner, 403],
        [stranger, 404],
    ]) {
        await assert.rejects(person.patch(`/documents/${document.id}`, { title: 'Mine' }), { status });
        await assert.rejects(person.post(`/documents/${document.id}/recall`), { status });
        await assert.rejects(person.delete(`/documents/${document.id}`), { status });
    }
});

test('a shared document follows its audience: joiners and movers gain it, and those left out lose it', async () => {
    const { admin, hire, department } = await hub.company();
    const [sales, legal] = [await department('Sales'), await department('Legal')];
    const [seller, lawyer, loner] = [
        await hire({ departmentId: sales.id }),
        await hire({ departmentId: legal.id }),
        await hire(),
    ];
    const document = await handOut(admin, { title: 'Rates', audience: { deptIds: [sales.id] } });
    for (const outsider of [lawyer, loner]) await assertHidden(outsider, document);

    assert.deepEqual(await titles(await hire({ departmentId: sales.id })), ['Rates']);
    const { url } = await seller.get(document.filePath);
    const socket = await hub.listen(seller);
    await admin.patch(`/documents/${document.id}`, { audience: { deptIds: [legal.id] } });
    assert.equal((await fetch(url)).status, 404);
    assert.deepEqual((await socket.next('file.withdrawn')).data, { fileIds: [document.fileId] });
    assert.equal((await socket.next('document.removed')).data.id, document.id);
    assert.deepEqual(await notices(seller), []);

    await admin.patch(`/documents/${document.id}`, EVERYONE);
    for (const person of [lawyer, loner]) assert.deepEqual(await notices(person), ['New document: Rates']);
});

test('lists filter, page and count by category, and mark what the viewer has not opened', async () => {
    const { admin, hire } = await hub.company();
    const [ana, rui] = [await hire(), await hire()];
    const contract = await handOut(admin, { employeeId: ana.id });
    await handOut(admin, { title: 'Handbook', category: 'policy', ...EVERYONE });
    await handOut(admin, { title: 'Licence', category: 'certificate', employeeId: rui.id });

    const first = await ana.get('/documents?limit=1');
    assert.deepEqual(first.counts, { contract: 1, policy: 1, certificate: 0, other: 0 });
    assert.deepEqual(await titles(ana, `cursor=${first.nextCursor}`), ['Contract']);
    assert.deepEqual(await titles(ana, 'category=policy'), ['Handbook']);
    assert.deepEqual(await titles(admin), ['Licence', 'Handbook', 'Contract']);
    assert.deepEqual(await titles(admin, `employeeId=${rui.id}`), ['Licence', 'Handbook']);
    assert.deepEqual(await titles(admin, `employeeId=${admin.id}`), ['Handbook']);
    assert.deepEqual(await titles(admin, 'kind=personal'), ['Licence', 'Contract']);
    assert.deepEqual(await titles(admin, 'kind=shared'), ['Handbook']);
    await handOut(admin, { employeeId: admin.id });
    const asksHr = (await admin.get(`/documents?employeeId=${admin.id}`)).items.map(({ can }) => can.askHr);
    assert.deepEqual(asksHr, [true, false]);

    const marks = async (person) => (await person.get('/documents')).items.map(({ isNew }) => isNew);
    await admin.get(contract.filePath);
    assert.deepEqual(await marks(ana), [true, true]);
    await ana.get(contract.filePath);
    assert.deepEqual(await marks(ana), [true, false]);
    assert.deepEqual(await marks(admin), [true, false, true, false]);
});

test("search finds titles and the current file's text, within what the viewer may see", async () => {
    const { admin, hire } = await hub.company();
    const [ana, rui] = [await hire(), await hire()];
    const { id } = await handOut(admin, { title: 'Férias', text: 'Parental leave', employeeId: ana.id });
    await handOut(admin, {
        title: 'Tax form',
        bytes: await lockPdf(await makePdf(['Parental']), 'key'),
        ...EVERYONE,
    });
    assert.deepEqual(await titles(ana, 'q=FERIAS'), ['Férias']);
    await hub.settle();
    assert.deepEqual(await titles(ana, 'q=parent+ferias'), ['Férias']);
    assert.equal((await ana.get('/documents?q=tax')).counts.contract, 1);
    assert.deepEqual(await titles(rui, 'q=parental'), []);
    assert.deepEqual(await titles(ana, 'q=%22%25*'), []);

    await admin.patch(`/documents/${id}`, { title: 'Holidays' });
    await hub.settle();
    assert.deepEqual(await titles(admin, 'q=holidays+parental'), ['Holidays']);
    await admin.post(`/documents/${id}/versions`, { fileId: await uploadPdf(admin, 'Sabbatical') });
    await hub.settle();
    assert.deepEqual(await titles(ana, 'q=sabbatical'), ['Holidays']);
    for (const gone of ['parental', 'ferias']) assert.deepEqual(await titles(ana, `q=${gone}`), []);
});

test('a scan is found by its words', async () => {
    const { admin } = await hub.company();
    await handOut(admin, { bytes: await scanOf(await makePdf(['Forklift training'])), ...EVERYONE });
    await hub.settle();
    assert.deepEqual(await titles(admin, 'q=forklift'), ['Contract']);
});

test('a new version asks for confirmation again, unless HR says not, and only HR reads the old file', async () => {
    const { admin, hire } = await hub.company();
    const ana = await hire();
    const first = await handOut(admin, { employeeId: ana.id, requiresAck: true, ackDueDay: '2999-01-01' });
    const path = `/documents/${first.id}`;
    const { url } = await ana.get(first.filePath);
    await ana.post(`${path}/acknowledge`, { version: 1 });
    assert.deepEqual((await admin.get(path)).reach, { audience: 1, seen: 1, acknowledged: 1, told: 0 });
    assert.equal((await ana.get(path)).reach, null);

    const typo = { fileId: await uploadPdf(admin, 'Typo'), reconfirm: false };
    await admin.post(`${path}/versions`, typo);
    assert.equal((await admin.post(`${path}/versions`, typo)).version, 2);
    assert.ok((await ana.get(path)).acknowledgedAt);

    await admin.post(`${path}/versions`, { fileId: await uploadPdf(admin, 'Raise'), note: 'New salary' });
    const { version, isNew, acknowledgedAt, ackDueDay, note } = await ana.get(path);
    assert.deepEqual(
        [version, isNew, acknowledgedAt, ackDueDay, note],
        [3, true, null, '2999-01-01', 'New salary'],
    );
    assert.equal((await notices(ana))[0], 'New version to confirm: Contract');
    await assert.rejects(ana.post(`${path}/acknowledge`, { version: 2 }), { status: 409 });
    const history = (await ana.get(`${path}/versions`)).items.map((one) => [one.version, one.note]);
    assert.deepEqual(history, [
        [3, 'New salary'],
        [2, null],
        [1, null],
    ]);

    assert.equal((await fetch(url)).status, 404);
    assert.equal((await fetch((await admin.get(first.filePath)).url)).status, 200);
});

test('versions that arrive together each get a number of their own', async () => {
    const { admin } = await hub.company();
    const { id } = await handOut(admin, EVERYONE);
    const fileIds = await Promise.all(['a', 'b', 'c'].map((text) => uploadPdf(admin, text)));
    const replies = await Promise.all(
        fileIds.map((fileId) => admin.post(`/documents/${id}/versions`, { fileId })),
    );
    assert.deepEqual(replies.map(({ version }) => version).sort(), [2, 3, 4]);
});

test('an edit changes only what it names, and asking for confirmation tells the readers', async () => {
    const { admin, hire, department } = await hub.company();
    const sales = await department('Sales');
    const ana = await hire({ departmentId: sales.id });
    const before = await handOut(admin, { audience: { deptIds: [sales.id] }, expiresOn: '2999-01-01' });
    assert.deepEqual(await admin.patch(`/documents/${before.id}`, {}), before);
    assert.deepEqual(await admin.patch(`/documents/${before.id}`, { requiresAck: true }), {
        ...before,
        requiresAck: true,
        revision: 2,
    });
    assert.equal((await notices(ana))[0], 'Please confirm this document: Contract');
    assert.equal((await admin.patch(`/documents/${before.id}`, { expiresOn: null })).expiresOn, null);
});

test('sending again makes one document and one notice, and bad requests say why', async () => {
    const { admin, hire } = await hub.company();
    const [ana, other] = [await hire(), await hub.company()];
    const body = {
        id: randomUUID(),
        fileId: await uploadPdf(admin, 'Once'),
        title: 'Once',
        category: 'other',
    };
    const refusals = [
        [{}, 400, /Choose who receives it/],
        [{ audience: {} }, 400, /Say who this is for/],
        [{ audience: { deptIds: [] } }, 400, /at least one department/],
        [{ audience: { deptIds: [(await other.department('Theirs')).id] } }, 400, /does not exist/],
        [{ employeeId: ana.id, ...EVERYONE }, 400, /not both/],
        [{ employeeId: other.admin.id }, 404, /person/],
        [{ employeeId: ana.id, category: 'memo' }, 400, /category/],
        [{ employeeId: ana.id, expiresOn: '0000-01-01' }, 400, /out of range/],
        [{ employeeId: ana.id, fileId: await uploadPdf(other.admin, 'Theirs') }, 400, /file/],
    ];
    for (const [fields, status, message] of refusals)
        await assert.rejects(admin.post('/documents', { ...body, ...fields }), { status, message });

    await Promise.all([1, 2].map(() => admin.post('/documents', { ...body, employeeId: ana.id })));
    assert.deepEqual(await titles(ana), ['Once']);
    assert.equal((await notices(ana)).length, 1);
    for (const fields of [EVERYONE, { employeeId: admin.id }, { fileId: randomUUID() }])
        await assert.rejects(admin.patch(`/documents/${body.id}`, fields), { status: 400 });
});

test('owners see every access to their own file, but only their own to a shared one', async () => {
    const { admin, hire } = await hub.company();
    const [ana, rui] = [await hire({ fullName: 'Ana' }), await hire({ fullName: 'Rui' })];
    const [own, shared] = [await handOut(admin, { employeeId: ana.id }), await handOut(admin, EVERYONE)];
    for (const person of [ana, admin, ana]) await person.get(own.filePath);
    for (const person of [ana, rui]) await person.get(shared.filePath);

    const openers = async (person, { id }) =>
        (await person.get(`/documents/${id}/opens`)).items.map(({ opener }) => opener.fullName);
    assert.deepEqual(await openers(ana, own), ['Ana', 'Ada Admin', 'Ana']);
    assert.deepEqual(await openers(ana, shared), ['Ana']);
    assert.deepEqual(await openers(admin, shared), ['Rui', 'Ana']);
    const { items } = await admin.get('/audit?action=document.opened');
    assert.equal(items.at(-1).summary, 'Opened the document "Contract" of Ana');
});

test('a recall ends links and notices and keeps who had opened it; deleting keeps nothing', async () => {
    const { admin, hire } = await hub.company();
    const ana = await hire();
    const document = await handOut(admin, { text: 'Secret', employeeId: ana.id, requiresAck: true });
    const path = `/documents/${document.id}`;
    const links = [await ana.get(document.filePath), await admin.get(document.filePath)];
    const socket = await hub.listen(ana);

    const recalled = await admin.post(`${path}/recall`);
    assert.deepEqual(await admin.post(`${path}/recall`), recalled);
    assert.deepEqual((await socket.next('file.withdrawn')).data.fileIds, [document.fileId]);
    for (const { url } of links) assert.equal((await fetch(url)).status, 404);
    await assertHidden(ana, document);
    assert.deepEqual(await notices(ana), []);
    assert.deepEqual((await ana.get('/attention')).items, []);
    assert.deepEqual(await titles(ana, 'recalled=true'), []);
    assert.deepEqual(await titles(admin), []);
    assert.deepEqual(await titles(admin, 'recalled=true&q=contract'), ['Contract']);
    assert.deepEqual(await titles(admin, 'recalled=true&q=secret'), []);
    assert.equal((await admin.get(`${path}/opens`)).items.at(-1).opener.id, ana.id);
    assert.equal((await admin.get(path)).recalledAt, recalled.recalledAt);
    await assert.rejects(admin.patch(path, { title: 'Again' }), { status: 409 });

    await admin.delete(path);
    await assertHidden(admin, document);
    assert.equal((await admin.get('/audit?action=document.recalled')).items.length, 1);
});

test('a new title or due date replaces the old one in every notice that was sent', async () => {
    const { admin, hire } = await hub.company();
    const owner = await hire();
    const { id } = await handOut(admin, {
        title: 'Warning for Rui',
        employeeId: owner.id,
        requiresAck: true,
        ackDueDay: '2099-01-01',
    });
    await admin.post(`/documents/${id}/remind`, {});
    await admin.post(`/documents/${id}/versions`, {
        fileId: await uploadPdf(admin, 'Two'),
        reconfirm: false,
    });
    await hub.settle();
    await admin.patch(`/documents/${id}`, { title: 'Letter', ackDueDay: '2099-02-01' });
    assert.deepEqual(await notices(owner), [
        'New version: Letter',
        'Reminder: Letter: Please read and confirm this by 1 February 2099.',
        'New document to confirm: Letter',
    ]);
});

test('an edit made from an earlier revision is refused', async () => {
    const { admin } = await hub.company();
    const { id, revision } = await handOut(admin, EVERYONE);
    await admin.patch(`/documents/${id}`, { title: 'First', revision });
    await assert.rejects(admin.patch(`/documents/${id}`, { title: 'Second', revision }), { status: 409 });
    await admin.post(`/documents/${id}/versions`, { fileId: await uploadPdf(admin, 'Two') });
    const { title, revision: latest } = await admin.get(`/documents/${id}`);
    assert.deepEqual([title, latest], ['First', revision + 2]);
});

test('a personal file that names a colleague and not its recipient is stopped until HR confirms', async () => {
    const { admin, hire } = await hub.company();
    const [ada, bo] = [await hire({ fullName: 'Ada Quill' }), await hire({ fullName: 'Bo Tarn' })];
    const stopped = { status: 409, code: 'names_another', message: /Bo Tarn/ };
    const fileId = await uploadPdf(admin, 'Pay rise', 'Employee: Bo Tarn');
    const body = { id: randomUUID(), fileId, title: 'Rise', category: 'other', employeeId: ada.id };
    await assert.rejects(admin.post('/documents', body), stopped);
    assert.deepEqual(await titles(ada), []);
    await admin.post('/documents', { ...body, recipientConfirmed: true });
    assert.equal((await admin.post('/documents', body)).id, body.id);
    assert.match((await admin.get('/audit?action=document.sent')).items[0].summary, /names someone else/);

    const next = { fileId: await uploadPdf(admin, 'Again', 'Employee: Bo Tarn') };
    await assert.rejects(admin.post(`/documents/${body.id}/versions`, next), stopped);
    await handOut(admin, { text: 'Employee: Bo Tarn', employeeId: bo.id });
    await handOut(admin, { text: 'Employee: Ada Quill, manager Bo Tarn', employeeId: ada.id });
    await handOut(admin, { text: 'Employee: Bo Tarn', ...EVERYONE });
});

test('deleting leaves no word behind, and a recall only the title', async () => {
    const { admin, hire } = await hub.company();
    const ana = await hire();
    for (const isRecalled of [false, true]) {
        const [title, text, note] = [rareWord(), rareWord(), rareWord()];
        const { id, filePath } = await handOut(admin, {
            title,
            text,
            employeeId: ana.id,
            requiresAck: true,
            expiresOn: hub.ctx.now().slice(0, 10),
        });
        await ana.get(filePath);
        await admin.post(`/documents/${id}/versions`, { fileId: await uploadPdf(admin, text), note });
        await hub.settle();
        if (isRecalled) {
            await admin.post(`/documents/${id}/recall`);
            for (const word of [text, note]) assert.deepEqual(await tracesOf(hub, word), []);
        }
        await admin.delete(`/documents/${id}`);
        for (const word of [title, text, note]) assert.deepEqual(await tracesOf(hub, word), []);
    }
});

test('deleting a confirmed document withdraws it, and keeps the confirmed file for the record', async () => {
    const { admin, hire } = await hub.company();
    const ana = await hire();
    const first = await handOut(admin, { employeeId: ana.id, requiresAck: true });
    const isConfirmed = async () =>
        (await admin.get(`/documents?employeeId=${ana.id}`)).items[0].holderConfirmed;
    await ana.post(`/documents/${first.id}/acknowledge`, { version: 1 });
    assert.equal(await isConfirmed(), true);
    const second = await admin.post(`/documents/${first.id}/versions`, {
        fileId: await uploadPdf(admin, 'Two'),
    });
    assert.equal(await isConfirmed(), false);
    await admin.delete(`/documents/${first.id}`);
    await assertHidden(ana, second);
    assert.equal((await fetch((await admin.get(first.filePath)).url)).status, 200);
    assert.equal((await admin.get(`/documents/${first.id}/confirmations`)).items.length, 1);
});

test('many documents are given and withdrawn together', async () => {
    const { admin, hire } = await hub.company();
    const people = [await hire(), await hire()];
    const items = [];
    for (const { id } of people) items.push({ employeeId: id, fileId: await uploadPdf(admin, 'Statement') });
    const details = { title: 'Tax', category: 'other', requiresAck: true };
    const rows = await hub.ctx.transaction((tx) => giveDocuments(tx, admin, details, items));
    for (const [index, person] of people.entries()) {
        assert.deepEqual(await notices(person), ['New document to confirm: Tax']);
        assert.deepEqual(await titles(person, 'q=statement'), ['Tax']);
        await person.get(`/files/${items[index].fileId}/link`);
    }
    await hub.ctx.transaction(async (tx) => {
        await tx.db
            .updateTable('documents')
            .set({ recalledAt: tx.now() })
            .where('companyId', '=', admin.companyId)
            .execute();
        await withdrawDocuments(tx, rows);
    });
    for (const [index, person] of people.entries()) await assertHidden(person, rows[index]);
    assert.deepEqual(await titles(admin, 'recalled=true&q=statement'), []);
});

async function twoPlants() {
    const company = await hub.company();
    const [north, south, night] = [
        await company.site('North'),
        await company.site('South'),
        await company.group('Night'),
    ];
    const [clerk, owl, lark, far] = [
        await company.hire({ siteId: south.id }),
        await company.hire({ siteId: north.id, groupIds: [night.id] }),
        await company.hire({ siteId: north.id }),
        await company.hire({ siteId: south.id, groupIds: [night.id], fullName: 'Bo Tarn' }),
    ];
    await company.grant(clerk, { permission: 'documents', siteIds: [north.id] });
    return { ...company, north, night, clerk, owl, lark, far };
}

test('a shared document reaches a group at a site and those named, and tells its readers of no one else', async () => {
    const { admin, north, night, owl, lark, far, clerk } = await twoPlants();
    const audience = { deptIds: null, siteIds: [north.id], groupIds: [night.id], employeeIds: [far.id] };
    const socket = await hub.listen(owl);
    const document = await handOut(admin, { audience });
    assert.deepEqual(document.audience, audience);
    for (const reader of [owl, far]) assert.deepEqual(await notices(reader), ['New document: Contract']);
    for (const other of [lark, clerk]) await assertHidden(other, document);
    assert.ok(!JSON.stringify([await socket.events(), await owl.get('/documents')]).includes(far.id));
});

test('a limited right opens the documents of its own people, on every path, until it is taken away', async () => {
    const { admin, grant, north, clerk, owl, far } = await twoPlants();
    const expiresOn = shiftDay(hub.ctx.now(), 5);
    const socket = await hub.listen(clerk);
    const give = (title, to) => handOut(admin, { title, text: 'Forklift', expiresOn, ...to });
    const outside = await give('Outside', { employeeId: far.id });
    const inside = await give('Inside', { employeeId: owl.id });
    const handbook = await give('Handbook', EVERYONE);
    const plant = await handOut(clerk, { title: 'Plant', audience: { siteIds: [north.id] } });
    await hub.settle();

    assert.deepEqual(await titles(clerk), ['Plant', 'Inside']);
    assert.deepEqual(await titles(clerk, 'q=forklift'), ['Inside']);
    assert.deepEqual(await titles(clerk, `employeeId=${clerk.id}`), ['Handbook']);
    assert.deepEqual(await titles(clerk, `employeeId=${owl.id}`), ['Plant', 'Handbook', 'Inside']);
    assert.equal((await clerk.get('/console')).expiringDocuments, 1);
    assert.deepEqual((await notices(clerk)).filter((notice) => /^Expires/.test(notice)).length, 1);
    assert.ok(!JSON.stringify(await socket.events()).includes(outside.id));
    await clerk.get(inside.filePath);
    await clerk.get(`/document-archives?employeeId=${owl.id}`);
    await owl.get(handbook.filePath);
    assert.deepEqual((await clerk.get(`/documents/${handbook.id}/opens`)).items, []);
    assert.deepEqual((await clerk.get(`/documents/${handbook.id}`)).can, {
        manage: false,
        edit: false,
        withdraw: false,
        seeAllOpens: false,
        askHr: true,
    });

    for (const [status, call] of [
        [404, () => clerk.get(outside.filePath)],
        [404, () => clerk.get(`/documents?employeeId=${far.id}`)],
        [404, () => clerk.get(`/document-archives?employeeId=${far.id}`)],
        [404, () => handOut(clerk, { employeeId: far.id })],
        [403, () => handOut(clerk, EVERYONE)],
        [403, () => handOut(clerk, { audience: { siteIds: [north.id], employeeIds: [far.id] } })],
        [403, () => clerk.patch(`/documents/${plant.id}`, EVERYONE)],
        [403, () => clerk.patch(`/documents/${handbook.id}`, { audience: { siteIds: [north.id] } })],
        [403, () => clerk.delete(`/documents/${handbook.id}`)],
    ])
        await assert.rejects(call(), { status });
    await assert.rejects(handOut(clerk, { text: 'Employee: Bo Tarn', employeeId: owl.id }), {
        message: 'This file names another employee, and not its recipient.',
    });

    const { url } = await clerk.get(inside.filePath);
    await grant(clerk);
    assert.equal((await fetch(url)).status, 404);
    assert.deepEqual(await titles(clerk), ['Handbook']);
});
