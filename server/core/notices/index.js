export { inboxChanged, markRead } from './inbox.js';
export { pushDevices } from './devices.js';
export { noticesHeld, notify, notifyEach, notifyNow, withdrawNotices } from './send.js';
