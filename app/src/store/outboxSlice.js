import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/**
 * Unsent writes, oldest first. An item with an `error` waits for the person; the others are pending. One that
 * replaces another has the same `key` and a new `revision`.
 */
export const outboxSlice = createSlice({
    name: 'outbox',
    initialState: [],
    reducers: {
        outboxRestored: (items, { payload }) => payload,
        writeQueued: (items, { payload }) => [...items.filter(({ key }) => key !== payload.key), payload],
        writeChanged: (items, { payload }) =>
            items.map((item) => (item.revision === payload.revision ? { ...item, ...payload } : item)),
        writeRemoved: (items, { payload }) => items.filter(({ revision }) => revision !== payload),
    },
    extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
});

export const { outboxRestored, writeQueued, writeChanged, writeRemoved } = outboxSlice.actions;

export const queuedOfKind = createSelector([(state) => state.outbox, (state, kind) => kind], (items, kind) =>
    items.filter((item) => item.kind === kind),
);
