import { useEffect, useState } from 'react';
import { releaseCopy } from '../platform/downloads';
import { pictureLink } from '../services/pictures.service';
import { isPictureKept, keptPicture } from '../store/keptFiles';
import { useIsOffline } from './useIsOffline';

/**
 * An image source for a stored picture. It tries the copy on the device or else the link that its list carried,
 * then a fresh link, and that again once a lost connection is back. Mount it with the file's id as its key.
 */
export function usePicture({ fileId, url, variant = 'thumb' }) {
    // A list brings a new link with each fetch, and showing that would load the picture again.
    const [listed] = useState(url);
    const isOffline = useIsOffline();
    const [{ source, uri }, setState] = useState(() =>
        variant === 'thumb' && isPictureKept(fileId)
            ? { source: 'kept' }
            : { source: url ? 'listed' : 'fresh' },
    );
    const onError = () => setState({ source: source === 'fresh' ? 'none' : 'fresh' });

    useEffect(() => {
        if (source !== 'kept') return undefined;
        const opening = keptPicture(fileId).catch(() => null);
        opening.then((copy) => setState(copy ? { source, uri: copy.uri } : { source: 'fresh' }));
        return () => void opening.then((copy) => copy && releaseCopy(copy));
    }, [source, fileId]);

    const needsLink = source === 'fresh' && !uri && !isOffline;
    useEffect(() => {
        if (!needsLink) return;
        pictureLink({ fileId, variant }).then(
            (link) => setState({ source: link ? 'fresh' : 'none', uri: link }),
            () => {},
        );
    }, [needsLink, fileId, variant]);

    return { uri: source === 'listed' ? listed : uri, onError };
}
