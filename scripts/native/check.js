import { filesIn } from '../lib/files.js';
import { ensureInstalled } from '../lib/ready.js';
import { run } from '../lib/run.js';
import { bundle, PLATFORMS, releaseBundle } from './tools.js';

ensureInstalled();
for (const platform of PLATFORMS) {
    console.log(`Bundling the ${platform} release.`);
    await bundle(platform, 'index.js', releaseBundle(platform));
}
// Each file checks the real project, and then shows that its checks fail when their faults are put in.
const checks = filesIn('scripts/native').filter((file) => file.endsWith('.check.js'));
run(process.execPath, ['--test', '--test-reporter=spec', '--test-concurrency=2', ...checks]);
