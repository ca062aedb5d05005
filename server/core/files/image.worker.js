import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MEGABYTE } from '../../../rules/files.js';
import { invalid, tooLarge } from '../../platform/errors.js';
import { say } from './wording.js';

const PHOTO_MAX_MEGAPIXELS = 110;

const BASE_MEGABYTES = 40;

sharp.concurrency(1);
sharp.cache(false);

/** sharp reads a HEIC's header but cannot decode it. The decoder turns it upright. */
async function decodeHeic(path) {
    const { default: decode } = await import('heic-decode');
    const { width, height, data } = await decode({ buffer: await readFile(path) });
    return sharp(data, { raw: { width, height, channels: 4 } });
}

const open = (path) => sharp(path, { limitInputPixels: false, failOn: 'error' });

const damaged = () => Promise.reject(invalid(say.damagedPhoto()));

/** What a decoder holds for each pixel of the whole picture, as measured. Those that read line by line hold none. */
function bytesAPixel({ format, compression, channels, depth, isProgressive, chromaSubsampling }) {
    const sampleBytes = depth === 'uchar' ? 1 : 2;
    if (format === 'heif') return compression === 'hevc' ? 8 + 4 * sampleBytes : 16 * sampleBytes;
    if (format === 'jpeg') return isProgressive ? 2 * (chromaSubsampling === '4:2:0' ? 1.5 : channels) : 0;
    if (format === 'png') return isProgressive ? channels * sampleBytes : 0;
    return 5;
}

/** Reads a picture's header alone. Returns the `megabytes` that converting it takes, and whether it `isHeic`. */
export async function measureImage({ path, size }) {
    const header = await open(path).metadata().catch(damaged);
    const { width, height, format, compression } = header;
    if (width * height > PHOTO_MAX_MEGAPIXELS * 1e6)
        throw tooLarge(say.tooManyPixels({ most: PHOTO_MAX_MEGAPIXELS }));
    // A JPEG is shrunk as it is read. Any other has some hundreds of lines in hand, and may be read whole first.
    const inHand = format === 'jpeg' ? 0 : 12 * width * Math.min(height, 512) + 2 * size;
    const megabytes = BASE_MEGABYTES + (width * height * bytesAPixel(header) + inHand) / MEGABYTE;
    return { megabytes: Math.ceil(megabytes), isHeic: compression === 'hevc' };
}

const asJpeg = (image, side) =>
    image
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 });

/** Writes an upright JPEG with no metadata, and its thumbnail. Returns its size in pixels. */
export async function convertImage({ path, isHeic, paths, sides }) {
    const image = isHeic ? await decodeHeic(path).catch(damaged) : open(path).autoOrient();
    const { data, info } = await asJpeg(image, sides.full)
        .toBuffer({ resolveWithObject: true })
        .catch(damaged);
    await writeFile(paths.full, data);
    await writeFile(paths.thumb, await asJpeg(sharp(data), sides.thumb).toBuffer());
    return { width: info.width, height: info.height };
}
