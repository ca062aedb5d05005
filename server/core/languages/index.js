export { checkLanguage } from './check.js';
