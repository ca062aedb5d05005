import { MINUTE } from '../../rules/days.js';
import { countOf } from '../platform/database/rows.js';
import { openFiles } from '../platform/storage.js';

/** Nobody waits on a copy of every file, and starting it again is dear, so it outlasts a restart of the store. */
export const openFilesToCopy = (settings) => openFiles(settings, { patienceMs: 3 * MINUTE });

/** Returns a function to call after each file. It reports about once a second, and after the last. */
export function fileCounter(total, report) {
    let done = 0;
    let reportedAt = Date.now();
    return () => {
        if (++done < total && Date.now() - reportedAt < 1000) return;
        reportedAt = Date.now();
        report(`Files: ${done} of ${total}`);
    };
}

/** `{ key, size }` of everything in the store that a SQLite database names. */
export async function* storedFiles({ db, dialect }) {
    for await (const rows of dialect.readAll(db, { name: 'files' }, 1000))
        yield* rows.flatMap(({ variants }) => Object.values(variants));
}

export const countStored = ({ db }) =>
    countOf(db.selectFrom(['files', db.fn('json_each', ['variants']).as('variant')]));
