import { MAX_UPLOAD_BYTES, MEGABYTE } from '../../rules/files.js';

/*
 * What each library, as this app uses it, needs of the native projects. `android` lists the permissions that
 * may end up in the app, whoever declares them; `ios` lists Info.plist keys, each with a value it must hold.
 */
const NEEDS = {
    'react-native': { android: ['INTERNET'], ios: { NSLocalNetworkUsageDescription: '' } },
    '@react-native-community/netinfo': { android: ['ACCESS_NETWORK_STATE'] },
    '@react-native-vector-icons/fontawesome5': { ios: { UIAppFonts: 'FontAwesome5_Solid.ttf' } },
    'react-native-background-fetch': {
        android: ['RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'],
        ios: { UIBackgroundModes: 'fetch', BGTaskSchedulerPermittedIdentifiers: 'com.transistorsoft.fetch' },
        appDelegate: 'TSBackgroundFetch.sharedInstance().didFinishLaunching()',
    },
    'react-native-blob-util': { android: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'] },
    'react-native-image-crop-picker': { appDelegate: 'self.window = window' },
    'react-native-image-picker': {
        android: ['CAMERA'],
        mainActivity: `EXTRA_SIZE_LIMIT, ${(MAX_UPLOAD_BYTES.media / MEGABYTE) * 0.95}L * 1024 * 1024`,
        ios: {
            NSCameraUsageDescription: '',
            NSMicrophoneUsageDescription: '',
            NSPhotoLibraryUsageDescription: '',
        },
    },
    'react-native-notify-kit': { android: ['POST_NOTIFICATIONS', 'VIBRATE', 'WAKE_LOCK'] },
    'react-native-screens': { mainActivity: 'fragmentFactory = RNScreensFragmentFactory()' },
    // The share sheet offers Save Image, and iOS ends an app that has no reason on file.
    'react-native-share': { ios: { NSPhotoLibraryAddUsageDescription: '' } },
    'react-native-vision-camera': { android: ['CAMERA'], ios: { NSCameraUsageDescription: '' } },
};

/** One kind of need, for React Native and every linked library that has it. */
export const needsOf = (libraries, kind) =>
    ['react-native', ...Object.keys(libraries)].flatMap((name) => NEEDS[name]?.[kind] ?? []);
