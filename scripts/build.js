import { ensureBuilt, installStamp } from './lib/ready.js';

// npm runs this after an install, which `npm start` then need not repeat.
if (['install', 'ci'].includes(process.env.npm_command)) installStamp().write();
ensureBuilt();
