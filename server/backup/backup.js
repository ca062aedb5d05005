import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { sql } from 'kysely';
import { copyDatabase, holdsTables } from '../platform/database/copy.js';
import { migrationsCovering, migrationsDone } from '../platform/database/migrate.js';
import { openSqlite } from '../platform/database/sqlite.js';
import { holdJobs } from '../platform/jobHolds.js';
import { SetupError } from '../platform/settings.js';
import { openDatabase, sqlitePathOf, withDatabase } from '../platform/storage.js';
import { version } from '../version.js';
import { ABOUT, DATABASE, entryNameOf, writeArchive } from './archive.js';
import { encryptionFor, isEncrypted, startsWith } from './encryption.js';
import { countStored, fileCounter, openFilesToCopy, storedFiles } from './storedFiles.js';

async function refuseToOverwrite(file) {
    if (!existsSync(file) || (await stat(file)).size === 0) return;
    if (!(await startsWith(file, ABOUT)) && !(await isEncrypted(file)))
        throw new SetupError(`${file} exists and is not an earlier backup. Choose another name.`);
}

// The key would let a backup's holder sign in to the live server, and an invite code is short enough to find from its hash.
const LEFT_OUT = ['secrets', 'invites', 'welcomeLetters', 'attempts', 'jobHolds'];

/** Writes one moment of the database as a SQLite file, whichever kind it is. */
async function takeSnapshot(database, path) {
    if (database.dialect.name === 'sqlite') await sql`vacuum into ${path}`.execute(database.db);
    else await withDatabase(openSqlite(path), (copy) => copyDatabase(database, copy, () => {}));
    await withDatabase(openSqlite(path), ({ transaction }) =>
        transaction(async (db) => {
            // An older installation lacks some.
            for (const { name } of await db.introspection.getTables())
                if (LEFT_OUT.includes(name)) await db.deleteFrom(name).execute();
            // Welcome letters have the codes in print.
            await db.deleteFrom('files').where('subjectType', '=', 'welcomeLetters').execute();
            // The running server goes on to name these keys, and a restored one may share its bucket.
            await db.deleteFrom('jobs').where('name', '=', 'files.eraseUnnamed').execute();
        }),
    );
}

async function archive(file, snapshotPath, { store, encryption, report }) {
    const lost = [];
    async function* entries(snapshot) {
        const files = await countStored(snapshot);
        const about = Buffer.from(JSON.stringify({ version, createdAt: new Date(), files }));
        yield { name: ABOUT, size: about.length, chunks: [about] };
        yield {
            name: DATABASE,
            size: (await stat(snapshotPath)).size,
            chunks: createReadStream(snapshotPath),
        };
        const counted = fileCounter(files, report);
        for await (const { key, size } of storedFiles(snapshot)) {
            const chunks = await store.read(key).catch((error) => {
                if (error.code !== 'ENOENT') throw error;
                lost.push(key);
            });
            if (chunks) yield { name: entryNameOf(key), size, chunks };
            counted();
        }
    }
    await withDatabase(openSqlite(snapshotPath), (snapshot) =>
        writeArchive(file, entries(snapshot), encryption),
    );
    if (lost.length === 0) return;
    throw new SetupError(
        `${file} was written, but lacks ${lost.length} files that are missing from the store, such as ${lost[0]}. Check --data and HR_HUB_S3_*.`,
    );
}

/**
 * Copies the database and its files while servers run. The database is not migrated, so a newer program
 * can back up an older installation. Files that are deleted meanwhile keep their bytes until it is done.
 */
export async function backUp(settings, file, { log, report, recipients = [] }) {
    const encryption = encryptionFor(recipients);
    const nothingThere = () =>
        new SetupError('There is no installation here. Check --data and HR_HUB_DATABASE_URL.');
    if (!settings.databaseUrl && !existsSync(sqlitePathOf(settings))) throw nothingThere();
    await refuseToOverwrite(file);
    const { store, scratch } = await openFilesToCopy(settings);
    await withDatabase(openDatabase(settings, log), async (database) => {
        if (!(await holdsTables(database))) throw nothingThere();
        await migrationsCovering(await migrationsDone(database.db));
        await holdJobs(database, 'files.erase', () =>
            scratch.use(async (newPath) => {
                const snapshotPath = newPath();
                report('Copying the database');
                await takeSnapshot(database, snapshotPath);
                await report('Copying the files');
                await archive(file, snapshotPath, { store, encryption, report });
            }),
        );
    });
}
