import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { Refusal, invalid } from '../errors.js';
import { say } from './wording.js';

const ENTRY = fileURLToPath(new URL('./entry.js', import.meta.url));
const HEAP_MEGABYTES = 640;

/**
 * One worker, which runs one task at a time within a time and memory limit. It is a process and not a thread,
 * because only the end of a process stops a native decoder and gives back all that it took.
 */
export function startWorker() {
    const child = fork(ENTRY, {
        execArgv: ['--expose-gc', `--max-old-space-size=${HEAP_MEGABYTES}`],
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    let current, timer;
    let isAlive = true;
    let lastWords = '';
    child.stderr?.on('data', (text) => (lastWords = (lastWords + text).slice(-2000)));
    const ended = new Promise((resolve) =>
        child.on('exit', (code, signal) => resolve(signal)).on('error', resolve),
    );
    ended.then((cause) => {
        isAlive = false;
        clearTimeout(timer);
        // A signal ends one that is out of time or memory, or that a file has crashed.
        const isOverrun = typeof cause === 'string' && !current?.isAbandoned;
        current?.reject(
            isOverrun
                ? invalid(say.tooComplex(), 'too_complex')
                : new Error(`A worker ended. ${lastWords}`, { cause }),
        );
    });

    child.on('message', ({ isStarted, result, refusal, failure }) => {
        // The clock starts once the task's code is loaded.
        if (isStarted) return void (timer = setTimeout(() => child.kill('SIGKILL'), current.timeLimitMs));
        clearTimeout(timer);
        const { resolve, reject } = current;
        current = undefined;
        if (refusal) reject(new Refusal(...refusal));
        else if (failure) reject(Object.assign(new Error(), failure));
        else resolve(result);
    });

    return {
        isAlive: () => isAlive && !child.killed,
        run: ({ url, name, input, megabytes, timeLimitMs }) =>
            new Promise((resolve, reject) => {
                child.send({ url, name, input, megabytes });
                current = { resolve, reject, timeLimitMs };
            }),
        stop() {
            if (current) {
                current.isAbandoned = true;
                child.kill('SIGKILL');
            } else if (child.connected) child.disconnect();
            return ended;
        },
    };
}
