import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { announce, noticesOf, texts, twoDepartments } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

test('comments arrive live, are counted once, and page from either end', async () => {
    const { sam, lea } = await twoDepartments(hub);
    const { id } = await sam.post('/posts', { text: 'Lunch?' });
    const url = `/posts/${id}/comments`;
    const listener = await hub.listen(sam, `post:${id}`, 'feed');
    const first = { id: randomUUID(), text: 'Yes' };
    await Promise.all([lea.post(url, first), lea.post(url, first)]);
    assert.equal((await listener.next('comment.created')).data.author.fullName, 'Lea Roth');
    assert.equal((await listener.next('post.counts')).data.items[0].commentCount, 1);
    for (const text of ['Noon?', 'Or one']) await sam.post(url, { text });

    assert.deepEqual(texts((await lea.get(url)).items), ['Yes', 'Noon?', 'Or one']);
    const newest = await lea.get(`${url}?order=newest&limit=2`);
    const earlier = await lea.get(`${url}?order=newest&cursor=${newest.nextCursor}`);
    assert.deepEqual([newest.items, earlier.items].map(texts), [['Or one', 'Noon?'], ['Yes']]);
    assert.equal((await lea.get(`/posts/${id}`)).commentCount, 3);
    for (const text of ['', 'x'.repeat(1001)]) await assert.rejects(lea.post(url, { text }), { status: 400 });
});

test("a comment is its author's to edit or delete, and its notice follows it", async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const post = await sam.post('/posts', { text: 'Lunch?' });
    const say = (text) => lea.post(`/posts/${post.id}/comments`, { text });
    const url = `/comments/${(await say('Yes')).id}`;
    const listener = await hub.listen(sam, `post:${post.id}`);
    const notices = async () => (await noticesOf(sam)).map(({ title, body }) => `${title}: ${body}`);
    assert.deepEqual(await notices(), ['Lea Roth commented on your post: Yes']);
    for (const other of [sam, admin]) {
        await assert.rejects(other.patch(url, { text: 'No' }), { status: 403 });
        await assert.rejects(other.delete(url), { status: 403 });
    }
    assert.ok((await lea.patch(url, { text: 'Maybe' })).editedAt);
    assert.equal((await listener.next('comment.updated')).data.text, 'Maybe');
    assert.equal((await sam.get(url)).text, 'Maybe');
    assert.deepEqual(await notices(), ['Lea Roth commented on your post: Maybe']);

    await lea.delete(url);
    assert.deepEqual(Object.keys((await listener.next('comment.removed')).data), ['id', 'postId', 'state']);
    assert.equal((await sam.get(`/posts/${post.id}`)).commentCount, 0);
    assert.deepEqual(await notices(), []);

    const last = await say('Again');
    await sam.delete(`/posts/${post.id}`);
    assert.deepEqual(await notices(), []);
    await assert.rejects(lea.get(`/comments/${last.id}`), { status: 404 });
});

test('HR can turn comments off and on, and a draft takes none', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const { id } = await announce(admin, 'Quiet', { commentsEnabled: false });
    await assert.rejects(sam.post(`/posts/${id}/comments`, { text: 'Hi' }), { code: 'comments_off' });
    await admin.patch(`/posts/${id}`, { commentsEnabled: true });
    assert.equal((await sam.post(`/posts/${id}/comments`, { text: 'Hi' })).text, 'Hi');
    const draft = await announce(admin, 'Soon', { draft: true });
    await assert.rejects(admin.post(`/posts/${draft.id}/comments`, { text: 'Hi' }), { status: 409 });
});

test('a burst of comments and reactions reaches each reader gathered, and the one who acts at once', async () => {
    const { admin, sales, sam, lea } = await twoDepartments(hub);
    const open = await lea.post('/posts', { text: 'For all' });
    const closed = await announce(admin, 'For Sales', { audienceDeptIds: [sales.id] });
    const [insider, outsider, actor] = [
        await hub.listen(sam, 'feed', `post:${closed.id}`),
        await hub.listen(lea, 'feed'),
        await hub.listen(admin, 'feed'),
    ];
    const say = (text) => admin.post(`/posts/${closed.id}/comments`, { text });
    await Promise.all(Array.from({ length: 30 }, (_, at) => say(`Comment ${at}`)));
    await admin.delete(`/comments/${(await say('Oops')).id}`);
    for (const { id } of [open, closed]) await admin.put(`/posts/${id}/reaction`, { kind: 'like' });
    assert.equal((await actor.events()).filter(({ type }) => type === 'post.reacted').length, 2);

    const counts = new Map();
    while (!counts.get(closed.id)?.reactionCount)
        (await insider.next('post.counts')).data.items.forEach((item) => counts.set(item.id, item));
    assert.deepEqual([counts.get(closed.id).commentCount, counts.get(open.id).reactionCount], [30, 1]);
    const thread = new Map();
    const take = ({ type, data }) =>
        type.startsWith('comment') && (data.items ?? [data]).forEach((one) => thread.set(one.id, one));
    while (![...thread.values()].some(({ state }) => state === 'removed')) {
        await insider.next('comments.changed');
        (await insider.events()).forEach(take);
    }
    assert.equal([...thread.values()].filter(({ state }) => state === 'visible').length, 30);
    const types = (await insider.events()).map(({ type }) => type);
    assert.ok(types.length < 25 && !types.includes('post.updated'), String(types));
    await outsider.next('post.counts');
    assert.ok(!JSON.stringify(await outsider.events()).includes(closed.id));
});
