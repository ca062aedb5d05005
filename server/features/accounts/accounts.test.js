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
    assert.match(login.headers['set-cookie'], /HttpOnly; SameSite=Strict/);
    const cookie = login.headers['set-cookie'].split(';')[0];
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
