export { claimFiles, deleteFiles, deleteFilesOf, moveFile, ownUpload } from './claims.js';
export { ANY_VIEWER, linkStencil, signLink } from './links.js';
export { storeFiles } from './save.js';
export { saveFile } from './receive.js';
