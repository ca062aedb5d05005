import { namesIn } from '../../platform/lookups.js';
import { requestVisibleTo } from './access.js';
import { returnStranded } from './assignment.js';
import { countOpen } from './queries.js';
import { excerptsOf } from './timeline.js';

export { routes } from './routes.js';

export const subjects = { request: { table: 'requests', visibleTo: requestVisibleTo } };

export const lookups = { request: namesIn('requests', 'title'), requestEntry: excerptsOf };

export const channels = { requests: () => true };

export const figures = { openRequests: { access: 'requests', count: countOpen } };

export const listeners = { 'people.moved': returnStranded };

export { holdings } from './holdings.js';
