import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY, dayIn, shiftDay } from '../../../rules/days.js';
import { moveToPostgres } from '../../backup/move.js';
import { emptyPlace, quietly, settingsOf } from '../../testing/contents.js';
import { EVERYONE, bytesAt, handOut, pagesIn, unzip, uploadPdf } from '../../testing/documents.js';
import { startHub } from '../../testing/hub.js';
import { announce, noticesOf, twoDepartments } from '../../testing/posts.js';
import { runCli } from '../../testing/process.js';
import { suiteHub } from '../../testing/suite.js';
import { rareWord, tracesOf } from '../../testing/traces.js';
import { verifyRecords } from './index.js';

const hub = await suiteHub();
const flags = { data: hub.ctx.settings.data, databaseUrl: hub.ctx.settings.databaseUrl };

const mustRead = (hr, text, more) => announce(hr, text, { title: 'Safety', requiresAck: true, ...more });
const urlOf = (subject) => `/${subject.category ? 'documents' : 'posts'}/${subject.id}`;
const confirm = (person, subject) =>
    person.post(`${urlOf(subject)}/acknowledge`, { version: subject.version });
const itemsOf = async (person, url) => (await person.get(url)).items;
const fetched = async (person, url) => bytesAt((await person.get(url)).url);

async function titlesToldTo(person) {
    await hub.settle();
    return (await noticesOf(person)).map(({ title }) => title);
}

const textOf = async (bytes) => (await pagesIn(hub.ctx, bytes)).join(' ');

const certificateOf = async (person, url) => textOf(await fetched(person, `${url}/certificate`));

test('the record keeps every version that a leaver or a mover confirmed', async () => {
    const { admin, hire, sales, legal, sam } = await twoDepartments(hub, { timeZone: 'Asia/Tokyo' });
    const inSales = (fullName) => hire({ fullName, departmentId: sales.id });
    const [leaver, mover] = [await inSales('Олена Їжак'), await inSales('王小明')];
    const first = await mustRead(admin, 'Wear a helmet', { audienceDeptIds: [sales.id] });
    const url = urlOf(first);
    const { acknowledgedAt } = await confirm(leaver, first);
    await confirm(sam, first);
    await confirm(mover, first);
    await confirm(mover, await admin.patch(url, { text: 'Wear boots too' }));
    await admin.post(`/people/${leaver.id}/deactivate`);
    await admin.patch(`/people/${mover.id}`, { departmentId: legal.id });

    const lines = (await itemsOf(admin, `${url}/confirmations`)).reverse();
    assert.deepEqual(
        lines.map(({ number, employeeId, version }) => [number, employeeId, version]),
        [leaver, sam, mover, mover].map(({ id }, index) => [index + 1, id, index < 3 ? 1 : 2]),
    );
    assert.equal(lines[0].confirmedAt, acknowledgedAt);
    assert.equal(new Set(lines.map(({ contentHash }) => contentHash)).size, 2);

    const { audience, acknowledged, apart } = await admin.get(`${url}/reach`);
    assert.deepEqual([audience, acknowledged, apart], [1, 0, 2]);
    const gone = await itemsOf(admin, `${url}/reach/people?standing=apart`);
    assert.deepEqual(gone.map(({ standing }) => standing).sort(), ['left', 'moved']);
    const csv = String(await fetched(admin, `${url}/reach/export`));
    assert.match(csv, /"Sam Reis",.*"Has not seen it",("")?,("")?,("")?,"[\d :-]+","1","2"/);
    assert.match(csv, /"Олена Їжак",.*"Left the company"/);

    const inTokyo = new Date(Date.parse(acknowledgedAt) + 9 * 3600_000)
        .toISOString()
        .slice(0, 19)
        .replace('T', ' ');
    const certificate = await certificateOf(admin, url);
    assert.match(
        certificate,
        new RegExp(`Version 1: 3 .*Wear a helmet.*Олена Їжак \\S+ ${inTokyo} 1 Left the company`),
    );
    assert.match(certificate, /Version 2: 1 confirmation .*Wear boots too.*王\s?小\s?明/);
    assert.ok(certificate.includes(`Latest hash ${lines[3].hash}`));

    const own = await itemsOf(mover, `/people/${mover.id}/confirmations`);
    assert.deepEqual(
        own.map(({ title, version, isOutdated }) => [title, version, isOutdated]),
        [
            ['Safety', 2, false],
            ['Safety', 1, true],
        ],
    );
    const owed = (person) => itemsOf(admin, `/people/${person.id}/attention`).then(({ length }) => length);
    assert.deepEqual(await Promise.all([sam, mover, leaver].map(owed)), [1, 0, 0]);
    const [[name, pdf], ...others] = Object.entries(await unzip(await fetched(sam, '/document-archives')));
    assert.deepEqual([name, others], ['Confirmations - Sam Reis.pdf', []]);
    assert.match(await textOf(pdf), /Sam Reis.*Safety.*Version 1 .*Wear a helmet/);
});

const MAKERS = {
    announcement: {
        make: (hr, terms) => mustRead(hr, 'One', terms),
        change: (hr, subject) => hr.patch(urlOf(subject), { text: rareWord() }),
    },
    document: {
        make: (hr, terms) => handOut(hr, { ...EVERYONE, requiresAck: true, ...terms }),
        change: async (hr, subject) =>
            hr.post(`${urlOf(subject)}/versions`, { fileId: await uploadPdf(hr, 'Two') }),
    },
};

for (const [kind, { make, change }] of Object.entries(MAKERS))
    test(`the terms of an announcement and a document are the same: ${kind}`, async () => {
        const { admin, sam, lea } = await twoDepartments(hub);
        const today = dayIn('UTC', hub.ctx.now());
        await assert.rejects(make(admin, { ackDueDay: '2001-01-01' }), { status: 400, message: /past/ });
        await assert.rejects(make(admin, { requiresAck: false, ackDueDay: today }), { status: 400 });
        const subject = await make(admin, { ackDueDay: today });
        const owing = () =>
            Promise.all([sam, lea, admin].map(async (one) => (await itemsOf(one, '/attention')).length));
        const unread = async () => {
            await hub.settle();
            return Promise.all([sam, lea].map(async (one) => (await one.get('/notifications')).unreadCount));
        };
        const set = (requiresAck) => admin.patch(urlOf(subject), { requiresAck });
        await hub.settle();
        await confirm(sam, subject);
        await lea.post('/notifications/read');

        await hub.travel(2 * DAY);
        assert.equal(
            (
                await admin.patch(urlOf(subject), {
                    title: 'Renamed',
                    ...(kind === 'announcement' && { askAgain: false }),
                })
            ).ackDueDay,
            today,
        );
        await set(false);
        assert.equal((await set(true)).ackDueDay, null);
        assert.deepEqual(
            [await owing(), await unread()],
            [
                [0, 1, 0],
                [0, 1],
            ],
        );

        await set(false);
        await change(admin, subject);
        await admin.patch(urlOf(subject), { requiresAck: true, ackDueDay: shiftDay(today, 3) });
        assert.deepEqual(
            [await owing(), await unread()],
            [
                [1, 1, 0],
                [1, 1],
            ],
        );
        assert.equal((await change(admin, subject)).ackDueDay, shiftDay(today, 3));
        await hub.travel(2 * DAY);
        assert.equal((await change(admin, subject)).ackDueDay, null);
    });

test('someone who joins or moves in is told of what they have yet to confirm, once', async () => {
    const { admin, hire, group, sales, sam, lea } = await twoDepartments(hub);
    const night = await group('Night shift');
    await confirm(sam, await mustRead(admin, 'One', { audienceDeptIds: [sales.id] }));
    await announce(admin, 'Picnic', { audienceDeptIds: [sales.id] });
    await handOut(admin, { audience: { groupIds: [night.id] }, requiresAck: true });
    await hub.settle();

    assert.deepEqual(await titlesToldTo(await hire({ departmentId: sales.id })), ['Must read: Safety']);
    assert.deepEqual(await titlesToldTo(lea), []);
    await admin.patch(`/people/${lea.id}`, { groupIds: [night.id] });
    await hub.settle();
    await admin.patch(`/people/${lea.id}`, { departmentId: sales.id });
    assert.deepEqual(await titlesToldTo(lea), ['Must read: Safety', 'New document to confirm']);
});

test('a holder of a right finds only their own people and subjects in the record', async () => {
    const { admin, hire, site, grant } = await hub.company();
    const [north, south] = [await site('North'), await site('South')];
    const atNorth = (fullName) => hire({ fullName, siteId: north.id });
    const [boss, stayer, mover] = [
        await hire({ siteId: south.id }),
        await atNorth('Stay Er'),
        await atNorth('Mo Ver'),
    ];
    await grant(boss, { permission: 'announce', siteIds: [north.id] });
    const own = await mustRead(boss, 'North only', { audienceSiteIds: [north.id] });
    const wider = await mustRead(admin, 'Private', { audienceEmployeeIds: [stayer.id, admin.id] });
    const contract = await handOut(admin, { employeeId: stayer.id, requiresAck: true });
    await mustRead(admin, 'Owed', { audienceEmployeeIds: [stayer.id, admin.id] });
    const listener = await hub.listen(boss, 'reach');
    for (const subject of [wider, contract, own]) await confirm(stayer, subject);
    await confirm(mover, own);
    await admin.patch(`/people/${mover.id}`, { siteId: south.id });

    const heard = (await listener.events()).filter(({ type }) => type === 'reach.updated');
    assert.deepEqual([...new Set(heard.map(({ data }) => data.subjectId))], [own.id]);
    const idsIn = async (url, field) => (await itemsOf(boss, url)).map((item) => item[field]);
    assert.deepEqual(await idsIn(`${urlOf(own)}/confirmations`, 'employeeId'), [stayer.id]);
    assert.deepEqual(await idsIn(`/people/${stayer.id}/confirmations`, 'subjectId'), [own.id]);
    assert.deepEqual(await idsIn(`/people/${stayer.id}/attention`, 'subjectId'), []);
    assert.equal((await boss.get(`${urlOf(own)}/reach`)).apart, 0);
    const printed = [
        String(await fetched(boss, `${urlOf(own)}/reach/export`)),
        await certificateOf(boss, urlOf(own)),
        await certificateOf(boss, `/people/${stayer.id}`),
    ];
    for (const text of printed)
        assert.deepEqual([/Stay Er/.test(text), /Mo Ver|Private|Contract/.test(text)], [true, false]);
    for (const url of [`/people/${mover.id}/confirmations`, `${urlOf(wider)}/certificate`])
        await assert.rejects(boss.get(url), { status: 404 });
});

test('verify names the first line that was altered or removed', async () => {
    const { id: companyId, admin, hire } = await hub.company({ name: 'Tampered' });
    const post = await mustRead(admin, 'Agreed');
    const people = await Promise.all([1, 2, 3].map(() => hire()));
    await Promise.all(people.map((person) => confirm(person, post)));
    const [last, second] = await itemsOf(admin, `${urlOf(post)}/confirmations`);

    const line = (number) => (eb) => eb.and({ companyId, number });
    const remove = (number) => (db) => db.deleteFrom('recordLines').where(line(number)).execute();
    const moveHeadBack = (db) =>
        db
            .updateTable('recordHeads')
            .set({ number: 2, hash: second.hash })
            .where('companyId', '=', companyId)
            .execute();
    async function faultAfter(...changes) {
        const undone = await hub.ctx
            .transaction(async (tx) => {
                for (const change of changes) await change(tx.db);
                throw Object.assign(new Error('undo'), { results: await verifyRecords(tx) });
            })
            .catch((error) => error);
        return undone.results.find(({ name }) => name === 'Tampered').fault;
    }
    const backdate = (db) =>
        db.updateTable('recordLines').set({ confirmedAt: '2001' }).where(line(2)).execute();
    const reword = (db) =>
        db.updateTable('subjectVersions').set({ text: 'No' }).where('subjectId', '=', post.id).execute();
    assert.equal(await faultAfter(), undefined);
    assert.equal(await faultAfter(backdate), 'line 2 has been altered');
    assert.equal(await faultAfter(remove(2)), 'line 2 has been removed');
    assert.equal(await faultAfter(remove(3)), 'line 3 has been removed');
    assert.equal(await faultAfter(moveHeadBack), 'line 3 was not added by HR Hub');
    assert.match(await faultAfter(remove(3), moveHeadBack), /^line 3 is missing/);
    assert.match(await faultAfter(reword), /^line 1 names a version that has been altered/);

    const sound = await runCli(['verify', '--hash', last.hash], flags);
    assert.equal(sound.code, 0);
    assert.match(sound.stdout, /Tampered: holds to line 3.*That hash is line 3 of Tampered/s);
    await hub.ctx.transaction(({ db }) => remove(3)(db));
    const broken = await runCli(['verify'], flags);
    assert.equal(broken.code, 1);
    assert.match(broken.stdout, /Tampered: line 3 has been removed/);
});

// After the commands: reading the data folder from this process gives up its locks on the database.
test('deleting keeps what was confirmed and nothing else, and a recall leaves only the hash', async () => {
    const { admin, sam } = await twoDepartments(hub, { name: 'Deleters' });
    const [unread, unconfirmed, wrong] = [rareWord(), rareWord(), rareWord()];
    const [keptId, droppedId] = [await uploadPdf(admin, 'Old'), await uploadPdf(admin, 'New')];
    const post = await mustRead(admin, 'Agreed', { fileIds: [keptId] });
    await confirm(sam, post);
    await admin.patch(urlOf(post), { title: unconfirmed, text: unconfirmed, fileIds: [droppedId] });
    await admin.delete(urlOf(post));
    await admin.delete(urlOf(await mustRead(admin, unread, { title: unread })));
    await admin.delete(urlOf(await handOut(admin, { ...EVERYONE, title: unread, requiresAck: true })));

    const policy = await handOut(admin, { ...EVERYONE, title: 'Policy', requiresAck: true });
    await confirm(sam, policy);
    await admin.delete(urlOf(policy));
    for (const fileId of [keptId, policy.fileId]) {
        assert.match(String(await fetched(admin, `/files/${fileId}/link`)), /^%PDF/);
        await assert.rejects(sam.get(`/files/${fileId}/link`), { status: 404 });
    }
    await assert.rejects(admin.get(`/files/${droppedId}/link`), { status: 404 });
    await assert.rejects(sam.get(urlOf(post)), { status: 404 });
    const deleted = await itemsOf(admin, '/deleted-must-reads');
    assert.deepEqual(
        deleted.map(({ title }) => title),
        ['Policy', 'Safety'],
    );
    assert.equal((await admin.get(`${urlOf(post)}/reach`)).keptFiles[0].fileId, keptId);
    assert.match(
        await certificateOf(admin, urlOf(post)),
        /Deleted, and kept for the record.*Agreed.*Sam Reis/,
    );

    const { id: fileId } = await admin.upload(
        'document',
        `${wrong}.pdf`,
        await fetched(admin, `/files/${keptId}/link`),
    );
    const contract = await admin.post('/documents', {
        ...{ fileId, title: 'Contract', category: 'contract' },
        ...{ employeeId: sam.id, requiresAck: true },
    });
    await confirm(sam, contract);
    await admin.post(`${urlOf(contract)}/recall`);
    assert.match(await certificateOf(admin, urlOf(contract)), /File Erased File’s SHA-256 [\da-f]{64}/);
    for (const word of [unread, unconfirmed, wrong]) assert.deepEqual(await tracesOf(hub, word), []);
    assert.equal((await verifyRecords(hub.ctx)).find(({ name }) => name === 'Deleters').number, 3);
});

test('the confirmations of 0.1.0 open the record, marked as made before it', async () => {
    const place = await emptyPlace();
    await cp(new URL('../../testing/releases/0.1.0/data', import.meta.url), place.data, { recursive: true });
    if (place.databaseUrl) await moveToPostgres(settingsOf(place), quietly);
    const { ctx, close } = await startHub(place);
    try {
        const lines = await ctx.db.selectFrom('recordLines').selectAll().orderBy('number').execute();
        const receipts = await ctx.db
            .selectFrom('receipts')
            .selectAll()
            .where('acknowledgedAt', 'is not', null)
            .execute();
        assert.ok(receipts.length > 0);
        assert.deepEqual(
            lines.map(({ kind, confirmedAt }) => [kind, confirmedAt]),
            receipts.map(({ acknowledgedAt }) => ['carried', acknowledgedAt]).sort(),
        );
        const [{ fault, number }] = await verifyRecords(ctx);
        assert.deepEqual([fault, number], [undefined, receipts.length]);
        const versions = await ctx.db.selectFrom('subjectVersions').selectAll().execute();
        assert.ok(versions.every(({ text, files }) => text || files[0].sha256));
    } finally {
        await close();
    }
});
