/* What a feature's code on a worker thread may import. index.js would load the whole server into the thread. */
export { rosterAt } from './intake/rosterFile.js';
