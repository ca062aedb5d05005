export { reachCounts } from './counts.js';
export { stopReach, trackReach } from './oldCalls.js';
export { recordSeen, withReceipt } from './receipts.js';
export { reachRoutes } from './routes.js';
export { withTerms } from './subjects.js';
export { saveSubject, saveSubjects } from './tracking.js';
export { confirmedVersion, discardFiles } from './versions.js';
export { reachCountsSchema, receiptFields } from './views.js';
export { deleteSubject, pauseSubject, recallSubject, recallSubjects } from './withdrawal.js';
