import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, dayIn, shiftDay } from '../../../rules/days.js';
import { newInstallation, startHub } from '../../testing/hub.js';
import { suiteHub } from '../../testing/suite.js';
import { rareWord, tracesOf } from '../../testing/traces.js';

const hub = await suiteHub();

/** A company with departments of these sizes. `team.A[0]` is a person. */
async function office(sizes, server = hub) {
    const company = await server.company();
    const team = {};
    for (const [name, size] of Object.entries(sizes)) {
        const { id: departmentId } = await company.department(name);
        team[name] = await Promise.all(Array.from({ length: size }, () => company.hire({ departmentId })));
    }
    /** `[count, company average, covers, ...department averages]`. */
    async function look() {
        const { today, departments } = await company.admin.get('/climate');
        return [today.count, today.average, today.covers, ...departments.map(({ average }) => average)];
    }
    return { ...company, team, look };
}

const answer = (people, score, more) =>
    Promise.all(people.map((person) => person.put('/mood', { score, ...more })));

test('a figure needs five answers, and once seen moves only after five more people', async () => {
    const { admin, team, look } = await office({ A: 10 });
    assert.deepEqual(await look(), [0, null, 0, null]);
    await answer(team.A.slice(0, 4), 3);
    assert.deepEqual(await look(), [4, null, 0, null]);
    await answer([team.A[4]], 3);
    assert.deepEqual(await look(), [5, 3, 5, 3]);
    await answer([team.A[5]], 1);
    assert.deepEqual(await look(), [6, 3, 5, 3]);
    assert.equal((await admin.get('/console')).moodsToday, 6);

    // One person's many changes, an unchanged score and a change taken back are no cover.
    for (const score of [2, 5, 4, 2, 1]) await answer([team.A[5]], score);
    await answer(team.A.slice(0, 5), 3, { note: 'Only a note' });
    await answer(team.A.slice(0, 5), 5);
    await answer(team.A.slice(0, 5), 3);
    await answer(team.A.slice(6, 9), 4);
    assert.deepEqual(await look(), [9, 3, 5, 3]);
    await answer([team.A[0]], 5);
    assert.deepEqual(await look(), [9, 3.3, 9, 3.3]);
});

test('the smallest department gives way to a small remainder, which a later answer does not uncover', async () => {
    const { team, look } = await office({ A: 6, B: 5, C: 5 });
    await answer(team.A, 4);
    await answer(team.B, 2);
    await answer(team.C.slice(0, 4), 1);
    assert.deepEqual(await look(), [15, 2.5, 15, 4, null, null]);
    await answer([team.C[4]], 5);
    assert.deepEqual(await look(), [16, 2.5, 15, 4, null, null]);
});

test('the company and a department do not both move when one outsider is the difference', async () => {
    const { team, look } = await office({ A: 10, B: 6 });
    await answer([...team.A.slice(0, 5), ...team.B.slice(0, 5)], 3);
    assert.deepEqual(await look(), [10, 3, 10, 3, 3]);
    await answer([...team.A.slice(5), team.B[5]], 5);
    assert.deepEqual(await look(), [16, 3.8, 16, 3, 3]);
});

test('moving someone to another department moves no figure of that day', async () => {
    const { admin, team, look } = await office({ A: 6, B: 5 });
    await answer(team.A.slice(1), 4);
    await answer([team.A[0], ...team.B], 1);
    const before = await look();
    assert.deepEqual(before, [11, 2.4, 11, 3.5, 1.5]);
    await admin.patch(`/people/${team.A[0].id}`, { departmentId: team.B[0].departmentId });
    await answer([team.A[0]], 2);
    assert.deepEqual(await look(), before);
    await answer(team.B, 3);
    assert.deepEqual(await look(), [11, 3.4, 11, 3.5, 1.5]);
});

test('anonymous notes come in groups and in text order, and signed ones apart, without scores', async () => {
    const { admin, team } = await office({ A: 11 });
    const notes = async () => (await admin.get('/climate')).notes;
    await answer([team.A[10]], 1, { note: 'Ask me about shifts', anonymous: false });
    for (const [at, note] of ['d', 'b', 'c', 'a'].entries()) await answer([team.A[at]], 3, { note });
    assert.deepEqual(await notes(), []);
    await answer([team.A[4]], 3, { anonymous: false });
    assert.deepEqual(await notes(), ['a', 'b', 'c', 'd']);
    await answer([team.A[0]], 3);
    await answer(team.A.slice(5, 8), 3, { note: 'bb' });
    assert.deepEqual(await notes(), ['a', 'b', 'c']);
    await answer(team.A.slice(8, 10), 3);
    assert.deepEqual(await notes(), ['a', 'b', 'bb', 'bb', 'bb', 'c']);

    assert.doesNotMatch(JSON.stringify(await admin.get('/climate')), new RegExp(`Person|${team.A[1].id}`));
    const [{ id, day, author, ...rest }, ...more] = (await admin.get('/climate/signed-notes')).items;
    assert.deepEqual([author.id, rest, more], [team.A[10].id, { text: 'Ask me about shifts' }, []]);
    assert.deepEqual((await (await hub.company()).admin.get('/climate/signed-notes')).items, []);
});

test('a shown note stays when its writer signs, and one that is removed leaves no trace', async () => {
    const { admin, team } = await office({ A: 15 });
    const notes = async () => (await admin.get('/climate')).notes;
    const [signer, remover, rewriter] = team.A;
    const [removed, rewritten] = [rareWord(), rareWord()];
    await answer([signer], 3, { note: 'My manager shouts' });
    await answer([remover], 3, { note: removed });
    await answer([rewriter], 3, { note: rewritten });
    await answer(team.A.slice(3, 5), 3);
    assert.equal((await notes()).length, 3);

    await answer([signer], 3, { note: 'Thanks for the party', anonymous: false });
    await answer([remover], 3);
    await answer([rewriter], 2, { note: 'Second thoughts' });
    assert.deepEqual(await notes(), ['My manager shouts']);
    await answer(team.A.slice(5, 10), 3);
    assert.deepEqual(await notes(), ['My manager shouts', 'Second thoughts']);
    assert.deepEqual(await tracesOf(hub, removed, rewritten), []);
    assert.deepEqual(
        (await tracesOf(hub, 'My manager shouts')).filter((trace) => trace.includes('the table')),
        ['My manager shouts in the table climateDays'],
    );

    await answer([signer], 3, { note: 'My manager shouts' });
    await answer(team.A.slice(10), 3);
    assert.deepEqual(await notes(), ['My manager shouts', 'Second thoughts']);
});

test('the ends of the scale are bands, and a figure that leaves answers out says so', async () => {
    const { admin, team } = await office({ A: 10, B: 5, C: 6 });
    async function figures() {
        const { today, departments } = await admin.get('/climate');
        return [today, ...departments].map(({ average, band, heldBack }) =>
            [average, band, heldBack && 'held'].filter(Boolean).join(' '),
        );
    }
    await answer(team.A.slice(0, 5), 5);
    assert.deepEqual(await figures(), ['4.5 high', '4.5 high', '', '']);
    assert.equal((await admin.get('/climate')).trend.at(-1).average, 4.5);
    await answer(team.B.slice(0, 2), 1);
    assert.deepEqual(await figures(), ['4.5 high held', '4.5 high held', '', '']);
    await answer(team.B.slice(2), 1);
    assert.deepEqual(await figures(), ['3', '4.5 high', '1.5 low', '']);
    await answer([...team.A.slice(5, 7), ...team.C.slice(0, 3)], 2);
    assert.deepEqual(await figures(), ['2.7', '4.5 high held', '1.5 low', '']);
    await answer(team.C.slice(3, 5), 2);
    assert.equal((await figures())[3], 'held');
});

test("a day's departments and notes can be read after it has ended, seen or not", async () => {
    const { admin, team } = await office({ A: 5, B: 5 });
    const day = dayIn('UTC', hub.ctx.nowMs());
    await answer(team.A, 4, { note: 'Fine' });
    await answer(team.B, 2);
    await hub.travel(DAY);
    assert.deepEqual((await admin.get('/climate')).notes, []);
    const { today, departments, notes, trend } = await admin.get(`/climate?day=${day}`);
    assert.deepEqual(
        [
            today.day,
            today.count,
            trend.at(-1).average,
            departments.map(({ average }) => average),
            notes.length,
        ],
        [day, 10, 3, [4, 2], 5],
    );
    await assert.rejects(admin.get(`/climate?day=${shiftDay(day, 2)}`), { status: 400 });
});

test('as the count steps, nothing that HR can read about a person moves with it', async () => {
    const { admin, team } = await office({ A: 3 });
    const { id } = await admin.post('/posts', { text: 'News', isAnnouncement: true, requiresAck: true });
    async function aboutPeople() {
        await hub.settle();
        const urls = [`/posts/${id}/reach`, `/posts/${id}/reach/people`, '/people', '/audit'];
        return Promise.all(urls.map((url) => admin.get(url)));
    }
    const before = await aboutPeople();
    for (const person of team.A) {
        await hub.listen(person, 'feed');
        await answer([person], 2);
        assert.deepEqual(await aboutPeople(), before);
    }
});

test('only HR sees the climate, and its event is the count alone, sent for no change of an answer', async () => {
    const { admin, team } = await office({ A: 1 });
    const [hr, employee] = [await hub.listen(admin, 'climate'), await hub.listen(team.A[0])];
    employee.send({ type: 'subscribe', channel: 'climate' });
    await employee.next('error');
    await answer(team.A, 2, { note: 'Private' });
    assert.deepEqual(await hr.next('mood.updated'), { type: 'mood.updated', data: { count: 1 } });
    await answer(team.A, 4);
    assert.deepEqual([(await hr.events()).length, await employee.events()], [1, []]);
    for (const url of ['/climate', '/climate/signed-notes', '/console'])
        await assert.rejects(team.A[0].get(url), { status: 403 });
});

test('the trend keeps a figure as it was seen after its day ends, and late answers wait for a group', async () => {
    const { admin, team, look } = await office({ A: 10 });
    const day = dayIn('UTC', hub.ctx.nowMs());
    await answer(team.A.slice(0, 5), 3);
    await look();
    await answer([team.A[5]], 1);
    await answer(team.A.slice(0, 4), 5, { day: shiftDay(day, -1) });
    await answer(team.A.slice(0, 6), 1, { day: shiftDay(day, -2) });
    await answer(team.A.slice(0, 1), 5, { day: shiftDay(day, -2) });
    await hub.travel(DAY);
    async function lastDays() {
        const { trend } = await admin.get('/climate');
        assert.deepEqual([trend.length, trend[28].day], [30, day]);
        return trend.slice(-4).map(({ average, covers }) => `${average} of ${covers}`);
    }
    assert.deepEqual(await lastDays(), ['1.7 of 6', 'null of 0', '3 of 5', 'null of 0']);
    await answer([team.A[6]], 5, { day: shiftDay(day, -2) });
    await answer(team.A.slice(6), 5, { day });
    assert.deepEqual(await lastDays(), ['1.7 of 6', 'null of 0', '3.6 of 10', 'null of 0']);
});

test('viewers on two servers, looking while people answer, never see figures fewer than five apart', async (t) => {
    const installation = await newInstallation();
    const one = await startHub(installation.flags);
    // A SQLite folder has only one server.
    const other = installation.flags.databaseUrl ? await startHub(installation.flags) : one;
    t.after(async () => {
        for (const server of new Set([one, other])) await server.close();
        await installation.remove();
    });
    const { admin, team } = await office({ A: 18 }, one);
    const on = (server, person) => server.withToken(person.token());
    const seen = new Set();
    const look = async (server) => seen.add((await on(server, admin).get('/climate')).today.covers);
    for (let at = 0; at < 9; at++) {
        await Promise.all(
            [one, other].flatMap((server, side) => [
                on(server, team.A[at * 2 + side])
                    .put('/mood', { score: 3 })
                    .then(() => look(server)),
                look(server),
            ]),
        );
    }
    const steps = [...seen].sort((a, b) => a - b);
    assert.ok(
        steps.length >= 3 && steps.slice(1).every((covers, at) => covers - steps[at] >= 5),
        String(steps),
    );
    assert.equal((await admin.get('/climate')).today.count, 18);
});
