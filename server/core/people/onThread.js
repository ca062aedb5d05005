/* What a feature's code in a worker may import. index.js would load the whole server there. */
export { ROSTER_COLUMNS } from './columnTitles.js';
