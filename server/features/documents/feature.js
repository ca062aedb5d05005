import { batchesOf } from '../../core/batches/index.js';
import { namesIn } from '../../platform/lookups.js';
import { documentVisibleTo, versionVisibleTo } from './access.js';
import { documentBatches } from './batchKind.js';
import { categoryRoutes } from './categories.js';
import { countExpiring, noticeExpiry } from './expiry.js';
import { noteOpening } from './opening.js';
import { readingRoutes } from './reading.js';
import { routes as documentRoutes } from './routes.js';
import { indexText, indexTexts } from './search.js';

const batches = batchesOf(documentBatches);

export const routes = [...documentRoutes, ...categoryRoutes, ...readingRoutes, ...batches.routes];

export const subjects = {
    ...batches.subjects,
    document: { table: 'documents', visibleTo: documentVisibleTo },
    documentVersion: { table: 'documentVersions', visibleTo: versionVisibleTo, onFileLink: noteOpening },
};

export const lookups = {
    document: namesIn('documents', 'title'),
    documentCategory: namesIn('documentCategories', 'name'),
};

export const jobs = {
    ...batches.jobs,
    'documents.index': indexText,
    'documents.indexMany': indexTexts,
    'documents.expiry': noticeExpiry,
};

export const figures = {
    ...batches.figures,
    expiringDocuments: { access: 'documents', count: countExpiring },
};

export { holdings } from './holdings.js';
