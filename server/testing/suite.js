import { after } from 'node:test';
import { startHub } from './hub.js';

/** A server for one test file, closed after its last test. Tests keep apart by making their own companies. */
export async function suiteHub(flags, options) {
    const hub = await startHub(flags, options);
    after(() => hub.close());
    return hub;
}
