import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { v4 as newId } from 'uuid';
import { PROFILE_PHOTO_SIDE } from '../../../rules/photos';
import { t } from '../i18n';
import { pause } from '../utils/timing';

// On iOS the cropper fails to appear while the picker is still closing.
const PICKER_CLOSING_MS = 600;

/** Lets the person cut a square from a local photo. Resolves to a new local file, or to null on cancel. */
export async function cropOnDevice({ uri }) {
    if (Platform.OS === 'ios') await pause(PICKER_CLOSING_MS);
    try {
        const { path, mime, size } = await ImageCropPicker.openCropper({
            path: uri,
            width: PROFILE_PHOTO_SIDE,
            height: PROFILE_PHOTO_SIDE,
            mediaType: 'photo',
            cropperToolbarTitle: t('Crop your photo'),
        });
        // iOS gives a bare path, and Android a file address.
        return { id: newId(), name: 'photo.jpg', mime, size, uri: path.replace(/^\//, 'file:///') };
    } catch (error) {
        if (error.code === 'E_PICKER_CANCELLED') return null;
        throw error;
    }
}
