export { forgetOpens, opensRoute, ownOpens, recordOpen, wasOpenedBy } from './history.js';
