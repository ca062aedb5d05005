import { storage } from '../platform/storage';
import { api } from '../services/endpoints';

const PREFIX = 'kept:';
const SAVE_DELAY_MS = 300;
const MOST_PAGES = 3;

const kept = [];
let stop = () => {};

/**
 * Keeps one query fresh while someone is signed in, and on the device for reading offline. `argOf` makes its
 * argument from the employee's id. Only for the feed and a person's own items, never HR's views of others.
 */
export const keepOffline = (endpoint, argOf = () => undefined) => void kept.push({ endpoint, argOf });

const bounded = (data) =>
    data.pages
        ? { pages: data.pages.slice(0, MOST_PAGES), pageParams: data.pageParams.slice(0, MOST_PAGES) }
        : data;

const entriesOf = (accountId) =>
    kept.map(({ endpoint, argOf }) => ({
        endpointName: endpoint,
        arg: argOf(accountId),
        key: `${PREFIX}${accountId}:${endpoint}:${JSON.stringify(argOf(accountId))}`,
    }));

export const restoreKeptQueries = (accountId) => async (dispatch) => {
    const saved = await Promise.all(
        entriesOf(accountId).map(async ({ key, endpointName, arg }) => ({
            endpointName,
            arg,
            value: await storage.read(key),
        })),
    );
    dispatch(api.util.upsertQueryEntries(saved.filter(({ value }) => value)));
};

/** Subscribes to the kept queries and saves each when it changes, until `stopKeeping`. */
export function startKeeping(store, accountId) {
    const entries = entriesOf(accountId).map(({ endpointName, arg, key }) => ({
        key,
        select: api.endpoints[endpointName].select(arg),
        subscription: store.dispatch(api.endpoints[endpointName].initiate(arg, { forceRefetch: true })),
    }));
    let timer = null;
    function save() {
        timer = null;
        for (const entry of entries) {
            const { data } = entry.select(store.getState());
            // A full disk costs only the offline copy.
            if (data && data !== entry.saved)
                storage.write(entry.key, bounded((entry.saved = data))).catch(() => {});
        }
    }
    const unsubscribe = store.subscribe(() => (timer ??= setTimeout(save, SAVE_DELAY_MS)));
    stop = () => {
        unsubscribe();
        clearTimeout(timer);
        entries.forEach(({ subscription }) => subscription.unsubscribe());
    };
}

export const stopKeeping = () => stop();

export const forgetKeptQueries = () => storage.removeUnder(PREFIX);
