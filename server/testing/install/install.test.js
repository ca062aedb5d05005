import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { root } from '../../../scripts/lib/run.js';
import { emptyPlace } from '../contents.js';
import { environmentOf, startListening } from '../process.js';

const run = promisify(execFile);
const require = createRequire(import.meta.url);
const folder = (await emptyPlace(null)).data;

/** Offers the checkout's compiled SQLite addon as a prebuilt one, which saves each install two minutes. */
async function offerAddon() {
    const manifest = require.resolve('better-sqlite3/package.json');
    const name = `better-sqlite3-v${require(manifest).version}-node-v${process.versions.modules}-${process.platform}-${process.arch}`;
    await run('tar', ['-czf', join(folder, `${name}.tar.gz`), 'build/Release/better_sqlite3.node'], {
        cwd: dirname(manifest),
    });
    return { npm_config_better_sqlite3_local_prebuilds: folder };
}

const env = { ...process.env, ...(await offerAddon()) };
const npm = (cwd, ...args) =>
    run('npm', [...args, '--no-audit', '--no-fund', '--prefer-offline'], { cwd, env });

/** The URL of a repository of its own with the checkout as it is now, committed or not. */
async function commitCheckout() {
    const repository = join(folder, 'hr-hub.git');
    const git = (...args) =>
        run('git', [`--git-dir=${repository}`, `--work-tree=${root}`, ...args], { cwd: root });
    await git('init');
    await git('add', '--all');
    await git(
        '-c',
        'user.name=Test',
        '-c',
        'user.email=test@example.com',
        'commit',
        '--no-gpg-sign',
        '-qm',
        'Test',
    );
    return `git+${pathToFileURL(repository)}`;
}

async function assertServes(source, name, ...flags) {
    const prefix = join(folder, name);
    await mkdir(prefix);
    await npm(prefix, 'install', '--prefix', prefix, ...flags, source);
    const installed = await readdir(prefix, { recursive: true });
    assert.deepEqual(
        installed.filter((path) => /node_modules\/(@?react(-native)?|metro|vite)$/.test(path)),
        [],
    );

    // The sample company uses every library that the server loads late: images, PDFs and tables.
    const program = join(
        prefix,
        installed.find((path) => /(^|\.)bin\/hr-hub$/.test(path)),
    );
    const server = await startListening([program, 'serve', '--demo'], { env: environmentOf({ port: 0 }) });
    try {
        const page = await (await fetch(`${server.url}/app/`)).text();
        const script = await fetch(server.url + /src="(\/app\/assets\/[^"]+\.js)"/.exec(page)[1]);
        assert.match(script.headers.get('content-type'), /javascript/);
        assert.equal((await fetch(`${server.url}/health`)).status, 200);
    } finally {
        await server.stop();
    }
}

describe('installed outside the checkout, hr-hub serves its browser app', { concurrency: true }, () => {
    test('from a packed file', async () => {
        const { stdout } = await npm(root, 'pack', '--silent', '--pack-destination', folder);
        await assertServes(join(folder, stdout.trim().split('\n').at(-1)), 'packed', '--global');
    });

    test('from a git URL', async () => assertServes(await commitCheckout(), 'git'));
});
