import { refetch } from '../services/endpoints';
import { createSocket } from '../services/socket.service';
import { connectionChanged } from './connectionSlice';
import { liveEvent } from './liveEvents';
import { checkReachable } from './reachability';

/** The app's socket, joined to the store. First connection and reconnection alike subscribe and then fetch. */
export const createLiveSocket = (dispatch) =>
    createSocket({
        onState(isLive) {
            dispatch(connectionChanged(isLive ? { isLive, isReachable: true } : { isLive }));
            dispatch(isLive ? refetch() : checkReachable());
        },
        onMessage(message) {
            if (message.type === 'resync') dispatch(refetch());
            // A channel is also the topic of the queries that its events keep fresh.
            else if (message.type === 'subscribed') dispatch(refetch([message.channel]));
            else if (message.data) dispatch(liveEvent(message));
        },
    });
