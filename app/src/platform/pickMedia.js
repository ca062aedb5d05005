import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, openSettings, request } from 'react-native-permissions';
import { v4 as newId } from 'uuid';
import { PHOTO_MAX_SIDE, VIDEO_MAX_SECONDS } from '../../../rules/media';
import { t } from '../i18n';

// Below quality 1 the picker encodes a photo afresh, which turns a HEIC into a JPEG.
const OPTIONS = {
    maxWidth: PHOTO_MAX_SIDE,
    maxHeight: PHOTO_MAX_SIDE,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
};

export const canCapture = true;

export const openPermissionSettings = () => openSettings();

const denied = (permission) =>
    Object.assign(new Error(t('HR Hub is not allowed to use that.')), { permission });
const noCamera = () => new Error(t('This device has no camera that HR Hub can use.'));

/** Cancelling and failing both resolve, so the reply says which it was. */
function filesOf({ assets = [], errorCode }, permission) {
    if (errorCode === 'permission') throw denied(permission);
    if (errorCode === 'camera_unavailable') throw noCamera();
    if (errorCode) throw new Error(t('That could not be read. Try another photo or video.'));
    return assets.map(({ uri, fileName, type, fileSize, width, height, duration }) => {
        const kind = type?.startsWith('video') || duration > 0 ? 'video' : 'image';
        return {
            id: newId(),
            uri,
            name: fileName ?? kind,
            mime: type,
            size: fileSize,
            kind,
            width,
            height,
            durationSec: duration,
        };
    });
}

/**
 * Lets the person choose up to `most` photos, or with `videos` videos too. Resolves to local files that also
 * have `kind` and `durationSec`. An error with a `permission` means that it was denied.
 */
export const pickMedia = async ({ most = 1, videos = false } = {}) =>
    filesOf(
        await launchImageLibrary({ ...OPTIONS, mediaType: videos ? 'mixed' : 'photo', selectionLimit: most }),
        'photos',
    );

/** Takes a `photo` or records a `video`. Resolves like `pickMedia`. */
export async function captureMedia(mediaType, { front = false } = {}) {
    // The picker itself neither asks for the camera nor reports a refusal as one.
    const status = await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA);
    if (status === RESULTS.UNAVAILABLE) throw noCamera();
    if (status !== RESULTS.GRANTED) throw denied('camera');
    const options = {
        ...OPTIONS,
        mediaType,
        durationLimit: VIDEO_MAX_SECONDS,
        // A minute at high quality passes the upload limit. Android has no medium, so MainActivity caps the size.
        videoQuality: Platform.OS === 'ios' ? 'medium' : 'high',
        cameraType: front ? 'front' : 'back',
    };
    return filesOf(await launchCamera(options), 'camera');
}
