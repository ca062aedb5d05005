export { checkUploads } from './intake/checkUploads.js';
export { checkLimits } from './intake/limits.js';
export { namesAnother } from './intake/namesAnother.js';
export { rosterAt } from './intake/rosterFile.js';
export { withScratchFolder } from './intake/scratchFolder.js';
