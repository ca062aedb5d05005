import { v4 as newId } from 'uuid';
import { lookOfKind } from '../components/notifications/kindLooks';
import {
    askNotificationPermission,
    keepNotifications,
    mayAskUnprompted,
    notificationPermission,
    showNotification,
} from '../platform/notifications';
import { storage } from '../platform/storage';
import { call } from './http.service';
import { PushGateway } from './pushGateway';

const TOKEN_KEY = 'pushToken';
const KNOWN_KEY = 'knownNotices';
const MOST_KNOWN = 200;
const MOST_RAISED_AT_ONCE = 5;

const isGranted = async () => (await notificationPermission()) === 'granted';

/** Tells the server whether this device shows notifications. A phone asks for the permission the first time. */
export async function registerDevice() {
    let token = await storage.read(TOKEN_KEY);
    if (!token) {
        await storage.write(TOKEN_KEY, (token = newId()));
        if (mayAskUnprompted) await askNotificationPermission();
    }
    await PushGateway.register((await isGranted()) ? token : null);
}

/** Raises a device notification, unless the person has turned its kind, or all of them, off. */
export async function raise(notice) {
    if (!notice.silent && (await isGranted()))
        await showNotification(notice, lookOfKind(notice.kind).setting);
}

/** Notes that these notices have reached the device. Resolves to those that had not before. */
async function learnOf(notices) {
    const known = (await storage.read(KNOWN_KEY)) ?? [];
    const fresh = notices.filter(({ id }) => !known.includes(id));
    if (fresh.length > 0)
        await storage.write(KNOWN_KEY, [...fresh.map(({ id }) => id), ...known].slice(0, MOST_KNOWN));
    return fresh;
}

/** Takes down the notifications of notices that have been read or withdrawn. Resolves to the unread ones that are new. */
export async function mirrorInbox({ items, unreadCount } = { items: [], unreadCount: 0 }) {
    const unread = items.filter(({ readAt }) => !readAt);
    await keepNotifications(
        unread.map(({ id }) => id),
        unreadCount,
    );
    return learnOf(unread);
}

/** For the background catch-up: raises what arrived while the app was away, each notice once. */
export async function notifyOfMissed(fetchJson = call) {
    const fresh = await mirrorInbox(await fetchJson({ url: '/notifications', params: { unread: true } }));
    const loud = fresh.filter(({ silent }) => !silent).slice(0, MOST_RAISED_AT_ONCE);
    for (const notice of loud.reverse()) await raise(notice);
}
