import { createWriteStream, openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { AwsClient } from 'aws4fetch';
import { SetupError } from '../settings.js';

const storeFault = (message, code = 'STORE_UNAVAILABLE') => Object.assign(new Error(message), { code });

/** Stored files in a bucket of an S3-compatible store, with the folder store's methods. */
export async function s3Store({ endpoint, bucket, ...credentials }, scratch) {
    const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
    const base = `${endpoint.replace(/\/$/, '')}/${bucket}`;

    async function call(method, path, options) {
        // With no redirects to follow, fetch keeps no copy of a body that it sends.
        const reply = await client
            .fetch(base + path, { method, redirect: 'error', window: null, ...options })
            .catch((error) => {
                throw storeFault(`The file store cannot be reached (${error.cause?.code ?? error.message}).`);
            });
        if (method !== 'GET' || !reply.ok) await reply.body?.cancel();
        if (reply.ok) return reply;
        const isAbsent = method === 'GET' && reply.status === 404;
        throw storeFault(`The file store answered ${reply.status}.`, isAbsent ? 'ENOENT' : undefined);
    }

    const write = async ([key, { bytes, path }]) =>
        call('PUT', `/${key}`, { body: bytes ?? (await openAsBlob(path)) });

    async function read(key, range) {
        const headers = range && { range: `bytes=${range.start}-${range.end}` };
        return Readable.fromWeb((await call('GET', `/${key}`, { headers })).body);
    }

    await call('HEAD', '', { signal: AbortSignal.timeout(10_000) }).catch(({ message }) => {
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
