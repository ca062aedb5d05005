import { URI } from 'otpauth';
import { GRANTABLE } from '../../../../rules/permissions.js';
import { SAMPLE_PASSWORD as password } from '../../../demo/client.js';
import { enrol } from '../../secondFactor.js';
import { ADMIN, ANY_ADMIN, ANY_MEMBER, OWNER, anyHolding, named, photo, refreshToken } from '../inputs.js';
import { CALLERS } from '../world.js';

async function firstCode({ me, hub }) {
    const { ticket, uri } = await me.post('/me/second-factor/start', { password });
    return { ticket, secondFactor: URI.parse(uri).generate({ timestamp: hub.ctx.nowMs() }) };
}

// One who may not have a second factor still makes the call.
const bothFactors = async ({ me, hub }) => ({
    password,
    secondFactor: await enrol(me, hub.ctx.nowMs()).then(
        ({ recoveryCodes }) => recoveryCodes[0],
        () => '1',
    ),
});

export const rows = {
    'GET /health': [CALLERS],
    'GET /openapi.json': [CALLERS],
    'POST /auth/setup': [
        [],
        null,
        { ...named(), adminName: 'A', adminEmail: 'a@example.com', token: 'x', password },
    ],
    'POST /auth/login': [CALLERS, null, ({ owner }) => ({ email: owner.email, password })],
    'POST /auth/redeem': [
        CALLERS,
        null,
        async ({ company }) => ({ code: (await company.invite()).inviteCode, password }),
    ],
    'GET /auth/options': [CALLERS],
    'POST /auth/forgot': [[], null, { email: 'no.mail.server@example.com' }],
    'POST /auth/refresh': [CALLERS, null, refreshToken],
    'POST /auth/logout': [CALLERS, null, refreshToken],
    'GET /me': [ANY_MEMBER],
    'PUT /me/photo': [ANY_MEMBER, null, photo],
    'PUT /me/password': [ANY_MEMBER, null, { currentPassword: password, newPassword: 'another password' }],
    'GET /me/devices': [ANY_MEMBER],
    'DELETE /me/devices/:id': [OWNER, 'device'],
    'GET /me/second-factor': [ANY_MEMBER],
    'POST /me/second-factor/start': [ANY_MEMBER, null, { password }],
    'PUT /me/second-factor': [
        ANY_MEMBER,
        null,
        (tools) => firstCode(tools).catch(() => ({ ticket: 'x', secondFactor: '1' })),
    ],
    'POST /me/second-factor/remove': [ANY_MEMBER, null, bothFactors],
    'POST /me/recovery-codes': [ANY_MEMBER, null, bothFactors],
    'DELETE /people/:id/second-factor': [ADMIN, 'securedPerson'],
    'PUT /company/second-factor': [ANY_ADMIN, null, { required: false }],
    'GET /api-tokens': [ANY_ADMIN],
    'POST /api-tokens': [ANY_ADMIN, null, { ...named(), permissions: ['payslips'] }],
    'DELETE /api-tokens/:id': [ADMIN, 'apiToken'],
    'GET /audit': [ANY_ADMIN],
    'GET /audit/export': [ANY_ADMIN],
    'GET /console': [anyHolding(...GRANTABLE)],
};
