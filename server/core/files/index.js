export { readableFile } from './access.js';
export { archiveRoutes } from './archives.js';
export { claimFiles, deleteFiles, deleteFilesOf, moveFile, moveFiles, ownUpload } from './claims.js';
export { copyFiles } from './copies.js';
export { downloadRoutes } from './downloads.js';
export { ANY_VIEWER, linkStencil, signLink } from './links.js';
export { fileById } from './queries.js';
export { storeFiles } from './save.js';
export { saveFile } from './receive.js';
