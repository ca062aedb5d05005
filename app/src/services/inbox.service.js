import { keepOffline } from '../store/keptQueries';
import { patchOn, reactTo, refetchOn } from '../store/liveEvents';
import { api, defineEndpoints, patchCached, refetch } from './endpoints';

/** The events that say a subject is no longer the person's to see. */
export const REMOVAL_EVENTS = ['post.removed', 'document.removed'];

const SETTINGS_URL = '/notifications/settings';

/** Shows a change at once, and takes it back if the server refuses. */
const optimistically =
    (endpoint, recipe) =>
    (body, { dispatch, queryFulfilled }) => {
        const patch = dispatch(
            api.util.updateQueryData(endpoint, undefined, (draft) => void recipe(draft, body)),
        );
        queryFulfilled.catch(patch.undo);
    };

export const inboxApi = defineEndpoints(({ read, readPages, write }) => ({
    inbox: readPages({ query: (filter) => ({ url: '/notifications', params: filter }), topics: ['inbox'] }),
    markRead: write({
        query: (data) => ({ method: 'POST', url: '/notifications/read', data }),
        topics: ['inbox'],
    }),
    noticeSettings: read({ query: () => SETTINGS_URL, topics: ['noticeSettings'] }),
    changeNoticeSettings: write({
        query: (data) => ({ method: 'PATCH', url: SETTINGS_URL, data }),
        onQueryStarted: optimistically('noticeSettings', Object.assign),
    }),
}));

export const {
    useInboxInfiniteQuery,
    useMarkReadMutation,
    useNoticeSettingsQuery,
    useChangeNoticeSettingsMutation,
} = inboxApi;

const selectInbox = inboxApi.endpoints.inbox.select();

/** The newest notices with the unread counts, once they have loaded. */
export const newestPageOf = (state) => selectInbox(state).data?.pages[0];

/** Whether a notice is about this subject, or about something shown inside it. */
export const isAbout = ({ subjectId, parentId }, id) => subjectId === id || parentId === id;

/** Whether an unread notice may be about this subject, among those loaded or beyond them. */
export function mayHaveUnread(state, subjectId) {
    const page = newestPageOf(state);
    const unread = page?.items.filter(({ readAt }) => !readAt);
    return !page || unread.length < page.unreadCount || unread.some((notice) => isAbout(notice, subjectId));
}

// A publication reaches every app at once, so it is patched in rather than fetched.
patchOn('notification.created', (notice) =>
    patchCached('inbox', ({ pages }) => {
        if (pages.some(({ items }) => items.some(({ id }) => id === notice.id))) return;
        const [page] = pages;
        page.items.unshift({ ...notice, readAt: null });
        page.unreadCount += 1;
        page.unreadBySubject[notice.subjectType] = (page.unreadBySubject[notice.subjectType] ?? 0) + 1;
    }),
);

const forgetSubject =
    ({ id }) =>
    (dispatch, getState) => {
        const isListed = selectInbox(getState()).data?.pages.some(({ items }) =>
            items.some((notice) => isAbout(notice, id)),
        );
        if (isListed || mayHaveUnread(getState(), id)) dispatch(refetch(['inbox']));
    };

REMOVAL_EVENTS.forEach((type) => reactTo(type, forgetSubject));
refetchOn('notifications.changed', ['inbox']);
keepOffline('inbox');
