import { inTurn as inTurnHere } from './turns';

// Every tab of a browser shares one storage and one cookie.
const channel = new BroadcastChannel('hr-hub');

/** Takes turns with the other tabs too, except over plain http, where browsers offer no locks. */
export const inTurn = (name, task) =>
    navigator.locks ? navigator.locks.request(name, () => task()) : inTurnHere(name, task);

export const tellOtherTabs = (topic) => channel.postMessage(topic);

export function watchOtherTabs(topic, listener) {
    const hear = ({ data }) => data === topic && listener();
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
}
