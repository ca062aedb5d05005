import { refetchOn } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';

export const { useInboxInfiniteQuery } = defineEndpoints(({ readPages }) => ({
    inbox: readPages({ query: () => ({ url: '/notifications' }), topics: ['inbox'] }),
}));

refetchOn('notification.created', ['inbox']);
refetchOn('notifications.changed', ['inbox']);
