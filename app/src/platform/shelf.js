import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs, ios } = BlobUtil;

/** Removes a file or a folder, if it is there. */
export const removePath = async (path) => (await fs.exists(path)) && fs.unlink(path);

/** A local file's address, as the file system takes it. */
export const sourceOf = ({ uri }) =>
    uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;

/** A private place for files, by id, that outlives the app and stays out of backups. */
export function createShelf(name) {
    // The container's path changes when iOS updates the app, so it is never stored.
    const folder = () => `${fs.dirs.DocumentDir}/${name}`;
    const pathOf = (id) => `${folder()}/${id}`;
    return {
        /** Takes a copy of a picked or fetched file. */
        async put(id, file) {
            if (!(await fs.exists(folder()))) {
                await fs.mkdir(folder());
                if (Platform.OS === 'ios') await ios.excludeFromBackupKey(folder());
            }
            // iOS will not copy over a file.
            await removePath(pathOf(id));
            await fs.cp(sourceOf(file), pathOf(id));
        },
        /** Resolves to a copy to pass to `releaseCopy` when done, or to null. */
        get: async (id) =>
            (await fs.exists(pathOf(id)))
                ? { uri: `file://${pathOf(id)}`, path: pathOf(id), isShelved: true }
                : null,
        remove: (id) => removePath(pathOf(id)),
        ids: async () => ((await fs.exists(folder())) ? fs.ls(folder()) : []),
        clear: () => removePath(folder()),
    };
}

/** A phone never clears an app's own folder. */
export const holdShelves = () => {};
