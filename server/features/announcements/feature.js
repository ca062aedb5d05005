import { followAnnouncement } from './followUp.js';
import { contentOf } from './passingOn.js';
import { endPin } from './pins.js';
import { planAnnouncement } from './plan.js';
import { endAnnouncement, releaseDue } from './schedule.js';
import { lookUpLanguages, noteLanguage, remarkOnLanguage } from './translations.js';

export { routes } from './routes.js';

export const postHooks = { plan: planAnnouncement, saved: followAnnouncement };

export const confirmHooks = { content: contentOf, check: noteLanguage, remark: remarkOnLanguage };

export const lookups = { language: lookUpLanguages };

export const jobs = { 'posts.release': releaseDue, 'posts.unpin': endPin, 'posts.end': endAnnouncement };
