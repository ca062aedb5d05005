import { createShelf } from './shelf';

/*
 * A local file is `{ id, name, mime, size, uri }`, as the pickers give it. A picker's `uri` does not last,
 * so one that waits in the outbox is kept: it then has no `uri` and is found by its id.
 */

export const outboxShelf = createShelf('outbox');

export async function keepFile({ uri, ...file }) {
    if (uri) await outboxShelf.put(file.id, { uri });
    return file;
}

/** An address that an image or a player can show, or undefined if the file is gone. */
export const previewUri = async (file) => file.uri ?? (await outboxShelf.get(file.id))?.uri;

/** The value to append to a FormData, or undefined if the file is gone. Android fails on a part with no type. */
export async function formPart(file) {
    const uri = await previewUri(file);
    return uri && { uri, name: 'upload', type: file.mime ?? 'application/octet-stream' };
}
