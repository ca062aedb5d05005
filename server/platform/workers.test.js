import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { THREADS_MEGABYTES, workerPool } from './workers.js';

/** A pool whose threads only note what they run. Like WebAssembly, each keeps the most that a module has needed. */
function watchedPool(mostThreads) {
    const [order, held] = [[], new Set()];
    let peak = 0;
    function start() {
        const kept = {};
        held.add(kept);
        return {
            stop: () => nextTurn().then(() => held.delete(kept)),
            async run({ url, megabytes, input: turns = 1 }) {
                order.push(url);
                kept[url] = Math.max(kept[url] ?? 0, megabytes);
                peak = Math.max(
                    peak,
                    [...held].flatMap(Object.values).reduce((one, other) => one + other),
                );
                while (turns-- > 0) await nextTurn();
            },
        };
    }
    return { ...workerPool({ mostThreads, start }), order, peak: () => peak };
}

test('any mix of work is all done, and never holds more than the budget', () => {
    const task = fc.record({
        url: fc.constantFrom('photo', 'pdf', 'scan'),
        turns: fc.nat(3),
        megabytes: fc.integer({ min: 1, max: THREADS_MEGABYTES }),
        priority: fc.constantFrom('normal', 'low', 'lowest'),
    });
    const property = fc.asyncProperty(fc.array(task, { maxLength: 20 }), async (tasks) => {
        const pool = watchedPool(4);
        await Promise.all(tasks.map(({ url, turns, ...options }) => pool.run(url, 'work', turns, options)));
        await pool.close();
        assert.equal(pool.order.length, tasks.length);
        assert.ok(pool.peak() <= THREADS_MEGABYTES);
    });
    return fc.assert(property, { seed: 1 });
});

test('a payslip waits for one of 40 photos, and work of low priority for all', async () => {
    const pool = watchedPool(1);
    const photos = Array.from({ length: 40 }, () => pool.run('photo'));
    await Promise.all([...photos, pool.run('scan', '', 1, { priority: 'low' }), pool.run('payslip')]);
    await pool.close();
    assert.deepEqual([pool.order.indexOf('payslip'), pool.order.indexOf('scan')], [2, 41]);
});
