import { findChromium } from './lib/browser.js';
import { filesIn } from './lib/files.js';
import { startPostgres } from './lib/postgres.js';
import { ensureBuilt, ensureInstalled } from './lib/ready.js';
import { run } from './lib/run.js';

const tool = (...args) => run('npm', ['exec', '--', ...args]);

function nodeTests(folders, env, ...flags) {
    const files = filesIn(...folders).filter((file) => file.endsWith('.test.js'));
    run(process.execPath, ['--test', '--test-reporter=spec', ...flags, ...files], {
        env: { ...process.env, ...env },
    });
}

const STAGES = {
    lint() {
        tool('eslint', '--max-warnings=0', '.');
        tool('prettier', '--check', '--log-level=warn', '.');
    },
    server: () => nodeTests(['rules', 'server']),
    async postgres() {
        const postgres = await startPostgres();
        try {
            nodeTests(['server'], { HR_HUB_TEST_POSTGRES: postgres.url });
        } finally {
            postgres.stop();
        }
    },
    app: () => tool('jest', '--config', 'app/jest.config.js'),
    browser: async () => nodeTests(['e2e'], { CHROMIUM: await findChromium() }, '--test-concurrency=2'),
};

const asked = process.argv.slice(2);
ensureInstalled();
await ensureBuilt();
for (const name of asked.length > 0 ? asked : ['lint', 'server', 'app', 'browser']) {
    console.log(`\n== ${name}`);
    await STAGES[name]();
}
