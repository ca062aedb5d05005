import { ADMIN, ANY_ADMIN, ANY_MEMBER, ANY_STAFF, named, newcomer, ownDepartment, table } from '../inputs.js';
import { STAFF } from '../things.js';

export const rows = {
    'GET /people': [ANY_STAFF],
    'POST /people': [ADMIN, null, (tools) => ({ ...newcomer(), ...ownDepartment(tools) })],
    'POST /people/import': [
        ANY_ADMIN,
        null,
        async (tools) => ({
            fileId: await table(tools, ['Employee number,Name,E-mail', Object.values(newcomer())]),
        }),
    ],
    'GET /people/:id': [STAFF, 'person'],
    'PATCH /people/:id': [
        ADMIN,
        'person',
        async ({ make }) => ({ departmentId: (await make.department()).id }),
    ],
    'POST /people/:id/deactivate': [ADMIN, 'person'],
    'POST /people/:id/reactivate': [ADMIN, 'leaver'],
    'POST /people/:id/code': [ADMIN, 'person'],
    'GET /invite-codes': [ANY_ADMIN],
    'GET /departments': [ANY_MEMBER],
    'POST /departments': [ANY_ADMIN, null, named],
    'PATCH /departments/:id': [ADMIN, 'department', named],
    'DELETE /departments/:id': [ADMIN, 'department'],
};
