import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { PIN, pairKiosk, searchKiosk, takePhoto } from './flows/kiosk.js';
import { browserSuite } from './support/suite.js';

const { hub, visit } = await browserSuite();
const WELCOME = 'Take your staff photo';

async function openKiosk(admin, prepare) {
    const kiosk = await visit();
    await prepare?.(kiosk.page);
    await kiosk.signIn(admin, undefined, 'console/kiosks/pair');
    await pairKiosk(kiosk);
    return kiosk;
}

test('a photo taken at the kiosk reaches the profile, and the kiosk returns to search (acceptance check 11)', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire({ fullName: 'Rui Paz' });
    const [kiosk, rui] = [await openKiosk(admin), await visit(person)];
    await rui.tab('Profile');
    await takePhoto(kiosk, 'Rui');

    await kiosk.press('Zoom in');
    const { x, y } = await kiosk.role('img', 'Photo to crop').boundingBox();
    await kiosk.page.mouse.move(x + 20, y + 20);
    await kiosk.page.mouse.down();
    await kiosk.page.mouse.move(x + 300, y + 300, { steps: 10 });
    await kiosk.page.mouse.up();
    const saving = kiosk.page.waitForRequest('**/photo');
    await kiosk.press('Confirm');
    assert.deepEqual((await saving).postDataJSON().crop, { x: 0, y: 0, zoom: 1.25 });
    await kiosk.sees('Photo saved for Rui Paz');
    await kiosk.sees(WELCOME);

    const { photoFileId, photoUrl } = await person.get('/me');
    const { width, height } = await sharp(await (await fetch(photoUrl)).arrayBuffer()).metadata();
    assert.equal(width, height);
    await rui.page.locator(`img[src*="${photoFileId}"]`).first().waitFor({ state: 'attached' });
});

test('a kiosk stays one across Back and restarts, resets when idle, and is left with its PIN', async () => {
    const { admin, hire } = await hub.company();
    await hire({ fullName: 'Rui Paz' });
    const kiosk = await openKiosk(admin, (page) => page.clock.install());
    assert.doesNotMatch(await kiosk.page.evaluate(() => JSON.stringify(localStorage)), /Ada Admin/);

    for (let presses = 0; presses < 3; presses++) {
        await searchKiosk(kiosk, 'Rui');
        await kiosk.sees('Rui Paz');
        await kiosk.page.goBack();
        await kiosk.sees(WELCOME);
    }
    await kiosk.go('console/people');
    await takePhoto(kiosk, 'Rui');
    await kiosk.page.clock.fastForward(45_000);
    await kiosk.press('Zoom in');
    await kiosk.page.clock.fastForward(45_000);
    await kiosk.sees('Drag to position');
    await kiosk.page.clock.fastForward(16_000);
    await kiosk.sees(WELCOME);

    await kiosk.press('Leave kiosk mode');
    await kiosk.fill({ 'Admin PIN': '0000' });
    await kiosk.press('Unlock');
    await kiosk.sees('That PIN is wrong.');
    await kiosk.fill({ 'Admin PIN': PIN });
    await kiosk.press('Unlock');
    await kiosk.role('button', 'Sign in').waitFor();
    assert.deepEqual(await kiosk.signInCookies(), []);
});

test('without a camera the kiosk explains and blocks; an admin revokes it from elsewhere', async () => {
    const { admin } = await hub.company();
    const deny = () => {
        navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException('Denied', 'NotAllowedError'));
    };
    const kiosk = await openKiosk(admin, (page) => page.addInitScript(deny));
    await kiosk.sees('The kiosk needs the camera');
    assert.equal(await kiosk.field('Name or employee number').count(), 0);
    await kiosk.page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
    await kiosk.press('Try again');
    await kiosk.sees(WELCOME);

    const desk = await visit();
    await desk.signIn(admin, undefined, 'console/kiosks');
    await desk.press('Revoke Front desk');
    await desk.press('Revoke');
    await desk.sees('No kiosks yet');
    await searchKiosk(kiosk, 'Ada');
    await kiosk.role('button', 'Sign in').waitFor();
});
