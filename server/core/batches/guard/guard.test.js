import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cellsOf } from '../../../testing/pages.js';
import * as guard from './ownership.js';
import { suggestNetPay } from './netPay.js';
import { readPage } from './page.js';
import { indexRoster } from './roster.js';
import { splitPages } from './split.js';

const people = Object.entries({
    '000123': 'Sofia Almeida',
    '000124': 'Kwame Mensah',
    '000101': 'Helena Duarte',
    1200: 'Inês Maria Carvalho',
    '000201': 'Maria Silva',
    '000202': 'Maria Silva',
    'EMP-7': '田中 雪',
}).map(([id, fullName]) => ({ id, employeeNumber: id, fullName }));
const roster = indexRoster(people);
const sofia = people.find(({ id }) => id === '000123');

const read = (page) => readPage(cellsOf(page), roster);
const objectionTo = (owner, pages) => guard.objectionTo(owner, pages.map(read));

const slip = (name, number, ...more) =>
    [
        'Payslip',
        name && `Employee: ${name}`,
        number && `Employee no.: ${number}`,
        'Net pay\t1,500.00',
        ...more,
    ]
        .filter(Boolean)
        .join('\n');
const hers = (...more) => slip('Sofia Almeida', '000123', ...more);

test('the guard does not cry wolf', () => {
    const harmless = [
        'Manager: Helena Duarte',
        'Manager\tHelena Duarte',
        'Approved by Helena Duarte (employee no. 000101)',
        'Line manager: Helena Duarte\tEmployee no: 000101',
        'Approved by\nName: Helena Duarte',
        'Helena Duarte\nHR Director',
        'Questions? Ask Helena Duarte.',
        'Base salary\t1200',
        'Base salary\t1200.00\nOvertime 1200',
        'Pension\nEmployee: 1200\nEmployer: 2400',
        'Employee\tEmployer\n1200\t2400',
        'Cost centre: 000124',
        'Bank name: Banco Popular',
        'Reviewed by Helena Duarte',
        'Manager\t:\tH. Duarte',
        'Manager employee ID\t000101',
        'Helena Duarte Lda\nRua Kwame Mensah 12',
        '000124\tOvertime\t12.00',
    ];
    for (const text of harmless) {
        assert.equal(objectionTo(sofia, [hers(text)]), null, text);
        assert.equal(objectionTo(sofia, [hers(), `Deductions\n${text}`]), null, `${text}, on page 2`);
        assert.equal(objectionTo(sofia, [`Payslip\nTotal 10.00\n${text}`]), null, `${text}, with no owner`);
    }
    for (const pages of [
        [hers('Helena Duarte')],
        [slip('Sofi Almeida')],
        ['Name: Sofia Almeida\nReferral bonus Helena Duarte\t101'],
        [slip('ALMEIDA, Sofia', '88-17'), 'Employee no.: 88-17'],
        ['Job title: Manager\tEmployee no: 123'],
        ['', ''],
    ])
        assert.equal(objectionTo(sofia, pages), null, pages[0]);
});

test("the guard holds someone else's payslip, however it says whose it is", () => {
    const others = [
        slip('Kwame Mensah', '000124'),
        slip('Kwame Mensah'),
        slip(null, '124'),
        slip('Kwame Mensah', '000124', 'Manager: Sofia Almeida'),
        slip('Kwame Mensah', '000123'),
        'Name\tEmployee ID\nMENSAH, KWAME\t000124',
        'Mr Kwame Mensah\n4 Dock Road\nNet pay\t900.00',
        'Kwame Mensah\nWarehouse Manager\nNet pay\t900.00',
        'Acme HR payslip for Kwame Mensah',
        'Acme HR Services\nKwame Mensah\nNet pay\t900.00',
        'Job title: Manager\tPersonalnummer\t000124',
        'N.º de funcionário: 000124',
        'Payslip\n000124\nNet pay\t900.00',
    ];
    for (const text of others) {
        assert.match(objectionTo(sofia, [text]) ?? '', /Kwame Mensah \(000124\)/, text);
        assert.match(objectionTo(sofia, [hers(), text]) ?? '', /^Page 2 .*Kwame/, text);
    }
    assert.match(objectionTo(sofia, [hers(slip('Kwame Mensah', '000124'))]), /also identifies Kwame/);
    assert.match(objectionTo(sofia, [hers(), slip('John Stranger', '999')]), /Page 2 is for "John Stranger"/);
    assert.match(objectionTo(sofia, [slip('Ines Carvalho')]), /Inês Maria Carvalho/);
    assert.match(objectionTo(sofia, ['給与明細\n田中雪\nEmployee ID: EMP 7']), /EMP-7/);
    const namesake = people.find(({ id }) => id === '000201');
    assert.match(objectionTo(namesake, [slip('Maria Silva', '000202')]), /000202/);
    assert.equal(objectionTo(namesake, [slip('Maria Silva')]), null);
});

const split = (...pages) =>
    splitPages(pages.map(read)).map(
        ({ pages: indexes, person, reason }) => `${indexes} ${reason ? 'waits' : person.id}`,
    );

test('a combined file is split by person, with their continuation pages', () => {
    assert.deepEqual(
        split(
            hers('Manager: Helena Duarte'),
            'Year to date\nGross\t9,000.00',
            slip('Kwame Mensah'),
            'Payslip\nPage 2 of 2\nHoliday left\t12',
            slip('Maria Silva', '000202'),
            'Maria Silva\nPage 2 of 2',
            slip(null, '1200'),
            slip(null, '1200'),
        ),
        ['0,1 000123', '2,3 000124', '4,5 000202', '6,7 1200'],
    );
    const plain = (name) => `Payslip\n${name}\nNet pay\t900.00`;
    assert.deepEqual(split(plain('Sofia Almeida'), plain('Kwame Mensah')), ['0 000123', '1 000124']);
});

test("pages that are not surely one person's wait", () => {
    const doubtful = [
        slip('Maria Silva'),
        slip('Ana Maria Carvalho Silva'),
        slip('Ana Kwame Mensah'),
        slip('John Stranger'),
        slip(null, '999999'),
        slip('Kwame Mensah', '999999'),
        slip('John Stranger', '000124'),
        slip('Kwame Mensah', '000124', slip('Helena Duarte', '000101')),
        '000124\tKwame Mensah\t900.00\n000101\tHelena Duarte\t950.00',
        'Payslip\nJohn Stranger\nNet pay\t900.00',
        'Payroll summary\nTotal\t90,000.00',
        'Notes\nHelena Duarte',
        '',
    ];
    for (const page of doubtful) assert.deepEqual(split(hers(), page), ['0 000123', '1 waits'], page);
    assert.deepEqual(split('Cover', hers()), ['0 waits', '1 000123']);
    assert.deepEqual(split(hers(), slip('John Stranger'), 'Year to date'), ['0 000123', '1,2 waits']);
});

test("no part of a generated payroll has another person's page", () => {
    const strangers = [
        { id: '555', fullName: 'John Stranger' },
        { id: '556', fullName: 'Ana Maria Silva' },
    ];
    const payslip = fc.record({
        person: fc.constantFrom(...people, ...strangers),
        shows: fc.constantFrom('name', 'number', 'both'),
        extra: fc.constantFrom('', 'Manager: Helena Duarte', 'Bonus\t1200'),
        more: fc.array(fc.constantFrom('Deductions\t12.00', 'Payslip (continued)', ''), { maxLength: 2 }),
    });
    const property = fc.property(fc.array(payslip, { minLength: 1, maxLength: 12 }), (payslips) => {
        const pages = payslips.flatMap(({ person, shows, extra, more }) =>
            [slip(shows !== 'number' && person.fullName, shows !== 'name' && person.id, extra), ...more].map(
                (text) => ({ text, person }),
            ),
        );
        const parts = splitPages(pages.map(({ text }) => read(text)));
        assert.deepEqual(
            parts.flatMap((part) => part.pages),
            [...pages.keys()],
        );
        for (const part of parts.filter(({ reason }) => !reason))
            part.pages.forEach((index) => assert.equal(pages[index].person, part.person));
    });
    fc.assert(property, { seed: 4, numRuns: 400 });
});

test('net pay is suggested only where the pages print exactly one', () => {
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
    };
    for (const [text, minor] of Object.entries(printed))
        assert.equal(suggestNetPay([read(text)], 'EUR'), minor, text);
});
