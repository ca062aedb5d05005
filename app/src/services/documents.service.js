import { refetchOn } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';

export const { useDocumentsInfiniteQuery, useDocumentQuery, useGiveDocumentMutation } = defineEndpoints(
    ({ read, readPages, write }) => ({
        documents: readPages({ query: (params) => ({ url: '/documents', params }), topics: ['documents'] }),
        document: read({ query: (id) => `/documents/${id}`, topics: ['documents'] }),
        giveDocument: write({
            query: (data) => ({ method: 'POST', url: '/documents', data }),
            topics: ['documents'],
        }),
    }),
);

refetchOn('document.created', ['documents']);
