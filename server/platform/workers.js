import { availableParallelism } from 'node:os';
import { taskLine } from './workers/line.js';
import { startWorker } from './workers/process.js';

/** What all workers together may hold. With the server itself, that stays under 1 GB. */
export const WORKERS_MEGABYTES = 700;
const BARE_WORKER_MEGABYTES = 45;
const IDLE_MS = 20_000;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** WebAssembly never gives memory back, so a worker counts for the largest task of each module that it has run. */
const weightOf = (peaks) => BARE_WORKER_MEGABYTES + sum(Object.values(peaks));
const peaksWith = (peaks, { url, megabytes }) => ({ ...peaks, [url]: Math.max(peaks[url] ?? 0, megabytes) });

/** Workers for PDF, image and table work. They start when needed, and take on only as much as fits in memory. */
export function workerPool({ mostWorkers = Math.min(4, availableParallelism()), start = startWorker } = {}) {
    const line = taskLine();
    const workers = new Set();
    const idle = () => [...workers].filter(({ isBusy }) => !isBusy);
    const totalWeight = () => sum([...workers].map(({ peaks }) => weightOf(peaks)));

    async function retire(worker) {
        clearTimeout(worker.idleTimer);
        Object.assign(worker, { isBusy: true, isStopping: true });
        await worker.stop();
        workers.delete(worker);
        advance();
    }

    /** The worker that can take a task within the budget, if any. A task too large to share it runs alone. */
    function workerFor(task) {
        const growthOf = ({ peaks }) => weightOf(peaksWith(peaks, task)) - weightOf(peaks);
        const room = WORKERS_MEGABYTES - totalWeight();
        const [best] = idle()
            .reverse()
            .sort((one, other) => growthOf(one) - growthOf(other));
        if (best && growthOf(best) <= room) return best;
        const fits = workers.size < mostWorkers && weightOf(peaksWith({}, task)) <= room;
        return fits || workers.size === 0 ? { ...start(), peaks: {} } : undefined;
    }

    async function perform(worker, task) {
        clearTimeout(worker.idleTimer);
        // The set stays in order of use, so that the one which makes room is the least used.
        workers.delete(worker);
        workers.add(Object.assign(worker, { isBusy: true, peaks: peaksWith(worker.peaks, task) }));
        const outcome = worker.run(task);
        await outcome.catch(() => {});
        task.resolve(outcome);
        if (worker.isStopping) return;
        // Only the end of a worker is sure to free what a large task leaves.
        if (!worker.isAlive() || task.megabytes > WORKERS_MEGABYTES / 2) return void retire(worker);
        Object.assign(worker, { isBusy: false, idleTimer: setTimeout(retire, IDLE_MS, worker).unref() });
        advance();
    }

    function advance() {
        for (const worker of idle()) if (!worker.isAlive()) retire(worker);
        while (line.first()) {
            const worker = workerFor(line.first());
            if (!worker) {
                const isFreeing = [...workers].some(({ isStopping }) => isStopping);
                if (!isFreeing && idle().length > 0) retire(idle()[0]);
                return;
            }
            perform(worker, line.shift());
        }
    }

    /**
     * Calls the export `name` of the module at `url` on a worker. A Refusal that it throws arrives whole. Options:
     * `timeLimitMs`; `megabytes`, the most that it will hold; and `priority`: `normal`, `low` or `lowest`.
     */
    const run = (url, name, input, { timeLimitMs = 30_000, megabytes = 40, priority = 'normal' } = {}) =>
        new Promise((resolve) => {
            line.add({ url: String(url), name, input, timeLimitMs, megabytes, priority, resolve });
            advance();
        });

    /** Runs a task that readies a worker for coming work, unless every worker has started already. */
    async function warm(url, name) {
        if (workers.size < mostWorkers && !line.first()) await run(url, name);
    }

    async function close() {
        while (line.first()) line.shift().resolve(Promise.reject(new Error('The server is stopping.')));
        await Promise.all([...workers].map(retire));
    }

    return { run, warm, close };
}
