import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as newId } from 'uuid';
import { withLastingUri } from './downloads';

const TYPES = {
    pdf: [types.pdf],
    zip: [types.zip],
    image: [types.images],
    table: [types.csv, types.plainText, types.xlsx],
    word: [types.docx],
};

/** Lets the person choose files of some kinds. Resolves to local files, or to none on cancel. */
export async function pickFiles({ kinds, multiple = false }) {
    try {
        const picked = await pick({
            type: kinds.flatMap((kind) => TYPES[kind]).flat(),
            allowMultiSelection: multiple,
        });
        const files = picked.map(({ uri, name, type, size }) => ({
            id: newId(),
            uri,
            name: name ?? 'Unnamed file',
            mime: type,
            size,
        }));
        // iOS may clear its temporary copies while a form is open or a batch is uploading.
        return Platform.OS === 'ios' ? await Promise.all(files.map(withLastingUri)) : files;
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) return [];
        throw error;
    }
}
