import assert from 'node:assert/strict';
import { test } from 'node:test';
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

test('word search ignores case and accents, takes prefixes, and treats operators as text', async () => {
    const index = wordIndex('noteWords');
    const notes = ['Férias de Verão', 'Straße AND "quotes"', '給与明細のお知らせ', 'Отпуск'];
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
    };
    for (const [text, expected] of Object.entries(searches)) {
        assert.deepEqual(await seqsOf(index.filter(ctx, all, 'notes.seq', text)), expected, text);
        assert.deepEqual(await seqsOf(all.where(index.has(ctx, 'notes.seq', text))), expected, text);
    }
});
