import { GRANTABLE } from '../../../../rules/permissions.js';
import {
    ADMIN,
    ANY_ADMIN,
    ANY_MEMBER,
    anyHolding,
    everyList,
    named,
    newcomer,
    ownDepartment,
} from '../inputs.js';
import { HOLDERS_INSIDE, STAFF } from '../things.js';

const audienceRow = [
    anyHolding('announce', 'documents'),
    null,
    { permission: 'documents', audience: { deptIds: null } },
    async (tools) => ({ permission: 'announce', audience: await everyList(tools) }),
];

const unitRows = (kind, readers) => ({
    [`GET /${kind}s`]: [readers],
    [`POST /${kind}s`]: [ANY_ADMIN, null, named],
    [`PATCH /${kind}s/:id`]: [ADMIN, kind, named],
    [`DELETE /${kind}s/:id`]: [ADMIN, kind],
});

export const rows = {
    'GET /people': [anyHolding(...GRANTABLE)],
    'POST /people': [
        ADMIN,
        null,
        async (tools) => ({
            ...newcomer(),
            ...ownDepartment(tools),
            siteId: tools.owner.siteId,
            groupIds: [(await tools.make.group()).id],
        }),
    ],
    'GET /people/:id': [STAFF, 'person'],
    'GET /people/:id, one in a scope': [[...STAFF, ...HOLDERS_INSIDE], 'owner'],
    'PATCH /people/:id': [
        ADMIN,
        'person',
        async ({ make }) => ({
            departmentId: (await make.department()).id,
            siteId: (await make.site()).id,
            groupIds: [(await make.group()).id],
        }),
    ],
    'POST /people/:id/deactivate': [ADMIN, 'person'],
    'POST /people/:id/reactivate': [ADMIN, 'leaver'],
    'POST /people/:id/code': [ADMIN, 'person'],
    'PATCH /people': [
        ADMIN,
        'person',
        async ({ it, make }) => ({
            ids: [it.id],
            departmentId: (await make.department()).id,
            siteId: (await make.site()).id,
            addGroupIds: [(await make.group()).id],
            removeGroupIds: [(await make.group()).id],
        }),
    ],
    'PUT /people/:id/grants': [
        ADMIN,
        'person',
        ({ owner }) => ({
            grants: [{ permission: 'announce', siteIds: [owner.siteId], deptIds: [owner.departmentId] }],
        }),
    ],
    'POST /audiences/preview': audienceRow,
    'POST /audiences/people': audienceRow,
    ...unitRows('department', ANY_MEMBER),
    ...unitRows('site', ANY_MEMBER),
    ...unitRows('group', anyHolding(...GRANTABLE)),
};
