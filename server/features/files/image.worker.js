import sharp from 'sharp';
import { invalid } from '../../platform/errors.js';

const FULL_SIDE = 2048;
const THUMB_SIDE = 640;

sharp.concurrency(1);
sharp.cache(false);

/** Writes an upright JPEG with no metadata, and its thumbnail. Returns its size in pixels. */
export async function convertImage({ path, fullPath, thumbPath }) {
    const write = (source, side, target) =>
        sharp(source)
            .autoOrient()
            .resize(side, side, { fit: 'inside', withoutEnlargement: true })
            .flatten({ background: 'white' })
            .jpeg({ quality: 82 })
            .toFile(target);
    const { width, height } = await write(path, FULL_SIDE, fullPath).catch(() => {
        throw invalid('This photo is damaged and cannot be read.');
    });
    await write(fullPath, THUMB_SIDE, thumbPath);
    return { width, height };
}
