import { MAX_UPLOAD_BYTES, tooLargeMessage } from './files.js';

export const MEDIA_MAX = 10;
export const VIDEO_MAX_SECONDS = 60;
export const PHOTO_MAX_SIDE = 2048;
export const PHOTO_MAX_MEGAPIXELS = 110;

/**
 * Why a photo or video cannot be posted, or null. A camera told to stop at 60 s runs a few frames over,
 * so only whole seconds count.
 */
export function mediaFault({ size, durationSec }) {
    if (Math.floor(durationSec) > VIDEO_MAX_SECONDS)
        return `Videos can be at most ${VIDEO_MAX_SECONDS} seconds long.`;
    return size > MAX_UPLOAD_BYTES.media ? tooLargeMessage('media') : null;
}
