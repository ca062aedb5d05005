import { refetchOn } from '../store/liveEvents';
import { defineEndpoints, refetch } from './endpoints';
import { call } from './http.service';

const topics = ['moderation', 'console'];

export const { useModerationCasesInfiniteQuery, useModerationCaseQuery } = defineEndpoints(
    ({ read, readPages }) => ({
        moderationCases: readPages({
            query: (status) => ({ url: '/moderation', params: { status } }),
            topics: ['moderation'],
        }),
        moderationCase: read({ query: (id) => `/moderation/${id}`, topics: ['moderation'] }),
    }),
);

export const sendReport = (data) => call({ method: 'POST', url: '/reports', data });

const urlOf = ({ postId, commentId }) => (commentId ? `/comments/${commentId}` : `/posts/${postId}`);

const thenRefetch = (request) => (dispatch) => call(request).then(() => dispatch(refetch(topics)));

/** HR's verdict, `hide` or `restore`, on `{ postId }` or `{ commentId }`. */
export const moderate = (target, verdict) =>
    thenRefetch({ method: 'POST', url: `${urlOf(target)}/${verdict}`, data: {} });

export const deleteHidden = (target) => thenRefetch({ method: 'DELETE', url: urlOf(target) });

refetchOn('moderation.changed', topics);
// An author learns of a decision from its notice.
refetchOn('notification.created', ({ kind }) => (kind === 'moderation' ? ['moderation'] : []));
