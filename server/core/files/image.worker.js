import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { PHOTO_MAX_MEGAPIXELS } from '../../../rules/media.js';
import { Refusal, invalid, tooLarge } from '../../platform/errors.js';

sharp.concurrency(1);
sharp.cache(false);

/** sharp reads a HEIC's header but cannot decode it. The decoder turns it upright. */
async function decodeHeic(path) {
    const { default: decode } = await import('heic-decode');
    const { width, height, data } = await decode({ buffer: await readFile(path) });
    return sharp(data, { raw: { width, height, channels: 4 } });
}

async function openImage(path) {
    const image = sharp(path, { limitInputPixels: false, failOn: 'error' });
    const { width, height, compression } = await image.metadata();
    if (width * height > PHOTO_MAX_MEGAPIXELS * 1e6)
        throw tooLarge(`Photos can be at most ${PHOTO_MAX_MEGAPIXELS} megapixels.`);
    return compression === 'hevc' ? decodeHeic(path) : image.autoOrient();
}

const asJpeg = (image, side) =>
    image
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 });

/** Writes an upright JPEG with no metadata, and its thumbnail. Returns its size in pixels. */
export async function convertImage({ path, paths, sides }) {
    const { data, info } = await openImage(path)
        .then((image) => asJpeg(image, sides.full).toBuffer({ resolveWithObject: true }))
        .catch((error) => {
            throw error instanceof Refusal ? error : invalid('This photo is damaged and cannot be read.');
        });
    await writeFile(paths.full, data);
    await writeFile(paths.thumb, await asJpeg(sharp(data), sides.thumb).toBuffer());
    return { width: info.width, height: info.height };
}
