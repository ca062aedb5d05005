import { refetchOn } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';

export const { useAnnouncementsInfiniteQuery, useConfirmedVersionQuery, useOrderPinsMutation } =
    defineEndpoints(({ read, readPages, write }) => ({
        announcements: readPages({
            query: (params) => ({ url: '/announcements', params }),
            topics: ['announcements', 'reach'],
        }),
        // The version is in the argument so that a later confirmation is fetched afresh.
        confirmedVersion: read({
            query: ({ id }) => `/posts/${id}/confirmed-version`,
            topics: ['confirmedVersion'],
        }),
        orderPins: write({
            query: (ids) => ({ method: 'PUT', url: '/pins', data: { ids } }),
            topics: ['announcements'],
        }),
    }));

// Only a fetch says what a manager may now do with it, and whether they are in its audience.
refetchOn('announcement.changed', ({ id }) => ['announcements', 'feed', `post:${id}`]);
