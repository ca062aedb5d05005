import { t } from '../../i18n';
import { openPermissionSettings } from '../../platform/pickMedia';
import { toastError } from '../../utils/toast';
import { confirm } from '../ui/dialogs';

/** Waits for a pick or a capture. A denied permission is explained, with a link to Settings; any failure gives no files. */
export async function withPermissionHelp(picking) {
    try {
        return await picking;
    } catch (error) {
        if (!error.permission) toastError(error);
        else if (await confirm(questionFor(error.permission))) openPermissionSettings();
        return [];
    }
}

const questionFor = (permission) => ({
    title: t(
        '{permission, select, camera {Allow the camera} microphone {Allow the microphone} other {Allow the photo library}}',
        { permission },
    ),
    message: t('HR Hub uses it only when you add a photo or video. You can allow it in Settings.'),
    action: t('Settings'),
    cancel: t('Not now'),
});
