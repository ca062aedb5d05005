import * as fs from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

export const READ_BYTES = 256 * 1024;

// Bare descriptors cost the event loop less than file handles.
const [openDescriptor, writeFile, fsync] = [fs.open, fs.writeFile, fs.fsync].map(promisify);

/** Puts a file or folder on disk for good. Given `bytes`, it first makes the file from them. */
export async function sync(path, bytes) {
    const descriptor = await openDescriptor(path, bytes ? 'w' : 'r', 0o600);
    try {
        if (bytes) await writeFile(descriptor, bytes);
        await fsync(descriptor);
    } finally {
        fs.closeSync(descriptor);
    }
}

// Windows cannot open a folder, and journals a rename by itself.
export const syncFolder = process.platform === 'win32' ? async () => {} : (path) => sync(path);

/** Stored files in a folder. A key starts with a UUID and is written once. */
export function folderStore(root, scratch) {
    const pathOf = (key) => join(root, key.slice(0, 2), key);
    const subfolders = new Map();

    async function makeSubfolder(folder) {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await Promise.all([root, dirname(root)].map(syncFolder));
    }

    async function write(key, source) {
        const path = pathOf(key);
        const folder = dirname(path);
        if (!subfolders.has(folder)) subfolders.set(folder, makeSubfolder(folder));
        try {
            await subfolders.get(folder);
            if (source.bytes) await sync(path, source.bytes);
            else await sync(source.path).then(() => scratch.moveOut(source.path, path));
        } catch (error) {
            subfolders.delete(folder);
            throw error;
        }
        return folder;
    }

    return {
        /** Takes over each `[key, { path }]` from scratch, or writes `[key, { bytes }]`. They are on disk for good when this resolves. */
        async put(...files) {
            const folders = await Promise.all(files.map((file) => write(...file)));
            await Promise.all([...new Set(folders)].map(syncFolder));
        },
        /** A stream of the bytes, or of `{start, end}` inclusive. */
        read: async (key, range) =>
            (await open(pathOf(key))).createReadStream({ ...range, highWaterMark: READ_BYTES }),
        /** Calls `use` with a local path that it may read until it resolves. */
        withPath: (key, use) => use(pathOf(key)),
        remove: (key) => rm(pathOf(key), { force: true }),
    };
}
