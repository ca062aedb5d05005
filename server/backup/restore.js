import { createWriteStream, existsSync } from 'node:fs';
import { readdir, rename } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { copyDatabase, holdsTables } from '../platform/database/copy.js';
import { migrationsCovering, migrationsDone } from '../platform/database/migrate.js';
import { openSqlite } from '../platform/database/sqlite.js';
import { SetupError } from '../platform/settings.js';
import { openDatabase, sqlitePathOf, withDatabase } from '../platform/storage.js';
import { sync, syncFolder } from '../platform/store/folder.js';
import { DATABASE, keyOfEntry, readArchive } from './archive.js';
import { fileCounter, openFilesToCopy } from './storedFiles.js';

// What a refused restore leaves, and what a new disk comes with.
const NOT_DATA = ['scratch', 'lost+found'];

const save = (chunks, path) => pipeline(chunks, createWriteStream(path, { mode: 0o600 }));
const skip = (chunks) => pipeline(chunks, new Writable({ write: (chunk, encoding, done) => done() }));

export async function refuseUsedDatabase(database) {
    if (await holdsTables(database))
        throw new SetupError('The PostgreSQL database already holds tables. Create an empty one.');
}

async function refuseUsedPlace(settings, log) {
    const names = existsSync(settings.data) ? await readdir(settings.data) : [];
    if (names.some((name) => !NOT_DATA.includes(name)))
        throw new SetupError(`${settings.data} already holds data. Restore into an empty folder.`);
    if (settings.databaseUrl) await withDatabase(openDatabase(settings, log), refuseUsedDatabase);
}

/** Reads the whole backup, keeping its database alone. Returns how many files it has. */
async function verify(backup, snapshotPath) {
    let files = 0;
    await readArchive(backup, (name, chunks) => {
        if (keyOfEntry(name)) files++;
        return name === DATABASE ? save(chunks, snapshotPath) : skip(chunks);
    });
    await withDatabase(openSqlite(snapshotPath), async ({ db }) =>
        migrationsCovering(await migrationsDone(db)),
    );
    return files;
}

const restoreFiles = (backup, { store, scratch }, counted) =>
    readArchive(backup, (name, chunks) => {
        if (!keyOfEntry(name)) return skip(chunks);
        return scratch.use(async (newPath) => {
            const path = newPath();
            await save(chunks, path);
            await store.put([keyOfEntry(name), { path }]);
            counted();
        });
    });

async function restoreDatabase(settings, snapshotPath, log) {
    if (settings.databaseUrl) {
        return withDatabase(openSqlite(snapshotPath), (snapshot) =>
            withDatabase(openDatabase(settings, log), (target) => copyDatabase(snapshot, target, () => {})),
        );
    }
    await sync(snapshotPath);
    await rename(snapshotPath, sqlitePathOf(settings));
    return syncFolder(settings.data);
}

/** Restores a backup into either kind of database and store. The database comes last, so it never lacks a file. */
export async function restore(settings, file, { log, report, identity }) {
    const backup = { file, identity };
    await refuseUsedPlace(settings, log);
    const files = await openFilesToCopy(settings);
    await files.scratch.use(async (newPath) => {
        const snapshotPath = newPath();
        report('Verifying the backup');
        await restoreFiles(backup, files, fileCounter(await verify(backup, snapshotPath), report));
        report('Restoring the database');
        await restoreDatabase(settings, snapshotPath, log);
    });
}
