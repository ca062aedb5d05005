import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { slipPdf } from '../server/demo/payroll.js';
import { lockPdf, scannedPdf } from '../server/testing/documents.js';
import { download, payrollCompany } from '../server/testing/payroll.js';
import { chosenFiles, onCard, openReview, openUpload, publish } from './flows/payslips.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

/** Drops a real folder of `{ path: bytes }` on the page, as a file manager does. */
async function dropFolder(t, { page, context }, files) {
    const folder = await mkdtemp(join(tmpdir(), 'hr-hub-drop-'));
    t.after(() => rm(folder, { recursive: true }));
    for (const [path, bytes] of Object.entries(files)) {
        await mkdir(dirname(join(folder, path)), { recursive: true });
        await writeFile(join(folder, path), await bytes);
    }
    const devtools = await context.newCDPSession(page);
    const data = { items: [], files: [folder], dragOperationsMask: 1 };
    for (const type of ['dragEnter', 'dragOver', 'drop'])
        await devtools.send('Input.dispatchDragEvent', { type, x: 600, y: 300, data });
}

const filesOf = async ({ hr, payslipsOf }, person) =>
    Promise.all(
        (await payslipsOf(person)).map(async ({ label, fileId }) => [label, await download(hr, fileId)]),
    );

async function openDraft(company, files) {
    const { id } = await company.send(files, { draft: true });
    const hr = await visit(company.hr, { viewport: DESK });
    await hr.go(`console/payslips/${id}`);
    return hr;
}

test('HR drops a folder, and puts swapped and nameless files right in two steps', async (t) => {
    const company = await payrollCompany(hub);
    const { sofia, kwame, omar } = company;
    const [hers, his, omars, may] = await Promise.all([
        slipPdf(sofia),
        slipPdf(kwame),
        slipPdf(omar),
        slipPdf(omar, '5.00'),
    ]);
    const hr = await visit(company.hr, { viewport: DESK });
    await openUpload(hr);
    await hr.sees('Drop files or a folder here');
    await dropFolder(t, hr, {
        '000123_2025_04.pdf': his,
        'plant/000124_2025_04.pdf': hers,
        'plant/scans/scan_2025_04.pdf': omars,
        'plant/scans/scan_2025_05.pdf': may,
        '.DS_Store': 'Not a payslip',
    });
    await hr.sees('scan_2025_05.pdf');
    await openReview(hr);
    for (const group of ['Held · 2', 'Unmatched · 2']) {
        await hr.choose(group);
        await hr.press('Assign all by their text');
        await hr.press('Assign');
        await hr.seesNo(group);
    }
    await publish(hr, 4);
    assert.deepEqual(await filesOf(company, sofia), [[null, hers]]);
    assert.deepEqual(await filesOf(company, kwame), [[null, his]]);
    assert.deepEqual(await filesOf(company, omar), [
        [null, may],
        [null, omars],
    ]);
});

test('HR keeps a run of bonuses, then corrects a month in which some people have two payslips', async () => {
    const company = await payrollCompany(hub);
    const { sofia, kwame, omar } = company;
    const run = async (net, ...people) =>
        Object.fromEntries(
            await Promise.all(
                people.map(async (one) => [`${one.employeeNumber}_2025_04.pdf`, await slipPdf(one, net)]),
            ),
        );
    const [regular, bonuses, corrected] = await Promise.all([
        run('1.00', sofia, kwame, omar),
        run('2.00', sofia, kwame),
        run('3.00', sofia, omar),
    ]);
    await company.send(regular);

    let hr = await openDraft(company, bonuses);
    await hr.press('Keep both for all');
    await hr.fill({ Label: 'Bonus' });
    await hr.press('Keep both');
    await publish(hr, 2);

    hr = await openDraft(company, corrected);
    await onCard(hr, '000125_2025_04.pdf', 'See the other');
    await hr.sees('Net pay: 1.00');
    await hr.press('Back');
    await hr.press('Replace all');
    await hr.sees('Replace 1 payslip?');
    await hr.press('Replace');
    await hr.sees('Conflicts · 1');
    await onCard(hr, '000123_2025_04.pdf', 'Replace');
    await hr.press(/^April 2025 · Bonus/);
    await hr.sees('The new file takes the place of April 2025 · Bonus.');
    await hr.press('Replace');
    await publish(hr, 2);

    const [hers, omars] = ['000123_2025_04.pdf', '000125_2025_04.pdf'];
    assert.deepEqual(await filesOf(company, sofia), [
        ['Bonus', corrected[hers]],
        [null, regular[hers]],
    ]);
    assert.deepEqual(await filesOf(company, omar), [[null, corrected[omars]]]);
});

test('a password lets locked files be checked, a scan is marked, and no notice holds an amount', async () => {
    const company = await payrollCompany(hub);
    const [hr, sofia] = await Promise.all([visit(company.hr), visit(company.sofia)]);
    await openUpload(hr);
    await hr.attach(
        'Choose files',
        await chosenFiles({
            '000123_2025_04.pdf': lockPdf(slipPdf(company.sofia, '1,234.50'), 'sesame'),
            '000124_2025_04.pdf': lockPdf(slipPdf(company.omar), 'sesame'),
            '000123_2025_03.pdf': scannedPdf(),
        }),
    );
    await hr.fill({ 'PDF password (optional)': 'sesame' });
    await openReview(hr);
    await hr.sees('The page belongs to Omar Haddad (000125), not to Kwame Mensah (000124).');
    await hr.choose('Ready · 2');
    await hr.sees('1 file is not checked');
    await hr.role('button', /March 2025.*No amount Not checked$/).waitFor();
    await hr.press('Accept the amounts');
    await hr.role('button', /April 2025.*pdf €1,234\.50$/).waitFor();
    await publish(hr, 2);

    await sofia.tab('Documents');
    await sofia.sees('€1,234.50 net from 1 of 2 payslips');
    await sofia.role('button', /^March 2025 [^€]* New$/).waitFor();
    await sofia.tab('Feed');
    await sofia.press('Notifications, 2 unread');
    const notice = sofia.role('button', /New payslip.*April 2025/);
    assert.doesNotMatch(await notice.innerText(), /€|234/);
    await notice.click();
    await sofia.fill({ 'PDF password': 'sesame' });
    await sofia.press('Open');
    await sofia.sees('Net pay: 1,234.50');
});
