import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { DESK, PHONE } from '../e2e/support/browser.js';
import { allScenes, openStage } from '../e2e/support/scenes.js';
import { filesIn } from './lib/files.js';
import { ensureBuilt } from './lib/ready.js';
import { root } from './lib/run.js';

/*
 * `screenshots PATTERN` pictures the scenes whose names match, at phone and desk width, into screenshots/.
 * It takes `--theme dark` and `--language ar`.
 * `screenshots --docs` makes again the pictures that the README and docs/ show.
 */
const {
    positionals: [argument = ''],
    values: { docs: isForDocs = false, theme, language },
} = parseArgs({
    allowPositionals: true,
    options: { docs: { type: 'boolean' }, theme: { type: 'string' }, language: { type: 'string' } },
});
const folder = join(root, isForDocs ? 'docs/images' : 'screenshots');
const pages = ['README.md', ...filesIn('docs').filter((file) => file.endsWith('.md'))];
const isWanted = (scene, file) =>
    isForDocs
        ? pages.some((page) => readFileSync(join(root, page), 'utf8').includes(`images/${file}`))
        : new RegExp(argument).test(scene);

mkdirSync(folder, { recursive: true });
ensureBuilt();
const stage = await openStage(language ? [language] : []);
try {
    for (const [name, scene] of Object.entries(await allScenes())) {
        for (const viewport of [PHONE, DESK]) {
            const file = `${[name, theme, language, viewport.width].filter(Boolean).join('-')}.png`;
            if (!isWanted(name, file)) continue;
            await stage.show(scene, viewport, async ({ page, faults, wear, speak }) => {
                if (theme) await wear(theme);
                if (language) await speak(language);
                await sharp(await page.screenshot())
                    .png({ palette: isForDocs })
                    .toFile(join(folder, file));
                console.log(join(folder, file), ...faults);
            });
        }
    }
} finally {
    await stage.close();
}
