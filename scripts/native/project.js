import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { filesIn } from '../lib/files.js';
import { root } from '../lib/run.js';
import { APP, autolinked } from './tools.js';

const isNative = (name) =>
    name !== 'react-native' &&
    ['android', 'ios'].some((folder) => existsSync(join(root, 'node_modules', name, folder)));

/** The phone app as the checks see it. Paths are relative to app/. */
export async function readProject() {
    const read = (path) => readFileSync(resolve(APP, path), 'utf8');
    const sources = filesIn('app/src').filter((file) => !file.endsWith('.web.js'));
    return {
        read,
        exists: (path) => existsSync(resolve(APP, path)),
        libraries: await autolinked(),
        nativePackages: Object.keys(JSON.parse(read('package.json')).dependencies).filter(isNative),
        source: sources.map((file) => read(join(root, file))).join('\n'),
    };
}

/** The same project with one change to one file. */
export const withEdit = (project, path, from, to) => ({
    ...project,
    read: (asked) => (asked === path ? project.read(path).replace(from, to) : project.read(asked)),
});

/** The messages of the `[holds, message]` pairs that do not hold. */
export const broken = (claims) => claims.filter(([holds]) => !holds).map(([, message]) => message);

export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

export const linkingFaults = ({ nativePackages, libraries }, platform) =>
    broken(
        nativePackages.map((name) => [libraries[name]?.platforms[platform], `${name} does not autolink.`]),
    );
