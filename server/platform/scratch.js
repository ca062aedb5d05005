import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** Files in the making, on the same disk as the store. */
export function scratchFolder(root) {
    const discard = (path) => rm(path, { force: true, recursive: true });
    return {
        /** Calls `use` with a function that names new files, and removes those that are left afterwards. */
        async use(work) {
            const paths = [];
            try {
                return await work(() => paths[paths.push(join(root, randomUUID())) - 1]);
            } finally {
                await Promise.all(paths.filter(existsSync).map(discard));
            }
        },
        /** Removes what a crash left behind. */
        async sweep(olderThanMs) {
            for (const name of await readdir(root)) {
                const file = await stat(join(root, name)).catch(() => null);
                if (file?.mtimeMs < Date.now() - olderThanMs) await discard(join(root, name));
            }
        },
    };
}
