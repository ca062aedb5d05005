export const PROFILE_PHOTO_SIDE = 1024;
export const MOST_ZOOM = 3;

/** `x` and `y` say where the square is, from 0 at the left or top to 1 at the right or bottom. */
export const CENTRED_CROP = { x: 0.5, y: 0.5, zoom: 1 };

/** The square that a crop cuts from a picture, in whole pixels. */
export function squareOf({ width, height }, { x, y, zoom }) {
    const side = Math.ceil(Math.min(width, height) / zoom);
    return { left: Math.round(x * (width - side)), top: Math.round(y * (height - side)), side };
}

const within = (low, high, value) => Math.min(high, Math.max(low, value));

/** The crop after the picture is dragged by `dx` and `dy`, given in widths of the square. */
export function draggedCrop(size, crop, dx, dy) {
    const { side } = squareOf(size, crop);
    const moved = (from, by, length) =>
        length > side ? within(0, 1, from - (by * side) / (length - side)) : from;
    return { ...crop, x: moved(crop.x, dx, size.width), y: moved(crop.y, dy, size.height) };
}

export const zoomedCrop = (crop, by) => ({ ...crop, zoom: within(1, MOST_ZOOM, crop.zoom + by) });
