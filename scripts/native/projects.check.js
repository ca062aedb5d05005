import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTIVITY, androidFaults, BACKUP_RULES, BUILD, MANIFEST, SETTINGS } from './android.js';
import { DELEGATE, INFO, iosFaults, PODFILE, SCENE, XCODE_PROJECT } from './ios.js';
import { readProject, withEdit } from './project.js';

const project = await readProject();

const permission = (name) => `<uses-permission android:name="android.permission.${name}" />`;
const key = (name) => new RegExp(`<key>${name}</key>\\s*<(string|array)>.*?</\\1>`, 's');
const edit = (...change) => withEdit(project, ...change);
const using = (code) => ({ ...project, source: code + project.source });
const unlinked = {
    ...project,
    libraries: { ...project.libraries, 'react-native-pdf': { root: '', platforms: {} } },
};

const ANDROID_FAULTS = [
    [/react-native-pdf does not autolink/, unlinked],
    [/CAMERA is missing/, edit(MANIFEST, permission('CAMERA'), '')],
    [/RECORD_AUDIO is declared/, edit(MANIFEST, '<application', `${permission('RECORD_AUDIO')}$&`)],
    [/SCHEDULE_EXACT_ALARM is declared/, edit(MANIFEST, /.*SCHEDULE_EXACT_ALARM.*/, '')],
    [/READ_EXTERNAL_STORAGE must end/, edit(MANIFEST, /.*READ_EXTERNAL_STORAGE.*/, '')],
    [/camera must be optional/, edit(MANIFEST, 'required="false"', 'required="true"')],
    [/cleartext/, edit(MANIFEST, '${usesCleartextTraffic}', 'true')],
    [/debuggable/, edit(MANIFEST, '<application', '$& android:debuggable="true"')],
    [/backup/, edit(MANIFEST, 'allowBackup="false"', 'allowBackup="true"')],
    [/transfer/, edit(BACKUP_RULES, /<device-transfer>.*<\/device-transfer>/s, '')],
    [/links/, edit(MANIFEST, 'scheme="hrhub"', 'scheme="other"')],
    [/gradle-plugin, which does not exist/, edit(SETTINGS, '../../', '../')],
    [/hermesCommand/, edit(BUILD, 'hermesCommand', '// $&')],
    [/debug key/, edit(BUILD, 'signingConfigs.release', 'signingConfigs.debug')],
    [/key is in the repository/, edit(BUILD, 'file(releaseKeystore)', 'file("release.jks")')],
    [/MainActivity lacks fragmentFactory/, edit(ACTIVITY, /.*fragmentFactory =.*/, '')],
    [/MainActivity lacks EXTRA_SIZE_LIMIT/, edit(ACTIVITY, '95L', '950L')],
    [/icon ic_absent/, using("smallIcon: 'ic_absent'")],
];

const IOS_FAULTS = [
    [/react-native-pdf does not autolink/, unlinked],
    [/NSMicrophoneUsageDescription is missing/, edit(INFO, key('NSMicrophoneUsageDescription'), '')],
    [/UIAppFonts is missing/, edit(INFO, key('UIAppFonts'), '')],
    [
        /UIBackgroundModes is missing or wrong/,
        edit(INFO, '<string>fetch</string>', '$&<string>audio</string>'),
    ],
    [
        /NSContactsUsageDescription is declared/,
        edit(INFO, '<dict>', '$&<key>NSContactsUsageDescription</key><string>x</string>'),
    ],
    [/cleartext/, edit(INFO, /(NSAllowsArbitraryLoads<\/key>\s*)<false/, '$1<true')],
    [/dark/, edit(INFO, '<dict>', '<dict><key>UIUserInterfaceStyle</key><string>Light</string>')],
    [/links/, edit(INFO, '<string>hrhub</string>', '')],
    [/absent.rb, which does not exist/, edit(PODFILE, 'setup.rb', 'absent.rb')],
    [/lacks the CONTACTS handler/, using('PERMISSIONS.IOS.CONTACTS;')],
    [/SIRI handler is built/, edit(PODFILE, 'setup_permissions([', "$&'Siri', ")],
    [/Xcode 27 refuses/, edit(PODFILE, /^ +raise_resource_bundles.*/m, '')],
    [/does not name the scene delegate/, edit(INFO, 'UIApplicationSceneManifest', 'Other')],
    [/SceneDelegate is not compiled/, edit(XCODE_PROJECT, /.*SceneDelegate.swift in Sources \*\/,/, '')],
    [/SceneDelegate lacks RCTLinkingManager/, edit(SCENE, 'RCTLinkingManager', 'Other')],
    [/SceneDelegate lacks launchOptions/, edit(SCENE, /.*launchOptions\[.url\].*/, '')],
    [/AppDelegate lacks self.window/, edit(DELEGATE, 'self.window = window', '')],
    [/AppDelegate lacks TSBackgroundFetch/, edit(DELEGATE, /.*didFinishLaunching\(\)/, '')],
];

for (const [name, faultsOf, faults] of [
    ['Android', androidFaults, ANDROID_FAULTS],
    ['iOS', iosFaults, IOS_FAULTS],
]) {
    test(`the ${name} project declares what its libraries need, and no more`, () =>
        assert.deepEqual(faultsOf(project), []));

    test(`each of ${faults.length} faults put into the ${name} project is reported`, () => {
        for (const [message, faulty] of faults) assert.match(faultsOf(faulty).join('\n'), message);
    });
}
