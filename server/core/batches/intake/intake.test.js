import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { sendBatch } from '../../../demo/payroll.js';
import { makePdf } from '../../../demo/pdf.js';
import { handOut } from '../../../testing/documents.js';
import { scanOf } from '../../../testing/scans.js';
import { suiteHub } from '../../../testing/suite.js';
import { checkLimits } from './limits.js';

const hub = await suiteHub();
const company = await hub.company();
const hr = company.admin;
const ROSTER = {
    101: 'Ada Quill',
    102: 'Bo Tarn',
    103: 'Di Wren',
    8: 'Eli Moss',
    12: 'Flo Reed',
    '11111111H': 'Gil Soto',
    '22222222J': 'Ivo Paz',
};
const people = await Promise.all(
    Object.entries(ROSTER).map(([employeeNumber, fullName]) => company.invite({ employeeNumber, fullName })),
);
const firstName = (id) => people.find((one) => one.id === id)?.fullName.split(' ')[0];

const APRIL = { year: 2025, month: 4 };
const slip = (name, ...more) => [`Employee: ${name}`, 'Net pay: 900.00', ...more];
const [ada, bo, di] = ['Ada Quill', 'Bo Tarn', 'Di Wren'].map((name) => slip(name));
const bankList = (heading) => [
    `${heading} | IBAN | Amount`,
    ...[101, 102, 103].map((number) => `${number} | GB29NWBK60161331926${number} | 900.00`),
];

/** Who would get which pages of a file, what waits, and the reasons why. */
async function outcomeOf(name, bytes, options = APRIL) {
    const batch = await sendBatch(hr, { [name]: bytes }, { ...options, dryRun: true });
    const pagesOf = (entry) => /\(pages? (.*)\)/.exec(entry.name)?.[1] ?? 'all';
    const waiting = [...batch.held, ...batch.unmatched];
    return {
        ...batch,
        sent: batch.saved.map((entry) => `${firstName(entry.employeeId)} ${pagesOf(entry)}`).join(', '),
        waits: waiting.map(pagesOf).join(', '),
        why: waiting.map(({ reason }) => reason).join(' '),
    };
}

async function assertSplit(pages, sent, waits) {
    const outcome = await outcomeOf('payroll.pdf', makePdf(...pages));
    assert.deepEqual([outcome.sent, outcome.waits], [sent, waits]);
}

async function assertHeld(bytes, reason) {
    const { held, why } = await outcomeOf('101_2025_04.pdf', bytes, {});
    assert.equal(held.length, 1);
    assert.match(why, reason);
}

test("a list of everyone's bank details waits, and the payslips around it go", async () => {
    for (const list of ['Employee no.', 'Ref'].map(bankList)) {
        await assertSplit([list, ada, bo, di], 'Ada 2, Bo 3, Di 4', '1');
        await assertSplit([ada, bo, di, list], 'Ada 1, Bo 2, Di 3', '4');
        await assertHeld(makePdf(ada, list), /^Page 2 lists the pay of several people/);
    }
});

test("a summary, or a stranger's page, is not joined to the payslip before it", async () => {
    await assertSplit(
        [ada, bo, ['Summary', 'Employees paid 2', 'Total to bank 1,800.00']],
        'Ada 1, Bo 2',
        '3',
    );
    await assertSplit([ada, bo, ['Employer costs by cost centre', 'Sales 2,100.00']], 'Ada 1, Bo 2', '3');
    await assertSplit([ada, ['Cy Vale', '1 Mill Lane', 'Paid to bank 750.00'], bo], 'Ada 1, Bo 3', '2');
});

test("a stranger's payslip under an employee's number is held", async () => {
    await assertHeld(makePdf(['Payslip', 'Employee Name', 'CY VALE', 'Net pay: 750.00']), /is for "CY VALE"/);
    await assertHeld(makePdf(['Cy Vale', 'Net pay: 750.00']), /shows pay, and does not name Ada Quill/);
});

test('the month that a payslip prints is checked, and outweighs the day of its export', async () => {
    await assertHeld(makePdf([...ada, 'Pay period: March 2024']), /March 2024.*April 2025/);
    const pages = [ada, bo].map((lines) => [...lines, 'Pay period: October 2026']);
    const { saved } = await outcomeOf('Payroll export 2027-01-04.pdf', makePdf(...pages), {
        year: 2026,
        month: 10,
    });
    assert.deepEqual(
        saved.map(({ year, month }) => `${year}-${month}`),
        ['2026-10', '2026-10'],
    );
});

test('numbers alone tell pages apart, and text settles a name with two numbers', async () => {
    const pages = ['11111111H', '22222222J'].map((number) => ['Nomina', number, 'Liquido a percibir 900,00']);
    await assertSplit(pages, 'Gil 1, Ivo 2', '');
    const { sent, saved } = await outcomeOf(
        '8_2025_12.pdf',
        makePdf(['Employee no. 8', 'Net pay: 900.00']),
        {},
    );
    assert.deepEqual([sent, saved[0].month], ['Eli all', 12]);
    assert.equal((await outcomeOf('8_2025_12.pdf', makePdf(['Payslip']), {})).unmatched.length, 1);
});

test('a scan is read, whichever way up, and waits if only its heading can be', async () => {
    const page = (lines) => makePdf(['Monthly payslip', ...lines, 'Thank you for your work']);
    const batch = await sendBatch(
        hr,
        {
            '101.pdf': scanOf(page(bo), { stamp: 'Scanned for Ada Quill' }),
            '102.pdf': scanOf(page(bo), { degrees: 90 }),
            '103.pdf': scanOf(page(di), { blur: 6 }),
        },
        { ...APRIL, dryRun: true },
    );
    assert.deepEqual(
        batch.saved.map(({ name, checked }) => [name, checked]),
        [['102.pdf', true]],
    );
    assert.match(batch.held[0].reason, /belongs to Bo Tarn/);
    assert.match(batch.held[1].reason, /does not name Di Wren/);
});

test("a scanned document is stopped under a colleague's name, and found by its words", async () => {
    const bytes = await scanOf(makePdf(['Contract', 'Employee: Bo Tarn', 'Place of work: the lighthouse']));
    await assert.rejects(
        handOut(hr, { bytes, employeeId: people.find(({ fullName }) => fullName === 'Ada Quill').id }),
        /names Bo Tarn/,
    );
    const { id } = await handOut(hr, {
        bytes,
        employeeId: people.find(({ fullName }) => fullName === 'Bo Tarn').id,
    });
    await hub.settle();
    assert.deepEqual(
        (await hr.get('/documents?q=lighthouse')).items.map((one) => one.id),
        [id],
    );
});

test('a letterhead that pages share takes no OCR, and its copies may come to gigabytes', async (t) => {
    const pdf = await PDFDocument.load(await makePdf(ada, ['Year to date', 'Gross 3,600.00'], bo));
    const noise = sharp(randomBytes(300 * 300), { raw: { width: 300, height: 300, channels: 1 } });
    const letterhead = await pdf.embedJpg(await noise.jpeg().toBuffer());
    for (const page of pdf.getPages()) page.drawImage(letterhead, { width: 595, height: 400 });
    const run = t.mock.method(hub.ctx.workers, 'run');
    assert.equal((await outcomeOf('payroll.pdf', Buffer.from(await pdf.save()))).sent, 'Ada 1-2, Bo 3');
    assert.ok(!run.mock.calls.some(({ arguments: [, name] }) => name === 'readPictures'));

    checkLimits({ splitBytes: 10_000 * 660_000 });
    assert.throws(
        () => checkLimits({ splitBytes: 2 ** 34 }),
        ({ status, phrase }) => status === 413 && phrase.params.most === 10_240,
    );
});
