import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cellsOf } from '../../../testing/pages.js';
import { confirms, objectionTo } from './ownership.js';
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
            splitPages(payees.map((one) => pageOf(one))).map(({ person, reason }) => [
                person,
                Boolean(reason),
            ]),
            payees.map((one) => [one, name in LOOSE]),
        );
    });
}

test("in any layout, no one is sent a colleague's or a stranger's page", () => {
    const strangers = [personOf('000555', 'John Stranger'), personOf('000556', 'Kofi Mensah')];
    const payroll = fc.shuffledSubarray([...staff, ...strangers], { minLength: 2 });
    const property = fc.property(fc.constantFrom(...Object.keys(LAYOUTS)), payroll, (name, payees) => {
        const parts = splitPages(payees.map((one) => read(LAYOUTS[name](one, helena))));
        for (const { pages, person } of parts.filter(({ reason }) => !reason && parts.length > 1))
            assert.deepEqual(
                pages.map((index) => payees[index]),
                [person],
            );
    });
    fc.assert(property, { seed: 4, numRuns: 1000 });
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

test("a second payslip that names no employee is held, as is another's number where the owner is not named", () => {
    assert.match(
        objectionTo(sofia, [read('Sofia Almeida'), read('John Stranger')]),
        /^Page 2 looks like another payslip/,
    );
    assert.match(objectionTo(sofia, [read('Pasek 000124')]), /has the number of Kwame Mensah/);
});

test('a file whose text does not say whose it is confirms no one', () => {
    for (const text of ['Payslip', 'Manager: Sofia Almeida', 'Sofia Almeida\nKwame Mensah']) {
        assert.equal(objectionTo(sofia, [read(text)]), null, text);
        assert.equal(confirms(sofia, [read(text)]), false, text);
    }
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
