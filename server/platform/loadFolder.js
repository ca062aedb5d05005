import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';

/** Imports a folder's modules, or `entry` in each subfolder that has one. Returns them by name, in name order. */
export async function loadFolder(folder, entry) {
    const names = (await readdir(folder, { withFileTypes: true }))
        .filter((item) =>
            entry ? existsSync(new URL(`${item.name}/${entry}`, folder)) : /(?<!\.test)\.js$/.test(item.name),
        )
        .map(({ name }) => name)
        .sort();
    const modules = await Promise.all(
        names.map((name) => import(new URL(entry ? `${name}/${entry}` : name, folder))),
    );
    return new Map(names.map((name, index) => [name.replace(/\.js$/, ''), modules[index]]));
}
