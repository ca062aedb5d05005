import { once } from 'node:events';
import WebSocket from 'ws';

const WAIT_MS = 10_000;

/** A `/live` client that keeps what it hears. */
export async function openSocket(url) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
    const heard = [];
    const taken = new Set();
    socket.on('message', (bytes) => heard.push(JSON.parse(bytes)));
    const closed = new Promise((resolve) =>
        socket.on('close', (code, reason) => resolve({ code, reason: String(reason) })),
    );
    await once(socket, 'open');

    const send = (message) => socket.send(JSON.stringify(message));

    /** The first message of a type that no earlier call returned. */
    async function next(type) {
        const signal = AbortSignal.timeout(WAIT_MS);
        for (;;) {
            const message = heard.find((candidate) => candidate.type === type && !taken.has(candidate));
            if (message) return taken.add(message) && message;
            await once(socket, 'message', { signal }).catch(() => {
                throw new Error(`No ${type} arrived. Heard: ${heard.map((other) => other.type)}`);
            });
        }
    }

    /** Every event so far. A round trip first lets what the server has already sent arrive. */
    async function events() {
        send({ type: 'ping' });
        await next('pong');
        return heard.filter(({ data }) => data);
    }

    return { socket, heard, closed, send, next, events, close: () => socket.close() };
}

export async function listenAs(url, token, channels) {
    const listener = await openSocket(url);
    listener.send({ type: 'auth', token });
    await listener.next('ready');
    for (const channel of channels) {
        listener.send({ type: 'subscribe', channel });
        await listener.next('subscribed');
    }
    return listener;
}
