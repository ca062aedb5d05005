import { once } from 'node:events';
import { stat, statfs } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

/*
 * With `secure_delete`, SQLite overwrites what is deleted. Two kinds of copy are left: earlier states of a page in
 * the write-ahead log, and now and then what a row left behind when it moved to another page.
 */

const ROOM_TO_COMPACT = 3;

/** Moves the log into the file and empties it. While a backup is reading, it does not wait. */
function emptyLog(connection) {
    const patience = connection.pragma('busy_timeout', { simple: true });
    connection.pragma('busy_timeout = 0');
    try {
        connection.pragma('wal_checkpoint(TRUNCATE)');
    } finally {
        connection.pragma(`busy_timeout = ${patience}`);
    }
}

/** Writes the file afresh, on a thread so that reads go on. */
async function compact({ name: path }) {
    const [{ size }, { bavail, bsize }] = await Promise.all([stat(path), statfs(path)]);
    if (bavail * bsize < ROOM_TO_COMPACT * size) return;
    const options = { workerData: { path }, execArgv: [] };
    await once(new Worker(new URL('./vacuum.worker.js', import.meta.url), options), 'exit');
}

/** The ways to erase those copies. `betweenWrites(task)` runs a task while no transaction is open. */
export const erasureOf = (connection, betweenWrites) =>
    connection.memory
        ? undefined
        : {
              emptyLog: () => betweenWrites(() => emptyLog(connection)),
              compact: () => betweenWrites(() => compact(connection).then(() => emptyLog(connection))),
          };
