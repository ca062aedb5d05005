import { stopWaking } from '../platform/background';
import { notifyOfMissed } from '../services/deviceNotices';
import { settleLanguage } from './language';
import { flushOutbox, stopRetrying } from './outbox';
import { restoreSession } from './session';
import { accountIdOf, isMember } from './sessionSlice';
import { createStore } from './store';

/** The work of a moment in the background: tell of what arrived while the app was away, and send what waits. */
export const catchUp = () => async (dispatch, getState) => {
    if (!accountIdOf(getState())) return stopWaking();
    return Promise.allSettled([isMember(getState().session) && notifyOfMissed(), dispatch(flushOutbox())]);
};

/** The same, when the system has started the app with no screen. */
export async function catchUpHeadless() {
    const { dispatch } = createStore();
    await dispatch(restoreSession());
    await dispatch(settleLanguage());
    await dispatch(catchUp());
    stopRetrying();
}
