import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, dayIn, instantIn, shiftDay } from '../../../rules/days.js';
import { makePdf } from '../../demo/pdf.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

/** A company whose Sales department is the audience of `announce`. */
async function salesCompany(fields) {
    const company = await hub.company(fields);
    const [sales, legal] = [await company.department('Sales'), await company.department('Legal')];
    const announce = (more) =>
        company.admin.post('/posts', {
            text: 'Wear a helmet',
            title: 'Safety',
            isAnnouncement: true,
            requiresAck: true,
            audienceDeptIds: [sales.id],
            ...more,
        });
    const seller = (fullName) => company.hire({ departmentId: sales.id, ...(fullName && { fullName }) });
    return { ...company, sales, legal, announce, seller };
}

const see = (person, { id, version }) => person.post('/seen', { subjects: [{ id, version }] });
const confirm = (person, { id, version }) => person.post(`/posts/${id}/acknowledge`, { version });
const waiting = async (person) => (await person.get('/attention')).items.map(({ title }) => title);
const remindersOf = async (person) =>
    (await person.get('/notifications')).items.filter(({ kind }) => kind === 'reminder');

async function countsOf(hr, { id }) {
    const { audience, seen, acknowledged, told } = await hr.get(`/posts/${id}/reach`);
    const listed = (await hr.get('/announcements')).items.find((post) => post.id === id);
    assert.deepEqual(listed.reach, { audience, seen, acknowledged, told });
    return [audience, seen, acknowledged];
}

test('each missing person has a reason, and only they are reminded', async () => {
    const { admin, invite, sales, announce, seller } = await salesCompany();
    await invite({ fullName: 'A Invited', departmentId: sales.id });
    const names = ['B Away', 'C Connected', 'D Caller', 'E Reader', 'F Done'];
    const [away, connected, caller, reader, done] = await Promise.all(names.map(seller));
    await away.get('/me');
    await hub.travel(DAY);
    const post = await announce();
    await hub.listen(connected);
    await caller.get(`/posts/${post.id}`);
    await see(reader, post);
    await confirm(done, post);
    await hub.travel(DAY);

    const people = async (query = '') => (await admin.get(`/posts/${post.id}/reach/people?${query}`)).items;
    assert.deepEqual(
        (await people()).map(({ standing }) => standing),
        ['never_signed_in', 'not_online', 'not_seen', 'not_seen', 'not_confirmed', 'confirmed'],
    );
    assert.equal((await people('standing=missing')).length, 5);
    assert.deepEqual(
        (await people('standing=done')).map(({ fullName }) => fullName),
        ['F Done'],
    );
    assert.deepEqual(
        (await people('q=CALLÉR')).map(({ id }) => id),
        [caller.id],
    );
    const tally = {
        audience: 6,
        seen: 2,
        acknowledged: 1,
        told: 0,
        missing: { never_signed_in: 1, not_online: 1, not_seen: 2, not_confirmed: 1 },
        remindable: { never_signed_in: 0, not_online: 1, not_seen: 2, not_confirmed: 1 },
    };
    const { departments, missing } = await admin.get(`/posts/${post.id}/reach`);
    assert.deepEqual([departments, missing], [[{ ...tally, id: sales.id, name: 'Sales' }], tally.missing]);

    const once = { id: randomUUID() };
    const replies = await Promise.all([1, 2].map(() => admin.post(`/posts/${post.id}/remind`, once)));
    assert.deepEqual(
        replies.map(({ reminded }) => reminded),
        [4, 4],
    );
    assert.equal((await admin.post(`/posts/${post.id}/remind`, { standing: 'not_online' })).reminded, 1);
    await hub.settle();
    const received = await Promise.all([away, reader, done].map(remindersOf));
    assert.deepEqual(
        received.map(({ length }) => length),
        [2, 1, 0],
    );
    assert.equal(received[1][0].title, 'Reminder: Safety');
});

test('nothing that HR reads moves when someone comes online and logs a mood', async () => {
    const { admin, announce, seller } = await salesCompany({ timeZone: 'Asia/Tokyo' });
    const person = await seller();
    await person.get('/me');
    const lastDay = dayIn('Asia/Tokyo', hub.ctx.now());
    await hub.travel(DAY);
    const post = await announce();
    const read = () =>
        Promise.all(['reach', 'reach/people'].map((part) => admin.get(`/posts/${post.id}/${part}`)));
    await hub.travel(DAY);
    const before = await read();
    const listener = await hub.listen(admin, 'reach');
    await hub.listen(person);
    await person.put('/mood', { score: 1, anonymous: true });
    assert.deepEqual([await read(), await listener.events()], [before, []]);
    assert.deepEqual([before[1].items[0].standing, before[1].items[0].onlineDay], ['not_online', lastDay]);

    await hub.travel(DAY);
    assert.equal((await read())[1].items[0].standing, 'not_seen');
    await see(person, post);
    assert.doesNotMatch(JSON.stringify((await read())[1]), /T\d\d:\d\d/);
});

test('reach breaks down by site and group, worst first, and does not count the author as missing', async () => {
    const { admin, hire, site, group } = await hub.company();
    const [north, south] = [await site('North'), await site('South')];
    const [aid, night] = [await group('First aid'), await group('Night')];
    const done = await hire({ siteId: north.id, groupIds: [aid.id, night.id] });
    const late = await hire({ siteId: south.id, groupIds: [night.id] });
    const post = await admin.post('/posts', { text: 'All', isAnnouncement: true, requiresAck: true });
    await see(admin, post);
    await confirm(done, post);
    assert.deepEqual([await countsOf(admin, post), await waiting(admin)], [[2, 1, 1], []]);

    const { sites, groups } = await admin.get(`/posts/${post.id}/reach`);
    const shares = (units) => units.map((one) => `${one.name} ${one.acknowledged}/${one.audience}`);
    assert.deepEqual(
        [...shares(sites), ...shares(groups)],
        ['South 0/1', 'North 1/1', 'Night 1/2', 'First aid 1/1'],
    );
    const listed = async (query) =>
        (await admin.get(`/posts/${post.id}/reach/people?${query}`)).items.map(({ id }) => id);
    assert.deepEqual(await listed(`groupId=${night.id}&standing=missing`), [late.id]);
    assert.deepEqual([await listed(`siteId=${north.id}`), await listed('groupId=none')], [[done.id], []]);
    assert.equal((await admin.post(`/posts/${post.id}/remind`, { groupId: aid.id })).reminded, 0);
    assert.equal((await admin.post(`/posts/${post.id}/remind`, { siteId: south.id })).reminded, 1);
});

test('a confirmation belongs to a version', async () => {
    const { admin, announce, seller } = await salesCompany();
    const [early, late] = [await seller(), await seller()];
    const first = await announce();
    const { acknowledgedAt } = await confirm(early, first);
    await hub.travel(1000);
    assert.equal((await confirm(early, first)).acknowledgedAt, acknowledgedAt);

    await admin.patch(`/posts/${first.id}`, { text: 'Wear a helmet.', askAgain: false });
    await confirm(late, first);
    assert.deepEqual([await countsOf(admin, first), await waiting(early)], [[2, 2, 2], []]);

    const third = await admin.patch(`/posts/${first.id}`, { text: 'Wear boots too', askAgain: true });
    await assert.rejects(confirm(early, first), { status: 409, code: 'version_outdated' });
    await see(late, first);
    assert.deepEqual([await countsOf(admin, first), await waiting(early)], [[2, 0, 0], ['Safety']]);
    const stale = await early.get(`/posts/${first.id}`);
    assert.deepEqual([stale.acknowledgedAt, stale.acknowledgedVersion], [null, 1]);

    await assert.rejects(confirm(early, { ...third, version: 4 }), { status: 400 });
    await assert.rejects(confirm(early, { ...third, version: 2 ** 40 }), { status: 400 });
    await Promise.all([confirm(early, third), see(early, third), see(late, { ...third, version: 99 })]);
    assert.deepEqual(await countsOf(admin, first), [2, 2, 1]);
});

test('the audience is whoever is in it now', async () => {
    const { admin, hire, sales, legal, announce, seller } = await salesCompany();
    const [mover, leaver] = [await seller(), await seller()];
    const post = await announce();
    await Promise.all([confirm(mover, post), confirm(leaver, post), confirm(admin, post)]);
    assert.deepEqual(await countsOf(admin, post), [2, 2, 2]);

    const joiner = await seller();
    assert.deepEqual([await countsOf(admin, post), await waiting(joiner)], [[3, 2, 2], ['Safety']]);
    await admin.patch(`/people/${mover.id}`, { departmentId: legal.id });
    assert.deepEqual(await countsOf(admin, post), [2, 1, 1]);
    await admin.post(`/people/${leaver.id}/deactivate`);
    assert.deepEqual(await countsOf(admin, post), [1, 0, 0]);
    await admin.patch(`/people/${mover.id}`, { departmentId: sales.id });
    assert.deepEqual(await countsOf(admin, post), [2, 1, 1]);

    await hire();
    await admin.patch(`/posts/${post.id}`, { audienceDeptIds: null });
    assert.deepEqual(await countsOf(admin, post), [4, 2, 2]);
    const { departments } = await admin.get(`/posts/${post.id}/reach`);
    assert.deepEqual(
        departments.map(({ name, audience }) => [name, audience]),
        [
            ['Sales', 2],
            [null, 2],
        ],
    );
    assert.equal((await admin.post(`/posts/${post.id}/remind`, { departmentId: 'none' })).reminded, 1);
    assert.equal((await admin.post(`/posts/${post.id}/remind`, { departmentId: legal.id })).reminded, 0);
});

test('after any run of moves, receipts and audience changes, the counts match a tally kept by hand', async () => {
    const { admin, hire, sales, legal, announce } = await salesCompany();
    const people = await Promise.all([1, 2, 3, 4].map(() => hire()));
    const places = new Map(people.map((person) => [person, null]));
    const steps = fc.array(
        fc.record({
            act: fc.constantFrom('move', 'see', 'confirm', 'address'),
            index: fc.nat(people.length - 1),
            departmentId: fc.constantFrom(sales.id, legal.id, null),
        }),
        { minLength: 8, maxLength: 14 },
    );
    async function check(run) {
        const post = await announce({ audienceDeptIds: null });
        const [seen, confirmed] = [new Set(), new Set()];
        let addressed = null;
        const isIn = (person) => !addressed || places.get(person) === addressed;
        for (const { act, index, departmentId } of run) {
            const person = people[index];
            if (act === 'move') {
                await admin.patch(`/people/${person.id}`, { departmentId });
                places.set(person, departmentId);
            } else if (act === 'address') {
                addressed = departmentId;
                await admin.patch(`/posts/${post.id}`, { audienceDeptIds: addressed && [addressed] });
            } else if (isIn(person)) {
                await (act === 'see' ? see : confirm)(person, post);
                seen.add(person);
                if (act === 'confirm') confirmed.add(person);
            }
        }
        const expected = [places.keys(), seen, confirmed].map((group) => [...group].filter(isIn).length);
        assert.deepEqual(await countsOf(admin, post), expected);
    }
    await fc.assert(fc.asyncProperty(steps, check), { seed: 3, numRuns: 12, endOnFailure: true });
});

test('a document for one person waits for that person alone', async () => {
    const { admin, hire } = await hub.company();
    const [owner, colleague] = [await hire(), await hire()];
    const { id: fileId } = await admin.upload('document', 'contract.pdf', await makePdf(['Contract']));
    const fields = { fileId, title: 'Contract', category: 'contract', requiresAck: true };
    const { id } = await admin.post('/documents', { ...fields, employeeId: owner.id });
    assert.deepEqual(await Promise.all([owner, colleague, admin].map(waiting)), [['Contract'], [], []]);
    await owner.get(`/files/${fileId}/link`);
    const { audience, missing } = await admin.get(`/documents/${id}/reach`);
    assert.deepEqual([audience, missing.not_confirmed], [1, 1]);
    await assert.rejects(colleague.post(`/documents/${id}/acknowledge`, { version: 1 }), { status: 404 });
    await owner.post(`/documents/${id}/acknowledge`, { version: 1 });
    assert.deepEqual(await waiting(owner), []);
});

test('what waits is listed soonest due first, live, and only for those it is addressed to', async () => {
    const { admin, announce, seller } = await salesCompany();
    const person = await seller();
    const [own, hr] = [await hub.listen(person), await hub.listen(admin, 'reach')];
    const today = dayIn('UTC', hub.ctx.now());
    const open = await announce({ title: 'Open' });
    const later = await announce({ title: 'Later', ackDueDay: shiftDay(today, 9) });
    await announce({ title: 'Soon', ackDueDay: shiftDay(today, 2) });
    const news = await announce({ title: 'News', requiresAck: false });
    await announce({ title: 'Draft', draft: true });

    const first = await person.get('/attention?limit=2');
    const second = await person.get(`/attention?limit=2&cursor=${first.nextCursor}`);
    assert.deepEqual(
        [...first.items, ...second.items].map(({ title }) => title),
        ['Soon', 'Later', 'Open'],
    );
    assert.deepEqual((await own.next('attention.added')).data, second.items[0]);
    assert.deepEqual(await waiting(admin), []);
    await assert.rejects(confirm(person, news), { status: 400 });

    const receipt = await confirm(person, open);
    assert.deepEqual((await own.next('receipt.updated')).data, receipt);
    assert.deepEqual((await hr.events()).findLast(({ type }) => type === 'reach.updated').data, {
        subjectType: 'post',
        subjectId: open.id,
    });
    await admin.patch(`/posts/${later.id}`, { requiresAck: false });
    await own.next('attention.changed');
    assert.deepEqual(await waiting(person), ['Soon']);
});

test('no one outside the audience, the role or the company gets through', async () => {
    const { admin, hire, announce, seller } = await salesCompany();
    const [insider, outsider, stranger] = [await seller(), await hire(), (await hub.company()).admin];
    const [post, draft] = [await announce(), await announce({ draft: true })];
    const plain = await insider.post('/posts', { text: 'Hello' });
    for (const [person, subject] of [
        [outsider, post],
        [stranger, post],
        [admin, draft],
        [insider, plain],
    ]) {
        assert.deepEqual(await see(person, subject), { receipts: [] });
        await assert.rejects(confirm(person, subject), { status: 404 });
    }
    for (const [person, status] of [
        [insider, 403],
        [stranger, 404],
    ]) {
        for (const part of ['reach', 'reach/people', 'reach/export'])
            await assert.rejects(person.get(`/posts/${post.id}/${part}`), { status });
        await assert.rejects(person.post(`/posts/${post.id}/remind`), { status });
        await assert.rejects(person.patch(`/posts/${post.id}/reach`, { autoRemind: false }), { status });
    }
    await assert.rejects(admin.get(`/documents/${post.id}/reach`), { status: 404 });
    const listener = await hub.listen(insider);
    listener.send({ type: 'subscribe', channel: 'reach' });
    assert.equal((await listener.next('error')).code, 'not_found');
    assert.deepEqual([await countsOf(admin, post), await waiting(outsider)], [[1, 0, 0], []]);
});

test('a hidden must-read asks nothing of anyone until it is restored', async () => {
    const { admin, announce, seller } = await salesCompany();
    const person = await seller();
    const post = await announce({ ackDueDay: shiftDay(dayIn('UTC', hub.ctx.now()), 5) });
    await admin.post(`/posts/${post.id}/hide`);
    const { isLive, remindAt } = await admin.get(`/posts/${post.id}/reach`);
    assert.deepEqual([isLive, remindAt, await waiting(person)], [false, null, []]);
    await assert.rejects(admin.post(`/posts/${post.id}/remind`), { status: 409 });
    await admin.post(`/posts/${post.id}/restore`);
    assert.deepEqual(await waiting(person), ['Safety']);
    assert.ok((await admin.get(`/posts/${post.id}/reach`)).remindAt);
});

test('the automatic reminder goes once, the morning before the due day, unless HR turns it off', async () => {
    const timeZone = 'Asia/Tokyo';
    const { admin, announce, seller } = await salesCompany({ timeZone });
    const [slow, prompt] = [await seller(), await seller()];
    const ackDueDay = shiftDay(dayIn(timeZone, hub.ctx.now()), 4);
    const [post, quiet] = [await announce({ ackDueDay }), await announce({ title: 'Quiet', ackDueDay })];
    await admin.patch(`/posts/${quiet.id}/reach`, { autoRemind: false });
    await confirm(prompt, post);
    const { remindAt } = await admin.get(`/posts/${post.id}/reach`);
    assert.equal(remindAt, instantIn(timeZone, shiftDay(ackDueDay, -1), '09:00'));

    await hub.travel(Date.parse(remindAt) - hub.ctx.nowMs() - HOUR);
    assert.deepEqual(await remindersOf(slow), []);
    await hub.travel(HOUR);
    await hub.ctx.registry.jobs['reach.remind'](hub.ctx, { subjectId: post.id });
    await admin.patch(`/posts/${post.id}`, { pinned: true });
    await hub.travel(3 * DAY);
    const [reminder, ...others] = await remindersOf(slow);
    assert.match(reminder.body, /^Please read and confirm this by \d+ \w+ \d{4}\.$/);
    assert.deepEqual([reminder.subjectId, others, await remindersOf(prompt)], [post.id, [], []]);
    const { reminders } = await admin.get(`/posts/${post.id}/reach`);
    assert.deepEqual(
        reminders.map(({ reminded, senderName }) => [reminded, senderName]),
        [[1, null]],
    );
});

test('the export lists everyone as text, and is audited', async () => {
    const { admin, announce, seller } = await salesCompany({ timeZone: 'Asia/Tokyo' });
    const [tricky] = [await seller('=HYPERLINK("x");+1'), await seller('Zoë Ñandú')];
    await hub.travel(1000);
    const post = await announce({ title: 'Sécurité: 1/2' });
    const { acknowledgedAt } = await confirm(tricky, post);

    const link = await admin.get(`/posts/${post.id}/reach/export`);
    assert.match(link.name, /^Reach - Sécurité.*\.csv$/);
    const bytes = Buffer.from(await (await fetch(link.url)).arrayBuffer());
    const [header, first, second, end] = String(bytes).split('\r\n');
    const local = new Date(Date.parse(acknowledgedAt) + 9 * HOUR)
        .toISOString()
        .slice(0, 16)
        .replace('T', ' ');
    assert.match(header, /^\ufeff"Employee number","Name",.*"Confirmed \(Asia\/Tokyo\)"/);
    assert.ok(
        first.includes(
            `"'=HYPERLINK(""x"");+1","${tricky.email}","Sales","Confirmed","${local.slice(0, 10)}","${local}","1"`,
        ),
    );
    assert.match(second, /"Zoë Ñandú",.*"Has not seen it"/);
    assert.equal(end, '');
    const { items } = await admin.get('/audit');
    assert.deepEqual(
        items.filter(({ action }) => action === 'reach.exported').map(({ subjectId }) => subjectId),
        [post.id],
    );
    assert.equal((await fetch(link.url.replace(post.id, (await announce()).id))).status, 404);
});
