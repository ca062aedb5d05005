import { getPriority, setPriority } from 'node:os';
import { Refusal } from '../errors.js';

// Calls come before file work. Only on Linux does this lower the one thread and not the whole process.
if (process.platform === 'linux') setPriority(Math.min(19, getPriority() + 5));

export default async function runTask({ url, name, input, started }) {
    const tasks = await import(url);
    started.postMessage(null);
    try {
        return { result: await tasks[name](input) };
    } catch (error) {
        if (error instanceof Refusal) return { refusal: [error.status, error.phrase, error.code] };
        throw error;
    }
}
