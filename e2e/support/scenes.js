import { buildDemo } from '../../server/demo/build.js';
import { SAMPLE_PASSWORD } from '../../server/demo/client.js';
import { loadFolder } from '../../server/platform/loadFolder.js';
import { readSettings } from '../../server/platform/settings.js';
import { pseudoLocales } from '../../server/testing/pseudoLanguages.js';
import { launchBrowser, openVisitor } from './browser.js';
import { setDeviceLanguage, stillness } from './inPage.js';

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

/** Gives a visitor `settle()`, which waits for the page to rest, and ways to change its device while a scene stands. */
function onStage(visitor) {
    const { page } = visitor;
    const calls = new Map();
    page.on('request', (request) => {
        if (['xhr', 'fetch'].includes(request.resourceType()))
            calls.set(
                request,
                request
                    .response()
                    .catch(() => {})
                    .then(() => calls.delete(request)),
            );
    });
    page.on('domcontentloaded', () => calls.clear());
    async function settle() {
        do {
            await Promise.all(calls.values());
            await page.evaluate(stillness);
        } while (calls.size > 0);
    }
    return {
        ...visitor,
        settle,
        resize: (viewport) => page.setViewportSize(viewport).then(settle),
        wear: (colorScheme) => page.emulateMedia({ colorScheme }).then(settle),
        async speak(code) {
            // A catalogue has to be fetched once, also for a scene that is offline.
            await page.route(
                '**/languages/*',
                async (route) => route.fulfill({ json: await (await fetch(route.request().url())).json() }),
                { times: 1 },
            );
            await page.evaluate(setDeviceLanguage, code);
            await page.locator(`html[lang="${code}"]`).waitFor({ state: 'attached' });
            await settle();
        },
    };
}

/**
 * Serves the sample company. `show(scene, viewport, look)` opens a scene in English and passes its visitor to `look`.
 * What the catalogues of `languages` lack is filled with made-up words.
 */
export async function openStage(languages = []) {
    const locales = languages.length > 0 ? pseudoLocales(languages) : undefined;
    const [{ app, cast }, browser] = await Promise.all([
        buildDemo(readSettings({ memory: true, locales }, {})),
        launchBrowser(),
    ]);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const devices = new Map();

    async function deviceAfterSignIn(person) {
        const visitor = await openVisitor(browser, url, { serviceWorkers: 'block' });
        await visitor.signIn(person);
        const { origins } = await visitor.context.storageState({ indexedDB: true });
        await visitor.context.close();
        return { origins, cookies: [] };
    }

    /** Each scene starts from a copy of its person's device, with a session of its own. */
    async function visitAs(person, viewport) {
        if (person && !devices.has(person)) devices.set(person, deviceAfterSignIn(person));
        const storageState = await devices.get(person);
        const visitor = await openVisitor(browser, url, { viewport, storageState, serviceWorkers: 'block' });
        if (person)
            await visitor.context.request.post(`${url}/auth/login`, {
                headers: { 'x-token-mode': 'cookie' },
                data: { email: person.email, password: SAMPLE_PASSWORD },
            });
        return onStage(visitor);
    }

    async function show({ as, path = as ? 'feed' : '', open }, viewport, look) {
        const visitor = await visitAs(cast.people[as], viewport);
        const heading = visitor.page.getByRole('heading').first();
        try {
            await visitor.go(path);
            await heading.waitFor();
            await open?.(visitor, cast);
            await heading.waitFor();
            await visitor.role('progressbar', 'Loading').first().waitFor({ state: 'hidden' });
            await visitor.settle();
            return await look(visitor);
        } finally {
            await visitor.context.close();
        }
    }
    return { show, languages: app.ctx.languages, close: () => Promise.all([browser.close(), app.close()]) };
}
