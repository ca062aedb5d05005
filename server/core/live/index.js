export { emitGathered } from './gathering.js';
export { callTheRoll, savePresence } from './presence.js';
