import { watchForeground } from '../platform/foreground';
import { watchNetwork } from '../platform/network';
import { accountApi } from '../services/account.service';
import { connectionChanged } from './connectionSlice';
import { startKeeping, stopKeeping } from './keptQueries';
import { standingChannels } from './liveEvents';
import { flushOutbox } from './outbox';
import { rememberEmployee, restoreSession } from './session';
import { accountIdOf } from './sessionSlice';

/** Calls `react` each time a selected value changes. */
function whenChanged(store, select, react) {
    let last = select(store.getState());
    return store.subscribe(() => {
        const value = select(store.getState());
        if (value !== last) react((last = value));
    });
}

const wantsSocket = (state) => Boolean(accountIdOf(state)) && state.connection.isForeground;

/** Restores the session, and keeps the socket, the kept queries and the outbox in step with it. Returns a way to stop. */
export function startLifecycle(store) {
    const { dispatch, socket } = store;

    function reconnect() {
        socket.close();
        dispatch(connectionChanged({ isLive: false }));
        if (wantsSocket(store.getState())) socket.open();
    }

    function onAccount(accountId) {
        if (!accountId) return;
        dispatch(accountApi.endpoints.me.initiate());
        startKeeping(store, accountId);
        dispatch(flushOutbox());
    }

    const stops = [
        socket.close,
        stopKeeping,
        ...standingChannels.map(socket.listen),
        watchNetwork((hasNetwork) => dispatch(connectionChanged({ hasNetwork }))),
        watchForeground((isForeground) => dispatch(connectionChanged({ isForeground }))),
        whenChanged(store, accountIdOf, onAccount),
        whenChanged(store, wantsSocket, reconnect),
        whenChanged(store, (state) => state.connection.hasNetwork, reconnect),
        whenChanged(
            store,
            (state) => state.connection.isLive,
            (isLive) => isLive && dispatch(flushOutbox()),
        ),
        whenChanged(
            store,
            (state) => state.session.employee,
            (employee) => employee && rememberEmployee(employee),
        ),
    ];
    dispatch(restoreSession());
    return () => stops.forEach((stop) => stop());
}
