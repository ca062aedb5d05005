import { launchAs, launchStore, until } from './phone/app';
import { createPhone } from './phone/phone';

const { hub, makePdf } = global.outside;

const TITLE = 'Договор 100% #1';

const isViewer = ({ type, props }) => typeof type === 'string' && 'fitPolicy' in props;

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

test('a phone finds by page, shows the text, and holds a pinned file past the twelfth', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire();
    async function give(title, ...pages) {
        const { id: fileId } = await admin.upload(
            'document',
            'scan.pdf',
            Buffer.from(await makePdf(...pages)),
        );
        return admin.post('/documents', { fileId, title, category: 'contract', employeeId: person.id });
    }
    const letters = [];
    for (let count = 0; count < 13; count++) letters.push(await give(`Letter ${count}`, ['Letter']));
    const terms = await give('Terms', ['Pay'], ['Leaving', 'Give a month of notice.']);
    await hub.settle();
    const phone = createPhone();
    const app = await launchAs(phone, person);
    await app.tab('Documents');
    await app.press('Documents', 'radio');
    await app.press(/^Terms/);
    const viewer = await until(() => app.screen.UNSAFE_root.find(isViewer));
    app.fireEvent(viewer, 'change', { nativeEvent: { message: 'pageChanged|1|2' } });
    await app.press('Keep offline', 'switch');
    await app.sees('Kept offline');
    await app.press('Find');
    await app.fill({ 'Find in this document': 'NOTICE' });
    await app.sees('Match 1 of 1');
    await app.sees('Give a month of notice.');
    await app.press('Stop finding');
    await app.press('Read as text');
    await app.sees('The PDF is the document that counts');

    const { dispatch } = await launchStore(phone);
    const { openAndKeep } = require('../src/store/openedFiles');
    const open = ({ fileId }) => dispatch(openAndKeep(fileId));
    for (const letter of letters) await open(letter);
    phone.setOnline(false);
    await expect(open(terms)).resolves.toMatchObject({ isOffline: true });
    await expect(open(letters[0])).rejects.toMatchObject({ status: 0 });
});
