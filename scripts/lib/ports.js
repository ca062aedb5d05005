import { once } from 'node:events';
import { createServer } from 'node:net';

// A port that the system chose may be given out again before a slow program binds it. These are below the
// system's range, and each process counts from a place of its own.
let next = 11_000 + (process.pid % 500) * 40;

/** A loopback port that nothing listens on, and that this process has not given out before. */
export async function freePort() {
    const port = next++;
    const probe = createServer().listen(port, '127.0.0.1');
    try {
        await once(probe, 'listening');
    } catch (error) {
        if (error.code === 'EADDRINUSE') return freePort();
        throw error;
    }
    await once(probe.close(), 'close');
    return port;
}

export const freePorts = (count) => Promise.all(Array.from({ length: count }, freePort));
