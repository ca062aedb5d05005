import { openDocument } from '../flows/documents.js';

export const scenes = {
    documents: { as: 'sofia', path: 'documents' },
    document: {
        as: 'sofia',
        async open(sofia) {
            await openDocument(sofia, 'Employment contract');
            await sofia.sees('Issued to');
        },
    },
    'document-upload': { as: 'helena', path: 'console/upload', open: (hr) => hr.press(/^Employee:/) },
};
