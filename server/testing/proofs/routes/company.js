import { ANY_ADMIN, ANY_MEMBER } from '../inputs.js';
import { uploadAs } from '../things.js';
import { CALLERS } from '../world.js';

async function logo({ company: { admin } }) {
    const id = await uploadAs(admin, 'photo');
    await admin.patch('/company', { logoFileId: id });
    return { id };
}

export const rows = {
    'GET /company': [ANY_MEMBER],
    'PATCH /company': [ANY_ADMIN, null, async ({ upload }) => ({ logoFileId: await upload('photo') })],
    'GET /company/first-steps': [ANY_ADMIN],
    'GET /company/choices': [CALLERS],
    'GET /auth/company': [CALLERS],
    'GET /company/logo': [CALLERS, null, logo],
};
