import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { format } from 'date-fns/format';
import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as newId } from 'uuid';
import { t } from '../i18n';

/* A copy is `{ path, name, mime }`: what `fetchCopy` gives, with a name that has been through `safeFileName`. */

const { fs, MediaCollection } = BlobUtil;
const ANDROID_10 = 29;
const handedOut = () => `${fs.dirs.CacheDir}/handed-out`;

/** Other apps take a file's name from its path, and Android lets them read only our cache. */
async function namedUriOf({ path, name }) {
    const folder = `${handedOut()}/${newId()}`;
    await fs.mkdir(folder);
    await fs.cp(path, `${folder}/${name}`);
    return `file://${folder}/${encodeURIComponent(name)}`;
}

/** Android 9 and older need leave to write to Downloads, and would overwrite a file of the same name. */
async function nameOnOldAndroid(name) {
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    if ((await PermissionsAndroid.request(PERMISSIONS.WRITE_EXTERNAL_STORAGE)) !== RESULTS.GRANTED)
        throw new Error(t('Allow storage in Settings to save to Downloads, or use Share.'));
    return name.replace(/(\.\w+)?$/, ` ${format(new Date(), 'yyMMdd-HHmmss')}$1`);
}

async function saveToDownloads({ path, name, mime }) {
    const shownName = Platform.Version < ANDROID_10 ? await nameOnOldAndroid(name) : name;
    const entry = { name: shownName, parentFolder: '', mimeType: mime };
    await MediaCollection.copyToMediaStore(entry, 'Download', path);
    return t('Saved to Downloads');
}

async function saveToFiles(copy) {
    try {
        const [{ error }] = await saveDocuments({ sourceUris: [await namedUriOf(copy)], copy: true });
        if (error) throw new Error(error);
        return t('Saved to Files');
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
    }
}

/** Saves a copy for the person. Resolves to a message that says where, or to null if there is nothing to say. */
export const saveCopy = (copy) => (Platform.OS === 'android' ? saveToDownloads(copy) : saveToFiles(copy));

export const canShare = () => true;

/** Offers the file itself to other apps. */
export async function shareCopy(copy) {
    await Share.open({ url: await namedUriOf(copy), type: copy.mime, failOnCancel: false });
}

/** For start-up and sign-out: an app that was handed a file may read it long after the share sheet closes. */
export async function forgetHandedOut() {
    if (await fs.exists(handedOut())) await fs.unlink(handedOut());
}
