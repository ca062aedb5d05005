import { isStaff } from '../../../rules/roles.js';
import { sendMail } from './mail.js';
import { remindWhenDue } from './reminders.js';

export { routes } from './routes.js';

export const jobs = { 'reach.mail': sendMail, 'reach.remind': remindWhenDue };

export const channels = { reach: (ctx, viewer) => isStaff(viewer) };
