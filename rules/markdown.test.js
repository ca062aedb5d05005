import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blocksOf, hasFormatting, plainText } from './markdown.js';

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
