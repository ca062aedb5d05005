import { MINUTE } from '../../../rules/days';
import { t } from '../i18n';
import { createShelf, holdShelves } from '../platform/shelf';
import { storage } from '../platform/storage';
import { inTurn } from '../platform/tabs';
import { openFile } from '../services/files.service';
import { call, isPassing } from '../services/http.service';
import { toastError } from '../utils/toast';
import { isOffline } from './connectionSlice';
import { reactTo } from './liveEvents';
import { readPins, showPins, writePins } from './pins';

/* The person's own files on the device: the last few opened, and those of pinned documents, which stay. */

const PREFIX = 'opened:';
const MOST_OPENED = 12;
const MOST_OPENED_BYTES = 60 * 2 ** 20;

const opened = createShelf('opened');
let owner = null;

/** Changes the shelf, unless the sign-in that asked has ended. */
const changeOrFail = (asker, task) => inTurn('keptFiles', async () => asker && asker === owner && task());

/** A full disk costs only the offline copy. */
const change = (asker, task) => changeOrFail(asker, task).catch(() => {});

/** The records of opened files, latest first. */
const openedList = async ({ key }) => (await storage.read(key)) ?? [];

const textKey = ({ key }, fileId) => `${key}:text:${fileId}`;
const fileIdsOf = (list) => new Set(list.map(({ fileId }) => fileId));

async function saveOpenedList(asker, records) {
    const pins = await readPins(asker);
    const pinned = fileIdsOf(pins);
    let [count, bytes] = [0, 0];
    const staying = records.filter(
        ({ fileId, size }) =>
            pinned.has(fileId) || (++count <= MOST_OPENED && (bytes += size) <= MOST_OPENED_BYTES),
    );
    await storage.write(asker.key, staying);
    const held = fileIdsOf(staying);
    const going = (await opened.ids()).filter((id) => !held.has(id));
    await Promise.all(going.flatMap((id) => [opened.remove(id), storage.remove(textKey(asker, id))]));
    showPins(pins, held);
}

async function shelve(asker, fileId, copy, isHeld) {
    const { name, mime, size } = copy;
    if (!isHeld) await opened.put(fileId, copy);
    const others = (await openedList(asker)).filter((record) => record.fileId !== fileId);
    await saveOpenedList(asker, [{ fileId, name, mime, size }, ...others]);
}

const keepOpenedIf = (asker, isWanted) =>
    change(asker, async () => {
        const records = await openedList(asker);
        if (!records.every(isWanted)) await saveOpenedList(asker, records.filter(isWanted));
    });

const withdraw = (fileIds) => keepOpenedIf(owner, ({ fileId }) => !fileIds.includes(fileId));

/** Opens one of the person's own files, and keeps it. Without the server, it opens the kept copy. */
export const openAndKeep = (fileId, onProgress) => async (dispatch, getState) => {
    const asker = owner;
    const record = asker && (await openedList(asker)).find((each) => each.fileId === fileId);
    const held = async () => (record ? opened.get(fileId) : null);
    async function offlineCopy() {
        const copy = await held();
        return copy && { ...copy, ...record, isOffline: true };
    }

    const known = isOffline(getState()) && (await offlineCopy());
    if (known) return known;
    let isHeld = false;
    try {
        const copy = await openFile(fileId, { onProgress, held: async () => (isHeld = await held()) });
        if (copy.size <= MOST_OPENED_BYTES) await change(asker, () => shelve(asker, fileId, copy, isHeld));
        return copy;
    } catch (error) {
        if (error.status === 404) await withdraw([fileId]);
        const copy = isPassing(error) && (await offlineCopy());
        if (copy) return copy;
        throw error;
    }
};

/** The text that was kept beside a file, or null. */
export const keptText = async (fileId) => owner && storage.read(textKey(owner, fileId)).catch(() => null);

/** Keeps a file's text for as long as the file. */
export function keepText(text) {
    const asker = owner;
    return change(asker, async () => {
        if ((await opened.ids()).includes(text.fileId))
            await storage.write(textKey(asker, text.fileId), text);
    });
}

const pinsBut = async (asker, documentId) => (await readPins(asker)).filter(({ id }) => id !== documentId);

/** Keeps a document, whose open `copy` this is, until it is unpinned or withdrawn. Fails if it cannot be stored. */
export function pinDocument(document, copy) {
    const asker = owner;
    holdShelves();
    return changeOrFail(asker, async () => {
        if (!(await opened.ids()).includes(document.fileId)) await opened.put(document.fileId, copy);
        await writePins(asker, [
            { ...document, isNew: false, match: null, reach: null },
            ...(await pinsBut(asker, document.id)),
        ]);
        await shelve(asker, document.fileId, copy, true);
    });
}

export function unpinDocument(documentId) {
    const asker = owner;
    return change(asker, async () => {
        await writePins(asker, await pinsBut(asker, documentId));
        await saveOpenedList(asker, await openedList(asker));
    });
}

async function withdrawPin(documentId) {
    const pin = owner && (await readPins(owner)).find(({ id }) => id === documentId);
    if (!pin) return;
    await Promise.all([unpinDocument(documentId), withdraw([pin.fileId])]);
    toastError({ message: t('{title} was withdrawn, and is no longer kept offline.', { title: pin.title }) });
}

/** A pinned file that no kept list names may only be far down its list, so the server decides. */
async function checkPin(asker, { id, fileId }) {
    if (Date.now() < asker.checkedAt.get(id) + MINUTE) return;
    const document = await call({ url: `/documents/${id}` }).catch((error) => error.status === 404 && {});
    if (!document || asker !== owner) return;
    if (!document.isAddressed || document.recalledAt) return withdrawPin(id);
    asker.checkedAt.set(id, Date.now());
    if (document.fileId !== fileId) await withdraw([fileId]);
}

/** Drops the opened files that the kept lists no longer name. */
export async function matchOpenedFiles(ids) {
    const asker = owner;
    await change(asker, async () => {
        const pinned = fileIdsOf(await readPins(asker));
        const records = await openedList(asker);
        const wanted = records.filter(({ fileId }) => ids.has(fileId) || pinned.has(fileId));
        if (wanted.length < records.length) await saveOpenedList(asker, wanted);
    });
    for (const pin of asker ? await readPins(asker) : []) if (!ids.has(pin.fileId)) checkPin(asker, pin);
}

export async function restoreOpenedFiles(accountId) {
    owner = { key: PREFIX + accountId, checkedAt: new Map() };
    showPins(await readPins(owner), new Set(await opened.ids()));
}

export function stopKeepingOpened() {
    owner = null;
    showPins([]);
}

export const forgetOpenedFiles = () =>
    inTurn('keptFiles', () => Promise.all([storage.removeUnder(PREFIX), opened.clear()]));

reactTo(
    'file.withdrawn',
    ({ fileIds }) =>
        () =>
            withdraw(fileIds),
);
reactTo(
    'document.removed',
    ({ id }) =>
        () =>
            withdrawPin(id),
);
