import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { packetReader, toPackets } from './packets.js';

test('messages of any size and script arrive whole, in packets that NOTIFY takes', () => {
    const message = fc.record({ frame: fc.string({ unit: 'binary', maxLength: 3000, size: 'max' }) });
    const read = packetReader();
    const property = fc.property(fc.array(message, { minLength: 1 }), (messages) => {
        const id = randomUUID();
        const packets = toPackets(id, messages);
        assert.ok(packets.every((packet) => Buffer.byteLength(packet) < 8000 && !packet.includes('\0')));
        // PostgreSQL drops a payload that repeats an earlier one of the same transaction.
        assert.equal(new Set(packets).size, packets.length);
        assert.equal(JSON.stringify(packets.map(read).filter(Boolean)), JSON.stringify([{ id, messages }]));
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
});
