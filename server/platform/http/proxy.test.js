import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_PASSWORD } from '../../demo/client.js';
import { makePdf } from '../../demo/pdf.js';
import { suiteHub } from '../../testing/suite.js';

const FORWARDED = {
    'x-forwarded-proto': 'https',
    'x-forwarded-host': 'other.example',
    'x-token-mode': 'cookie',
};

/** Locks an account out from one forwarded address, then signs in from another and asks for a link. */
async function visitThroughProxy(flags) {
    const hub = await suiteHub(flags);
    const { admin } = await hub.company();
    const signIn = (password, from) =>
        hub.anonymous.send(
            'POST',
            '/auth/login',
            { email: admin.email, password },
            { ...FORWARDED, 'x-forwarded-for': from },
        );
    const first = await signIn(SAMPLE_PASSWORD, '203.0.113.9');
    // A client can put anything before the address that the proxy adds.
    for (let guess = 0; guess < 10; guess++) await signIn('a wrong guess', `192.0.2.${guess}, 203.0.113.1`);
    const file = await admin.upload('document', 'a.pdf', await makePdf(['A']));
    return {
        isSecure: /; Secure/.test(first.headers['set-cookie']),
        statuses: [
            (await signIn(SAMPLE_PASSWORD, '203.0.113.1')).status,
            (await signIn(SAMPLE_PASSWORD, '203.0.113.2')).status,
        ],
        linkHost: new URL((await admin.send('GET', `/files/${file.id}/link`, undefined, FORWARDED)).body.url)
            .hostname,
    };
}

test('by default, forwarded headers count for nothing', async () => {
    assert.deepEqual(await visitThroughProxy({}), {
        isSecure: false,
        statuses: [429, 429],
        linkHost: '127.0.0.1',
    });
});

test("behind a trusted proxy, limits follow the client's address, cookies are secure and links are public", async () => {
    assert.deepEqual(
        await visitThroughProxy({ trustProxy: 'loopback', publicUrl: 'https://hr.example.com/' }),
        {
            isSecure: true,
            statuses: [429, 200],
            linkHost: 'hr.example.com',
        },
    );
});
