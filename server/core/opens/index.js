export { archiveRoutes } from './archives.js';
export { downloadRoutes } from './downloads.js';
export { forgetOpens, opensRoute, recordOpen, wasOpenedBy } from './history.js';
