import { heldItems, heldPage, placeHeld, removeHeld, updateAuthor } from '../../../rules/feedCache';
import { patchOn } from '../store/liveEvents';
import { defineEndpoints, patchCached } from './endpoints';

function take(pages, comment) {
    if (comment.state === 'visible') placeHeld(pages, comment);
    else removeHeld(pages, comment.id);
}

/** Places or removes some comments of one thread. */
const inThread = (comments) =>
    patchCached(
        'comments',
        ({ pages }, postId) =>
            postId === comments[0].postId && comments.forEach((comment) => take(pages, comment)),
    );

const show = (comment) => inThread([comment]);

/** Shows the result of a write without waiting for its event. A failure is shown by whoever asked. */
const onQueryStarted = (arg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
        ({ data }) => dispatch(show(data || arg)),
        () => {},
    );

export const {
    useCommentsInfiniteQuery,
    useCommentQuery,
    useAddCommentMutation,
    useChangeCommentMutation,
    useDeleteCommentMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    comments: readPages({
        query: (postId) => ({ url: `/posts/${postId}/comments`, params: { order: 'newest', limit: 30 } }),
        transformResponse: heldPage,
        topics: (postId) => [`post:${postId}`],
    }),
    comment: read({ query: (id) => `/comments/${id}`, topics: ['comment'] }),
    addComment: write({
        query: ({ postId, ...data }) => ({ method: 'POST', url: `/posts/${postId}/comments`, data }),
        onQueryStarted,
    }),
    changeComment: write({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `/comments/${id}`, data }),
        onQueryStarted,
    }),
    deleteComment: write({
        query: ({ id }) => ({ method: 'DELETE', url: `/comments/${id}` }),
        onQueryStarted,
    }),
}));

['comment.created', 'comment.updated', 'comment.removed'].forEach((type) => patchOn(type, show));
patchOn('comments.changed', ({ items }) => inThread(items));
patchOn('colleague.updated', (colleague) =>
    patchCached('comments', ({ pages }) => updateAuthor(heldItems(pages), colleague)),
);
