import { HOUR } from '../../../rules/days.js';
import { eraseBytes, sweepUnclaimed } from './claims.js';

export { routes } from './routes.js';

export const jobs = {
    'files.erase': eraseBytes,
    'files.eraseUnnamed': eraseBytes,
    'files.sweep': { everyMs: HOUR, run: sweepUnclaimed },
};
