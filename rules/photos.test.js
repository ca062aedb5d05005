import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CENTRED_CROP, MOST_ZOOM, draggedCrop, squareOf, zoomedCrop } from './photos.js';

test('the picture follows the finger', () => {
    const size = { width: 600, height: 400 };
    assert.deepEqual(squareOf(size, CENTRED_CROP), { left: 100, top: 0, side: 400 });
    assert.deepEqual(squareOf(size, draggedCrop(size, CENTRED_CROP, 0.1, 0.1)), {
        left: 60,
        top: 0,
        side: 400,
    });
});

test('no dragging or zooming takes the square out of the picture', () => {
    const length = fc.integer({ min: 1, max: 5000 });
    const step = fc.double({ min: -3, max: 3, noNaN: true });
    fc.assert(
        fc.property(
            fc.record({ width: length, height: length }),
            fc.array(fc.tuple(step, step, step)),
            (size, moves) => {
                const crop = moves.reduce(
                    (last, [dx, dy, by]) => draggedCrop(size, zoomedCrop(last, by), dx, dy),
                    CENTRED_CROP,
                );
                assert.ok([crop.x, crop.y].every((share) => share >= 0 && share <= 1));
                assert.ok(crop.zoom >= 1 && crop.zoom <= MOST_ZOOM);
                const { left, top, side } = squareOf(size, crop);
                assert.ok(
                    left >= 0 &&
                        top >= 0 &&
                        side >= 1 &&
                        left + side <= size.width &&
                        top + side <= size.height,
                );
            },
        ),
        { seed: 5 },
    );
});
