import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { WORKERS_MEGABYTES, workerPool } from './workers.js';

/** A pool whose workers only note what they run. Like WebAssembly, each keeps the most that a module has needed. */
function watchedPool(mostWorkers) {
    const [order, held] = [[], new Set()];
    let peak = 0;
    function start() {
        const kept = {};
        held.add(kept);
        return {
            isAlive: () => true,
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
    return { ...workerPool({ mostWorkers, start }), order, peak: () => peak };
}

test('any mix of work is all done, and never holds more than the budget', () => {
    const task = fc.record({
        url: fc.constantFrom('photo', 'pdf', 'scan'),
        turns: fc.nat(3),
        megabytes: fc.integer({ min: 1, max: WORKERS_MEGABYTES }),
        priority: fc.constantFrom('normal', 'low', 'lowest'),
    });
    const property = fc.asyncProperty(fc.array(task, { maxLength: 20 }), async (tasks) => {
        const pool = watchedPool(4);
        await Promise.all(tasks.map(({ url, turns, ...options }) => pool.run(url, 'work', turns, options)));
        await pool.close();
        assert.equal(pool.order.length, tasks.length);
        assert.ok(pool.peak() <= WORKERS_MEGABYTES);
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

test('a task that fails, hangs or crashes its worker says so, and the next one runs', async (t) => {
    const pool = workerPool({ mostWorkers: 1 });
    t.after(pool.close);
    const code = `export const echo = (input) => input, hang = () => { for (;;); }, exit = () => process.exit(1),
        fail = () => Promise.reject(Object.assign(new Error('No room'), { code: 'ENOSPC' }));`;
    const run = (...task) => pool.run(`data:text/javascript,${encodeURIComponent(code)}`, ...task);
    await assert.rejects(run('fail'), { message: 'No room', code: 'ENOSPC' });
    await assert.rejects(run('hang', null, { timeLimitMs: 20 }), { code: 'too_complex' });
    await assert.rejects(run('exit'), /A worker ended/);
    assert.deepEqual(await run('echo', new Map([[1, Buffer.from('a')]])), new Map([[1, Buffer.from('a')]]));
});
