import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { EVERYONE } from '../../../rules/audiences.js';
import { DAY } from '../../../rules/days.js';
import { lookUp, verbatim } from '../../../rules/wording.js';
import { countOf } from '../../platform/database/rows.js';
import { suiteHub } from '../../testing/suite.js';
import { notifyEach } from './index.js';

const hub = await suiteHub();

const HI = verbatim({ text: 'Hi' });

async function announce(hr, fields) {
    const post = await hr.post('/posts', { isAnnouncement: true, text: 'News', ...fields });
    await hub.settle();
    return post;
}

const inboxOf = (person, query = '') => person.get(`/notifications?${query}`);
const titlesOf = async (person, query) => (await inboxOf(person, query)).items.map(({ title }) => title);
const unreadOf = async (person) => (await inboxOf(person)).unreadCount;
const rowsFor = (table, { id }) => countOf(hub.ctx.db.selectFrom(table).where('employeeId', '=', id));

test('a publication makes one notice for each recipient, however often its job runs', async () => {
    const { id: companyId, admin, hire } = await hub.company();
    const person = await hire();
    const listener = await hub.listen(person);
    const { id } = await announce(admin, { title: 'Party' });
    const { seq } = await hub.ctx.db
        .selectFrom('notices')
        .select('seq')
        .where('subjectId', '=', id)
        .executeTakeFirst();
    await hub.ctx.registry.jobs['notifications.deliver'](hub.ctx, {
        seq,
        companyId,
        to: { audience: EVERYONE },
        exceptId: admin.id,
    });

    const { items, unreadCount, unreadBySubject } = await inboxOf(person);
    const heard = (await listener.events()).map(({ data }) => ({ ...data, readAt: null }));
    assert.deepEqual(heard, items);
    assert.deepEqual(
        [items.length, unreadCount, unreadBySubject.post, unreadBySubject.document],
        [1, 1, 1, 0],
    );
    assert.deepEqual(await titlesOf(admin), []);
});

test('notices are read by id, by subject, by seeing the subject, or all at once', async () => {
    const { admin, hire } = await hub.company();
    const [person, colleague] = [await hire(), await hire()];
    const posts = [];
    for (const title of ['1', '2', '3', '4']) posts.push(await announce(admin, { title }));
    const listener = await hub.listen(person);
    const { items } = await inboxOf(person);

    await person.post('/notifications/read', { ids: [items[0].id, randomUUID()] });
    await listener.next('notifications.changed');
    assert.deepEqual(await titlesOf(person, 'unread=true'), ['3', '2', '1']);
    await person.post('/notifications/read', { subjectIds: [posts[2].id] });
    await person.post('/seen', { subjects: [{ id: posts[1].id }] });
    assert.deepEqual([await titlesOf(person, 'unread=true'), await unreadOf(person)], [['1'], 1]);
    await assert.rejects(person.post('/notifications/read', { ids: [] }), { status: 400 });
    await person.post('/notifications/read');
    assert.deepEqual([await unreadOf(person), await unreadOf(colleague)], [0, 4]);

    const { nextCursor } = await inboxOf(person, 'limit=3');
    assert.deepEqual(await titlesOf(person, `cursor=${nextCursor}`), ['1']);
});

test('opening a post reads the notices of its comments, and merely seeing it does not', async () => {
    const { id: companyId, admin } = await hub.company();
    const { id } = await announce(admin);
    const notice = { companyId, employeeId: admin.id, kind: 'comment', title: HI, parentId: id };
    await hub.ctx.transaction((tx) =>
        notifyEach(tx, [{ ...notice, subjectType: 'person', subjectId: admin.id }]),
    );
    await admin.post('/seen', { subjects: [{ id }] });
    assert.equal(await unreadOf(admin), 1);
    await admin.post('/notifications/read', { subjectIds: [id] });
    assert.equal(await unreadOf(admin), 0);
});

test('a notice goes away with its subject', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const [hidden, deleted] = [await announce(admin, { title: 'Hidden' }), await announce(admin)];
    const listener = await hub.listen(person);
    await admin.post(`/posts/${hidden.id}/hide`);
    await admin.delete(`/posts/${deleted.id}`);
    await listener.next('notifications.changed');
    assert.deepEqual([await titlesOf(person), await unreadOf(person)], [[], 0]);
    await admin.delete(`/posts/${hidden.id}`);
    await hub.settle();
    assert.equal(await rowsFor('notifications', person), 0);
});

test('a notice shows a name as it is now, and nothing of what is gone', async () => {
    const { id: companyId, admin, hire } = await hub.company();
    const person = await hire({ fullName: 'Ann {Old}' });
    const words = {
        title: verbatim({ text: lookUp('person', person.id) }),
        body: lookUp('person', randomUUID()),
    };
    const notice = { companyId, kind: 'request', subjectType: 'person', subjectId: admin.id, ...words };
    await hub.ctx.transaction((tx) => notifyEach(tx, [{ ...notice, employeeId: admin.id }]));
    assert.deepEqual(await titlesOf(admin), ['Ann {Old}']);
    await admin.patch(`/people/${person.id}`, { fullName: 'Ann New' });
    const [{ title, body }] = (await inboxOf(admin)).items;
    assert.deepEqual([title, body], ['Ann New', 'something since removed']);
});

test('a notice reaches neither the inbox nor the devices of someone who cannot see its subject', async () => {
    const { id: companyId, admin, hire, grant } = await hub.company();
    const [owner, colleague, announcer] = [await hire(), await hire(), await hire()];
    await grant(announcer, { permission: 'announce' });
    const { id } = await owner.post('/requests', { type: 'other', title: 'Private', description: 'Words' });
    await hub.settle();
    const people = [owner, admin, colleague, announcer];
    const listeners = await Promise.all(people.map((person) => hub.listen(person)));
    const notice = { companyId, kind: 'request', subjectType: 'request', subjectId: id, title: HI };
    await hub.ctx.transaction((tx) =>
        notifyEach(
            tx,
            people.map((one) => ({ ...notice, employeeId: one.id })),
        ),
    );
    await hub.settle();
    for (const [at, isReached] of [true, true, false, false].entries()) {
        const pushed = (await listeners[at].events()).some(({ data }) => data.title === 'Hi');
        assert.deepEqual([pushed, (await titlesOf(people[at])).includes('Hi')], [isReached, isReached]);
    }
});

test('counting stops at 200 for each type of subject', async () => {
    const { id: companyId, admin } = await hub.company();
    const post = await admin.post('/posts', { text: 'Busy' });
    const notice = (subjectType, subjectId) => ({
        companyId,
        employeeId: admin.id,
        kind: 'comment',
        title: HI,
        subjectType,
        subjectId,
    });
    const notices = [notice('person', admin.id), ...Array(230).fill(notice('post', post.id))];
    await hub.ctx.transaction((tx) => notifyEach(tx, notices));
    const { unreadCount, unreadBySubject } = await inboxOf(admin);
    assert.deepEqual([unreadCount, unreadBySubject.post, unreadBySubject.person], [201, 200, 1]);
});

test('a kind that is turned off still counts, and is sent as silent', async () => {
    const { admin, hire } = await hub.company();
    const people = [await hire(), await hire()];
    const change = (body) => people[0].patch('/notifications/settings', body);
    await change({ announcement: false, comment: false });
    const settings = await change({ comment: true });
    assert.deepEqual(
        Object.keys(settings).filter((kind) => !settings[kind]),
        ['announcement'],
    );
    assert.deepEqual(await people[0].get('/notifications/settings'), settings);
    await assert.rejects(change({ gossip: false }), { status: 400 });

    const listeners = await Promise.all(people.map((person) => hub.listen(person)));
    await announce(admin);
    for (const [index, silent] of [true, false].entries()) {
        const { items, unreadCount } = await inboxOf(people[index]);
        assert.equal((await listeners[index].next('notification.created')).data.silent, silent);
        assert.deepEqual([items[0].silent, unreadCount], [silent, 1]);
    }
});

test('a push token lasts as long as its sign-in', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const { id } = await announce(admin);
    const devices = async () =>
        (await admin.get(`/posts/${id}/reach/people`)).items.find((one) => one.id === person.id).pushDevices;
    for (const [token, count] of [
        ['a', 1],
        [null, 0],
        ['b', 1],
        ['c', 1],
    ]) {
        await person.put('/notifications/device', { token });
        assert.equal(await devices(), count);
    }
    await hub.anonymous.post('/auth/logout', { refreshToken: person.refreshToken });
    assert.equal(await devices(), 0);
    await hub.travel(DAY);
    assert.equal(await rowsFor('pushTokens', person), 0);
});
