import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { releaseCopy } from '../platform/downloads';
import { openFile } from '../services/files.service';
import { openAndKeep } from '../store/openedFiles';

/**
 * Fetches a file while mounted: `{ copy, progress, error, retry }`. With `keep`, for the person's own file, it
 * stays on the device, and opens from there, marked `isOffline`, when the server is out of reach.
 */
export function useOpenFile(fileId, { keep = false } = {}) {
    const dispatch = useDispatch();
    const [state, setState] = useState({ progress: 0 });
    const [tries, setTries] = useState(0);
    useEffect(() => {
        let isCurrent = true;
        const show = (next) => isCurrent && setState(next);
        const onProgress = (progress) => show({ progress });
        const opening = keep ? dispatch(openAndKeep(fileId, onProgress)) : openFile(fileId, { onProgress });
        opening.then(
            (copy) => show({ copy }),
            (error) => show({ error }),
        );
        return () => {
            show({ progress: 0 });
            isCurrent = false;
            opening.then(releaseCopy, () => {});
        };
    }, [dispatch, fileId, keep, tries]);
    return { ...state, retry: useCallback(() => setTries((count) => count + 1), []) };
}
