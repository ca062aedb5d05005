export { archiveRoutes } from './archives.js';
export { forgetOpens, opensRoute, recordOpen, wasOpenedBy } from './history.js';
