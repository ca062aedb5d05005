const HEARTBEAT_MS = 30_000;

/** Pings a socket that has been silent for a beat, and drops it after two. The app speaks by itself, so few need a ping. */
export function watchHeartbeats(server, everyMs = HEARTBEAT_MS) {
    const silentBeats = new WeakMap();
    server.on('connection', (socket) => {
        const heard = () => silentBeats.delete(socket);
        socket.on('pong', heard).on('message', heard);
    });
    return setInterval(() => {
        for (const socket of server.clients) {
            const beats = silentBeats.get(socket) ?? 0;
            silentBeats.set(socket, beats + 1);
            if (beats === 1) socket.ping();
            if (beats === 2) socket.terminate();
        }
    }, everyMs).unref();
}
