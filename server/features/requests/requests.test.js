import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { REQUEST_STATUSES } from '../../../rules/requests.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const LETTER = { type: 'document', title: 'Bank letter', description: 'For a mortgage.' };
const TIME_OFF = { ...LETTER, type: 'time_off', startDate: '2027-03-27', endDate: '2027-03-29' };

async function office() {
    const company = await hub.company();
    const [hr, employee, colleague] = await Promise.all([
        company.hire({ role: 'hr', fullName: 'Hana' }),
        company.hire(),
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
    assert.deepEqual(await noticesOf(hr), about('New message', 'Assigned to you', 'New message'));
    assert.deepEqual(await noticesOf(admin), about('New message'));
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
