import { errorCodes, pick, types } from '@react-native-documents/picker';
import { v4 as newId } from 'uuid';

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
        return picked.map(({ uri, name, type, size }) => ({
            id: newId(),
            uri,
            name: name ?? 'Unnamed file',
            mime: type,
            size,
        }));
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) return [];
        throw error;
    }
}
