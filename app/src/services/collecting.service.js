import { keepOffline } from '../store/keptQueries';
import { refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { defineEndpoints, patchCached, refetch } from './endpoints';

const topics = ['collecting', 'console'];

const postTo = (urlOf, more = []) => ({
    query: ({ to, ...data }) => ({ method: 'POST', url: urlOf(to), data }),
    topics: [...topics, ...more],
});

export const {
    useAskedOfMeInfiniteQuery,
    useSharedDocumentRequestsQuery,
    useRequiredDocumentsInfiniteQuery,
    useSubmissionQuery,
    useAskForDocumentMutation,
    useStopAskingMutation,
    useAcceptSubmissionMutation,
    useReturnSubmissionMutation,
    useFileAttachmentMutation,
    useAnswerWithDocumentMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    askedOfMe: readPages({
        query: () => ({ url: '/me/document-requests', params: { limit: 100 } }),
        topics: ['collecting', 'documents'],
    }),
    sharedDocumentRequests: read({
        query: () => ({ url: '/document-requests', params: { kind: 'shared', limit: 100 } }),
        topics: ['collecting'],
    }),
    requiredDocuments: readPages({
        query: (params) => ({ url: '/required-documents', params }),
        topics: ['collecting', 'documents', 'people'],
    }),
    submission: read({ query: (id) => `/document-submissions/${id}`, topics: ['collecting'] }),
    askForDocument: write(postTo(() => '/document-requests')),
    stopAsking: write({ query: (id) => ({ method: 'DELETE', url: `/document-requests/${id}` }), topics }),
    acceptSubmission: write(postTo((id) => `/document-submissions/${id}/accept`, ['documents'])),
    returnSubmission: write(postTo((id) => `/document-submissions/${id}/return`)),
    fileAttachment: write(postTo((id) => `/requests/${id}/filings`, ['documents'])),
    answerWithDocument: write(postTo((id) => `/requests/${id}/answers`, ['requests'])),
}));

const showSent = (submission) => (dispatch) => {
    const sent = { standing: 'waiting', isOwed: false, reason: null, fileId: submission.fileId };
    dispatch(
        patchCached('askedOfMe', ({ pages: [{ items }] }) =>
            Object.assign(items.find(({ id }) => id === submission.requestId) ?? {}, sent),
        ),
    );
    dispatch(refetch(topics));
};

refetchOn('documentRequest.changed', topics);
keepOffline('askedOfMe');
defineOutboxKind('submission', { onSent: showSent });

/** It takes the place of an unsent one for the same request. */
export const queueSubmission = (request, { expiresOn }, files) =>
    queueWrite({
        kind: 'submission',
        method: 'POST',
        url: `/document-requests/${request.id}/submissions`,
        body: { expiresOn },
        files,
        filePurpose: 'attachment',
        slot: request.id,
    });
