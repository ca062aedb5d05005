import { useState } from 'react';
import { CENTRED_CROP } from '../../../../rules/photos';
import { t } from '../../i18n';
import { canCapture, captureMedia, pickMedia } from '../../platform/pickMedia';
import { cropOnDevice } from '../../platform/systemCrop';
import { linkTo, uploadFile } from '../../services/files.service';
import { useSetMyPhotoMutation } from '../../services/people.service';
import { themed } from '../../theme/themed';
import { toastError, toastSuccess } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import { withPermissionHelp } from '../media/permissionHelp';
import { ask, offer } from '../ui/dialogs';
import SquareCrop from './SquareCrop';

function CropSheet({ uri, onDone }) {
    const [crop, setCrop] = useState(CENTRED_CROP);
    return (
        <>
            <SquareCrop uri={uri} side={280} crop={crop} setCrop={setCrop} />
            <ActionButton title={t('Save photo')} onPress={() => onDone(crop)} />
        </>
    );
}

/** The `{ fileId, crop? }` of a photo once it is cropped and uploaded, or nothing if the person cancels. */
async function prepare(picked) {
    if (cropOnDevice) {
        const square = await cropOnDevice(picked);
        return square && { fileId: (await uploadFile(square, 'photo')).id };
    }
    // The server's copy is shown, since most browsers cannot draw a HEIC.
    const { id: fileId } = await uploadFile(picked, 'photo');
    const { url } = await linkTo(fileId);
    const crop = await ask(t('Crop your photo'), (answer) => <CropSheet uri={url} onDone={answer} />);
    return crop && { fileId, crop };
}

function choosePhoto() {
    const pick = () => withPermissionHelp(pickMedia());
    const capture = () => withPermissionHelp(captureMedia('photo', { front: true }));
    if (!canCapture) return pick();
    return offer(t('Change photo'), [
        { title: t('Take a photo'), icon: 'camera', run: capture },
        { title: t('Choose a photo'), icon: 'image', run: pick },
    ]);
}

/** Changes the signed-in person's photo. */
function PhotoButton() {
    const styles = useStyles();
    const [setMyPhoto] = useSetMyPhotoMutation();
    const [isBusy, setBusy] = useState(false);
    async function change() {
        const [picked] = (await choosePhoto()) ?? [];
        if (!picked) return;
        setBusy(true);
        const photo = await prepare(picked);
        if (!photo) return;
        await setMyPhoto(photo).unwrap();
        toastSuccess(t('Photo changed'));
    }
    return (
        <RoundButton
            icon={isBusy ? 'hourglass-half' : 'camera'}
            color="primary"
            label={t('Change photo')}
            aria-busy={isBusy}
            onPress={() =>
                isBusy ||
                change()
                    .catch(toastError)
                    .finally(() => setBusy(false))
            }
            style={styles.button}
        />
    );
}

const useStyles = themed(({ colors, shadow }) => ({
    button: { backgroundColor: colors.card, ...shadow.raised },
}));

export default PhotoButton;
