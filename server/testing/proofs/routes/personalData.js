import { ADMIN, ANY_ADMIN, ANY_MEMBER } from '../inputs.js';
import { STAFF } from '../things.js';

const periods = (months) => ({ periods: [{ kind: 'certificate', months }] });

export const rows = {
    'GET /personal-data': [ANY_MEMBER],
    "GET /personal-data, a leaver's": [STAFF, 'leaver', ({ it }) => ({ employeeId: it.id })],
    "GET /personal-data, a colleague's": [[], 'person', ({ it }) => ({ employeeId: it.id })],
    'GET /retention': [ANY_ADMIN],
    'PATCH /retention': [ANY_ADMIN, null, periods(12)],
    'GET /retention/due': [ANY_ADMIN],
    'POST /retention/erase': [
        ADMIN,
        null,
        async ({ company }) => {
            const { id } = await company.invite({ leavingDay: '2020-01-01', filesUntilDay: '2020-01-01' });
            await company.admin.patch('/retention', periods(1));
            return { items: [{ employeeId: id, kind: 'certificate' }] };
        },
    ],
    'PUT /people/:id/hold': [ADMIN, 'person', { isHeld: true }],
    'GET /people/:id/erasure': [ADMIN, 'leaver'],
    'POST /people/:id/erase': [ADMIN, 'leaver'],
};
