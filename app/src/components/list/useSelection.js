import { useEffect, useMemo, useReducer, useState } from 'react';
import { NO_SELECTION, changeSelection } from './selection';

/** The most rows that "Select all" loads and selects. */
export const MOST_SELECTED = 1000;

/** Which of a list's `rows` are selected, and which is current. It starts afresh when the list's `params` change. */
export function useSelection(rows, { hasNextPage, isFetching, isError, fetchNextPage }, params) {
    const order = useMemo(() => rows.map(({ id }) => id), [rows]);
    const [{ current, ids }, change] = useReducer(
        (state, next) => changeSelection(state, next, order),
        NO_SELECTION,
    );
    const [wantsAll, setWantsAll] = useState(false);
    const asked = JSON.stringify(params);
    useEffect(() => {
        change({ type: 'reset' });
        setWantsAll(false);
    }, [asked]);
    useEffect(() => {
        if (!wantsAll || isFetching) return;
        if (hasNextPage && !isError && order.length < MOST_SELECTED) return void fetchNextPage();
        change({ type: 'set', ids: order.slice(0, MOST_SELECTED) });
        setWantsAll(false);
    }, [wantsAll, isFetching, isError, hasNextPage, fetchNextPage, order]);

    const chosen = useMemo(() => new Set(ids), [ids]);
    const selected = rows.filter(({ id }) => chosen.has(id));
    return {
        currentId: current,
        selected,
        has: (id) => chosen.has(id),
        isAll: selected.length > 0 && selected.length === rows.length && !hasNextPage,
        isLoading: wantsAll,
        change,
        selectAll: () => setWantsAll(true),
        clear() {
            setWantsAll(false);
            change({ type: 'set', ids: [] });
        },
    };
}
