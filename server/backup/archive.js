import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';
import { SetupError } from '../platform/settings.js';
import { sync, syncFolder } from '../platform/store/folder.js';
import { readPlain } from './encryption.js';

/*
 * A backup is a plain tar file: ABOUT, DATABASE, `files/<key>` for each stored file, and last CHECKSUM, the
 * SHA-256 of the names and contents before it. Tar, because it streams in constant memory at any size. The
 * whole may be encrypted with age.
 */
export const ABOUT = 'hr-hub-backup.json';
export const DATABASE = 'hr-hub.sqlite';
const CHECKSUM = 'checksum';
const STORED = /^files\/(\w[\w.-]+)$/;

export const entryNameOf = (key) => `files/${key}`;
export const keyOfEntry = (name) => STORED.exec(name)?.[1];

async function* hashed(hash, name, chunks) {
    hash.update(`\n${name}\n`);
    for await (const chunk of chunks) {
        hash.update(chunk);
        yield chunk;
    }
}

const sized = (name, size) =>
    async function* (chunks) {
        let seen = 0;
        for await (const chunk of chunks) {
            seen += chunk.length;
            yield chunk;
        }
        if (seen !== size)
            throw new SetupError(
                `${name} has ${seen} bytes in place of ${size}. Restore or remove it in the store.`,
            );
    };

async function packAll(pack, entries) {
    const hash = createHash('sha256');
    for await (const { name, size, chunks } of entries)
        await pipeline(
            hashed(hash, name, chunks),
            sized(name, size),
            pack.entry({ name, size, mode: 0o600 }),
        );
    pack.entry({ name: CHECKSUM, mode: 0o600 }, hash.digest('hex'));
    pack.finalize();
}

/** Writes `entries` of `{ name, size, chunks }`. The file takes its name only once it is whole and on disk. */
export async function writeArchive(file, entries, encryption) {
    const partial = `${file}.partial`;
    const pack = tar.pack();
    try {
        await Promise.all([
            packAll(pack, entries),
            pipeline(pack, ...encryption, createWriteStream(partial, { mode: 0o600 })),
        ]);
        await sync(partial);
        await rename(partial, file);
        await syncFolder(dirname(file));
    } finally {
        pack.destroy();
        await rm(partial, { force: true });
    }
}

/** Calls `take(name, chunks)`, which must read the chunks, for each entry. Throws at the end unless all are sound. */
export async function readArchive({ file, identity }, take) {
    const damaged = () => new SetupError(`${file} is damaged, cut short or not an HR Hub backup.`);
    const hash = createHash('sha256');
    const extract = tar.extract();
    let count = 0;
    let checksum;
    (await readPlain(file, identity)).on('error', (error) => extract.destroy(error)).pipe(extract);
    try {
        for await (const entry of extract) {
            const { name, size } = entry.header;
            const expected = [ABOUT, DATABASE][count++];
            if (name === CHECKSUM && !expected && size === 64) checksum = await text(entry);
            else if (expected ? name === expected : keyOfEntry(name))
                await take(name, hashed(hash, name, entry));
            else throw damaged();
        }
    } catch (error) {
        // The errors of tar and age have no code; those of the disk and the store have one.
        throw error.code || error instanceof SetupError ? error : damaged();
    }
    if (checksum !== hash.digest('hex')) throw damaged();
}
