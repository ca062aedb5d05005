import { MINUTE } from '../../../rules/days';
import { refetchOn } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';

// None of these goes through the outbox: a signature is given while the person is there to prove who they are.
const post = (urlOf) => ({
    query: ({ id, ...data }) => ({ method: 'POST', url: urlOf(id), data, timeout: 2 * MINUTE }),
    topics: ['signatures', 'documents', 'reach'],
});

export const {
    useSignaturesInfiniteQuery,
    useSignatureQuery,
    useSignMutation,
    useDeclineMutation,
    useCountersignMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    signatures: readPages({
        query: ({ documentId, ...params }) => ({ url: `/documents/${documentId}/signatures`, params }),
        topics: ['signatures', 'reach'],
    }),
    signature: read({ query: (id) => `/signatures/${id}`, topics: ['signatures'] }),
    sign: write(post((id) => `/documents/${id}/sign`)),
    decline: write(post((id) => `/documents/${id}/decline`)),
    countersign: write(post((id) => `/signatures/${id}/countersign`)),
}));

refetchOn('signature.updated', ['signatures']);
