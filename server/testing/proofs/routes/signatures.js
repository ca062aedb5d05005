import { SAMPLE_PASSWORD } from '../../../demo/client.js';
import { OWNER } from '../inputs.js';
import { holding, ownerOr } from '../things.js';

const mark = { name: 'A Name', password: SAMPLE_PASSWORD };

export const rows = {
    'POST /documents/:id/sign': [OWNER, 'contractToSign', { version: 1, ...mark }],
    'POST /documents/:id/decline': [OWNER, 'contractToSign', { version: 1, reason: 'No' }],
    'GET /documents/:id/signatures': [ownerOr('documents'), 'contractToSign'],
    'GET /signatures/:id': [ownerOr('documents'), 'signature'],
    'POST /signatures/:id/countersign': [holding('documents'), 'signature', mark],
};
