import { anyHolding, ownDepartment } from '../inputs.js';
import { holding, ownerOr, photo } from '../things.js';

const theOwner = ({ owner }) => ({ employeeIds: [owner.id] });

const everyFilter = async (tools) => ({
    ...theOwner(tools),
    siteId: tools.owner.siteId,
    groupId: (await tools.make.group()).id,
});

const reachRows = (url, kind, permission) => ({
    [`POST ${url}/acknowledge`]: [ownerOr(permission), kind, { version: 1 }],
    [`GET ${url}/reach`]: [holding(permission), kind],
    [`PATCH ${url}/reach`]: [holding(permission), kind, { autoRemind: false }],
    [`GET ${url}/reach/people`]: [holding(permission), kind],
    [`GET ${url}/reach/export`]: [holding(permission), kind],
    [`GET ${url}/confirmations`]: [holding(permission), kind],
    [`GET ${url}/certificate`]: [holding(permission), kind],
    [`POST ${url}/remind`]: [holding(permission), kind, ownDepartment, everyFilter],
    [`GET ${url}/told`]: [holding(permission), kind],
    [`GET ${url}/told/people`]: [holding(permission), kind],
    [`POST ${url}/told`]: [
        holding(permission),
        kind,
        async (tools) => ({
            ...theOwner(tools),
            version: 1,
            fileId: await tools.upload('attachment', { bytes: photo }),
        }),
    ],
    [`POST ${url}/told/take-back`]: [holding(permission), kind, theOwner],
    [`GET ${url}/poster`]: [holding(permission), kind],
    [`GET ${url}/sign-off-sheet`]: [holding(permission), kind],
});

const personRow = [['owner', ...holding('announce'), 'documentsIn'], 'owner'];

export const rows = {
    ...reachRows('/posts/:id', 'announcement', 'announce'),
    ...reachRows('/documents/:id', 'policy', 'documents'),
    'GET /reach-trends': [anyHolding('announce')],
    'GET /deleted-must-reads': [anyHolding('announce', 'documents')],
    'GET /people/:id/attention': personRow,
    'GET /people/:id/certificate': personRow,
    'GET /people/:id/confirmations': personRow,
};
