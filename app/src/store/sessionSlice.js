import { createSlice } from '@reduxjs/toolkit';
import { accountApi } from '../services/account.service';

/** `status` is `starting`, `guest`, `member` or `kiosk`. `notice` says why a sign-in ended. */
export const sessionSlice = createSlice({
    name: 'session',
    initialState: { status: 'starting', server: null, employee: null, notice: null },
    reducers: {
        serverChosen: (state, { payload: server }) => ({ ...state, server }),
        sessionBegan: ({ server }, { payload: employee }) => ({
            status: employee ? 'member' : 'kiosk',
            server,
            employee,
            notice: null,
        }),
        ownLanguageChosen: ({ employee }, { payload: language }) =>
            void (employee && (employee.language = language)),
        sessionEnded: ({ server }, { payload: notice = null }) => ({
            status: 'guest',
            server,
            employee: null,
            notice,
        }),
    },
    extraReducers: (builder) =>
        builder.addMatcher(accountApi.endpoints.me.matchFulfilled, (state, { payload }) => {
            if (payload.id === state.employee?.id) state.employee = payload;
        }),
});

export const { ownLanguageChosen, serverChosen, sessionBegan, sessionEnded } = sessionSlice.actions;

export const accountIdOf = (state) => state.session.employee?.id;

/** Who is using the app: a session's `status`, or for a limited member `leaver` or `enrolling` (in a second factor). */
export const standingOf = ({ status, employee }) => employee?.limitedAs ?? status;

/** Whether the person has the whole app, with its inbox. */
export const isMember = (session) => standingOf(session) === 'member';

export const hasTabs = (session) => ['member', 'leaver'].includes(standingOf(session));
