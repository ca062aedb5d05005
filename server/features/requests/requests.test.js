import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { REQUEST_STATUSES } from '../../../rules/requests.js';
import { makePdf } from '../../demo/pdf.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const LETTER = { type: 'document', title: 'Bank letter', description: 'For a mortgage.' };
const TIME_OFF = { ...LETTER, type: 'time_off', startDate: '2027-03-27', endDate: '2027-03-29' };

async function office() {
    const company = await hub.company();
    const [hr, employee, colleague] = await Promise.all([
        company.hire({ role: 'hr', fullName: 'Hana' }),
        company.hire({ fullName: 'Sam' }),
        company.hire(),
    ]);
    const file = async (fields) =>
        `/requests/${(await employee.post('/requests', { ...LETTER, ...fields })).id}`;
    return { ...company, hr, employee, colleague, file };
}

async function noticesOf(person) {
    await hub.settle();
    return (await person.get('/notifications')).items.map(({ title }) => title).reverse();
}

test('time off keeps its days, and bad requests are refused with their reason', async () => {
    const { employee } = await office();
    for (const [fields, message] of [
        [{ endDate: '2027-03-26' }, /cannot be before/],
        [{ startDate: null }, /start date is required/],
        [{ endDate: undefined }, /end date is required/],
        [{ endDate: '2027-02-30' }, /YYYY-MM-DD/],
        [{ startDate: '0027-03-27', endDate: '0027-03-29' }, /year from 1900/],
        [{ type: 'other' }, /Only time off/],
        [{ type: 'holiday' }, /one of time_off/],
        [{ title: ' ' }, /title is required/],
        [{ subjectType: 'post' }, /both/],
        [{ fileIds: Array.from({ length: 6 }, () => randomUUID()) }, /at most 5/],
    ]) {
        await assert.rejects(employee.post('/requests', { ...TIME_OFF, ...fields }), {
            status: 400,
            message,
        });
    }
    assert.deepEqual((await employee.get('/requests?timelines=true')).items, []);
    const { startDate, endDate, status, assigneeId } = await employee.post('/requests', TIME_OFF);
    assert.deepEqual([startDate, endDate, status, assigneeId], ['2027-03-27', '2027-03-29', 'open', null]);
    await employee.post('/requests', { ...TIME_OFF, endDate: TIME_OFF.startDate });
});

test('a request, its attachments and its events reach its author and HR alone', async () => {
    const { hr, employee, colleague, file } = await office();
    const { admin: stranger } = await hub.company();
    const people = [employee, hr, colleague, stranger];
    const listeners = await Promise.all(people.map((person) => hub.listen(person, 'requests')));
    const { id: fileId } = await employee.upload('attachment', 'note.txt', 'A note');
    const url = await file({ fileIds: [fileId] });
    await hr.post(`${url}/messages`, { text: 'Tomorrow.' });

    const { attachments, files } = await hr.get(url);
    assert.deepEqual(attachments, [fileId]);
    assert.deepEqual(files, [{ fileId, name: 'note.txt', mime: 'text/plain', size: 6 }]);
    await hr.get(`/files/${fileId}/link`);
    for (const listener of listeners.slice(0, 2))
        assert.equal((await listener.next('request.message')).data.text, 'Tomorrow.');
    for (const listener of listeners.slice(2)) assert.deepEqual(await listener.events(), []);
    for (const outsider of [colleague, stranger]) {
        await assert.rejects(outsider.get(url), { status: 404 });
        await assert.rejects(outsider.patch(url, { status: 'cancelled' }), { status: 404 });
        await assert.rejects(outsider.post(`${url}/messages`, { text: 'Hi' }), { status: 404 });
        await assert.rejects(outsider.get(`/files/${fileId}/link`), { status: 404 });
        assert.deepEqual((await outsider.get(`/requests?employeeId=${employee.id}`)).items, []);
    }
    await assert.rejects(colleague.post('/requests', { ...LETTER, fileIds: [fileId] }), { status: 400 });
});

test('only the moves of the status machine are made, each by the right person', async () => {
    const { hr, employee, file } = await office();
    const paths = {
        open: [],
        in_progress: ['in_progress'],
        approved: ['in_progress', 'approved'],
        rejected: ['in_progress', 'rejected'],
        done: ['in_progress', 'approved', 'done'],
        cancelled: ['cancelled'],
    };
    const mover = (status) => (status === 'cancelled' ? employee : hr);
    const made = [];
    for (const [from, path] of Object.entries(paths)) {
        let url;
        for (const status of REQUEST_STATUSES) {
            if (!url) {
                url = await file();
                for (const step of path) await mover(step).patch(url, { status: step });
            }
            await assert.rejects((mover(status) === hr ? employee : hr).patch(url, { status }), {
                status: 403,
            });
            const reply = await mover(status).send('PATCH', url, { status });
            if (reply.status === 409) continue;
            made.push(`${from} ${reply.body.status}`);
            url = null;
        }
    }
    assert.deepEqual(made, [
        'open in_progress',
        'open cancelled',
        'in_progress approved',
        'in_progress rejected',
        'approved done',
        'rejected done',
    ]);
});

test('of two simultaneous moves one wins and the other is told', async () => {
    const { admin, hr, employee, file } = await office();
    for (const [rival, status] of [
        [employee, 'cancelled'],
        [admin, 'in_progress'],
    ]) {
        const url = await file();
        const replies = await Promise.all([
            hr.send('PATCH', url, { status: 'in_progress', assigneeId: hr.id }),
            rival.send('PATCH', url, { status }),
        ]);
        const [winner, loser] = replies.sort((one, other) => one.status - other.status);
        assert.deepEqual([winner.status, loser.status], [200, 409]);
        assert.match(loser.body.message, /^This request is (already )?(in progress|cancelled)/);
        assert.equal((await hr.get(url)).timeline.length, winner.body.timeline.length);
    }
});

test('the timeline holds everything in order, and each side is notified of what the other does', async () => {
    const { admin, hr, employee, file } = await office();
    const url = await file();
    await hub.settle();
    await employee.post(`${url}/messages`, { text: 'It is urgent.' });
    await admin.patch(url, { assigneeId: hr.id });
    await hr.patch(url, { status: 'in_progress' });
    await hr.post(`${url}/messages`, { text: 'Which bank?' });
    await employee.post(`${url}/messages`, { text: 'Banco Azul.' });
    const { timeline, assignee } = await hr.patch(url, { status: 'approved', note: 'Signed.' });

    assert.equal(assignee.fullName, 'Hana');
    assert.deepEqual(
        timeline.map(({ kind, status, text }) => [kind, status, text]),
        [
            ['status', 'open', null],
            ['message', null, 'It is urgent.'],
            ['assignment', null, null],
            ['status', 'in_progress', null],
            ['message', null, 'Which bank?'],
            ['message', null, 'Banco Azul.'],
            ['status', 'approved', 'Signed.'],
        ],
    );
    assert.deepEqual((await employee.get('/requests?timelines=true')).items[0].timeline, timeline);
    const about = (...headlines) => headlines.map((headline) => `${headline}: Bank letter`);
    assert.deepEqual(await noticesOf(employee), about('In progress', 'New message', 'Approved'));
    assert.deepEqual(
        await noticesOf(hr),
        about('New request from Sam', 'New message', 'Assigned to you', 'New message'),
    );
    assert.deepEqual(await noticesOf(admin), about('New request from Sam', 'New message'));
});

test('a request is assigned by HR, to current HR of the same company', async () => {
    const { admin, hr, employee, colleague, file } = await office();
    const url = await file();
    const { items } = await hr.get('/requests/assignees');
    assert.deepEqual(
        items.map(({ id }) => id),
        [admin.id, hr.id],
    );
    await assert.rejects(employee.patch(url, { assigneeId: hr.id }), { status: 403 });
    await assert.rejects(hr.patch(url, { note: 'No status' }), { status: 400 });
    await admin.patch(url, { assigneeId: hr.id });
    assert.equal((await admin.patch(url, {})).assigneeId, hr.id);
    assert.equal((await admin.patch(url, { assigneeId: null })).assignee, null);
    await admin.post(`/people/${hr.id}/deactivate`);
    for (const { id } of [colleague, hr, (await hub.company()).admin])
        await assert.rejects(admin.patch(url, { assigneeId: id }), { status: 400 });
});

test('a repeated request or message is saved once, and a full thread can still be closed', async () => {
    const { hr, employee, colleague, file } = await office();
    const id = randomUUID();
    const [url] = await Promise.all([file({ id }), file({ id })]);
    const message = { id: randomUUID(), text: 'Once' };
    await Promise.all([1, 2].map(() => hr.post(`${url}/messages`, message)));
    assert.equal((await employee.get('/requests')).items.length, 1);
    assert.equal((await employee.get(url)).timeline.length, 2);
    assert.equal((await noticesOf(employee)).length, 1);
    await assert.rejects(colleague.post('/requests', { ...LETTER, id }), { status: 409 });

    const filler = { seq: 0, requestId: id, authorId: hr.id, kind: 'message', text: '.', createdAt: '' };
    const rows = Array.from({ length: 998 }, () => ({ ...filler, id: randomUUID() }));
    await hub.ctx.transaction(({ db }) => db.insertInto('requestEvents').values(rows).execute());
    await assert.rejects(hr.post(`${url}/messages`, { text: 'More' }), { status: 409 });
    await employee.patch(url, { status: 'cancelled' });
});

test('a request links only to an item that its author may see', async () => {
    const { hr, employee, department, file } = await office();
    const announce = (audienceDeptIds) =>
        hr.post('/posts', { text: 'News', isAnnouncement: true, audienceDeptIds });
    const [forAll, forOthers] = [await announce(null), await announce([(await department('Legal')).id])];
    const { subjectType, subjectId } = await employee.get(
        await file({ subjectType: 'post', subjectId: forAll.id }),
    );
    assert.deepEqual([subjectType, subjectId], ['post', forAll.id]);
    await assert.rejects(file({ subjectType: 'post', subjectId: forOthers.id }), { status: 404 });
    await assert.rejects(file({ subjectType: 'document', subjectId: forAll.id }), { status: 404 });
});

test('the queue filters by status, type and current department, and the console counts what is open', async () => {
    const { admin, hr, employee, colleague, department, invite, file } = await office();
    await file({ title: 'a' });
    await hr.patch(await file({ ...TIME_OFF, title: 'b' }), { status: 'in_progress' });
    await colleague.post('/requests', { ...TIME_OFF, title: 'c' });
    const sales = await department('Sales');
    await admin.patch(`/people/${employee.id}`, { departmentId: sales.id });
    const titles = async (query) =>
        (await hr.get(`/requests?${query}`)).items.map(({ title }) => title).join('');

    assert.equal(await titles(''), 'cba');
    assert.equal(await titles('status=open'), 'ca');
    assert.equal(await titles('type=time_off'), 'cb');
    assert.equal(await titles(`departmentId=${sales.id}`), 'ba');
    assert.equal(await titles(`departmentId=${sales.id}&type=time_off&status=open`), '');
    assert.equal(await titles(`cursor=${(await hr.get('/requests?limit=2')).nextCursor}`), 'a');
    assert.equal((await hr.get('/console')).openRequests, 2);

    await Promise.all(Array.from({ length: 50 }, () => invite({ departmentId: sales.id })));
    assert.equal(await titles(`departmentId=${sales.id}`), 'ba');
});

const titlesOf = async (person, query = '') =>
    (await person.get(`/requests?${query}`)).items.map(({ title }) => title);

test('the queue searches by person and title, and knows what is mine and what waits on HR', async () => {
    const { hr, employee, colleague, file } = await office();
    const wifi = await file({ title: 'Wi-Fi na recepção' });
    const desk = await file({ title: 'Desk' });
    await colleague.post('/requests', { ...LETTER, title: 'Chair' });
    for (const q of ['wifi', 'wi-fi', 'RECEPCAO sam'])
        assert.deepEqual(await titlesOf(hr, `q=${q}`), ['Wi-Fi na recepção']);
    assert.deepEqual(await titlesOf(hr, 'q=sam'), ['Desk', 'Wi-Fi na recepção']);
    assert.deepEqual(await titlesOf(colleague, 'q=sam'), []);

    await employee.patch(wifi, { status: 'cancelled' });
    await hr.patch(desk, { status: 'in_progress', claim: true });
    assert.deepEqual(await titlesOf(hr, `assigneeId=${hr.id}`), ['Desk']);
    const waiting = () => titlesOf(hr, 'waitingOnHr=true');
    assert.deepEqual(await waiting(), ['Chair', 'Desk']);
    await hr.post(`${desk}/messages`, { text: 'How tall?' });
    assert.deepEqual(await waiting(), ['Chair']);
    await employee.post(`${desk}/messages`, { text: 'Very.' });
    assert.deepEqual(await waiting(), ['Chair', 'Desk']);
    await hr.patch(desk, { status: 'approved' });
    assert.deepEqual(await waiting(), ['Chair']);
});

test("a finished request keeps its outcome, and starting on one leaves a colleague's assignment alone", async () => {
    const { admin, hr, employee, file } = await office();
    const url = await file();
    await admin.patch(url, { assigneeId: admin.id });
    assert.equal((await hr.patch(url, { status: 'in_progress', claim: true })).assigneeId, admin.id);
    await hr.patch(url, { status: 'rejected' });
    const { status, outcome } = await hr.patch(url, { status: 'done' });
    assert.deepEqual([status, outcome], ['done', 'rejected']);
    assert.equal((await noticesOf(employee)).at(-1), 'Rejected and closed: Bank letter');
    assert.deepEqual(
        [await titlesOf(hr, 'outcome=rejected'), await titlesOf(hr, 'outcome=approved')],
        [['Bank letter'], []],
    );
});

test('either side attaches files to a message, which follow the request', async () => {
    const { hr, employee, colleague, file } = await office();
    const url = await file();
    for (const [writer, reader] of [
        [employee, hr],
        [hr, employee],
    ]) {
        const { id: fileId } = await writer.upload('attachment', 'form.txt', 'Form');
        await writer.post(`${url}/messages`, { fileIds: [fileId] });
        assert.deepEqual((await reader.get(url)).timeline.at(-1).files, [
            { fileId, name: 'form.txt', mime: 'text/plain', size: 4 },
        ]);
        await reader.get(`/files/${fileId}/link`);
        await assert.rejects(colleague.get(`/files/${fileId}/link`), { status: 404 });
    }
    await assert.rejects(hr.post(`${url}/messages`, { text: ' ', fileIds: [] }), { status: 400 });
});

test('nobody decides their own request while someone else who has joined can', async () => {
    const { admin, hire, invite } = await hub.company();
    await invite({ role: 'hr' });
    const start = async () =>
        admin.patch(`/requests/${(await admin.post('/requests', LETTER)).id}`, {
            status: 'in_progress',
            claim: true,
        });
    const alone = await start();
    assert.deepEqual([alone.assigneeId, alone.can.giveStatus], [admin.id, ['approved', 'rejected']]);

    const hr = await hire({ role: 'hr' });
    const { id, assigneeId, can } = await start();
    assert.deepEqual([assigneeId, can.giveStatus], [null, []]);
    await assert.rejects(admin.patch(`/requests/${id}`, { status: 'approved' }), {
        status: 403,
        message: /Someone else/,
    });
    await assert.rejects(admin.patch(`/requests/${id}`, { assigneeId: admin.id }), { status: 400 });
    await hr.patch(`/requests/${id}`, { status: 'approved' });
});

/** An office with two plants, whose employee is at the north one. Each plant has a clerk who works its requests. */
async function plants() {
    const company = await office();
    const [north, south] = [await company.site('North'), await company.site('South')];
    await company.admin.patch(`/people/${company.employee.id}`, { siteId: north.id });
    const [inside, outside] = [await company.hire(), await company.hire()];
    await company.grant(inside, { permission: 'requests', siteIds: [north.id] });
    await company.grant(outside, { permission: 'requests', siteIds: [south.id] });
    return { ...company, south, inside, outside };
}

test('a limited right reaches the requests of its own people, and nothing that they link to', async () => {
    const { admin, hr, employee, inside, outside, file } = await plants();
    const [near, far] = await Promise.all([inside, outside].map((clerk) => hub.listen(clerk, 'requests')));
    const { id: pdfId } = await hr.upload('document', 'contract.pdf', await makePdf(['Contract']));
    const contract = await hr.post('/documents', {
        fileId: pdfId,
        title: 'Contract',
        category: 'contract',
        employeeId: employee.id,
    });
    const { id: fileId } = await employee.upload('attachment', 'note.txt', 'A note');
    const url = await file({ fileIds: [fileId], subjectType: 'document', subjectId: contract.id });

    const { id, can, subjectId } = await inside.get(url);
    assert.equal(subjectId, null);
    assert.deepEqual(can, { giveStatus: ['in_progress'], assign: true, useFile: false, openLinked: false });
    assert.deepEqual((await employee.get(url)).can, {
        giveStatus: ['cancelled'],
        assign: false,
        useFile: false,
        openLinked: true,
    });
    await assert.rejects(inside.get(`/files/${pdfId}/link`), { status: 404 });
    await inside.get(`/files/${fileId}/link`);
    assert.equal((await near.next('request.updated')).data.subjectId, undefined);
    assert.deepEqual(await noticesOf(inside), ['New request from Sam: Bank letter']);
    const { items } = await inside.get(`/requests/assignees?requestId=${id}`);
    assert.deepEqual(
        items.map((person) => person.id),
        [admin.id, hr.id, inside.id],
    );
    await assert.rejects(inside.patch(url, { assigneeId: outside.id }), { status: 400 });

    for (const path of [url, `/files/${fileId}/link`, `/requests/assignees?requestId=${id}`])
        await assert.rejects(outside.get(path), { status: 404 });
    assert.deepEqual(
        [await titlesOf(outside, 'q=sam'), await noticesOf(outside), await far.events()],
        [[], [], []],
    );
    const counts = await Promise.all([inside, outside].map((clerk) => clerk.get('/console')));
    assert.deepEqual(
        counts.map(({ openRequests }) => openRequests),
        [1, 0],
    );
});

test('a request whose assignee can no longer work on it returns to the queue, and they hear no more of it', async () => {
    const changes = {
        role: ({ admin, hr }) => admin.patch(`/people/${hr.id}`, { role: 'employee' }),
        leaving: ({ admin, hr }) => admin.post(`/people/${hr.id}/deactivate`),
        grant: ({ grant, inside }) => grant(inside),
        move: ({ admin, employee, south }) => admin.patch(`/people/${employee.id}`, { siteId: south.id }),
    };
    for (const [name, change] of Object.entries(changes)) {
        const company = await plants();
        const { admin, employee, file } = company;
        const assignee = ['role', 'leaving'].includes(name) ? company.hr : company.inside;
        const [url, finished] = [await file(), await file({ title: 'Old' })];
        for (const each of [url, finished])
            await assignee.patch(each, { status: 'in_progress', claim: true });
        for (const status of ['approved', 'done']) await assignee.patch(finished, { status });
        await assignee.post(`${url}/messages`, { text: 'Which bank?' });
        await hub.settle();
        const listener = await hub.listen(assignee, 'requests');

        await change(company);
        assert.equal((await noticesOf(admin)).at(-1), 'Back in the queue: Bank letter', name);
        const { assigneeId, waitingOnHr } = await admin.get(url);
        assert.deepEqual(
            [assigneeId, waitingOnHr, (await admin.get(finished)).assigneeId],
            [null, true, assignee.id],
        );
        for (const each of [url, finished])
            await employee.post(`${each}/messages`, { text: 'Private words' });
        assert.deepEqual((await noticesOf(admin)).slice(-2), [
            'New message: Bank letter',
            'New message: Old',
        ]);
        if (name !== 'leaving') assert.doesNotMatch(JSON.stringify(await listener.events()), /Private|Bank/);
    }
});
