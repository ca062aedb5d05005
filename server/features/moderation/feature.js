import { caseVisibleTo } from './access.js';
import { eraseCases } from './cases.js';
import { countOpenReports } from './queries.js';

export { routes } from './routes.js';

export const subjects = { moderation: { table: 'moderationCases', visibleTo: caseVisibleTo } };

export const postHooks = { erased: eraseCases };

export const figures = { openReports: { access: 'moderate', count: countOpenReports } };

export { holdings } from './holdings.js';
