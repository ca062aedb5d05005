export { replaceFile } from './editing.js';
export { giveDocuments } from './giving.js';
export { withdrawDocuments } from './withdrawal.js';
