import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { EVERYONE } from '../../../rules/audiences.js';
import { WHOLE_COMPANY } from '../permissions/index.js';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket, { WebSocketServer } from 'ws';
import * as z from 'zod';
import { DAY, HOUR } from '../../../rules/days.js';
import { accessChanged, emit } from '../../platform/events.js';
import { POSTGRES_URL, newInstallation, startHub } from '../../testing/hub.js';
import { openSocket } from '../../testing/listener.js';
import { eventually } from '../../testing/remote.js';
import { suiteHub } from '../../testing/suite.js';
import { watchHeartbeats } from './heartbeats.js';

const hub = await suiteHub({ logLevel: 'silent' });

const noteSchema = z.object({ text: z.string() });
const note = (tx, { companyId }, text, address) =>
    emit(tx, {
        companyId,
        to: { audience: EVERYONE },
        type: 'note',
        schema: noteSchema,
        data: { text },
        ...address,
    });
const broadcast = (...what) => hub.ctx.transaction(async (tx) => note(tx, ...what));
const notesOf = async (listener) =>
    (await listener.events()).filter(({ type }) => type === 'note').map(({ data }) => data.text);

/** The close code after these messages, each an object or raw text. */
async function closeCodeAfter(...messages) {
    const { socket, closed } = await openSocket(hub.url);
    messages.forEach((message) =>
        socket.send(typeof message === 'string' ? message : JSON.stringify(message)),
    );
    return (await closed).code;
}

test('a socket that breaks the protocol is closed with the reason', async () => {
    const { admin } = await hub.company();
    const auth = { type: 'auth', token: admin.token() };
    const cases = [
        [4400, 'not json'],
        [4400, 'null'],
        [4400, { type: 'constructor' }],
        [4400, { type: 'auth', token: 7 }],
        [4400, auth, { type: 'subscribe' }],
        [4400, auth, auth],
        [4401, { type: 'subscribe', channel: 'feed' }],
        [4401, { type: 'ping' }],
        [4401, { type: 'auth', token: 'a.b.c' }],
        [4429, auth, ...Array(1000).fill({ type: 'ping' })],
        [1009, 'x'.repeat(5000)],
    ];
    for (const [code, ...messages] of cases)
        assert.equal(await closeCodeAfter(...messages), code, String(messages[0]));

    const kiosk = await admin.post('/kiosks', { label: 'Hall', pin: '482916' });
    assert.equal(await closeCodeAfter({ type: 'auth', token: kiosk.accessToken }), 4403);
});

test('an expired token is refused, but a socket outlives the token that opened it', async () => {
    const { admin } = await hub.company();
    const [token, listener] = [admin.token(), await hub.listen(admin)];
    await hub.travel(HOUR);
    assert.equal(await closeCodeAfter({ type: 'auth', token }), 4401);
    await broadcast(admin, 'still here');
    assert.deepEqual(await notesOf(listener), ['still here']);
});

test('a socket that never signs in hears nothing, and is closed', async (t) => {
    const { admin } = await hub.company();
    const timers = t.mock.method(globalThis, 'setTimeout');
    const { heard, closed } = await openSocket(hub.url);
    await broadcast(admin, 'private');
    timers.mock.calls
        .filter((call) => call.stack.stack.includes('conversation.js'))
        .forEach((call) => call.arguments[0]());
    assert.deepEqual([(await closed).code, heard], [4401, []]);
});

test('messages sent without waiting are answered in order', async () => {
    const { admin } = await hub.company();
    const listener = await openSocket(hub.url);
    listener.send({ type: 'auth', token: admin.token() });
    listener.send({ type: 'subscribe', channel: 'feed' });
    await listener.events();
    assert.deepEqual(listener.heard, [
        { type: 'ready' },
        { type: 'subscribed', channel: 'feed' },
        { type: 'pong' },
    ]);
});

test('a channel must exist and be allowed, and can be left', async () => {
    const { admin, hire } = await hub.company();
    const foreign = await (await hub.company()).admin.post('/posts', { text: 'Theirs' });
    const listener = await hub.listen(await hire(), 'feed');
    for (const channel of ['', 'toString', 'reach', 'feed:1', 'post:\0', 'post:id', `post:${foreign.id}`]) {
        listener.send({ type: 'subscribe', channel });
        const refusal = await listener.next('error');
        assert.deepEqual([refusal.channel, refusal.code], [channel, 'not_found']);
    }
    await broadcast(admin, 'first', { channel: 'feed' });
    for (const channel of ['feed', '']) listener.send({ type: 'unsubscribe', channel });
    await listener.events();
    await broadcast(admin, 'second', { channel: 'feed' });
    await broadcast(admin, 'third');
    assert.deepEqual(await notesOf(listener), ['first', 'third']);
});

test('one socket holds at most 100 channels', async () => {
    hub.ctx.registry.channels['room:id'] = () => true;
    const rooms = Array.from({ length: 100 }, () => `room:${randomUUID()}`);
    const listener = await hub.listen((await hub.company()).admin, ...rooms, rooms[0]);
    listener.send({ type: 'subscribe', channel: 'feed' });
    assert.equal((await listener.next('error')).code, 'too_fast');
});

test('an event reaches exactly those it names, once, and only after a commit', async () => {
    const { admin, department, hire } = await hub.company();
    const sales = await department('Sales');
    const people = [admin, await hire({ departmentId: sales.id }), await hire(), (await hub.company()).admin];
    const listeners = await Promise.all(people.map((person) => hub.listen(person)));
    const employeeIds = people.slice(1).map(({ id }) => id);
    await broadcast(admin, 'staff', { to: { permission: 'moderate', over: WHOLE_COMPANY } });
    await broadcast(admin, 'named', { to: { employeeIds } });
    await broadcast(admin, 'both', { to: { audience: { ...EVERYONE, deptIds: [sales.id] }, employeeIds } });
    await broadcast(admin, 'others', { except: { audience: { ...EVERYONE, deptIds: [sales.id] } } });
    await broadcast(admin, 'unsubscribed', { channel: 'feed', to: { employeeIds } });
    const failing = hub.ctx.transaction(async (tx) => {
        note(tx, admin, 'undone');
        throw new Error('Rolled back');
    });
    await assert.rejects(failing);
    assert.deepEqual(await Promise.all(listeners.map(notesOf)), [
        ['staff', 'others'],
        ['named', 'both'],
        ['named', 'both', 'others'],
        [],
    ]);
});

test('events that come with a move are judged by where the person has moved to', async () => {
    const { admin, department, hire } = await hub.company();
    const [sales, legal] = [await department('Sales'), await department('Legal')];
    const mover = await hire({ departmentId: sales.id });
    const listener = await hub.listen(mover);
    await hub.ctx.transaction(async (tx) => {
        await tx.db
            .updateTable('employees')
            .set({ departmentId: legal.id })
            .where('id', '=', mover.id)
            .execute();
        for (const { id, name } of [sales, legal]) {
            accessChanged(tx, [mover.id]);
            note(tx, admin, name, { to: { audience: { ...EVERYONE, deptIds: [id] } } });
        }
    });
    await listener.next('resync');
    assert.deepEqual(await notesOf(listener), ['Legal']);
});

test('a channel goes with the role that allowed it, and comes back with it', async () => {
    const { admin, hire } = await hub.company();
    const hr = await hire({ role: 'hr' });
    const listener = await hub.listen(hr, 'reach');
    for (const role of ['employee', 'hr']) {
        await admin.patch(`/people/${hr.id}`, { role });
        await broadcast(admin, role, { channel: 'reach' });
    }
    assert.deepEqual(await notesOf(listener), ['hr']);
});

test('deactivation and sign-out close open sockets before the next event', async () => {
    const { admin, hire } = await hub.company();
    const [leaver, visitor] = [await hire(), await hire()];
    const listeners = [await hub.listen(leaver), await hub.listen(leaver), await hub.listen(visitor)];
    await admin.post(`/people/${leaver.id}/deactivate`);
    await hub.anonymous.post('/auth/logout', { refreshToken: visitor.refreshToken });
    await broadcast(admin, 'too late');
    const ends = await Promise.all(listeners.map(({ closed }) => closed));
    assert.deepEqual(
        ends.map(({ code }) => code),
        [4403, 4403, 4401],
    );
    assert.equal(ends[0].reason, 'deactivated');
    assert.deepEqual(
        listeners.flatMap(({ heard }) => heard.filter(({ type }) => type === 'note')),
        [],
    );
    assert.equal(await closeCodeAfter({ type: 'auth', token: leaver.token() }), 4403);
});

test('a socket that never reads is dropped, and the others hear everything', async () => {
    const { admin } = await hub.company();
    const [stalled, healthy] = [await hub.listen(admin), await hub.listen(admin)];
    stalled.socket.pause();
    const rounds = 120;
    for (let round = 0; round < rounds; round++) {
        await broadcast(admin, 'x'.repeat(200_000));
        await healthy.next('note');
    }
    stalled.socket.resume();
    assert.equal((await stalled.closed).code, 1006);
    assert.ok(stalled.heard.length < rounds);
});

test('a fault of the server closes the socket without its details', async () => {
    hub.ctx.registry.channels.broken = () => Promise.reject(new Error('Secret detail'));
    const listener = await hub.listen((await hub.company()).admin);
    listener.send({ type: 'subscribe', channel: 'broken' });
    assert.deepEqual(await listener.closed, { code: 1011, reason: '' });
});

async function secondServer(t) {
    const { data, databaseUrl } = hub.ctx.settings;
    const second = await startHub({ data, databaseUrl }, { clock: hub.ctx.nowMs });
    t.after(second.close);
    return second;
}

test('someone connected to another process counts as online', { skip: !POSTGRES_URL }, async (t) => {
    const { admin, hire } = await hub.company();
    const [person] = [await hire(), await hire()];
    await hub.travel(DAY);
    const { id } = await admin.post('/posts', { isAnnouncement: true, text: 'News' });
    await (await secondServer(t)).listen(person);
    await hub.travel(DAY);
    await eventually(async () => {
        const { missing } = await admin.get(`/posts/${id}/reach`);
        assert.deepEqual([missing.not_online, missing.not_seen], [1, 1]);
    });
});

test('a server that stops tells its sockets to come back, and keeps who was online', async (t) => {
    const { flags, remove } = await newInstallation();
    const first = await startHub(flags);
    const { admin, hire } = await first.company();
    const person = await hire();
    const { id } = await admin.post('/posts', { isAnnouncement: true, text: 'News' });
    const listener = await first.listen(person);
    await first.close();
    assert.equal((await listener.closed).code, 1012);

    const next = await startHub(flags);
    t.after(() => next.close().then(remove));
    const { missing } = await next.withToken(admin.token()).get(`/posts/${id}/reach`);
    assert.deepEqual([missing.not_online, missing.not_seen], [0, 1]);
});

test('a socket that has gone silent is dropped, and one that answers pings is kept', async (t) => {
    const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    await once(server, 'listening');
    const timer = watchHeartbeats(server, 150);
    const [silent, alive] = [false, true].map(
        (autoPong) => new WebSocket(`ws://127.0.0.1:${server.address().port}`, { autoPong }),
    );
    t.after(() => {
        clearInterval(timer);
        alive.terminate();
        server.close();
    });
    await once(silent, 'close');
    await sleep(300);
    assert.equal(alive.readyState, WebSocket.OPEN);
});
