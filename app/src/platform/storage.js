import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const store = createAsyncStorage('hr-hub');

const keysUnder = async (prefix) => (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

/** JSON values that outlive the app. They are not encrypted, so no token goes here. */
export const storage = {
    read: async (key) => JSON.parse(await store.getItem(key)),
    write: (key, value) => store.setItem(key, JSON.stringify(value)),
    remove: (key) => store.removeItem(key),
    readUnder: async (prefix) =>
        Object.values(await store.getMany(await keysUnder(prefix))).map((value) => JSON.parse(value)),
    removeUnder: async (prefix) => store.removeMany(await keysUnder(prefix)),
};
