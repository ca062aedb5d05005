import { keepOffline } from '../store/keptQueries';
import { patchOn, refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { api, defineEndpoints, patchCached, refetch } from './endpoints';

// The first page is what a device is sure to hold offline.
const PAGE_SIZE = 100;
const topics = ['documents', 'console'];

const writeTo = (method, path = '') => ({
    query: ({ id, ...data }) => ({ method, url: `/documents/${id}${path}`, data }),
    topics,
});

export const {
    useDocumentsInfiniteQuery,
    useExpiringDocumentsInfiniteQuery,
    useDocumentQuery,
    useLazyDocumentQuery,
    useDocumentVersionsInfiniteQuery,
    useGiveDocumentMutation,
    useChangeDocumentMutation,
    useAddDocumentVersionMutation,
    useRecallDocumentMutation,
    useDeleteDocumentMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    documents: readPages({
        query: (filter) => ({ url: '/documents', params: { ...filter, limit: PAGE_SIZE } }),
        topics: ['documents'],
    }),
    expiringDocuments: readPages({
        query: (params) => ({ url: '/documents/expiring', params }),
        topics: ['documents'],
    }),
    document: read({ query: (id) => `/documents/${id}`, topics: ['documents', 'reach'] }),
    documentVersions: readPages({
        query: (id) => ({ url: `/documents/${id}/versions` }),
        topics: ['documents'],
    }),
    giveDocument: write({ query: (data) => ({ method: 'POST', url: '/documents', data }), topics }),
    changeDocument: write(writeTo('PATCH')),
    addDocumentVersion: write(writeTo('POST', '/versions')),
    recallDocument: write(writeTo('POST', '/recall')),
    deleteDocument: write(writeTo('DELETE')),
}));

const itemsOf = (list) => list?.pages.flatMap(({ items }) => items) ?? [];

/** A document from the person's own list, which is there offline too. */
export const selectOwnDocument = (state, id) =>
    itemsOf(api.endpoints.documents.select({ employeeId: state.session.employee?.id })(state).data).find(
        (document) => document.id === id,
    );

const patchDocument = (id, recipe) => (dispatch) => {
    dispatch(
        patchCached('documents', (list) =>
            itemsOf(list)
                .filter((one) => one.id === id)
                .forEach(recipe),
        ),
    );
    dispatch(patchCached('document', (document) => document.id === id && recipe(document)));
};

/** The action that takes the "new" mark off a document whose file has been shown. */
export const documentOpened = ({ id, fileId }) =>
    patchDocument(id, (document) => (document.isNew &&= document.fileId !== fileId));

defineOutboxKind('offlineOpen', { createsNothing: true, isQuiet: true, onSent: () => refetch(['opens']) });

/** The action that has the server record, once it can be reached, that a kept copy was opened now. */
export const openedOffline = ({ id, fileId }) =>
    queueWrite({
        kind: 'offlineOpen',
        method: 'POST',
        url: `/documents/${id}/opens`,
        body: { fileId, openedAt: new Date().toISOString() },
    });

keepOffline('documents', { argOf: (employeeId) => ({ employeeId }), forLeavers: true });

['document.created', 'document.updated', 'document.removed'].forEach((type) => refetchOn(type, topics));

patchOn('receipt.updated', ({ subjectId, seenAt, acknowledgedAt, acknowledgedVersion }) =>
    patchDocument(subjectId, (document) =>
        Object.assign(document, { seenAt, acknowledgedAt, acknowledgedVersion }),
    ),
);
