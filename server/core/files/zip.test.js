import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { pathsOf, zipOf } from './zip.js';

test('whatever the titles, paths differ even ignoring case, and stay inside their folder', () => {
    const name = fc.oneof(
        fc.constantFrom('a.pdf', 'A.pdf', 'a (2).pdf', '../a.pdf', 'C:\\a', '..', ''),
        fc.string({ unit: 'binary' }),
    );
    const staysApart = (names) => {
        const paths = pathsOf(names.map((one) => ({ folder: 'Other', name: one })));
        assert.equal(new Set(paths.map((path) => path.toLowerCase())).size, names.length);
        for (const path of paths) assert.match(path, /^Other\/[^./\\][^/\\]*$/);
    };
    fc.assert(fc.property(fc.array(name), staysApart), { seed: 1 });
});

test('a file that cannot be read fails the ZIP, in place of leaving it short', async () => {
    const entries = [{ name: 'a.pdf', file: { createdAt: '2025-01-01', variants: { full: { size: 4 } } } }];
    const reads = [
        () => Promise.reject(new Error('gone')),
        async () => Readable.from([Buffer.from('ab')]),
        async () =>
            new Readable({
                read() {
                    this.destroy(new Error('broken'));
                },
            }),
    ];
    for (const read of reads) await assert.rejects(buffer((await zipOf(entries, read)).body));
});
