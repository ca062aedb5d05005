import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { EVERYONE } from '../../../rules/audiences.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { startPostgres } from '../../../scripts/lib/postgres.js';
import { startSeaweed } from '../../../scripts/lib/seaweed.js';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { makePdf } from '../../demo/pdf.js';
import { newInstallation, startHub } from '../hub.js';
import { listenAs } from '../listener.js';
import { environmentOf, spawnHub, startListening } from '../process.js';
import { download, eventually, remoteClient } from '../remote.js';

const JOB_RUNNER = fileURLToPath(new URL('./jobRunner.js', import.meta.url));

const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
const [one, two] = [await newInstallation(postgres.url), await newInstallation(null)];
const shared = { databaseUrl: one.flags.databaseUrl, logLevel: 'silent', ...(await seaweed.newBucket()) };

// They start together on an empty database, each with a data folder of its own.
const [here, there] = await Promise.all([
    startHub({ ...one.flags, ...shared }),
    spawnHub({ ...two.flags, ...shared }),
]);
after(async () => {
    await Promise.all([here.close(), there.stop()]);
    await Promise.all([one.remove(), two.remove(), seaweed.stop()]);
    postgres.stop();
});

const { admin, hire, id: companyId } = await here.company();
const overThere = (person) => remoteClient(there, person.token);
const listenThere = (person, ...channels) => listenAs(there.url, person.token(), channels);
const untilHealthy = () =>
    eventually(() => Promise.all([admin.get('/health'), overThere(admin).get('/health')]));

test('a post made on either process is heard on both, in one order', async () => {
    const listeners = [await here.listen(admin, 'feed'), await listenThere(admin, 'feed')];
    await Promise.all(
        Array.from({ length: 40 }, (_, at) =>
            (at % 2 ? admin : overThere(admin)).post('/posts', { text: `${at}` }),
        ),
    );
    const orders = listeners.map(async (listener) => {
        const texts = [];
        while (texts.length < 40) texts.push((await listener.next('post.created')).data.text);
        return texts;
    });
    const [first, second] = await Promise.all(orders);
    assert.deepEqual(first, second);
    assert.equal(new Set(first).size, 40);
});

test('people who are connected to either process are counted, each once', async () => {
    const company = await here.company();
    const people = await Promise.all(Array.from({ length: 5 }, () => company.hire()));
    await Promise.all([
        here.listen(people[0]),
        here.listen(people[1]),
        listenThere(people[1]),
        listenThere(people[2]),
    ]);
    await eventually(async () => {
        const { connected } = await company.admin.post('/urgent-notices/outlook', { audience: EVERYONE });
        assert.equal(connected, 3);
    });
});

test("thousands of events of one transaction, some past NOTIFY's limit, arrive whole and in order", async () => {
    const listener = await listenThere(admin);
    const sent = Array.from({ length: 5000 }, (_, at) => ({
        at,
        noise: `契${randomBytes(at % 1000 ? 8 : 20_000).toString('hex')}`,
    }));
    await here.ctx.transaction(async (tx) => {
        for (const data of sent)
            tx.publish({
                kind: 'event',
                companyId,
                to: { audience: EVERYONE },
                frame: JSON.stringify({ type: 'test', data }),
            });
    });
    await eventually(() => assert.equal(listener.heard.at(-1).data?.at, 4999));
    assert.deepEqual(
        listener.heard.filter(({ type }) => type === 'test').map(({ data }) => data),
        sent,
    );
});

test('a deactivation on one process ends calls and sockets on the other', async () => {
    const leaver = await hire();
    const listener = await listenThere(leaver, 'feed');
    await admin.post(`/people/${leaver.id}/deactivate`);
    await assert.rejects(overThere(leaver).get('/me'), { code: 'deactivated' });
    assert.equal((await listener.closed).code, 4403);
});

test('failed sign-ins are counted across processes', async () => {
    const { email } = await hire();
    const clients = [here.anonymous, remoteClient(there)];
    for (let guess = 0; guess < 10; guess++)
        await assert.rejects(clients[guess % 2].post('/auth/login', { email, password: 'a wrong guess' }), {
            status: 401,
        });
    for (const client of clients)
        await assert.rejects(client.post('/auth/login', { email, password: SAMPLE_PASSWORD }), {
            status: 429,
        });
});

test('a file uploaded to one process is read, whole and in part, from the other', async () => {
    const pdf = await makePdf(['Contract']);
    const { id } = await overThere(admin).upload('document', 'a.pdf', pdf);
    assert.deepEqual(await download(admin, id), pdf);
    const part = await fetch((await admin.get(`/files/${id}/link`)).url, { headers: { range: 'bytes=1-3' } });
    assert.deepEqual([part.status, await part.text()], [206, 'PDF']);
});

test('transactions that deadlock both succeed', async () => {
    const arrived = new Set();
    const lockBoth = (first, second) =>
        here.ctx.transaction(async (tx) => {
            await tx.lock(first);
            arrived.add(first);
            await eventually(() => assert.equal(arrived.size, 2));
            await tx.lock(second);
            return first;
        });
    assert.deepEqual(await Promise.all([lockBoth('a', 'b'), lockBoth('b', 'a')]), ['a', 'b']);
});

test('jobs are shared out once each, and that of a killed process is taken up within two seconds', async (t) => {
    const doomed = await startListening([JOB_RUNNER], { env: environmentOf({ ...two.flags, ...shared }) });
    t.after(() => doomed.stop('SIGKILL'));
    const ranThere = () =>
        [...doomed.printed().matchAll(/^ran (\d+)$/gm)].map(([, number]) => Number(number));
    const ranHere = [];
    const { jobs } = here.ctx.registry;

    await here.ctx.transaction((tx) => tx.enqueue('endless'));
    await eventually(() => assert.match(doomed.printed(), /^began$/m));
    jobs.endless = () => ranHere.push('endless');
    jobs.numbered = (ctx, { number }) => sleep(20).then(() => ranHere.push(number));
    const numbers = Array.from({ length: 200 }, (_, number) => number);
    await here.ctx.transaction(async (tx) => {
        for (const number of numbers) await tx.enqueue('numbered', { number });
    });
    await eventually(() =>
        assert.deepEqual(
            [...ranHere, ...ranThere()].sort((a, b) => a - b),
            numbers,
        ),
    );
    assert.ok(ranHere.length > 0 && ranThere().length > 0);

    await doomed.stop('SIGKILL');
    await eventually(() => assert.ok(ranHere.includes('endless')), 2000);
});

for (const [fault, cause] of Object.entries({
    'their listeners are cut': () =>
        sql`select pg_terminate_backend(pid) from pg_stat_activity where query in ('listen hr_hub', 'select 1') and pid != pg_backend_pid()`.execute(
            here.ctx.db,
        ),
    async 'the database crashes'() {
        postgres.halt();
        for (const client of [admin, overThere(admin)])
            await assert.rejects(client.post('/posts', { text: 'Too soon' }), {
                status: 503,
                code: 'unavailable',
            });
        postgres.start();
    },
})) {
    test(`when ${fault}, processes recover by themselves and send their clients to refetch`, async () => {
        const listeners = [await here.listen(admin, 'feed'), await listenThere(admin, 'feed')];
        await cause();
        for (const listener of listeners) assert.equal((await listener.closed).code, 1012);
        await untilHealthy();
        const listener = await listenThere(admin, 'feed');
        await admin.post('/posts', { text: 'Back again' });
        assert.equal((await listener.next('post.created')).data.text, 'Back again');
    });
}
