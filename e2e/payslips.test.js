import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeZip, slipLines, slipPdf } from '../server/demo/payroll.js';
import { makePdf } from '../server/demo/pdf.js';
import { payrollCompany } from '../server/testing/payroll.js';
import { download } from './flows/documents.js';
import { chosenFile, chosenFiles, onCard, openReview, openUpload, publish } from './flows/payslips.js';
import { DESK } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();

async function drop({ page }, name, bytes) {
    const dataTransfer = await page.evaluateHandle(
        ([fileName, values]) => {
            const transfer = new DataTransfer();
            transfer.items.add(new File([new Uint8Array(values)], fileName));
            return transfer;
        },
        [name, [...(await bytes)]],
    );
    await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('HR uploads three files, two are saved, and their owner opens one (acceptance checks 7 and 8)', async () => {
    const company = await payrollCompany(hub);
    const [hr, sofia] = await Promise.all([visit(company.hr, { viewport: DESK }), visit(company.sofia)]);
    await sofia.tab('Documents');
    await sofia.sees('No payslips yet');

    const pdf = await slipPdf(company.sofia, '1,234.50');
    await openUpload(hr);
    await hr.attach(
        'Choose files',
        await chosenFiles({
            '000123_2025_04.pdf': pdf,
            '000125_2025_04.pdf': slipPdf(company.omar),
            '000999_2025_04.pdf': makePdf(['Payslip']),
        }),
    );
    await hr.attach(
        'Choose a table',
        await chosenFile('net.csv', 'April\nEmployee no;Net pay\n123;1.234,50\n'),
    );
    await openReview(hr);
    await hr.sees('No employee has the number 000999.');
    assert.deepEqual(await company.payslipsOf(company.sofia), []);
    await publish(hr, 2);
    await hr.sees('Saved · 2');
    await hr.sees('Unmatched · 1');
    await hr.choose(/^Got none/);
    await hr.sees('Kwame Mensah');

    await sofia.sees('€1,234.50 net from 1 payslip');
    await sofia.press(/Tap to hide amounts/);
    await sofia.seesNo(/1,234\.50/);
    await sofia.press(/^April 2025 .* New$/);
    await sofia.sees('Employee: Sofia Almeida');
    assert.ok((await company.payslipsOf(company.sofia))[0].viewedAt);
    await hr.sees('1 of 2 payslips viewed');
    assert.deepEqual(await download(sofia, 'Download'), {
        name: 'Payslip 2025-04 Sofia Almeida.pdf',
        bytes: pdf,
    });
    await sofia.press('More');
    await sofia.press(/^Who opened this/);
    await sofia.sees('Sofia Almeida (you)');
    await sofia.press('Close');
    await sofia.press('More');
    await sofia.press(/^Ask HR about this/);
    assert.equal(await sofia.field('Title').inputValue(), 'Payslip for April 2025');

    await sofia.go('documents');
    await sofia.role('button', /Tap to show amounts/).waitFor();
    const zip = await download(sofia, 'Download 2025 as a ZIP');
    assert.ok(zip.name === 'Payslips 2025.zip' && zip.bytes.includes(pdf));
    await sofia.press(/^April 2025 Issued/);
    await sofia.sees('Employee: Sofia Almeida');
    await sofia.press('Back');
    await sofia.goOffline();
    await sofia.press(/^April 2025 Issued/);
    await sofia.sees('Employee: Sofia Almeida');
    await sofia.context.setOffline(false);

    await hr.press('More');
    await hr.press('Recall the batch');
    await hr.press('Recall');
    await hr.role('dialog', 'Who had opened them').getByText('Sofia Almeida').first().waitFor();
    await sofia.sees('This payslip is not available.');
    await sofia.press('Back');
    await sofia.sees('No payslips yet');
});

test('HR reviews a dropped ZIP and a combined PDF, after an upload that was cut off', async () => {
    const company = await payrollCompany(hub);
    const { sofia, kwame, omar, payslipsOf } = company;
    await company.send({
        '000123_2025_04.pdf': slipPdf(sofia, '1.00'),
        '000125_2025_04.pdf': slipPdf(omar, '1.00'),
    });
    const hr = await visit(company.hr, { viewport: DESK });
    await openUpload(hr);
    await hr.press(/^Month:/);
    for (let year = new Date().getFullYear(); year > 2025; year--) await hr.press('Year before');
    await hr.choose('April');
    await drop(
        hr,
        'march.zip',
        makeZip([
            ['000123_2025_03.pdf', await slipPdf(kwame, '800.00')],
            ['scan_2025_02.pdf', await makePdf(['Payslip'])],
        ]),
    );
    await hr.sees('march.zip');
    await hr.attach(
        'Choose files',
        await chosenFiles({
            'payroll.pdf': makePdf(
                slipLines(sofia, '2,000.00'),
                slipLines(kwame, '900.00'),
                slipLines(omar, '50.00'),
            ),
            'notes.pdf': 'Not a PDF',
        }),
    );
    await hr.page.route('**/payslip-batches', (route) => route.fetch().then(() => route.abort()), {
        times: 1,
    });
    await hr.press('Check and review');
    await hr.press('Tap to retry');

    await hr.sees('The page belongs to Kwame Mensah (000124), not to Sofia Almeida (000123).');
    await hr.sees('Employee: Kwame Mensah');
    await onCard(hr, '000123_2025_03.pdf', 'Someone else');
    await hr.press(/^Kwame Mensah/);
    await hr.sees('becomes their payslip for March 2025');
    await hr.press('Assign');
    await onCard(hr, 'payroll (page 1).pdf', 'Replace');
    await hr.sees('Replace Sofia Almeida’s payslip?');
    await hr.press('Replace');
    await onCard(hr, 'payroll (page 3).pdf', 'Keep both');
    await hr.fill({ Label: 'Advance' });
    await hr.press('Keep both');
    await hr.sees('This file is not a PDF.');
    await onCard(hr, 'scan_2025_02.pdf', 'Discard');
    await hr.sees('Discard this file?');
    await hr.press('Discard');

    await hr.choose('Ready · 4');
    await hr.role('row', /^Omar Haddad/).click();
    await hr.press('Set the net amount');
    await hr.fill({ 'Net amount in EUR': '5o' });
    await hr.press('Save');
    await hr.sees('"5o" is not an amount.');
    await hr.fill({ 'Net amount in EUR': '55,10' });
    await hr.press('Save');
    await hr.sees('€55.10');
    await hr.press('Accept the amounts');
    await hr.sees('Amounts accepted');
    await publish(hr, 4);

    const summaryOf = async (person) =>
        (await payslipsOf(person)).map(({ month, label, netAmount }) => [month, label, netAmount]);
    assert.deepEqual(await summaryOf(sofia), [[4, null, '2000.00']]);
    assert.deepEqual(await summaryOf(kwame), [
        [4, null, '900.00'],
        [3, null, '800.00'],
    ]);
    assert.deepEqual(await summaryOf(omar), [
        [4, 'Advance', '55.10'],
        [4, null, null],
    ]);
    assert.equal((await company.hr.get('/payslip-batches')).items.length, 2);

    await hr.role('row', /^Sofia Almeida/).click();
    await hr.press('Recall');
    await hr.sees('Recall the April 2025 payslip?');
    await hr.press('Recall');
    await hr.sees('No one has opened it.');
    assert.deepEqual(await summaryOf(sofia), [[4, null, null]]);
});
