export { missesSchema } from './misses.js';
