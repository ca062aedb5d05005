export { notify, notifyEach, withdrawNotices } from './send.js';
