import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/*
 * A local file is `{ id, name, mime, size, uri }`, as the pickers give it. A picker's `uri` does not last,
 * so one that waits in the outbox is kept: it then has no `uri` and is found by its id.
 */

const { fs, ios } = BlobUtil;
// The container's path changes when iOS updates the app, so it is never stored.
const folder = () => `${fs.dirs.DocumentDir}/outbox`;
const pathOf = ({ id }) => `${folder()}/${id}`;
const uriOf = (file) => file.uri ?? `file://${pathOf(file)}`;

export async function keepFile({ uri, ...file }) {
    if (!uri) return file;
    if (!(await fs.exists(folder()))) {
        await fs.mkdir(folder());
        if (Platform.OS === 'ios') await ios.excludeFromBackupKey(folder());
    }
    await fs.cp(
        uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri,
        pathOf(file),
    );
    return file;
}

export const discardFile = (file) => fs.unlink(pathOf(file));

/** An address that an image or a player can show. */
export const previewUri = async (file) => uriOf(file);

/** The value to append to a FormData. Android fails on a part with no type. */
export const formPart = async (file) => ({
    uri: uriOf(file),
    name: 'upload',
    type: file.mime ?? 'application/octet-stream',
});
