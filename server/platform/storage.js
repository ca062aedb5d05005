import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from './scratch.js';
import { SetupError } from './settings.js';
import { folderStore } from './store/folder.js';

export const sqlitePathOf = ({ data }) => join(data, 'hr-hub.sqlite');

/** The database that the settings name, as it is: not migrated. A SQLite folder takes only one that `isServer`. */
export async function openDatabase(settings, log, { isServer } = {}) {
    if (settings.databaseUrl)
        return (await import('./database/postgres.js')).openPostgres(settings.databaseUrl, log);
    const { openSqlite } = await import('./database/sqlite.js');
    if (settings.memory) return openSqlite(':memory:');
    const unlock = isServer
        ? (await import('./database/serverLock.js')).lockFolder(settings.data)
        : undefined;
    const database = openSqlite(sqlitePathOf(settings));
    return { ...database, close: () => database.close().finally(unlock) };
}

/** Runs `work` on a database that is opening, and closes it afterwards. */
export async function withDatabase(opening, work) {
    const database = await opening;
    try {
        return await work(database);
    } finally {
        await database.close();
    }
}

/** The data folder's `scratch` space, and the `store` that the settings name. */
export async function openFiles({ data, s3 }, s3Options) {
    await mkdir(join(data, 'scratch'), { recursive: true, mode: 0o700 }).catch(({ code }) => {
        throw new SetupError(
            `Cannot write to ${data} (${code}). Choose another --data, or change its owner.`,
        );
    });
    const scratch = scratchFolder(join(data, 'scratch'));
    const store = s3
        ? await (await import('./store/s3.js')).s3Store(s3, scratch, s3Options)
        : folderStore(join(data, 'files'), scratch);
    return { scratch, store };
}
