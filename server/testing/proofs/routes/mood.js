import { ANY_MEMBER, ANY_STAFF } from '../inputs.js';

export const rows = {
    'GET /mood': [ANY_MEMBER],
    'PUT /mood': [ANY_MEMBER, null, { score: 4 }],
    'GET /climate': [ANY_STAFF],
    'GET /climate/signed-notes': [ANY_STAFF],
};
