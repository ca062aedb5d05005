import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { root } from '../lib/run.js';
import { APP, autolinked, bundle, codegen, compile, OUTPUT, PLATFORMS, releaseBundle } from './tools.js';

function scratch(name, text) {
    const path = join(OUTPUT, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, text);
    return path;
}

const packageAt = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
const specs = Object.values(await autolinked()).flatMap(
    ({ root }) => packageAt(root).codegenConfig?.name ?? [],
);

for (const platform of PLATFORMS) {
    test(`hermesc compiles the ${platform} bundle`, () =>
        assert.doesNotReject(compile(releaseBundle(platform))));

    test(`codegen writes the ${platform} glue of every library`, async () => {
        const output = join(OUTPUT, `codegen-${platform}`);
        rmSync(output, { recursive: true, force: true });
        await codegen(platform, APP, output);
        const written = readdirSync(output, { recursive: true }).join('\n');
        assert.deepEqual(
            specs.filter((name) => !written.includes(name)),
            [],
        );
    });
}

test('Metro refuses a module that only a browser has', async () => {
    scratch('faulty/part.web.js', 'export default 1;');
    const entry = scratch('faulty/entry.js', "import './part';");
    await assert.rejects(bundle('ios', entry, `${entry}.out`), /Unable to resolve module \.\/part/);
});

test('hermesc refuses syntax that Hermes lacks', () =>
    assert.rejects(compile(scratch('faulty/syntax.js', 'with (Math) { max(1); }')), /with statement/));

test('codegen refuses a spec that it cannot read', async () => {
    const codegenConfig = { name: 'FaultySpec', type: 'modules', jsSrcsDir: '.' };
    const folder = dirname(scratch('spec/package.json', JSON.stringify({ name: 'faulty', codegenConfig })));
    scratch(
        'spec/NativeFaulty.js',
        "export interface Spec extends TurboModule { run(): Unknown }\nexport default TurboModuleRegistry.get<Spec>('Faulty');",
    );
    await assert.rejects(codegen('android', folder, join(folder, 'out')), ({ stdout }) =>
        /Unrecognized generic type 'Unknown'/.test(stdout),
    );
});

test('lint refuses what Hermes lacks', async () => {
    const eslint = new ESLint({ cwd: root });
    for (const code of [
        '[].toSorted()',
        'Object.groupBy([], String)',
        'new Intl.RelativeTimeFormat()',
        'new Intl.NumberFormat().formatToParts(1)',
        "new Intl.NumberFormat('en', { notation: 'compact' })",
        "new Intl.NumberFormat('en', { signDisplay: 'always' })",
        'structuredClone({})',
        'new TextDecoder()',
        'crypto.randomUUID()',
        "new URL('hrhub://app')",
        'window.location',
    ]) {
        const [{ messages }] = await eslint.lintText(`${code};`, { filePath: join(APP, 'src/faulty.js') });
        assert.match(messages[0]?.message ?? `${code} passed`, /Hermes does not have|is not defined/);
    }
});
