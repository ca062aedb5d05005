import { learnTimeZone } from '../../../rules/days';
import { spoken } from '../i18n';
import { wakeFor } from '../platform/background';
import { watchDeviceLanguages } from '../platform/deviceLanguage';
import { watchForeground } from '../platform/foreground';
import { watchNetwork } from '../platform/network';
import { watchOtherTabs } from '../platform/tabs';
import { accountApi } from '../services/account.service';
import { refetch } from '../services/endpoints';
import { setLanguage } from '../services/http.service';
import { startPush } from '../services/push.service';
import { catchUp } from './catchUp';
import { connectionChanged, isOffline } from './connectionSlice';
import { startKeeping, stopKeeping } from './keptQueries';
import { adoptChoice, followLanguage, settleLanguage, wantedLanguage } from './language';
import { standingChannels } from './liveEvents';
import { flushOutbox, restoreOutbox, stopRetrying } from './outbox';
import { settleSignOut, stopSettling } from './owedSignOut';
import { followOtherTab, rememberEmployee, restoreSession } from './session';
import { accountIdOf, hasTabs, standingOf } from './sessionSlice';

const wantsSocket = (state) => hasTabs(state.session) && state.connection.isForeground;

function onEmployee(employee) {
    if (!employee) return;
    learnTimeZone(employee.company.timeZone, employee.company.utcOffsets);
    rememberEmployee(employee).catch(() => {});
}

/** Restores the session, and keeps the socket, the kept queries and the outbox in step with it. Returns a way to stop. */
export function startLifecycle(store) {
    const { dispatch, getState, socket } = store;

    /** Calls `react` each time a selected value changes. */
    function whenChanged(select, react) {
        let last = select(getState());
        return store.subscribe(() => {
            const value = select(getState());
            if (value !== last) react((last = value));
        });
    }

    function reconnect() {
        socket.close();
        dispatch(connectionChanged({ isLive: false }));
        if (wantsSocket(getState())) socket.open();
    }

    function onAccount(accountId) {
        if (!accountId) return;
        dispatch(accountApi.endpoints.me.initiate());
        dispatch(adoptChoice());
        dispatch(flushOutbox());
        wakeFor(() => dispatch(catchUp()));
    }

    // This does not wait for the socket, which some proxies never let through.
    function onOffline(offline) {
        if (offline) return;
        if (!getState().connection.isLive) dispatch(refetch());
        dispatch(flushOutbox());
        settleSignOut();
        if (wantedLanguage(getState()) !== spoken().code) dispatch(followLanguage());
    }

    function onLanguage(code) {
        setLanguage(code);
        if (code !== spoken().code) dispatch(followLanguage());
    }

    async function followOtherOutbox() {
        const accountId = accountIdOf(getState());
        if (!accountId) return;
        const before = getState().outbox.length;
        await dispatch(restoreOutbox(accountId));
        // The tab that queued a write may close before it is sent.
        if (getState().outbox.length > before) dispatch(flushOutbox());
    }

    const stops = [
        socket.close,
        stopKeeping,
        stopRetrying,
        stopSettling,
        startPush(store),
        ...standingChannels.map(socket.listen),
        watchNetwork((hasNetwork) => dispatch(connectionChanged({ hasNetwork }))),
        watchForeground((isForeground) => dispatch(connectionChanged({ isForeground }))),
        watchOtherTabs('session', () => dispatch(followOtherTab())),
        watchOtherTabs('outbox', followOtherOutbox),
        watchDeviceLanguages(() => dispatch(followLanguage())),
        whenChanged((state) => state.language.isSettled && wantedLanguage(state), onLanguage),
        whenChanged(
            ({ session }) => session.server,
            () => getState().language.isSettled && dispatch(settleLanguage()),
        ),
        whenChanged(accountIdOf, onAccount),
        whenChanged(
            (state) => hasTabs(state.session) && `${accountIdOf(state)} ${standingOf(state.session)}`,
            (isKeeping) => isKeeping && startKeeping(store, accountIdOf(getState())),
        ),
        whenChanged(wantsSocket, reconnect),
        whenChanged(({ connection }) => connection.hasNetwork, reconnect),
        // A dead socket can look live until its next heartbeat.
        whenChanged(
            ({ connection }) => connection.isReachable,
            (isReachable) => isReachable === getState().connection.isLive || reconnect(),
        ),
        whenChanged(isOffline, onOffline),
        whenChanged(
            ({ connection }) => connection.isLive,
            (isLive) => isLive && dispatch(flushOutbox()),
        ),
        whenChanged(({ session }) => session.employee, onEmployee),
    ];
    dispatch(restoreSession()).then(() => Promise.all([dispatch(settleLanguage()), settleSignOut()]));
    return () => stops.forEach((stop) => stop());
}
