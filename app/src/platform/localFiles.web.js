import { releaseCopy } from './downloads.web';
import { createShelf } from './shelf.web';

// Here a picked file has a `blob` in place of a `uri`.
export const outboxShelf = createShelf('outbox');

export async function keepFile({ blob, ...file }) {
    if (blob) await outboxShelf.put(file.id, { blob });
    return file;
}

export async function formPart(file) {
    if (file.blob) return file.blob;
    const copy = await outboxShelf.get(file.id);
    if (copy) releaseCopy(copy);
    return copy?.blob;
}

export const previewUri = async (file) =>
    file.blob ? URL.createObjectURL(file.blob) : (await outboxShelf.get(file.id))?.uri;
