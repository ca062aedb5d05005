import { availableParallelism } from 'node:os';
import { taskLine } from './threads/line.js';
import { startThread } from './threads/thread.js';

/** What all threads together may hold. With the rest of the process, that stays under 1 GB. */
export const THREADS_MEGABYTES = 700;
const BARE_THREAD_MEGABYTES = 30;
const IDLE_MS = 20_000;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** WebAssembly never gives memory back, so a thread counts for the largest task of each module that it has run. */
const weightOf = (peaks) => BARE_THREAD_MEGABYTES + sum(Object.values(peaks));
const peaksWith = (peaks, { url, megabytes }) => ({ ...peaks, [url]: Math.max(peaks[url] ?? 0, megabytes) });

/** Threads for PDF, image and table work. They start when needed, and take on only as much as fits in memory. */
export function workerPool({ mostThreads = Math.min(4, availableParallelism()), start = startThread } = {}) {
    const line = taskLine();
    const threads = new Set();
    const idle = () => [...threads].filter(({ isBusy }) => !isBusy);
    const totalWeight = () => sum([...threads].map(({ peaks }) => weightOf(peaks)));

    async function retire(thread) {
        clearTimeout(thread.idleTimer);
        Object.assign(thread, { isBusy: true, isStopping: true });
        await thread.stop();
        threads.delete(thread);
        advance();
    }

    /** The thread that can take a task within the budget, if any. A task too large to share it runs alone. */
    function threadFor(task) {
        const growthOf = ({ peaks }) => weightOf(peaksWith(peaks, task)) - weightOf(peaks);
        const room = THREADS_MEGABYTES - totalWeight();
        const [best] = idle().sort((one, other) => growthOf(one) - growthOf(other));
        if (best && growthOf(best) <= room) return best;
        const fits = threads.size < mostThreads && weightOf(peaksWith({}, task)) <= room;
        return fits || threads.size === 0 ? { ...start(), peaks: {} } : undefined;
    }

    async function perform(thread, task) {
        clearTimeout(thread.idleTimer);
        threads.add(Object.assign(thread, { isBusy: true, peaks: peaksWith(thread.peaks, task) }));
        const outcome = thread.run(task);
        await outcome.catch(() => {});
        task.resolve(outcome);
        if (thread.isStopping) return;
        // Only the end of a thread is sure to free what a large task leaves.
        if (task.megabytes > THREADS_MEGABYTES / 2) return void retire(thread);
        Object.assign(thread, { isBusy: false, idleTimer: setTimeout(retire, IDLE_MS, thread).unref() });
        advance();
    }

    function advance() {
        while (line.first()) {
            const thread = threadFor(line.first());
            if (!thread) {
                const isFreeing = [...threads].some(({ isStopping }) => isStopping);
                if (!isFreeing && idle().length > 0) retire(idle()[0]);
                return;
            }
            perform(thread, line.shift());
        }
    }

    /**
     * Calls the export `name` of the module at `url` on a thread. A Refusal that it throws arrives whole. Options:
     * `timeLimitMs`; `megabytes`, the most that it will hold; and `priority`: `normal`, `low` or `lowest`.
     */
    const run = (url, name, input, { timeLimitMs = 30_000, megabytes = 40, priority = 'normal' } = {}) =>
        new Promise((resolve) => {
            line.add({ url: String(url), name, input, timeLimitMs, megabytes, priority, resolve });
            advance();
        });

    /** Runs a task that readies a thread for coming work, unless every thread has started already. */
    async function warm(url, name) {
        if (threads.size < mostThreads && !line.first()) await run(url, name);
    }

    async function close() {
        while (line.first()) line.shift().resolve(Promise.reject(new Error('The server is stopping.')));
        await Promise.all([...threads].map(retire));
    }

    return { run, warm, close };
}
