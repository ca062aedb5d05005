import { fetchCopy, releaseCopy } from '../platform/downloads';
import { createShelf } from '../platform/shelf';
import { storage } from '../platform/storage';
import { inTurn } from '../platform/tabs';
import { openFile } from '../services/files.service';
import { isPassing } from '../services/http.service';
import { pictureLink } from '../services/pictures.service';
import { isOffline } from './connectionSlice';
import { reactTo } from './liveEvents';

/* The thumbnails that kept lists show, and the last files opened from them. A file's id never changes bytes. */

const PREFIX = 'opened:';
const MOST_PICTURES = 200;
const MOST_OPENED = 12;
const MOST_OPENED_BYTES = 60 * 2 ** 20;
const PICTURES_AT_ONCE = 4;

const pictures = createShelf('pictures');
const opened = createShelf('opened');
let owner = null;
let shelvedPictures = new Set();

/** Changes the shelves, unless the sign-in that asked has ended. A full disk costs only the offline copy. */
const change = (asker, task) =>
    inTurn('keptFiles', async () => asker && asker === owner && task()).catch(() => {});

const removeAllBut = async (shelf, ids) =>
    Promise.all((await shelf.ids()).filter((id) => !ids.has(id)).map(shelf.remove));

/** The records of opened files, latest first. */
const openedList = async ({ accountId }) => (await storage.read(PREFIX + accountId)) ?? [];

async function saveOpenedList({ accountId }, records) {
    let bytes = 0;
    const fitting = records.slice(0, MOST_OPENED).filter(({ size }) => (bytes += size) <= MOST_OPENED_BYTES);
    await storage.write(PREFIX + accountId, fitting);
    await removeAllBut(opened, new Set(fitting.map(({ fileId }) => fileId)));
}

const keepOpenedIf = (asker, isWanted) =>
    change(asker, async () => {
        const records = await openedList(asker);
        if (!records.every(isWanted)) await saveOpenedList(asker, records.filter(isWanted));
    });

const withdraw = (fileIds) => keepOpenedIf(owner, ({ fileId }) => !fileIds.includes(fileId));

reactTo(
    'file.withdrawn',
    ({ fileIds }) =>
        () =>
            withdraw(fileIds),
);

/** Opens one of the person's own files, and keeps it. Without the server, it opens the kept copy. */
export const openAndKeep = (fileId, onProgress) => async (dispatch, getState) => {
    const asker = owner;
    const others = (records) => records.filter((record) => record.fileId !== fileId);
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
        const { name, mime, size } = copy;
        await change(asker, async () => {
            if (size > MOST_OPENED_BYTES) return;
            if (!isHeld) await opened.put(fileId, copy);
            await saveOpenedList(asker, [{ fileId, name, mime, size }, ...others(await openedList(asker))]);
        });
        return copy;
    } catch (error) {
        if (error.status === 404) await withdraw([fileId]);
        const copy = isPassing(error) && (await offlineCopy());
        if (copy) return copy;
        throw error;
    }
};

export const isPictureKept = (fileId) => shelvedPictures.has(fileId);

/** A thumbnail on the device, to pass to `releaseCopy` when done, or null. */
export const keptPicture = pictures.get;

async function shelvePicture(asker, fileId) {
    const url = await pictureLink({ fileId, variant: 'thumb' });
    const copy = url && (await fetchCopy(url)).copy;
    if (!copy) return;
    await change(asker, () => pictures.put(fileId, copy).then(() => shelvedPictures.add(fileId)));
    await releaseCopy(copy);
}

async function fetchPictures(asker) {
    const tried = new Set();
    const missing = () => asker.pictureIds.filter((id) => !shelvedPictures.has(id) && !tried.has(id));
    while (asker === owner && missing().length > 0) {
        const some = missing().slice(0, PICTURES_AT_ONCE);
        some.forEach((id) => tried.add(id));
        await Promise.all(some.map((id) => shelvePicture(asker, id)));
    }
}

/** Fetches the pictures that the kept lists name, and drops the others. Once `isWhole`, it drops opened files too. */
export async function matchKeptFiles({ ids, pictureIds }, isWhole) {
    const asker = owner;
    if (!asker) return;
    const wanted = (asker.pictureIds = pictureIds.slice(0, MOST_PICTURES));
    if (isWhole) await keepOpenedIf(asker, ({ fileId }) => ids.has(fileId));
    await change(asker, async () => {
        await removeAllBut(pictures, new Set(wanted));
        shelvedPictures = new Set(await pictures.ids());
    });
    // A picture that fails to arrive is asked for again when the lists next change.
    asker.fetching ??= fetchPictures(asker)
        .catch(() => {})
        .finally(() => (asker.fetching = null));
}

export async function restoreKeptFiles(accountId) {
    owner = { accountId, pictureIds: [] };
    shelvedPictures = new Set(await pictures.ids());
}

export function stopKeepingFiles() {
    owner = null;
    shelvedPictures = new Set();
}

export const forgetKeptFiles = () =>
    inTurn('keptFiles', () => Promise.all([storage.removeUnder(PREFIX), pictures.clear(), opened.clear()]));
