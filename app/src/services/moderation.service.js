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

/** HR's verdict, `hide` or `restore`, on `{ postId }` or `{ commentId }`. */
export const moderate =
    ({ postId, commentId }, verdict) =>
    async (dispatch) => {
        const target = commentId ? `/comments/${commentId}` : `/posts/${postId}`;
        await call({ method: 'POST', url: `${target}/${verdict}`, data: {} });
        dispatch(refetch(topics));
    };

refetchOn('moderation.changed', topics);
// Deleting a post closes its case, and an author learns of a decision from its notice.
refetchOn('post.removed', topics);
refetchOn('notification.created', ({ kind }) => (kind === 'moderation' ? ['moderation'] : []));
