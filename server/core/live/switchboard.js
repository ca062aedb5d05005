import { addressTest } from '../audiences/index.js';
import { gatherer } from './gathering.js';

const MOST_UNREAD_BYTES = 1024 * 1024;
const TEXT = { binary: false };
const NOBODY = new Set();

/** Drops a client that has stopped reading; it fetches afresh when it comes back. */
export const dropIfStalled = (socket) => socket.bufferedAmount > MOST_UNREAD_BYTES && socket.terminate();

export function sendTo(socket, frame) {
    dropIfStalled(socket);
    socket.send(frame, TEXT);
}

/**
 * Who is connected to this process, and which of them hear an event. A client is
 * `{ socket, viewer, held, recheck }`, where `held` is a list while its viewer is being looked up again.
 */
export function switchboard(presence) {
    // Topics are a company, a channel of a company, and each id that names a viewer or their session.
    const clientsByTopic = new Map();
    const topicsByClient = new Map();
    let accessChanges = 0;

    const on = (topic) => clientsByTopic.get(topic) ?? NOBODY;
    const topicOf = (companyId, channel) => (channel ? `${companyId} ${channel}` : companyId);
    const named = (ids) => new Set(ids.flatMap((id) => [...on(id)]));

    function join(client, topic) {
        if (!topicsByClient.has(client)) return;
        if (!clientsByTopic.has(topic)) clientsByTopic.set(topic, new Set());
        clientsByTopic.get(topic).add(client);
        topicsByClient.get(client).add(topic);
    }

    function leave(client, topic) {
        topicsByClient.get(client)?.delete(topic);
        if (on(topic).delete(client) && on(topic).size === 0) clientsByTopic.delete(topic);
    }

    /** Calls `visit` with each client that an address names: now, or for a held one once it is known who they are. */
    function eachAddressed({ companyId, channel, to, except }, visit) {
        const topic = topicOf(companyId, channel);
        const listeners = on(topic);
        const [isReached, isExcepted] = [to, except ?? {}].map(addressTest);
        const isAddressed = ({ viewer }) => isReached(viewer) && !isExcepted(viewer);
        const isBroadcast = Boolean(to.audience || to.permission);
        for (const client of isBroadcast ? listeners : named(to.employeeIds ?? [])) {
            if (!isBroadcast && !listeners.has(client)) continue;
            if (client.held)
                client.held.push(() => on(topic).has(client) && isAddressed(client) && visit(client));
            else if (isAddressed(client)) visit(client);
        }
    }

    const handlers = {
        event(event) {
            const bytes = Buffer.from(event.frame);
            eachAddressed(event, ({ socket }) => sendTo(socket, bytes));
        },
        gathered: gatherer(eachAddressed, ({ socket }, bytes) => sendTo(socket, bytes)),
        access({ ids }) {
            accessChanges++;
            named(ids).forEach((client) => client.recheck());
        },
    };

    return {
        /** Acts on a message of the bus. */
        hear: (message) => handlers[message.kind]?.(message),
        /** A number that moves whenever anyone's access changes. */
        accessChanges: () => accessChanges,
        /** Notes everyone who is connected as online, however quiet they have been. */
        noteAll: () => topicsByClient.forEach((topics, { viewer }) => presence.note(viewer.id)),
        /** The people of a company who have a socket here. */
        idsIn: (companyId) => [...on(companyId)].map(({ viewer }) => viewer.id),
        add(client) {
            const { companyId, id, sessionId } = client.viewer;
            presence.note(id);
            topicsByClient.set(client, new Set());
            [companyId, id, sessionId].forEach((topic) => join(client, topic));
        },
        remove(client) {
            topicsByClient.get(client)?.forEach((topic) => leave(client, topic));
            if (topicsByClient.delete(client)) presence.note(client.viewer.id);
        },
        subscribe: (client, channel) => join(client, topicOf(client.viewer.companyId, channel)),
        unsubscribe: (client, channel) => leave(client, topicOf(client.viewer.companyId, channel)),
    };
}
