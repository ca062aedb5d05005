import { launchAs, until } from './phone/app';
import { createPhone } from './phone/phone';

const { hub } = global.outside;

const PRESS = 1;

test('a notification holds plain text, a tap opens its subject, and reading takes it down', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const phone = createPhone();
    const app = await launchAs(phone, person);
    await app.tab('Profile');
    const { id } = await admin.post('/posts', { isAnnouncement: true, text: 'Hello' });
    const readerOf = async () =>
        (await admin.get(`/posts/${id}/reach/people?q=${person.employeeNumber}`)).items[0];
    await until(async () => expect((await readerOf()).pushDevices).toBe(1));
    await person.post('/notifications/read');
    await until(() => expect(phone.notifications.size).toBe(0));

    const post = await admin.post('/posts', {
        isAnnouncement: true,
        requiresAck: true,
        text: 'R&D <b>moves',
    });
    const notification = await until(() => {
        const shown = [...phone.notifications.values()].find(({ data }) => data.subjectId === post.id);
        expect(shown).toBeDefined();
        return shown;
    });
    expect(notification.body).toBe(phone.platform === 'android' ? 'R&amp;D &lt;b>moves' : 'R&D <b>moves');

    phone.emit('app.notifee.notification-event', { type: PRESS, detail: { notification } });
    await app.press('I have read this');
    await app.sees('You confirmed this');
    await until(() => expect(phone.notifications.size).toBe(0));
    expect(await admin.get(`/posts/${post.id}/reach`)).toMatchObject({ seen: 1, acknowledged: 1 });
});

test('an urgent notice covers the app until it is answered', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const app = await launchAs(createPhone(), person);
    await app.tab('Profile');
    const fields = { isAnnouncement: true, urgent: true, rollCall: true, text: 'Leave hall 2' };
    const { id } = await admin.post('/posts', fields);
    await app.sees('Urgent notice');
    await app.press('I need help');
    await until(async () => expect((await admin.get(`/posts/${id}/reach`)).answers.help).toBe(1));
});
