import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE, dayIn, later, shiftDay } from '../../../rules/days.js';
import { joinWith } from '../../demo/client.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const today = () => dayIn('UTC', hub.ctx.nowMs());
const scoresOf = async (person) => (await person.get('/mood')).items.map(({ score }) => score);

test('a second mood replaces the first of its day, and is anonymous unless told otherwise', async () => {
    const { admin, hire } = await hub.company();
    const first = await admin.put('/mood', { score: 2, note: 'Tired', anonymous: false });
    const second = await admin.put('/mood', { score: 4 });
    assert.deepEqual(second, { ...first, score: 4, note: null, anonymous: true });
    assert.deepEqual(await admin.get('/mood'), { items: [second], nextCursor: null });
    assert.deepEqual(await scoresOf(await hire()), []);

    await Promise.all([1, 2, 3].map((score) => admin.put('/mood', { score })));
    assert.equal((await admin.get('/climate')).today.count, 1);
});

test('bad moods are refused', async () => {
    const { admin } = await hub.company();
    for (const fields of [
        { score: 0 },
        { score: 6 },
        { score: 2.5 },
        { score: '3' },
        { note: 'x'.repeat(301) },
        { day: shiftDay(today(), 2) },
        { day: shiftDay(today(), -91) },
        { day: '6/1/2027' },
    ]) {
        await assert.rejects(admin.put('/mood', { score: 3, ...fields }), { status: 400 });
    }
    assert.deepEqual(await scoresOf(admin), []);
});

test("the day is the company's, and a late mood keeps the day on which it was logged", async () => {
    const days = [];
    for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
        const { admin } = await hub.company({ timeZone });
        const { day, createdAt } = await admin.put('/mood', { score: 3 });
        assert.equal(day, new Date(createdAt).toLocaleDateString('sv', { timeZone }));
        days.push(day);
        for (let ago = 1; ago <= 31; ago++) await admin.put('/mood', { score: 5, day: shiftDay(day, -ago) });
        const { items, nextCursor } = await admin.get('/mood');
        assert.deepEqual([items.length, items[0].score, items[29].day], [30, 3, shiftDay(day, -29)]);
        assert.equal((await admin.get(`/mood?cursor=${nextCursor}`)).items.length, 2);
    }
    assert.ok(days[0] > days[1]);
});

test('a replay, or an older write from another phone, does not overwrite a newer mood', async () => {
    const { admin } = await hub.company();
    const older = { id: randomUUID(), score: 2 };
    await admin.put('/mood', older);
    await admin.put('/mood', { id: randomUUID(), score: 4 });
    assert.equal((await admin.put('/mood', older)).score, 4);
    const at = (minutes) => ({ id: randomUUID(), loggedAt: later(hub.ctx.now(), minutes * MINUTE) });
    assert.equal((await admin.put('/mood', { ...at(-5), score: 1 })).score, 4);

    // The same id with another score is a new wish, and a clock that runs fast does not lock the day.
    assert.equal((await admin.put('/mood', { ...older, score: 5 })).score, 5);
    await admin.put('/mood', { ...at(60), score: 1 });
    assert.equal((await admin.put('/mood', { ...at(0), score: 3 })).score, 3);

    await hub.travel(DAY);
    await admin.put('/mood', older);
    assert.deepEqual(await scoresOf(admin), [3]);
});

test('a device whose clock is slow can change a mood, and its stale write still loses', async () => {
    const { admin } = await hub.company();
    const slow = (minutesAgo) => later(hub.ctx.now(), -(20 + minutesAgo) * MINUTE);
    const write = (score, minutesAgo) =>
        admin.put('/mood', { score, sentAt: slow(0), loggedAt: slow(minutesAgo) });
    await admin.put('/mood', { score: 2 });
    assert.equal((await write(4, 0)).score, 4);
    assert.equal((await write(1, 5)).score, 4);
});

test('a reset by a code that the admin saw hides anonymous moods, and overwriting one gives nothing away', async () => {
    const { admin, hire } = await hub.company();
    const [person, ...others] = await Promise.all(Array.from({ length: 10 }, () => hire()));
    await person.put('/mood', { score: 2, day: shiftDay(today(), -2) });
    await person.put('/mood', { score: 3, day: shiftDay(today(), -1), anonymous: false });
    const secret = await person.put('/mood', { score: 1, note: 'My manager shouts' });
    for (const other of others.slice(0, 4)) await other.put('/mood', { score: 1 });
    await admin.get('/climate');

    const { inviteCode } = await admin.post(`/people/${person.id}/code`);
    const intruder = await joinWith(hub.app, inviteCode, 'another password');
    assert.deepEqual(await scoresOf(intruder), [3]);
    const probe = await intruder.put('/mood', { score: 5, loggedAt: later(secret.createdAt, -MINUTE) });
    assert.deepEqual([probe.score, probe.note], [5, null]);
    assert.ok(probe.id !== secret.id && probe.createdAt > secret.createdAt);
    await intruder.put('/mood', { score: 4 });
    assert.deepEqual(await scoresOf(intruder), [4, 3]);

    for (const other of others.slice(4)) await other.put('/mood', { score: 1 });
    const { today: figure, notes } = await admin.get('/climate');
    assert.deepEqual([figure.average, figure.covers, notes], [1.5, 10, ['My manager shouts']]);
});
