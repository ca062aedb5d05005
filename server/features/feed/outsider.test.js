import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, later } from '../../../rules/days.js';
import { openMailbox } from '../../testing/mailbox.js';
import { announce, noticesOf, twoDepartments, uploadPdf, uploadPhoto } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';

const mailbox = await openMailbox();
const hub = await suiteHub({ smtpUrl: mailbox.url });
after(() => mailbox.close());

const SECRET = /zeppelin/i;
const LISTS = ['/posts', '/posts?filter=announcements', '/posts?q=zeppelin', '/notifications', '/attention'];

const secretFields = async (hr) => ({
    title: 'Zeppelin',
    requiresAck: true,
    pinned: true,
    fileIds: [await uploadPhoto(hr), await uploadPdf(hr, 'Zeppelin.pdf')],
});

/** Every call that names a post, one of its comments or one of its files. */
const waysTo = ({ id, media, attachments }, comment) => [
    ...['', '/comments', '/reactions', '/confirmed-version'].map((rest) => ['GET', `/posts/${id}${rest}`]),
    ['PATCH', `/posts/${id}`, { text: 'Mine' }],
    ['DELETE', `/posts/${id}`],
    ['PUT', `/posts/${id}/reaction`, { kind: 'like' }],
    ['DELETE', `/posts/${id}/reaction`],
    ['POST', `/posts/${id}/comments`, { text: 'Hello' }],
    ['POST', `/posts/${id}/acknowledge`, { version: 1 }],
    ['POST', '/reports', { postId: id, reason: 'Why not' }],
    [
        'POST',
        '/requests',
        { type: 'other', title: 'What', description: 'is this?', subjectType: 'post', subjectId: id },
    ],
    ...[...media, ...attachments].map(({ fileId }) => ['GET', `/files/${fileId}/link`]),
    ...(comment
        ? [
              ['GET', `/comments/${comment.id}`],
              ['PATCH', `/comments/${comment.id}`, { text: 'Mine' }],
              ['DELETE', `/comments/${comment.id}`],
              ['POST', '/reports', { commentId: comment.id, reason: 'Why not' }],
          ]
        : []),
];

async function assertFindsNothing(outsider, post, comment) {
    await hub.settle();
    for (const call of waysTo(post, comment))
        assert.equal((await outsider.send(...call)).status, 404, call.join(' '));
    for (const rest of ['reach', 'reach/people'])
        assert.ok([403, 404].includes((await outsider.send('GET', `/posts/${post.id}/${rest}`)).status));
    for (const url of LISTS) {
        const { items, pinned = [], unreadCount = 0 } = await outsider.get(url);
        assert.deepEqual([items, pinned, unreadCount], [[], [], 0], url);
    }
    assert.deepEqual(
        (await outsider.post('/files/links', { files: post.media.map(({ fileId }) => ({ fileId })) })).items,
        [],
    );
    assert.deepEqual((await outsider.post('/seen', { subjects: [{ id: post.id }] })).receipts, []);
    const listener = await hub.listen(outsider);
    listener.send({ type: 'subscribe', channel: `post:${post.id}` });
    assert.equal((await listener.next('error')).code, 'not_found');
}

test('someone outside the audience finds nothing by any way', async () => {
    const { admin, hire, sales, sam, lea } = await twoDepartments(hub);
    const outsiders = [lea, await hire(), (await hub.company()).admin];
    const listeners = await Promise.all(outsiders.map((outsider) => hub.listen(outsider, 'feed')));
    const insider = await hub.listen(sam, 'feed');

    const post = await announce(admin, 'Zeppelin bonus', {
        ...(await secretFields(admin)),
        audienceDeptIds: [sales.id],
    });
    const url = `/posts/${post.id}`;
    await hub.settle();
    const comment = await sam.post(`${url}/comments`, { text: 'Zeppelin, at last' });
    await sam.put(`${url}/reaction`, { kind: 'like' });
    // None of these names the audience, so none may change it.
    for (const change of [{ text: 'Zeppelin bonus, doubled' }, { pinned: false }, { title: null }, {}])
        assert.deepEqual((await admin.patch(url, change)).audienceDeptIds, [sales.id]);
    await admin.post(`${url}/remind`);
    for (const verdict of ['hide', 'restore']) await admin.post(`${url}/${verdict}`);

    for (const [index, outsider] of outsiders.entries()) {
        await assertFindsNothing(outsider, post, comment);
        assert.deepEqual(await listeners[index].events(), []);
        assert.deepEqual(
            mailbox.to(outsider.email).filter(({ text }) => SECRET.test(text)),
            [],
        );
    }
    assert.equal((await admin.get(`${url}/reach`)).audience, 1);

    // The same ways do lead the audience to it.
    assert.match((await insider.next('post.created')).data.text, SECRET);
    assert.match(mailbox.to(sam.email).at(-1).text, SECRET);
    for (const list of LISTS.filter((each) => each !== '/notifications'))
        assert.match(JSON.stringify(await sam.get(list)), SECRET);
});

test('an audience is never inherited, forgotten or widened', async () => {
    const { admin, department, sales, lea } = await twoDepartments(hub);
    await announce(admin, 'For Sales', { audienceDeptIds: [sales.id] });
    for (const text of ['One', 'Two']) assert.equal((await announce(admin, text)).audienceDeptIds, null);
    assert.equal((await lea.get('/posts')).items.length, 2);

    const empty = await department('Empty');
    const { id } = await announce(admin, 'For no one', { audienceDeptIds: [empty.id] });
    await admin.delete(`/departments/${empty.id}`);
    await admin.patch(`/posts/${id}`, { text: 'Still for no one', audienceDeptIds: [empty.id] });
    await assert.rejects(lea.get(`/posts/${id}`), { status: 404 });
    assert.equal((await admin.get(`/posts/${id}/reach`)).audience, 0);
});

test('someone who moves out, or is edited out, gets only the removal, and their links die', async () => {
    const { admin, sales, legal, sam, lea } = await twoDepartments(hub);
    const post = await announce(admin, 'Zeppelin', {
        ...(await secretFields(admin)),
        audienceDeptIds: [sales.id, legal.id],
    });
    const url = `/posts/${post.id}`;
    await hub.settle();
    assert.equal((await noticesOf(lea)).length, 1);
    const links = await Promise.all(
        [sam, lea].map(async (reader) => (await reader.get(url)).media[0].thumbUrl),
    );
    const [mover, edited] = await Promise.all(
        [sam, lea].map((reader) => hub.listen(reader, 'feed', `post:${post.id}`)),
    );

    await admin.patch(url, { text: 'Zeppelin, for Sales', audienceDeptIds: [sales.id] });
    await mover.next('post.updated');
    await admin.patch(`/people/${sam.id}`, { departmentId: legal.id });
    await mover.next('resync');
    const comment = await admin.post(`${url}/comments`, { text: 'Zeppelin again' });

    assert.deepEqual((await edited.next('post.removed')).data, { id: post.id });
    assert.doesNotMatch(JSON.stringify(await edited.events()), SECRET);
    assert.doesNotMatch(JSON.stringify(await mover.events()), /again|"commentCount":1/);
    for (const reader of [sam, lea]) await assertFindsNothing(reader, post, comment);
    for (const link of links) assert.equal((await fetch(link)).status, 404);
});

test('a draft or a scheduled announcement has no audience yet', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const listener = await hub.listen(sam, 'feed');
    for (const waiting of [{ draft: true }, { publishAt: later(hub.ctx.now(), DAY) }]) {
        const post = await announce(admin, 'Zeppelin', { ...(await secretFields(admin)), ...waiting });
        await admin.patch(`/posts/${post.id}`, { text: 'Zeppelin, revised' });
        await assertFindsNothing(sam, post);
    }
    assert.deepEqual(await listener.events(), []);
    assert.doesNotMatch(JSON.stringify(mailbox.to(sam.email)), SECRET);
    for (const url of LISTS) assert.doesNotMatch(JSON.stringify(await admin.get(url)), SECRET);
});
