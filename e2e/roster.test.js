import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_PASSWORD } from '../server/demo/client.js';
import { makePdf } from '../server/demo/pdf.js';
import { readPdfTextAt } from '../server/platform/pdf/index.js';
import { makePhoto } from '../server/testing/media.js';
import { scanQr } from '../server/testing/qr.js';
import { chooseRoster } from './flows/people.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();
const company = await hub.company();

async function deskAt(path) {
    const desk = await visit(null, { viewport: DESK });
    await desk.signIn(company.admin, SAMPLE_PASSWORD, path);
    return desk;
}

test("an admin sets the company's name and logo, and a used set-up link leads to a sign-in that shows them", async () => {
    const desk = await deskAt('console/settings');
    const buffer = await makePhoto({ width: 120, height: 60 });
    await desk.attach('Choose a logo', { name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
    await desk.role('button', 'Remove').waitFor();
    await desk.fill({ 'Company name': 'Quill Works' });
    await desk.press(/^Time zone:/);
    await desk.fill({ Search: 'new york' });
    await desk.choose('America/New York');
    await desk.press('Save');
    await desk.sees('Quill Works');
    assert.equal((await company.admin.get('/company')).timeZone, 'America/New_York');

    const guest = await visit();
    await guest.go('setup?token=used');
    await guest.role('button', 'Sign in').waitFor();
    await guest.sees('Quill Works');
    await guest.page.locator('img[src*="/company/logo"]').waitFor({ state: 'attached' });
});

test('900 are imported, 600 without an address, and the QR code on a letter leads to a payslip', async () => {
    await company.hire({ employeeNumber: 'X1', fullName: 'Gus Gone' });
    const people = Array.from({ length: 900 }, (_, at) => {
        const [number, email] = [String(1000 + at), at % 3 === 2 ? `p${at}@quill.example` : ''];
        const [name, site] = at === 0 ? ['Quill, Ada', 'Ashby'] : [`Worker${at}, Pat`, `Plant ${at % 4}`];
        return `${number};${name};${email};${site};Line ${at % 7};${at === 1 ? 'P' : 'Active'}`;
    });
    const desk = await deskAt('console');
    await desk.sees('First steps');
    await desk.go('console/people/import');
    await chooseRoster(desk, [
        'Stamp card;Payroll Name;Email - Work;Plant;Dept;Status',
        ...people,
        'X1;Gone, Gus;;;;T',
    ]);
    await desk.sees('Choose a column for: Employee number');
    await desk.press(/^Stamp card/);
    await desk.choose('Employee number');
    await desk.role('button', 'Import 899 people').waitFor();
    await desk.choose('Works here');
    await desk.sees(/^600 new people have no e-mail address/);
    await desk.choose(/^Gus Gone/);
    await desk.press('Import 900 people');
    await desk.press('Import and deactivate');
    await desk.sees(/^1 person was deactivated/);

    await desk.press('Welcome letters');
    await desk.press('Make the letters');
    await desk.sees('900 letters are ready', 120_000);
    const [download] = await Promise.all([
        desk.page.waitForEvent('download'),
        desk.press('Download the letters'),
    ]);
    const path = await download.path();
    assert.equal((await readPdfTextAt(hub.ctx, path, { mostPages: 1 })).pageCount, 900);
    const file = await company.admin.upload('document', '1000_2026_03.pdf', await makePdf(['Ada Quill']));
    await company.admin.post('/payslip-batches', { fileIds: [file.id] });
    await desk.go('console/joining');

    const phone = await visit();
    await phone.page.goto(await scanQr(path, 0));
    await phone.fill({ 'New password': SAMPLE_PASSWORD });
    await phone.press('Join');
    await phone.role('heading', 'Feed').waitFor();
    await desk.sees('2 of 901 joined');

    const ada = await visit();
    await ada.signIn({ email: '1000' });
    await ada.tab('Documents');
    await ada.press(/March 2026/);
    await ada.page.locator('canvas').first().waitFor();
});
