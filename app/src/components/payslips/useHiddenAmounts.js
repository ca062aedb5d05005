import { useEffect, useState } from 'react';
import { storage } from '../../platform/storage';

const KEY = 'payslips:hideAmounts';

/** `[isHidden, toggle]`, remembered on the device. Amounts stay hidden until the choice has been read. */
export function useHiddenAmounts() {
    const [isHidden, setHidden] = useState(true);
    useEffect(() => {
        storage.read(KEY).then(
            (saved) => setHidden(Boolean(saved)),
            () => {},
        );
    }, []);
    function toggle() {
        setHidden(!isHidden);
        // A full disk costs only the memory of the choice.
        storage.write(KEY, !isHidden).catch(() => {});
    }
    return [isHidden, toggle];
}
