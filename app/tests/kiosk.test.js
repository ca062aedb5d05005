import { launch, launchAs, until } from './phone/app';
import { createPhone } from './phone/phone';

const { hub } = global.outside;

test('a paired phone blocks without the camera, stays a kiosk after a restart, and saves a photo', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire({ fullName: 'Rui Paz' });
    const phone = createPhone();
    phone.denied.add('camera');
    const setup = await launchAs(phone, admin);
    await setup.tab('HR');
    await setup.press(/^Kiosk setup/);
    await setup.press('Pair this device');
    await setup.fill({ Label: 'Front desk', 'Admin PIN': '4826' });
    await setup.press('Start kiosk mode');
    await setup.sees('The kiosk needs the camera');
    await setup.role('button', 'Settings');
    expect([...phone.storage.values()].join()).not.toContain(admin.fullName);

    phone.denied.clear();
    const kiosk = launch(phone);
    await kiosk.fill({ 'Name or employee number': 'rui' });
    await kiosk.press(/^Rui Paz/);
    const camera = await until(() => kiosk.screen.UNSAFE_getByType('Camera'));
    expect(camera.props).toMatchObject({ device: { position: 'front' }, mirrorMode: 'off', isActive: true });
    kiosk.fireEvent(camera, 'started');
    await kiosk.press('Take photo');
    await kiosk.press('Confirm');
    await kiosk.sees('Take your staff photo');
    expect((await person.get('/me')).photoFileId).not.toBeNull();
});
