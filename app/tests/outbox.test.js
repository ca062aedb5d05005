import { launchStore, newcomer, until } from './phone/app';
import { DOCUMENTS } from './phone/disk';
import { killApp } from './phone/phone';

const { hub, makePdf, seededRandom } = global.outside;
const ACCESS_TOKEN_MS = 15 * 60_000;

const post = (text, more) => ({ kind: 'post', method: 'POST', url: '/posts', body: { text }, ...more });

async function requestWithFile(phone, title) {
    const id = crypto.randomUUID();
    phone.disk.write(`/phone/tmp/${id}`, Buffer.from(await makePdf([title])));
    return {
        kind: 'request',
        method: 'POST',
        url: '/requests',
        body: { type: 'other', title, description: title },
        files: [{ id, name: 'note.pdf', mime: null, uri: `file:///phone/tmp/${id}` }],
        filePurpose: 'attachment',
    };
}

/** Every item of a list, oldest first. */
async function allOf(person, url, cursor) {
    const { items, nextCursor } = await person.get(`${url}?limit=100${cursor ? `&cursor=${cursor}` : ''}`);
    return [...(nextCursor ? await allOf(person, url, nextCursor) : []), ...items.reverse()];
}

const textsOf = async (person) => (await allOf(person, '/posts')).map(({ text }) => text);
const emptied = (app) => until(() => expect(app.state().outbox).toEqual([]));
const isWrite = ({ method }) => method !== 'GET';

test('500 writes arrive once each and in order, through lost requests, lost replies, expired tokens and restarts', async () => {
    const { person, phone, ...first } = await newcomer(launchStore);
    let { app } = first;
    const random = seededRandom(6).fraction;
    const met = { request: 0, reply: 0, expiry: 0, kill: 0 };
    let onKilled;
    phone.network.fault = async (call) => {
        const roll = isWrite(call) ? random() : 1;
        const [fault] =
            Object.entries({ kill: 0.02, expiry: 0.05, request: 0.15, reply: 0.25 }).find(
                ([, odds]) => roll < odds,
            ) ?? [];
        if (fault) met[fault] += 1;
        if (fault === 'expiry') await hub.travel(ACCESS_TOKEN_MS + 1);
        // The request is already on its way, so the server takes a write that the app never hears of.
        if (fault === 'kill') onKilled(killApp());
        return fault;
    };

    const expected = { posts: [], requests: [] };
    for (let count = 0; count < 500;) {
        phone.setOnline(false);
        for (const end = count + 50; count < end; count++) {
            const isRequest = count % 50 === 7;
            expected[isRequest ? 'requests' : 'posts'].push(`Write ${count}`);
            await app.run(
                'queueWrite',
                isRequest ? await requestWithFile(phone, `Write ${count}`) : post(`Write ${count}`),
            );
        }
        phone.disk.remove('/phone/tmp');
        let isKilled = false;
        const nextKill = () => new Promise((resolve) => (onKilled = () => resolve((isKilled = true))));
        let killed = nextKill();
        phone.setOnline(true);
        while (app.state().outbox.length > 0 || isKilled) {
            if (isKilled) {
                [isKilled, killed] = [false, nextKill()];
                phone.setOnline(false);
                app = await launchStore(phone);
                phone.setOnline(true);
            }
            expect(app.state().session.status).toBe('member');
            // An upload that fails four times running waits for a tap.
            const stuck = app.state().outbox.find(({ error }) => error);
            if (stuck) expect(stuck.error.code).toBe('unreachable');
            await Promise.race([killed, app.run(stuck ? 'retryWrite' : 'flushOutbox', stuck)]);
        }
    }

    const requests = await allOf(person, '/requests');
    expect(await textsOf(person)).toEqual(expected.posts);
    expect(requests.map(({ title }) => title).sort()).toEqual(expected.requests.sort());
    expect(requests.map(({ attachments }) => attachments.length)).toEqual(requests.map(() => 1));
    expect(Math.min(...Object.values(met))).toBeGreaterThanOrEqual(5);
    expect(phone.disk.pathsIn(`${DOCUMENTS}/outbox`)).toEqual([]);
});

test('a refused write keeps its reason across a restart, and blocks nothing', async () => {
    const { person, phone, app } = await newcomer(launchStore);
    await app.run('queueWrite', post('', { slot: 'first' }));
    await app.run('queueWrite', post('Second'));
    await until(async () => expect(await textsOf(person)).toEqual(['Second']));

    const again = await launchStore(phone);
    await until(() => expect(again.state().outbox).toMatchObject([{ error: { status: 400 } }]));
    await again.run('queueWrite', post('First, mended', { slot: 'first' }));
    await emptied(again);
    expect(await textsOf(person)).toEqual(['Second', 'First, mended']);
});

test('a write that replaces one in flight is sent after it', async () => {
    const { person, phone, app } = await newcomer(launchStore);
    phone.network.fault = async ({ body }) => {
        if (body?.includes('Old')) await app.run('queueWrite', post('New', { slot: 'same' }));
    };
    await app.run('queueWrite', post('Old', { slot: 'same' }));
    await until(async () => expect(await textsOf(person)).toEqual(['Old', 'New']));
    await emptied(app);
});

test('a write that the server keeps failing on steps aside', async () => {
    const { person, phone, app } = await newcomer(launchStore);
    phone.network.fault = ({ body }) =>
        body?.includes('Poison') && { status: 500, code: 'internal', message: 'Broken.' };
    await app.run('queueWrite', post('Poison'));
    await app.run('queueWrite', post('Fine'));
    await until(async () => {
        await app.run('flushOutbox');
        expect(await textsOf(person)).toEqual(['Fine']);
    });
    expect(app.state().outbox).toMatchObject([{ error: { message: 'Broken.' } }]);
});

test('after a forced sign-out, writes wait for their author and are never sent as the next person', async () => {
    const { company, person, phone, app } = await newcomer(launchStore);
    const other = await company.hire();
    const uploads = [];
    phone.network.fault = async ({ url, headers }) => {
        if (!url.endsWith('/files')) return null;
        // The sign-in ends, and someone else signs in, between two tries of an upload.
        if (uploads.push(headers.get('authorization')) > 1) return null;
        await hub.anonymous.post('/auth/logout', { refreshToken: [...phone.secrets.values()][0].password });
        await until(() => expect(app.state().session.status).toBe('guest'));
        await app.signIn(other);
        return 'request';
    };
    await app.run('queueWrite', await requestWithFile(phone, 'Private'));
    await app.run('flushOutbox');
    expect([app.state().session.employee.id, app.state().outbox, uploads.length]).toEqual([other.id, [], 1]);

    await app.run('signOut');
    await app.signIn(person);
    await until(async () =>
        expect(await allOf(company.admin, '/requests')).toMatchObject([{ employeeId: person.id }]),
    );
});

test('a sign-out with no connection wipes the phone at once, and ends the sign-in later', async () => {
    const { phone, app } = await newcomer(launchStore);
    const { password: refreshToken } = [...phone.secrets.values()][0];
    phone.setOnline(false);
    await app.run('queueWrite', await requestWithFile(phone, 'Unsent'));
    await app.run('signOut');
    expect([...phone.storage.keys()].filter((key) => /^(kept|opened|outbox|signIn)/.test(key))).toEqual([]);
    expect(phone.disk.pathsIn(DOCUMENTS)).toEqual([]);

    expect((await launchStore(phone)).state().session.status).toBe('guest');
    phone.setOnline(true);
    await until(() => expect(phone.secrets.size).toBe(0));
    expect((await hub.anonymous.send('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});
