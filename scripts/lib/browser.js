import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { run } from './run.js';

const onPath = (name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name));

/** The Chromium named by `CHROMIUM`, or on the PATH, or else Playwright's own, installed on first use. */
export async function findChromium() {
    const { chromium } = await import('playwright-core');
    const candidates = [
        process.env.CHROMIUM,
        ...['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath),
        chromium.executablePath(),
    ];
    const installed = candidates.find((path) => path && existsSync(path));
    if (!installed) run('npm', ['exec', '--', 'playwright-core', 'install', 'chromium']);
    return installed ?? chromium.executablePath();
}
