import { countOf } from '../platform/database/rows.js';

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
