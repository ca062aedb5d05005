import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bytesAt, pagesIn } from '../../testing/documents.js';
import { openMailbox } from '../../testing/mailbox.js';
import { announce, noticesOf, texts, twoDepartments } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';

const mailbox = await openMailbox();
const hub = await suiteHub({ smtpUrl: mailbox.url });
after(mailbox.close);

const raise = (hr, more) => announce(hr, 'Leave hall 2', { title: 'Gas leak', urgent: true, ...more });
const answer = (person, { id }, given) =>
    person.post(`/posts/${id}/acknowledge`, { version: 1, answer: given });
const inForce = async (person) => (await person.get('/urgent-notices')).items;
const typesOf = async (listener) => (await listener.events()).map(({ type }) => type);
const subjectsTo = ({ email }) =>
    mailbox
        .to(email)
        .map(({ subject }) => subject)
        .filter((one) => /Gas/.test(one));

test('an urgent notice comes first everywhere, for its audience alone, until the all-clear', async () => {
    const { admin, hire, sales, sam, lea } = await twoDepartments(hub);
    await sam.patch('/notifications/settings', { announcement: false });
    const [heard, unheard] = [await hub.listen(sam, 'feed'), await hub.listen(lea, 'feed')];
    const { id, requiresAck } = await raise(admin, { audienceDeptIds: [sales.id] });
    await announce(admin, 'Menu', { pinned: true, audienceDeptIds: [sales.id] });
    await hub.settle();
    assert.equal(requiresAck, true);
    assert.equal((await typesOf(heard))[0], 'urgent.raised');
    assert.deepEqual([await typesOf(unheard), await inForce(lea)], [[], []]);
    assert.deepEqual(texts((await sam.get('/posts')).pinned), ['Leave hall 2', 'Menu']);
    const [menu, notice] = await noticesOf(sam);
    assert.deepEqual([menu.silent, notice.silent, notice.title], [true, false, 'Urgent: Gas leak']);
    const letter = hub.ctx.db.selectFrom('letters').select('priority').where('subjectId', '=', id);
    assert.deepEqual(await letter.execute(), [{ priority: 0 }]);

    await assert.rejects(sam.put(`/posts/${id}/reaction`, { kind: 'celebrate' }), { status: 409 });
    await assert.rejects(admin.patch(`/posts/${id}`, { urgent: false }), { status: 409 });
    await assert.rejects(admin.patch(`/posts/${id}`, { endsAt: '2099-01-01T00:00:00Z' }), { status: 400 });
    await assert.rejects(answer(sam, { id }, 'safe'), { status: 400 });
    await assert.rejects(admin.get(`/posts/${id}/roll-call`), { status: 400 });
    await assert.rejects(announce(admin, 'Count', { rollCall: true }), { status: 400 });
    await assert.rejects(sam.post('/posts', { text: 'Fire', urgent: true }), { status: 403 });
    await admin.patch(`/posts/${id}`, { pinned: false, requiresAck: false });
    assert.equal((await inForce(sam))[0].isOwed, true);

    for (let repeat = 0; repeat < 2; repeat++) await admin.post(`/posts/${id}/all-clear`);
    await hub.settle();
    assert.ok((await typesOf(heard)).includes('urgent.ended'));
    assert.deepEqual([await inForce(sam), (await sam.get('/attention')).items], [[], []]);
    assert.deepEqual(texts((await sam.get('/posts')).pinned), ['Menu']);
    assert.equal((await noticesOf(sam))[0].title, 'All clear: Gas leak');
    assert.deepEqual(subjectsTo(sam), ['Urgent: Gas leak', 'All clear: Gas leak']);
    for (const name of ['A', 'B', 'C'])
        await (
            await hire({ fullName: name, departmentId: sales.id })
        ).post('/reports', { postId: id, reason: 'No' });
    assert.equal((await sam.get(`/posts/${id}`)).state, 'visible');
    await assert.rejects(admin.patch(`/posts/${id}`, { rollCall: true }), { status: 409 });
});

test('an announcement that becomes urgent asks again, and follows its audience', async () => {
    const { admin, sales, legal, sam, lea } = await twoDepartments(hub);
    const post = await announce(admin, 'A smell', { requiresAck: true, audienceDeptIds: [sales.id] });
    await answer(sam, post);
    await assert.rejects(admin.post(`/posts/${post.id}/all-clear`), { status: 409 });
    await admin.patch(`/posts/${post.id}`, { urgent: true, askAgain: false });
    assert.equal((await inForce(sam))[0].isOwed, true);
    const [left, joined] = [await hub.listen(sam), await hub.listen(lea)];
    await admin.patch(`/posts/${post.id}`, { audienceDeptIds: [legal.id] });
    await Promise.all([left.next('urgent.ended'), joined.next('urgent.changed')]);
});

test('the board puts help first, then the silent by site, and answers reach no colleague', async () => {
    const { admin, site, hire } = await hub.company();
    const [north, south] = [await site('North'), await site('South')];
    const ann = await hire({ fullName: 'Ann', siteId: south.id });
    const bob = await hire({ fullName: 'Bob', siteId: south.id, phone: '+49 30 1234567' });
    const cy = await hire({ fullName: 'Cy <b>{x}', siteId: north.id });
    const dee = await hire({ fullName: 'Dee', siteId: south.id });
    const post = await raise(admin, { rollCall: true });
    const url = `/posts/${post.id}`;
    const board = async (query = '') =>
        (await admin.get(`${url}/roll-call?${query}`)).items.map(({ id, standing }) => [id, standing]);
    await admin.patch(url, { text: 'Leave halls 2 and 3', askAgain: true });
    await hub.settle();
    const [colleague, manager] = [await hub.listen(bob, 'feed'), await hub.listen(admin, 'reach')];

    await assert.rejects(answer(ann, post), { status: 400 });
    for (const person of [ann, dee]) await answer(person, post, 'safe');
    for (let repeat = 0; repeat < 2; repeat++) await answer(dee, post, 'help');
    await hub.settle();
    assert.deepEqual(await board(), [
        [dee.id, 'help'],
        [cy.id, 'waiting'],
        [bob.id, 'waiting'],
        [ann.id, 'safe'],
    ]);
    assert.deepEqual(await board(`siteId=${south.id}&standing=waiting&q=bo`), [[bob.id, 'waiting']]);
    assert.deepEqual((await admin.get(`${url}/reach`)).answers, { safe: 1, help: 1 });
    assert.deepEqual(await typesOf(colleague), []);
    assert.equal((await typesOf(manager)).filter((type) => type === 'reach.updated').length, 3);
    assert.deepEqual(
        (await noticesOf(admin)).map(({ title }) => title),
        ['Dee needs help'],
    );

    const [page] = await pagesIn(hub.ctx, await bytesAt((await admin.get(`${url}/roll-call/list`)).url));
    assert.match(page, /Needs help.*Dee.*North.*Cy <b>\{x\}.*South.*Bob.*1234567/s);
    assert.doesNotMatch(page, /Ann/);

    const stranger = (await hub.company()).admin;
    await assert.rejects(admin.post(`${url}/roll-call/safe`, { employeeIds: [stranger.id] }), {
        status: 400,
    });
    await admin.post(`${url}/roll-call/safe`, { employeeIds: [bob.id, dee.id] });
    const [own] = await inForce(bob);
    assert.deepEqual([own.answer, own.isMarked, own.isOwed], ['safe', true, true]);
    await answer(bob, post, 'help');
    assert.deepEqual((await admin.get(`${url}/roll-call`)).counts, { help: 1, waiting: 1, safe: 2 });

    await admin.delete(url);
    await assert.rejects(admin.post(`${url}/roll-call/safe`, { employeeIds: [bob.id] }), { status: 409 });
});

test('before sending, people are counted once however many sockets they have, and a few not at all', async () => {
    const { admin, hire, invite } = await hub.company();
    const people = await Promise.all(Array.from({ length: 5 }, () => hire()));
    await invite({ email: null });
    for (const person of [admin, people[0], people[0], people[1]]) await hub.listen(person);
    const outlook = (audience) => admin.post('/urgent-notices/outlook', { audience });
    assert.deepEqual(await outlook({ deptIds: null }), {
        people: 6,
        connected: 2,
        withAddress: 5,
        sendsMail: true,
    });
    assert.equal((await outlook({ employeeIds: [people[0].id] })).connected, null);
});
