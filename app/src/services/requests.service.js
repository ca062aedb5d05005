import { keepOffline } from '../store/keptQueries';
import { listenAlways, refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { defineEndpoints, patchCached, refetch } from './endpoints';

const topicsOf = ({ id, employeeId }) => [`request:${id}`, `requestsOf:${employeeId}`, 'queue', 'console'];

const changeOf = ({ request, ...data }) => ({ method: 'PATCH', url: `/requests/${request.id}`, data });

export const {
    useOwnRequestsInfiniteQuery,
    useRequestQueueInfiniteQuery,
    useRequestQuery,
    useAssigneesQuery,
    useChangeRequestMutation,
    useChangeRequestsMutation,
    useSendRequestMessageMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    // With their timelines, so that each can be read in full with no connection.
    ownRequests: readPages({
        query: (employeeId) => ({ url: '/requests', params: { employeeId, timelines: true } }),
        topics: (employeeId) => ['requests', `requestsOf:${employeeId}`],
    }),
    requestQueue: readPages({
        query: (params) => ({ url: '/requests', params }),
        topics: ['requests', 'queue'],
    }),
    request: read({ query: (id) => `/requests/${id}`, topics: (id) => ['requests', `request:${id}`] }),
    assignees: read({
        query: (requestId) => ({ url: '/requests/assignees', params: { requestId, limit: 100 } }),
        topics: ['people'],
    }),
    changeRequest: write({
        query: changeOf,
        topics: ({ request }) => topicsOf(request),
    }),
    // One at a time, up to the first refusal.
    changeRequests: write({
        async queryFn({ requests, changes }, _api, _options, send) {
            for (const request of requests) {
                const reply = await send(changeOf({ request, ...changes }));
                if (reply.error) return reply;
            }
            return { data: null };
        },
        topics: ['requests', 'console'],
    }),
    sendRequestMessage: write({
        query: ({ request, ...data }) => ({ method: 'POST', url: `/requests/${request.id}/messages`, data }),
        topics: ({ request }) => topicsOf(request),
    }),
}));

const showSent = (request) => (dispatch) => {
    dispatch(
        patchCached('ownRequests', ({ pages: [{ items }] }) => {
            if (!items.some(({ id }) => id === request.id)) items.unshift(request);
        }),
    );
    dispatch(refetch(topicsOf(request)));
};

listenAlways('requests');
refetchOn('request.updated', topicsOf);
keepOffline('ownRequests', { argOf: (employeeId) => employeeId });
defineOutboxKind('request', { onSent: showSent });

/** `slot` is that of a refused request which this one replaces. */
export const queueRequest = (body, files, slot) =>
    queueWrite({
        kind: 'request',
        method: 'POST',
        url: '/requests',
        body,
        files,
        filePurpose: 'attachment',
        slot,
    });
