import { availableParallelism } from 'node:os';
import { findChromium } from './lib/browser.js';
import { CLUSTER_CODE, checkCoverage, coverageArgs } from './lib/coverage.js';
import { filesIn } from './lib/files.js';
import { startPostgres } from './lib/postgres.js';
import { ensureBuilt, ensureInstalled } from './lib/ready.js';
import { run } from './lib/run.js';

// These need programs, or minutes, that the other server tests do not, so each is a stage of its own.
const OWN_STAGE = /testing[\\/](cluster|faults|install)[\\/]/;

const tool = (args, env) => run('npm', ['exec', '--', ...args], { env: { ...process.env, ...env } });
const testsIn = (...folders) => filesIn(...folders).filter((file) => file.endsWith('.test.js'));
const serverTests = (...more) => testsIn('server', ...more).filter((file) => !OWN_STAGE.test(file));

/** Runs test files, one for each core. With `cover`, also measures and checks the line coverage of those files. */
function nodeTests(files, { env, cover } = {}) {
    const args = [
        '--test',
        '--test-reporter=spec',
        `--test-concurrency=${Math.min(4, availableParallelism())}`,
        ...files,
    ];
    tool([...(cover ? ['c8', ...coverageArgs(cover)] : []), 'node', ...args], env);
    if (cover) checkCoverage();
}

const STAGES = {
    lint() {
        tool(['eslint', '--max-warnings=0', '.']);
        tool(['prettier', '--check', '--log-level=warn', '.']);
    },
    server: () =>
        nodeTests(serverTests('rules'), { cover: { include: ['server/**'], exclude: CLUSTER_CODE } }),
    async postgres() {
        const postgres = await startPostgres();
        try {
            nodeTests(serverTests(), { env: { HR_HUB_TEST_POSTGRES: postgres.url } });
        } finally {
            postgres.stop();
        }
    },
    cluster: () => nodeTests(testsIn('server/testing/cluster'), { cover: { include: CLUSTER_CODE } }),
    faults: () => nodeTests(testsIn('server/testing/faults')),
    install: () => nodeTests(testsIn('server/testing/install')),
    app: () => tool(['jest', '--config', 'app/jest.config.js']),
    browser: async () => nodeTests(testsIn('e2e'), { env: { CHROMIUM: await findChromium() } }),
};

const asked = process.argv.slice(2);
if (!asked.every((name) => Object.hasOwn(STAGES, name)))
    throw new Error(`The stages are ${Object.keys(STAGES).join(', ')}.`);
ensureInstalled();
ensureBuilt();
for (const name of asked.length > 0 ? asked : ['lint', 'server', 'app', 'browser']) {
    console.log(`\n== ${name}`);
    await STAGES[name]();
}
