import { availableParallelism } from 'node:os';
import { Refusal, invalid } from './errors.js';

const HEAP_MEGABYTES = 768;
const TIME_LIMIT_MS = 30_000;

/** Threads for PDF, image and table work, started on first use, each with a time and memory limit. */
export function workerPool() {
    let pool;
    const start = async () => {
        const { Piscina } = await import('piscina');
        return new Piscina({
            filename: new URL('./workerEntry.js', import.meta.url).href,
            minThreads: 0,
            maxThreads: Math.min(4, availableParallelism()),
            idleTimeout: 20_000,
            resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
        });
    };

    /** Calls the export `name` of the module at `url` on a thread. A Refusal that it throws arrives whole. */
    async function run(url, name, input, { timeLimitMs = TIME_LIMIT_MS } = {}) {
        const threads = await (pool ??= start());
        const stop = new AbortController();
        // The clock starts when a thread takes the task, so that waiting in line does not count.
        const { port1, port2 } = new MessageChannel();
        let timer;
        port1.once('message', () => (timer = setTimeout(() => stop.abort(), timeLimitMs)));
        try {
            const task = { url: String(url), name, input, started: port2 };
            const { result, refusal } = await threads.run(task, {
                signal: stop.signal,
                transferList: [port2],
            });
            if (refusal) throw new Refusal(...refusal);
            return result;
        } catch (error) {
            if (!stop.signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
            throw invalid('This file is too complex to process.', 'too_complex');
        } finally {
            clearTimeout(timer);
            port1.close();
        }
    }

    /** Runs a task that readies a thread for coming work, unless every thread has started already. */
    async function warm(url, name) {
        const { threads, maxThreads } = await (pool ??= start());
        if (threads.length < maxThreads) await run(url, name);
    }

    return { run, warm, close: async () => (await pool)?.destroy() };
}
