import { ensureBuilt, ensureInstalled } from './lib/ready.js';

ensureInstalled();
ensureBuilt();
process.argv.splice(2, 0, 'serve');
await import('../server/cli/hr-hub.js');
