import { documentVisibleTo } from './access.js';

export { routes } from './routes.js';

export const subjects = { document: { table: 'documents', visibleTo: documentVisibleTo } };
