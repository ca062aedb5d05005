import { entryNames } from './entries.js';

export const lookups = { batchEntry: entryNames };

export { holdings } from './holdings.js';
