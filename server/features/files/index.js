export { claimFiles, deleteFiles, deleteFilesOf, moveFile, ownUpload } from './claims.js';
export { signLink } from './links.js';
export { storeFiles } from './save.js';
export { saveFile } from './receive.js';
