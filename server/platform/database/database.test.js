import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { suiteHub } from '../../testing/suite.js';
import { wordIndex } from './search.js';

const { ctx } = await suiteHub();
const secretNames = async () =>
    (
        await ctx.db
            .selectFrom('secrets')
            .select('name')
            .where('value', '=', 'test')
            .orderBy('name')
            .execute()
    ).map(({ name }) => name);

/** The `seq` of every row that a search finds, page by page, from the oldest. */
async function foundIn(table, index, text, limit = 50) {
    const seqs = [];
    let cursor;
    do {
        const page = await index.find(ctx, ctx.db.selectFrom(table).select('seq'), `${table}.seq`, text, {
            limit,
            cursor,
        });
        seqs.unshift(...page.items.map(({ seq }) => seq).reverse());
        cursor = page.nextCursor;
    } while (cursor);
    return seqs;
}

test('of transactions that run together, a failed one loses only its own writes and messages', async () => {
    const told = [];
    ctx.bus.on('message', ({ name }) => told.push(name));
    const write = (name) =>
        ctx.transaction(async (tx) => {
            await tx.db.insertInto('secrets').values({ name, value: 'test' }).execute();
            tx.publish({ name });
            if (name === 'b') throw new Error('b fails');
        });
    const results = await Promise.allSettled(['a', 'b', 'c'].map(write));
    assert.deepEqual(
        results.map(({ status }) => status),
        ['fulfilled', 'rejected', 'fulfilled'],
    );
    assert.deepEqual(await secretNames(), ['a', 'c']);
    assert.deepEqual(told.sort(), ['a', 'c']);
});

test('word search ignores case, accents and hyphens, takes prefixes, and treats operators as text', async () => {
    const index = wordIndex('noteWords');
    const notes = [
        'Férias de Verão',
        'Straße AND "quotes"',
        '給与明細のお知らせ',
        'Отпуск',
        'Guest-Wi‑Fi',
        'wifi code',
        'wi fi code',
    ];
    await ctx.transaction(async (tx) => {
        await tx.db.schema.createTable('notes').addColumn('seq', 'bigint').execute();
        await tx.dialect.createWordIndex(tx.db, 'noteWords');
        for (const [seq, text] of notes.entries()) {
            await tx.db.insertInto('notes').values({ seq }).execute();
            await index.replace(tx, seq, text);
        }
    });
    const all = ctx.db.selectFrom('notes').select('seq');
    const seqsOf = async (query) => (await query.execute()).map(({ seq }) => seq);
    const searches = {
        'VERAO fer': [0],
        'strasse and': [1],
        '"quotes*': [1],
        給与: [2],
        отп: [3],
        'ferias strasse': [],
        '&|!': [],
        wifi: [4, 5],
        'wi-fi': [4, 5, 6],
        'code WI-FI': [5, 6],
        'guest fi': [4],
    };
    for (const [text, expected] of Object.entries(searches)) {
        assert.deepEqual(await foundIn('notes', index, text), expected, text);
        assert.deepEqual(await seqsOf(all.where(index.has(ctx, 'notes.seq', text))), expected, text);
    }
});

test('word search finds what a scan finds, however many words share a start', async () => {
    const word = (minLength) =>
        fc.string({ unit: fc.constantFrom('a', 'b', 'я'), minLength, maxLength: 8, size: 'max' });
    const notes = fc.sample(fc.array(word(3), { minLength: 5 }), { seed: 1, numRuns: 400 });
    const index = wordIndex('manyWords');
    await ctx.transaction(async (tx) => {
        await tx.db.schema.createTable('many').addColumn('seq', 'bigint').execute();
        await tx.dialect.createWordIndex(tx.db, 'manyWords');
        await tx.db
            .insertInto('many')
            .values(notes.map((_, seq) => ({ seq })))
            .execute();
        for (const [seq, words] of notes.entries()) await index.add(tx, seq, words.join(' '));
    });
    const findsAlike = fc.asyncProperty(fc.array(word(1), { minLength: 1, maxLength: 2 }), async (starts) => {
        const matches = (words) => starts.every((start) => words.some((each) => each.startsWith(start)));
        assert.deepEqual(
            await foundIn('many', index, starts.join(' ')),
            notes.flatMap((words, seq) => (matches(words) ? [seq] : [])),
        );
    });
    await fc.assert(findsAlike, { seed: 1 });
});

test('word search pages through matches that lie close together and far apart', async () => {
    const rows = Array.from({ length: 5000 }, (_, seq) => ({
        rowid: seq,
        words: seq < 8 || seq % 1200 === 0 || seq > 4990 ? 'wanted' : 'other',
    }));
    await ctx.transaction(async (tx) => {
        await tx.db.schema.createTable('far').addColumn('seq', 'bigint').execute();
        await tx.dialect.createWordIndex(tx.db, 'farWords');
        await tx.db
            .insertInto('far')
            .values(rows.map(({ rowid: seq }) => ({ seq })))
            .execute();
        await tx.db.insertInto('farWords').values(rows).execute();
    });
    assert.deepEqual(
        await foundIn('far', wordIndex('farWords'), 'want', 3),
        rows.filter(({ words }) => words === 'wanted').map(({ rowid }) => rowid),
    );
});
