import { randomBytes } from 'node:crypto';
import { statSync, truncateSync } from 'node:fs';
import { appendFile, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { MEGABYTE } from '../../rules/files.js';

const FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;
const RESERVE_PIECES = 8;

export const isDiskFull = (error) => FULL.test(error.code);

/** The free bytes that each kind of work must leave. A small disk keeps a share of its size instead. */
const floorsOf = (size) => ({
    write: Math.min(128 * MEGABYTE, size / 16),
    upload: Math.min(512 * MEGABYTE, size / 8),
    warning: Math.min(2048 * MEGABYTE, size / 4),
    reserve: Math.floor(Math.min(32 * MEGABYTE, size / 16)),
});

/** The room on the data folder's disk, and a file that holds some back in case other programs fill it. */
export function diskOf(folder, measure = statfs) {
    const reservePath = join(folder, 'reserve');
    const reserved = () => statSync(reservePath, { throwIfNoEntry: false })?.size ?? 0;
    let pieceBytes = MEGABYTE;

    async function room() {
        const { bavail, blocks, bsize } = await measure(folder);
        return { free: bavail * bsize, floors: floorsOf(blocks * bsize) };
    }

    return {
        /** Throws as a full disk does, unless there is room for a `write` or an `upload`. */
        async checkRoom(work) {
            const { free, floors } = await room();
            if (free < floors[work])
                throw Object.assign(new Error('The disk is full.'), { code: 'ENOSPC', syscall: 'statfs' });
        },
        /** `ok`, `low`, or `full` once uploads are refused. */
        async state() {
            const { free, floors } = await room();
            if (free < floors.upload) return 'full';
            return free < floors.warning ? 'low' : 'ok';
        },
        async fillReserve() {
            const { free, floors } = await room();
            const lacking = floors.reserve - reserved();
            pieceBytes = Math.ceil(floors.reserve / RESERVE_PIECES);
            if (lacking <= 0 || free - lacking < floors.upload) return;
            // Random, or a file system that compresses would set nothing aside.
            await appendFile(reservePath, randomBytes(lacking), { mode: 0o600 });
        },
        /** Runs `work`, and while it fails for a full disk, runs it again with a piece of the reserve given up. */
        async withReserve(work) {
            for (;;) {
                try {
                    return await work();
                } catch (error) {
                    if (!isDiskFull(error) || reserved() === 0) throw error;
                    truncateSync(reservePath, Math.max(0, reserved() - pieceBytes));
                }
            }
        },
    };
}
