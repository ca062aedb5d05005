import * as fs from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

// Bare descriptors cost the event loop less than file handles.
const [openDescriptor, fsync] = [fs.open, fs.fsync].map(promisify);

export async function sync(path) {
    const descriptor = await openDescriptor(path, 'r');
    try {
        await fsync(descriptor);
    } finally {
        fs.closeSync(descriptor);
    }
}

// Windows cannot open a folder, and journals a rename by itself.
export const syncFolder = process.platform === 'win32' ? async () => {} : sync;

/** Stored files in a folder. A key starts with a UUID and is written once. */
export function folderStore(root, scratch) {
    const pathOf = (key) => join(root, key.slice(0, 2), key);
    const subfolders = new Map();

    async function makeSubfolder(folder) {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await Promise.all([root, dirname(root)].map(syncFolder));
    }

    return {
        /** Takes over a scratch file. It is on disk for good when this resolves. */
        async put(key, scratchPath) {
            const path = pathOf(key);
            const folder = dirname(path);
            if (!subfolders.has(folder)) subfolders.set(folder, makeSubfolder(folder));
            try {
                await Promise.all([subfolders.get(folder), sync(scratchPath)]);
                await scratch.moveOut(scratchPath, path);
            } catch (error) {
                subfolders.delete(folder);
                throw error;
            }
            await syncFolder(folder);
        },
        /** A stream of the bytes, or of `{start, end}` inclusive. */
        read: async (key, range) =>
            (await open(pathOf(key))).createReadStream({ ...range, highWaterMark: 256 * 1024 }),
        /** Calls `use` with a local path that it may read until it resolves. */
        withPath: (key, use) => use(pathOf(key)),
        remove: (key) => rm(pathOf(key), { force: true }),
    };
}
