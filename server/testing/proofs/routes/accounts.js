import { GRANTABLE } from '../../../../rules/permissions.js';
import { SAMPLE_PASSWORD as password } from '../../../demo/client.js';
import { ANY_ADMIN, ANY_MEMBER, anyHolding, named, photo, refreshToken } from '../inputs.js';
import { CALLERS } from '../world.js';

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
    'POST /auth/refresh': [CALLERS, null, refreshToken],
    'POST /auth/logout': [CALLERS, null, refreshToken],
    'GET /me': [ANY_MEMBER],
    'PUT /me/photo': [ANY_MEMBER, null, photo],
    'PUT /me/password': [ANY_MEMBER, null, { currentPassword: password, newPassword: password }],
    'GET /audit': [ANY_ADMIN],
    'GET /audit/export': [ANY_ADMIN],
    'GET /console': [anyHolding(...GRANTABLE)],
};
