import { followAnnouncement } from './followUp.js';
import { contentOf } from './passingOn.js';
import { endPin } from './pins.js';
import { planAnnouncement } from './plan.js';
import { releaseDue } from './schedule.js';

export { routes } from './routes.js';

export const postHooks = { plan: planAnnouncement, saved: followAnnouncement };

export const confirmHooks = { content: contentOf };

export const jobs = { 'posts.release': releaseDue, 'posts.unpin': endPin };
