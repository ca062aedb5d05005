export { claimFiles, deleteFiles, deleteFilesOf, ownUpload } from './claims.js';
export { signLink } from './links.js';
export { saveFile } from './save.js';
