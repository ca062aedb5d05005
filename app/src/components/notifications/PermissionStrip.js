import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { t, worded } from '../../i18n';
import {
    askNotificationPermission,
    notificationPermission,
    openNotificationSettings,
} from '../../platform/notifications';
import { registerDevice } from '../../services/deviceNotices';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Strip from '../ui/Strip';

const NOTES = worded(() => ({
    granted: { tone: 'success', text: t('This device shows notifications.') },
    askable: { icon: 'bell-slash', text: t('Notifications are off on this device.') },
    blocked: {
        tone: 'warning',
        icon: 'bell-slash',
        text: t('This browser blocks notifications. Allow them in its site settings. The bell still counts.'),
    },
    unsupported: {
        icon: 'bell-slash',
        text: t('This browser cannot show notifications. The bell still counts.'),
    },
}));

/** Whether the device shows notifications, with a way to turn them on. With `offerOnly` it shows only that offer. */
function PermissionStrip({ offerOnly }) {
    const [permission, setPermission] = useState(null);
    useEffect(() => {
        const look = () => notificationPermission().then(setPermission, () => {});
        look();
        // The person may be coming back from the system's settings.
        const subscription = AppState.addEventListener('change', look);
        return () => subscription?.remove();
    }, []);

    async function turnOn() {
        const answer = await askNotificationPermission();
        setPermission(answer);
        await (answer === 'granted' ? registerDevice() : openNotificationSettings?.());
    }

    if (!permission || (offerOnly && permission !== 'askable')) return null;
    const action = permission === 'askable' && (
        <ActionButton
            small
            title={t('Turn on')}
            label={t('Turn on notifications')}
            onPress={() => report(turnOn())}
        />
    );
    return <Strip {...NOTES[permission]} action={action} />;
}

export default PermissionStrip;
