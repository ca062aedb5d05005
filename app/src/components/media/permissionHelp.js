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
    title: `Allow the ${permission}`,
    message: `HR Hub uses the ${permission} only when you add a photo or video. You can allow it in Settings.`,
    action: 'Settings',
    cancel: 'Not now',
});
