import { ADMIN, ANY_ADMIN, KIOSK, photo } from '../inputs.js';
import { PIN } from '../world.js';

export const rows = {
    'POST /kiosks': [ANY_ADMIN, null, { label: 'Dock', pin: PIN }],
    'GET /kiosks': [ANY_ADMIN],
    'DELETE /kiosks/:id': [ADMIN, 'kiosk'],
    'GET /kiosk/people': [KIOSK, null, { q: 'person' }],
    'PUT /kiosk/people/:id/photo': [KIOSK, 'person', photo],
    'POST /kiosk/exit': [KIOSK, null, { pin: PIN }],
};
