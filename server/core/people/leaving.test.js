import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, dayIn, instantIn, shiftDay } from '../../../rules/days.js';
import { SAMPLE_PASSWORD as password, joinWith } from '../../demo/client.js';
import { makePdf } from '../../demo/pdf.js';
import { EVERYONE, handOut } from '../../testing/documents.js';
import { download } from '../../testing/payroll.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const PAST = '2020-01-31';

test('a leaver is out when their day ends in the company’s zone, fetches their files, and is then deactivated', async () => {
    const timeZone = 'Pacific/Kiritimati';
    const { admin, hire } = await hub.company({ timeZone });
    const rui = await hire({ fullName: 'Rui Paz', employeeNumber: '000123', role: 'hr' });
    const own = await handOut(admin, { employeeId: rui.id, requiresAck: true });
    const shared = await handOut(admin, { ...EVERYONE, requiresAck: true });
    await rui.post(`/documents/${shared.id}/acknowledge`, { version: 1 });
    const leavingDay = shiftDay(dayIn(timeZone, hub.ctx.now()), 1);
    await admin.patch(`/people/${rui.id}`, { leavingDay, filesUntilDay: shiftDay(leavingDay, 2) });

    await hub.travel(Date.parse(instantIn(timeZone, shiftDay(leavingDay, 1))) - hub.ctx.nowMs() - MINUTE);
    assert.ok(await rui.get('/people'));
    await hub.travel(2 * MINUTE);
    const me = await rui.get('/me');
    assert.deepEqual([me.status, me.role, me.permissions, me.limitedAs], ['left', 'employee', [], 'leaver']);
    await assert.rejects(rui.get('/posts'), { status: 403, code: 'left' });
    assert.deepEqual(
        (await rui.get('/documents')).items.map(({ id }) => id),
        [own.id],
    );
    await assert.rejects(rui.get(`/files/${shared.fileId}/link`), { status: 404 });
    assert.equal((await rui.get(`/people/${rui.id}/confirmations`)).items[0].subjectId, shared.id);

    const audience = { audience: { employeeIds: [rui.id] }, permission: 'announce' };
    assert.equal((await admin.post('/audiences/preview', audience)).count, 0);
    assert.equal((await admin.get(`/documents/${shared.id}/reach`)).acknowledged, 0);

    const bytes = await makePdf(['Rui Paz', 'Employee no.: 000123']);
    const file = await admin.upload('document', '000123_2026_01.pdf', bytes);
    assert.equal((await admin.post('/payslip-batches', { fileIds: [file.id] })).saved.length, 1);
    await hub.settle();
    const [payslip] = (await rui.get('/payslips')).items;
    assert.deepEqual(await download(rui, payslip.fileId), Buffer.from(bytes));
    assert.ok(await hub.anonymous.post('/auth/login', { email: rui.email, password }));

    await hub.travel(2 * DAY);
    await assert.rejects(rui.get('/payslips'), { status: 403, code: 'deactivated' });
    const back = await admin.post(`/people/${rui.id}/reactivate`);
    assert.deepEqual([back.status, back.leavingDay, back.filesUntilDay], ['active', null, null]);
});

test('a day in the past holds at once, joining does not undo it, and clearing it does', async () => {
    const { admin, invite, grant } = await hub.company();
    const { id, inviteCode } = await invite();
    assert.equal((await admin.patch(`/people/${id}`, { leavingDay: PAST })).status, 'left');
    const leaver = await joinWith(hub.app, inviteCode);
    assert.equal(leaver.limitedAs, 'leaver');
    await assert.rejects(admin.patch(`/people/${id}`, { role: 'hr' }), { status: 409 });
    await assert.rejects(grant({ id }, { permission: 'payslips' }), { status: 409 });
    await assert.rejects(admin.patch(`/people/${id}`, { filesUntilDay: '2020-01-30' }), { status: 400 });
    assert.equal((await admin.patch(`/people/${id}`, { leavingDay: null })).status, 'active');
    assert.ok(await leaver.get('/posts'));
    assert.equal((await invite({ leavingDay: PAST, filesUntilDay: PAST })).status, 'deactivated');
});

test('a company keeps an admin who is not leaving', async () => {
    const { admin, hire } = await hub.company();
    const leave = ({ id }) => admin.patch(`/people/${id}`, { leavingDay: '2999-01-01' });
    await assert.rejects(leave(admin), { code: 'last_admin' });
    await leave(await hire({ role: 'admin' }));
    await assert.rejects(leave(admin), { code: 'last_admin' });
    await assert.rejects(admin.post(`/people/${admin.id}/deactivate`), { code: 'last_admin' });
});
