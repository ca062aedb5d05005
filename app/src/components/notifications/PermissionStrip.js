import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
    askNotificationPermission,
    notificationPermission,
    openNotificationSettings,
} from '../../platform/notifications';
import { registerDevice } from '../../services/deviceNotices';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Strip from '../ui/Strip';

const NOTES = {
    granted: { tone: 'success', text: 'This device shows notifications.' },
    askable: { icon: 'bell-slash', text: 'Notifications are off on this device.' },
    blocked: {
        tone: 'warning',
        icon: 'bell-slash',
        text: 'This browser blocks notifications. Allow them in its site settings. The bell still counts.',
    },
    unsupported: {
        icon: 'bell-slash',
        text: 'This browser cannot show notifications. The bell still counts.',
    },
};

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
        <ActionButton small title="Turn on" label="Turn on notifications" onPress={() => report(turnOn())} />
    );
    return <Strip {...NOTES[permission]} action={action} />;
}

export default PermissionStrip;
