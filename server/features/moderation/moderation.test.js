import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { announce, noticesOf, texts, twoDepartments, uploadPhoto } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

async function crowd() {
    const company = await twoDepartments(hub);
    return { ...company, reporters: [company.lea, ...(await Promise.all([company.hire(), company.hire()]))] };
}

const report = (person, target) => person.post('/reports', { reason: 'Rude', ...target });
const titles = async (person) => (await noticesOf(person)).map(({ title }) => title);
const openReports = async (hr) => (await hr.get('/console')).openReports;

test('three reports hide a post and tell HR and its author; restoring it resolves them', async () => {
    const { admin, sam, lea, reporters } = await crowd();
    const { id: postId } = await sam.post('/posts', { text: 'Hmm', fileIds: [await uploadPhoto(sam)] });
    const listener = await hub.listen(lea, 'feed');
    const first = { id: randomUUID(), postId };
    assert.equal((await report(lea, first)).status, 'open');
    assert.equal((await report(lea, first)).id, first.id);
    await assert.rejects(report(lea, { postId }), { status: 409 });
    assert.equal((await lea.get(`/posts/${postId}`)).state, 'visible');

    await Promise.all(reporters.slice(1).map((person) => report(person, { postId })));
    await listener.next('post.removed');
    await hub.settle();
    for (const person of [lea, sam]) await assert.rejects(person.get(`/posts/${postId}`), { status: 404 });
    assert.deepEqual((await admin.get('/posts')).items, []);
    assert.deepEqual(await titles(admin), ['A post was hidden after 3 reports']);
    assert.deepEqual(await titles(sam), ['Your post was hidden']);
    assert.equal(await openReports(admin), 3);
    await assert.rejects(report(admin, { postId }), { status: 409 });

    const [forHr] = (await admin.get('/moderation')).items;
    assert.deepEqual([forHr.text, forHr.state, forHr.reports.length], ['Hmm', 'hidden', 3]);
    assert.equal((await fetch(forHr.media[0].thumbUrl)).status, 200);
    const forAuthor = await sam.get(`/moderation/${forHr.id}`);
    assert.deepEqual([forAuthor.text, forAuthor.reports], ['Hmm', []]);
    await assert.rejects(lea.get(`/moderation/${forHr.id}`), { status: 404 });

    await admin.post(`/posts/${postId}/restore`);
    assert.equal((await listener.next('post.updated')).data.state, 'visible');
    assert.deepEqual(
        [await titles(admin), await titles(sam), await openReports(admin)],
        [[], ['Your post is back'], 0],
    );
    await assert.rejects(report(lea, { postId }), { code: 'already_reported' });
    await report(admin, { postId });
    assert.equal((await lea.get(`/posts/${postId}`)).state, 'visible');
});

test('HR hides and restores a comment, live and in the count', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const { id } = await lea.post('/posts', { text: 'Hello' });
    const { id: commentId } = await sam.post(`/posts/${id}/comments`, { text: 'Go away' });
    const listener = await hub.listen(lea, `post:${id}`);
    const thread = async () => [
        (await lea.get(`/posts/${id}`)).commentCount,
        texts((await lea.get(`/posts/${id}/comments`)).items),
    ];
    assert.equal((await report(lea, { commentId })).commentId, commentId);
    const [{ id: caseId, text }] = (await admin.get('/moderation')).items;
    assert.equal(text, 'Go away');
    await assert.rejects(sam.get(`/moderation/${caseId}`), { status: 404 });

    for (let times = 0; times < 2; times++)
        assert.equal((await admin.post(`/comments/${commentId}/hide`)).state, 'hidden');
    await listener.next('comment.removed');
    assert.deepEqual(await thread(), [0, []]);
    assert.deepEqual([await titles(lea), await titles(sam)], [[], ['Your comment was hidden']]);
    assert.deepEqual(texts((await admin.get('/moderation?status=hidden')).items), ['Go away']);
    await assert.rejects(sam.patch(`/comments/${commentId}`, { text: 'Sorry' }), { status: 404 });

    await admin.post(`/comments/${commentId}/restore`);
    await listener.next('comment.updated');
    assert.deepEqual(await thread(), [1, ['Go away']]);
});

test('keeping or deleting a reported post closes its case without telling the author', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const posts = await Promise.all(['Kept', 'Deleted'].map((text) => sam.post('/posts', { text })));
    for (const { id } of posts) await report(lea, { postId: id });
    await admin.post(`/posts/${posts[0].id}/restore`);
    await sam.delete(`/posts/${posts[1].id}`);
    assert.deepEqual(
        [(await admin.get('/moderation')).items, await openReports(admin), await titles(sam)],
        [[], 0, []],
    );
    assert.deepEqual(texts((await admin.get('/moderation?status=kept')).items), ['Kept']);
});

test('a hidden must-read asks no one until it is restored', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const { id } = await announce(admin, 'Rules', { requiresAck: true, pinned: true });
    await hub.settle();
    const waiting = async () => [
        (await sam.get('/attention')).items.length,
        (await sam.get('/posts')).pinned.length,
    ];
    await admin.post(`/posts/${id}/hide`);
    await admin.patch(`/posts/${id}`, { text: 'Kinder rules' });
    await hub.settle();
    assert.deepEqual([await waiting(), await titles(sam)], [[0, 0], []]);
    await admin.post(`/posts/${id}/restore`);
    assert.deepEqual(await waiting(), [1, 1]);
});

test("only the company's own HR moderates, and only what has gone out", async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const stranger = (await hub.company()).admin;
    const { id } = await sam.post('/posts', { text: 'Hello' });
    const comment = await sam.post(`/posts/${id}/comments`, { text: 'Hi' });
    await report(lea, { postId: id });
    for (const url of [`/posts/${id}/hide`, `/comments/${comment.id}/hide`]) {
        await assert.rejects(lea.post(url), { status: 403 });
        await assert.rejects(stranger.post(url), { status: 404 });
    }
    await assert.rejects(lea.get('/moderation'), { status: 403 });
    assert.deepEqual([(await stranger.get('/moderation')).items, await openReports(stranger)], [[], 0]);
    await assert.rejects(report(lea, {}), { status: 400 });
    const draft = await announce(admin, 'Soon', { draft: true });
    await assert.rejects(admin.post(`/posts/${draft.id}/restore`), { status: 409 });
});

test('reports on a must-read alert HR and hide nothing', async () => {
    const { admin, sam, reporters } = await crowd();
    const { id: postId } = await announce(admin, 'Rules', { requiresAck: true });
    const alerts = [];
    for (const person of reporters) {
        await report(person, { postId });
        await hub.settle();
        alerts.push(...(await titles(admin)));
    }
    assert.deepEqual(alerts, [
        'A must-read was reported',
        'A must-read was reported',
        'A must-read has 3 reports',
    ]);
    assert.deepEqual(texts((await sam.get('/posts')).items), ['Rules']);
});

test("a hidden announcement stays in HR's list, and comes back with its notices, for newcomers too", async () => {
    const { admin, sales, legal, sam, lea, hire } = await twoDepartments(hub);
    const { id } = await announce(admin, 'News', { title: 'Menu', audienceDeptIds: [sales.id] });
    const url = `/posts/${id}`;
    await sam.post(`${url}/comments`, { text: 'Good' });
    await admin.post(`${url}/hide`);
    await admin.patch(url, { audienceDeptIds: [sales.id, legal.id] });
    await hub.settle();
    assert.deepEqual([await titles(sam), await titles(lea)], [[], []]);
    assert.equal((await admin.get('/announcements')).items[0].state, 'hidden');

    await admin.post(`${url}/restore`);
    const late = await hire();
    await admin.patch(url, { audienceEmployeeIds: [late.id] });
    await hub.settle();
    assert.deepEqual(await Promise.all([sam, lea, late].map(titles)), [['Menu'], ['Menu'], ['Menu']]);
    assert.ok((await titles(admin)).includes('Sam Reis commented on your post'));
});

test('HR sees a post as it was reported, and can delete it once it is hidden', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const { id: postId } = await sam.post('/posts', { text: 'Idiots', fileIds: [await uploadPhoto(sam)] });
    const url = `/posts/${postId}`;
    const caseOf = async (status = 'open') => (await admin.get(`/moderation?status=${status}`)).items[0];
    await report(lea, { postId });
    assert.equal((await caseOf()).reports[0].asReported, null);
    await sam.patch(url, { text: 'Good morning', fileIds: [] });
    const { text, reports } = await caseOf();
    assert.deepEqual(
        [text, reports[0].asReported],
        ['Good morning', { title: null, text: 'Idiots', removedFileCount: 1 }],
    );

    await assert.rejects(admin.delete(url), { status: 403 });
    await admin.post(`${url}/hide`);
    await assert.rejects(admin.patch(url, { text: 'Sorry' }), { status: 403 });
    assert.deepEqual((await caseOf('hidden')).can, { decide: true, delete: true });
    await admin.delete(url);
    assert.deepEqual([await caseOf('hidden'), await titles(sam)], [undefined, []]);
    assert.equal((await admin.get('/audit')).items[0].summary, 'Deleted a hidden post by Sam Reis');
});
