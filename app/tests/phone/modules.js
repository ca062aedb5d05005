import { blobUtil, CACHE, DOCUMENTS } from './disk';
import { networking, webSockets } from './network';

/* The native side of each library, with the habits of the real one. Each library's own JavaScript runs on top. */

const refusal = (code) => Object.assign(new Error(code), { code });
const constants = (values) => ({ getConstants: () => values, ...values });

const asyncStorage = ({ storage }) => ({
    getKeys: async () => [...storage.keys()],
    getValues: async (name, keys) => keys.map((key) => ({ key, value: storage.get(key) ?? null })),
    setValues: async (name, entries) => entries.forEach(({ key, value }) => storage.set(key, value)),
    removeValues: async (name, keys) => keys.forEach((key) => storage.delete(key)),
});

const keychain = ({ secrets }) => ({
    setGenericPasswordForOptions: async ({ service }, username, password) =>
        secrets.set(service, { username, password }) && { service },
    getGenericPasswordForOptions: async ({ service }) => secrets.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => secrets.delete(service),
});

/** A picked file is lent for a while: under a content:// address on Android, and in a temporary folder on iOS. */
function lend({ disk, platform }, { name, bytes }, isDocument) {
    const id = crypto.randomUUID();
    const isContent = isDocument && platform === 'android';
    const path = isContent ? `content://provider/${id}` : `/phone/tmp/${id}/${name}`;
    disk.write(path, bytes);
    return isContent ? path : `file://${encodeURI(path)}`;
}

const documentPicker = (phone) => ({
    async pick() {
        const files = phone.picks.shift();
        if (!files) throw refusal('OPERATION_CANCELED');
        return files.map((file) => ({
            uri: lend(phone, file, true),
            name: file.name ?? null,
            type: file.type ?? null,
            nativeType: file.type ?? null,
            size: null,
        }));
    },
    async writeDocuments({ sourceUris: [uri], copy }) {
        if (phone.cancels) throw refusal('OPERATION_CANCELED');
        const name = decodeURIComponent(uri.split('/').at(-1));
        phone.saved.push({ name, bytes: phone.disk.read(uri) });
        if (!copy) phone.disk.remove(decodeURIComponent(uri.slice('file://'.length)));
        return [{ uri, name, error: null }];
    },
});

function imagePicker(phone) {
    function answer(options, done) {
        if (require('./modal').modals.isDismissing) return;
        const files = phone.picks.shift();
        const assetOf = ({ name, bytes, ...facts }) => ({
            uri: lend(phone, { name, bytes }),
            fileName: name,
            fileSize: bytes.length,
            ...facts,
        });
        done(files ? { assets: files.map(assetOf) } : { didCancel: true });
    }
    return {
        launchImageLibrary: answer,
        // Without the permission Android fails with a code that says nothing, and iOS shows a black view.
        launchCamera: (options, done) =>
            phone.denied.has('camera') ? done({ errorCode: 'others' }) : answer(options, done),
    };
}

function permissions(phone) {
    const statusOf = async (name) =>
        [...phone.denied].some((denied) => name.toLowerCase().includes(denied)) ? 'blocked' : 'granted';
    return {
        check: statusOf,
        request: statusOf,
        shouldShowRequestRationale: async () => false,
        openSettings: async () => void phone.opened.push('settings'),
    };
}

const share = (phone) => ({
    ...constants({}),
    isBase64File: async () => false,
    async open({ urls, url = urls[0] }) {
        if (phone.cancels) return { success: false, message: 'CANCELED' };
        // On Android a file in the documents folder becomes a null address, with no error.
        const isReadable = phone.platform === 'ios' || (url.includes(CACHE) && !url.includes(DOCUMENTS));
        phone.shared.push({
            name: decodeURIComponent(url.split('/').at(-1)),
            bytes: isReadable ? phone.disk.read(url) : null,
        });
        return { success: true, message: '' };
    },
});

function notifications(phone) {
    const settings = async () => ({
        authorizationStatus: phone.denied.has('notifications') ? 0 : 1,
        android: {},
        ios: {},
    });
    return {
        ...constants({ ANDROID_API_LEVEL: 36 }),
        getNotificationSettings: settings,
        requestPermission: settings,
        createChannel: async () => {},
        displayNotification: async (notification) =>
            void phone.notifications.set(notification.id, notification),
        getDisplayedNotifications: async () =>
            [...phone.notifications].map(([id, notification]) => ({ id, notification })),
        cancelDisplayedNotificationsWithIds: async (ids) =>
            ids.forEach((id) => phone.notifications.delete(id)),
        cancelAllNotificationsWithIds: async (...args) =>
            args.find(Array.isArray).forEach((id) => phone.notifications.delete(id)),
        getInitialNotification: async () => null,
        setBadgeCount: async (count) => void (phone.badge = count),
    };
}

const backgroundFetch = (phone) => ({
    configure: async () => void (phone.isWakeable = true),
    stop: async () => void (phone.isWakeable = false),
    finish: (taskId) => void phone.finishedTasks.push(taskId),
});

function system(phone) {
    const linking = {
        getInitialURL: async () => phone.initialUrl,
        openURL: async (url) => void phone.opened.push(url),
    };
    const version = { major: 0, minor: 86, patch: 3 };
    return {
        AppState: {
            ...constants({ initialAppState: 'active' }),
            getCurrentAppState: (done) => done({ app_state: 'active' }),
        },
        DeviceEventManager: { invokeDefaultBackPressHandler: () => void phone.opened.push('home screen') },
        DeviceInfo: constants({ Dimensions: { window: phone.screen, screen: phone.screen } }),
        IntentAndroid: linking,
        LinkingManager: linking,
        PlatformConstants: constants({
            isTesting: true,
            reactNativeVersion: version,
            Version: 36,
            osVersion: '18.0',
        }),
    };
}

export const networkStateOf = ({ isUp }) => ({ type: isUp ? 'wifi' : 'none', isConnected: isUp });

/** Every native module, by its registered name. */
export const nativeModules = (phone, emit) => ({
    ...system(phone),
    ImagePicker: imagePicker(phone),
    Networking: networking(phone, emit),
    NotifeeApiModule: notifications(phone),
    ReactNativeBlobUtil: blobUtil(phone),
    RNAsyncStorage: asyncStorage(phone),
    RNBackgroundFetch: backgroundFetch(phone),
    RNCClipboard: { setString: (text) => void (phone.clipboard = text) },
    RNCDatePicker: {
        open: async () => phone.picks.shift() ?? { action: 'dismissedAction' },
        dismiss: async () => {},
    },
    RNCImageCropPicker: { openCropper: () => Promise.reject(refusal('E_PICKER_CANCELLED')) },
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: { configure() {}, getCurrentState: async () => networkStateOf(phone.network) },
    RNCTimePicker: {},
    RNDocumentPicker: documentPicker(phone),
    RNKeychainManager: keychain(phone),
    RNPermissions: permissions(phone),
    RNShare: share(phone),
    VideoDecoderInfoModule: {},
    VideoManager: {},
    WebSocketModule: webSockets(phone, emit),
});
