import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** `hasNetwork` is the device's word, `isReachable` whether the server last answered, and `isLive` the socket's state. */
export const connectionSlice = createSlice({
    name: 'connection',
    initialState: { hasNetwork: true, isReachable: true, isForeground: true, isLive: false },
    reducers: { connectionChanged: (state, { payload }) => void Object.assign(state, payload) },
    extraReducers: (builder) => builder.addCase(sessionEnded, (state) => ({ ...state, isReachable: true })),
});

export const { connectionChanged } = connectionSlice.actions;

export const isOffline = ({ connection }) =>
    !connection.isLive && !(connection.hasNetwork && connection.isReachable);
