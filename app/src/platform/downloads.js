import BlobUtil from 'react-native-blob-util';
import { v4 as newId } from 'uuid';

const { fs } = BlobUtil;

/**
 * Fetches a signed link into a private copy on the device. Resolves to `{ status, copy }`, where `copy` is
 * null unless the server answered 200. Pass the copy to `releaseCopy` when done.
 */
export async function fetchCopy(url, onProgress) {
    const path = `${fs.dirs.CacheDir}/${newId()}`;
    try {
        const reply = await BlobUtil.config({ path })
            .fetch('GET', url)
            .progress((received, total) => total > 0 && onProgress?.(received / total));
        const { status } = reply.info();
        if (status === 200) return { status, copy: { uri: `file://${path}`, path } };
        // A refusal resolves too, with its body written where the file would be.
        await fs.unlink(path);
        return { status, copy: null };
    } catch {
        await fs.unlink(path);
        return { status: 0, copy: null };
    }
}

export const releaseCopy = ({ path }) => fs.unlink(path);
