import {
    Conversion,
    FilePathSource,
    FilePathTarget,
    Input,
    MP4,
    MovOutputFormat,
    Mp4OutputFormat,
    Output,
    QTFF,
} from 'mediabunny';
import { mediaFault } from '../../../rules/media.js';
import { Refusal, invalid, tooLarge, wrongType } from '../../platform/errors.js';
import { say } from './wording.js';

async function remux(input, path) {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw wrongType(say.noVideo());
    const durationSec = await input.computeDuration();
    const fault = mediaFault({ durationSec });
    if (fault) throw tooLarge(fault);

    const format = (await input.getFormat()) === QTFF ? new MovOutputFormat() : new Mp4OutputFormat();
    const output = new Output({ format, target: new FilePathTarget(path) });
    const conversion = await Conversion.init({
        input,
        output,
        tracks: 'primary',
        tags: {},
        copy: { mode: 'forced' },
        showWarnings: false,
    });
    if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user')) {
        await output.cancel();
        throw wrongType(say.unplayable());
    }
    await conversion.execute();
    const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
    return {
        mime: format.mimeType,
        extension: format.fileExtension,
        width,
        height,
        durationSec: Math.floor(durationSec),
    };
}

/** Copies the picture and sound into a new file. Tags and data tracks, where phones record the location, stay behind. */
export async function convertVideo({ path, paths }) {
    const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF] });
    try {
        return await remux(input, paths.full);
    } catch (error) {
        throw error instanceof Refusal || error.syscall ? error : invalid(say.damagedVideo());
    } finally {
        input.dispose();
    }
}
