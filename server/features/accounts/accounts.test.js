import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../rules/days.js';
import { SAMPLE_PASSWORD as password } from '../../demo/client.js';
import { startHub } from '../../testing/hub.js';
import { suiteHub } from '../../testing/suite.js';
import { setupToken } from './index.js';

const hub = await suiteHub();
const company = await hub.company();
const { anonymous } = hub;
const refresh = (refreshToken) => anonymous.post('/auth/refresh', { refreshToken });
const cookiesOf = ({ headers }) => headers['set-cookie'].map((set) => set.split(';')[0]).join('; ');
const statusOf = async (...call) => (await anonymous.send('POST', ...call)).status;
const times = (count, call) => Promise.all(Array.from({ length: count }, call));

test('an invite code works once, whatever its case and spaces, and makes the person active', async () => {
    const { id, inviteCode, status } = await company.invite();
    assert.equal(status, 'invited');
    const typed = ` ${inviteCode.slice(0, 4).toLowerCase()} - ${inviteCode.slice(4)} `;
    const results = await Promise.all(
        [1, 2].map(() => anonymous.send('POST', '/auth/redeem', { code: typed, password })),
    );
    assert.deepEqual(results.map((result) => result.status).sort(), [200, 401]);
    assert.equal((await company.admin.get(`/people/${id}`)).status, 'active');
});

test('an invite code expires', async () => {
    const { inviteCode } = await company.invite();
    await hub.travel(15 * DAY);
    await assert.rejects(anonymous.post('/auth/redeem', { code: inviteCode, password }), { status: 401 });
});

test('sign-in forgives the case and spaces of an address; an unknown one answers like a wrong password', async () => {
    const person = await company.hire({ email: 'Rui.Sá@Example.com' });
    const { employee } = await anonymous.post('/auth/login', { email: ' RUI.sá@example.com ', password });
    assert.equal(employee.id, person.id);
    assert.equal('passwordHash' in employee, false);
    const wrong = await anonymous.send('POST', '/auth/login', { email: person.email, password: 'nope' });
    const unknown = await anonymous.send('POST', '/auth/login', { email: 'no@example.com', password });
    assert.deepEqual([wrong.status, wrong.body], [401, unknown.body]);
});

test('only failures count toward the limit, and it lifts', async () => {
    const [{ email }, colleague] = [await company.hire(), await company.hire()];
    const attempt = async (body) => (await anonymous.send('POST', '/auth/login', body)).status;
    const many = (body) => Promise.all(Array.from({ length: 14 }, () => attempt(body)));
    assert.deepEqual(new Set(await many({ email, password })), new Set([200]));
    assert.equal((await many({ email, password: 'guess' })).filter((status) => status === 401).length, 10);
    assert.equal(await attempt({ email, password }), 429);
    assert.equal(await attempt({ email: colleague.email, password }), 200);
    await hub.travel(16 * MINUTE);
    assert.equal(await attempt({ email, password }), 200);
});

test('a device that someone has used stays open to them while strangers guess, and a reset lifts the lock', async () => {
    const [{ id, email }, stranger] = [await company.hire(), await company.hire()];
    const mode = { 'x-token-mode': 'cookie' };
    const cookie = cookiesOf(await anonymous.send('POST', '/auth/login', { email, password }, mode));
    const { deviceId, refreshToken } = await anonymous.post('/auth/login', { email, password });
    await anonymous.post('/auth/logout', { refreshToken });
    const theirs = await anonymous.post('/auth/login', { email: stranger.email, password });
    await times(10, () => statusOf('/auth/login', { email, password: 'guess', deviceId: theirs.deviceId }));

    assert.equal(await statusOf('/auth/login', { email, password }), 429);
    assert.equal(await statusOf('/auth/login', { email, password }, { ...mode, cookie }), 200);
    assert.equal(await statusOf('/auth/login', { email, password, deviceId }), 200);
    await times(10, () => statusOf('/auth/login', { email, password: 'guess', deviceId }));
    assert.equal(await statusOf('/auth/login', { email, password, deviceId }), 429);

    const { inviteCode: code } = await company.admin.post(`/people/${id}/code`);
    await anonymous.post('/auth/redeem', { code, password: 'another password' });
    assert.equal(await statusOf('/auth/login', { email, password: 'another password' }), 200);
});

test('past 1,000 wrong passwords from an address, each account there still has three tries', async () => {
    const [careful, careless] = [await company.hire(), await company.hire()];
    await hub.travel(16 * MINUTE);
    await statusOf('/auth/login', { email: 'earlier@example.com', password });
    await hub.ctx.transaction(({ db }) => db.updateTable('attempts').set({ failures: 1000 }).execute());
    const guess = ({ email }) => statusOf('/auth/login', { email, password: 'guess' });
    assert.equal(await guess(careful), 401);
    assert.equal(await statusOf('/auth/login', { email: careful.email, password }), 200);
    assert.deepEqual((await times(4, () => guess(careless))).sort(), [401, 401, 401, 429]);
    await hub.travel(DAY);
});

test('mistyped codes are forgiven as people join, and guessing stops at 300 at a time and 1,000 a day', async () => {
    const guesses = async (count) =>
        (await times(count, () => statusOf('/auth/redeem', { code: '22222222', password }))).filter(
            (status) => status === 401,
        ).length;
    assert.equal(await guesses(299), 299);
    for (let joiner = 0; joiner < 3; joiner++) {
        await company.hire();
        assert.equal(await guesses(2), 2);
    }
    const allowed = [await guesses(5)];
    for (const count of [301, 301, 101, 1]) {
        await hub.travel(16 * MINUTE);
        allowed.push(await guesses(count));
    }
    assert.deepEqual(allowed, [1, 300, 300, 100, 0]);
    await hub.travel(DAY);
});

test('a lost reply or parallel refreshes sign no one out; a token ends once its successor is used', async () => {
    const { refreshToken: first } = await company.hire();
    const replies = await Promise.all([1, 2, 3, 4].map(() => refresh(first)));
    const second = (await refresh(first)).refreshToken;
    assert.notEqual(second, first);
    assert.deepEqual(new Set(replies.map((reply) => reply.refreshToken)), new Set([second]));
    const third = await refresh(second);
    await assert.rejects(refresh(first), { status: 401 });
    assert.ok(await hub.withToken(third.accessToken).get('/me'));
    assert.doesNotMatch(
        JSON.stringify(await hub.ctx.db.selectFrom('sessions').selectAll().execute()),
        new RegExp(third.refreshToken),
    );
});

test('an access token is short-lived and cannot be altered', async () => {
    const token = (await company.hire()).token();
    await assert.rejects(hub.withToken(token.replace(/\.\d/, '.9')).get('/me'), { status: 401 });
    await hub.travel(16 * MINUTE);
    await assert.rejects(hub.withToken(token).get('/me'), { status: 401, code: 'token_expired' });
});

test('signing out ends the tokens and the socket', async () => {
    const person = await company.hire();
    const listener = await hub.listen(person);
    await anonymous.post('/auth/logout', { refreshToken: person.refreshToken });
    await assert.rejects(person.get('/me'), { status: 401 });
    await assert.rejects(refresh(person.refreshToken), { status: 401 });
    assert.equal((await listener.closed).code, 4401);
});

test('deactivation ends tokens, sockets, links and sign-in at once', async () => {
    const person = await company.hire();
    const listener = await hub.listen(person, 'feed');
    const file = await person.upload('attachment', 'note.txt', 'hello');
    const { url } = await person.get(`/files/${file.id}/link`);
    await company.admin.post(`/people/${person.id}/deactivate`);
    await company.admin.post('/posts', { text: 'After they left' });

    const refusal = { status: 403, code: 'deactivated', message: 'Access removed, contact HR' };
    await assert.rejects(person.get('/me'), refusal);
    await assert.rejects(refresh(person.refreshToken), refusal);
    await assert.rejects(anonymous.post('/auth/login', { email: person.email, password }), refusal);
    assert.equal((await fetch(url)).status, 403);
    assert.deepEqual(await listener.closed, { code: 4403, reason: 'deactivated' });
    assert.deepEqual(
        listener.heard.filter(({ data }) => data),
        [],
    );
});

test('in cookie mode the refresh token is only ever an HttpOnly cookie', async () => {
    const { email } = await company.hire();
    const mode = { 'x-token-mode': 'cookie' };
    const login = await anonymous.send('POST', '/auth/login', { email, password }, mode);
    assert.equal(login.body.refreshToken, null);
    for (const set of login.headers['set-cookie']) assert.match(set, /HttpOnly; SameSite=Strict/);
    const cookie = cookiesOf(login);
    const renewed = await anonymous.send('POST', '/auth/refresh', {}, { ...mode, cookie });
    assert.deepEqual([renewed.status, renewed.body.refreshToken], [200, null]);
    assert.equal((await anonymous.send('POST', '/auth/refresh', {}, { cookie })).status, 401);
});

test('the set-up link works once, and only with its token', async (t) => {
    const fresh = await startHub();
    t.after(() => fresh.close());
    const body = {
        name: 'Acme',
        timeZone: 'Asia/Tokyo',
        currency: 'jpy',
        adminName: 'Ada',
        adminEmail: 'a@acme.jp',
        password,
    };
    const token = await setupToken(fresh.ctx);
    await assert.rejects(fresh.anonymous.post('/auth/setup', { ...body, token: 'guess' }), { status: 403 });
    await assert.rejects(fresh.anonymous.post('/auth/setup', { ...body, token, timeZone: 'Mars' }), {
        status: 400,
    });
    const { employee } = await fresh.anonymous.post('/auth/setup', { ...body, token });
    assert.deepEqual([employee.role, employee.company.currency], ['admin', 'JPY']);
    await assert.rejects(fresh.anonymous.post('/auth/setup', { ...body, token }), { status: 403 });
});
