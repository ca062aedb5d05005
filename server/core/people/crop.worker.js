import sharp from 'sharp';
import { PROFILE_PHOTO_SIDE } from '../../../rules/photos.js';

export async function cutSquare({ path, target, square: { left, top, side } }) {
    await sharp(path)
        .extract({ left, top, width: side, height: side })
        .resize(Math.min(side, PROFILE_PHOTO_SIDE))
        .jpeg({ quality: 95 })
        .toFile(target);
}
