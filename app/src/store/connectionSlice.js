import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
    name: 'connection',
    initialState: { hasNetwork: true, isForeground: true, isLive: false },
    reducers: { connectionChanged: (state, { payload }) => void Object.assign(state, payload) },
});

export const { connectionChanged } = connectionSlice.actions;
