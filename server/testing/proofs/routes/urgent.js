import { ANY_MEMBER, anyHolding, everyListOf } from '../inputs.js';
import { holding } from '../things.js';

const MANAGERS = holding('announce');

export const rows = {
    'GET /urgent-notices': [ANY_MEMBER],
    'POST /urgent-notices/outlook': [
        anyHolding('announce'),
        null,
        { audience: { deptIds: null } },
        everyListOf,
    ],
    'GET /posts/:id/roll-call': [MANAGERS, 'rollCall'],
    'GET /posts/:id/roll-call/list': [MANAGERS, 'rollCall'],
    'POST /posts/:id/roll-call/safe': [MANAGERS, 'rollCall', ({ owner }) => ({ employeeIds: [owner.id] })],
    'POST /posts/:id/all-clear': [MANAGERS, 'rollCall'],
};
