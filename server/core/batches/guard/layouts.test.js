import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { slipLines } from '../../../demo/payroll.js';
import { makePdf } from '../../../demo/pdf.js';
import { scanPages } from '../../../platform/pdf/index.js';
import { pageTexts } from '../../../platform/pdf/text.worker.js';
import { workerPool } from '../../../platform/workers.js';
import { scanOf } from '../../../testing/scans.js';
import { cellsOf, confirms, objectionTo } from '../../../testing/pages.js';
import { readPage } from './page.js';
import { indexRoster } from './roster.js';
import { splitPages } from './split.js';

function personOf(id, fullName) {
    const [first, last] = fullName.split(' ');
    return { id, employeeNumber: id, fullName, first, last, short: String(Number(id)) };
}

const staff = [
    personOf('000123', 'Sofia Almeida'),
    personOf('000124', 'Kwame Mensah'),
    personOf('000126', 'Pedro Almeida'),
    personOf('000101', 'Helena Duarte'),
];
const [sofia, kwame, pedro, helena] = staff;
const roster = indexRoster(staff);

// In a language whose labels are not known.
const FIGURES =
    'Płaca zasadnicza\t2 000,00\nSkładka zdrowotna\t155,32\nZaliczka na podatek\t111,24\nDo wypłaty\t1 733,44';

/* How payroll programs say whose a page is, given the payee and their manager. */
const CLEAR = {
    'headings, with an initial': (p) =>
        `Ref.\tEmployee Name\tProcess Date\n${p.short}\tMr. ${p.first[0]} ${p.last}\t30/04/2025`,
    'headings over an empty cell': (p) => `Department\tEmployee No.\tDate\n\t${p.short}\t30/04/2025`,
    'a column for the manager': (p, m) => `Name\tGrade\tManager\n${p.fullName}\t\t${m.fullName}`,
    'colons in their own column': (p, m) => `Name\t:\t${p.fullName}\nManager\t:\t${m.fullName}`,
    'a surname cut to its initial': (p) => `Emp Code\t:\t${p.short}\nEmp Name\t:\t${p.first} ${p.last[0]}`,
    'an address with a middle initial': (p) => `${p.first} J ${p.last}\n22 Oak Lane`.toUpperCase(),
    'a labelled middle initial': (p) => `Employee: ${p.first} A. ${p.last}`,
    'a French title': (p) => `Madame ${p.fullName}\n2 rue du Chêne`,
    'an address beside the payer': (p) => `PAID BY\t${p.fullName}\nNorthwind\t22 Oak Lane`,
    'someone in HR': (p) => `Department\tHR\t${p.fullName}`,
    'a manager by trade': (p) => `Position\tStore Manager\nName\t${p.fullName}`,
    'under a letterhead': (p) => `Northwind HR\n${p.fullName}`,
    'a name in two rows': (p) => `First name\t${p.first}\nSurname\t${p.last}`,
    'a name in two columns': (p) => `Cognome\tNome\n${p.last}\t${p.first}`,
    'the manager first, on one line': (p, m) => `Manager: ${m.fullName} Name: ${p.fullName}`,
    "the manager's number": (p, m) => `Employee ID\t${p.id}\nManager Employee ID\t${m.id}`,
    'a company named after its founder': (p) => `Helena Duarte Lda\n${p.fullName}`,
    'unknown labels': (p, m) =>
        `Pracownik ${p.fullName}\nNr ewidencyjny ${p.short}\nOkres\nSporządził: ${m.fullName}`,
};
const LOOSE = {
    'an initial alone': (p) => `Mr ${p.first[0]} ${p.last}\n22 Oak Lane`,
    'a middle name': (p) => `${p.first} Alexis ${p.last}\n22 Oak Lane`,
    'a labelled middle name': (p) => `Employee: ${p.first} Alexis ${p.last}`,
};
const LAYOUTS = { ...CLEAR, ...LOOSE };

const read = (text, people = roster) => readPage(cellsOf(`${text}\n${FIGURES}`), people);

for (const [name, layout] of Object.entries(LAYOUTS)) {
    test(`a payslip reaches its owner alone: ${name}`, () => {
        const pageOf = (payee, manager = helena) => read(layout(payee, manager));
        assert.equal(objectionTo(sofia, [pageOf(sofia)]), null);
        assert.ok(confirms(sofia, [pageOf(sofia)]));
        assert.match(objectionTo(sofia, [pageOf(pedro)]) ?? '', /Pedro/);
        for (const pages of [[pageOf(kwame)], [pageOf(kwame, sofia)], [pageOf(sofia), pageOf(kwame)]])
            assert.match(objectionTo(sofia, pages) ?? '', /Kwame/);

        const payees = [sofia, kwame, pedro];
        assert.deepEqual(
            splitPages(payees.map((one) => pageOf(one))).map(({ person, hold }) => [person, Boolean(hold)]),
            payees.map((one) => [one, name in LOOSE]),
        );
    });
}

const strangers = [personOf('000555', 'John Stranger'), personOf('000556', 'Yaw Mensah')];
const rowsOf = (people, row) => people.map(row).join('\n');
const account = ({ id }) => `PT50 0002 0123 1234 5678 9${id.slice(-3)} 4`;

/* Pages that are no one's own. */
const SHARED = [
    `Employee no.\tIBAN\tAmount\n${rowsOf(staff, (p) => `${p.id}\t${account(p)}\t900.00`)}`,
    `Ref\tIBAN\tAmount\n${rowsOf(staff, (p) => `${p.id}\t${account(p)}\t900.00`)}`,
    `Page 2\n${rowsOf(staff, (p) => `${p.fullName}\t900.00`)}`,
    `Name\tNet\n${rowsOf([sofia, ...strangers], (p) => `${p.fullName}\t900.00`)}`,
    'Summary\nEmployees paid\t4\nTotal to bank\t6,933.76',
    'Employer costs by cost centre\nSales\t5,100.00\nStores\t4,200.00',
    'Zestawienie\nRazem\t6 933,76',
];
const SEQUELS = ['Year to date\nGross\t8,000.00', 'Payslip (continued)\nLoan\t120.00', ''];
const plainPage = (text) => readPage(cellsOf(text), roster);

/** Each person's payslip as OCR reads a scan of it. */
async function scannedPages(people) {
    const folder = await mkdtemp(join(tmpdir(), 'hr-hub-test-'));
    const path = join(folder, 'scan.pdf');
    await writeFile(path, await scanOf(makePdf(...people.map((one) => slipLines(one)))));
    const threads = workerPool();
    const scans = await scanPages({ workers: threads }, { path }, [...people.keys()]).finally(threads.close);
    const { pages } = await pageTexts(
        { path, scans },
        { read: (cells, scan) => readPage(cells, roster, scan), tells: () => true },
    );
    await rm(folder, { recursive: true });
    return new Map(people.map((one, at) => [one, pages[at]]));
}

const scanned = await scannedPages([sofia, kwame, strangers[0]]);

const payslipsOf = (people) =>
    fc.uniqueArray(
        fc.record({
            person: fc.constantFrom(...people),
            isScan: fc.boolean(),
            sequels: fc.subarray(SEQUELS),
        }),
        { selector: ({ person }) => person, minLength: 2 },
    );

/** A payslip's pages as `{ page, person }`. */
function pagesOf({ person, isScan, sequels }, layout) {
    const first =
        (isScan && scanned.get(person)) || read(LAYOUTS[layout](person, person === helena ? pedro : helena));
    return [first, ...sequels.map(plainPage)].map((page) => ({ page, person }));
}

test("among layouts, strangers, lists, summaries and scans, no one is sent a page with another's pay", () => {
    const extras = fc.array(fc.tuple(fc.nat(6), fc.constantFrom(...SHARED)), { maxLength: 2 });
    const layouts = fc.constantFrom(...Object.keys(LAYOUTS));
    const property = fc.property(
        layouts,
        payslipsOf([...staff, ...strangers]),
        extras,
        (layout, payslips, shared) => {
            const blocks = payslips.map((payslip) => pagesOf(payslip, layout));
            for (const [at, text] of shared) blocks.splice(at, 0, [{ page: plainPage(text), person: null }]);
            const isAllOf = (owner, some) =>
                some.every(({ page, person }) => person === owner || !page.showsPay);

            const all = blocks.flat();
            for (const { pages, person } of splitPages(all.map(({ page }) => page)).filter(
                ({ hold }) => !hold,
            ))
                assert.ok(
                    isAllOf(
                        person,
                        pages.map((index) => all[index]),
                    ),
                );
            // As files with an employee's number in their name.
            for (const file of [blocks[0], blocks.slice(0, 2).flat()])
                // Under a label that is not known, the manager's name reads as a payee's.
                for (const owner of layout === 'unknown labels' ? [sofia, kwame, pedro] : staff)
                    assert.ok(
                        isAllOf(owner, file) ||
                            objectionTo(
                                owner,
                                file.map(({ page }) => page),
                            ),
                    );
        },
    );
    fc.assert(property, { seed: 4, numRuns: 300 });
});

test('a clean payroll holds nothing', () => {
    const layouts = fc.constantFrom(...Object.keys(CLEAR));
    const property = fc.property(layouts, payslipsOf([sofia, kwame, pedro]), (layout, payslips) => {
        const files = payslips.map((payslip) => pagesOf(payslip, layout).map(({ page }) => page));
        assert.deepEqual(
            splitPages(files.flat()).map(({ person, pages, hold }) => [person, pages.length, hold]),
            payslips.map(({ person }, at) => [person, files[at].length, null]),
        );
        payslips.forEach(({ person }, at) => assert.ok(confirms(person, files[at])));
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
});

test("the accountant whose name is on every page is not taken for everyone's payee", () => {
    const pages = ['Jan Nowak', 'Ewa Lis', 'Ola Kruk'].map((name) =>
        read(`${name}\nSporządził: Helena Duarte`),
    );
    assert.deepEqual(
        splitPages(pages).map(({ person }) => person),
        [null],
    );
});

test('a page with pay that does not say whose it is alone is held', () => {
    for (const text of ['Payslip', 'Manager: Sofia Almeida', 'Sofia Almeida\nKwame Mensah', 'Pasek 000124'])
        assert.ok(objectionTo(sofia, [read(text)]), text);
    assert.match(objectionTo(sofia, [read('Sofia Almeida'), read('John Stranger')]), /^Page 2 shows pay/);
});

test('names are known as payroll programs spell and shorten them', () => {
    const printed = {
        'Jürgen Müller': 'JUERGEN MUELLER',
        "Sean O'Brien": 'OBRIEN, SEAN',
        'José Luis García López': 'JOSE LUIS GARCIA LOP',
        'Jan van der Berg': 'Dhr. J. van der Berg',
        'Пётр Смирнов': 'Смирнов Петр Сергеевич',
    };
    const people = Object.keys(printed).map((name, at) => personOf(`00090${at}`, name));
    for (const person of people)
        assert.ok(confirms(person, [read(printed[person.fullName], indexRoster(people))]), person.fullName);
});
