import { useEffect, useEffectEvent } from 'react';
import { t } from '../../i18n';
import { keepText, pinDocument, unpinDocument } from '../../store/openedFiles';
import { report } from '../../utils/toast';
import RoundButton from '../common/RoundButton';
import { usePin } from '../documents/usePins';

function noRoom() {
    throw new Error(t('This device has no room to keep it.'));
}

/** Keeps an open document offline, or stops. The new version of a pinned one is kept as soon as it is open. */
function PinButton({ document, copy, text }) {
    const { isPinned, isKept } = usePin(document);
    const pin = () => pinDocument(document, copy).then(() => text?.fileId && keepText(text), noRoom);
    const renew = useEffectEvent(() => isPinned && !isKept && report(pin()));
    useEffect(() => void renew(), []);
    const toggle = () =>
        isPinned
            ? report(unpinDocument(document.id), t('No longer kept offline'))
            : report(pin(), t('Kept offline'));
    return (
        <RoundButton
            bare={!isPinned}
            icon="thumbtack"
            color={isPinned ? 'primary' : 'label'}
            role="switch"
            aria-checked={isPinned}
            label={t('Keep offline')}
            onPress={toggle}
        />
    );
}

export default PinButton;
