import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import axe from 'axe-core';
import { PHONE } from './support/browser.js';
import { allScenes, openStage } from './support/scenes.js';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };
const LARGE_TEXT = 1.5;

const stage = await openStage();
after(stage.close);

async function seriousFindings(page) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Runs in the page: the text and controls that stick out of the window sideways, where nothing scrolls to them. */
function stickingOut() {
    const scrollsSideways = (element) =>
        element &&
        (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"], input, textarea, button')]
        .filter(
            (element) => !element.closest('[aria-hidden="true"]') && !scrollsSideways(element.parentElement),
        )
        .filter((element) => {
            const { left, right, width } = element.getBoundingClientRect();
            return width > 0 && (left < -1 || right > window.innerWidth + 1);
        })
        .map((element) => element.ariaLabel ?? element.textContent);
}

/** Runs in the page: enlarges text as a phone's font setting does. Icons are hidden from this, and keep their size. */
function enlargeText(factor) {
    const texts = [...document.querySelectorAll('[dir="auto"]')].filter(
        (text) => !text.closest('[aria-hidden="true"], [role="tab"]'),
    );
    const sizes = texts.map((text) =>
        ['fontSize', 'lineHeight'].map((name) => parseFloat(getComputedStyle(text)[name])),
    );
    texts.forEach(
        ({ style }, index) =>
            ([style.fontSize, style.lineHeight] = sizes[index].map((size) => `${size * factor}px`)),
    );
}

async function overflowAt(page, viewport) {
    await page.setViewportSize(viewport);
    // Layout that is measured in JavaScript takes a few frames to follow.
    for (let tries = 0; ; tries++) {
        const found = await page.evaluate(stickingOut);
        if (found.length === 0 || tries === 20) return found;
        await page.waitForTimeout(100);
    }
}

const scenes = Object.entries(await allScenes());

describe(
    'every screen passes axe, and fits a small phone, a tablet and large text',
    { concurrency: 2 },
    () => {
        for (const [name, scene] of scenes) {
            test(name, () =>
                stage.show(scene, PHONE, async ({ page, faults }) => {
                    const found = {
                        axe: await seriousFindings(page),
                        small: await overflowAt(page, SMALL_PHONE),
                        tablet: await overflowAt(page, TABLET),
                    };
                    await page.evaluate(enlargeText, LARGE_TEXT);
                    found.largeText = await overflowAt(page, PHONE);
                    assert.deepEqual(
                        { ...found, faults },
                        { axe: [], small: [], tablet: [], largeText: [], faults: [] },
                    );
                }),
            );
        }
    },
);
