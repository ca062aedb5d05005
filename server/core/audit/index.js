export { audit } from './record.js';
