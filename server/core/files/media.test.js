import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { PLACE, makePhoto, makeVideo } from '../../testing/media.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const { admin } = await hub.company();

async function stored(file, variant = 'full') {
    const { url } = await admin.get(`/files/${file.id}/link?variant=${variant}`);
    return Buffer.from(await (await fetch(url)).arrayBuffer());
}

test('a photo is turned upright, fits 2,048 px, gets a thumbnail and loses its location', async () => {
    const photo = await makePhoto({ width: 4000, height: 3000, orientation: 6 });
    assert.ok((await sharp(photo).metadata()).exif);
    const file = await admin.upload('media', 'IMG_1.HEIC', photo);
    const [full, thumb] = [
        await sharp(await stored(file)).metadata(),
        await sharp(await stored(file, 'thumb')).metadata(),
    ];
    assert.deepEqual([file.name, full.width, full.height, full.exif], ['IMG_1.jpg', 1536, 2048, undefined]);
    assert.deepEqual([thumb.width, thumb.height, thumb.exif], [600, 800, undefined]);
});

test('a video keeps its frames and loses its location, and its link ends as its type does', async () => {
    const video = await makeVideo(60);
    assert.ok(video.includes(PLACE));
    const file = await admin.upload('media', 'clip', video);
    assert.equal((await stored(file)).includes(PLACE), false);
    assert.match((await admin.get(`/files/${file.id}/link`)).url, /\.mp4$/);
    const { facts } = await hub.ctx.db
        .selectFrom('files')
        .select('facts')
        .where('id', '=', file.id)
        .executeTakeFirst();
    assert.deepEqual(facts, { kind: 'video', width: 64, height: 48, durationSec: 60 });
});

test('a video over 60 s is refused with the length message', async () => {
    await assert.rejects(admin.upload('media', 'long.mp4', await makeVideo(61)), {
        status: 413,
        message: 'Videos can be at most 60 seconds long.',
    });
});

test('damaged and oversize media are refused with their cause', async () => {
    const [photo, video] = [await makePhoto(), await makeVideo(5)];
    await assert.rejects(admin.upload('media', 'cut.jpg', photo.subarray(0, 300)), {
        status: 400,
        message: /damaged/,
    });
    await assert.rejects(admin.upload('media', 'cut.mp4', video.subarray(0, 200)), ({ status }) =>
        [400, 415].includes(status),
    );
    await assert.rejects(admin.upload('photo', 'face.mp4', video), { status: 415 });

    // A JPEG's frame header holds its height and width, 3 bytes after its marker.
    const claimsToBeHuge = await sharp(photo).jpeg().toBuffer();
    claimsToBeHuge.writeUInt32BE(0xea60ea60, claimsToBeHuge.indexOf('ffc0', 0, 'hex') + 5);
    await assert.rejects(admin.upload('media', 'huge.jpg', claimsToBeHuge), {
        status: 413,
        message: /megapixels/,
    });
});

test('links to several files come in one call, without those that are not the caller’s', async () => {
    const stranger = (await hub.company()).admin;
    const [ours, theirs] = [
        await admin.upload('media', 'a', await makePhoto()),
        await stranger.upload('media', 'b', await makePhoto()),
    ];
    const { items } = await admin.post('/files/links', {
        files: [ours, theirs].map(({ id }) => ({ fileId: id, variant: 'thumb' })),
    });
    assert.deepEqual(
        items.map(({ fileId }) => fileId),
        [ours.id],
    );
    assert.equal((await fetch(items[0].url)).headers.get('content-type'), 'image/jpeg');
});

test("a thumbnail's link opens no other file, and not the whole photo", async () => {
    const photo = await makePhoto({ width: 40, height: 30 });
    const [one, other] = [
        await admin.upload('media', 'a.jpg', photo),
        await admin.upload('media', 'b.jpg', photo),
    ];
    const { url } = await admin.get(`/files/${one.id}/link?variant=thumb`);
    const tried = [
        url,
        url.replace(one.id, other.id),
        url.replace('thumb.jpg', 'full.jpg'),
        url.replace(/\.\d(?=\d{12})/, '.9'),
    ];
    assert.deepEqual(
        await Promise.all(tried.map(async (link) => (await fetch(link)).status)),
        [200, 404, 404, 404],
    );
});

/** A JPEG whose header claims a size. `frame` is the marker of its kind of coding. */
async function claiming(image, frame, width, height) {
    const bytes = await image.toBuffer();
    const at = bytes.indexOf(Buffer.from([0xff, frame]));
    bytes.writeUInt16BE(height, at + 5);
    bytes.writeUInt16BE(width, at + 7);
    return bytes;
}

test('a photo is admitted by what it decodes to, and refused if that alone is too much', async (t) => {
    const small = () => sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } });
    const progressive = { progressive: true, chromaSubsampling: '4:4:4' };
    const run = t.mock.method(hub.ctx.workers, 'run');
    async function megabytesFor(image, frame) {
        await admin.upload('media', 'a.jpg', await claiming(image, frame, 3000, 2000)).catch(() => {});
        return run.mock.calls.at(-1).arguments[3].megabytes;
    }
    assert.equal(await megabytesFor(small().jpeg(), 0xc0), 40);
    assert.equal(await megabytesFor(small().jpeg(progressive), 0xc2), 40 + 35);
    const cmyk = await claiming(small().toColourspace('cmyk').jpeg(progressive), 0xc2, 12_000, 9000);
    await assert.rejects(admin.upload('media', 'a.jpg', cmyk), { status: 413, message: /in its format/ });
});
