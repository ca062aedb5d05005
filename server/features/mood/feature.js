import { mayWatchClimate } from './access.js';
import { companyToday, responseCount } from './days.js';

export { routes } from './routes.js';

export const channels = { climate: mayWatchClimate };

// The count alone: an average would count as seen each time that the console opens.
export const figures = {
    moodsToday: {
        access: 'climate',
        count: async (ctx, viewer) => responseCount(ctx, await companyToday(ctx, viewer)),
    },
};

export { holdings } from './holdings.js';
