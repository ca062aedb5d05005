import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { MEGABYTE } from '../../../rules/files.js';
import { suiteHub } from '../../testing/suite.js';
import { makeWorkbook } from '../../testing/workbook.js';
import { IN_ENGLISH } from '../languages.js';
import { word } from '../wording.js';
import { readTable } from './index.js';
import { readRows } from './table.worker.js';

const { ctx, company } = await suiteHub();
const columns = { number: ['employee no', 'id'], name: ['name'], amount: ['amount'] };

const read = (bytes, kind = 'text') =>
    ctx.scratch.use(async (newPath) => {
        const path = newPath();
        await writeFile(path, bytes);
        return readRows({ path, kind, columns }).catch((refusal) => {
            throw Object.assign(refusal, { message: word(refusal.phrase, IN_ENGLISH) });
        });
    });
const valuesOf = ({ rows }) => rows.map(({ row, cells }) => [row, ...Object.values(cells)]);

test('a stored file is read on a thread; other kinds and sizes are refused', async () => {
    const { admin } = await company();
    const { id } = await admin.upload('import', 'a.xlsx', await makeWorkbook([['ID'], ['007']]));
    const file = await ctx.db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst();
    assert.deepEqual(await readTable(ctx, file, columns), {
        headers: { number: 'ID' },
        rows: [{ row: 2, cells: { number: '007' }, numbers: {}, fault: null }],
    });
    await assert.rejects(readTable(ctx, { ...file, facts: { kind: 'zip' } }, columns), { status: 415 });
    const huge = { ...file, variants: { full: { size: 26 * MEGABYTE } } };
    await assert.rejects(readTable(ctx, huge, columns), { status: 413 });
});

test('titles above the header, empty rows and a repeated header are passed over, and rows keep their numbers', async () => {
    const header = 'Notes;Employee #;ID; NAME (required) ';
    const text = `sep=;\r\nStaff, by name\r\n\r\n${header}\r\nx;="007";9;Sá, Rui\r\n;;;\r\n${header}\r\n;'008;9;Bo`;
    assert.deepEqual(valuesOf(await read(text)), [
        [5, '007', 'Sá, Rui'],
        [8, '008', 'Bo'],
    ]);
    assert.deepEqual(await read('nothing known\n1'), { headers: {}, rows: [] });
});

test('the encodings that spreadsheets save give the same text', async () => {
    const names = ['José Conceição', 'Françoise Müller', 'Inês de Sá'];
    const text = ['Name', ...names].join('\r\n');
    for (const encoding of ['utf8', 'utf16le', 'utf16be', 'windows-1252']) {
        const { rows } = await read(iconv.encode(text, encoding, { addBOM: true }));
        assert.deepEqual(
            rows.map(({ cells }) => cells.name),
            names,
        );
    }
});

test('what is ambiguous is named', async () => {
    assert.equal((await read('id,amount\n1,1200,50')).rows[0].fault.code, 'table.spilled');
    await assert.rejects(read('id,name\n1,Al\n2,"Bo\n3,Cy'), { status: 400, message: /^Row 3/ });
    await assert.rejects(read('id,name,Name\n1,Al,Bo'), { message: /Two columns have the title "name"/ });
    await assert.rejects(read(`id\n${'1\n'.repeat(100_000)}`), { status: 413 });
    await assert.rejects(read(await makeWorkbook([['ID'], [1]], [['ID'], [2]]), 'sheet'), {
        message: /sheets "Sheet0" and "Sheet1"/,
    });
    await assert.rejects(read('PK not a workbook', 'sheet'), { status: 400, message: /damaged/ });
});

test('a workbook is read from the sheet with the header, with zeros as it shows them', async () => {
    const table = await read(
        await makeWorkbook(
            [['Read me']],
            [
                [null, 'Payroll'],
                [],
                [null, 'ID', 'Name', 'Amount'],
                [null, [123, '000000'], 'A & B', [1234.5, '#,##0.00']],
                [null, [7, '"E-"0000'], [46000, 'yyyy-mm-dd'], 0.1 + 0.2],
            ],
        ),
        'sheet',
    );
    assert.deepEqual(valuesOf(table), [
        [4, '000123', 'A & B', '1234.5'],
        [5, 'E-0007', '2025-12-09', '0.3'],
    ]);
    assert.deepEqual(table.rows[0].numbers, { amount: 1234.5 });
});

test('any cells come back, whatever the separator and line ending', () => {
    const cell = fc.stringMatching(/^[a-z][a-z0-9,;|\t\n" ]{0,12}[0-9]$/);
    const saved = fc.record({
        delimiter: fc.constantFrom(',', ';', '\t', '|'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
    });
    return fc.assert(
        fc.asyncProperty(fc.array(fc.tuple(cell, cell)), saved, async (rows, options) => {
            const table = await read(Papa.unparse([['ID', 'Name'], ...rows], options));
            assert.deepEqual(
                valuesOf(table),
                rows.map((row, at) => [at + 2, ...row]),
            );
        }),
        { seed: 5, numRuns: 60 },
    );
});
