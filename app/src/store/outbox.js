import { v4 as newId } from 'uuid';
import { discardFile, keepFile } from '../platform/localFiles';
import { storage } from '../platform/storage';
import { plainError } from '../services/endpoints';
import { uploadFile } from '../services/files.service';
import { call, isPassing } from '../services/http.service';
import { backoffMs } from '../utils/timing';
import { outboxRestored, writeChanged, writeQueued, writeRemoved } from './outboxSlice';
import { accountIdOf } from './sessionSlice';

const kinds = {};
let isSending = false;
let retryTimer;
let failures = 0;

/** Declares a kind of write. `onSent(reply)` is the action that shows its result. */
export const defineOutboxKind = (kind, definition) => void (kinds[kind] = definition);

const prefixOf = (accountId) => `outbox:${accountId}:`;

async function erase({ key, files }, keptIds = []) {
    await storage.remove(key);
    await Promise.all(files.filter(({ id }) => !keptIds.includes(id)).map(discardFile));
}

export const discardWrite = (item, keptIds) => (dispatch) => {
    dispatch(writeRemoved(item.key));
    return erase(item, keptIds);
};

/**
 * Saves a write on the device and then sends it, now or once it can be. `body.id` is made here if absent,
 * so a repeat creates nothing new. `files` are local files, uploaded first with `filePurpose` and named in
 * `body.fileIds`. The write replaces a waiting one with the same `slot`, which by default is that id.
 */
export const queueWrite =
    ({ kind, method, url, body: { id = newId(), ...body }, files = [], filePurpose, slot = id }) =>
    async (dispatch, getState) => {
        const accountId = accountIdOf(getState());
        const item = {
            key: prefixOf(accountId) + newId(),
            accountId,
            slot,
            kind,
            method,
            url,
            body: { ...body, id },
            filePurpose,
            files: [],
            error: null,
        };
        for (const file of files) item.files.push(await keepFile(file));
        item.queuedAt = Math.max(Date.now(), (getState().outbox.at(-1)?.queuedAt ?? 0) + 1);
        await storage.write(item.key, item);
        if (accountIdOf(getState()) !== accountId) return;
        const replaced = getState().outbox.filter((other) => other.slot === slot);
        dispatch(writeQueued(item));
        const keptIds = files.map((file) => file.id);
        await Promise.all(replaced.map((other) => dispatch(discardWrite(other, keptIds))));
        dispatch(flushOutbox());
    };

const setError = (item, error) => async (dispatch, getState) => {
    if (!getState().outbox.some(({ key }) => key === item.key)) return;
    dispatch(writeChanged({ key: item.key, error, progress: undefined }));
    await storage.write(item.key, { ...item, error, progress: undefined });
};

export const retryWrite = (item) => async (dispatch) => {
    await dispatch(setError(item, null));
    dispatch(flushOutbox());
};

/** Tries one write. Resolves to whether the queue can move on. */
const send = (item) => async (dispatch, getState) => {
    const { key, method, url, body, files, filePurpose } = item;
    const isWanted = () => getState().outbox.some((other) => other.key === key);
    let isUploading = true;
    try {
        for (const [index, file] of files.entries()) {
            const onProgress = (part) =>
                dispatch(writeChanged({ key, progress: (index + part) / files.length }));
            if (isWanted()) await uploadFile(file, filePurpose, { onProgress });
        }
        isUploading = false;
        if (!isWanted()) return true;
        const reply = await call({
            method,
            url,
            data: filePurpose ? { ...body, fileIds: files.map(({ id }) => id) } : body,
        });
        dispatch(kinds[item.kind].onSent(reply, item));
        await dispatch(discardWrite(item));
    } catch (error) {
        // An upload that fails while the server is in reach has had its retries, and must not hold up the rest.
        const canWait = isPassing(error) && !(isUploading && getState().connection.isLive);
        if (canWait || error.status === 401) return false;
        await dispatch(setError(item, plainError(error)));
    }
    return true;
};

/** Sends the pending writes in order, one at a time. */
export const flushOutbox = () => async (dispatch, getState) => {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    const next = () =>
        getState().outbox.find(({ error, accountId }) => !error && accountId === accountIdOf(getState()));
    try {
        while (next() && (await dispatch(send(next())))) failures = 0;
    } finally {
        isSending = false;
        if (next()) retryTimer = setTimeout(() => dispatch(flushOutbox()), backoffMs(failures++));
    }
};

export const restoreOutbox = (accountId) => async (dispatch) => {
    const items = await storage.readUnder(prefixOf(accountId));
    dispatch(outboxRestored(items.sort((one, other) => one.queuedAt - other.queuedAt)));
};

export const forgetOutbox = async (accountId) =>
    Promise.all((await storage.readUnder(prefixOf(accountId))).map((item) => erase(item)));
