import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const names = ({ items }) => items.map(({ fullName }) => fullName);

test('inviting twice with one id gives the first result; a taken number or address is a conflict', async () => {
    const { admin, invite } = await hub.company();
    const person = { id: randomUUID(), employeeNumber: '007', fullName: 'Bo', email: 'bo@example.com' };
    assert.deepEqual(await admin.post('/people', person), await admin.post('/people', person));
    await assert.rejects(invite({ employeeNumber: '007' }), { status: 409 });
    await assert.rejects(invite({ email: 'BO@example.com' }), { status: 409 });
});

test('people are listed by name in pages, and found whatever the case and accents', async () => {
    const { admin, invite } = await hub.company();
    for (const fullName of ['Zoë Ørsted', 'élise Martin', 'Bruno Sá']) await invite({ fullName });
    const first = await admin.get('/people?limit=3');
    assert.deepEqual(names(first), ['Ada Admin', 'Bruno Sá', 'élise Martin']);
    assert.deepEqual(names(await admin.get(`/people?cursor=${first.nextCursor}`)), ['Zoë Ørsted']);
    assert.deepEqual(names(await admin.get('/people?q=ORSTED+zoe')), ['Zoë Ørsted']);
    await assert.rejects(admin.get('/people?cursor=junk'), { status: 400 });
});

test('the last admin cannot be removed, even by two admins at once', async () => {
    const { admin, hire } = await hub.company();
    await assert.rejects(admin.patch(`/people/${admin.id}`, { role: 'hr' }), { code: 'last_admin' });
    await assert.rejects(admin.post(`/people/${admin.id}/deactivate`), { code: 'last_admin' });
    const second = await hire({ role: 'admin' });
    const results = await Promise.all(
        [admin, second].map((one) => one.send('POST', `/people/${one.id}/deactivate`)),
    );
    assert.deepEqual(results.map(({ status }) => status).sort(), [200, 409]);
});

test("a change keeps absent fields, and takes no other company's people or departments", async () => {
    const [ours, theirs] = [await hub.company(), await hub.company()];
    const [sales, foreign] = [await ours.department('Sales'), await theirs.department('Sales')];
    const person = await ours.hire({ role: 'hr' });
    const moved = await ours.admin.patch(`/people/${person.id}`, { departmentId: sales.id });
    assert.deepEqual([moved.role, moved.departmentName], ['hr', 'Sales']);
    await assert.rejects(ours.admin.patch(`/people/${person.id}`, { departmentId: foreign.id }), {
        status: 400,
    });
    await assert.rejects(theirs.admin.patch(`/people/${person.id}`, { role: 'admin' }), { status: 404 });
    await assert.rejects(person.patch(`/people/${person.id}`, { role: 'admin' }), { status: 403 });
});

test('a department is renamed, and removed once empty', async () => {
    const { admin, department, invite } = await hub.company();
    const { id } = await department('Sales');
    await assert.rejects(department(' SÁLES '), { status: 409 });
    assert.equal((await admin.patch(`/departments/${id}`, { name: 'Trade' })).name, 'Trade');
    const person = await invite({ departmentId: id });
    await assert.rejects(admin.delete(`/departments/${id}`), { status: 409 });
    await admin.post(`/people/${person.id}/deactivate`);
    await admin.delete(`/departments/${id}`);
    assert.deepEqual((await admin.get('/departments')).items, []);
});

test('HR hears of every change to people; colleagues hear only what the feed shows', async () => {
    const { admin, hire, department } = await hub.company();
    const [person, colleague] = [await hire(), await hire()];
    const [desk, feed] = [await hub.listen(admin), await hub.listen(colleague, 'feed')];
    const sales = await department('Sales');
    await desk.next('people.changed');
    await admin.patch(`/people/${person.id}`, { departmentId: sales.id, fullName: 'New Name' });
    await admin.patch(`/departments/${sales.id}`, { name: 'Trade' });
    const shown = {
        id: person.id,
        fullName: 'New Name',
        departmentName: 'Sales',
        former: false,
        photoFileId: null,
    };
    assert.deepEqual(await feed.events(), [
        { type: 'colleague.updated', data: shown },
        { type: 'colleagues.changed', data: {} },
    ]);
    assert.equal((await desk.events()).length, 3);
});

test('people are filtered by department, status and role', async () => {
    const { admin, invite, hire, department } = await hub.company();
    const { id: departmentId } = await department('Sales');
    await invite({ fullName: 'Al', departmentId });
    await hire({ fullName: 'Bo', departmentId, role: 'hr' });
    assert.deepEqual(names(await admin.get(`/people?departmentId=${departmentId}`)), ['Al', 'Bo']);
    assert.deepEqual(names(await admin.get('/people?status=invited')), ['Al']);
    assert.deepEqual(names(await admin.get('/people?role=hr&status=active')), ['Bo']);
});

test('a change of role holds from the next call, and is in the audit log', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire({ fullName: 'Bo', role: 'hr' });
    await admin.patch(`/people/${person.id}`, { role: 'employee' });
    await assert.rejects(person.get('/people'), { status: 403 });
    assert.equal((await admin.get('/audit')).items[0].summary, 'Changed the role of Bo from HR to employee');
});
