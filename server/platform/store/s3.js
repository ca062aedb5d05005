import { createWriteStream, openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { SetupError } from '../settings.js';

const FIRST_PAUSE_MS = 50;
const LONGEST_PAUSE_MS = 5000;

const storeFault = (message, { code = 'STORE_UNAVAILABLE', mayPass = false } = {}) =>
    Object.assign(new Error(message), { code, mayPass });

const unreachable = (error) =>
    storeFault(`The file store cannot be reached (${error.cause?.code ?? error.message}).`, {
        mayPass: true,
    });

/** A function that waits, longer each time, after a fault that may pass. It throws any other, and all after `patienceMs`. */
function backOff(patienceMs) {
    let [pauseMs, giveUpAt] = [FIRST_PAUSE_MS];
    return async (fault) => {
        giveUpAt ??= Date.now() + patienceMs;
        if (!fault.mayPass || Date.now() >= giveUpAt) throw fault;
        await sleep(pauseMs * (0.5 + Math.random()));
        pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
    };
}

/** Stored files in a bucket of an S3-compatible store, with the folder store's methods. */
export async function s3Store({ endpoint, bucket, ...credentials }, scratch, { patienceMs = 10_000 } = {}) {
    // Its own retries leave out a connection that is reset.
    const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
    const base = `${endpoint.replace(/\/$/, '')}/${bucket}`;

    async function callOnce(method, path, options) {
        // With no redirects to follow, fetch keeps no copy of a body that it sends.
        const reply = await client
            .fetch(base + path, { method, redirect: 'error', window: null, ...options })
            .catch((error) => Promise.reject(unreachable(error)));
        const { ok, status } = reply;
        if (method !== 'GET' || !ok) await reply.body?.cancel();
        if (ok) return reply;
        throw storeFault(`The file store answered ${status}.`, {
            code: method === 'GET' && status === 404 ? 'ENOENT' : undefined,
            mayPass: status >= 500 || status === 408 || status === 429,
        });
    }

    async function call(...request) {
        const pause = backOff(patienceMs);
        for (;;) {
            const reply = await callOnce(...request).catch(pause);
            if (reply) return reply;
        }
    }

    const write = async ([key, { bytes, path }]) =>
        call('PUT', `/${key}`, { body: bytes ?? (await openAsBlob(path)) });

    /** A reply that is cut off goes on from where it stopped. */
    async function read(key, { start = 0, end = '' } = {}) {
        const rest = async () => {
            const headers = start > 0 || end !== '' ? { range: `bytes=${start}-${end}` } : undefined;
            return Readable.fromWeb((await call('GET', `/${key}`, { headers })).body).on('error', () => {});
        };
        let body = await rest();
        async function* chunks() {
            for (let pause = backOff(patienceMs); ; body = await rest()) {
                const reached = start;
                try {
                    for await (const chunk of body) {
                        start += chunk.length;
                        yield chunk;
                    }
                    return;
                } catch (error) {
                    if (stream.destroyed) return;
                    if (start > reached) pause = backOff(patienceMs);
                    await pause(unreachable(error));
                }
            }
        }
        const stream = Readable.from(chunks(), { objectMode: false });
        return stream.once('close', () => body.destroy());
    }

    await callOnce('HEAD', '', { signal: AbortSignal.timeout(10_000) }).catch(({ message }) => {
        throw new SetupError(
            `${message} Check HR_HUB_S3_ENDPOINT and the keys, and that the bucket "${bucket}" exists.`,
        );
    });
    return {
        put: (...files) => Promise.all(files.map(write)),
        read,
        withPath: (key, use) =>
            scratch.use(async (newPath) => {
                const path = newPath();
                await pipeline(await read(key), createWriteStream(path, { mode: 0o600 }));
                return use(path);
            }),
        remove: async (key) => void (await call('DELETE', `/${key}`)),
    };
}
