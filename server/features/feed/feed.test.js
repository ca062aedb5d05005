import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { makeVideo } from '../../testing/media.js';
import { announce, texts, twoDepartments, uploadPdf, uploadPhoto } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';
import { postWords } from './search.js';

const hub = await suiteHub();

test('the feed pages newest first, with pins on the first page alone', async () => {
    const { admin } = await hub.company();
    await announce(admin, 'pin', { pinned: true });
    for (const text of ['1', '2', '3']) await admin.post('/posts', { text });
    await announce(admin, 'news');
    const first = await admin.get('/posts?limit=2');
    const second = await admin.get(`/posts?limit=2&cursor=${first.nextCursor}`);
    assert.deepEqual([first.pinned, first.items, second.pinned, second.items].map(texts), [
        ['pin'],
        ['news', '3'],
        [],
        ['2', '1'],
    ]);
    assert.equal(second.nextCursor, null);
    const news = await admin.get('/posts?filter=announcements');
    assert.deepEqual([news.pinned, news.items].map(texts), [['pin'], ['news']]);
    await assert.rejects(admin.get('/posts?cursor=nonsense'), { status: 400 });
});

test('sending a post again makes one post and one event', async () => {
    const { admin, hire } = await hub.company();
    const listener = await hub.listen(admin, 'feed');
    const post = { id: randomUUID(), text: 'Once', fileIds: [await uploadPhoto(admin)] };
    await Promise.all([1, 2, 3].map(() => admin.post('/posts', post)));
    await listener.next('post.created');
    assert.equal((await admin.get('/posts')).items.length, 1);
    assert.equal((await listener.events()).length, 1);
    await assert.rejects((await hire()).post('/posts', post), { status: 409 });
});

test('a post carries its photos and videos in order, and loses those that an edit drops', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const listener = await hub.listen(lea, 'feed');
    const [photo, video] = [
        await uploadPhoto(sam),
        (await sam.upload('media', 'clip.mp4', await makeVideo(3))).id,
    ];
    const { id, media } = await sam.post('/posts', { text: 'Look', fileIds: [video, photo] });
    assert.deepEqual(
        media.map(({ fileId, kind, width, height, durationSec }) => [
            fileId,
            kind,
            width,
            height,
            durationSec,
        ]),
        [
            [video, 'video', 64, 48, 3],
            [photo, 'image', 60, 40, null],
        ],
    );
    assert.doesNotMatch(JSON.stringify(await listener.next('post.created')), /\/content\/|myReaction|seenAt/);
    const { thumbUrl } = (await lea.get(`/posts/${id}`)).media[1];
    assert.equal((await fetch(thumbUrl)).status, 200);

    const edited = await sam.patch(`/posts/${id}`, { fileIds: [video] });
    assert.deepEqual([edited.text, edited.version, edited.media.length], ['Look', 2, 1]);
    assert.equal((await fetch(thumbUrl)).status, 404);

    await assert.rejects(lea.post('/posts', { text: 'Mine', fileIds: [video] }), { status: 400 });
    await assert.rejects(admin.post('/posts', { text: 'PDF', fileIds: [await uploadPdf(admin)] }), {
        status: 400,
    });
    const eleven = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto(sam)));
    await assert.rejects(sam.post('/posts', { text: 'Many', fileIds: eleven }), /at most 10 photos/);
    assert.equal((await sam.post('/posts', { text: 'Ten', fileIds: eleven.slice(1) })).media.length, 10);

    await sam.delete(`/posts/${id}`);
    await assert.rejects(sam.get(`/files/${video}/link`), { status: 404 });
});

test('only the author edits or deletes a post, which stays when they leave', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const { id } = await sam.post('/posts', { text: 'First' });
    for (const other of [lea, admin]) {
        await assert.rejects(other.patch(`/posts/${id}`, { text: 'Theirs' }), { status: 403 });
        await assert.rejects(other.delete(`/posts/${id}`), { status: 403 });
    }
    assert.equal((await sam.patch(`/posts/${id}`, { text: 'First' })).editedAt, null);
    assert.ok((await sam.patch(`/posts/${id}`, { text: 'Second' })).editedAt);
    await admin.post(`/people/${sam.id}/deactivate`);
    const { text, author } = await lea.get(`/posts/${id}`);
    assert.deepEqual([text, author.former], ['Second', true]);
});

test('only HR announces, and what only an announcement can have is refused elsewhere', async () => {
    const { admin, sam, sales } = await twoDepartments(hub);
    const own = await sam.post('/posts', { text: 'Hi', pinned: false, audienceDeptIds: null, draft: false });
    for (const fields of [
        { isAnnouncement: true },
        { pinned: true },
        { draft: true },
        { audienceDeptIds: [sales.id] },
        { commentsEnabled: false },
    ]) {
        await assert.rejects(sam.post('/posts', { text: 'Hi', ...fields }), { status: 403 });
        await assert.rejects(sam.patch(`/posts/${own.id}`, fields), { status: 403 });
    }
    await assert.rejects(admin.post('/posts', { text: 'Hi', audienceDeptIds: [sales.id] }), { status: 400 });
    await assert.rejects(
        admin.patch(`/posts/${(await announce(admin, 'Hi')).id}`, { isAnnouncement: false }),
        { status: 400 },
    );
    const elsewhere = await (await hub.company()).department('Sales');
    for (const audienceDeptIds of [[], [elsewhere.id]])
        await assert.rejects(announce(admin, 'Hi', { audienceDeptIds }), { status: 400 });
    for (const text of ['a\0b', ' ', 'x'.repeat(2001)])
        await assert.rejects(sam.post('/posts', { text }), { status: 400 });
});

test('search ignores case and accents, pages, and follows edits and deletions', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const search = async (q) => texts((await sam.get(`/posts?q=${encodeURIComponent(q)}`)).items);
    await announce(admin, 'Marque já', {
        title: 'FÉRIAS de verão',
        pinned: true,
        fileIds: [await uploadPdf(admin, 'Calendário.pdf')],
    });
    const { id } = await sam.post('/posts', { text: 'Boas ferias!' });
    assert.deepEqual(await search('Férias'), ['Boas ferias!', 'Marque já']);
    assert.deepEqual(await search('VERAO calend'), ['Marque já']);
    for (const q of ['"', '%', "a' or 1=1", 'feria*s:&']) assert.deepEqual(await search(q), []);
    const { nextCursor } = await sam.get('/posts?q=ferias&limit=1');
    assert.deepEqual(texts((await sam.get(`/posts?q=ferias&limit=1&cursor=${nextCursor}`)).items), [
        'Marque já',
    ]);
    assert.deepEqual(texts((await sam.get('/posts?q=ferias&filter=announcements')).items), ['Marque já']);
    await sam.patch(`/posts/${id}`, { text: 'Bom trabalho' });
    assert.deepEqual([await search('boas'), await search('trabalho')], [[], ['Bom trabalho']]);
    await sam.delete(`/posts/${id}`);
    assert.deepEqual(await search('trabalho'), []);
});

test('each person has one reaction, and counts stay right when many arrive at once', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const url = `/posts/${(await sam.post('/posts', { text: 'Hi' })).id}`;
    const react = (person, kind) => person.put(`${url}/reaction`, { kind });
    await Promise.all(
        [admin, sam, lea].flatMap((person) =>
            ['like', 'support', 'like', 'celebrate'].map((kind) => react(person, kind)),
        ),
    );
    assert.equal((await sam.get(url)).reactionCount, 3);

    await Promise.all([react(admin, 'like'), react(sam, 'like'), react(lea, 'support')]);
    const listener = await hub.listen(lea, 'feed');
    await sam.delete(`${url}/reaction`);
    await sam.delete(`${url}/reaction`);
    assert.equal((await listener.next('post.counts')).data.items[0].reactionCount, 2);
    const { reactionCounts, myReaction } = await lea.get(url);
    assert.deepEqual([reactionCounts, myReaction], [{ like: 1, celebrate: 0, support: 1 }, 'support']);
    const { items } = await sam.get(`${url}/reactions`);
    assert.deepEqual(items.map(({ employee, kind }) => `${employee.fullName}: ${kind}`).sort(), [
        'Ada Admin: like',
        'Lea Roth: support',
    ]);
    await assert.rejects(react(sam, 'angry'), { status: 400 });
});

test('posts that were indexed before hyphens were joined are found once the job has run', async () => {
    const { admin } = await hub.company();
    const { seq } = await admin.post('/posts', { text: 'The Wi-Fi is down' });
    const search = async () => texts((await admin.get('/posts?q=wifi')).items);
    await hub.ctx.transaction((tx) => postWords.replace(tx, seq, 'the wi fi is down'));
    assert.deepEqual(await search(), []);
    await hub.ctx.transaction((tx) => tx.enqueue('posts.indexAgain'));
    await hub.settle();
    assert.deepEqual(await search(), ['The Wi-Fi is down']);
});
