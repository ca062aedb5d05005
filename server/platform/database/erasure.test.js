import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../../../rules/days.js';
import { suiteHub } from '../../testing/suite.js';
import { rareWord, tracesOf } from '../../testing/traces.js';
import { wordIndex } from './search.js';

const hub = await suiteHub();
const index = wordIndex('postWords');
const save = (tx, key, text) => tx.enqueue('never run', { text }, { key, runAt: '2999-01-01T00:00:00.000Z' });
const remove = (tx, key) => tx.cancelJob(key);

test('a deleted row and its search words leave no bytes in a backup or the data folder', async () => {
    const [text, word] = [rareWord(), rareWord()];
    await hub.ctx.transaction(async (tx) => {
        await save(tx, 'long', `${text} `.repeat(2000));
        await index.add(tx, 1e6, word);
    });
    const before = await tracesOf(hub, text, word);
    assert.ok(before.includes(`${text} in a backup`) && before.includes(`${word} in a backup`));
    await hub.ctx.transaction(async (tx) => {
        await remove(tx, 'long');
        await index.remove(tx, 1e6);
    });
    assert.deepEqual(await tracesOf(hub, text, word), []);
});

test('what rows left behind as they moved between pages goes with the daily compaction', async () => {
    const sizes = fc.sample(fc.nat(900), { seed: 1, numRuns: 1500 });
    await hub.ctx.transaction(async (tx) => {
        for (const [at, size] of sizes.entries())
            await save(tx, `row ${at}`, (at % 3 ? 'stays ' : 'doomedtext ') + 'x'.repeat(size));
        for (const at of sizes.keys()) if (at % 3 === 1) await remove(tx, `row ${at}`);
        for (const at of sizes.keys()) if (at % 3 === 0) await remove(tx, `row ${at}`);
    });
    await hub.travel(DAY);
    assert.deepEqual(await tracesOf(hub, 'doomedtext'), []);
});
