export { markRead } from './inbox.js';
export { pushDevices } from './push.js';
export { notify, notifyEach, reviseNotice, rewordNotices, withdrawNotices } from './send.js';
