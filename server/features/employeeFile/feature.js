import { HOUR } from '../../../rules/days.js';
import { namesIn } from '../../platform/lookups.js';
import { requestVisibleTo, submissionVisibleTo } from './access.js';
import { askNewcomers } from './asking.js';
import { askForRenewals } from './renewals.js';
import { countWaiting } from './submissions.js';

export { holdings } from './holdings.js';
export { routes } from './routes.js';

export const subjects = {
    documentRequest: { table: 'documentRequests', visibleTo: requestVisibleTo },
    documentSubmission: { table: 'documentSubmissions', visibleTo: submissionVisibleTo },
};

export const lookups = { documentRequest: namesIn('documentRequests', 'title') };

export const jobs = { 'documentRequests.renew': { everyMs: HOUR, run: askForRenewals } };

export const listeners = { 'people.moved': askNewcomers };

export const figures = { documentsToCheck: { access: 'documents', count: countWaiting } };
