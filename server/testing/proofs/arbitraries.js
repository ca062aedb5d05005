import fc from 'fast-check';

const AWKWARD_TEXT = [
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '😀'.repeat(60),
    'İß',
    '\u202e',
    '\u0301',
    'a\r\nBcc: b@example.com',
    '<b>"\'&',
    '=1+1',
    "'; drop table posts; --",
    '%_\\',
    '* & | ! : (',
    'NEAR AND OR',
    '../../x',
    '__proto__',
    'constructor',
    'null',
    'true',
    '0',
    '-1',
    '1e999',
    '9'.repeat(30),
    '0.001',
    'a'.repeat(3000),
    'W10',
    'WzFd',
    'WyJhIiwiYiJd',
    'WzkwMDcxOTkyNTQ3NDA5OTFd',
];
const DAYS = [
    '0000-01-01',
    '0001-01-01',
    '1969-12-31',
    '2024-02-29',
    '2025-02-29',
    '2099-06-30',
    '9999-12-31',
];
const NUMBERS = [0, -1, 1, 0.5, 12, 2026, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e300];

const awkwardText = fc.constantFrom(...AWKWARD_TEXT);
const today = new Date().toISOString().slice(0, 10);
const day = fc.constantFrom(today, ...DAYS);

/** Any JSON value, mostly of the kinds that break things. */
export const anything = fc.oneof(
    awkwardText,
    fc.constantFrom(null, [], {}, [[]], [null], true, ...NUMBERS),
    fc.jsonValue({ maxDepth: 2 }),
);

function textFor({ format, minLength, maxLength = 40 }, ids) {
    if (format === 'uuid') return ids;
    if (format === 'date') return day;
    if (format === 'date-time')
        return fc
            .tuple(day, fc.constantFrom('T00:00:00Z', 'T23:59:59.999-23:59', 'T00:00:00+14:00'))
            .map((parts) => parts.join(''));
    return fc.oneof(
        awkwardText,
        fc.string({ unit: 'grapheme', minLength, maxLength }),
        fc.constant('é'.repeat(maxLength)),
    );
}

/** Values that fit a JSON schema, or only just fail to. `ids` gives the UUIDs. */
export function valuesFor(schema, ids) {
    const {
        type,
        enum: choices,
        anyOf,
        properties = {},
        required = [],
        items = {},
        minimum = 0,
        maximum = 100,
    } = schema;
    const byType = {
        string: () => textFor(schema, ids),
        boolean: fc.boolean,
        integer: () => fc.constantFrom(minimum, maximum, ...NUMBERS),
        number: () => fc.constantFrom(minimum, maximum, ...NUMBERS),
        array: () => fc.array(valuesFor(items, ids), { maxLength: 3 }),
        object: () =>
            fc.record(
                Object.fromEntries(
                    Object.entries(properties).map(([name, part]) => [name, valuesFor(part, ids)]),
                ),
                { requiredKeys: required, noNullPrototype: true },
            ),
    };
    const values = choices
        ? fc.constantFrom(...choices)
        : anyOf
          ? fc.oneof(...anyOf.map((option) => valuesFor(option, ids)))
          : (byType[type]?.() ?? anything);
    return schema.nullable ? fc.option(values) : values;
}
