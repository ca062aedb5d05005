import { v4 as newId } from 'uuid';
import { keepFile, outboxShelf } from '../platform/localFiles';
import { storage } from '../platform/storage';
import { inTurn, tellOtherTabs } from '../platform/tabs';
import { plainError } from '../services/endpoints';
import { uploadFile } from '../services/files.service';
import { callerNow, isPassing } from '../services/http.service';
import { backoffMs } from '../utils/timing';
import { isOffline } from './connectionSlice';
import { outboxRestored, writeChanged, writeQueued, writeRemoved } from './outboxSlice';
import { checkReachable } from './reachability';
import { accountIdOf } from './sessionSlice';

/*
 * Storage is the truth, and the slice its mirror. Browser tabs share the storage, so they take turns both
 * to change it and to send.
 */

const PREFIX = 'outbox:';
const MOST_SERVER_FAULTS = 5;

const kinds = {};
let waitingFlush = null;
let retryTimer;
let failures = 0;

/**
 * Declares a kind of write. `onSent(reply, item)` is the action that shows its result. A refused write waits
 * for the person, unless the kind has `onRefused(error, item)`, an action that deals with it, or `isQuiet`:
 * such a write is never mentioned. With `createsNothing`, its `body.id` stays on the device. `atSending()` gives
 * fields that are added to the body at each try.
 */
export const defineOutboxKind = (kind, definition) => void (kinds[kind] = definition);

export const unsentCount = (state) => state.outbox.filter(({ kind }) => !kinds[kind]?.isQuiet).length;

const prefixOf = (accountId) => `${PREFIX}${accountId}:`;

const change = (task) => inTurn('outbox', task).finally(() => tellOtherTabs('outbox'));

/** The stored state of a write, unless it has been sent, discarded or replaced. */
async function stored({ key, revision }) {
    const item = await storage.read(key);
    return item?.revision === revision ? item : null;
}

async function removeUnusedFiles() {
    const used = (await storage.readUnder(PREFIX)).flatMap(({ files }) => files.map(({ id }) => id));
    await Promise.all((await outboxShelf.ids()).filter((id) => !used.includes(id)).map(outboxShelf.remove));
}

const amend = (item, changes) => (dispatch) =>
    change(async () => {
        const current = await stored(item);
        if (!current) return;
        await storage.write(item.key, { ...current, ...changes });
        dispatch(writeChanged({ revision: item.revision, progress: undefined, ...changes }));
    });

export const discardWrite = (item) => (dispatch) => {
    dispatch(writeRemoved(item.revision));
    return change(async () => {
        if (await stored(item)) await storage.remove(item.key);
        if (item.files.length > 0) await removeUnusedFiles();
    });
};

/**
 * Saves a write on the device and then sends it, now or once it can be. `body.id` is made here if absent,
 * so a repeat creates nothing new. `files` are local files, uploaded first with `filePurpose` and named in
 * `body.fileIds`. The write replaces a waiting one with the same `slot`, which by default is that id.
 */
export const queueWrite =
    ({ body: { id = newId(), ...body }, files = [], slot = id, ...request }) =>
    async (dispatch, getState) => {
        const accountId = accountIdOf(getState());
        if (!accountId) return;
        const key = prefixOf(accountId) + slot;
        await change(async () => {
            const item = {
                ...request,
                key,
                revision: newId(),
                accountId,
                slot,
                body: { ...body, id },
                files: [],
                uploaded: 0,
                error: null,
                isUntried: true,
            };
            for (const file of files) item.files.push(await keepFile(file));
            item.queuedAt = Math.max(Date.now(), (getState().outbox.at(-1)?.queuedAt ?? 0) + 1);
            const replaced = await storage.read(key);
            await storage.write(key, item);
            if (accountIdOf(getState()) === accountId) dispatch(writeQueued(item));
            if (replaced?.files.length > 0) await removeUnusedFiles();
        });
        dispatch(flushOutbox());
    };

// The server sweeps uploads that nothing claims, so a retry sends them again.
export const retryWrite = (item) => async (dispatch) => {
    await dispatch(amend(item, { error: null, uploaded: 0, faults: 0 }));
    dispatch(flushOutbox());
};

const refuse = (item, error) => (dispatch) => {
    const { isQuiet, onRefused } = kinds[item.kind] ?? {};
    if (onRefused) dispatch(onRefused(error, item));
    return dispatch(isQuiet || onRefused ? discardWrite(item) : amend(item, { error }));
};

/** Decides what a failure means for a write. Resolves to whether the queue can move on. */
const settleFailure = (item, error, wasUploading) => async (dispatch) => {
    if (error.status === 401 || error.code === 'deactivated') return false;
    if (isPassing(error)) {
        // What fails while the server is in reach must not hold up the rest for ever. An upload has had its retries.
        const isReachable = await dispatch(checkReachable());
        const faults = (item.faults ?? 0) + (isReachable && error.status >= 500 ? 1 : 0);
        if (!(isReachable && wasUploading) && faults < MOST_SERVER_FAULTS) {
            await dispatch(amend(item, { faults }));
            return false;
        }
    }
    await dispatch(refuse(item, plainError(error)));
    return true;
};

/** Tries one write. Resolves to whether the queue can move on. */
const send = (listed) => async (dispatch, getState) => {
    const call = callerNow(listed.accountId);
    const item = await stored(listed);
    if (!item || item.error) {
        dispatch(item ? writeChanged(item) : writeRemoved(listed.revision));
        return true;
    }
    const { revision, method, url, files, filePurpose } = item;
    const { createsNothing, atSending } = kinds[item.kind] ?? {};
    const body = { ...item.body, ...(createsNothing && { id: undefined }), ...atSending?.() };
    let { uploaded } = item;
    let reply;
    try {
        while (uploaded < files.length) {
            const onProgress = (part) =>
                dispatch(writeChanged({ revision, progress: (uploaded + part) / files.length }));
            await uploadFile(files[uploaded], filePurpose, { onProgress, call });
            uploaded += 1;
            await dispatch(amend(item, { uploaded }));
            onProgress(0);
            if (!(await stored(item))) return true;
        }
        // From here on a failure may be only a lost reply.
        if (item.isUntried && !isOffline(getState())) await dispatch(amend(item, { isUntried: false }));
        reply = await call({
            method,
            url,
            data: filePurpose ? { ...body, fileIds: files.map(({ id }) => id) } : body,
        });
    } catch (error) {
        return dispatch(settleFailure(item, error, uploaded < files.length));
    }
    const removal = dispatch(discardWrite(item));
    if (kinds[item.kind]) dispatch(kinds[item.kind].onSent(reply, item));
    await removal;
    return true;
};

/** Sends the pending writes in order, one at a time. Resolves when they are sent, or one has to wait. */
export const flushOutbox = () => (dispatch, getState) =>
    (waitingFlush ??= inTurn('sending', async () => {
        waitingFlush = null;
        clearTimeout(retryTimer);
        const next = () =>
            getState().outbox.find(({ error, accountId }) => !error && accountId === accountIdOf(getState()));
        // A failure of the device's storage is tried again like any other.
        while (next() && (await dispatch(send(next())).catch(() => false))) failures = 0;
        if (next()) retryTimer = setTimeout(() => dispatch(flushOutbox()), backoffMs(failures++));
    }));

export const stopRetrying = () => clearTimeout(retryTimer);

export const restoreOutbox = (accountId) => (dispatch) =>
    inTurn('outbox', async () => {
        const items = await storage.readUnder(prefixOf(accountId));
        dispatch(outboxRestored(items.sort((one, other) => one.queuedAt - other.queuedAt)));
    });

/** Erases one account's unsent writes, or with no argument everyone's. */
export const forgetOutbox = (accountId) =>
    change(async () => {
        await storage.removeUnder(accountId ? prefixOf(accountId) : PREFIX);
        await removeUnusedFiles();
    });
