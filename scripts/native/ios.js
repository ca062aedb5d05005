import plist from 'plist';
import { needsOf } from './needs.js';
import { broken, captures, linkingFaults } from './project.js';

export const INFO = 'ios/HRHub/Info.plist';
export const PODFILE = 'ios/Podfile';
export const DELEGATE = 'ios/HRHub/AppDelegate.swift';
export const SCENE = 'ios/HRHub/SceneDelegate.swift';
export const XCODE_PROJECT = 'ios/HRHub.xcodeproj/project.pbxproj';

const GRANTS = /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$|^BGTask/;

function infoClaims({ read, libraries }) {
    const info = plist.parse(read(INFO));
    const needed = Object.assign({}, ...needsOf(libraries, 'ios'));
    const holds = (key, value) => (value ? String(info[key]) === value : info[key]?.length > 0);
    const { NSAllowsLocalNetworking, ...exceptions } = info.NSAppTransportSecurity;
    return [
        ...Object.entries(needed).map(([key, value]) => [holds(key, value), `${key} is missing or wrong.`]),
        ...Object.keys(info)
            .filter((key) => GRANTS.test(key))
            .map((key) => [key in needed, `${key} is declared, and nothing needs it.`]),
        [!Object.values(exceptions).some(Boolean), 'A release may allow cleartext.'],
        [!info.UIUserInterfaceStyle, 'The app would not follow the device into the dark theme.'],
        [
            info.CFBundleURLTypes?.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes('hrhub')),
            'hrhub:// links do not reach the app.',
        ],
    ];
}

/** react-native-permissions builds only the handlers that the Podfile names, and rejects a call to any other. */
function podfileClaims({ read, exists, source }) {
    const podfile = read(PODFILE);
    const [list = ''] = captures(podfile, /^setup_permissions\(\[(.*?)\]\)/gms);
    const built = captures(list, /'(\w+)'/g).map((name) => name.toUpperCase());
    const asked = [
        ...captures(source, /PERMISSIONS\.IOS\.(\w+)/g),
        ...captures(source, /\b(?:check|request)(Notifications)\b[^;]*'react-native-permissions'/g),
    ].map((name) => name.replaceAll('_', '').toUpperCase());
    return [
        ...captures(podfile, /^node_require\('(.+)'\)/gm).map((path) => [
            exists(`../node_modules/${path}`),
            `The Podfile names ${path}, which does not exist.`,
        ]),
        [
            /react_native_post_install\(.*^\s+raise_resource_bundles\(installer\)/ms.test(podfile),
            'Resource bundles keep a target that Xcode 27 refuses.',
        ],
        ...asked.map((name) => [built.includes(name), `The Podfile lacks the ${name} handler.`]),
        ...built.map((name) => [asked.includes(name), `The ${name} handler is built, and nothing needs it.`]),
    ];
}

function delegateClaims({ read, libraries }) {
    const { name } = JSON.parse(read('app.json'));
    return [...needsOf(libraries, 'appDelegate'), 'DispatchQueue.main.asyncAfter', `"${name}"`].map(
        (line) => [read(DELEGATE).includes(line), `AppDelegate lacks ${line}.`],
    );
}

/** Built for iOS 27, an app with no scene stops at launch, and one whose scene has no window stays blank. */
function sceneClaims({ read }) {
    const { UIApplicationSceneManifest: manifest } = plist.parse(read(INFO));
    const [scene] = manifest?.UISceneConfigurations?.UIWindowSceneSessionRoleApplication ?? [];
    return [
        [
            scene?.UISceneDelegateClassName === '$(PRODUCT_MODULE_NAME).SceneDelegate',
            'Info.plist does not name the scene delegate.',
        ],
        [
            read(XCODE_PROJECT).includes('SceneDelegate.swift in Sources */,'),
            'SceneDelegate is not compiled.',
        ],
        ...[
            'UIWindow(windowScene:',
            '.windowScene =',
            'launchOptions[.url]',
            'RCTLinkingManager.application(',
        ].map((line) => [read(SCENE).includes(line), `SceneDelegate lacks ${line}.`]),
    ];
}

/** What is wrong with the iOS project, in words. */
export const iosFaults = (project) => [
    ...linkingFaults(project, 'ios'),
    ...broken([infoClaims, podfileClaims, delegateClaims, sceneClaims].flatMap((of) => of(project))),
];
