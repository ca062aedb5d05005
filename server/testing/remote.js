import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf } from '../demo/client.js';

/** The usual client, over HTTP, for a server in another process. `server.url` is read at each call. */
export function remoteClient(server, token) {
    async function inject({ method, url, payload, headers }) {
        const isJson = payload !== undefined && !(payload instanceof FormData);
        const reply = await fetch(server.url + url, {
            method,
            headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
            body: isJson ? JSON.stringify(payload) : payload,
        });
        const rawPayload = Buffer.from(await reply.arrayBuffer());
        return {
            statusCode: reply.status,
            headers: Object.fromEntries(reply.headers),
            rawPayload,
            json: () => JSON.parse(rawPayload),
        };
    }
    return clientOf({ inject, server: { address: () => null } }, token);
}

/** A file's bytes, through its signed link. */
export async function download(person, fileId) {
    const { url } = await person.get(`/files/${fileId}/link`);
    const { status, bytes } = await person.send('GET', new URL(url).pathname);
    if (status !== 200) throw new Error(`The file ${fileId} answered ${status}.`);
    return bytes;
}

/** Repeats `check` until it stops throwing, and returns its result. */
export async function eventually(check, withinMs = 20_000) {
    for (const deadline = Date.now() + withinMs; ; await sleep(50)) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) throw error;
        }
    }
}
