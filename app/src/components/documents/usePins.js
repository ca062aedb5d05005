import { useSyncExternalStore } from 'react';
import { pinsShown, watchPins } from '../../store/pins';

/** The documents that the person keeps offline. */
export const usePins = () => useSyncExternalStore(watchPins, pinsShown);

/** Whether a document `isPinned`, and whether its present file `isKept`: a new version is not, until it is opened. */
export function usePin({ id, fileId }) {
    const pin = usePins().find((one) => one.id === id);
    return { isPinned: Boolean(pin), isKept: Boolean(pin?.isHeld && pin.fileId === fileId) };
}
