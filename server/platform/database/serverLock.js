import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SetupError } from '../settings.js';

/**
 * Makes this the one server of a SQLite folder, until the function that it returns is called. The lock is the
 * operating system's, so it ends with the process however that ends.
 */
export function lockFolder(folder) {
    const lock = new Database(join(folder, 'server.lock'), { timeout: 1000 });
    try {
        lock.exec('pragma journal_mode = memory; begin exclusive');
    } catch (error) {
        lock.close();
        if (error.code !== 'SQLITE_BUSY') throw error;
        throw new SetupError(
            `Another HR Hub server is using ${folder}. On SQLite two servers would not hear each other's changes: stop that one, or move to PostgreSQL.`,
        );
    }
    return () => lock.close();
}
