import { chooseFiles } from './fileInput.web';

const ACCEPT = { photo: 'image/*,.heic,.heif', video: 'video/mp4,video/quicktime' };

/** A desk's browser ignores the request for a camera and shows its file chooser. */
export const canCapture = matchMedia('(pointer: coarse)').matches;

/** A page cannot open the browser's settings. */
export const openPermissionSettings = null;

/** Undefined where this browser cannot read the video; the server then judges it. */
const durationOf = (blob) =>
    new Promise((resolve) => {
        const video = Object.assign(document.createElement('video'), {
            preload: 'metadata',
            src: URL.createObjectURL(blob),
        });
        video.onloadedmetadata = video.onerror = () => {
            resolve(Number.isFinite(video.duration) ? video.duration : undefined);
            URL.revokeObjectURL(video.src);
        };
    });

const asMedia = async (file) =>
    file.mime.startsWith('video')
        ? { ...file, kind: 'video', durationSec: await durationOf(file.blob) }
        : { ...file, kind: 'image' };

const choose = async (attributes) => Promise.all((await chooseFiles(attributes)).map(asMedia));

export const pickMedia = ({ most = 1, videos = false } = {}) =>
    choose({ accept: videos ? Object.values(ACCEPT).join() : ACCEPT.photo, multiple: most > 1 });

export const captureMedia = (mediaType, { front = false } = {}) =>
    choose({
        accept: mediaType === 'photo' ? 'image/*' : 'video/*',
        capture: front ? 'user' : 'environment',
    });
