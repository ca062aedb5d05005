import { MEGABYTE, MOST_FILES_A_CALL, UPLOAD_CALLS_AT_ONCE } from '../../../rules/files';
import { uploadFiles } from './files.service';

// A call that is cut off is sent again whole.
const BYTES_A_CALL = 2 * MEGABYTE;
// Drawing the screen takes longer than a small upload.
const PROGRESS_EVERY_MS = 200;
// These say that a file is at fault, and not the connection or the sign-in.
const FILE_FAULTS = [400, 413, 415];

const withPurpose = (file) => ({
    file,
    purpose: /\.zip$/i.test(file.name) || /zip/.test(file.mime) ? 'import' : 'document',
});

/** Small files share a call. A large one, or one of unknown size, has its own. */
function inCalls(files) {
    const calls = [];
    let bytes = Infinity;
    for (const file of files) {
        const size = file.size ?? Infinity;
        if (bytes + size > BYTES_A_CALL || calls[calls.length - 1].length === MOST_FILES_A_CALL) {
            calls.push([]);
            bytes = 0;
        }
        calls[calls.length - 1].push(file);
        bytes += size;
    }
    return calls;
}

/**
 * Uploads a batch's files. `outcomes` remembers why each was refused, or null, so a second try goes on from the
 * first.
 */
export async function uploadEach(files, outcomes, options, onProgress) {
    const unsent = files.filter(({ id }) => !outcomes.has(id));
    const waiting = inCalls(unsent);
    const sending = new Map();
    let done = files.length - unsent.length;
    let toldAt = 0;
    const tell = () => {
        if (Date.now() - toldAt < PROGRESS_EVERY_MS) return;
        toldAt = Date.now();
        const partly = [...sending].reduce((sum, [some, share]) => sum + some.length * share, 0);
        onProgress({ step: 'uploading', done, share: (done + partly) / files.length });
    };
    async function send(some) {
        const onCallProgress = (share) => sending.set(some, share) && tell();
        let refusals = [];
        try {
            refusals = await uploadFiles(some.map(withPurpose), { ...options, onProgress: onCallProgress });
        } catch (error) {
            if (!FILE_FAULTS.includes(error.status)) throw error;
            // Sent one by one, they show which is at fault.
            if (some.length > 1) waiting.push(...some.map((file) => [file]));
            else refusals = [error.message];
        }
        refusals.forEach((refusal, at) => outcomes.set(some[at].id, refusal));
        sending.delete(some);
        done += refusals.length;
        tell();
    }
    async function work() {
        while (waiting.length > 0) await send(waiting.shift());
    }
    tell();
    await Promise.all(Array.from({ length: UPLOAD_CALLS_AT_ONCE }, work)).finally(() => waiting.splice(0));
}
