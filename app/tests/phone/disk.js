import { dirname } from 'node:path/posix';

export const CACHE = '/phone/cache';
export const DOCUMENTS = '/phone/documents';

const pathOf = (uri) => (uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri);

/** The phone's files, by path or content:// address. */
export function createDisk() {
    const files = new Map();
    const folders = new Set([CACHE, DOCUMENTS]);
    const below = (folder) => (path) => path === folder || path.startsWith(`${folder}/`);
    function makeFolder(path) {
        for (let folder = path; folder.length > 1 && !folders.has(folder); folder = dirname(folder))
            folders.add(folder);
    }
    return {
        folders,
        makeFolder,
        notBackedUp: new Set(),
        read: (uri) => files.get(pathOf(uri)),
        write(path, bytes) {
            if (path.startsWith('/')) makeFolder(dirname(path));
            files.set(path, bytes);
        },
        exists: (path) => files.has(path) || folders.has(path),
        pathsIn: (folder) => [...files.keys()].filter(below(folder)),
        remove: (path) =>
            [files, folders].forEach((all) =>
                [...all.keys()].filter(below(path)).forEach((each) => all.delete(each)),
            ),
    };
}

/** The native side of react-native-blob-util. */
export const blobUtil = ({ disk, platform, network, saved }) => ({
    getConstants: () => ({ CacheDir: CACHE, DocumentDir: DOCUMENTS }),
    exists: (path, done) => done(disk.exists(path), disk.folders.has(path)),
    async mkdir(path) {
        if (disk.exists(path)) throw new Error(`Folder '${path}' already exists`);
        disk.makeFolder(path);
    },
    async ls(folder) {
        if (!disk.folders.has(folder)) throw new Error(`No such file '${folder}'`);
        return disk.pathsIn(folder).map((path) => path.slice(folder.length + 1));
    },
    unlink: (path, done) => done(void disk.remove(path)),
    cp(from, to, done) {
        if (!disk.exists(from) || !disk.folders.has(dirname(to))) return done('No such file or directory');
        if (platform === 'ios' && disk.exists(to)) return done('An item with the same name already exists.');
        return done(void disk.write(to, disk.read(from)), true);
    },
    excludeFromBackupKey: async (uri) => void disk.notBackedUp.add(pathOf(uri)),
    enableProgressReport() {},
    fetchBlobForm() {},
    // Any status is a success here, and its body is written to the path.
    fetchBlob: ({ path }, taskId, method, url, headers, body, done) =>
        network.request(url, { method, headers }).then(
            ({ status, bytes }) => done(void disk.write(path, bytes), 'path', path, { status }),
            ({ message }) => done(message),
        ),
    async copyToMediaStore({ name, parentFolder, mimeType }, collection, path) {
        if ([name, parentFolder, mimeType].includes(undefined)) throw new Error('invalid filedata');
        saved.push({ name, bytes: disk.read(path) });
        return `content://downloads/${saved.length}`;
    },
});
