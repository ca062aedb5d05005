import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, dayIn, later, shiftDay } from '../../../rules/days.js';
import { MOST_PINS } from '../../../rules/posts.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { newInstallation, startHub } from '../../testing/hub.js';
import { makePhoto } from '../../testing/media.js';
import { announce, noticesOf, texts, twoDepartments, uploadPdf } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';
import { rareWord, tracesOf } from '../../testing/traces.js';

const hub = await suiteHub();
const ahead = (ms) => later(hub.ctx.now(), ms);
const shelf = async (hr, state) => texts((await hr.get(`/announcements?state=${state}`)).items);
const pinsOf = async (person) => texts((await person.get('/posts')).pinned);

test('an announcement reaches its department as it is now, live and in the inbox', async () => {
    const { admin, sales, legal, sam, lea } = await twoDepartments(hub);
    const [samHears, leaHears] = [await hub.listen(sam, 'feed'), await hub.listen(lea, 'feed')];
    const { id } = await announce(admin, 'Targets', { audienceDeptIds: [sales.id] });
    assert.equal((await samHears.next('post.created')).data.id, id);
    assert.equal((await samHears.next('notification.created')).data.subjectId, id);

    await admin.patch(`/people/${lea.id}`, { departmentId: sales.id });
    await announce(admin, 'New targets', { audienceDeptIds: [sales.id] });
    assert.equal((await leaHears.next('post.created')).data.text, 'New targets');
    assert.deepEqual(texts((await lea.get('/posts')).items), ['New targets', 'Targets']);
    await announce(admin, 'Contracts', { audienceDeptIds: [legal.id] });
    const { items } = await admin.get('/announcements');
    assert.deepEqual(
        items.map(({ reach }) => reach.audience),
        [0, 2, 2],
    );
    await assert.rejects(sam.get('/announcements'), { status: 403 });
});

test('an edit rewrites the one notice, and a wider audience gets it too', async () => {
    const { admin, sales, sam, lea } = await twoDepartments(hub);
    const { id } = await announce(admin, 'Bonus of 900', { audienceDeptIds: [sales.id] });
    await hub.settle();
    await admin.patch(`/posts/${id}`, { text: 'Bonus', audienceDeptIds: null });
    await hub.settle();
    for (const reader of [sam, lea])
        assert.deepEqual(
            (await noticesOf(reader)).map(({ body }) => body),
            ['Bonus'],
        );
    await admin.delete(`/posts/${id}`);
    assert.deepEqual(await noticesOf(sam), []);
});

test('any of HR finishes a draft, which is dated and sorted by its release', async () => {
    const { admin, hire, sam } = await twoDepartments(hub);
    const colleague = await hire({ role: 'hr' });
    const { id } = await announce(admin, 'Draft', { draft: true, publishAt: ahead(HOUR) });
    const url = `/posts/${id}`;
    await hub.travel(2 * HOUR);
    await sam.post('/posts', { text: 'Meanwhile' });
    assert.equal((await colleague.patch(url, { text: 'Ready' })).draft, true);
    assert.deepEqual([await shelf(admin, 'draft'), await shelf(admin, 'published')], [['Ready'], []]);

    const listener = await hub.listen(sam, 'feed');
    const releasedFrom = hub.ctx.now();
    const { version, editedAt, createdAt } = await colleague.patch(url, { draft: false });
    assert.deepEqual([version, editedAt, createdAt >= releasedFrom], [1, null, true]);
    assert.equal((await listener.next('post.created')).data.id, id);
    assert.deepEqual(texts((await sam.get('/posts')).items), ['Ready', 'Meanwhile']);
    for (const change of [{ draft: true }, { publishAt: ahead(HOUR) }])
        await assert.rejects(admin.patch(url, change), { status: 409 });
});

test('a schedule can be moved, turned back into a draft, or deleted', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const [moved, held, deleted] = await Promise.all(
        ['Moved', 'Held', 'Deleted'].map((text) => announce(admin, text, { publishAt: ahead(HOUR) })),
    );
    await announce(admin, 'Sooner', { publishAt: ahead(3 * HOUR) });
    await admin.patch(`/posts/${moved.id}`, { publishAt: ahead(DAY) });
    await admin.patch(`/posts/${held.id}`, { draft: true });
    await admin.delete(`/posts/${deleted.id}`);
    await hub.travel(2 * HOUR);
    assert.deepEqual((await sam.get('/posts')).items, []);
    assert.deepEqual(await shelf(admin, 'scheduled'), ['Sooner', 'Moved']);
    await hub.travel(DAY);
    assert.deepEqual(texts((await sam.get('/posts')).items), ['Moved', 'Sooner']);
    assert.equal((await sam.get('/posts?q=moved')).items.length, 1);
});

test('what fell due while the server was down goes out once, in the order it was scheduled for', async (t) => {
    const installation = await newInstallation();
    t.after(installation.remove);
    const first = await startHub(installation.flags);
    const { admin, sam } = await twoDepartments(first);
    const inHours = (count) => later(first.ctx.now(), count * HOUR);
    for (const hours of [3, 1, 4, 2]) await announce(admin, `At ${hours}`, { publishAt: inHours(hours) });
    await first.close();

    for (const start of [1, 2]) {
        const next = await startHub(installation.flags, { clock: () => Date.now() + start * DAY });
        await next.settle();
        const { accessToken } = await next.anonymous.post('/auth/login', {
            email: sam.email,
            password: SAMPLE_PASSWORD,
        });
        const reader = next.withToken(accessToken);
        const [feed, notices] = [await reader.get('/posts'), await noticesOf(reader)];
        await next.close();
        assert.deepEqual([texts(feed.items), notices.length], [['At 4', 'At 3', 'At 2', 'At 1'], 4]);
    }
});

test('pins keep the order HR gives them, and end on time', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const one = await announce(admin, 'One', { pinned: true });
    const two = await announce(admin, 'Two', { pinnedUntil: ahead(HOUR) });
    const three = await announce(admin, 'Three', { pinnedUntil: ahead(HOUR) });
    assert.deepEqual(await pinsOf(sam), ['Three', 'Two', 'One']);
    await admin.put('/pins', { ids: [one.id, three.id, two.id] });
    await admin.patch(`/posts/${three.id}`, { pinned: true, pinnedUntil: null });
    assert.deepEqual(await pinsOf(sam), ['One', 'Three', 'Two']);

    const listener = await hub.listen(sam, 'feed');
    await hub.travel(HOUR);
    const { id, pinned, version } = (await listener.next('post.updated')).data;
    assert.deepEqual([id, pinned, version], [two.id, false, 1]);
    assert.deepEqual(await shelf(admin, 'pinned'), ['One', 'Three']);
    await assert.rejects(admin.put('/pins', { ids: [two.id] }), { status: 409 });
    await assert.rejects(sam.put('/pins', { ids: [one.id] }), { status: 403 });
});

test('times that cannot work, other attachments than PDFs and too many pins are refused', async () => {
    const { admin } = await hub.company({ timeZone: 'Pacific/Kiritimati' });
    const today = dayIn('Pacific/Kiritimati', hub.ctx.now());
    const notPdf = (await admin.upload('attachment', 'photo.jpg', await makePhoto())).id;
    for (const fields of [
        { pinnedUntil: ahead(-HOUR) },
        { pinnedUntil: ahead(HOUR), publishAt: ahead(DAY) },
        { publishAt: 'tomorrow' },
        { ackDueDay: today },
        { requiresAck: true, ackDueDay: shiftDay(today, -1) },
        { requiresAck: true, ackDueDay: today, publishAt: ahead(2 * DAY) },
        { fileIds: [notPdf] },
    ])
        await assert.rejects(announce(admin, 'No', fields), { status: 400 }, JSON.stringify(fields));

    const overdue = await announce(admin, 'Due today', { requiresAck: true, ackDueDay: today });
    await hub.travel(2 * DAY);
    assert.equal(
        (await admin.patch(`/posts/${overdue.id}`, { text: 'Overdue', ackDueDay: today })).version,
        2,
    );

    await Promise.all(Array.from({ length: MOST_PINS }, () => announce(admin, 'Pin', { pinned: true })));
    await assert.rejects(announce(admin, 'One more', { pinned: true }), { status: 409 });
});

test('a confirmation belongs to a version, and a reader is shown the one they confirmed', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const guide = await uploadPdf(admin);
    const url = `/posts/${(await announce(admin, 'Tow days', { requiresAck: true, fileIds: [guide] })).id}`;
    const confirmed = async () => (await admin.get(`${url}/reach`)).acknowledged;
    await sam.post(`${url}/acknowledge`, { version: 1 });

    await admin.patch(url, { text: 'Two days', askAgain: false });
    await admin.patch(url, { pinned: true, askAgain: true });
    assert.ok((await sam.get(url)).acknowledgedAt);
    assert.equal(await confirmed(), 1);

    await admin.patch(url, { text: 'Three days', fileIds: [] });
    await hub.settle();
    const { version, acknowledgedAt, acknowledgedVersion } = await sam.get(url);
    assert.deepEqual([version, acknowledgedAt, acknowledgedVersion, await confirmed()], [3, null, 1, 0]);
    assert.deepEqual(
        (await noticesOf(sam)).map(({ body, readAt }) => [body, readAt]),
        [['Three days', null]],
    );
    const earlier = await sam.get(`${url}/confirmed-version`);
    assert.deepEqual([earlier.text, earlier.attachments[0].name], ['Tow days', 'Guide.pdf']);
    await assert.rejects(lea.get(`${url}/confirmed-version`), { status: 404 });
    await assert.rejects(lea.post(`${url}/acknowledge`, { version: 2 }), { status: 409 });
    await sam.post(`${url}/acknowledge`, { version: 3 });
    assert.equal(await confirmed(), 1);
});

test('editing an ordinary announcement asks nothing, and making it a must-read asks for what it says now', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const { id } = await announce(admin, 'Tow days');
    const url = `/posts/${id}`;
    await sam.post('/seen', { subjects: [{ id }] });
    await admin.patch(url, { text: 'Two days' });
    assert.equal((await admin.get(`${url}/reach`)).seen, 1);

    await admin.patch(url, { requiresAck: true });
    await hub.settle();
    assert.deepEqual(
        (await noticesOf(sam)).map(({ title, readAt }) => [title, readAt]),
        [['Must read: New announcement', null]],
    );
    await assert.rejects(sam.post(`${url}/acknowledge`, { version: 1 }), { status: 409 });
    assert.ok((await sam.post(`${url}/acknowledge`, { version: 2 })).acknowledgedAt);
});

test('the revision counts edits alone, and an edit made from an earlier one is refused', async () => {
    const { admin, sam } = await twoDepartments(hub);
    const { id, revision } = await announce(admin, 'Wrong', { pinned: true });
    const url = `/posts/${id}`;
    await sam.put(`${url}/reaction`, { kind: 'like' });
    await sam.post(`${url}/comments`, { text: 'Hm' });
    await admin.put('/pins', { ids: [id] });
    assert.equal((await admin.patch(url, { text: 'Wrong', requiresAck: false })).revision, revision);
    assert.equal((await admin.patch(url, { revision, text: 'Right' })).revision, revision + 1);
    await assert.rejects(admin.patch(url, { revision, text: 'Wrong' }), {
        status: 409,
        code: 'edited_since',
    });
    assert.equal((await admin.patch(url, { requiresAck: true })).revision, revision + 2);
    assert.deepEqual(await pinsOf(sam), ['Right']);
});

test('a draft needs no text until it goes out', async () => {
    const { admin } = await hub.company();
    const url = `/posts/${(await announce(admin, undefined, { title: 'Later', draft: true })).id}`;
    for (const going of [{ draft: false }, { draft: false, publishAt: ahead(HOUR) }])
        await assert.rejects(admin.patch(url, going), { status: 400, message: 'The text is required.' });
    await admin.patch(url, { draft: false, text: 'Now' });
    await assert.rejects(admin.patch(url, { text: ' ' }), { status: 400 });
});

test('scheduling, publishing, editing and deleting are in the audit log, and work on a draft is not', async () => {
    const { admin, sales } = await twoDepartments(hub);
    const url = `/posts/${(await announce(admin, 'Text', { title: 'Drill', draft: true })).id}`;
    const changes = [
        { text: 'Soon' },
        { draft: false, publishAt: ahead(HOUR) },
        { draft: true },
        { draft: false },
    ];
    for (const change of changes) await admin.patch(url, change);
    await hub.travel(HOUR);
    for (const change of [{ pinned: true }, { audienceDeptIds: [sales.id] }]) await admin.patch(url, change);
    const log = async () =>
        (await admin.get('/audit')).items
            .filter(({ action }) => action.startsWith('announcement.'))
            .map(({ summary }) => summary);
    assert.deepEqual((await log()).reverse(), [
        'Scheduled an announcement: Drill',
        'Moved a scheduled announcement to the drafts: Drill',
        'Scheduled an announcement: Drill',
        'Published an announcement: Drill',
        'Edited an announcement: Drill',
        'Edited an announcement and changed its audience: Drill',
    ]);
    await admin.delete(url);
    assert.equal((await log())[0], 'Deleted an announcement by Ada Admin');
});

test('what is deleted leaves no word anywhere, but for a version that someone confirmed', async () => {
    const { admin, sam, lea } = await twoDepartments(hub);
    const words = Array.from({ length: 8 }, rareWord);
    const [title, first, second, file, comment, reason, plain, lone] = words;
    const fileIds = [await uploadPdf(admin, `${file}.pdf`)];
    const { id } = await announce(admin, first, { title, fileIds, requiresAck: true });
    const post = await sam.post('/posts', { text: plain });
    const kept = await sam.post('/posts', { text: 'Stays' });
    const comments = [
        await sam.post(`/posts/${id}/comments`, { text: comment }),
        await lea.post(`/posts/${kept.id}/comments`, { text: lone }),
    ];
    for (const { id: commentId } of comments) await admin.post('/reports', { commentId, reason });
    for (const postId of [id, post.id]) await lea.post('/reports', { postId, reason });
    await admin.patch(`/posts/${id}`, { text: second });
    const agreed = rareWord();
    const rules = await announce(admin, agreed, { requiresAck: true });
    await sam.post(`/posts/${rules.id}/acknowledge`, { version: 1 });
    await hub.settle();

    await Promise.all([id, rules.id].map((each) => admin.delete(`/posts/${each}`)));
    await sam.delete(`/posts/${post.id}`);
    await lea.delete(`/comments/${comments[1].id}`);
    assert.deepEqual(await tracesOf(hub, ...words), []);
    await assert.rejects(sam.get(`/posts/${rules.id}`), { status: 404 });
    assert.match(JSON.stringify(await admin.get(`/people/${sam.id}/confirmations`)), new RegExp(agreed));
});
