const DEADLINE_MS = 15_000;

/** When the app closes, each connection ends as soon as it has no call under way, and all by a deadline. */
export function drainOnClose(app) {
    const sockets = new Set();
    app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
    app.addHook('preClose', async () => {
        const deadline = Date.now() + DEADLINE_MS;
        const sweep = setInterval(() => {
            app.server.closeIdleConnections();
            // Browsers open connections ahead of need, and Node does not count those as idle.
            for (const socket of sockets)
                if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
            if (sockets.size === 0 && !app.server.listening) clearInterval(sweep);
        }, 20).unref();
    });
}
