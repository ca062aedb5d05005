import { launch, launchAs, launchStore, startProcess, until } from './phone/app';
import { CACHE, DOCUMENTS } from './phone/disk';
import { createPhone, killApp } from './phone/phone';

const { hub, makePdf, makePhoto } = global.outside;

const announce = (admin, title) => admin.post('/posts', { title, text: title, isAnnouncement: true });
const noticesOn = (phone) => [...phone.notifications.values()].map(({ title, body }) => `${title} ${body}`);

test('with no network a killed app shows its feed, pictures and opened PDF, and a deactivation wipes them', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const photo = await admin.upload('media', 'team.jpg', await makePhoto());
    await admin.post('/posts', { text: 'Team day', fileIds: [photo.id] });
    const pdf = Buffer.from(await makePdf(['Contract']));
    const { id: fileId } = await admin.upload('document', 'contract.pdf', pdf);
    const { id } = await admin.post('/documents', {
        fileId,
        title: 'Terms',
        category: 'contract',
        employeeId: person.id,
    });

    // The link comes before the sign-in, and the first signed link has expired by the time that it is used.
    const phone = createPhone();
    phone.initialUrl = `hrhub://app/documents/${id}`;
    const refusals = [{ status: 403, code: 'link_expired' }];
    phone.network.fault = ({ url }) => url.includes(`/content/${fileId}`) && refusals.shift();
    let app = await launchAs(phone, person, 'Terms');
    expect([await app.shownPdf(), refusals]).toEqual([pdf, []]);
    await until(() => expect(phone.disk.pathsIn(DOCUMENTS)).toHaveLength(2));
    if (phone.platform === 'ios') expect(phone.disk.notBackedUp.size).toBe(2);

    phone.setOnline(false);
    phone.disk.pathsIn(CACHE).forEach(phone.disk.remove);
    app = launch(phone);
    expect(await app.shownPdf()).toEqual(pdf);
    await app.press('Back');
    await app.tab('Feed');
    for (const text of ['You are offline', 'Team day']) await app.sees(text);
    await until(() =>
        expect(app.views('Image').filter(({ props }) => phone.disk.read(props.source.uri))).toHaveLength(1),
    );

    await admin.post(`/people/${person.id}/deactivate`);
    phone.setOnline(true);
    await app.sees('Access removed, contact HR');
    await until(() =>
        expect([phone.disk.pathsIn(DOCUMENTS), phone.disk.pathsIn(CACHE), phone.secrets.size]).toEqual([
            [],
            [],
            0,
        ]),
    );
    expect([...phone.storage].join()).not.toMatch(/Team day|Terms/);
});

test('the socket closes in the background, where a wake-up raises each missed notice once and sends what waits', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const phone = createPhone();
    const app = await launchStore(phone, person);
    await until(() => expect([app.state().connection.isLive, phone.isWakeable]).toEqual([true, true]));
    phone.setAppState('background');
    expect(app.state().connection.isLive).toBe(false);

    await announce(admin, 'Fire drill');
    await hub.settle();
    expect(noticesOn(phone)).toEqual([]);
    phone.emit('fetch', { taskId: 'first' });
    await until(() => expect(phone.finishedTasks).toEqual(['first']));
    expect(noticesOn(phone)).toEqual([expect.stringContaining('Fire drill')]);

    phone.setOnline(false);
    await app.run('queueWrite', {
        kind: 'post',
        method: 'POST',
        url: '/posts',
        body: { text: 'Sent while away' },
    });
    killApp();
    phone.notifications.clear();
    phone.setOnline(true);
    await announce(admin, 'Pay day');
    await hub.settle();
    await startProcess(phone).headlessTask('BackgroundFetch')({ taskId: 'second' });
    expect([noticesOn(phone), phone.finishedTasks]).toEqual([
        [expect.stringContaining('Pay day')],
        ['first', 'second'],
    ]);
    expect((await person.get('/posts')).items[0].text).toBe('Sent while away');
});
