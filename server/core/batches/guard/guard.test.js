import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cellsOf, objectionTo as objectionToRead } from '../../../testing/pages.js';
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
const objectionTo = (owner, pages) => objectionToRead(owner, pages.map(read));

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
    }
    for (const pages of [
        [hers('Helena Duarte')],
        [slip('Sofi Almeida', '000123')],
        [hers('101\tBase salary\t900.00', '1200\tOvertime\t120.00')],
        [hers('Gross\t2,000.00', 'Year To Date', 'Gross\t8,000.00')],
        ['Cover letter', hers(), 'Terms of employment'],
        [hers('Paid to: Banco Popular')],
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
        ({ pages: indexes, person, hold }) => `${indexes} ${hold ? 'waits' : person.id}`,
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
        'A word from the board',
    ];
    for (const page of doubtful) assert.deepEqual(split(hers(), page), ['0 000123', '1 waits'], page);
    assert.deepEqual(split('Cover', hers()), ['0 waits', '1 000123']);
    assert.deepEqual(split(hers(), '', slip('John Stranger'), 'Year to date'), ['0,1 000123', '2,3 waits']);
});

test('a page is not shown to be theirs by a like name, a signature or a share of it', () => {
    const pages = [
        slip('Rui Almeida'),
        slip('Sofio Almeida'),
        slip('Sofia Alexis Almeida', '999'),
        slip('John Stranger', '000123'),
        'Employee: Rui Almeida\nGodkänd av Sofia Almeida\nNet pay\t900.00',
        'John Stranger\nNet pay\t900.00\nSofia Almeida',
        'Mr John Stranger\nSporządził: Sofia Almeida\nNet pay\t900.00',
        'John Stranger\n123 Mill Lane\nBasic pay\t58000',
        '山田 太郎\n差引支給額\t250,000',
        hers(slip('John Stranger')),
        hers(slip(null, '999')),
        hers('Kwame Mensah', 'Paid to bank\t800.00'),
        hers('John Stranger', 'Net pay\t800.00'),
        hers('000124\t800.00', '000101\t950.00'),
        'Sofia Almeida\nWypłata\t900,00\nJan Nowak\nWypłata\t800,00',
        'Employee no.\tAmount\n000123\t900.00\n000555\t800.00',
        'Name\tAmount\nSofia Almeida\t900.00\nJohn Stranger\t800.00',
        'Sofia Almeida\nEmployees paid\t40\nTotal to bank\t90,000.00',
    ];
    for (const page of pages) {
        assert.ok(objectionTo(sofia, [page]), page);
        assert.ok(objectionTo(sofia, [hers(), page]), `${page}, on page 2`);
        assert.deepEqual(split(slip('Kwame Mensah'), page), ['0 000124', '1 waits'], page);
    }
});

test('a page with no name continues a payslip only on evidence', () => {
    const open = 'Employee: Sofia Almeida\nBase salary\t2,000.00';
    const runs = [
        [hers(), 'Page 2 of 2\nCycle Loan\nOwed\t120.00'],
        [hers('Continued overleaf'), 'Owed\t120.00'],
        [hers(), 'Payslip\nYear to date\nNet pay\t6,000.00'],
        [open, 'Overtime\t120.00', 'Income tax\t300.00\nNet pay\t1,820.00'],
    ];
    for (const run of runs) {
        assert.equal(objectionTo(sofia, run), null, run[1]);
        assert.deepEqual(split(...run, slip('Kwame Mensah')), [
            `${[...run.keys()]} 000123`,
            `${run.length} 000124`,
        ]);
    }
    for (const run of [
        [hers(), 'Owed\t120.00'],
        [hers(), 'Page 2 of 2\nJohn Stranger\n1 Mill Lane\nPaid to bank\t750.00'],
        [open, 'Summary\nTotal net\t90,000.00'],
        [open, 'John Stranger\nNet pay\t750.00'],
    ])
        assert.match(objectionTo(sofia, run) ?? '', /^Page 2/, run[1]);

    const numbered = [hers(), 'Owed\t120.00', slip('Kwame Mensah')].map(
        (page, at) => `${page}\nPage ${at + 1} of 3`,
    );
    assert.deepEqual(split(...numbered), ['0 000123', '1 waits', '2 000124']);
    const sequel = 'Informacje dodatkowe\nPodstawa\t9 000,00';
    assert.deepEqual(split(hers(), sequel, slip('Kwame Mensah'), sequel), ['0,1 000123', '2,3 000124']);
});

test("a payroll's own numbers are no cause for doubt", () => {
    assert.deepEqual(split(slip('Sofia Almeida', '71'), slip('Kwame Mensah', '72')), [
        '0 000123',
        '1 000124',
    ]);
});

test("every readable page of a personal document must be shown to be its owner's", () => {
    const strictly = (...pages) => objectionToRead(sofia, pages.map(read), { isStrict: true });
    const letter = 'Dear Sofia Almeida,\n1. Role\nYou start in May, and will';
    for (const next of [
        'report to the board.',
        '2. Notice\nOne month.',
        'Page 2\nYou will share a desk with Kwame Mensah from then on.',
        '',
    ])
        assert.equal(strictly(letter, next), null, next);
    assert.equal(strictly('This is to certify that Sofia Almeida has worked here since 2019.'), null);
    assert.match(strictly('Dear colleague,\nYou start in May.'), /does not name Sofia/);
    assert.match(strictly(letter, 'Dear John Stranger,\nYou start in June.'), /^Page 2 does not name/);
    assert.match(strictly(letter, 'Dear Kwame Mensah,\nYou start in June.'), /^Page 2 belongs to Kwame/);
});

test('names that OCR garbles are put right, and no others', () => {
    const staff = indexRoster([{ id: '1', employeeNumber: '1', fullName: 'Maria Conceição Quill' }]);
    const namedIn = (text) => readPage(cellsOf(text), staff, {}).payees.length;
    assert.deepEqual(['Maria Conceigao QuilI', 'Mario Conceigao Quill'].map(namedIn), [1, 0]);
});
