import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { root } from '../lib/run.js';

export const PLATFORMS = ['android', 'ios'];
export const APP = join(root, 'app');
export const OUTPUT = join(root, 'node_modules/.cache/hr-hub-native');

const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

const execute = (program, args) => promisify(execFile)(program, args, { cwd: APP, maxBuffer: 2 ** 28 });

const reactNative = (...args) =>
    execute(process.execPath, [join(root, 'node_modules/react-native/cli.js'), ...args]);

export const releaseBundle = (platform) => join(OUTPUT, `${platform}.bundle.js`);

/** Makes a release bundle with Metro, and its source map beside it. */
export function bundle(platform, entry, output) {
    mkdirSync(OUTPUT, { recursive: true });
    return reactNative(
        'bundle',
        ...['--platform', platform, '--dev', 'false', '--entry-file', entry],
        ...['--bundle-output', output, '--sourcemap-output', `${output}.map`],
        // Gradle and Xcode leave minifying to hermesc.
        ...['--minify', 'false'],
    );
}

export const compile = (path) =>
    execute(join(root, 'node_modules/hermes-compiler/hermesc', HERMESC[process.platform]), [
        '-w',
        '-emit-binary',
        ...['-out', `${path}.hbc`, path],
    ]);

/** Generates the native glue of a project's libraries, as Gradle and CocoaPods do. */
export const codegen = (platform, project, output) =>
    reactNative('codegen', '--platform', platform, '--path', project, '--outputPath', output);

/** What autolinking finds: `{ [library]: { root, platforms: { android, ios } } }`. */
export const autolinked = async () => JSON.parse((await reactNative('config')).stdout).dependencies;
