export { checkNoTaps, checkUnsigned, eraseSignatures, hasSignatureFor, isSignedFile } from './protection.js';
export { signedEntries } from './queries.js';
export { checkSignable, faultsOfEntries } from './signable.js';
