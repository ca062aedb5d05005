import { MAX_UPLOAD_BYTES, tooLargeFault } from './files.js';
import { phrases } from './wording.js';

const say = phrases('media', {
    tooLong: 'Videos can be at most {most} seconds long.',
});

export const MEDIA_MAX = 10;
export const VIDEO_MAX_SECONDS = 60;
export const PHOTO_MAX_SIDE = 2048;

/**
 * Why a photo or video cannot be posted, as a phrase, or null. A camera told to stop at 60 s runs a few frames over,
 * so only whole seconds count.
 */
export function mediaFault({ size, durationSec }) {
    if (Math.floor(durationSec) > VIDEO_MAX_SECONDS) return say.tooLong({ most: VIDEO_MAX_SECONDS });
    return size > MAX_UPLOAD_BYTES.media ? tooLargeFault('media') : null;
}
