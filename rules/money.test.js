import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimalsOf, moneyIn, parseAmount, toDecimal } from './money.js';

test('amounts are read as people write them', () => {
    const written = [
        '1234.50',
        '1234,5',
        '1,234.50',
        '1.234,50',
        '1 234,50 €',
        "1'234.50",
        'EUR 1234.500',
        '€1,234.5',
    ];
    for (const text of written) assert.equal(parseAmount(text, 'EUR').minor, 123450, text);
    for (const text of ['-12.00', '(12.00)', '12,00-', '€-12', '−12'])
        assert.equal(parseAmount(text, 'EUR').minor, -1200, text);
    assert.equal(parseAmount('1,23,456.00', 'INR').minor, 12345600);
    assert.equal(parseAmount('¥250,000', 'JPY').minor, 250000);
    assert.equal(parseAmount('950.500', 'KWD').minor, 950500);
    assert.equal(parseAmount('1.234', 'EUR', ',').minor, 123400);
});

test('what is not surely an amount is refused with its cause', () => {
    assert.match(parseAmount('1.234', 'EUR').problem.code, /ambiguous/);
    assert.match(parseAmount('1.234', 'EUR', '.').problem.code, /ambiguous/);
    assert.match(parseAmount('950,500', 'KWD').problem.code, /ambiguous/);
    assert.match(parseAmount('USD 12.00', 'EUR').problem.code, /foreign/);
    for (const text of ['', 'n/a', '12.3456', '1,2,3', '1e5', '01.02.2025', '99999999999'])
        assert.match(parseAmount(text, 'EUR').problem.code, /notAnAmount|notInCurrency/, text);
    assert.match(parseAmount('12.50', 'JPY').problem.code, /notInCurrency/);
});

test('each currency shows its own decimals, and an unknown amount stays unknown', () => {
    assert.deepEqual(
        [toDecimal(5, 'EUR'), toDecimal(-1500, 'JPY'), toDecimal(1500, 'KWD')],
        ['0.05', '-1500', '1.500'],
    );
    assert.equal(toDecimal(null, 'EUR'), null);
    assert.deepEqual(
        [moneyIn('en-US', '1234.50', 'EUR'), moneyIn('en-US', '1500', 'JPY')],
        ['€1,234.50', '¥1,500'],
    );
});

test('an amount in any usual style is read back exactly, or not at all', () => {
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-PT');
    const minor = fc.integer({ min: -99_999_999, max: 999_999_999 });
    const property = fc.property(
        minor,
        fc.constantFrom('EUR', 'JPY', 'KWD'),
        locale,
        (value, currency, style) => {
            const decimal = toDecimal(value, currency);
            const text = Number(decimal).toLocaleString(style, {
                minimumFractionDigits: decimalsOf(currency),
            });
            const read = parseAmount(text, currency);
            assert.equal(parseAmount(decimal, currency, '.').minor, value);
            if (currency !== 'KWD' || !read.problem) assert.equal(read.minor, value, text);
        },
    );
    fc.assert(property, { seed: 4, numRuns: 1000 });
});

test('full-width digits are digits, and a footnote mark is not', () => {
    assert.equal(parseAmount('１，２３４．５０', 'EUR').minor, 123_450);
    assert.match(parseAmount('1234²', 'EUR').problem.code, /notAnAmount|notInCurrency/);
});
