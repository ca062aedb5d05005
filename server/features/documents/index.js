export { categoriesOf, categoryName, checkCategory } from './categories.js';
export { replaceFile } from './editing.js';
export { giveDocuments } from './giving.js';
export { lockDocument, readDocument } from './queries.js';
export { documentSchema } from './views.js';
export { withdrawDocuments } from './withdrawal.js';
