export { categoriesOf, categoryName, checkCategory } from './categories.js';
export { replaceFile } from './editing.js';
export { giveDocuments } from './giving.js';
export { readDocument } from './queries.js';
export { withdrawDocuments } from './withdrawal.js';
