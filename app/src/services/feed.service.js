import {
    FEED_EVENTS,
    applyReceipt,
    heldPage,
    updateAuthor,
    updateCounts,
    updatePost,
} from '../../../rules/feedCache';
import { t } from '../i18n';
import { keepOffline, keepOpened } from '../store/keptQueries';
import { listenAlways, patchOn, refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { toastSuccess } from '../utils/toast';
import { api, defineEndpoints, patchCached, refetch } from './endpoints';
import { call } from './http.service';

export const { useFeedInfiniteQuery, usePostQuery, useReactionsInfiniteQuery } = defineEndpoints(
    ({ read, readPages }) => ({
        // The argument is `{ filter?, q? }`, or undefined for the whole feed.
        feed: readPages({
            query: (params) => ({ url: '/posts', params }),
            transformResponse: heldPage,
            topics: ['feed'],
        }),
        post: read({ query: (id) => `/posts/${id}`, topics: (id) => [`post:${id}`] }),
        reactions: readPages({
            query: (id) => ({ url: `/posts/${id}/reactions` }),
            topics: ['reactions'],
            keepUnusedDataFor: 0,
        }),
    }),
);

export const selectFeed = api.endpoints.feed.select(undefined);

const inFeeds = (type) => (data) => (dispatch) => {
    let mustFetch = false;
    dispatch(
        patchCached('feed', ({ pages }, view) => {
            if (FEED_EVENTS[type](pages, data, view)) mustFetch = true;
        }),
    );
    if (mustFetch) dispatch(refetch(['feed']));
};

const inDetail = (id, change) => patchCached('post', (held) => held.id === id && change(held));

const updateDetail = (post) => inDetail(post.id, (held) => updatePost(held, post));

const countInDetail = (counts) => inDetail(counts.id, (held) => updateCounts(held, counts));

listenAlways('feed');
keepOffline('feed');
keepOpened('post');
Object.keys(FEED_EVENTS).forEach((type) => patchOn(type, inFeeds(type)));
['post.created', 'post.updated', 'post.reacted'].forEach((type) => patchOn(type, updateDetail));
patchOn('post.commented', countInDetail);
patchOn(
    'post.counts',
    ({ items }) =>
        (dispatch) =>
            items.map(countInDetail).forEach(dispatch),
);
patchOn('receipt.updated', (receipt) => inDetail(receipt.subjectId, (held) => applyReceipt(held, receipt)));
patchOn('colleague.updated', (colleague) => patchCached('post', (held) => updateAuthor([held], colleague)));
refetchOn('post.removed', ({ id }) => [`post:${id}`]);

export const fetchPost = (id) => call({ url: `/posts/${id}` });

/** What the person may do with one of the `posts` or `comments`. One that came by an event does not say. */
export const abilitiesOver = async (list, { id, can }) => can ?? (await call({ url: `/${list}/${id}` })).can;

/** Shows a post from the server's reply, without waiting for its event. */
const showPost =
    (post, type = 'post.updated') =>
    (dispatch) => {
        dispatch(inFeeds(type)(post));
        dispatch(updateDetail(post));
    };

/** Creates a post, or with an `id` changes one. This needs a connection. */
export const savePost = (id, data) => async (dispatch) => {
    const post = await call(
        id ? { method: 'PATCH', url: `/posts/${id}`, data } : { method: 'POST', url: '/posts', data },
    );
    dispatch(showPost(post, id ? 'post.updated' : 'post.created'));
    if (post.isAnnouncement) dispatch(refetch(['announcements']));
    return post;
};

export const deletePost = (id) => async (dispatch) => {
    await call({ method: 'DELETE', url: `/posts/${id}` });
    dispatch(inFeeds('post.removed')({ id }));
    dispatch(refetch(['announcements']));
};

/** Sets the person's reaction to a `kind`, or with null takes it back. */
export const sendReaction = (id, kind) => async (dispatch) => {
    const request = kind ? { method: 'PUT', data: { kind } } : { method: 'DELETE' };
    dispatch(showPost(await call({ ...request, url: `/posts/${id}/reaction` })));
};

// An unsent post can be edited just as an earlier try of it arrives. The server then keeps the first, so
// the edit follows as a change.
const onSent =
    (post, { body: { text }, files }) =>
    (dispatch) => {
        dispatch(showPost(post, 'post.created'));
        toastSuccess(t('Published'));
        const fileIds = files.map(({ id }) => id);
        if (post.text === text && String(post.media.map(({ fileId }) => fileId)) === String(fileIds)) return;
        if (post.editedAt) return;
        const change = { method: 'PATCH', url: `/posts/${post.id}`, body: { text, fileIds } };
        dispatch(queueWrite({ kind: 'postChange', ...change }));
    };

defineOutboxKind('post', { onSent });
defineOutboxKind('postChange', { createsNothing: true, onSent: (post) => showPost(post) });

export const queuePost = (body, files) =>
    queueWrite({ kind: 'post', method: 'POST', url: '/posts', body, files, filePurpose: 'media' });
