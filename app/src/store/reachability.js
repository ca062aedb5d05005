import { isHubAt, serverAddress } from '../services/http.service';
import { connectionChanged } from './connectionSlice';
import { accountIdOf } from './sessionSlice';

let probe = null;

/** After a failure, asks whether the server answers at all, and resolves to that. */
export const checkReachable = () => async (dispatch, getState) => {
    const isReachable = await (probe ??= isHubAt(serverAddress()).finally(() => (probe = null)));
    // Only a member's socket goes on trying, so for anyone else a "no" would never be taken back.
    if (accountIdOf(getState())) dispatch(connectionChanged({ isReachable }));
    return isReachable;
};

export const reachabilityMiddleware =
    ({ dispatch }) =>
    (next) =>
    (action) => {
        if (action.error && action.payload?.code === 'unreachable') dispatch(checkReachable());
        return next(action);
    };
