import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayIn, instantIn, shiftDay } from './days.js';

const ZONES = [
    'UTC',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kathmandu',
    'Europe/Lisbon',
    'America/Santiago',
];

test('a wall time is read in its zone, summer time included', () => {
    assert.equal(instantIn('Europe/Lisbon', '2027-01-06', '09:00'), '2027-01-06T09:00:00.000Z');
    assert.equal(instantIn('Europe/Lisbon', '2027-07-06', '09:00'), '2027-07-06T08:00:00.000Z');
    assert.equal(instantIn('Europe/Lisbon', '2027-03-28', '01:30'), '2027-03-28T01:30:00.000Z');
    assert.equal(instantIn('Europe/Lisbon', '2027-03-28', '09:00'), '2027-03-28T08:00:00.000Z');
    assert.equal(instantIn('Europe/Lisbon', '2027-10-31', '01:30'), '2027-10-31T00:30:00.000Z');
    assert.equal(shiftDay('2028-03-01', -1), '2028-02-29');
});

test('every time of a day falls on that day, in every zone', () => {
    fc.assert(
        fc.property(
            fc.constantFrom(...ZONES),
            fc.nat(1500),
            fc.constantFrom('00:00', '02:30', '23:59'),
            (zone, offset, time) => {
                const day = shiftDay('2026-01-01', offset);
                assert.equal(dayIn(zone, instantIn(zone, day, time)), day);
            },
        ),
        { seed: 1, numRuns: 1000 },
    );
});
