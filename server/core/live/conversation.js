import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { phrases } from '../../../rules/wording.js';
import { Refusal, invalid, notFound, tooFast, unauthenticated } from '../../platform/errors.js';
import { parseInput } from '../../platform/http/schemas.js';
import { isAdmitted, viewerOfSession, viewerOfToken, wrongRole } from '../sessions/index.js';
import { dropIfStalled, sendTo } from './switchboard.js';

const say = phrases('live', {
    notUnderstood: 'That message is not understood.',
    signIn: 'Sign in to continue.',
    tooManyMessages: 'Too many messages.',
    signedIn: 'This socket is already signed in.',
    noChannel: 'This channel is not available.',
    tooManyChannels: 'Too many channels.',
});

const AUTH_WAIT_MS = 10_000;
const MOST_CHANNELS = 100;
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
        throw invalid(say.notUnderstood());
    }
}

/** Whether a channel such as `feed` or `post:<id>` exists and its feature lets the viewer in. */
/** A leaver hears of their own things alone, which need no channel. */
function asListener(viewer) {
    if (!isAdmitted(viewer, ['member', 'leaver'])) throw wrongRole(viewer);
    return viewer;
}

async function mayListen(ctx, viewer, channel) {
    if (!isAdmitted(viewer, 'member')) return false;
    const [name, id] = channel.split(/:(.*)/s);
    const pattern = id === undefined ? name : `${name}:id`;
    if (!Object.hasOwn(ctx.registry.channels, pattern)) return false;
    return (
        (id === undefined || idField.safeParse(id).success) && ctx.registry.channels[pattern](ctx, viewer, id)
    );
}

/** Speaks the `/live` protocol with one socket. */
export function converse(ctx, board, socket) {
    const answer = (message) => sendTo(socket, JSON.stringify(message));
    const channels = new Set();
    const client = { socket, viewer: null, held: null, recheck };
    const authTimer = setTimeout(() => hangUp(unauthenticated(say.signIn())), AUTH_WAIT_MS);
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
        if (++waiting > MOST_WAITING_MESSAGES) return hangUp(tooFast(say.tooManyMessages()));
        turn = turn
            .then(() => socket.readyState === socket.OPEN && work())
            .catch(hangUp)
            .finally(() => waiting--);
        return turn;
    }

    /** Looks the viewer up again. Events are held meanwhile, and then judged by who the viewer has become. */
    function recheck() {
        const held = (client.held = [...(client.held ?? [])]);
        return inTurn(async () => {
            client.viewer = asListener(await viewerOfSession(ctx, client.viewer.sessionId));
            // A channel that is lost stays wanted, and comes back if the access does.
            for (const channel of channels) {
                if (await mayListen(ctx, client.viewer, channel)) board.subscribe(client, channel);
                else board.unsubscribe(client, channel);
            }
            answer({ type: 'resync' });
            if (client.held !== held) return;
            client.held = null;
            held.forEach((deliver) => deliver());
        });
    }

    const handlers = {
        ping: () => answer({ type: 'pong' }),
        async auth({ token }) {
            // From here on any wait is ours, as when everyone reconnects at once.
            clearTimeout(authTimer);
            if (client.viewer) throw invalid(say.signedIn());
            const accessChanges = board.accessChanges();
            const viewer = asListener(await viewerOfToken(ctx, token));
            if (socket.readyState !== socket.OPEN) return;
            client.viewer = viewer;
            board.add(client);
            answer({ type: 'ready' });
            // A move or a deactivation during the look-up could not find this socket.
            if (board.accessChanges() !== accessChanges) recheck();
        },
        async subscribe({ channel }) {
            const hasRoom = channels.has(channel) || channels.size < MOST_CHANNELS;
            if (!hasRoom || !(await mayListen(ctx, client.viewer, channel))) {
                const { message, code } = hasRoom
                    ? notFound(say.noChannel())
                    : tooFast(say.tooManyChannels());
                answer({ type: 'error', channel, message, code });
                return;
            }
            channels.add(channel);
            board.subscribe(client, channel);
            answer({ type: 'subscribed', channel });
        },
        unsubscribe: ({ channel }) => channels.delete(channel) && board.unsubscribe(client, channel),
    };

    socket.on('message', (bytes) =>
        inTurn(() => {
            const message = readMessage(bytes);
            if (!client.viewer && message.type !== 'auth') throw unauthenticated(say.signIn());
            return handlers[message.type](message);
        }),
    );
    socket.on('ping', () => dropIfStalled(socket));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
        clearTimeout(authTimer);
        board.remove(client);
    });
}
