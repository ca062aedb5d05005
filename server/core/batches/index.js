export { checkUploads } from './intake/checkUploads.js';
export { checkLimits } from './intake/limits.js';
export { rosterAt } from './intake/rosterFile.js';
export { withScratchFolder } from './intake/scratchFolder.js';
