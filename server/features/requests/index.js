export { sendMessage } from './actions.js';
export { visibleRequestRow } from './queries.js';
export { entrySchema } from './views.js';
