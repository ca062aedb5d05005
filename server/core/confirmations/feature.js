import { MINUTE } from '../../../rules/days.js';
import { ANY_SCOPE, can } from '../permissions/index.js';
import { keptVersionVisibleTo, tellingVisibleTo } from './access.js';
import { noteOpening } from './certificates.js';
import { writeToAudience } from './letters.js';
import { welcomeAdded, welcomeNewcomers } from './newcomers.js';
import { lookUpSubjects } from './notices.js';
import { remindWhenDue } from './reminders.js';
import { MANAGING_PERMISSIONS } from './subjectTypes.js';
import { remarkOnTelling } from './telling.js';
import { keepFirstWeeks } from './trends.js';
import { printed } from './wording.js';

export { letters } from './letters.js';
export { routes } from './routes.js';

export const subjects = {
    confirmedVersion: { table: 'subjectVersions', visibleTo: keptVersionVisibleTo, onFileLink: noteOpening },
    telling: { table: 'tellings', visibleTo: tellingVisibleTo },
};

export const confirmHooks = {
    remark: (line) => (line.kind === 'carried' ? printed.carried() : remarkOnTelling(line)),
};

export const lookups = { subject: lookUpSubjects };

export const jobs = {
    'reach.ask': writeToAudience,
    'reach.widened': welcomeAdded,
    'reach.remind': remindWhenDue,
    'reach.keepWeeks': { everyMs: 10 * MINUTE, run: keepFirstWeeks },
};

export const listeners = { 'people.moved': welcomeNewcomers };

export const channels = {
    reach: (ctx, viewer) => MANAGING_PERMISSIONS.some((permission) => can(viewer, permission, ANY_SCOPE)),
};

export { holdings } from './holdings.js';
