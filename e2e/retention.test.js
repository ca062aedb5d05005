import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { SAMPLE_PASSWORD } from '../server/demo/client.js';
import { handOut, unzip } from '../server/testing/documents.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

test('a person downloads their data; once they have left, an admin approves what is due and erases them', async () => {
    const { admin, hire } = await hub.company();
    const ada = await hire({ fullName: 'Ada Quill' });
    for (const category of ['contract', 'certificate'])
        await handOut(admin, { employeeId: ada.id, category });
    const phone = await visit(ada);
    await phone.tab('Profile');
    const [download] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.press('Download all my data'),
    ]);
    const files = await unzip(await readFile(await download.path()));
    assert.equal(JSON.parse(files['data.json']).documents.length, 2);

    await admin.patch(`/people/${ada.id}`, { leavingDay: '2020-03-31', filesUntilDay: '2020-03-31' });
    const desk = await visit(null, { viewport: DESK });
    await desk.signIn(admin, SAMPLE_PASSWORD, 'console/retention');
    await desk.sees('Nothing is due');
    await desk.press('Retention periods');
    await desk.fill({ Contracts: '600', Certificates: '12' });
    await desk.press('Save changes');
    await desk.choose('Select Ada Quill');
    await desk.press('Erase');
    await desk.sees('Erase 1 file?');
    await desk.press('Erase');
    await desk.sees('Nothing is due');

    await desk.go(`console/people/${ada.id}/erase`);
    await desk.sees('Contracts: must be kept until 31 Mar 2070.');
    assert.equal(await desk.role('button', 'Erase for good').count(), 0);
    await admin.patch('/retention', { periods: [{ kind: 'contract', months: null }] });
    await desk.fill({ 'Type their full name to confirm': 'Ada' });
    await desk.press('Erase for good');
    await desk.sees('That is not the name of this person.');
    await desk.fill({ 'Type their full name to confirm': 'Ada Quill' });
    await desk.press('Erase for good');
    await desk.role('heading', 'People').waitFor();
    await assert.rejects(admin.get(`/people/${ada.id}`), { status: 404 });
});
