import { WebSocketServer } from 'ws';
import { converse } from './conversation.js';
import { presenceBook } from './presence.js';
import { switchboard } from './switchboard.js';

const HEARTBEAT_MS = 45_000;
const SERVICE_RESTART = 1012;

/** Drops sockets that did not answer the last ping. */
function watchHeartbeats(server) {
    const silent = new WeakSet();
    server.on('connection', (socket) => socket.on('pong', () => silent.delete(socket)));
    return setInterval(() => {
        for (const socket of server.clients) {
            if (silent.has(socket)) socket.terminate();
            silent.add(socket);
            socket.ping();
        }
    }, HEARTBEAT_MS).unref();
}

/** Serves the WebSocket at `/live`. */
export function attach(app, ctx) {
    const server = new WebSocketServer({
        server: app.server,
        path: '/live',
        maxPayload: 4096,
        closeTimeout: 2000,
    });
    const presence = presenceBook(ctx);
    const board = switchboard(presence);
    const heartbeat = watchHeartbeats(server);
    const dropAll = () => server.clients.forEach((socket) => socket.close(SERVICE_RESTART));

    // The HTTP server's errors are repeated here; `listen` reports them.
    server.on('error', () => {});
    server.on('connection', (socket) => converse(ctx, board, socket));
    ctx.bus.on('message', (message) => {
        if (message.kind === 'event') board.deliver(message);
        if (message.kind === 'roll') board.callTheRoll(message);
        if (message.kind === 'access') board.named(message.ids).forEach((client) => client.recheck());
    });
    // Events were missed, perhaps a deactivation among them: clients sign in again and refetch.
    ctx.bus.on('gap', dropAll);
    app.addHook('onSend', ({ viewer }, reply, payload, done) => {
        if (viewer) presence.note(viewer.id);
        done();
    });
    app.addHook('preClose', async () => {
        clearInterval(heartbeat);
        dropAll();
        server.close();
        await presence.close();
    });
}
