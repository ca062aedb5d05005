import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { needsOf } from './needs.js';
import { broken, captures, linkingFaults } from './project.js';

export const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const BUILD = 'android/app/build.gradle';
export const SETTINGS = 'android/settings.gradle';
export const ACTIVITY = 'android/app/src/main/java/app/hrhub/MainActivity.kt';
export const BACKUP_RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';

const RESOURCES = 'android/app/src/main/res';
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const LISTS = ['uses-permission', 'uses-feature', 'intent-filter', 'exclude'];

const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name) => LISTS.includes(name),
});

const permissionsIn = (xml) =>
    (parser.parse(xml).manifest['uses-permission'] ?? []).map((entry) => ({
        ...entry,
        name: entry.name.replace('android.permission.', ''),
    }));

/** The permissions that the build's merger leaves, from the app's manifest and the libraries' own. */
function mergedPermissions({ read, exists, libraries }) {
    const own = permissionsIn(read(MANIFEST));
    const theirs = Object.values(libraries)
        .map(({ root }) => join(root, 'android/src/main/AndroidManifest.xml'))
        .filter(exists)
        .flatMap((path) => permissionsIn(read(path)));
    const byName = new Map([...theirs, ...own].map((entry) => [entry.name, entry]));
    return [...byName.values()].filter(({ node }) => node !== 'remove');
}

function permissionClaims(project) {
    const needed = needsOf(project.libraries, 'android');
    const merged = mergedPermissions(project);
    return [
        ...needed.map((name) => [merged.some((entry) => entry.name === name), `${name} is missing.`]),
        ...merged.map(({ name }) => [needed.includes(name), `${name} is declared, and nothing needs it.`]),
        ...merged
            .filter(({ name }) => name.endsWith('_STORAGE'))
            .map(({ name, maxSdkVersion }) => [maxSdkVersion === '29', `${name} must end at SDK 29.`]),
    ];
}

function manifestClaims({ read }) {
    const { application, 'uses-feature': features } = parser.parse(read(MANIFEST)).manifest;
    const { activity, allowBackup, dataExtractionRules, usesCleartextTraffic } = application;
    const rules = parser.parse(read(BACKUP_RULES))['data-extraction-rules'];
    const excludesAll = (section) =>
        BACKUP_DOMAINS.every((name) => rules[section]?.exclude.some(({ domain }) => domain === name));
    return [
        // The Gradle plugin fills this placeholder with false for a release.
        [
            usesCleartextTraffic === '${usesCleartextTraffic}' &&
                !application.networkSecurityConfig &&
                !read(BUILD).includes('usesCleartextTraffic'),
            'A release may allow cleartext.',
        ],
        [!application.debuggable, 'A release is debuggable.'],
        [
            allowBackup === 'false' &&
                dataExtractionRules === '@xml/data_extraction_rules' &&
                ['cloud-backup', 'device-transfer'].every(excludesAll),
            'Saved data can leave the phone in a backup or a transfer.',
        ],
        [
            activity.launchMode === 'singleTask' &&
                activity['intent-filter'].some(({ data }) => data?.scheme === 'hrhub'),
            'hrhub:// links do not reach the running app.',
        ],
        ...features.map(({ name, required }) => [required === 'false', `${name} must be optional.`]),
    ];
}

function gradleClaims({ read, exists }) {
    const build = read(BUILD);
    const paths = [
        ...captures(read(SETTINGS), /includeBuild\(["'](.+?)["']\)/g).map((path) => join('android', path)),
        ...['reactNativeDir', 'codegenDir', 'cliFile', 'hermesCommand'].map((name) => {
            const [path = `(${name})`] = captures(build, new RegExp(`^ *${name} = .*?"(.+?)"`, 'gm'));
            return join('android/app', path.replace('$rootDir', '..').replace('%OS-BIN%', 'linux64-bin'));
        }),
    ];
    const [release] = captures(build, /buildTypes \{.*?release \{(.*?)^ {4}\}/gms);
    const [releaseKey] = captures(build, /signingConfigs \{.*?release \{(.*?)^ {4}\}/gms);
    return [
        ...paths.map((path) => [exists(path), `Gradle names ${path}, which does not exist.`]),
        [!/signingConfigs\.debug|initWith/.test(release), 'A release is signed with the debug key.'],
        [!/(storeFile file\(|Password )["']/.test(releaseKey), 'The release key is in the repository.'],
    ];
}

function codeClaims({ read, exists, libraries, source }) {
    const { name } = JSON.parse(read('app.json'));
    return [
        ...[...needsOf(libraries, 'mainActivity'), `"${name}"`].map((line) => [
            read(ACTIVITY).includes(line),
            `MainActivity lacks ${line}.`,
        ]),
        ...captures(source, /smallIcon: '(\w+)'/g).map((icon) => [
            exists(`${RESOURCES}/drawable-xxhdpi/${icon}.png`),
            `The notification icon ${icon} does not exist.`,
        ]),
    ];
}

/** What is wrong with the Android project, in words. */
export const androidFaults = (project) => [
    ...linkingFaults(project, 'android'),
    ...broken([permissionClaims, manifestClaims, gradleClaims, codeClaims].flatMap((of) => of(project))),
];
