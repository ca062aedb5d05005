import { Piscina } from 'piscina';
import { Refusal, invalid } from '../errors.js';
import { say } from './wording.js';

const HEAP_MEGABYTES = 640;

/** One thread, which runs one task at a time within a time and memory limit. */
export function startThread() {
    const piscina = new Piscina({
        filename: new URL('./entry.js', import.meta.url).href,
        minThreads: 1,
        maxThreads: 1,
        resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
    });

    async function run({ url, name, input, timeLimitMs }) {
        const stop = new AbortController();
        // The clock starts once the thread has loaded the task's code.
        const { port1, port2 } = new MessageChannel();
        let timer;
        port1.once('message', () => (timer = setTimeout(() => stop.abort(), timeLimitMs)));
        try {
            const { result, refusal } = await piscina.run(
                { url, name, input, started: port2 },
                { signal: stop.signal, transferList: [port2] },
            );
            if (refusal) throw new Refusal(...refusal);
            return result;
        } catch (error) {
            if (!stop.signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
            throw invalid(say.tooComplex(), 'too_complex');
        } finally {
            clearTimeout(timer);
            port1.close();
        }
    }

    return { run, stop: () => piscina.destroy() };
}
