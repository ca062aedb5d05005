export { countConnected } from './census.js';
export { emitGathered } from './gathering.js';
export { lastDayOnlineBefore, savePresence } from './presence.js';
