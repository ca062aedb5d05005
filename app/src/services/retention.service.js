import { defineEndpoints } from './endpoints';

const topics = ['people', 'console'];

export const {
    useRetentionQuery,
    useDueInfiniteQuery,
    useErasureQuery,
    useSetRetentionMutation,
    useEraseDueMutation,
    useSetHoldMutation,
    useErasePersonMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    retention: read({ query: () => '/retention', topics }),
    due: readPages({ query: () => ({ url: '/retention/due' }), topics }),
    erasure: read({ query: (id) => `/people/${id}/erasure`, topics }),
    setRetention: write({ query: (data) => ({ method: 'PATCH', url: '/retention', data }), topics }),
    eraseDue: write({
        query: (data) => ({ method: 'POST', url: '/retention/erase', data, timeout: 0 }),
        topics,
    }),
    setHold: write({
        query: ({ id, ...data }) => ({ method: 'PUT', url: `/people/${id}/hold`, data }),
        topics,
    }),
    erasePerson: write({
        query: ({ id, ...data }) => ({ method: 'POST', url: `/people/${id}/erase`, data, timeout: 0 }),
        topics,
    }),
}));
