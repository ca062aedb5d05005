import { storage } from '../platform/storage';
import { api } from '../services/endpoints';
import { detailEndpoints, detailsAmong, fetchDetails, setDetails } from './keptDetails';
import { forgetKeptFiles, matchKeptFiles, restoreKeptFiles, stopKeepingFiles } from './keptFiles';
import { standingOf } from './sessionSlice';

/*
 * What the device holds for reading offline all hangs from a few lists. A detail, a picture or a PDF stays
 * only while one of them names it, so whatever is recalled or hidden goes when they are next fetched.
 */

const PREFIX = 'kept:';
const SAVE_DELAY_MS = 300;
const FIRST_FILL_AFTER_MS = 1000;
const MOST_PAGES = 3;

const kept = [];
const leads = new Map();
let stopSaving = () => {};

/**
 * Keeps one query fresh while someone is signed in, and on the device for reading offline. `argOf` makes its
 * argument from the employee's id. Only for the feed and a person's own items, never HR's views of others.
 * When the person leaves the company it goes from the device, unless it is `forLeavers`.
 */
export const keepOffline = (endpoint, { argOf = () => undefined, forLeavers } = {}) =>
    void kept.push({ endpoint, argOf, forLeavers });

/** Keeps the last opened results of an endpoint that takes an id, while a kept list has that id. */
export const keepOpened = (endpoint) => void detailEndpoints.add(endpoint);

/**
 * Fetches and keeps the details that a kept list leads to, so that they open offline unseen. `wantedOf(item)` gives
 * `{ endpointName, id, version }`, or nothing. What another kept list holds whole is not fetched again.
 */
export const keepDetailsOf = (endpoint, wantedOf) => void leads.set(endpoint, wantedOf);

const bounded = (data) =>
    data.pages
        ? { pages: data.pages.slice(0, MOST_PAGES), pageParams: data.pageParams.slice(0, MOST_PAGES) }
        : data;

/** A key for something of an account's that goes when the kept lists do. */
export const keptKey = (accountId, name) => `${PREFIX}${accountId}:${name}`;

const detailsKeyOf = (accountId) => keptKey(accountId, 'details');

const entriesOf = (accountId) =>
    kept.map(({ endpoint, argOf, forLeavers }) => ({
        forLeavers,
        endpointName: endpoint,
        arg: argOf(accountId),
        key: `${PREFIX}${accountId}:${endpoint}:${JSON.stringify(argOf(accountId))}`,
    }));

/** The ids of the things and files in some lists, and those of their pictures in order. */
function namedIn(lists) {
    const ids = new Set();
    const pictureIds = new Set();
    function visit(node) {
        if (!node || typeof node !== 'object') return;
        ids.add(node.id).add(node.fileId);
        if (node.photoFileId) pictureIds.add(node.photoFileId);
        if (node.kind === 'image' && node.fileId) pictureIds.add(node.fileId);
        Object.values(node).forEach(visit);
    }
    visit(lists);
    return { ids, pictureIds: [...pictureIds] };
}

export const restoreKeptQueries = (accountId) => async (dispatch) => {
    const saved = await Promise.all(
        entriesOf(accountId).map(async ({ key, endpointName, arg }) => ({
            endpointName,
            arg,
            value: await storage.read(key),
        })),
    );
    setDetails((await storage.read(detailsKeyOf(accountId))) ?? []);
    await restoreKeptFiles(accountId);
    dispatch(api.util.upsertQueryEntries(saved.filter(({ value }) => value)));
};

/** Subscribes to the kept queries and saves each when it changes, until `stopKeeping` or the next start. */
export function startKeeping(store, accountId) {
    stopSaving();
    const hasLeft = standingOf(store.getState().session) === 'leaver';
    const isOpen = ({ forLeavers }) => forLeavers || !hasLeft;
    for (const { key } of entriesOf(accountId).filter((entry) => !isOpen(entry)))
        storage.remove(key).catch(() => {});
    const entries = entriesOf(accountId)
        .filter(isOpen)
        .map(({ endpointName, arg, key }) => ({
            key,
            wantedOf: leads.get(endpointName),
            select: api.endpoints[endpointName].select(arg),
            subscribe: () =>
                store.dispatch(api.endpoints[endpointName].initiate(arg, { forceRefetch: true })),
        }));
    const absent = entries.filter(({ select }) => !select(store.getState()).data);
    const subscriptions = entries
        .filter((entry) => !absent.includes(entry))
        .map(({ subscribe }) => subscribe());
    // On a first visit the screen fetches what it shows, and the other lists do not compete with it.
    const firstFill = setTimeout(
        () => subscriptions.push(...absent.map(({ subscribe }) => subscribe())),
        FIRST_FILL_AFTER_MS,
    );
    const saved = new Map();
    let named = null;
    let wanted = [];
    let timer = null;

    function saveIfChanged(key, data) {
        if (!data || saved.get(key) === data) return false;
        saved.set(key, data);
        // A full disk costs only the offline copy.
        storage.write(key, bounded(data)).catch(() => {});
        return true;
    }
    const wantedBy = ({ key, wantedOf }) =>
        wantedOf && saved.has(key)
            ? bounded(saved.get(key)).pages.flatMap(({ items }) =>
                  items.flatMap((item) => wantedOf(item) || []),
              )
            : [];
    function save() {
        timer = null;
        const state = store.getState();
        const changed = entries.filter(({ key, select }) => saveIfChanged(key, select(state).data));
        if (changed.length > 0) {
            const lists = entries
                .filter(({ key }) => saved.has(key))
                .map(({ key }) => bounded(saved.get(key)));
            named = namedIn([state.session.employee, lists]);
            wanted = entries.flatMap(wantedBy);
        }
        if (!named) return;
        saveIfChanged(detailsKeyOf(accountId), detailsAmong(named.ids, wanted));
        // A list that has yet to answer may be the one that names an opened file.
        const isWhole = entries.every(({ key, select }) => saved.has(key) || select(state).isError);
        if (changed.length === 0) return;
        matchKeptFiles(named, isWhole);
        if (isWhole) store.dispatch(fetchDetails(wanted.filter(({ id }) => !named.ids.has(id))));
    }

    const unsubscribe = store.subscribe(() => (timer ??= setTimeout(save, SAVE_DELAY_MS)));
    stopSaving = () => {
        unsubscribe();
        clearTimeout(timer);
        clearTimeout(firstFill);
        subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
}

export function stopKeeping() {
    stopSaving();
    stopKeepingFiles();
    setDetails([]);
}

export const forgetKeptQueries = () => Promise.all([storage.removeUnder(PREFIX), forgetKeptFiles()]);
