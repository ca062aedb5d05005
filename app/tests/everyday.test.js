import { launch, launchAs, newcomer, until } from './phone/app';

const { hub, makePdf, makePhoto } = global.outside;

test('a post with a photo is written offline, outlives the app and its picker, and is sent once', async () => {
    const { person, phone, app } = await newcomer(launchAs);
    await app.sees('No posts yet');
    phone.setOnline(false);
    await app.press('New post');
    await app.fill({ Message: 'From the train' });

    await app.press('Add photos or videos');
    phone.picks.push([{ name: 'long.mp4', type: 'video/mp4', duration: 90, bytes: Buffer.alloc(9) }]);
    await app.press('Add photos or videos');
    await app.sees('60 seconds');
    phone.denied.add('camera');
    await app.press('Take photo');
    await app.press('Settings');
    await until(() => expect(phone.opened).toEqual(['settings']));
    phone.picks.push([{ name: 'view 100%.heic', type: 'image/jpg', bytes: await makePhoto() }]);
    await app.press('Add photos or videos');
    await app.role('button', 'Remove view 100%.heic');

    if (phone.platform === 'android') {
        phone.emit('hardwareBackPress');
        await app.press('Keep editing');
    }
    await app.press('Publish');
    await app.sees('Pending');

    phone.disk.remove('/phone/tmp');
    const again = launch(phone);
    await again.sees('Pending');
    phone.setOnline(true);
    await again.seesNo('Pending');
    await again.sees('From the train');
    expect((await person.get('/posts')).items).toMatchObject([
        { text: 'From the train', media: [{ kind: 'image' }] },
    ]);
    expect([...phone.network.hosts]).toEqual([new URL(hub.url).host]);
});

test("a request takes a file with no name or type, HR's reply is a notification, and a mood is logged", async () => {
    const { company, person, phone, app } = await newcomer(launchAs);
    await app.tab('Requests');
    await app.press('New request');
    await app.press('Other', 'radio');
    await app.fill({ Title: 'A new badge', Description: 'Mine broke.' });
    await app.press('Attach files');
    phone.picks.push([{ name: null, bytes: Buffer.from(await makePdf(['Note'])) }]);
    await app.press('Attach files');
    await app.sees('Unnamed file');
    await app.press('Send request');
    const request = await until(async () => {
        const { items } = await person.get('/requests');
        expect(items).toMatchObject([{ title: 'A new badge', files: [{ mime: 'application/pdf' }] }]);
        return items[0];
    });

    await app.tab('Mood');
    await company.admin.post(`/requests/${request.id}/messages`, { text: 'It is at the front desk.' });
    await until(() =>
        expect([...phone.notifications.values()]).toMatchObject([{ data: { subjectId: request.id } }]),
    );

    await app.press(/^Good,/, 'radio');
    await app.press('Save mood');
    await until(async () =>
        expect((await person.get('/mood')).items).toMatchObject([{ score: 4, anonymous: true }]),
    );
});

test('the photo picker opens once its dialog has gone, and a day is picked in a sheet or the system dialog', async () => {
    const { phone, app } = await newcomer(launchAs);
    await app.tab('Profile');
    await app.press('Change photo');
    phone.picks.push([{ name: 'me.jpg', type: 'image/jpg', bytes: await makePhoto() }]);
    await app.press('Choose a photo');
    await until(() => expect(phone.picks).toEqual([]));

    await app.tab('Requests');
    await app.press('New request');
    await app.press('Time off', 'radio');
    const timestamp = +new Date(2031, 4, 6, 12);
    phone.picks.push({ action: 'dateSetAction', timestamp, utcOffset: 0 });
    await app.press(/^Start date/);
    if (phone.platform === 'ios') {
        await app.role('heading', 'Start date');
        app.fireEvent(app.views('RNDateTimePicker')[0], 'change', { nativeEvent: { timestamp } });
        await app.press('Done');
    }
    await app.sees('6 May 2031');
});
