import { createSlice } from '@reduxjs/toolkit';

/** `choice` is a language chosen while no one was signed in. `isSettled` once the first screen can be worded. */
export const languageSlice = createSlice({
    name: 'language',
    initialState: { items: [], companyLanguage: 'en', choice: null, isSettled: false },
    reducers: { languageChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { languageChanged } = languageSlice.actions;
