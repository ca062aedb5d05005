import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument as Reader } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { PDFDocument } from 'pdfkit';
import { typeset } from './typeset.js';
import { write } from './writer.worker.js';

const doc = new PDFDocument({ font: null });
const set = (text, width = 400) => typeset(doc, text, { width, size: 10 });
const seenIn = (text) => set(text)[0].runs.map((run) => run.text);

test('names in any script have a glyph for every letter', () => {
    const names = 'Nguyễn Νίκος Їжак ნინო محمد דָּוִד 王小明 さくら 김민준 प्रिया সুমিতা முருகன் สมชาย ሰላም';
    for (const { font, text } of set(names).flatMap(({ runs }) => runs))
        assert.ok(
            font.layout(text).glyphs.every(({ id }) => id > 0),
            text,
        );
});

test('right-to-left text is joined and ordered, with its numbers left to right and its brackets mirrored', () => {
    assert.deepEqual(seenIn('Dr דוד לוי 12'), ['Dr', ' ', '1', '2', ' ', 'לוי', ' ', 'דוד']);
    assert.deepEqual(seenIn('علي (١٢)'), ['(', '١', '٢', ')', ' ', 'علي']);
    const [{ runs, isRightToLeft }] = set('ببب');
    assert.equal(new Set(runs[0].font.layout(runs[0].text).glyphs.map(({ id }) => id)).size, 3);
    assert.ok(isRightToLeft);
});

test('wrapping loses no letter, and no line is too wide', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'aaWéЖ王ם م1. \n\t'), maxLength: 80, size: 'max' });
    const lettersOf = (text) => [...text.replace(/\s/g, '')].sort();
    const check = (text) => {
        const lines = set(text, 50);
        assert.deepEqual(
            lettersOf(lines.flatMap(({ runs }) => runs.map((run) => run.text)).join('')),
            lettersOf(text),
        );
        assert.ok(lines.every(({ width }) => width <= 50.01));
    };
    fc.assert(fc.property(texts, check), { seed: 1, numRuns: 100 });
});

test('a long table and a long text run on over pages', async () => {
    const table = { columns: [{ title: 'Name', share: 1 }], rows: Array(100).fill(['Ann']) };
    const blocks = [{ title: 'List' }, { table }, { newPage: true }, { text: 'Line\n'.repeat(60) }];
    const pdf = await Reader.load(await write({ title: 'List', createdAt: 0, blocks }));
    assert.deepEqual([pdf.getTitle(), pdf.getPageCount()], ['List', 5]);
});
