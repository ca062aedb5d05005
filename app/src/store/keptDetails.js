import { api } from '../services/endpoints';
import { isPassing } from '../services/http.service';

const MOST_DETAILS = 30;

export const detailEndpoints = new Set();

/** The last opened results of `detailEndpoints`, latest first, as `{ endpointName, arg, value }`. */
let details = [];

export const setDetails = (saved) => void (details = saved);

/** Drops the details of whatever the kept lists do not name, and returns the rest. */
export function detailsAmong(ids) {
    const isListed = ({ value }) => ids.has(value.id);
    if (!details.every(isListed)) details = details.filter(isListed);
    return details;
}

/** Notes each detail as it loads, and puts it back when its query cannot reach the server. */
export const keptDetailsMiddleware =
    ({ dispatch, getState }) =>
    (next) =>
    (action) => {
        const result = next(action);
        const { endpointName, originalArgs: arg } = action.meta?.arg ?? {};
        if (!detailEndpoints.has(endpointName) || !action.payload) return result;
        const held = details.find((each) => each.endpointName === endpointName && each.arg === arg);
        const others = details.filter((each) => each !== held);
        if (!action.error) {
            details = [{ endpointName, arg, value: action.payload }, ...others].slice(0, MOST_DETAILS);
        } else if (!isPassing(action.payload)) {
            details = others;
        } else if (held && !api.endpoints[endpointName].select(arg)(getState()).data) {
            dispatch(api.util.upsertQueryEntries([held]));
        }
        return result;
    };
