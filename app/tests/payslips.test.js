import { launch, launchAs, until } from './phone/app';
import { DOCUMENTS } from './phone/disk';
import { createPhone } from './phone/phone';

const { hub, makePdf } = global.outside;

test('HR publishes payslips from a phone; one opened is read offline until it is recalled', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire({ fullName: 'Sofia Almeida', employeeNumber: '000123' });
    const slip = async (name) => ({
        name,
        bytes: Buffer.from(await makePdf([`Sofia Almeida 000123 ${name}`])),
    });
    const [march, april] = [await slip('000123_2025_03.pdf'), await slip('000123_2025_04.pdf')];

    const desk = createPhone();
    desk.initialUrl = 'hrhub://app/console';
    const hr = await launchAs(desk, admin, 'HR Console');
    await hr.press(/^Upload payslips/);
    desk.picks.push([march, april]);
    await hr.press('Choose files');
    await hr.role('button', `Remove ${april.name}`);
    await hr.press('Check and review');
    await hr.press(/^Publish 2 payslips/);
    await hr.press('Publish');
    await hr.sees('2 payslips published');

    const phone = createPhone();
    let app = await launchAs(phone, person);
    await app.tab('Documents');
    await app.press(/^April 2025/);
    expect(await app.shownPdf()).toEqual(april.bytes);
    await until(() => expect([...phone.storage].join()).toMatch(/"viewedAt":"/));

    phone.setOnline(false);
    app = launch(phone);
    await app.tab('Documents');
    await app.press(/^March 2025/);
    await app.sees('This needs a connection');
    await app.press('Back');
    await app.press(/^April 2025/);
    expect(await app.shownPdf()).toEqual(april.bytes);

    const { items } = await person.get('/payslips');
    await admin.post(`/payslips/${items.find(({ month }) => month === 4).id}/recall`);
    phone.setOnline(true);
    await app.sees('No longer available');
    await until(() => expect(phone.disk.pathsIn(DOCUMENTS)).toEqual([]));
});
