import { buildDemo } from '../../server/demo/build.js';
import { loadFolder } from '../../server/platform/loadFolder.js';
import { readSettings } from '../../server/platform/settings.js';
import { launchBrowser, openVisitor } from './browser.js';

/**
 * Every screen worth looking at, in the sample company. Each file in scenes/ exports `scenes`, by name:
 * `{ as?, path?, open?(visitor, cast) }`, where `as` is a first name from the roster.
 */
export const allScenes = async () =>
    Object.assign(
        {},
        ...[...(await loadFolder(new URL('../scenes/', import.meta.url))).values()].map(
            ({ scenes }) => scenes,
        ),
    );

/** Serves the sample company. `show(scene, viewport, look)` opens a scene and passes its visitor to `look`. */
export async function openStage() {
    const [{ app, cast }, browser] = await Promise.all([
        buildDemo(readSettings({ memory: true }, {})),
        launchBrowser(),
    ]);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    async function show({ as, path, open }, viewport, look) {
        const visitor = await openVisitor(browser, url, { viewport, serviceWorkers: 'block' });
        try {
            await (as ? visitor.signIn(cast.people[as], undefined, path) : visitor.go(path ?? ''));
            await open?.(visitor, cast);
            await visitor.page.getByRole('heading').first().waitFor();
            await visitor.role('progressbar', 'Loading').first().waitFor({ state: 'hidden' });
            // Pictures and animations report nothing when they finish.
            await visitor.page.waitForTimeout(500);
            return await look(visitor);
        } finally {
            await visitor.context.close();
        }
    }
    return { show, close: () => Promise.all([browser.close(), app.close()]) };
}
