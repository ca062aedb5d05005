import { ANY_MEMBER } from '../inputs.js';
import { CALLERS } from '../world.js';

export const rows = {
    'GET /languages': [CALLERS],
    'GET /languages/:code': [CALLERS, null, { code: 'pl' }],
    'PUT /me/language': [ANY_MEMBER, null, { language: null }],
};
