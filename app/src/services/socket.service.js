import { backoffMs } from '../utils/timing';
import { accessToken, serverAddress } from './http.service';

const HEARTBEAT_MS = 25_000;
const ANSWER_MS = 10_000;
const FORBIDDEN = 4403;
const REFUSALS = [4401, FORBIDDEN];

/**
 * Keeps one `/live` socket open while it is wanted, with backoff and a heartbeat.
 *
 * `onState(true)` comes once every channel is subscribed, which is the moment to fetch; `onState(false)`
 * when a connection fails or drops. `onMessage` gets events, `subscribed` and `resync`.
 */
export function createSocket({ onState, onMessage }) {
    const listeners = new Map();
    let link = null;
    let retryTimer;
    let failures = 0;
    let refusedToken;

    const send = (message) => link?.isReady && link.socket.send(JSON.stringify(message));

    function close() {
        clearTimeout(retryTimer);
        clearTimeout(link?.timer);
        const socket = link?.socket;
        link = null;
        socket?.close();
    }

    function fail(attempt) {
        if (attempt !== link) return;
        close();
        onState(false);
        retryTimer = setTimeout(open, backoffMs(failures++));
    }

    // A dead socket may never report a close, so silence counts as one.
    function expectAnswer(attempt) {
        clearTimeout(attempt.timer);
        attempt.timer = setTimeout(() => fail(attempt), ANSWER_MS);
        send({ type: 'ping' });
    }

    function hear(attempt, message) {
        if (message.type === 'ready') {
            attempt.isReady = true;
            listeners.forEach((count, channel) => send({ type: 'subscribe', channel }));
            // The server answers in order, so this pong follows the last subscription.
            expectAnswer(attempt);
        } else if (message.type === 'pong') {
            clearTimeout(attempt.timer);
            attempt.timer = setTimeout(() => expectAnswer(attempt), HEARTBEAT_MS);
            failures = 0;
            if (!attempt.isLive) onState((attempt.isLive = true));
        } else if (attempt.isLive || message.data) {
            onMessage(message);
        }
    }

    async function open() {
        if (link) return;
        clearTimeout(retryTimer);
        const attempt = (link = {});
        const token = await accessToken(refusedToken).catch(() => fail(attempt));
        if (attempt !== link) return;
        const socket = (attempt.socket = new WebSocket(`${serverAddress().replace(/^http/, 'ws')}/live`));
        expectAnswer(attempt);
        socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
        socket.onmessage = ({ data }) => attempt === link && hear(attempt, JSON.parse(data));
        socket.onclose = ({ code }) => {
            // The next try renews the token, which is also how a deactivation is learnt.
            if (REFUSALS.includes(code)) refusedToken = token;
            // An account that has just been limited learns of it by fetching.
            if (code === FORBIDDEN && attempt.isLive) onMessage({ type: 'resync' });
            fail(attempt);
        };
    }

    /** Subscribes to a channel until the returned function is called. */
    function listen(channel) {
        if (!listeners.has(channel)) send({ type: 'subscribe', channel });
        listeners.set(channel, (listeners.get(channel) ?? 0) + 1);
        return () => {
            listeners.set(channel, listeners.get(channel) - 1);
            if (listeners.get(channel) > 0) return;
            listeners.delete(channel);
            send({ type: 'unsubscribe', channel });
        };
    }

    return { open, close, listen };
}
