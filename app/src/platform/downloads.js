import BlobUtil from 'react-native-blob-util';
import { v4 as newId } from 'uuid';
import { removePath, sourceOf } from './shelf';

const folder = () => `${BlobUtil.fs.dirs.CacheDir}/fetched`;

/**
 * Fetches a signed link into a private copy on the device. Resolves to `{ status, copy }`, where `copy` is
 * null unless the server answered 200. Pass the copy to `releaseCopy` when done.
 */
export async function fetchCopy(url, onProgress) {
    const path = `${folder()}/${newId()}`;
    const status = await BlobUtil.config({ path })
        .fetch('GET', url)
        .progress((received, total) => total > 0 && onProgress?.(received / total))
        .then(
            (reply) => reply.info().status,
            () => 0,
        );
    if (status === 200) return { status, copy: { uri: `file://${path}`, path } };
    // A refusal resolves too, with its body written where the file would be.
    await removePath(path);
    return { status, copy: null };
}

/** A picked file with a `uri` that lasts until the app next starts. iOS may clear its own while a form is still open. */
export async function withLastingUri(file) {
    const place = `${folder()}/${file.id}`;
    await BlobUtil.fs.mkdir(place);
    await BlobUtil.fs.cp(sourceOf(file), `${place}/picked`);
    return { ...file, uri: `file://${place}/picked` };
}

export const releaseCopy = async ({ path, isShelved }) => isShelved || removePath(path);

/** Removes the copies that were never released, as when the app was ended with one open. */
export const forgetFetched = () => removePath(folder());
