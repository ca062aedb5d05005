import { deflateSync, inflateSync } from 'node:zlib';

// NOTIFY takes fewer than 8,000 bytes, and a packet's heading needs some of them.
const PACKET_BYTES = 7800;

/**
 * One transaction's messages as NOTIFY payloads: `<id> <packets still to come> <part>`. What fits is sent
 * as JSON; more is deflated, since thousands of messages mostly repeat each other.
 */
export function toPackets(id, messages) {
    const text = JSON.stringify(messages);
    const body = Buffer.byteLength(text) <= PACKET_BYTES ? text : deflateSync(text).toString('base64');
    const count = Math.ceil(body.length / PACKET_BYTES);
    return Array.from(
        { length: count },
        (_, at) => `${id} ${count - at - 1} ${body.slice(at * PACKET_BYTES, (at + 1) * PACKET_BYTES)}`,
    );
}

/** Takes packets in order, and returns `{ id, messages }` for each that ends a transaction. */
export function packetReader() {
    const parts = [];
    return (packet) => {
        const [, id, toCome, part] = /^(\S+) (\d+) (.*)$/s.exec(packet);
        parts.push(part);
        if (toCome !== '0') return null;
        const body = parts.splice(0).join('');
        return {
            id,
            messages: JSON.parse(body[0] === '[' ? body : inflateSync(Buffer.from(body, 'base64'))),
        };
    };
}
