import { useSyncExternalStore } from 'react';
import { SECOND } from '../../../rules/days';
import { agoLabel } from '../i18n/formats';

const TICK_MS = 20 * SECOND;

const listeners = new Set();
let clock = null;

function watchClock(listener) {
    listeners.add(listener);
    clock ??= setInterval(() => listeners.forEach((tell) => tell()), TICK_MS);
    return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearInterval(clock);
        clock = null;
    };
}

/** "5 min ago", kept up to date. One clock serves all, and only what reads differently is drawn again. */
export const useAgo = (instant) => useSyncExternalStore(watchClock, () => instant && agoLabel(instant));
