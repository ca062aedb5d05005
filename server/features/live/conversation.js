import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { Refusal, invalid, notFound, tooFast, unauthenticated } from '../../platform/errors.js';
import { parseInput } from '../../platform/http/schemas.js';
import { viewerOfSession, viewerOfToken, wrongRole } from '../sessions/index.js';

const AUTH_WAIT_MS = 10_000;
const MOST_TOPICS = 100;
const MOST_WAITING_MESSAGES = 200;

const messageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('auth'), token: z.string() }),
    z.object({ type: z.enum(['subscribe', 'unsubscribe']), channel: z.string().max(100) }),
    z.object({ type: z.literal('ping') }),
]);

function readMessage(bytes) {
    try {
        return parseInput(messageSchema, JSON.parse(bytes));
    } catch {
        throw invalid('That message is not understood.');
    }
}

/** Whether a channel such as `feed` or `post:<id>` exists and its feature lets the viewer in. */
async function mayListen(ctx, viewer, channel) {
    const [name, id] = channel.split(/:(.*)/s);
    const pattern = id === undefined ? name : `${name}:id`;
    if (!Object.hasOwn(ctx.registry.channels, pattern)) return false;
    return (
        (id === undefined || idField.safeParse(id).success) && ctx.registry.channels[pattern](ctx, viewer, id)
    );
}

/** Speaks the `/live` protocol with one socket. */
export function converse(ctx, board, socket) {
    const say = (message) => socket.send(JSON.stringify(message));
    const client = { socket, viewer: null, held: null, recheck };
    const authTimer = setTimeout(() => hangUp(unauthenticated('Sign in to continue.')), AUTH_WAIT_MS);
    let turn = Promise.resolve();
    let waiting = 0;

    // A refused handshake tells a phone nothing, so refusals close with 4000 plus the HTTP status.
    function hangUp(error) {
        board.remove(client);
        if (error instanceof Refusal) return socket.close(4000 + error.status, error.code);
        ctx.log.error({ err: error }, 'a live connection failed');
        return socket.close(1011);
    }

    /** Runs the socket's work in order. */
    function inTurn(work) {
        if (++waiting > MOST_WAITING_MESSAGES) return hangUp(tooFast('Too many messages.'));
        turn = turn
            .then(() => socket.readyState === socket.OPEN && work())
            .catch(hangUp)
            .finally(() => waiting--);
        return turn;
    }

    /** Looks the viewer up again. Events are held meanwhile, and then judged by who the viewer has become. */
    function recheck(reply = { type: 'resync' }) {
        const held = (client.held = [...(client.held ?? [])]);
        return inTurn(async () => {
            client.viewer = await viewerOfSession(ctx, client.viewer.sessionId);
            say(reply);
            if (client.held !== held) return;
            client.held = null;
            held.forEach((deliver) => deliver());
        });
    }

    const handlers = {
        ping: () => say({ type: 'pong' }),
        async auth({ token }) {
            const viewer = await viewerOfToken(ctx, token);
            if (viewer.role === 'kiosk') throw wrongRole();
            if (client.viewer) throw invalid('This socket is already signed in.');
            if (socket.readyState !== socket.OPEN) return;
            clearTimeout(authTimer);
            client.viewer = viewer;
            board.add(client);
            // Only now does a move or a deactivation find this socket, so it looks once more.
            recheck({ type: 'ready' });
        },
        async subscribe({ channel }) {
            const isAllowed = await mayListen(ctx, client.viewer, channel);
            if (!board.has(client)) return;
            if (!isAllowed || board.topicCount(client) >= MOST_TOPICS) {
                const { message, code } = notFound('channel');
                say({ type: 'error', channel, message, code });
                return;
            }
            board.subscribe(client, channel);
            say({ type: 'subscribed', channel });
        },
        unsubscribe: ({ channel }) => board.unsubscribe(client, channel),
    };

    socket.on('message', (bytes) =>
        inTurn(() => {
            const message = readMessage(bytes);
            if (!client.viewer && message.type !== 'auth') throw unauthenticated('Sign in to continue.');
            return handlers[message.type](message);
        }),
    );
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
        clearTimeout(authTimer);
        board.remove(client);
    });
}
