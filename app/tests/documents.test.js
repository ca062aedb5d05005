import { launchAs, until } from './phone/app';
import { createPhone } from './phone/phone';

const { hub, makePdf } = global.outside;

const TITLE = 'Договор 100% #1';

test('a locked PDF asks for its password, and is saved and shared by its title even if the viewer fails', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    const bytes = Buffer.from(await makePdf(['Contract']));
    const { id: fileId } = await admin.upload('document', 'scan.pdf', bytes);
    await admin.post('/documents', { fileId, title: TITLE, category: 'contract', employeeId: person.id });
    const phone = createPhone();
    const app = await launchAs(phone, person);
    await app.tab('Documents');
    await app.press('Documents', 'radio');
    await app.press(new RegExp(`^${TITLE}`));

    const isViewer = ({ type, props }) => typeof type === 'string' && 'fitPolicy' in props;
    const viewer = () => until(() => app.screen.UNSAFE_root.find(isViewer));
    const viewerSays = async (message) =>
        app.fireEvent(await viewer(), 'change', { nativeEvent: { message } });
    await viewerSays('error|Password required or incorrect password.');
    await app.fill({ 'PDF password': 'sesame' });
    await app.press('Open');
    expect((await viewer()).props).toMatchObject({ password: 'sesame', trustAllCerts: false });
    expect(await app.shownPdf()).toEqual(bytes);
    await viewerSays('pageChanged|3|117');
    await app.sees('3 of 117');
    await viewerSays('scaleChanged|2');
    await app.press('Zoom in');
    expect((await viewer()).props).toMatchObject({ scale: 2.5, page: 3 });
    for (const link of ['intent://settings', 'https://example.com/']) await viewerSays(`linkPressed|${link}`);
    await until(() => expect(phone.opened).toEqual(['https://example.com/']));

    await viewerSays('error|Load pdf failed');
    await app.sees('This file cannot be displayed');
    const handedOver = [{ name: `${TITLE}.pdf`, bytes }];
    await app.press('Share');
    await until(() => expect(phone.shared).toEqual(handedOver));
    await app.press('Download');
    await app.sees(phone.platform === 'ios' ? 'Saved to Files' : 'Saved to Downloads');
    expect(phone.saved).toEqual(handedOver);
});
