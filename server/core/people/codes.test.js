import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { MINUTE } from '../../../rules/days.js';
import { SAMPLE_PASSWORD as password, joinWith } from '../../demo/client.js';
import { openMailbox } from '../../testing/mailbox.js';
import { CLI } from '../../testing/process.js';
import { suiteHub } from '../../testing/suite.js';
import { newCodeForAdmin } from './index.js';

const mailbox = await openMailbox();
const [hub, mailHub] = [await suiteHub(), await suiteHub({ smtpUrl: mailbox.url, logLevel: 'silent' })];
after(() => mailbox.close());

const codeIn = ({ text }) => /invite\?code=(\w+)/.exec(text)[1];
const isReset = async ({ ctx }, { id }) => {
    const person = await ctx.db.selectFrom('employees').selectAll().where('id', '=', id).executeTakeFirst();
    return person.resetByAdminAt !== null;
};

test('a new code ends the one before; redeeming it ends sign-ins and marks the reset', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    assert.equal(await isReset(hub, person), false);
    const newCode = async () => (await admin.post(`/people/${person.id}/code`)).inviteCode;
    const [first, second] = [await newCode(), await newCode()];
    assert.ok(await person.get('/me'));
    await assert.rejects(joinWith(hub.app, first), { status: 401 });
    await joinWith(hub.app, second, 'another password');
    await assert.rejects(person.get('/me'), { status: 401 });
    assert.equal(await isReset(hub, person), true);
    await assert.rejects(admin.post(`/people/${person.id}/code`, { byMailOnly: true }), { status: 400 });
});

test('after reactivation the password works, and old sign-ins and codes stay dead', async () => {
    const { admin, hire, invite } = await hub.company();
    const [joined, waiting] = [await hire(), await invite()];
    const reset = await admin.post(`/people/${joined.id}/code`);
    const back = [];
    for (const { id } of [joined, waiting]) {
        await admin.post(`/people/${id}/deactivate`);
        await admin.post(`/people/${id}/deactivate`);
        await assert.rejects(admin.post(`/people/${id}/code`), { status: 409 });
        await admin.post(`/people/${id}/reactivate`);
        back.push(await admin.post(`/people/${id}/reactivate`));
    }
    assert.deepEqual([back[0].status, back[0].inviteCode, back[1].status], ['active', null, 'invited']);
    await assert.rejects(joined.get('/me'), { status: 401 });
    await assert.rejects(hub.anonymous.post('/auth/refresh', { refreshToken: joined.refreshToken }), {
        status: 401,
    });
    for (const { inviteCode } of [reset, waiting])
        await assert.rejects(joinWith(hub.app, inviteCode), { status: 401 });
    assert.ok(await hub.anonymous.post('/auth/login', { email: joined.email, password }));
    assert.equal((await joinWith(hub.app, back[1].inviteCode)).id, waiting.id);
});

test('an invite is mailed, and follows a corrected address while the mistyped one loses its code', async () => {
    const { admin, invite } = await mailHub.company();
    const person = await invite({ email: 'typo@example.com' });
    const mail = await mailbox.waitFor('typo@example.com');
    assert.deepEqual([mail.subject, codeIn(mail)], ['Join Acme on HR Hub', person.inviteCode]);
    assert.ok(mail.text.includes(`${mailHub.url}/app/invite?code=`));
    await admin.patch(`/people/${person.id}`, { email: 'right@example.com' });
    await assert.rejects(joinWith(mailHub.app, person.inviteCode), { status: 401 });
    assert.ok(await joinWith(mailHub.app, codeIn(await mailbox.waitFor('right@example.com'))));
});

test('a code sent by mail alone marks no reset, unless an admin has ever changed the address', async () => {
    const { admin, hire } = await mailHub.company();
    const person = await hire();
    async function mailCode(address) {
        assert.equal((await admin.post(`/people/${person.id}/code`, { byMailOnly: true })).inviteCode, null);
        await mailHub.settle();
        return codeIn(mailbox.to(address).at(-1));
    }
    await joinWith(mailHub.app, await mailCode(person.email), 'another password');
    assert.equal(await isReset(mailHub, person), false);

    const pending = await mailCode(person.email);
    await admin.patch(`/people/${person.id}`, { email: 'read-by-admin@example.com' });
    await assert.rejects(joinWith(mailHub.app, pending), { status: 401 });
    await joinWith(mailHub.app, await mailCode('read-by-admin@example.com'));
    assert.equal(await isReset(mailHub, person), true);
});

test('an import mails everyone once, past a dead address and a passing failure', async () => {
    const { admin } = await mailHub.company();
    const addresses = Array.from({ length: 27 }, (_, index) => `bulk${index}@example.com`);
    const csv = ['id,name,email', ...addresses.map((email, index) => `${index + 1},Al,${email}`)].join('\n');
    mailbox.refuse(addresses[0], 550);
    mailbox.refuse(addresses[1], 450);
    await admin.post('/people/import', { fileId: (await admin.upload('import', 'a.csv', csv)).id });
    await mailHub.travel(MINUTE);
    assert.equal(addresses.flatMap(mailbox.to).length, 25);
    mailbox.refuse(addresses[1]);
    await mailHub.travel(MINUTE);
    assert.deepEqual(
        addresses.map((address) => mailbox.to(address).length),
        [0, ...Array(26).fill(1)],
    );

    const quiet = await admin.upload('import', 'b.csv', 'id,name,email\n99,Bo,quiet@example.com');
    await admin.post('/people/import', { fileId: quiet.id, mailInvites: false });
    await mailHub.travel(MINUTE);
    assert.deepEqual(mailbox.to('quiet@example.com'), []);
});

test('a command gives a locked-out admin a code while the server runs', async () => {
    const adminEmail = 'locked@example.com';
    const [{ admin, hire }] = [await hub.company({ adminEmail }), await hub.company({ adminEmail })];
    await assert.rejects(newCodeForAdmin(hub.ctx, await hire()), { message: /No current admin/ });
    await assert.rejects(newCodeForAdmin(hub.ctx, { email: adminEmail }), { message: /--company/ });
    const { data, databaseUrl = '' } = hub.ctx.settings;
    const flags = ['--data', data, '--email', 'Locked@example.com', '--company', admin.companyId, '--json'];
    const { stdout } = await promisify(execFile)(process.execPath, [CLI, 'admin', 'code', ...flags], {
        env: { ...process.env, HR_HUB_DATABASE_URL: databaseUrl },
    });
    assert.equal((await joinWith(hub.app, JSON.parse(stdout).inviteCode, 'another password')).id, admin.id);
});
