import { clear, createStore, del, get, keys, set } from 'idb-keyval';

export function createShelf(name) {
    const store = createStore(`hr-hub-${name}`, 'files');
    return {
        // A picked file is a handle on the disk, which may be moved or changed later, so its bytes are stored.
        put: async (id, { blob }) =>
            set(id, new Blob([await blob.arrayBuffer()], { type: blob.type }), store),
        async get(id) {
            const blob = await get(id, store);
            return blob ? { uri: URL.createObjectURL(blob), blob } : null;
        },
        remove: (id) => del(id, store),
        ids: () => keys(store),
        clear: () => clear(store),
    };
}

/** Asks the browser not to clear the shelves when its disk runs low. */
export const holdShelves = () => void navigator.storage?.persist();
