import { createStore, del, get, set } from 'idb-keyval';

// Here a picked file has a `blob` in place of a `uri`, and a kept one is in IndexedDB.
const kept = createStore('hr-hub-outbox', 'files');

export async function keepFile({ blob, ...file }) {
    if (blob) await set(file.id, blob, kept);
    return file;
}

export const discardFile = ({ id }) => del(id, kept);

export const formPart = async (file) => file.blob ?? get(file.id, kept);

export const previewUri = async (file) => URL.createObjectURL(await formPart(file));
