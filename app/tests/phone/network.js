/**
 * The phone's way to the outside. `fault({ method, url })` may answer `request` or `reply` to lose that,
 * or a status to answer with in the server's place.
 */
export function createNetwork(serverUrl) {
    const network = {
        isUp: true,
        fault: () => null,
        hosts: new Set(),
        sockets: new Map(),
        /** Notes the host. Only the test's own server is ever really contacted. */
        reaches(url) {
            const { host } = new URL(url);
            network.hosts.add(host);
            return network.isUp && host === new URL(serverUrl).host;
        },
        async request(url, options) {
            const fault = network.reaches(url) ? await network.fault({ ...options, url }) : 'request';
            if (fault === 'request') throw new Error('The request was lost.');
            if (fault?.status)
                return { status: fault.status, bytes: Buffer.from(JSON.stringify(fault)), headers: {} };
            const reply = await global.outside.fetch(url, options);
            const bytes = Buffer.from(await reply.arrayBuffer());
            if (fault === 'reply') throw new Error('The reply was lost.');
            return { status: reply.status, bytes, headers: Object.fromEntries(reply.headers) };
        },
        dropSockets: () => network.sockets.forEach((socket) => socket.terminate()),
    };
    return network;
}

function formOf(parts, { disk, platform }) {
    const form = new global.outside.FormData();
    for (const { fieldName, string, uri, name, type } of parts) {
        if (uri && (!disk.read(uri) || (platform === 'android' && !type)))
            throw new Error('Could not read the part.');
        if (uri) form.append(fieldName, new Blob([disk.read(uri)]), name);
        else form.append(fieldName, string);
    }
    return form;
}

/** The native side of XMLHttpRequest, whose arguments differ by platform. */
export function networking(phone, emit) {
    let lastId = 0;
    async function send(id, { method, url, headers, data, incrementalUpdates }) {
        try {
            const sent = new Headers(headers);
            if (data.formData) sent.delete('content-type');
            const body = data.formData ? formOf(data.formData, phone) : data.string;
            const reply = await phone.network.request(url, { method, headers: sent, body });
            if (incrementalUpdates) emit('didSendNetworkData', [id, 1, 1]);
            emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
            emit('didReceiveNetworkData', [id, reply.bytes.toString()]);
            emit('didCompleteNetworkResponse', [id, null, false]);
        } catch ({ message }) {
            emit('didCompleteNetworkResponse', [id, message, false]);
        }
    }
    const sendRequest = {
        android: (method, url, id, headers, data, type, incrementalUpdates) =>
            void send(id, { method, url, headers, data, incrementalUpdates }),
        ios(request, named) {
            named(++lastId);
            send(lastId, request);
        },
    };
    return { sendRequest: sendRequest[phone.platform], abortRequest() {} };
}

/** The native side of WebSocket. */
export const webSockets = ({ network }, emit) => ({
    connect(url, protocols, options, id) {
        if (!network.reaches(url))
            return void setTimeout(() => emit('websocketFailed', { id, message: 'No route' }));
        const socket = new global.outside.WebSocket(url);
        network.sockets.set(id, socket);
        socket.on('open', () => emit('websocketOpen', { id, protocol: '' }));
        socket.on('message', (data) => emit('websocketMessage', { id, type: 'text', data: String(data) }));
        socket.on('close', (code) => emit('websocketClosed', { id, code, reason: '' }));
        return void socket.on('error', () => {});
    },
    send: (text, id) => network.sockets.get(id)?.send(text),
    close: (code, reason, id) => network.sockets.get(id)?.terminate(),
});
