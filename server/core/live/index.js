export { callTheRoll, savePresence } from './presence.js';
