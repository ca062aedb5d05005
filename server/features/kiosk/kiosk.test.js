import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/days.js';
import { makePhoto } from '../../testing/media.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const pairing = { label: 'Front desk', pin: '0482' };
const refresh = ({ refreshToken }) => hub.anonymous.post('/auth/refresh', { refreshToken });

async function pair(company) {
    const operator = await company.hire({ role: 'admin' });
    const paired = await operator.post('/kiosks', pairing);
    return { ...paired, ...hub.withToken(paired.accessToken), operator };
}

test("pairing swaps the admin's tokens for ones that reach the kiosk's routes and photo uploads alone", async () => {
    const company = await hub.company();
    await assert.rejects((await company.hire({ role: 'hr' })).post('/kiosks', pairing), { status: 403 });
    await assert.rejects(company.admin.post('/kiosks', { ...pairing, pin: '12' }), { status: 400 });
    await assert.rejects(company.admin.get('/kiosk/people?q=a'), { status: 403 });
    const kiosk = await pair(company);
    await assert.rejects(kiosk.operator.get('/me'), { status: 401 });
    await assert.rejects(refresh(kiosk.operator), { status: 401 });
    assert.equal((await refresh(kiosk)).employee, null);

    const others = hub.ctx.registry.routes.filter(
        ({ access, url }) => access !== 'public' && url !== '/files' && !url.startsWith('/kiosk/'),
    );
    for (const { method, url } of others) {
        const { status } = await kiosk.send(method, url.replace(/:\w+/g, kiosk.id));
        assert.equal(status, 403, `${method} ${url}`);
    }
    await assert.rejects(kiosk.upload('attachment', 'a.txt', 'text'), { status: 403 });
});

test("in cookie mode the kiosk's token takes the place of the admin's, and leaving clears it", async () => {
    const mode = { 'x-token-mode': 'cookie' };
    const { body, headers } = await (await hub.company()).admin.send('POST', '/kiosks', pairing, mode);
    assert.equal(body.refreshToken, null);
    const cookie = headers['set-cookie'].split(';')[0];
    assert.equal(
        (await hub.anonymous.send('POST', '/auth/refresh', {}, { ...mode, cookie })).body.employee,
        null,
    );
    const exit = await hub
        .withToken(body.accessToken)
        .send('POST', '/kiosk/exit', { pin: pairing.pin }, mode);
    assert.match(exit.headers['set-cookie'], /Max-Age=0/);
});

test('search finds current employees by name or number, and reveals name, number and photo only', async () => {
    const company = await hub.company();
    const { id } = await company.invite({
        fullName: 'Inês Sá',
        employeeNumber: 'EX-0071',
        email: 'secret@acme.example',
    });
    const leaver = await company.invite({ fullName: 'Ines Gone' });
    await company.admin.post(`/people/${leaver.id}/deactivate`);
    await (await hub.company()).invite({ fullName: 'Ines Elsewhere' });
    const kiosk = await pair(company);
    const search = async (q) => (await kiosk.get(`/kiosk/people?q=${q}`)).items;
    const match = { id, fullName: 'Inês Sá', employeeNumber: 'EX-0071', photoFileId: null, photoUrl: null };
    for (const q of ['INES', 'sa+in', 'ex-0071', '71']) assert.deepEqual(await search(q), [match]);
    for (const q of ['', '%25', 'secret']) assert.deepEqual(await search(q), []);
});

test('a number typed in full comes first, on the first page alone', async () => {
    const company = await hub.company();
    for (const employeeNumber of ['1200', '1201', '1312'])
        await company.invite({ fullName: 'Abe', employeeNumber });
    await company.invite({ fullName: 'Zed', employeeNumber: '0012' });
    const kiosk = await pair(company);
    const first = await kiosk.get('/kiosk/people?q=12&limit=1');
    const rest = await kiosk.get(`/kiosk/people?q=12&cursor=${first.nextCursor}`);
    assert.equal(first.items[0].fullName, 'Zed');
    assert.equal(rest.items.filter(({ fullName }) => ['Abe', 'Zed'].includes(fullName)).length, 3);
});

test('a photo replaces the one before, for current employees of the company alone', async () => {
    const company = await hub.company();
    const [kiosk, person, leaver] = [await pair(company), await company.hire(), await company.hire()];
    await company.admin.post(`/people/${leaver.id}/deactivate`);
    const shoot = async ({ id }) =>
        kiosk.put(`/kiosk/people/${id}/photo`, {
            fileId: (await kiosk.upload('photo', 'a.jpg', await makePhoto())).id,
        });
    const [first, second] = [await shoot(person), await shoot(person)];
    assert.equal((await person.get('/me')).photoFileId, second.photoFileId);
    assert.deepEqual(
        [(await fetch(first.photoUrl)).status, (await fetch(second.photoUrl)).status],
        [404, 200],
    );
    assert.equal((await company.admin.get('/audit?action=person.photo')).items[0].actorName, 'Front desk');
    for (const other of [leaver, (await hub.company()).admin])
        await assert.rejects(shoot(other), { status: 404 });
});

test('leaving takes the PIN, and wrong ones are limited', async () => {
    const company = await hub.company();
    const kiosk = await pair(company);
    const exit = async (client, pin) => (await client.send('POST', '/kiosk/exit', { pin })).status;
    const guesses = await Promise.all(
        ['1111', '2222', '3333', '4444', '5555', '6666'].map((pin) => exit(kiosk, pin)),
    );
    assert.deepEqual(guesses.sort(), [403, 403, 403, 403, 403, 429]);
    assert.equal(await exit(kiosk, pairing.pin), 429);
    await hub.travel(16 * MINUTE);
    const renewed = await refresh(kiosk);
    assert.equal(await exit(hub.withToken(renewed.accessToken), pairing.pin), 204);
    await assert.rejects(refresh(renewed), { status: 401 });
    assert.deepEqual((await company.admin.get('/kiosks')).items, []);
});

test('an admin of the company revokes a kiosk from elsewhere', async () => {
    const company = await hub.company();
    const kiosk = await pair(company);
    const [listed] = (await company.admin.get('/kiosks')).items;
    assert.deepEqual(Object.keys(listed).sort(), ['active', 'companyId', 'id', 'label', 'pairedAt']);
    await assert.rejects((await hub.company()).admin.delete(`/kiosks/${kiosk.id}`), { status: 404 });
    await company.admin.delete(`/kiosks/${kiosk.id}`);
    await assert.rejects(kiosk.get('/kiosk/people?q=a'), { status: 401 });
    await assert.rejects(refresh(kiosk), { status: 401 });
    await assert.rejects(company.admin.post('/kiosks', { ...pairing, id: kiosk.id }), { status: 409 });
});
