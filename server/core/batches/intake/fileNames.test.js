import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { settleMonth } from '../../../features/payslips/reading/month.js';
import { IN_ENGLISH } from '../../../platform/languages.js';
import { word } from '../../../platform/wording.js';
import { matchName } from './fileNames.js';
import { indexRoster } from '../guard/roster.js';
import { format } from 'date-fns/format';

const rosterOf = (numbers, names = {}) =>
    indexRoster(numbers.map((id) => ({ id, employeeNumber: id, fullName: names[id] ?? 'Unnamed' })));

function outcome(name, roster, chosen) {
    const { person, period, reason } = match(name, roster, chosen);
    return reason ? word(reason, IN_ENGLISH) : `${person.id} ${period.year}-${period.month}`;
}

/** What a name says of a payslip that prints no month. */
function match(name, roster, chosen) {
    const named = matchName(name, roster, { chosen });
    const { period, reason, hold } = settleMonth([], named, chosen);
    return { person: named.person, period, reason: named.reason ?? reason ?? hold?.reason };
}

const roster = rosterOf(
    ['000123', '001234', '000002', '000777', '0777', 'B-55', '000055', '2024', '2020-015'],
    {
        '000123': 'April Jones',
        '001234': 'Kwame Mensah',
    },
);

test('names as payroll programs write them find their employee and month', () => {
    const names = `000123_2025_04.pdf|000123-2025-04.PDF|000123 2025.4.pdf|2025_04_000123.pdf|04-2025 000123.pdf|
        000123_202504.pdf|042025_000123.pdf|000123_20250430.pdf|000123_30.04.2025.pdf|000123_2025-04-30.pdf|
        Payslip 000123 April 2025.pdf|recibo_ABRIL_2025_000123.pdf|000123_Apr25.pdf|000123_2025APR.pdf|
        April_000123_2025.pdf|000123_2025M04.pdf|123_2025_04.pdf|0123_2025_04.pdf|EMP000123_2025_04.pdf|
        000123_2025_04 (1).pdf|000123_2025_04 - Copy (2).pdf|000123_2025_04 copy 2.pdf|000123_04_2025_2.pdf|
        000123_2025_04_v2.pdf|000123_2025_04.pdf.pdf|000123_2025年4月.pdf|ACME_4711_000123_2025_04.pdf|
        000123_2025_04_April.pdf|000123_kwiecień_2025.pdf`;
    for (const name of names.split('|')) assert.equal(outcome(name.trim(), roster), '000123 2025-4', name);
    assert.equal(outcome('000123 April Jones 2025-03.pdf', roster), '000123 2025-3');
    assert.equal(outcome('1234_März_2025.pdf', roster), '001234 2025-3');
    assert.equal(outcome('b55_2025_04.pdf', roster), 'B-55 2025-4');
    assert.equal(outcome('B_55_2025_04.pdf', roster), 'B-55 2025-4');
    assert.equal(outcome('2024_2025_04.pdf', roster), '2024 2025-4');
    assert.equal(outcome('2020-015_2025_04.pdf', roster), '2020-015 2025-4');
});

test('the chosen month applies only to a name that has no other', () => {
    const chosen = { year: 2025, month: 6 };
    for (const name of ['000123.pdf', 'payslip 123.pdf', '000123_june.pdf', '000123_25_06.pdf'])
        assert.equal(outcome(name, roster, chosen), '000123 2025-6', name);
    assert.equal(outcome('000123_2025_04.pdf', roster, chosen), '000123 2025-4');
    for (const name of ['000123_may.pdf', '000123_25_04.pdf', '000123_2025_13.pdf', '000123_2024.pdf'])
        assert.match(outcome(name, roster, chosen), /cannot be told apart/, name);
    assert.match(outcome('000123.pdf', roster), /no month/);
});

test('anything ambiguous comes with its cause', () => {
    const causes = {
        '12_2025_04.pdf': /More than one number|No employee/,
        '12345_2025_04.pdf': /No employee has the number 12345/,
        'A123_2025_04.pdf': /No employee has the number A123/,
        'B-123_2025_04.pdf': /No employee has the number B-123/,
        '999999_2025_04_2.pdf': /cannot be told apart/,
        '777_2025_04.pdf': /fits Unnamed \(000777\) and Unnamed \(0777\)/,
        '000123_001234_2025_04.pdf': /cannot be told apart/,
        '000123_03_04_2025.pdf': /more than one month/,
        '2024_04_2025.pdf': /More than one number/,
        '000123_Kwame_Mensah_2025_04.pdf': /number of April Jones .* but says Kwame Mensah/,
        'payroll_2025_04.pdf': /no employee number/,
        [`${'1_'.repeat(90)}.pdf`]: /cannot be told apart/,
    };
    for (const [name, cause] of Object.entries(causes)) assert.match(outcome(name, roster), cause, name);
});

const SETTINGS = { seed: 4, numRuns: 3000 };
const padded = (value, length) => String(value).padStart(length, '0');

// Small numbers, and numbers that look like years and dates, are the ones that can be confused.
const digits = fc.oneof(
    ...[
        [1, 31],
        [100, 130],
        [2020, 2030],
        [202401, 202412],
        [1, 999_999],
    ].map(([min, max]) => fc.integer({ min, max })),
);
const number = fc
    .tuple(fc.constantFrom('', '', '', 'E', 'HR-'), digits, fc.constantFrom(0, 0, 3, 6))
    .map(([prefix, value, length]) => prefix + padded(value, length));
const numbers = fc.uniqueArray(number, { minLength: 2, maxLength: 25 });
const period = fc.record({
    year: fc.integer({ min: 2020, max: 2030 }),
    month: fc.integer({ min: 1, max: 12 }),
});

const spellingsOf = ({ year, month }) => {
    const [two, name] = [padded(month, 2), format(new Date(2000, month - 1), 'MMMM')];
    return [
        ...[two, month, name, name.slice(0, 3)].flatMap((one) => [
            [year, one],
            [one, year],
        ]),
        ...[
            [year + two],
            [two + year],
            [name + year],
            [year, two, 28],
            [28, two, year],
            [`${year}${two}28`],
            [],
        ],
    ];
};

const style = fc.record({
    spelling: fc.nat(14),
    separator: fc.constantFrom('_', '-', ' ', '.', ' - '),
    isNumberFirst: fc.boolean(),
    dropsZeros: fc.boolean(),
    extra: fc.constantFrom('', 'payslip', 'Recibo de vencimento', 'ACME final'),
    suffix: fc.constantFrom('', ' (1)', ' (12)', ' - Copy', ' copy 2'),
    isUpper: fc.boolean(),
});

function nameOf(written, when, { spelling, separator, isNumberFirst, extra, suffix, isUpper }) {
    const date = spellingsOf(when)[spelling];
    const name = `${[extra, ...(isNumberFirst ? [written, ...date] : [...date, written])].filter(Boolean).join(separator)}${suffix}.pdf`;
    return isUpper ? name.toUpperCase() : name;
}

const bare = (text) => text.replace(/^(\D*)0+/, '$1');

test('no generated name resolves to the wrong employee or month', () => {
    let matched = 0;
    const property = fc.property(numbers, period, period, style, (all, when, other, how) => {
        const [owner] = all;
        // With its zeros dropped, a number may be exactly someone else's: then it is their name.
        const written = how.dropsZeros && !all.includes(bare(owner)) ? bare(owner) : owner;
        const chosen = spellingsOf(when)[how.spelling].length > 0 ? other : when;
        const result = match(nameOf(written, when, how), rosterOf(all), chosen);
        if (result.reason) return;
        matched++;
        assert.deepEqual([result.person.id, { ...result.period }], [owner, { ...when }]);
    });
    fc.assert(property, SETTINGS);
    assert.ok(matched > SETTINGS.numRuns * 0.7, `only ${matched} names matched`);
});

test("a stranger's file never resolves to an employee", () => {
    const property = fc.property(numbers, period, style, ([stranger, ...staff], when, how) => {
        fc.pre(staff.every((one) => bare(one) !== bare(stranger)) && /\d{3}/.test(stranger));
        // Letters that none of the company's numbers has are just another word.
        fc.pre(!stranger.startsWith('HR-') || staff.some((one) => one.startsWith('HR-')));
        assert.equal(match(nameOf(stranger, when, how), rosterOf(staff), when).person, null);
    });
    fc.assert(property, SETTINGS);
});

test('the documented name always resolves', () => {
    const staff = fc.uniqueArray(fc.integer({ min: 1, max: 199_999 }), { minLength: 1, maxLength: 30 });
    const property = fc.property(staff, period, (values, { year, month }) => {
        const all = values.map((value) => padded(value, 6));
        assert.equal(
            outcome(`${all[0]}_${year}_${padded(month, 2)}.pdf`, rosterOf(all)),
            `${all[0]} ${year}-${month}`,
        );
    });
    fc.assert(property, { ...SETTINGS, numRuns: 500 });
});
