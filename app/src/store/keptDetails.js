import { api } from '../services/endpoints';
import { isPassing } from '../services/http.service';

const MOST_DETAILS = 30;

export const detailEndpoints = new Set();

/** The last opened results of `detailEndpoints`, latest first, as `{ endpointName, arg, value }`. */
let details = [];

export const setDetails = (saved) => void (details = saved);

/** Keeps the `wanted` details and the latest of those that the kept lists name, and returns them. */
export function detailsAmong(ids, wanted) {
    const wantedIds = new Set(wanted.map(({ id }) => id));
    const latest = details.filter(({ value }) => ids.has(value.id)).slice(0, MOST_DETAILS);
    const stays = (detail) => wantedIds.has(detail.value.id) || latest.includes(detail);
    if (!details.every(stays)) details = details.filter(stays);
    return details;
}

/** Fetches those of these `{ endpointName, id, version }` that the device lacks, or holds in an earlier version. */
export const fetchDetails = (wanted) => (dispatch) => {
    for (const { endpointName, id, version } of wanted)
        if (!details.some(({ value }) => value.id === id && value.version >= version))
            dispatch(api.endpoints[endpointName].initiate(id, { subscribe: false, forceRefetch: true }));
};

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
            details = [{ endpointName, arg, value: action.payload }, ...others];
        } else if (!isPassing(action.payload)) {
            details = others;
        } else if (held && !api.endpoints[endpointName].select(arg)(getState()).data) {
            dispatch(api.util.upsertQueryEntries([held]));
        }
        return result;
    };
