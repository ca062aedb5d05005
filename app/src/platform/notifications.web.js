const STATES = { granted: 'granted', default: 'askable', denied: 'blocked' };

const shown = new Map();
let onTap = null;

/** Browsers ignore or punish a prompt that no click asked for. */
export const mayAskUnprompted = false;

// Browsers on Android have the API, but only for service workers.
const isSupported = () =>
    'Notification' in window && window.isSecureContext && !/Android/.test(navigator.userAgent);

export const notificationPermission = async () =>
    isSupported() ? STATES[Notification.permission] : 'unsupported';

export const askNotificationPermission = async () => STATES[await Notification.requestPermission()];

export const openNotificationSettings = null;

export async function showNotification({ id, subjectType, subjectId, title, body }) {
    // With several tabs open, the tag makes their notifications one.
    const notification = new Notification(title, { body, tag: id });
    shown.set(id, notification);
    notification.onclick = () => {
        window.focus();
        notification.close();
        onTap?.({ subjectType, subjectId });
    };
}

export async function keepNotifications(ids) {
    for (const [id, notification] of shown) {
        if (!ids.includes(id) && shown.delete(id)) notification.close();
    }
}

export const handleBackgroundEvents = () => {};

export function watchNotificationTaps(listener) {
    onTap = listener;
    return () => (onTap = null);
}
