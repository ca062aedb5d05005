import { GRANTABLE } from '../../../../rules/permissions.js';
import { ADMIN, ANY_ADMIN, anyHolding, newcomer, table } from '../inputs.js';

const roster = async (tools) => ({
    fileId: await table(tools, ['Employee number,Name,E-mail', Object.values(newcomer())]),
});

export const rows = {
    'POST /people/import': [ANY_ADMIN, null, roster],
    'POST /people/import, ending someone': [
        ADMIN,
        'person',
        async (tools) => ({
            ...(await roster(tools)),
            confirmIds: [tools.it.id],
            deactivateIds: [tools.it.id],
        }),
    ],
    'GET /invite-codes': [ANY_ADMIN],
    'GET /joining': [anyHolding(...GRANTABLE)],
    'GET /welcome-letters': [ANY_ADMIN],
    'POST /welcome-letters': [
        ADMIN,
        null,
        ({ owner: { siteId, departmentId } }) => ({ onlyNotJoined: false, siteId, departmentId }),
    ],
};
