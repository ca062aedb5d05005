import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** Unsent writes, oldest first. An item with an `error` waits for the person; the others are pending. */
export const outboxSlice = createSlice({
    name: 'outbox',
    initialState: [],
    reducers: {
        outboxRestored: (items, { payload }) => payload,
        writeQueued: (items, { payload }) => [...items, payload],
        writeChanged: (items, { payload }) =>
            items.map((item) => (item.key === payload.key ? { ...item, ...payload } : item)),
        writeRemoved: (items, { payload: key }) => items.filter((item) => item.key !== key),
    },
    extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
});

export const { outboxRestored, writeQueued, writeChanged, writeRemoved } = outboxSlice.actions;

export const queuedOfKind = createSelector([(state) => state.outbox, (state, kind) => kind], (items, kind) =>
    items.filter((item) => item.kind === kind),
);
