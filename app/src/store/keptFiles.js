import { fetchCopy, releaseCopy } from '../platform/downloads';
import { createShelf } from '../platform/shelf';
import { inTurn } from '../platform/tabs';
import { pictureLink } from '../services/pictures.service';
import { forgetOpenedFiles, matchOpenedFiles, restoreOpenedFiles, stopKeepingOpened } from './openedFiles';

/* The thumbnails that kept lists show, and through openedFiles.js the files opened from them. A file's id never changes bytes. */

const MOST_PICTURES = 200;
const PICTURES_AT_ONCE = 4;

const pictures = createShelf('pictures');
let owner = null;
let shelvedPictures = new Set();

/** Changes the shelves, unless the sign-in that asked has ended. A full disk costs only the offline copy. */
const change = (asker, task) =>
    inTurn('keptFiles', async () => asker && asker === owner && task()).catch(() => {});

const removeAllBut = async (shelf, ids) =>
    Promise.all((await shelf.ids()).filter((id) => !ids.has(id)).map(shelf.remove));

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
    if (isWhole) await matchOpenedFiles(ids);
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
    owner = { pictureIds: [] };
    await restoreOpenedFiles(accountId);
    shelvedPictures = new Set(await pictures.ids());
}

export function stopKeepingFiles() {
    stopKeepingOpened();
    owner = null;
    shelvedPictures = new Set();
}

export const forgetKeptFiles = () => Promise.all([inTurn('keptFiles', pictures.clear), forgetOpenedFiles()]);
