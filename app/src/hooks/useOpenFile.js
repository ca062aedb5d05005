import { useCallback, useEffect, useState } from 'react';
import { releaseCopy } from '../platform/downloads';
import { openFile } from '../services/files.service';

/** Fetches a file while mounted: `{ copy, progress, error, retry }`. */
export function useOpenFile(fileId) {
    const [state, setState] = useState({ progress: 0 });
    const [tries, setTries] = useState(0);
    useEffect(() => {
        let isCurrent = true;
        const show = (next) => isCurrent && setState(next);
        const opening = openFile(fileId, (progress) => show({ progress }));
        opening.then(
            (copy) => show({ copy }),
            (error) => show({ error }),
        );
        return () => {
            show({ progress: 0 });
            isCurrent = false;
            opening.then(releaseCopy, () => {});
        };
    }, [fileId, tries]);
    return { ...state, retry: useCallback(() => setTries((count) => count + 1), []) };
}
