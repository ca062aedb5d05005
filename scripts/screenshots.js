import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DESK, PHONE } from '../e2e/support/browser.js';
import { allScenes, openStage } from '../e2e/support/scenes.js';
import { ensureBuilt } from './lib/ready.js';
import { root } from './lib/run.js';

// Pictures the scenes whose names match the argument, at phone and desk width, into screenshots/.
const pattern = new RegExp(process.argv[2] ?? '');
const folder = join(root, 'screenshots');
mkdirSync(folder, { recursive: true });
await ensureBuilt();
const stage = await openStage();
try {
    for (const [name, scene] of Object.entries(await allScenes())) {
        for (const viewport of pattern.test(name) ? [PHONE, DESK] : []) {
            const path = join(folder, `${name}-${viewport.width}.png`);
            await stage.show(scene, viewport, async ({ page, faults }) => {
                await page.screenshot({ path });
                console.log(path, ...faults);
            });
        }
    }
} finally {
    await stage.close();
}
