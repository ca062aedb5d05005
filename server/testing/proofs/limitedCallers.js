import { TOKEN_PERMISSIONS } from '../../../rules/permissions.js';
import { enrol } from '../secondFactor.js';
import { nameOf } from './calls.js';

/*
 * The callers to whom a route is closed unless it says otherwise. What is open to each is listed here, apart from the
 * routes' own `access`. A route that is closed refuses them before it reads anything, so that call needs no input.
 */

const OWN_SIGN_IN = [
    'GET /me',
    'PUT /me/language',
    'GET /me/second-factor',
    'POST /me/second-factor/start',
    'PUT /me/second-factor',
];

const OPEN_TO_LEAVERS = [
    ...OWN_SIGN_IN,
    'PUT /me/password',
    'POST /me/second-factor/remove',
    'POST /me/recovery-codes',
    'GET /me/devices',
    'DELETE /me/devices/:id',
    'GET /files/:id/link',
    'POST /files/links',
    'POST /seen',
    'GET /people/:id/attention',
    'GET /people/:id/confirmations',
    'GET /people/:id/certificate',
    'GET /document-categories',
    'GET /documents',
    'GET /documents/:id',
    'GET /documents/:id/versions',
    'GET /documents/:id/text',
    'GET /documents/:id/opens',
    'POST /documents/:id/opens',
    'GET /documents/:id/signatures',
    'GET /document-archives',
    'GET /payslips',
    'GET /payslips/:id',
    'GET /payslips/:id/opens',
    'GET /payslip-archives',
    'GET /personal-data',
];

const namesATokenRight = ({ access, tokens = true }) =>
    tokens && [access].flat().some((name) => [...TOKEN_PERMISSIONS, 'directory'].includes(name));

/** By name: the `client`, the `code` of its refusals, and whether a route `isOpen` to it. */
export async function limitedCallersOf({ hub, own, callers }) {
    // The leaver was HR, in the owner's department and site, so they could once see nearly everything.
    const { departmentId, siteId } = own.owner;
    const leaver = await own.company.hire({ role: 'hr', departmentId, siteId });
    await callers.admin.patch(`/people/${leaver.id}`, { leavingDay: '2020-01-01' });

    const strict = await hub.company();
    await enrol(strict.admin, hub.ctx.nowMs());
    await strict.admin.put('/company/second-factor', { required: true });

    const { token } = await callers.admin.post('/api-tokens', {
        name: 'All',
        permissions: TOKEN_PERMISSIONS,
    });
    const among = (names) => (route) => names.includes(nameOf(route));
    return {
        leaver: { client: leaver, code: 'left', isOpen: among(OPEN_TO_LEAVERS) },
        enrolling: {
            client: await strict.hire({ role: 'admin' }),
            code: 'second_factor_required',
            isOpen: among(OWN_SIGN_IN),
        },
        token: { client: hub.withToken(token), code: 'forbidden', isOpen: namesATokenRight },
    };
}
