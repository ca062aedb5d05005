export { brandOf, brandSchema, letterheadOf, logoBytes } from './brand.js';
