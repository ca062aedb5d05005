import assert from 'node:assert/strict';
import { test } from 'node:test';
import { slipPdf } from '../../../demo/payroll.js';
import { makePdf } from '../../../demo/pdf.js';
import { payrollCompany } from '../../../testing/payroll.js';
import { suiteHub } from '../../../testing/suite.js';
import { makeWorkbook } from '../../../testing/workbook.js';

const hub = await suiteHub();
const { hr, sofia, kwame, omar, send, decide, payslipsOf } = await payrollCompany(hub);
const files = {
    '000123.pdf': await slipPdf(sofia, '1,234.50'),
    '000124.pdf': await slipPdf(kwame, '987.00'),
};
const table = async (bytes) => (await hr.upload('import', 'amounts', await bytes)).id;
const amountsIn = ({ saved }) => saved.map(({ netAmount }) => netAmount);

const tryTable = async (bytes, more) =>
    send({ ...files, ...more }, { year: 2024, month: 1, dryRun: true, amountsFileId: await table(bytes) });

test('amounts are read from a table as payroll exports it', async () => {
    const exports = [
        'Employee number,Gross,Net amount\n000123,2000,"1,234.50"\n000124,1500,987\n',
        Buffer.from(
            'Folha de Março\r\n\r\nMatrícula;Nome;Líquido\r\n123;Sofia Almeida;1.234,50\r\n124;K. Mensah;987,00\r\n;Total;2.221,50\r\n',
            'latin1',
        ),
        'Name\tNet pay (EUR)\nALMEIDA, Sofia\t€1,234.50\nKwame Mensah\t€987.00\nOmar Haddad\t\n',
        makeWorkbook([
            ['April payroll'],
            ['Staff ID', 'Net pay'],
            [123, 1234.4999999999],
            [124, 987],
            ['Total', 2221.5],
        ]),
    ];
    for (const bytes of exports) {
        const result = await tryTable(bytes);
        assert.deepEqual([amountsIn(result), result.amountProblems], [['1234.50', '987.00'], []]);
    }
    const { saved } = await tryTable('No;Net\n123;1.234\n124;987,50');
    assert.deepEqual(
        saved.map(({ tableAmount }) => tableAmount),
        ['1234.00', '987.50'],
    );
});

test('a doubtful amount is left out, with its row and cause', async () => {
    const causes = {
        '123,,1.234,': /thousands or decimals/,
        '123,,tbc,': /"tbc" is not an amount/,
        '123,,10,USD': /in USD, not in EUR/,
        '123,,10,EUR\n123,,20,EUR': /another amount/,
        '123,Kwame Mensah,10,': /fits no employee/,
        '999,,10,': /"999" fits no employee/,
        '123,,1234,50,EUR': /more cells/,
    };
    for (const [rows, cause] of Object.entries(causes)) {
        const result = await tryTable(`No,Name,Net,Currency\n124,,987,EUR\n${rows}`);
        assert.deepEqual(amountsIn(result), [null, '987.00'], rows);
        assert.match(result.amountProblems[0].message, cause);
    }
    const twice = await tryTable('No,Net\n123,10', { '000123_2024_02.pdf': slipPdf(sofia) });
    assert.deepEqual(amountsIn(twice), [null, null, null]);
    assert.match(twice.amountProblems[0].message, /One amount cannot be for both/);
    assert.equal(
        (await tryTable(`No,Net\n${'999,1\n'.repeat(60)}`)).amountProblems.at(-1).message,
        'And 10 more.',
    );
    await assert.rejects(tryTable('Employee number,Gross\n123,1'), /column titled "Net amount"/);
    await assert.rejects(tryTable('No,Net\n'), /no amounts in it/);
    await assert.rejects(tryTable('Desk,Net\n123,1'), /column titled "Employee number"/);
});

test("a PDF's amount is only a suggestion until HR accepts it, types another or sends a table", async () => {
    const batch = await send({ ...files, 'who.pdf': makePdf(['Payslip']) }, { year: 2025, month: 4 });
    const set = (body) => hr.post(`/payslip-batches/${batch.id}/amounts`, body);
    const saved = async (...people) =>
        Promise.all(people.map(async (one) => (await payslipsOf(one))[0].netAmount));
    assert.deepEqual([amountsIn(batch), batch.saved[0].suggestedAmount], [[null, null], '1234.50']);
    assert.equal((await hr.get(`/payslip-batches/${batch.id}`)).suggestionCount, 2);

    const { fileId } = batch.saved[1];
    await assert.rejects(set({ amounts: [{ fileId, netAmount: 'lots' }] }), /not an amount/);
    await assert.rejects(set({ amounts: [{ fileId: hr.id, netAmount: '1' }] }), /not in this batch/);
    await set({ acceptSuggestions: true, amounts: [{ fileId, netAmount: '0' }] });
    assert.deepEqual(await saved(sofia, kwame), ['1234.50', '0.00']);
    await set({
        amountsFileId: await table('No,Net\n123,11\n125,33'),
        acceptTable: true,
        amounts: [{ fileId, netAmount: null }],
    });
    await decide(batch, { fileId: batch.unmatched[0].fileId, action: 'assign', employeeId: omar.id });
    assert.deepEqual(await saved(sofia, kwame, omar), ['11.00', null, '33.00']);
});

const amountsOf = ({ netAmount, tableAmount, suggestedAmount }) => [netAmount, tableAmount, suggestedAmount];
const sendWithTable = async (pdfs, month, rows, more) =>
    send(pdfs, { year: 2023, month, amountsFileId: await table(`No,Net\n${rows}`), ...more });

test('an amount that differs from the printed one waits, showing both, and the payslip goes', async () => {
    const batch = await sendWithTable(files, 1, '123,1234.50\n124,978.00');
    assert.deepEqual(batch.saved.map(amountsOf), [
        ['1234.50', null, '1234.50'],
        [null, '978.00', '987.00'],
    ]);
    const url = `/payslip-batches/${batch.id}`;
    const { fileId, payslipId } = batch.saved[1];
    assert.equal((await hr.post(`${url}/amounts`, { acceptSuggestions: true })).waitingAmountCount, 1);
    assert.equal((await kwame.get(`/payslips/${payslipId}`)).netAmount, null);
    assert.equal((await hr.get(`${url}/entries?group=amounts`)).items[0].fileId, fileId);
    const settled = await hr.post(`${url}/amounts`, { amounts: [{ fileId, netAmount: '987.00' }] });
    assert.equal(settled.waitingAmountCount, 0);
    assert.equal((await kwame.get(`/payslips/${payslipId}`)).netAmount, '987.00');
});

test('the same PDFs with a corrected table offer its amounts', async () => {
    const plain = { '000123.pdf': await makePdf(['Employee: Sofia Almeida']) };
    const first = await sendWithTable(plain, 2, '123,10');
    const again = await sendWithTable(plain, 2, '123,12');
    assert.deepEqual(
        [again.saved[0].state, ...amountsOf(again.saved[0])],
        ['unchanged', '10.00', '12.00', null],
    );
    const netAmount = async () => (await sofia.get(`/payslips/${first.saved[0].payslipId}`)).netAmount;
    assert.equal(await netAmount(), '10.00');
    await hr.post(`/payslip-batches/${again.id}/amounts`, { acceptTable: true });
    assert.equal(await netAmount(), '12.00');
    assert.equal(
        (await hr.get(`/payslip-batches/${first.id}/entries?group=saved`)).items[0].netAmount,
        '12.00',
    );
});

test("the table's amount stays its person's through a replacement, an assignment and a put-back", async () => {
    const hers = (note) => makePdf(['Employee: Sofia Almeida', note]);
    const pdfs = { '123.pdf': hers('First'), '123 v2.pdf': hers('Second') };
    const draft = await sendWithTable(pdfs, 3, '123,10\n124,20', { draft: true });
    const [{ fileId }] = draft.conflicts;
    const amountAfter = async (decision) => amountsIn(await decide(draft, { fileId, ...decision }));
    const to = ({ id }) => ({ action: 'assign', employeeId: id });
    assert.deepEqual(await amountAfter({ action: 'replace' }), ['10.00']);
    assert.deepEqual(await amountAfter(to(kwame)), []);
    assert.deepEqual(await amountAfter(to(kwame)), ['20.00']);
    assert.deepEqual(await amountAfter(to(sofia)), []);
    assert.deepEqual(await amountAfter(to(sofia)), ['10.00']);
});
