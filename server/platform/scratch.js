import { randomUUID } from 'node:crypto';
import { readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** Files in the making, on the same disk as the store. */
export function scratchFolder(root) {
    const discard = (path) => rm(path, { force: true, recursive: true });
    const held = new Set();
    return {
        /** Calls `use` with a function that names new files, and removes those that are left afterwards. */
        async use(work) {
            const paths = [];
            try {
                return await work(() => {
                    const path = join(root, randomUUID());
                    paths.push(path);
                    held.add(path);
                    return path;
                });
            } finally {
                await Promise.all(paths.filter((path) => held.delete(path)).map(discard));
            }
        },
        async moveOut(path, target) {
            await rename(path, target);
            held.delete(path);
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
