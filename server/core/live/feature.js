import { WebSocketServer } from 'ws';
import { HOUR } from '../../../rules/days.js';
import { joinCensus } from './census.js';
import { converse } from './conversation.js';
import { watchHeartbeats } from './heartbeats.js';
import { presenceBook } from './presence.js';
import { switchboard } from './switchboard.js';

const SERVICE_RESTART = 1012;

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
    const rollCall = setInterval(board.noteAll, HOUR).unref();
    const dropAll = () => server.clients.forEach((socket) => socket.close(SERVICE_RESTART));

    // The HTTP server's errors are repeated here; `listen` reports them.
    server.on('error', () => {});
    server.on('connection', (socket) => converse(ctx, board, socket));
    ctx.bus.on('message', board.hear);
    joinCensus(ctx, board.idsIn);
    // Events were missed, perhaps a deactivation among them: clients sign in again and refetch.
    ctx.bus.on('gap', dropAll);
    app.addHook('onSend', ({ viewer }, reply, payload, done) => {
        if (viewer) presence.note(viewer.id);
        done();
    });
    app.addHook('preClose', async () => {
        [heartbeat, rollCall].forEach(clearInterval);
        dropAll();
        server.close();
        await presence.close();
    });
}
