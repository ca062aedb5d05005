import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { copyDatabase } from '../platform/database/copy.js';
import { isSqliteInUse, openSqlite } from '../platform/database/sqlite.js';
import { SetupError } from '../platform/settings.js';
import { openDatabase, sqlitePathOf, withDatabase } from '../platform/storage.js';
import { refuseUsedDatabase } from './restore.js';
import { countStored, fileCounter, openFilesToCopy, storedFiles } from './storedFiles.js';

async function copyFilesToS3(settings, source, report) {
    const [folder, bucket] = [
        await openFilesToCopy({ data: settings.data }),
        await openFilesToCopy(settings),
    ];
    const counted = fileCounter(await countStored(source), report);
    for await (const { key } of storedFiles(source)) {
        // An installation on SQLite may have kept its files in the bucket all along.
        await folder.store.withPath(key, (path) => existsSync(path) && bucket.store.put([key, { path }]));
        counted();
    }
}

/**
 * Moves a stopped SQLite installation to an empty PostgreSQL database, and its files to the S3 store if one
 * is set. Returns the new name of the SQLite file, which is set aside so that no server goes on using it.
 */
export async function moveToPostgres(settings, { log, report }) {
    const path = sqlitePathOf(settings);
    if (!settings.databaseUrl) throw new SetupError('Set HR_HUB_DATABASE_URL to the database to move to.');
    if (!existsSync(path)) throw new SetupError(`${path} does not exist. Check --data.`);
    if (isSqliteInUse(path))
        throw new SetupError('Stop the server first, or what it saves meanwhile is lost.');
    await withDatabase(openDatabase(settings, log), async (target) => {
        await refuseUsedDatabase(target);
        await withDatabase(openSqlite(path), async (source) => {
            if (settings.s3) await copyFilesToS3(settings, source, report);
            await copyDatabase(source, target, (table, rows) => report(`${table}: ${rows} rows`));
        });
    });
    await rename(path, `${path}.moved`);
    return `${path}.moved`;
}
