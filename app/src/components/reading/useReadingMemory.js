import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { storage } from '../../platform/storage';
import { keptKey } from '../../store/keptQueries';

const MOST_PLACES = 200;
const FIRST = { asText: false, textScale: 1, places: [] };

const withPlace = (places, place) =>
    [place, ...places.filter(({ fileId }) => fileId !== place.fileId)].slice(0, MOST_PLACES);

/**
 * How this person reads on this device, once it is known: `asText`, `textScale`, and the `page` of this file that
 * they were on. `remember` changes any of them.
 */
export function useReadingMemory(fileId) {
    const key = keptKey(useSession().employee.id, 'reading');
    const [memory, setMemory] = useState();
    useEffect(() => {
        storage.read(key).then(
            (saved) => setMemory(saved ?? FIRST),
            () => setMemory(FIRST),
        );
    }, [key]);
    useEffect(() => {
        if (memory && memory !== FIRST) storage.write(key, memory).catch(() => {});
    }, [key, memory]);
    const remember = useCallback(
        ({ page, ...settings }) =>
            setMemory((last) => ({
                ...last,
                ...settings,
                ...(page && { places: withPlace(last.places, { fileId, page }) }),
            })),
        [fileId],
    );
    if (!memory) return undefined;
    return { ...memory, page: memory.places.find((place) => place.fileId === fileId)?.page ?? 1, remember };
}
