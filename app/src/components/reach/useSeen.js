import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { reportSeen } from '../../services/reach.service';

// A card counts once it has stood still, whole or filling a third of the list. Flicking past it does not.
const VIEWABILITY = { minimumViewTime: 700, viewAreaCoveragePercentThreshold: 33 };

function watchAppState(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription?.remove();
}

const isAppShowing = () => AppState.currentState !== 'background';

/** Whether this screen is in front of the person: not under another, nor in a hidden browser tab. */
function useIsWatched() {
    const isFocused = useIsFocused();
    return useSyncExternalStore(watchAppState, isAppShowing) && isFocused;
}

function useReport(subjects) {
    const dispatch = useDispatch();
    const isWatched = useIsWatched();
    useEffect(() => {
        if (isWatched) dispatch(reportSeen(subjects.filter(Boolean)));
    });
}

/** Reports the announcement or document that a screen shows, once there is one. */
export const useSeen = (subject) => useReport([subject]);

/**
 * Props for a list that report the rows that were on screen. `subjectOf(item)` is the row's subject, or falsy.
 * With `items`, a row that changes while on screen is reported as it has become.
 */
export function useSeenList(subjectOf, items) {
    const [shown, setShown] = useState([]);
    const onViewableItemsChanged = useCallback(({ viewableItems }) => setShown(viewableItems), []);
    useReport(shown.map(({ item }) => subjectOf(items?.find(({ id }) => id === item.id) ?? item)));
    return { onViewableItemsChanged, viewabilityConfig: VIEWABILITY };
}
