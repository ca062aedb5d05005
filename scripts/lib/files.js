import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { root } from './run.js';

/** The files below some folders of the project, relative to its root. */
export const filesIn = (...folders) =>
    folders
        .flatMap((folder) => readdirSync(join(root, folder), { recursive: true, withFileTypes: true }))
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name)))
        .sort();
