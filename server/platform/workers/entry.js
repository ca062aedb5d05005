import { getPriority, setPriority } from 'node:os';
import { Refusal } from '../errors.js';

const LARGE_MEGABYTES = 80;

// Calls come before file work.
setPriority(Math.min(19, getPriority() + 5));

// A signal to the server's whole group must not cut off the work that it waits for. A worker ends with its server.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());

async function outcomeOf({ url, name, input }) {
    try {
        const tasks = await import(url);
        await new Promise((sent) => process.send({ isStarted: true }, sent));
        return { result: await tasks[name](input) };
    } catch (error) {
        if (error instanceof Refusal) return { refusal: [error.status, error.phrase, error.code] };
        const { message = String(error), stack, code, syscall } = error;
        return { failure: { message, stack, code, syscall } };
    }
}

process.on('message', async (task) => {
    const outcome = await outcomeOf(task);
    // Or the next task's buffers would come on top of these.
    if (task.megabytes > LARGE_MEGABYTES) globalThis.gc();
    process.send(outcome);
});
