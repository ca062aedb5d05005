import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TOTP } from 'otpauth';
import { SAMPLE_PASSWORD } from '../server/demo/client.js';
import { handOut } from '../server/testing/documents.js';
import { openMailbox } from '../server/testing/mailbox.js';
import { browserSuite } from './support/suite.js';

const mailbox = await openMailbox();
const { hub, visit } = await browserSuite({ smtpUrl: mailbox.url });
after(() => mailbox.close());

const LOGIN = 'E-mail or employee number';
const arrives = (visitor, title) => visitor.role('heading', title).first().waitFor();

async function signOut(visitor) {
    await visitor.tab('Profile');
    await visitor.press('Sign out');
    await visitor.field(LOGIN).waitFor();
}

test('on a shared phone, someone with no address joins, signs in by number, and later leaves with their files', async () => {
    const [company] = [await hub.company({ name: 'Tidewater' }), await hub.company()];
    const colleague = await company.hire({ fullName: 'Lea Lund' });
    const rui = await company.invite({ fullName: 'Rui Paz', employeeNumber: '000123', email: null });
    await handOut(company.admin, { title: 'My contract', employeeId: rui.id });
    await handOut(company.admin, { title: 'Handbook', audience: { deptIds: null } });

    const phone = await visit(colleague);
    await phone.go(`invite?code=${rui.inviteCode}`);
    await phone.press('Stay signed in as Lea Lund');
    await arrives(phone, 'Feed');
    await phone.go(`invite?code=${rui.inviteCode}`);
    await phone.press('Sign out and use the link');
    await phone.fill({ 'New password': SAMPLE_PASSWORD });
    await phone.press('Join');
    await signOut(phone);
    await phone.fill({ [LOGIN]: '123', Password: SAMPLE_PASSWORD });
    await phone.sees('Tidewater');
    await phone.press('Sign in');
    await arrives(phone, 'Feed');

    await company.admin.patch(`/people/${rui.id}`, { leavingDay: '2020-01-31', filesUntilDay: '2999-01-31' });
    await phone.sees(/You have left the company. You can download your files until/);
    assert.equal(await phone.page.getByRole('tab').count(), 2);
    const refused = [];
    await phone.page.reload();
    phone.page.on('response', (reply) => reply.status() === 403 && refused.push(reply.url()));
    await phone.choose('Documents');
    await phone.sees('My contract');
    await phone.seesNo('Handbook');
    await phone.text('My contract').click();
    await phone.sees('Page');
    await phone.go('confirmations');
    await phone.page.waitForLoadState('networkidle');
    await phone.seesNo('you can only open your own files');
    assert.deepEqual(refused, []);
});

test('a second factor is set up, required, asked for after a reset by e-mail, and a token is made and revoked', async () => {
    const company = await hub.company();
    const hr = await company.hire({ role: 'hr' });
    const [ada, helena] = await Promise.all([visit(company.admin), visit(hr)]);

    async function setUp(visitor) {
        await visitor.fill({ Password: SAMPLE_PASSWORD });
        await visitor.press('Set up');
        const secret = (await visitor.page.getByTestId('factor-key').innerText()).replaceAll(' ', '');
        await visitor.fill({ 'Code from your app': new TOTP({ secret }).generate() });
        await visitor.press('Turn on');
        const codes = await visitor.page.getByTestId('recovery-codes').innerText();
        await visitor.press('I have saved them');
        return codes.split('\n');
    }
    await ada.go('console/security');
    await ada.press('Set up your own first');
    await setUp(ada);
    await ada.sees('Two-step sign-in is on.');
    await ada.press('Back');
    await ada.choose('Require two-step sign-in');
    await helena.sees('Your company requires this of everyone with rights over others.');
    const [recoveryCode] = await setUp(helena);
    await arrives(helena, 'Feed');

    const laptop = await visit();
    await laptop.go('sign-in');
    await laptop.press('Forgot your password?');
    await laptop.fill({ 'E-mail': hr.email });
    const sent = mailbox.to(hr.email).length;
    await laptop.press('E-mail me a code');
    const [, code] = /the code (\w+)/.exec((await mailbox.waitFor(hr.email, sent + 1)).text);
    await laptop.go(`invite?code=${code}`);
    await laptop.fill({ 'New password': 'another password' });
    await laptop.press('Join');
    await laptop.fill({ 'Code from your app': recoveryCode });
    await laptop.press('Join');
    await arrives(laptop, 'Feed');
    await laptop.go('profile/devices');
    await laptop.press(/^Sign out: .* on Linux, This device/);
    await laptop.field(LOGIN).waitFor();

    await ada.press('New API token');
    await ada.fill({ Name: 'Payroll' });
    await ada.choose('Payslips');
    await ada.press('Create token');
    const script = hub.withToken(await ada.page.getByTestId('api-token').innerText());
    assert.ok(await script.get('/payslip-batches'));
    await ada.press('Done');
    await ada.press('Revoke Payroll');
    await ada.press('Revoke');
    await ada.sees('No API tokens');
    await assert.rejects(script.get('/payslip-batches'), { status: 401 });
});
