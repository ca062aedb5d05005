import { isAmong } from '../people/index.js';

const MOST_UNREAD_BYTES = 1024 * 1024;
const TEXT = { binary: false };
const NOBODY = new Set();

/** Who is connected to this process, and which of them hear an event. A client is `{ socket, viewer }`. */
export function switchboard(presence) {
    // Topics are a company, a channel of a company, and each id that names a viewer or their session.
    const clientsByTopic = new Map();
    const topicsByClient = new Map();
    const on = (topic) => clientsByTopic.get(topic) ?? NOBODY;
    const channelTopic = (companyId, channel) => `${companyId} ${channel}`;

    function join(client, topic) {
        if (!clientsByTopic.has(topic)) clientsByTopic.set(topic, new Set());
        clientsByTopic.get(topic).add(client);
        topicsByClient.get(client).add(topic);
    }

    function leave(client, topic) {
        topicsByClient.get(client).delete(topic);
        if (on(topic).delete(client) && on(topic).size === 0) clientsByTopic.delete(topic);
    }

    const named = (ids) => new Set(ids.flatMap((id) => [...on(id)]));

    /** Calls `visit` with each client that an address names, and with each whose viewer is being looked up again. */
    function eachAddressed({ companyId, channel, to, except }, visit) {
        const listeners = on(channel ? channelTopic(companyId, channel) : companyId);
        const { employeeIds = [], ...groups } = to;
        const byName = named(employeeIds);
        for (const client of Object.keys(groups).length > 0 ? listeners : byName) {
            const { viewer, held } = client;
            const isNamed = byName.has(client) && listeners.has(client);
            const isAddressed = (isNamed || isAmong(viewer, groups)) && !(except && isAmong(viewer, except));
            if (isAddressed || (held && listeners.has(client))) visit(client);
        }
    }

    function deliver(event) {
        const bytes = Buffer.from(event.frame);
        eachAddressed(event, (client) => {
            const { socket, held } = client;
            // A client that has stopped reading is dropped; it fetches afresh when it comes back.
            if (socket.bufferedAmount > MOST_UNREAD_BYTES) socket.terminate();
            else if (held) held.push(() => deliverLate(client, event, bytes));
            else socket.send(bytes, TEXT);
        });
    }

    function deliverLate({ socket, viewer }, { to, except }, bytes) {
        if (isAmong(viewer, to) && !(except && isAmong(viewer, except))) socket.send(bytes, TEXT);
    }

    return {
        deliver,
        named,
        callTheRoll: (roll) => eachAddressed(roll, ({ viewer }) => presence.note(viewer.id, roll.atMs)),
        add(client) {
            const { companyId, id, sessionId } = client.viewer;
            presence.note(id);
            topicsByClient.set(client, new Set());
            [companyId, id, sessionId].forEach((topic) => join(client, topic));
        },
        remove(client) {
            topicsByClient.get(client)?.forEach((topic) => leave(client, topic));
            topicsByClient.delete(client);
        },
        has: (client) => topicsByClient.has(client),
        topicCount: (client) => topicsByClient.get(client).size,
        subscribe: (client, channel) => join(client, channelTopic(client.viewer.companyId, channel)),
        unsubscribe: (client, channel) => leave(client, channelTopic(client.viewer.companyId, channel)),
    };
}
