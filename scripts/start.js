import { ensureBuilt, ensureInstalled } from './lib/ready.js';

ensureInstalled();
await ensureBuilt();
process.argv.splice(2, 0, 'serve');
await import('../server/cli/hr-hub.js');
