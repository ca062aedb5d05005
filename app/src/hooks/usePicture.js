import { useCallback, useEffect, useState } from 'react';
import { pictureLink } from '../services/pictures.service';

/**
 * An image source for a stored picture. It starts from the link that its list carried, if any, and asks
 * for a fresh one when there is none or that one has expired. Mount it with the file's id as its key.
 */
export function usePicture({ fileId, url, variant = 'thumb' }) {
    const [link, setLink] = useState({ uri: url, isFresh: false });
    const needsLink = !link.uri && !link.isFresh;
    useEffect(() => {
        if (!needsLink) return;
        const settle = (uri) => setLink({ uri, isFresh: true });
        pictureLink({ fileId, variant }).then(settle, () => settle(null));
    }, [needsLink, fileId, variant]);
    const onError = useCallback(() => setLink(({ isFresh }) => ({ uri: null, isFresh })), []);
    return { uri: link.uri, onError };
}
