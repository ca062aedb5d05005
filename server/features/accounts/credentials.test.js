import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { HOUR, MINUTE } from '../../../rules/days.js';
import { newCodeSince } from '../../core/people/index.js';
import { SAMPLE_PASSWORD as password } from '../../demo/client.js';
import { makePdf } from '../../demo/pdf.js';
import { loadKeys } from '../../platform/keys.js';
import { startHub } from '../../testing/hub.js';
import { openMailbox } from '../../testing/mailbox.js';
import { CLI } from '../../testing/process.js';
import { enrol } from '../../testing/secondFactor.js';
import { suiteHub } from '../../testing/suite.js';

const mailbox = await openMailbox();
const hub = await suiteHub({ smtpUrl: mailbox.url, publicUrl: 'https://hr.example.com' });
after(() => mailbox.close());

const { anonymous } = hub;
const NEW_PASSWORD = 'another password';
const signIn = (fields) => anonymous.post('/auth/login', { password, ...fields });
const summariesOf = async (admin) =>
    (await admin.get('/audit?limit=100')).items.map(({ summary }) => summary);

test('someone with no address signs in by number, whatever its zeros and case, in their own company alone', async () => {
    const first = await hub.company({ name: 'Águas Claras' });
    const rui = await first.hire({ employeeNumber: '00E7', email: '' });
    assert.equal(rui.email, null);
    await first.invite({ email: null });
    assert.equal((await signIn({ employeeNumber: 'e7' })).employee.id, rui.id);
    await assert.rejects(first.invite({ employeeNumber: 'e7' }), /already has the employee number 00E7/);

    const second = await hub.company();
    const namesake = await second.hire({ employeeNumber: 'E7' });
    await assert.rejects(signIn({ employeeNumber: 'e7' }), { status: 400, code: 'company_needed' });
    assert.equal((await signIn({ employeeNumber: 'e7', company: 'aguas claras' })).employee.id, rui.id);
    assert.equal((await signIn({ employeeNumber: 'e7', company: second.id })).employee.id, namesake.id);
    const refusals = [{ company: 'Nowhere' }, { company: first.id, password: 'wrong' }].map((fields) =>
        anonymous.send('POST', '/auth/login', { employeeNumber: 'e7', password, ...fields }),
    );
    const [unknown, wrong] = await Promise.all(refusals);
    assert.deepEqual([unknown.status, unknown.body], [401, wrong.body]);
    await assert.rejects(signIn({ employeeNumber: 'e7', email: namesake.email }), { status: 400 });
});

test('twins from before numbers were compared loosely can each sign in and be edited', async () => {
    const { id: company, admin, hire } = await hub.company();
    const [short, long] = [await hire({ employeeNumber: '123' }), await hire()];
    await hub.ctx.transaction(({ db }) =>
        db
            .updateTable('employees')
            .set({ employeeNumber: '000123', numberKey: '123' })
            .where('id', '=', long.id)
            .execute(),
    );
    assert.equal((await signIn({ employeeNumber: '123', company })).employee.id, short.id);
    assert.equal((await signIn({ employeeNumber: '000123', company })).employee.id, long.id);
    assert.ok(await admin.patch(`/people/${long.id}`, { employeeNumber: '000123', phone: '+351 555 0100' }));
});

test('a reset, a leaver’s too, answers alike for any address, links to this server alone, and needs a different password', async () => {
    const { admin, hire, invite } = await hub.company();
    const [person, newcomer] = [await hire(), await invite()];
    await admin.patch(`/people/${person.id}`, { leavingDay: '2020-01-31' });
    await hub.settle();
    const forgot = (email) =>
        anonymous.send('POST', '/auth/forgot', { email }, { host: 'elsewhere.example' });
    async function mailedCode({ email }) {
        const count = mailbox.to(email).length;
        assert.equal((await forgot(email)).status, 204);
        return /https:\/\/hr.example.com\/app\/invite\?code=(\w+)/.exec(
            (await mailbox.waitFor(email, count + 1)).text,
        )[1];
    }
    for (const status of [204, 204, 204, 429])
        assert.equal((await forgot('no.one@example.com')).status, status);
    assert.equal(await mailedCode(newcomer), newcomer.inviteCode);

    const redeem = (code, chosen) => anonymous.post('/auth/redeem', { code, password: chosen });
    const lapsed = await mailedCode(person);
    await hub.travel(HOUR);
    await assert.rejects(redeem(lapsed, NEW_PASSWORD), { status: 401 });
    const [since, code] = [hub.ctx.now(), await mailedCode(person)];
    await assert.rejects(redeem(code, password), { code: 'same_password' });
    await assert.rejects(person.put('/me/password', { currentPassword: password, newPassword: password }), {
        code: 'same_password',
    });
    await redeem(code, NEW_PASSWORD);
    assert.equal(await newCodeSince(hub.ctx, person.id, since), null);
});

test('each code of a second factor works once, and guessing is limited', async () => {
    const person = await (await hub.company()).hire();
    const { email } = person;
    const other = hub.withToken((await signIn({ email })).accessToken);
    const { codeAt, recoveryCodes } = await enrol(person, hub.ctx.nowMs());
    await assert.rejects(other.get('/me'), { status: 401 });
    await assert.rejects(signIn({ email }), { status: 403, code: 'second_factor_needed' });

    await hub.travel(MINUTE);
    const secondFactor = codeAt(hub.ctx.nowMs());
    await assert.rejects(signIn({ email, password: 'wrong', secondFactor }), { code: 'wrong_credentials' });
    for (const code of [secondFactor, recoveryCodes[0].toLowerCase()]) {
        const tries = await Promise.allSettled([1, 2].map(() => signIn({ email, secondFactor: code })));
        assert.deepEqual(tries.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
    }
    assert.equal((await person.get('/me/second-factor')).recoveryCodesLeft, 9);
    const renewed = await person.post('/me/recovery-codes', { password, secondFactor: recoveryCodes[1] });
    await assert.rejects(signIn({ email, secondFactor: recoveryCodes[2] }), { code: 'wrong_second_factor' });

    for (let guess = 0; guess < 10; guess++) await signIn({ email, secondFactor: 'guess' }).catch(() => {});
    await assert.rejects(signIn({ email, secondFactor: renewed.recoveryCodes[0] }), { status: 429 });
});

test('an admin’s code does not get round a second factor, and resetting one is logged and told', async () => {
    const { admin, hire } = await hub.company();
    const hr = await hire({ fullName: 'Helena Reis', role: 'hr' });
    await enrol(hr, hub.ctx.nowMs());
    const since = hub.ctx.now();
    const { inviteCode: code } = await admin.post(`/people/${hr.id}/code`);
    assert.ok(await newCodeSince(hub.ctx, hr.id, since));
    const redeem = () => anonymous.post('/auth/redeem', { code, password: NEW_PASSWORD });
    await assert.rejects(redeem(), { code: 'second_factor_needed' });

    await admin.delete(`/people/${hr.id}/second-factor`);
    await assert.rejects(hr.get('/me'), { status: 401 });
    assert.ok((await redeem()).employee.secondFactorResetAt);
    assert.ok((await summariesOf(admin)).includes('Turned off two-step sign-in for Helena Reis'));
    await hub.settle();
    assert.ok(mailbox.to(hr.email).some(({ subject }) => subject === 'Your two-step sign-in was turned off'));
});

test('where it is required, whoever has rights can do nothing else until they have one', async () => {
    const { admin, hire, grant } = await hub.company();
    const person = await hire();
    const require = (required) => admin.put('/company/second-factor', { required });
    await assert.rejects(require(true), { status: 409 });
    await enrol(admin, hub.ctx.nowMs());
    await assert.rejects(admin.delete(`/people/${admin.id}/second-factor`), { status: 409 });
    await require(true);
    const listener = await hub.listen(person, 'feed');
    await grant(person, { permission: 'payslips' });
    assert.equal((await listener.closed).code, 4403);
    await assert.rejects(person.get('/payslips'), { code: 'second_factor_required' });
    const { recoveryCodes } = await enrol(person, hub.ctx.nowMs());
    assert.ok(await person.get('/payslip-batches'));
    await person.post('/me/second-factor/remove', { password, secondFactor: recoveryCodes[0] });
    assert.equal((await person.get('/me')).limitedAs, 'enrolling');
    await require(false);
    assert.ok(await person.get('/payslip-batches'));
});

test('without the signing key, as in a backup, only recovery codes work; the command line resets an admin’s', async (t) => {
    const restored = await startHub();
    t.after(() => restored.close());
    const { admin, hire } = await restored.company();
    const person = await hire();
    const [, { codeAt, recoveryCodes }] = [await enrol(admin), await enrol(person)];
    const { data, databaseUrl } = restored.ctx.settings;
    const enter = ({ email }, secondFactor) =>
        restored.anonymous.post('/auth/login', { email, password, secondFactor });

    const command = [CLI, 'admin', 'reset-second-factor', '--data', data, '--email', admin.email];
    await promisify(execFile)(process.execPath, command, { env: { HR_HUB_DATABASE_URL: databaseUrl } });
    assert.ok((await enter(admin)).employee.secondFactorResetAt);
    await assert.rejects(restored.anonymous.post('/auth/forgot', { email: admin.email }), /Ask an admin/);

    await restored.ctx.transaction(({ db }) => db.deleteFrom('secrets').execute());
    restored.ctx.keys = await loadKeys({
        transaction: (work) => restored.ctx.transaction(({ db }) => work(db)),
    });
    await restored.travel(MINUTE);
    await assert.rejects(enter(person, codeAt(restored.ctx.nowMs())), /restored from a backup/);
    assert.equal((await enter(person, recoveryCodes[0])).employee.hasSecondFactor, false);
});

test('a person lists their devices by name, and ends any', async () => {
    const person = await (await hub.company()).hire();
    const agents = [
        'okhttp/4.12.0',
        'HRHub/1 CFNetwork/1568.100.1 Darwin/24.0.0',
        'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:133.0) Gecko/20100101 Firefox/133.0',
    ];
    let last;
    for (const agent of agents)
        last = await anonymous.send(
            'POST',
            '/auth/login',
            { email: person.email, password },
            { 'user-agent': agent },
        );
    const { items } = await person.get('/me/devices');
    assert.deepEqual(
        items.map(({ browser, system, isThisDevice }) => [browser, system, isThisDevice]),
        [
            ['Firefox', 'Windows', false],
            [null, 'iOS', false],
            [null, 'Android', false],
            [null, null, true],
        ],
    );
    await person.delete(`/me/devices/${items[0].id}`);
    await assert.rejects(hub.withToken(last.body.accessToken).get('/me'), { status: 401 });
});

const tokenOf = async (admin, ...permissions) => {
    const { id, token } = await admin.post('/api-tokens', { name: 'Nightly', permissions });
    return { id, ...hub.withToken(token) };
};

test('a token runs a payroll under its own name, and nothing else, until it is revoked', async () => {
    const { admin, hire } = await hub.company();
    const rui = await hire({ fullName: 'Rui Paz', employeeNumber: '000123' });
    const script = await tokenOf(admin, 'payslips');
    const file = await script.upload(
        'document',
        '000123_2026_01.pdf',
        await makePdf(['Rui Paz', 'Employee no.: 000123']),
    );
    await script.post('/payslip-batches', { fileIds: [file.id] });
    await hub.settle();
    assert.equal((await script.get(`/payslips?employeeId=${rui.id}`)).items.length, 1);
    const lines = (await admin.get('/audit?topic=payslips')).items;
    assert.deepEqual([...new Set(lines.map(({ actorName }) => actorName))], ['API token "Nightly"']);
    for (const url of ['/me', '/posts', '/documents', '/requests', '/api-tokens'])
        await assert.rejects(script.get(url), { status: 403 });

    const [listed] = (await admin.get('/api-tokens')).items;
    assert.ok(listed.lastUsedAt && listed.isWorking && !listed.token);
    assert.ok(
        !JSON.stringify(await hub.ctx.db.selectFrom('apiTokens').selectAll().execute()).includes(
            script.token(),
        ),
    );
    await admin.delete(`/api-tokens/${script.id}`);
    await assert.rejects(script.get('/payslip-batches'), { status: 401 });
    assert.ok((await summariesOf(admin)).includes('Revoked the API token "Nightly"'));
});

test('a token writes announcements and no other post, and stops when its maker is no admin', async () => {
    const { admin, hire } = await hub.company();
    const maker = await hire({ role: 'admin' });
    const script = await tokenOf(maker, 'announce');
    assert.ok(await script.post('/posts', { text: 'Payday is Friday.', isAnnouncement: true }));
    await assert.rejects(script.post('/posts', { text: 'Hello' }), { status: 403 });
    await admin.patch(`/people/${maker.id}`, { role: 'hr' });
    await assert.rejects(script.get('/announcements'), { status: 401 });
    assert.equal((await admin.get('/api-tokens')).items[0].isWorking, false);
});

test('a token for people gives no rights, and gets at no account that has any', async () => {
    const { admin, invite, grant } = await hub.company();
    const script = await tokenOf(admin, 'people');
    const plain = await script.post('/people', { employeeNumber: '1', fullName: 'Rui Paz' });
    assert.ok(plain.inviteCode && (await script.patch(`/people/${plain.id}`, { email: 'rui@example.com' })));
    const refused = (call) => assert.rejects(call, { status: 403 });
    await refused(script.post('/people', { employeeNumber: '2', fullName: 'Eve', role: 'admin' }));
    await refused(script.patch(`/people/${plain.id}`, { role: 'hr' }));
    await refused(script.put(`/people/${plain.id}/grants`, { grants: [{ permission: 'payslips' }] }));
    await refused(script.get('/invite-codes'));

    const [hr, clerk] = [
        await invite({ role: 'hr' }),
        await grant(await invite(), { permission: 'payslips' }),
    ];
    for (const { id, employeeNumber, fullName } of [hr, clerk]) {
        await refused(script.patch(`/people/${id}`, { email: 'eve@example.com' }));
        await refused(script.patch(`/people/${id}`, { role: 'employee', email: 'eve@example.com' }));
        await refused(script.post(`/people/${id}/code`));
        assert.equal((await script.post('/people', { id, employeeNumber, fullName })).inviteCode, null);
        await script.post(`/people/${id}/deactivate`);
        await refused(script.post(`/people/${id}/reactivate`));
    }
});
