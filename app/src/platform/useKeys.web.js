import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const isBusyElsewhere = ({ target }) =>
    target.closest?.('input, textarea, select') || document.querySelector('[aria-modal="true"]');

/** While this screen is in front and no dialog is, a key runs its entry of `actions`, by its lower-case name. */
export function useKeys(actions) {
    const isFocused = useIsFocused();
    const onKey = useEffectEvent((event) => {
        const action = actions[event.key.toLowerCase()];
        const isPlain = !(event.repeat || event.ctrlKey || event.metaKey || event.altKey);
        if (!action || !isPlain || isBusyElsewhere(event)) return;
        event.preventDefault();
        action();
    });
    useEffect(() => {
        if (!isFocused) return undefined;
        const listening = new AbortController();
        window.addEventListener('keydown', (event) => onKey(event), { signal: listening.signal });
        return () => listening.abort();
    }, [isFocused]);
    return true;
}
