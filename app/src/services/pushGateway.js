import { reactTo } from '../store/liveEvents';
import { call } from './http.service';

const handlers = new Set();

reactTo('notification.created', (notice) => () => handlers.forEach((handler) => handler(notice)));

/** How notices reach this device. This gateway has no vendor: its messages are the socket's events. */
export const PushGateway = {
    /** Tells the server that this sign-in's device shows notifications, or with null that it does not. */
    register: (token) => call({ method: 'PUT', url: '/notifications/device', data: { token } }),

    /** Calls `handler(notice)` for each message until the returned function is called. */
    onMessage(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
    },
};
