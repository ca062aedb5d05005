import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, dayIn, shiftDay } from '../../../rules/days.js';
import { reminderInstant } from './reminderTime.js';

test('an automatic reminder is never sudden or late, and exists when there is time for one', () => {
    const zones = fc.constantFrom(
        'UTC',
        'Pacific/Kiritimati',
        'America/Sao_Paulo',
        'Europe/Lisbon',
        'Asia/Kolkata',
    );
    const moments = fc.integer({ min: 0, max: 365 * DAY }).map((ms) => Date.UTC(2027, 0, 1) + ms);
    const property = fc.property(zones, moments, fc.integer({ min: -2, max: 30 }), (zone, nowMs, days) => {
        const now = new Date(nowMs).toISOString();
        const dueDay = shiftDay(dayIn(zone, now), days);
        const instant = reminderInstant(zone, dueDay, now);
        if (!instant) return assert.ok(days < 1);
        assert.ok(Date.parse(instant) >= nowMs + HOUR);
        return assert.ok(
            [shiftDay(dueDay, -1), ...(days < 2 ? [dueDay] : [])].includes(dayIn(zone, instant)),
        );
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
});
