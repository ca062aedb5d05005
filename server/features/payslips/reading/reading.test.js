import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchName } from '../../../core/batches/intake/fileNames.js';
import { indexRoster } from '../../../core/batches/guard/roster.js';
import { IN_ENGLISH } from '../../../platform/languages.js';
import { word } from '../../../platform/wording.js';
import { cellsOf } from '../../../testing/pages.js';
import { kindFor } from './reader.js';

const roster = indexRoster([{ id: 'ada', employeeNumber: '101', fullName: 'Ada Quill' }]);

function settle(text, name, chosen = null) {
    const kind = kindFor({ period: chosen, currency: 'EUR' });
    return kind.settle([kind.readPage(cellsOf(text))], matchName(name, roster, kind));
}

test('net pay is suggested only where the pages print exactly one, and it is beyond doubt', () => {
    const printed = {
        'Net pay: €1,234.50': 123450,
        'Gross\t2.000,00\nLíquido a receber\t1.234,50 €': 123450,
        'Gross\tNet pay\n2 000,00\t1 234,50': 123450,
        'Net pay (EUR)\t1234.50\nNet pay YTD\t9000.00\nYear to date net pay\t9000.00': 123450,
        'Net pay\t1234.50\nNet pay\t99.00': null,
        'Net pay: USD 1,234.50': null,
        'Internet\t30.00': null,
        'Net pay\t:\t1,234.50\n12\tDays of holiday': 123450,
        '\tGross pay\tNet pay\nCurrent\t2,000.00\t1,234.50\nYTD\t8,000.00\t4,938.00': 123450,
        'Net pay: -€90.00': -9000,
        'Net pay: €-90.00': -9000,
        'Net pay: -90.00': -9000,
        'Net pay: (90.00)': -9000,
        'Net pay:\t90.00-': -9000,
        'Net pay - 90.00': 9000,
        'Net pay ----90.00': 9000,
        'Nettolohn 900,-': 90000,
        'Net Pay 1 387 25': null,
        'Net Pay\t1 387\t25': null,
        'Net pay: $900.00': null,
        'Net pay: ₹900.00': null,
        'NETTO BUSTA\n900,00': 90000,
        'Netpay 900.00': 90000,
        'Net payable amount: 900.00': 90000,
        'Net à virer\t900,00': 90000,
        'Netto-Verdienst\t900,00': 90000,
    };
    for (const [text, minor] of Object.entries(printed))
        assert.equal(settle(text, '101_2025_04.pdf').fields.suggestedMinor, minor, text);
    const dollars = kindFor({ currency: 'USD' });
    const page = dollars.readPage(cellsOf('Net pay: -$90.00'));
    assert.equal(dollars.settle([page], { periods: [] }).fields.suggestedMinor, -9000);
});

function monthOf(...given) {
    const { fields, hold, reason } = settle(...given);
    return hold || reason ? word(hold?.reason ?? reason, IN_ENGLISH) : `${fields.year}-${fields.month}`;
}

test('a payslip that prints another month is held, and a pay date is no period', () => {
    const april = (text) => monthOf(text, '101_2025_04.pdf');
    for (const text of [
        'Pay period: March 2024',
        'Período\t03/2024',
        'Period\n01.03.2024 - 31.03.2024',
        'Mese\tAnno\nMARZO\t2024',
        'Payslip for March 2024',
    ])
        assert.equal(april(text), 'It prints March 2024, but would be sent as April 2025.', text);
    for (const text of [
        'Pay period: April 2025\nPay date: 5 May 2025',
        'Pay period: March 2025\nPay date: 5 April 2025',
        'Period: 2025-03-24 to 2025-04-06',
        'Pay period: 4/1/2025 - 4/30/2025',
        'Period: April 21 - May 5, 2025',
        'Pay date: 2 May 2025\nJoined: March 2019\nTax period: 01/2025\nBack pay for the month of January 2025',
    ])
        assert.equal(april(text), '2025-4', text);
});

test('the day of an export in a name gives way to the month that was chosen or is printed', () => {
    const [name, october] = ['Payroll export 2027-01-04.pdf', { year: 2026, month: 10 }];
    assert.equal(monthOf('Pay period: October 2026', name, october), '2026-10');
    assert.equal(monthOf('Pay period: December 2026', name), '2026-12');
    assert.equal(
        monthOf('Payslip', name, october),
        'Its name has a day in January 2027, but October 2026 was chosen.',
    );
    assert.equal(monthOf('Period: April 2025', '101_03_04_2025.pdf'), '2025-4');
});
