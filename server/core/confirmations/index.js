export { reachCounts } from './counts.js';
export { recordSeen, withReceipt } from './receipts.js';
export { reachRoutes } from './routes.js';
export { stopReach, trackReach } from './tracking.js';
export { reachCountsSchema, receiptFields } from './views.js';
