import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { SAMPLE_PASSWORD, joinWith } from '../server/demo/client.js';
import { makePhoto } from '../server/testing/media.js';
import { chooseRoster } from './flows/people.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

async function deskAt(admin, path) {
    const desk = await visit(null, { viewport: DESK });
    await desk.signIn(admin, SAMPLE_PASSWORD, path);
    return desk;
}

test('an admin previews and imports a roster, hands out its codes, and sees people join live', async () => {
    const { admin } = await hub.company();
    const desk = await deskAt(admin, 'console/people');
    await desk.press('Import a roster');
    await chooseRoster(desk, [
        'No.;Name;E-mail;Team',
        '007;Al Ek;al@acme.example;Sales',
        '008;Bo Li;bo.example;Sales',
    ]);
    await desk.sees('Row 3 · Bo Li');
    assert.equal((await admin.get('/people')).items.length, 1);
    await desk.press('Import 1 person');
    const [download] = await Promise.all([
        desk.page.waitForEvent('download'),
        desk.press('Download invite codes'),
    ]);
    const [, code] = /"007".*code=(\w+)/.exec(await readFile(await download.path(), 'utf8'));

    await desk.press('Back');
    await desk.press('Filter');
    await desk.press(/^Department:/);
    await desk.choose(/^Sales/);
    await desk.press('Show results');
    await desk.seesNo(/^ADMIN$/);
    await desk.role('row', /Al Ek.*Invited/).waitFor();
    const al = await joinWith(hub.app, code);
    await desk.role('row', /Al Ek.*Active/).waitFor();
    await desk.press('Remove the filter Sales');
    await desk.sees(/^ADMIN$/);

    await desk.go('console/departments');
    await desk.sees('1 person');
    await admin.patch(`/people/${admin.id}`, { departmentId: al.departmentId });
    await desk.sees('2 people');
});

test('an admin moves two people to a shop and gives one a right there, which opens and closes their console live', async () => {
    const company = await hub.company();
    for (let number = 1; number <= 12; number++) await company.site(`Shop ${number}`);
    const [ann] = [await company.hire({ fullName: 'Ann Ek' }), await company.invite({ fullName: 'Bo Li' })];
    const [desk, phone] = [await deskAt(company.admin, 'console/people'), await visit(ann)];
    for (const name of [/Ann Ek/, /Bo Li/]) await desk.choose(name);
    await desk.press('Change 2 people');
    await desk.press(/^Site:/);
    await desk.sees('Shop 12');
    const shops = await desk.role('radio', /^Shop/).allInnerTexts();
    assert.deepEqual(
        shops.map((text) => Number(/\d+/.exec(text))),
        [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
    );
    await desk.fill({ 'Search sites': '10' });
    await desk.choose(/^Shop 10/);
    await desk.press('Change them');
    await desk.role('row', /Ann Ek.*Shop 10/).click();
    await desk.press(/^Rights/);
    await desk.press('Give a right');
    await desk.press(/^Announcements/);
    await desk.role('button', 'Sites: Shop 10').waitFor();
    await desk.press('Save rights');

    await phone.tab('HR Console');
    await phone.role('button', /^Announcements/).waitFor();
    assert.equal(await phone.role('button', /^(People|Payslips|Request queue)/).count(), 0);
    await company.grant(ann);
    await phone.role('tab', /^HR Console/).waitFor({ state: 'detached' });
});

test('an admin edits, deactivates and reactivates someone, who then pastes a new code', async () => {
    const { admin, hire, department } = await hub.company();
    await department('Legal');
    const { id } = await hire({ fullName: 'Rui Paz' });
    const desk = await deskAt(admin, `console/people/${id}`);
    await desk.press(/^Edit details/);
    await desk.press(/^Department:/);
    await desk.choose(/^Legal/);
    await admin.patch(`/people/${id}`, { role: 'hr' });
    await desk.press('Save changes');
    await desk.sees('Saved');
    const { departmentName, role } = await admin.get(`/people/${id}`);
    assert.deepEqual([departmentName, role], ['Legal', 'hr']);

    for (const action of ['Deactivate', 'Reactivate']) {
        await desk.press(action);
        await desk.sees(`${action} Rui Paz?`);
        await desk.press(action);
    }
    await desk.press(/^New code/);
    await desk.press('Create code');
    const code = await desk.page.getByTestId('invite-code').textContent();

    const rui = await visit();
    await rui.go('invite');
    await rui.field('Invite code').focus();
    await rui.page.keyboard.insertText(` ${code.slice(0, 4).toLowerCase()} ${code.slice(4)} `);
    await rui.fill({ 'New password': 'another password' });
    await rui.press('Join');
    await rui.role('heading', 'Feed').waitFor();
});

test('an employee crops a new photo and changes their password', async () => {
    const person = await (await hub.company()).hire();
    const me = await visit(person);
    await me.tab('Profile');
    await me.attach('Change photo', { name: 'me.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() });
    await me.press('Save photo');
    await me.sees('Photo changed');
    await me.page
        .locator(`img[src*="${(await person.get('/me')).photoFileId}"]`)
        .first()
        .waitFor({ state: 'attached' });

    await me.press(/^Change password/);
    await me.fill({ 'Current password': 'a wrong one', 'New password': 'another password' });
    await me.press('Save password');
    await me.sees('That is not your current password.');
    await me.fill({ 'Current password': SAMPLE_PASSWORD });
    await me.press('Save password');
    await me.sees('Password changed');
    await me.press('Sign out');
    await me.role('button', 'Sign in').waitFor();
    await me.signIn(person, 'another password');
});
