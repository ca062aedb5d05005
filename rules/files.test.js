import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { safeFileName } from './files.js';

test('a file name keeps its script and extension, and loses its path', () => {
    assert.equal(safeFileName('../../給与明細: 4月.pdf'), '給与明細 4月.pdf');
    assert.equal(safeFileName('.pdf'), 'file.pdf');
    assert.equal(safeFileName(`${'я'.repeat(160)}.pdf`), `${'я'.repeat(98)}.pdf`);
});

test('any text becomes one plain, short, visible name', () => {
    fc.assert(
        fc.property(
            fc.string({
                unit: fc.oneof(
                    fc.constantFrom(...'./\\ \n\ud800'),
                    fc.string({ unit: 'binary', maxLength: 40 }),
                ),
            }),
            (text) => {
                const name = safeFileName(text);
                assert.match(name, /^[^. /\\\p{Cc}][^/\\\p{Cc}]*$/u);
                assert.ok(Buffer.byteLength(name) <= 200 && name.isWellFormed());
            },
        ),
        { seed: 1, numRuns: 500 },
    );
});
