import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blocksOf, hasFormatting, plainText } from './markdown.js';
import { addressOf, escapeMarks, insertLink, toggleLines, toggleStars } from './markup.js';

const wordsIn = (text) => plainText({ text, format: 'markdown' });

test('headings, marks, lists and named links become blocks', () => {
    assert.deepEqual(
        blocksOf(
            '## Dock\n**Closed *all* day**\nsee [map](https://a.example/m)\n3. In\n4. Out\n   - Fast'.replace(
                '\n3.',
                '\n\n3.',
            ),
        ),
        [
            { kind: 'heading', spans: [{ text: 'Dock' }] },
            {
                kind: 'paragraph',
                spans: [
                    { text: 'Closed ', bold: true },
                    { text: 'all', bold: true, italic: true },
                    { text: ' day', bold: true },
                    { text: '\nsee ' },
                    { text: 'map', href: 'https://a.example/m' },
                ],
            },
            { kind: 'item', depth: 0, marker: '3.', spans: [{ text: 'In' }] },
            { kind: 'item', depth: 0, marker: '4.', spans: [{ text: 'Out' }] },
            { kind: 'item', depth: 1, marker: '•', spans: [{ text: 'Fast' }] },
        ],
    );
    assert.equal(wordsIn('# A\n- **b**\n- [c](tel:+123)\n\nd \\*'), 'A\n\n• b\n• c\n\nd *');
});

test('HTML, code and links of other kinds stay as they were typed', () => {
    const typed = [
        '<script>alert(1)</script> <b>a</b> &amp; `b` > c',
        '[a](javascript:alert(1)) [b](file:///etc/passwd) [c](data:text/html,x) [d](/app) [e](hrhub://x)',
        '5 * 3 * 2 in snake_case_name\nand #1',
    ];
    for (const text of typed) {
        assert.deepEqual(blocksOf(text), [{ kind: 'paragraph', spans: [{ text }] }]);
        assert.equal(hasFormatting(text), false);
    }
    assert.deepEqual(blocksOf('![a](https://a.example/i.png)')[0].spans, [
        { text: '!' },
        { text: 'a', href: 'https://a.example/i.png' },
    ]);
});

test('no word is lost, and every link is to the web, mail or a phone', () => {
    const pieces = [
        '*',
        '**',
        '_',
        '# ',
        '- ',
        '1. ',
        '\n',
        '\n\n',
        '    ',
        '[',
        ']',
        '](tel:1)',
        '](js:1)',
        '\\',
        '<',
        ' ',
        'Word',
    ];
    const texts = fc
        .array(fc.constantFrom(...pieces), { maxLength: 60, size: 'max' })
        .map((parts) => parts.join(''));
    const isSound = (text) =>
        wordsIn(text).split('Word').length === text.split('Word').length &&
        blocksOf(text).every(({ spans }) => spans.every(({ href = 'tel:1' }) => href === 'tel:1'));
    fc.assert(fc.property(texts, isSound), { seed: 17, numRuns: 500 });
    for (const deep of ['- ', '[', '*', '1. ']) assert.ok(isSound(`${deep.repeat(600)}Word`), deep);
});

/** A text whose selection is between its `‹` and `›`, after the toolbar's `change`. */
function after(shown, change) {
    const { text, start, end } = change({
        text: shown.replace(/[‹›]/g, ''),
        start: shown.indexOf('‹'),
        end: shown.indexOf('›') - 1,
    });
    return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

test('the toolbar marks what is selected, and takes its marks off again', () => {
    const [italic, bold] = [1, 2].map((count) => (field) => toggleStars(field, count, 'text'));
    const lines = (kind) => (field) => toggleLines(field, kind);
    const link = (field) => insertLink(field, { name: 'a [b]', address: 'https://a.example/x_(y)' });
    const cases = [
        ['a‹ big ›day', bold, 'a **‹big›** day'],
        ['a **‹big›** day', bold, 'a ‹big› day'],
        ['a **‹big›** day', italic, 'a ***‹big›*** day'],
        ['a ‹***big***› day', bold, 'a *‹big›* day'],
        ['zaż‹›ółć', italic, '*‹zażółć›*'],
        ['a ‹›', bold, 'a **‹text›**'],
        ['‹- a\n\n- b›', bold, '‹- **a**\n\n- **b**›'],
        ['x\n‹a\n\nb\n›y', lines('numbers'), 'x\n1. a\n2. b‹›\n\ny'],
        ['1. a\n‹›', lines('numbers'), '1. a\n2. ‹›'],
        ['- a‹›', lines('heading'), '# a‹›'],
        ['# a‹›', lines('heading'), 'a‹›'],
        ['see ‹it›', link, 'see [a \\[b\\]](https://a.example/x_\\(y\\))‹›'],
    ];
    for (const [before, change, expected] of cases) assert.equal(after(before, change), expected);
    const plain = '# 1 *a* _b_ [c](tel:1) \\*';
    assert.equal(wordsIn(escapeMarks(plain)), plain);
    assert.deepEqual(
        ['a.example/x', 'hr@a.example', '+351 (21) 555-01', 'javascript:alert(1)', 'file:///a.txt', ''].map(
            addressOf,
        ),
        ['https://a.example/x', 'mailto:hr@a.example', 'tel:+3512155501', undefined, undefined, undefined],
    );
});
