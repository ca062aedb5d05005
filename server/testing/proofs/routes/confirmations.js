import { ownDepartment } from '../inputs.js';
import { PRIVATE, STAFF } from '../things.js';

const reachRows = (url, kind) => ({
    [`POST ${url}/acknowledge`]: [PRIVATE, kind, { version: 1 }],
    [`GET ${url}/reach`]: [STAFF, kind],
    [`PATCH ${url}/reach`]: [STAFF, kind, { autoRemind: false }],
    [`GET ${url}/reach/people`]: [STAFF, kind],
    [`GET ${url}/reach/export`]: [STAFF, kind],
    [`POST ${url}/remind`]: [STAFF, kind, ownDepartment],
});

export const rows = {
    ...reachRows('/posts/:id', 'announcement'),
    ...reachRows('/documents/:id', 'policy'),
};
