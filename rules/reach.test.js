import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { needsConfirming, receiptUnder } from './reach.js';

const SEEDED = { seed: 7, numRuns: 300 };

test('a must-read shows a time of confirmation exactly when it needs none', () => {
    const versions = fc.integer({ min: 1, max: 4 });
    const property = fc.property(versions, fc.option(versions), (ackVersion, acknowledgedVersion) => {
        const subject = { requiresAck: true, ackVersion };
        const receipt = receiptUnder(subject, {
            acknowledgedVersion,
            acknowledgedAt: acknowledgedVersion && 'then',
        });
        assert.equal(needsConfirming({ ...subject, ...receipt }), receipt.acknowledgedAt === null);
        assert.equal(receipt.acknowledgedVersion, acknowledgedVersion);
    });
    fc.assert(property, SEEDED);
});
