import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const connection = new Database(workerData.path, { timeout: 10_000 });
try {
    connection.pragma('synchronous = FULL');
    connection.pragma('secure_delete = ON');
    connection.exec('vacuum');
    connection.pragma('wal_checkpoint(PASSIVE)');
} finally {
    connection.close();
}
