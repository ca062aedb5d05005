import { requestVisibleTo } from './access.js';
import { countWithStatus } from './queries.js';

export { routes } from './routes.js';

export const subjects = { request: { table: 'requests', visibleTo: requestVisibleTo } };

export const channels = { requests: () => true };

export const figures = { openRequests: { access: 'requests', count: countWithStatus('open') } };
