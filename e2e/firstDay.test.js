import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_PASSWORD } from '../server/demo/client.js';
import { makePdf } from '../server/demo/pdf.js';
import { setupToken } from '../server/features/accounts/index.js';
import { giveDocument, openDocument } from './flows/documents.js';
import { announce } from './flows/feed.js';
import { addDepartment, invite } from './flows/people.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

test('from the set-up link to an announcement and a PDF that reach one person (acceptance check 1)', async () => {
    const admin = await visit(null, { viewport: DESK });
    await admin.go(`setup?token=${await setupToken(hub.ctx)}`);
    await admin.fill({
        'Company name': 'Acme',
        'Your name': 'Ada Lima',
        'E-mail': 'ada@acme.example',
        Password: SAMPLE_PASSWORD,
    });
    await admin.press(/^Currency:/);
    await admin.fill({ Search: 'euro' });
    await admin.choose(/^EUR/);
    await admin.press('Create company');
    for (const name of ['Sales', 'Legal']) await addDepartment(admin, name);
    const samCode = await invite(admin, { name: 'Sam Reis', number: '001', department: 'Sales' });
    const leaCode = await invite(admin, { name: 'Lea Roth', number: '002', department: 'Legal' });

    const [sam, lea] = [await visit(), await visit()];
    await sam.go(`invite?code=${samCode}`);
    await lea.go('');
    await lea.press('I have a code');
    await lea.fill({ 'Invite code': leaCode.toLowerCase() });
    for (const employee of [sam, lea]) {
        await employee.fill({ 'New password': SAMPLE_PASSWORD });
        await employee.press('Join');
        await employee.sees('No posts yet, be the first.');
        assert.equal(await employee.role('tab', /HR Console/).count(), 0);
    }
    await admin.page.reload();
    await admin.role('row', /Sam Reis.*Active/).waitFor();

    await announce(admin, { text: 'Targets are out', department: 'Sales' });
    await sam.sees('Targets are out');
    await sam.sees('Pinned');

    const buffer = await makePdf(['Contract of Sam Reis']);
    await giveDocument(admin, {
        file: { name: 'Contract.pdf', mimeType: 'application/pdf', buffer },
        person: 'Sam Reis',
    });
    await openDocument(sam, 'Contract');
    await sam.sees('Contract of Sam Reis');

    await lea.sees('No posts yet, be the first.');
    await lea.page.goto(sam.page.url());
    await lea.sees('No longer available');
});

test('wrong credentials show inline, and a deactivated person is told and signed out', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire({ fullName: 'Rui Paz' });
    const rui = await visit();
    await rui.go('');
    await rui.fill({ 'E-mail or employee number': person.email, Password: 'not my password' });
    await rui.press('Sign in');
    await rui.sees('Wrong e-mail or password.');
    await rui.signIn(person);

    const desk = await visit(admin, { viewport: DESK });
    await desk.go(`console/people/${person.id}`);
    await desk.press('Deactivate');
    await desk.sees('Deactivate Rui Paz?');
    await desk.press('Deactivate');
    await rui.sees('Access removed, contact HR');
});

test('addresses, Back and reload work, typed text is guarded, and signing out lasts', async () => {
    const person = await visit(await (await hub.company()).hire());
    await person.tab('Profile');
    await person.page.waitForURL('**/app/profile');
    await person.page.goBack();
    await person.press('New post');
    await person.fill({ Message: 'Half a thought' });
    await person.press('Back');
    await person.press('Keep editing');
    assert.equal(await person.field('Message').inputValue(), 'Half a thought');

    const asked = person.page
        .waitForEvent('dialog')
        .then((dialog) => dialog.accept().then(() => dialog.type()));
    await person.go('profile');
    assert.equal(await asked, 'beforeunload');
    assert.equal(await person.page.evaluate(() => document.cookie), '');
    await person.press('Sign out');
    await person.role('button', 'Sign in').waitFor();
    await person.go('feed');
    await person.role('button', 'Sign in').waitFor();
});
