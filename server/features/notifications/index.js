export { markRead } from './inbox.js';
export { pushDevices } from './push.js';
export { notify, notifyEach, reviseNotice, withdrawNotices } from './send.js';
