import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { after, describe, test } from 'node:test';
import axe from 'axe-core';
import { DESK, PHONE } from './support/browser.js';
import { enlargeText, layoutFaults } from './support/inPage.js';
import { allScenes, openStage } from './support/scenes.js';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };
const LARGE_TEXT = 1.5;

// Each language starts at the width where the last one ended.
const TOUR = { de: [PHONE, SMALL_PHONE, TABLET, DESK], ar: [DESK, SMALL_PHONE, PHONE] };

const stage = await openStage(Object.keys(TOUR));
after(stage.close);

async function seriousFindings(page, options) {
    const { violations } = await page.evaluate(
        (given) => window.axe.run({ resultTypes: ['violations'], ...given }),
        options,
    );
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

async function faultsOf({ page, faults, resize, wear, speak, settle }) {
    const found = [];
    const note = (where, findings) => found.push(...findings.map((finding) => `${where}: ${finding}`));
    await page.evaluate(axe.source);
    note('light', await seriousFindings(page));
    await wear('dark');
    note('dark', await seriousFindings(page, { runOnly: ['color-contrast', 'link-in-text-block'] }));
    for (const [code, viewports] of Object.entries(TOUR)) {
        const messages = Object.values(stage.languages.named(code).app);
        await speak(code);
        for (const viewport of viewports) {
            if (viewport.width !== page.viewportSize().width) await resize(viewport);
            note(`${code} at ${viewport.width}`, await page.evaluate(layoutFaults, messages));
        }
    }
    await page.evaluate(enlargeText, LARGE_TEXT);
    await settle();
    note('large text', await page.evaluate(layoutFaults, []));
    return [...found, ...faults];
}

const scenes = Object.entries(await allScenes());

describe(
    'every screen passes axe in both themes, and fits in German, in Arabic and in large text',
    { concurrency: Math.min(4, availableParallelism()) },
    () => {
        for (const [name, scene] of scenes)
            test(name, async () => assert.deepEqual(await stage.show(scene, PHONE, faultsOf), []));
    },
);
