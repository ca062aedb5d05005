import { DAY } from '../../../rules/days.js';
import { forgetStaleTokens } from './devices.js';
import { clearCopies, deliverNotice } from './send.js';

export { routes } from './routes.js';

export const jobs = {
    'notifications.deliver': deliverNotice,
    'notifications.clear': clearCopies,
    'notifications.forgetTokens': { everyMs: DAY, run: forgetStaleTokens },
};

export { holdings } from './holdings.js';
