const STATES = { granted: 'granted', default: 'askable', denied: 'blocked' };

const ICON = '/app/icon-192.png';

const shown = new Map();
let onTap = null;

/** Browsers ignore or punish a prompt that no click asked for. */
export const mayAskUnprompted = false;

// An iPhone has the API only once the app is on its home screen.
const isSupported = () => 'Notification' in window && window.isSecureContext;

// Phones and tablets show notifications only through a service worker.
const needsWorker =
    /Android/.test(navigator.userAgent) || (/Mac/.test(navigator.userAgent) && navigator.maxTouchPoints > 1);

export const notificationPermission = async () =>
    isSupported() ? STATES[Notification.permission] : 'unsupported';

export const askNotificationPermission = async () => STATES[await Notification.requestPermission()];

export const openNotificationSettings = null;

export async function showNotification({ id, subjectType, subjectId, title, body }) {
    if (needsWorker) {
        const worker = await navigator.serviceWorker.ready;
        return worker.showNotification(title, {
            body,
            tag: id,
            icon: ICON,
            data: { subjectType, subjectId },
        });
    }
    // With several tabs open, the tag makes their notifications one.
    const notification = new Notification(title, { body, tag: id, icon: ICON });
    shown.set(id, notification);
    notification.onclick = () => {
        window.focus();
        notification.close();
        onTap?.({ subjectType, subjectId });
    };
}

export async function keepNotifications(ids, count) {
    for (const [id, notification] of shown) {
        if (!ids.includes(id) && shown.delete(id)) notification.close();
    }
    const worker = needsWorker && isSupported() && (await navigator.serviceWorker.getRegistration());
    for (const one of worker ? await worker.getNotifications() : []) if (!ids.includes(one.tag)) one.close();
    // A browser refuses the badge until notifications are allowed.
    await navigator.setAppBadge?.(count).catch(() => {});
}

export const handleBackgroundEvents = () => {};

navigator.serviceWorker?.addEventListener('message', ({ data }) => onTap?.(data));

export function watchNotificationTaps(listener) {
    onTap = listener;
    return () => (onTap = null);
}
