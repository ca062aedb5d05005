import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';
import sharp from 'sharp';

export const PLACE = '+38.7223-009.1393/';

/** A JPEG as a phone saves it: with a location, and perhaps an EXIF `orientation`. */
export const makePhoto = ({ width = 600, height = 400, orientation = 1, background = 'teal' } = {}) =>
    sharp({ create: { width, height, channels: 3, background } })
        .withMetadata({ orientation })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 20/1' } })
        .jpeg()
        .toBuffer();

// One black 64 by 48 H.264 frame, and the decoder set-up that goes with it.
const FRAME = Buffer.from('00000017658884057fffff0f45000142df2727275d75d75d75d780', 'hex');
const SETUP = Buffer.from(
    '0142c00affe100176742c00ad9047b011000000300100000030020f122648001000568cb83cb20',
    'hex',
);

/** A playable MP4 of one frame a second, tagged with a location. */
export async function makeVideo(seconds) {
    const output = new Output({
        format: new Mp4OutputFormat({ metadataFormat: 'mdta' }),
        target: new BufferTarget(),
    });
    const frames = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(frames);
    output.setMetadataTags({ raw: { 'com.apple.quicktime.location.ISO6709': PLACE } });
    await output.start();
    const decoderConfig = { codec: 'avc1.42c00a', codedWidth: 64, codedHeight: 48, description: SETUP };
    for (let second = 0; second < seconds; second++)
        await frames.add(new EncodedPacket(FRAME, 'key', second, 1), { decoderConfig });
    await output.finalize();
    return Buffer.from(output.target.buffer);
}
