import { refetch } from '../services/endpoints';

const REFETCH_GAP_MS = 500;

const patches = {};
const reactions = {};

/** Channels that every signed-in app subscribes to. */
export const standingChannels = [];

export const listenAlways = (channel) => void standingChannels.push(channel);

/** On an event, dispatches `toAction(data)`, which patches the cache. It may run again, so it must be safe to repeat. */
export const patchOn = (type, toAction) => void (patches[type] ??= []).push(toAction);

/** On an event, dispatches `toAction(data)` once. */
export const reactTo = (type, toAction) => void (reactions[type] ??= []).push(toAction);

const staleTopics = new Set();
let gap = null;

function refetchStale(dispatch) {
    gap = staleTopics.size > 0 ? setTimeout(() => refetchStale(dispatch), REFETCH_GAP_MS) : null;
    if (gap) dispatch(refetch([...staleTopics]));
    staleTopics.clear();
}

/** On an event, refetches topics: a list, or a function of its data. A burst of events costs two fetches a second. */
export const refetchOn = (type, topics) =>
    reactTo(type, (data) => (dispatch) => {
        (typeof topics === 'function' ? topics(data) : topics).forEach((topic) => staleTopics.add(topic));
        if (!gap) refetchStale(dispatch);
    });

export const liveEvent = (event) => ({ type: 'live/event', payload: event });

/** Gives events their meaning. A reply that was on its way during an event may predate it, so it is patched again. */
export const liveEventsMiddleware = ({ dispatch }) => {
    const heardDuring = new Map();
    const apply = (handlers, { type, data }) =>
        handlers[type]?.forEach((toAction) => dispatch(toAction(data)));
    return (next) => (action) => {
        const result = next(action);
        if (action.type === 'live/event') {
            heardDuring.forEach((events) => events.push(action.payload));
            apply(patches, action.payload);
            apply(reactions, action.payload);
        } else if (action.type === 'api/executeQuery/pending') {
            heardDuring.set(action.meta.requestId, []);
        } else if (heardDuring.has(action.meta?.requestId)) {
            const events = heardDuring.get(action.meta.requestId);
            heardDuring.delete(action.meta.requestId);
            events.forEach((event) => apply(patches, event));
        }
        return result;
    };
};
