export { inboxChanged, markRead } from './inbox.js';
export { pushDevices } from './devices.js';
export { extendNotice, notify, notifyEach, withdrawNotices } from './send.js';
