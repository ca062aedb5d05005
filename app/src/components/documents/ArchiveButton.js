import { useState } from 'react';
import { releaseCopy } from '../../platform/downloads';
import { fetchArchive } from '../../services/opens.service';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import { saveAndTell } from './saveAndTell';

/** Downloads a ZIP. `url` and `params` name the route that gives its link; other props are the button's. */
function ArchiveButton({ url, params, ...button }) {
    const [isBusy, setBusy] = useState(false);
    async function save() {
        const copy = await fetchArchive(url, params);
        await saveAndTell(copy).finally(() => releaseCopy(copy));
    }
    async function onPress() {
        setBusy(true);
        await report(save());
        setBusy(false);
    }
    return <ActionButton kind="tinted" icon="file-archive" busy={isBusy} onPress={onPress} {...button} />;
}

export default ArchiveButton;
