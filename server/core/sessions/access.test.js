import assert from 'node:assert/strict';
import { test } from 'node:test';
import { admit } from './access.js';

test('a route whose access is misspelt or missing stops the server from starting', () => {
    for (const access of ['members', ['leaver', 'payslip'], undefined])
        assert.throws(() => admit({}, { access }), /is not an access level/);
});
