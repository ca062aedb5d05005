/* What a feature's code on a worker thread may import. index.js would load the whole server into the thread. */
export { rosterAt } from './intake/rosterFile.js';
export { labelOf, labelsAt } from './guard/cells.js';
export { monthOfWord, periodsIn } from './guard/dates.js';
export { isNetLabel } from './guard/figures.js';
export { anyOf, word } from './guard/labels.js';
export { holds } from './guard/wording.js';
