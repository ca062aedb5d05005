import { namesIn } from '../../platform/lookups.js';
import { documentVisibleTo, versionVisibleTo } from './access.js';
import { countExpiring, noticeExpiry } from './expiry.js';
import { noteOpening } from './opening.js';
import { indexText, indexTexts } from './search.js';

export { routes } from './routes.js';

export const subjects = {
    document: { table: 'documents', visibleTo: documentVisibleTo },
    documentVersion: { table: 'documentVersions', visibleTo: versionVisibleTo, onFileLink: noteOpening },
};

export const lookups = { document: namesIn('documents', 'title') };

export const jobs = {
    'documents.index': indexText,
    'documents.indexMany': indexTexts,
    'documents.expiry': noticeExpiry,
};

export const figures = { expiringDocuments: { access: 'documents', count: countExpiring } };
