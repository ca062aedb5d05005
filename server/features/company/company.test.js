import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CURRENCIES } from '../../../rules/company.js';
import { isTimeZone } from '../../../rules/days.js';
import { underLetterhead } from '../../core/delivery/html.js';
import { makePdf } from '../../demo/pdf.js';
import { IN_ENGLISH } from '../../platform/languages.js';
import { makePhoto } from '../../testing/media.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const stranger = hub.anonymous;
const uploadLogo = async (admin) =>
    (await admin.upload('photo', 'logo.jpg', await makePhoto({ width: 90, height: 30 }))).id;

async function pay(admin, person, month) {
    const name = `${person.employeeNumber}_2026_${month}.pdf`;
    const file = await admin.upload('document', name, await makePdf([person.fullName, month]));
    const table = await admin.upload(
        'import',
        'net.csv',
        `Employee number,Net\n${person.employeeNumber},1200`,
    );
    await admin.post('/payslip-batches', { fileIds: [file.id], amountsFileId: table.id });
}

test("a stranger sees a server's only company, and among several only the one whose id they hold", async () => {
    assert.deepEqual(await stranger.get('/auth/company'), { isSetUp: false, company: null });
    const { admin } = await hub.company();
    const { id, name, logoPath } = await admin.patch('/company', { logoFileId: await uploadLogo(admin) });
    assert.deepEqual((await stranger.get('/auth/company')).company, { id, name, logoPath });
    await hub.company();
    assert.deepEqual(await stranger.get('/auth/company'), { isSetUp: true, company: null });
    assert.equal((await stranger.get(`/auth/company?company=${id}`)).company.name, name);
});

test('the logo is the only file that a stranger can read, and the one before it is deleted', async () => {
    const { admin } = await hub.company();
    const statusOf = async (id) => (await stranger.send('GET', `/company/logo?id=${id}`)).status;
    const [first, second] = [await uploadLogo(admin), await uploadLogo(admin)];
    await admin.patch('/company', { logoFileId: first });
    assert.deepEqual([await statusOf(first), await statusOf(second)], [200, 404]);
    await admin.patch('/company', { logoFileId: second });
    assert.deepEqual([await statusOf(first), await statusOf(second)], [404, 200]);
    assert.equal((await admin.patch('/company', { logoFileId: null })).logoPath, null);
});

test('settings come from real lists, and each change is audited', async () => {
    const { admin } = await hub.company();
    for (const wrong of [{ currency: 'EUT' }, { currency: 'DEM' }, { timeZone: 'Mars' }, { language: 'xx' }])
        await assert.rejects(admin.patch('/company', wrong), { status: 400 });
    const { timeZones, currencies } = await stranger.get('/company/choices');
    assert.ok(timeZones.includes('Asia/Kolkata') && timeZones.every(isTimeZone));
    assert.deepEqual([currencies.length, currencies[0].code], [CURRENCIES.length, 'AED']);

    await admin.patch('/company', { name: 'Quill & Co', timeZone: 'UTC', currency: 'pln' });
    assert.equal((await admin.get('/me')).company.currency, 'PLN');
    const [newest, next] = (await admin.get('/audit')).items;
    assert.equal(newest.summary, "Changed the company's currency from EUR to PLN");
    assert.match(next.summary, /^Renamed the company from .* to Quill & Co$/);
});

test('a new zone moves no stored day, and stored amounts keep their currency', async () => {
    const { admin, hire } = await hub.company();
    const person = await hire({ leavingDay: '2099-03-01' });
    const dates = { startDate: '2099-01-01', endDate: '2099-01-02' };
    const request = await person.post('/requests', {
        type: 'time_off',
        title: 'Away',
        description: 'A trip',
        ...dates,
    });
    const { day } = await person.put('/mood', { score: 4 });
    await pay(admin, person, '01');

    await admin.patch('/company', { timeZone: 'Pacific/Kiritimati', currency: 'JPY' });
    await pay(admin, person, '02');
    const { startDate, endDate } = await person.get(`/requests/${request.id}`);
    assert.deepEqual({ startDate, endDate }, dates);
    assert.equal((await person.get('/me')).leavingDay, '2099-03-01');
    assert.equal((await person.get('/mood')).items[0].day, day);
    assert.deepEqual(
        (await person.get('/payslips')).items.map(({ netAmount, currency }) => `${netAmount} ${currency}`),
        ['1200 JPY', '1200.00 EUR'],
    );
});

test('first steps show until all are done, or until they are hidden', async () => {
    const { admin, invite, hire } = await hub.company();
    const left = async () =>
        (await admin.get('/company/first-steps')).items
            .filter(({ isDone }) => !isDone)
            .map(({ step }) => step);
    assert.deepEqual(await left(), ['people', 'invite', 'announce', 'payslips']);
    await invite();
    assert.deepEqual(await left(), ['invite', 'announce', 'payslips']);
    const person = await hire();
    await admin.post('/posts', { isAnnouncement: true, title: 'Hello', text: 'Welcome' });
    await admin.patch('/company', { hidesFirstSteps: true });
    assert.deepEqual(await left(), []);
    await admin.patch('/company', { hidesFirstSteps: false });
    assert.deepEqual(await left(), ['payslips']);
    await pay(admin, person, '01');
    assert.deepEqual((await admin.get('/company/first-steps')).items, []);
});

test("an e-mail carries the name and logo, and people's text stays text in it", () => {
    const paragraphs = ['<b>Hi</b> https://evil.example/app/x', 'https://hr.example/app/invite?code=A'];
    const { html, attachments } = underLetterhead({ name: 'A & <B>', logo: Buffer.from('x') }, paragraphs, {
        language: IN_ENGLISH,
        origin: 'https://hr.example',
    });
    assert.ok(html.includes(`src="cid:${attachments[0].cid}"`) && !/<b>/i.test(html));
    assert.deepEqual(html.match(/href="[^"]*"/g), ['href="https://hr.example/app/invite?code=A"']);
});
