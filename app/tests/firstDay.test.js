import { launch, until } from './phone/app';
import { createPhone } from './phone/phone';

const { hub, makePdf, password } = global.outside;

test('an invited employee finds the server, joins, sees an announcement live and reads a PDF', async () => {
    const { admin, invite, department } = await hub.company();
    const sales = await department('Sales');
    const { id, inviteCode } = await invite({ departmentId: sales.id });
    const phone = createPhone();
    const app = launch(phone);

    await app.fill({ 'Server address': hub.url });
    await app.press('Continue');
    await app.press('I have a code');
    await app.fill({ 'Invite code': inviteCode.replace(/\W/g, '').toLowerCase(), 'New password': password });
    await app.press('Join');
    await app.sees('No posts yet, be the first.');
    expect([...phone.storage.values()].join()).not.toContain([...phone.secrets.values()][0].password);

    await admin.post('/posts', {
        text: 'Targets are out',
        isAnnouncement: true,
        pinned: true,
        audienceDeptIds: [sales.id],
    });
    await app.sees('Targets are out');

    const pdf = await makePdf(['Contract']);
    const file = await admin.upload('document', 'contract.pdf', pdf);
    await admin.post('/documents', {
        fileId: file.id,
        title: 'My contract',
        category: 'contract',
        employeeId: id,
    });
    await app.tab('Documents');
    await app.press('Documents', 'radio');
    await app.press(/^My contract/);
    expect(await app.shownPdf()).toEqual(Buffer.from(pdf));

    expect([...phone.network.hosts]).toEqual([new URL(hub.url).host]);
});

test('a language chosen before a server is known turns the layout at once, and outlasts a restart', async () => {
    const phone = createPhone();
    const isTurned = ({ views }) =>
        expect(views('View').some(({ props }) => props.style?.direction === 'rtl')).toBe(true);
    const app = launch(phone);
    await app.press(/^Language/);
    await app.press('العربية', 'radio');
    await until(() => isTurned(app));

    const again = launch(phone);
    await until(() => isTurned(again));
});
