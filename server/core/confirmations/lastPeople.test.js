import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, dayIn, later, shiftDay } from '../../../rules/days.js';
import { EVERYONE, bytesAt, handOut, pagesIn } from '../../testing/documents.js';
import { openMailbox } from '../../testing/mailbox.js';
import { makePhoto } from '../../testing/media.js';
import { announce, noticesOf } from '../../testing/posts.js';
import { suiteHub } from '../../testing/suite.js';
import { verifyRecords } from './index.js';
import { amendSubjects } from './subjects.js';

const mailbox = await openMailbox();
const hub = await suiteHub({ smtpUrl: mailbox.url });
after(mailbox.close);

const MARKUP = '<b>Boots</b> {name} **on** <img src=x>';
const today = () => dayIn('UTC', hub.ctx.now());
const mustRead = (hr, more) => announce(hr, 'Wear a helmet', { title: 'Safety', requiresAck: true, ...more });
const idsOf = (...people) => people.map(({ id }) => id);
const namesAt = async (person, url) => (await person.get(url)).items.map(({ fullName }) => fullName);
const pagesAt = async (person, url) => pagesIn(hub.ctx, await bytesAt((await person.get(url)).url));
const see = (person, { id }) => person.post('/seen', { subjects: [{ id }] });

async function mailOf({ email }) {
    await hub.settle();
    return mailbox.to(email).filter(({ subject }) => /Safety|Picnic/.test(subject));
}

async function twoSites() {
    const company = await hub.company();
    const [north, south] = [await company.site('North'), await company.site('South')];
    const ann = await company.hire({ fullName: 'Ann North', siteId: north.id });
    const ian = await company.invite({ fullName: `Ian ${MARKUP}`, siteId: north.id });
    const sue = await company.hire({ fullName: 'Sue South', siteId: south.id });
    return { ...company, north, south, ann, ian, sue };
}

test('told in person is in the record as what it is, counted apart, and the person can still confirm', async () => {
    const { admin, ann, ian, sue } = await twoSites();
    const post = await mustRead(admin);
    const url = `/posts/${post.id}`;
    async function counts() {
        const { seen, acknowledged, told, missing } = await admin.get(`${url}/reach`);
        assert.equal((await admin.get('/announcements')).items[0].reach.told, told);
        return [seen, acknowledged, told, Object.values(missing).reduce((sum, count) => sum + count)];
    }
    await see(ann, post);
    const sheet = await admin.upload('attachment', 'sheet.jpg', await makePhoto({ width: 60, height: 40 }));
    const telling = { id: randomUUID(), employeeIds: idsOf(ann, ian), version: 1, fileId: sheet.id };
    for (const day of [shiftDay(today(), 1), shiftDay(today(), -1)])
        await assert.rejects(admin.post(`${url}/told`, { ...telling, day }), { status: 400 });
    assert.deepEqual(await admin.post(`${url}/told`, telling), await admin.post(`${url}/told`, telling));
    assert.deepEqual(await counts(), [1, 0, 2, 1]);
    assert.equal((await admin.post(`${url}/remind`, {})).reminded, 1);
    await admin.get(`/files/${sheet.id}/link`);
    await assert.rejects(ann.get(`/files/${sheet.id}/link`), { status: 404 });

    await hub.settle();
    const remark = /Told in person on .*\. Recorded by Ada Admin, with a signed sheet/;
    assert.match((await noticesOf(ann))[0].body, remark);
    assert.equal((await ann.get('/attention')).items[0].toldDay, today());
    await ann.post(`${url}/acknowledge`, { version: 1 });
    assert.deepEqual(await counts(), [1, 1, 1, 1]);
    const { items } = await ann.get(`/people/${ann.id}/confirmations`);
    assert.deepEqual(
        items.map(({ kind }) => kind),
        ['confirmed', 'told'],
    );
    assert.match(items[1].remarks[0], remark);
    assert.match(
        (await pagesAt(admin, `${url}/certificate`)).join(' '),
        /1 confirmation .*Ann North.* not counted as confirmations.*Told in person on/,
    );

    await admin.post(`${url}/told/take-back`, { employeeIds: idsOf(ian, sue) });
    assert.deepEqual(await counts(), [1, 1, 0, 2]);
    await admin.post(`${url}/told`, { employeeIds: idsOf(sue), version: 1 });
    await admin.patch(url, { text: 'Wear boots' });
    assert.deepEqual(await counts(), [0, 0, 0, 3]);
    await assert.rejects(sue.get(`${url}/confirmed-version`), { status: 404 });
    await assert.rejects(admin.post(`${url}/told`, { employeeIds: idsOf(sue), version: 1 }), { status: 409 });
    assert.deepEqual(
        (await verifyRecords(hub.ctx)).filter(({ fault }) => fault),
        [],
    );
});

test("a site's lead tells their own people of what the whole company must read, and no one else", async () => {
    const { admin, grant, north, ann, ian, sue } = await twoSites();
    await grant(ann, { permission: 'announce', siteIds: [north.id] });
    const url = `/posts/${(await mustRead(admin)).id}`;
    const tell = (...people) => ann.post(`${url}/told`, { employeeIds: idsOf(...people), version: 1 });
    assert.deepEqual(await namesAt(ann, `${url}/told/people`), [ann.fullName, ian.fullName]);
    assert.deepEqual((await pagesAt(ann, `${url}/sign-off-sheet`)).join().match(/Ian|Sue/g), ['Ian']);
    await assert.rejects(tell(ian, sue), { status: 400 });
    await assert.rejects(tell(ann), { status: 409 });
    await admin.post(`${url}/told`, { employeeIds: idsOf(sue), version: 1 });
    assert.equal((await tell(ann, ian)).told, 1);
    assert.deepEqual(await namesAt(ann, `${url}/told/people?standing=told`), [ian.fullName]);
    const tellingsFor = async (person) => (await person.get(`${url}/told`)).tellings.length;
    assert.deepEqual([await tellingsFor(ann), await tellingsFor(admin)], [1, 2]);
    await assert.rejects(ann.get(`/posts/${(await announce(admin, 'Picnic')).id}/told`), { status: 404 });
});

test('the poster has the words as text, and the sheet a page for each unit with someone missing', async () => {
    const { admin, group, ann, ian, sue } = await twoSites();
    const [day, night] = [await group('Day'), await group('Night')];
    await admin.patch(`/people/${ann.id}`, { groupIds: idsOf(day, night) });
    const post = await mustRead(admin, { text: MARKUP });
    const url = `/posts/${post.id}`;
    const poster = await pagesAt(admin, `${url}/poster`);
    assert.equal(poster.length, 1);
    assert.ok(poster[0].includes(MARKUP) && poster[0].includes(`/app${url}`), poster[0]);

    const sheets = async (query) =>
        (await pagesAt(admin, `${url}/sign-off-sheet?${query}`)).map((page) =>
            page.match(/Safety .*? By|Ann|Ian|Sue/g).join(),
        );
    assert.deepEqual(await sheets('by=site'), ['Safety North By,Ann,Ian', 'Safety South By,Sue']);
    await sue.post(`${url}/acknowledge`, { version: 1 });
    assert.deepEqual(await sheets('by=group'), [
        'Safety Day By,Ann',
        'Safety Night By,Ann',
        'Safety In no group By,Ian',
    ]);
    assert.deepEqual(await sheets(`by=group&groupId=${night.id}`), ['Safety Night By,Ann']);

    const policy = `/documents/${(await handOut(admin, EVERYONE)).id}`;
    await admin.post(`${policy}/told`, { employeeIds: idsOf(ian), version: 1 });
    assert.equal((await admin.get(`${policy}/reach`)).told, 1);
    assert.match((await pagesAt(admin, `${policy}/poster`))[0], /Contract.*\/app\/documents\//);
});

test('an announcement is mailed where HR says so, and its text only where HR says that too', async () => {
    const { admin, ann, sue } = await twoSites();
    const { id } = await announce(admin, 'The code is 4417', { title: 'Picnic' });
    assert.deepEqual(await mailOf(ann), []);
    await admin.patch(`/posts/${id}`, { mailing: 'title' });
    await mailOf(ann);
    await admin.patch(`/people/${sue.id}`, { language: 'es' });
    const translations = { es: { title: 'Safety, en español', text: 'Usa casco' } };
    const post = await mustRead(admin, { text: MARKUP, mailing: 'text', translations });
    const { subject, text } = (await mailOf(sue))[1];
    assert.match(`${subject} ${text}`, /en español.*Usa casco/s);
    assert.match((await pagesAt(admin, `/posts/${post.id}/poster?language=es`))[0], /Usa casco/);
    const [byTitle, inFull, ...more] = await mailOf(ann);
    assert.deepEqual([byTitle.subject, inFull.subject, more], ['Picnic', 'Must read: Safety', []]);
    assert.doesNotMatch(byTitle.text, /4417/);
    assert.ok(inFull.text.includes(MARKUP));
    assert.equal((await admin.get(`/posts/${post.id}/reach`)).seen, 0);
});

test('a newcomer finds what they owe on top of their inbox, and is mailed it, once', async () => {
    const { admin, north, south, hire, sue } = await twoSites();
    await mustRead(admin, { audienceSiteIds: [north.id] });
    const news = await announce(admin, 'Soon', { title: 'Picnic', audienceSiteIds: [north.id] });
    await announce(admin, 'Later', { title: 'Menu' });
    await hub.settle();
    const joiner = await hire({ siteId: north.id });
    for (const { id: siteId } of [north, south, north]) {
        await admin.patch(`/people/${sue.id}`, { siteId });
        await hub.settle();
    }
    const titlesOf = async (person) => (await noticesOf(person)).map(({ title }) => title);
    assert.deepEqual(await titlesOf(sue), ['Must read: Safety', 'Menu']);
    assert.deepEqual([(await mailOf(sue)).length, (await mailOf(joiner)).length], [1, 1]);

    await admin.patch(`/people/${sue.id}`, { siteId: south.id });
    await admin.patch(`/posts/${news.id}`, { audienceSiteIds: idsOf(north, south) });
    await hub.settle();
    assert.deepEqual(await titlesOf(sue), ['Picnic', 'Menu']);
});

const QUESTIONS = [
    {
        text: 'What goes on your head?',
        choices: ['A cap', 'A helmet'],
        right: 1,
        translations: { es: { text: '¿Qué?', choices: ['Gorra', 'Casco'] } },
    },
    { text: 'Where?', choices: ['Hall 2', 'The canteen', 'At home'], right: 0 },
];

test('questions must be answered rightly, and no reader is sent the right answers', async () => {
    const { admin, ann } = await twoSites();
    await assert.rejects(announce(admin, 'No', { questions: QUESTIONS }), { status: 400 });
    await assert.rejects(mustRead(admin, { questions: [{ ...QUESTIONS[0], right: 2 }] }), { status: 400 });
    await assert.rejects(mustRead(admin, { questions: [{ ...QUESTIONS[0], choices: ['A', 'B', 'C'] }] }), {
        status: 400,
    });
    await assert.rejects(admin.post('/post-templates', { content: { text: 'No', questions: QUESTIONS } }), {
        status: 400,
    });
    const listener = await hub.listen(ann, 'feed');
    const post = await mustRead(admin, { questions: QUESTIONS });
    const url = `/posts/${post.id}`;
    assert.deepEqual(
        [post.rightChoices, (await admin.get(url)).rightChoices],
        [
            [1, 0],
            [1, 0],
        ],
    );
    await admin.get('/posts');
    for (const reply of [await listener.next('post.created'), await ann.get('/posts'), await ann.get(url)]) {
        assert.match(JSON.stringify(reply), /A helmet.*Casco/);
        assert.doesNotMatch(JSON.stringify(reply), /"right(Choices)?":[^n]/);
    }

    const answer = (choices, version = 1) => ann.post(`${url}/acknowledge`, { version, choices });
    await assert.rejects(answer(), { code: 'questions_unanswered' });
    await assert.rejects(answer([1, 2]), { code: 'wrong_answers', message: /question 2 is not right/ });
    assert.equal((await admin.get(`${url}/reach`)).acknowledged, 0);
    await admin.patch(url, { questions: [QUESTIONS[1]], askAgain: false });
    await assert.rejects(answer([0]), { code: 'version_outdated' });
    await answer([0], 2);
    assert.deepEqual((await admin.get(`${url}/confirmations`)).items[0].remarks, [
        'Answered 1 question rightly',
    ]);
});

test('misses count first tries only, and move five people at a time', async () => {
    const { admin, hire } = await hub.company();
    const people = await Promise.all(Array.from({ length: 6 }, () => hire()));
    const url = `/posts/${(await mustRead(admin, { questions: QUESTIONS })).id}`;
    async function shown() {
        const { tries, items } = (await admin.get(`${url}/reach`)).questions;
        return [tries, ...items.map(({ text, missed }) => `${text} ${missed}`)].join();
    }
    const none = await shown();
    const steps = [];
    for (const [at, person] of people.entries()) {
        for (const choices of [
            [at === 0 ? 0 : 1, 1],
            [0, 2],
        ])
            await assert.rejects(person.post(`${url}/acknowledge`, { version: 1, choices }));
        steps.push(await shown());
    }
    const five = '5,Where? 5,What goes on your head? 1';
    assert.deepEqual(steps, [none, none, none, none, five, five]);
    await admin.patch(url, { questions: [QUESTIONS[0]] });
    assert.equal(await shown(), '0,What goes on your head? 0');
});

test('the trends count who saw it in an hour, a day and a week, and name the hardest site first', async () => {
    const { admin, hire, north, south, ann, sue } = await twoSites();
    const [bob, cat] = [await hire({ siteId: north.id }), await hire({ siteId: south.id })];
    const post = await announce(admin, 'For all', { title: 'Picnic' });
    await announce(admin, 'For two', { title: 'Menu', audienceSiteIds: [south.id] });
    for (const [person, wait] of [
        [sue, 0],
        [cat, 2 * HOUR],
        [ann, 2 * DAY],
        [bob, 6 * DAY],
    ]) {
        await hub.travel(wait);
        await see(person, post);
    }
    await hire({ siteId: south.id });
    const trends = await admin.get('/reach-trends');
    const figures = ({ title, name, audience, hour, day, week }) =>
        [title ?? name, audience, hour, day, week].join();
    assert.deepEqual(trends.announcements.map(figures), ['Menu,2,,0,0', 'Picnic,5,1,2,3']);
    assert.deepEqual(trends.sites.map(figures), ['North,3,,0,1', 'South,4,,2,2']);
    await admin.post(`/people/${sue.id}/deactivate`);
    assert.deepEqual(await admin.get('/reach-trends'), trends);
    const old = { askedAt: later(hub.ctx.now(), -91 * DAY) };
    await hub.ctx.transaction((tx) => amendSubjects(tx, [post.id], old));
    assert.deepEqual((await admin.get('/reach-trends')).announcements.map(figures), ['Menu,2,,0,0']);
});

test('a backlog of first weeks is measured a few at a time, so that it does not crowd out the feed', async () => {
    const { admin } = await hub.company();
    const ids = [];
    for (let count = 0; count < 7; count++) ids.push((await announce(admin, 'Old news')).id);
    await hub.ctx.transaction((tx) => amendSubjects(tx, ids, { askedAt: later(hub.ctx.now(), -8 * DAY) }));
    const subjects = hub.ctx.db
        .selectFrom('trackedSubjects')
        .select('subjectId')
        .where('subjectId', 'in', ids);
    const waiting = async () => (await subjects.where('firstWeek', 'is', null).execute()).length;
    await hub.travel(HOUR);
    assert.ok((await waiting()) >= 2);
    for (let run = 0; run < 10; run++) await hub.travel(HOUR);
    assert.equal(await waiting(), 0);
});
