import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const texts = (posts) => posts.map(({ text }) => text);

test('the feed pages newest first, with pins on the first page alone', async () => {
    const { admin } = await hub.company();
    await admin.post('/posts', { text: 'pin', isAnnouncement: true, pinned: true });
    for (const text of ['1', '2', '3']) await admin.post('/posts', { text });
    const first = await admin.get('/posts?limit=2');
    const second = await admin.get(`/posts?limit=2&cursor=${first.nextCursor}`);
    assert.deepEqual([first.pinned, first.items, second.pinned, second.items].map(texts), [
        ['pin'],
        ['3', '2'],
        [],
        ['1'],
    ]);
    assert.equal(second.nextCursor, null);
});

test('sending a post again makes one post and one event', async () => {
    const { admin, hire } = await hub.company();
    const listener = await hub.listen(admin, 'feed');
    const post = { id: randomUUID(), text: 'Once' };
    await Promise.all([1, 2, 3].map(() => admin.post('/posts', post)));
    await listener.next('post.created');
    assert.equal((await admin.get('/posts')).items.length, 1);
    assert.equal((await listener.events()).length, 1);
    await assert.rejects((await hire()).post('/posts', post), { status: 409 });
});

test('an announcement reaches its department as it is now, live and in the inbox', async () => {
    const { admin, department, hire } = await hub.company();
    const [sales, legal] = [await department('Sales'), await department('Legal')];
    const [inside, outside] = [
        await hire({ departmentId: sales.id }),
        await hire({ departmentId: legal.id }),
    ];
    const [hearsIt, doesNot] = [await hub.listen(inside, 'feed'), await hub.listen(outside, 'feed')];
    const announce = (text) =>
        admin.post('/posts', { text, isAnnouncement: true, audienceDeptIds: [sales.id] });

    const { id } = await announce('Targets');
    assert.equal((await hearsIt.next('post.created')).data.id, id);
    assert.equal((await hearsIt.next('notification.created')).data.subjectId, id);
    assert.deepEqual(await doesNot.events(), []);
    await assert.rejects(outside.get(`/posts/${id}`), { status: 404 });
    assert.equal((await inside.get('/notifications')).unreadCount, 1);

    await admin.patch(`/people/${inside.id}`, { departmentId: legal.id });
    await admin.patch(`/people/${outside.id}`, { departmentId: sales.id });
    await announce('New targets');
    await hearsIt.next('resync');
    assert.equal((await doesNot.next('post.created')).data.text, 'New targets');
    assert.equal((await hearsIt.events()).length, 2);
    assert.deepEqual((await inside.get('/posts')).items, []);
    assert.equal((await inside.get('/notifications')).unreadCount, 0);
});

test('only HR announces, and an empty audience is an error', async () => {
    const { admin, hire } = await hub.company();
    await assert.rejects((await hire()).post('/posts', { text: 'Hi', isAnnouncement: true }), {
        status: 403,
    });
    await assert.rejects(admin.post('/posts', { text: 'Hi', isAnnouncement: true, audienceDeptIds: [] }), {
        status: 400,
    });
    await assert.rejects(admin.post('/posts', { text: 'a\0b' }), { status: 400 });
});
