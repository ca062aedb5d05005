export { markRead } from './inbox.js';
export { pushDevices } from './push.js';
export { notify, notifyEach, withdrawNotices } from './send.js';
