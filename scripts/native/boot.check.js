import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startHub } from '../../server/testing/hub.js';
import { boot, readBundle, unusedLibraries } from './boot.js';
import { autolinked, PLATFORMS, releaseBundle } from './tools.js';

const hub = await startHub();
const employee = await (await hub.company()).admin.get('/me');
await hub.close();
const server = 'https://hr.example.com';

async function booted(t, ...args) {
    const app = await boot(...args);
    t.after(app.stop);
    return app;
}

for (const platform of PLATFORMS) {
    const bundle = readBundle(releaseBundle(platform));

    test(`the ${platform} bundle boots, and asks for its server`, async (t) => {
        const app = await booted(t, bundle, platform);
        const isShown = await app.shows('Server address');
        assert.deepEqual(app.errors, []);
        assert.ok(isShown, app.text());
    });

    test(`the ${platform} bundle starts offline for an admin, and mounts each screen that takes no id`, async (t) => {
        const app = await booted(t, bundle, platform, { server, signIn: { employee } });
        const isShown = await app.shows('Profile');
        assert.deepEqual(app.errors, []);
        assert.ok(isShown, app.text());

        const { navigationRef } = app.exportsOf('navigation/subjects.js');
        const screens = app.exportsOf('navigation/routeTable.js').screensFor({ status: 'member', employee });
        for (const { name, tab } of screens.filter(({ path }) => path && !path.includes(':'))) {
            navigationRef.reset({
                routes: [{ name: 'Home', params: { screen: tab && name } }, ...(tab ? [] : [{ name }])],
            });
            await app.settle();
            await app.settle();
            assert.deepEqual([navigationRef.getCurrentRoute().name, ...app.errors], [name]);
        }
    });
}

test('every linked library is used, and one that is not is reported', async () => {
    const [{ modules }, libraries] = [readBundle(releaseBundle('android')), await autolinked()];
    assert.deepEqual(unusedLibraries({ modules }, libraries), []);
    const without = modules.filter(({ path }) => !path.includes('/react-native-share/'));
    assert.deepEqual(unusedLibraries({ modules: without }, libraries), ['react-native-share']);
});

for (const [fault, code, message] of [
    ['a browser global', 'document.title;', /document is not defined/],
    ['a method that Hermes lacks', '[].toSorted();', /toSorted is not a function/],
]) {
    test(`${fault} in a screen that is not yet open fails the boot`, async (t) => {
        const bundle = readBundle(releaseBundle('ios'));
        const { id } = bundle.modules.find(({ path }) => path.endsWith('/PeopleScreen.js'));
        const faulty = bundle.code.replace(`\n},${id},[`, `\n${code}$&`);
        const app = await booted(t, { ...bundle, code: faulty }, 'ios');
        assert.match(app.errors.join('\n'), message);
    });
}
