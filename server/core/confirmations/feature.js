import { ANY_SCOPE, can } from '../permissions/index.js';
import { keptVersionVisibleTo } from './access.js';
import { noteOpening } from './certificates.js';
import { writeToAudience } from './letters.js';
import { lookUpSubjects, welcomeNewcomers } from './notices.js';
import { remindWhenDue } from './reminders.js';
import { MANAGING_PERMISSIONS } from './subjectTypes.js';
import { printed } from './wording.js';

export { letters } from './letters.js';
export { routes } from './routes.js';

export const subjects = {
    confirmedVersion: { table: 'subjectVersions', visibleTo: keptVersionVisibleTo, onFileLink: noteOpening },
};

export const confirmHooks = { remark: ({ kind }) => kind === 'carried' && printed.carried() };

export const lookups = { subject: lookUpSubjects };

export const jobs = { 'reach.ask': writeToAudience, 'reach.remind': remindWhenDue };

export const listeners = { 'people.moved': welcomeNewcomers };

export const channels = {
    reach: (ctx, viewer) => MANAGING_PERMISSIONS.some((permission) => can(viewer, permission, ANY_SCOPE)),
};

export { holdings } from './holdings.js';
