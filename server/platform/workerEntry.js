import { Refusal } from './errors.js';

export default async function runTask({ url, name, input, started }) {
    const tasks = await import(url);
    started.postMessage(null);
    try {
        return { result: await tasks[name](input) };
    } catch (error) {
        if (error instanceof Refusal) return { refusal: [error.status, error.message, error.code] };
        throw error;
    }
}
