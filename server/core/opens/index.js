export { forgetOpens, opensRoute, recordOpen, wasOpenedBy } from './history.js';
