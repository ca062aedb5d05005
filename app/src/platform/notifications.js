import { Linking, Platform } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { THEMES } from '../theme/palettes';

let onTap = null;
let waitingTap = null;

/** A phone may show its prompt without a tap first. */
export const mayAskUnprompted = true;

// Android also says "denied" before it has asked, so any refusal is worth a try.
const stateOf = ({ authorizationStatus }) =>
    authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'askable';

/** `granted`, `askable`, or (in a browser) `blocked` or `unsupported`. */
export const notificationPermission = async () => stateOf(await notifee.getNotificationSettings());

export const askNotificationPermission = async () => stateOf(await notifee.requestPermission());

/** Opens the place where a refusal can be undone, on systems that have one. */
export const openNotificationSettings = () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();

/** Shows a notice on the device. Android gets a channel for each kind, named `kindName`. */
export async function showNotification({ id, kind, subjectType, subjectId, title, body }, kindName) {
    const isUrgent = kind === 'urgent';
    const channelId = await notifee.createChannel({
        id: kind,
        name: kindName,
        importance: AndroidImportance.HIGH,
        ...(isUrgent && { sound: 'default', bypassDnd: true }),
    });
    // Android reads a notification's text as HTML.
    const asText = (text) =>
        Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
    await notifee.displayNotification({
        id,
        title: asText(title),
        body: asText(body),
        data: { subjectType, subjectId },
        android: {
            channelId,
            smallIcon: 'ic_notification',
            color: THEMES.light.tones.primary.fill,
            pressAction: { id: 'default' },
        },
        ios: { threadId: kind, sound: 'default', interruptionLevel: isUrgent ? 'timeSensitive' : 'active' },
    });
}

/** Takes down every notification but these, and shows `count` on the app's icon where the system can. */
export async function keepNotifications(ids, count) {
    const stale = (await notifee.getDisplayedNotifications()).filter(({ id }) => !ids.includes(id));
    // An empty list would mean all of them.
    if (stale.length > 0) await notifee.cancelDisplayedNotifications(stale.map(({ id }) => id));
    await notifee.setBadgeCount(count);
}

function tap(notification) {
    if (!notification?.data?.subjectId) return;
    if (onTap) onTap(notification.data);
    else waitingTap = notification;
}

const hear = async ({ type, detail }) => void (type === EventType.PRESS && tap(detail.notification));

/** For the app's entry point: a tap can come before any screen exists. */
export const handleBackgroundEvents = () => notifee.onBackgroundEvent(hear);

/** Calls `listener({ subjectType, subjectId })` for each tapped notification, the one that started the app included. */
export function watchNotificationTaps(listener) {
    onTap = listener;
    const early = waitingTap;
    waitingTap = null;
    notifee.getInitialNotification().then(
        (initial) => tap(early ?? initial?.notification),
        () => tap(early),
    );
    const stop = notifee.onForegroundEvent(hear);
    return () => {
        onTap = null;
        stop();
    };
}
