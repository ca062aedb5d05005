import { saveCopy } from '../../platform/saveAndShare';
import { toastSuccess } from '../../utils/toast';

/** Saves a copy where the device keeps downloads, and says where that is. */
export async function saveAndTell(copy) {
    const message = await saveCopy(copy);
    if (message) toastSuccess(message);
}
