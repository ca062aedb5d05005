import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, dayIn, instantIn, shiftDay } from '../../../rules/days.js';
import { EVERYONE, handOut, uploadPdf } from '../../testing/documents.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const timeZone = 'Pacific/Auckland';
const inDays = (count) => shiftDay(dayIn(timeZone, hub.ctx.now()), count);

/** Goes to noon, so that a change of the clocks cannot move the day. */
const passDays = (count) =>
    hub.travel(Date.parse(instantIn(timeZone, inDays(count), '12:00')) - hub.ctx.nowMs());

async function warnings(person) {
    await hub.settle();
    const { items } = await person.get('/notifications');
    return items
        .filter(({ title }) => title.startsWith('Expire'))
        .map(({ title, body }) => `${title}: ${body}`);
}

test('the owner and HR hear 30 and 7 days before, once each, and a renewal moves the notices', async () => {
    const { admin, hire } = await hub.company({ timeZone });
    const ana = await hire({ fullName: 'Ana' });
    const { id } = await handOut(admin, { title: 'Licence', employeeId: ana.id, expiresOn: inDays(32) });
    await passDays(1);
    assert.deepEqual(await warnings(ana), []);
    await passDays(1);
    await admin.patch(`/documents/${id}`, { category: 'certificate', expiresOn: inDays(30) });
    assert.deepEqual(await warnings(ana), ['Expires in 30 days: Licence']);
    assert.deepEqual(await warnings(admin), ['Expires in 30 days: Licence · Ana']);
    await passDays(23);
    assert.equal((await warnings(ana))[0], 'Expires in 7 days: Licence');

    await admin.post(`/documents/${id}/versions`, {
        fileId: await uploadPdf(admin, 'Renewed'),
        expiresOn: inDays(40),
    });
    await hub.travel(8 * DAY);
    assert.equal((await warnings(ana)).length, 2);
});

test('the list and the console count what is near its last day, but not what has gone or belongs to a leaver', async () => {
    const { admin, hire } = await hub.company({ timeZone });
    await passDays(1);
    const [ana, leaver] = [await hire({ fullName: 'Ana' }), await hire()];
    const give = (title, days, to = { employeeId: ana.id }) =>
        handOut(admin, { title, expiresOn: inDays(days), ...to });
    await give('Policy', 30, EVERYONE);
    await give('Far', 60);
    await give('Today', 0);
    await give('Lapsed', -3);
    await give('Long gone', -31);
    await give('Left', 31, { employeeId: leaver.id });
    await admin.post(`/people/${leaver.id}/deactivate`);
    await admin.post(`/documents/${(await give('Recalled', 31)).id}/recall`);
    assert.deepEqual(await warnings(ana), ['Expires today: Today']);

    await passDays(1);
    const { items } = await admin.get('/documents/expiring');
    assert.deepEqual(
        items.map(({ title }) => title),
        ['Lapsed', 'Today', 'Policy'],
    );
    assert.equal((await admin.get('/console')).expiringDocuments, 3);
    assert.deepEqual((await warnings(admin)).sort(), [
        'Expires in 30 days: Policy',
        'Expires today: Today · Ana',
    ]);
    await assert.rejects(ana.get('/documents/expiring'), { status: 403 });
});
