import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND, later } from '../../rules/days.js';
import { eventually } from '../testing/remote.js';
import { suiteHub } from '../testing/suite.js';

const hub = await suiteHub({ logLevel: 'silent' });
const { ctx } = hub;
const enqueue = (...job) => ctx.transaction((tx) => tx.enqueue(...job));

/** Declares a job for one test, and returns the payloads that it has been run with. */
function declare(name, run = () => {}) {
    const runs = [];
    ctx.registry.jobs[name] = (_, payload) => run(runs.push(payload));
    return runs;
}

test('a failed job is tried again later, and given up in the end', async () => {
    const runs = declare('failing', () => Promise.reject(new Error('Down')));
    await enqueue('failing');
    await hub.settle();
    assert.equal(runs.length, 1);
    await hub.travel(2 * SECOND);
    assert.equal(runs.length, 2);
    for (let hour = 0; hour < 32; hour++) await hub.travel(HOUR);
    assert.equal(runs.length, 30);
});

test('stuck jobs of one kind delay no other, and are not started twice when their lease runs out', async () => {
    let release;
    const gate = new Promise((resolve) => (release = resolve));
    const [stuck, quick] = [declare('stuck', () => gate), declare('quick')];
    for (let number = 0; number < 8; number++) await enqueue('stuck', { number });
    await enqueue('quick');
    await eventually(() => assert.equal(quick.length, 1));
    const settled = hub.travel(MINUTE);
    await ctx.jobs.wake();
    release();
    await settled;
    assert.deepEqual(stuck.map(({ number }) => number).sort(), [0, 1, 2, 3, 4, 5, 6, 7]);
});

test('the job of a process that has ended is taken up without waiting for its lease', async () => {
    const runs = declare('orphan');
    await ctx.transaction(async (tx) => {
        await tx.enqueue('orphan', {}, { key: 'orphan', runAt: later(tx.now(), HOUR) });
        const claim = { claim: 'earlier', runner: `${2 ** 30} gone` };
        await tx.db.updateTable('jobs').set(claim).where('key', '=', 'orphan').execute();
    });
    await eventually(() => assert.equal(runs.length, 1));
});
