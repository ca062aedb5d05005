import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayIn, instantIn, learnTimeZone, shiftDay } from '../../rules/days.js';
import { utcOffsetsOf } from './timeZones.js';

test('a zone that the engine does not know reads, from its offsets, as it does on the server', () => {
    const start = `${new Date().getUTCFullYear() - 2}-01-01`;
    const zones = fc.constantFrom(
        'Europe/Kyiv',
        'Asia/Kolkata',
        'America/Santiago',
        'Pacific/Marquesas',
        'UTC',
    );
    fc.assert(
        fc.property(zones, fc.nat(1500), fc.constantFrom('00:00', '03:30', '23:59'), (zone, days, time) => {
            const [unknown, day] = [`Unknown/${zone}`, shiftDay(start, days)];
            learnTimeZone(unknown, utcOffsetsOf(zone));
            assert.equal(instantIn(unknown, day, time), instantIn(zone, day, time));
            assert.equal(dayIn(unknown, `${day}T${time}Z`), dayIn(zone, `${day}T${time}Z`));
        }),
        { seed: 1, numRuns: 200 },
    );
});
