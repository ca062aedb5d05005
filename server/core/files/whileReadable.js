import { Transform, pipeline } from 'node:stream';
import { MEGABYTE } from '../../../rules/files.js';
import { found } from '../../platform/errors.js';
import { viewerOfSession } from '../sessions/index.js';
import { readableFile } from './access.js';
import { say } from './wording.js';

const MOST_UNCHECKED_BYTES = 4 * MEGABYTE;
const MOST_UNCHECKED_MS = 100;

/** Refuses unless the viewer, as they are now, may read a file. */
export const checkStillReadable = async (ctx, { sessionId }, fileId) =>
    found(await readableFile(ctx, await viewerOfSession(ctx, sessionId), fileId), say.gone());

/** A file's stream, which breaks off once the file is recalled or its reader loses access. */
export function whileReadable(ctx, viewer, fileId, stream) {
    let [checkedAt, unchecked] = [performance.now(), 0];
    const checking = new Transform({
        transform(chunk, encoding, pass) {
            unchecked += chunk.length;
            if (unchecked < MOST_UNCHECKED_BYTES && performance.now() - checkedAt < MOST_UNCHECKED_MS)
                return pass(null, chunk);
            [checkedAt, unchecked] = [performance.now(), 0];
            checkStillReadable(ctx, viewer, fileId).then(() => pass(null, chunk), pass);
        },
    });
    // Whoever reads the result hears of a failure.
    return pipeline(stream, checking, () => {});
}
