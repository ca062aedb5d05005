import { heldItems, heldPage, placeHeld, removeHeld, updateAuthor } from '../../../rules/feedCache';
import { patchOn } from '../store/liveEvents';
import { defineEndpoints, patchCached } from './endpoints';

const inThread = (change) => (comment) =>
    patchCached('comments', ({ pages }, postId) => postId === comment.postId && change(pages, comment));

const place = inThread(placeHeld);
const remove = inThread((pages, { id }) => removeHeld(pages, id));

/** Shows the result of a write without waiting for its event. A failure is shown by whoever asked. */
const showing = (toAction) => ({
    onQueryStarted: (arg, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
            ({ data }) => dispatch(toAction(data || arg)),
            () => {},
        ),
});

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
        ...showing(place),
    }),
    changeComment: write({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `/comments/${id}`, data }),
        ...showing(place),
    }),
    deleteComment: write({
        query: ({ id }) => ({ method: 'DELETE', url: `/comments/${id}` }),
        ...showing(remove),
    }),
}));

patchOn('comment.created', place);
patchOn('comment.updated', place);
patchOn('comment.removed', remove);
patchOn('colleague.updated', (colleague) =>
    patchCached('comments', ({ pages }) => updateAuthor(heldItems(pages), colleague)),
);
