import plist from 'plist';
import { needsOf } from './needs.js';
import { broken, captures, linkingFaults } from './project.js';

export const INFO = 'ios/HRHub/Info.plist';
export const PODFILE = 'ios/Podfile';
export const DELEGATE = 'ios/HRHub/AppDelegate.swift';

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
        [info.UIUserInterfaceStyle === 'Light', 'System controls may turn dark.'],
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
        ...asked.map((name) => [built.includes(name), `The Podfile lacks the ${name} handler.`]),
        ...built.map((name) => [asked.includes(name), `The ${name} handler is built, and nothing needs it.`]),
    ];
}

function delegateClaims({ read, libraries }) {
    const { name } = JSON.parse(read('app.json'));
    return [...needsOf(libraries, 'appDelegate'), 'RCTLinkingManager.application(', `"${name}"`].map(
        (line) => [read(DELEGATE).includes(line), `AppDelegate lacks ${line}.`],
    );
}

/** What is wrong with the iOS project, in words. */
export const iosFaults = (project) => [
    ...linkingFaults(project, 'ios'),
    ...broken([infoClaims, podfileClaims, delegateClaims].flatMap((of) => of(project))),
];
