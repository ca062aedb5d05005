import { t, worded } from '../../i18n';
import { openPermissionSettings } from '../../platform/pickMedia';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import BlankSlate from '../ui/BlankSlate';

const HINTS = worded(() => ({
    denied: openPermissionSettings
        ? t('HR Hub is not allowed to use it. Allow the camera in Settings.')
        : t("HR Hub is not allowed to use it. Allow the camera in this site's settings in the browser."),
    missing: t('This device has no front camera, or another app is using it.'),
    insecure: t(
        'A browser gives the camera only to https addresses. Open HR Hub at one, or use the phone app.',
    ),
}));

/** Why the kiosk cannot work, in place of everything else. */
const CameraBlock = ({ state, retry }) => (
    <Stack center gap="none">
        <BlankSlate
            icon="video-slash"
            tone="error"
            title={t('The kiosk needs the camera')}
            hint={HINTS[state]}
            action={{ title: t('Try again'), onPress: retry }}
        />
        {state === 'denied' && openPermissionSettings && (
            <ActionButton icon="cog" title={t('Settings')} onPress={openPermissionSettings} />
        )}
    </Stack>
);

export default CameraBlock;
